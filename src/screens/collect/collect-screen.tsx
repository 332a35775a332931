import CircleCheck from 'lucide-react-native/icons/circle-check';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useMemo, useState } from 'react';
import { filterByArea, listWorklist, type WorklistRow } from '../../books/collect/worklist';
import { listOpenDebits } from '../../books/payments/payment-queries';
import { normalizeName } from '../../domain/names';
import { sumBy } from '../../lib/collections';
import { buildRoundSheet } from '../../reports/documents/round-sheet';
import { buildReminderMessage } from '../../reports/messages';
import { formatMoney } from '../../text/format-money';
import { BlankScreen } from '../../ui/blank-screen';
import { IconButton } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { EmptyState } from '../../ui/empty-state';
import { SectionList } from '../../ui/list';
import { Screen, Toolbar } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, useBusinessState, useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { offerMessage, useShare } from '../common/use-share';
import { useExport } from '../reports/use-export';
import { useAppNavigation } from '../routes';
import { SavedEntryBanner } from '../saved-entry/saved-entry-banner';
import { WorklistMenu } from './worklist-menu';
import { WorklistItem } from './worklist-row';

/** No area is blank, so the empty string can stand for "all". */
const ALL_AREAS = '';

function listDistinctAreas(rows: WorklistRow[]): string[] {
  const spellings = new Set(rows.flatMap((row) => row.area ?? []));
  return [...new Map([...spellings].sort().map((area) => [normalizeName(area), area])).values()];
}

function Worklist({ allRows }: { allRows: WorklistRow[] }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const books = useBooks();
  const { business, currency } = useBusinessState();
  const today = useToday();
  const share = useShare();
  const { exportPdf, exportBanner } = useExport();
  const [selectedArea, setSelectedArea] = useState(ALL_AREAS);
  const [menuRow, setMenuRow] = useState<WorklistRow | null>(null);

  const areas = useMemo(() => listDistinctAreas(allRows), [allRows]);
  const area = areas.includes(selectedArea) ? selectedArea : null;
  const sections = useMemo(() => {
    const rows = filterByArea(allRows, area);
    return [
      { items: rows.filter((row) => row.daysOverdue > 0) },
      { title: t('collect.dueToday'), items: rows.filter((row) => row.daysOverdue === 0) },
    ] as const;
  }, [t, allRows, area]);
  const overdueRows = sections[0].items;
  const overdueAmount = formatMoney(
    sumBy(overdueRows, (row) => row.overdueAmount),
    currency,
  );

  function sendReminder({ customerId, name, phone }: WorklistRow): void {
    share.run(async (sharing) => {
      const debits = await books.read(listOpenDebits, customerId);
      return offerMessage(sharing, phone, buildReminderMessage(t, name, debits, business, today));
    });
  }

  return (
    <Screen
      title={t('tabs.Collect')}
      subtitle={
        overdueRows.length > 0 ? t('collect.summary', { amount: overdueAmount, count: overdueRows.length }) : undefined
      }
      actions={
        allRows.length > 0 && (
          <IconButton icon={Printer} label={t('collect.printRound')} onPress={() => exportPdf(buildRoundSheet, area)} />
        )
      }
      scrolls={false}
    >
      <Toolbar>
        <SavedEntryBanner />
        <FailureNotice failure={share.failure} />
        {exportBanner}
        {areas.length > 0 && (
          <ChipGroup
            scrolls
            label={t('collect.area')}
            options={[ALL_AREAS, ...areas]}
            value={area ?? ALL_AREAS}
            getLabel={(option) => (option === ALL_AREAS ? t('collect.allAreas') : option)}
            onChange={setSelectedArea}
          />
        )}
      </Toolbar>
      <SectionList
        sections={sections}
        scrollResetKey={area ?? ALL_AREAS}
        getKey={(row) => row.customerId}
        renderItem={(row) => (
          <WorklistItem
            row={row}
            onPress={() => navigation.navigate('NewPayment', { customerId: row.customerId })}
            onRemind={() => sendReminder(row)}
            onOpenMenu={() => setMenuRow(row)}
          />
        )}
        empty={
          <EmptyState
            icon={CircleCheck}
            title={t('collect.empty')}
            action={{
              label: t('collect.seeCustomers'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Customers' }),
            }}
          />
        }
      />
      {menuRow && <WorklistMenu row={menuRow} onClose={() => setMenuRow(null)} />}
    </Screen>
  );
}

export function CollectScreen(): ReactNode {
  const rows = useBooksQuery(listWorklist);
  return rows ? <Worklist allRows={rows} /> : <BlankScreen />;
}
