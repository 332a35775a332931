import CircleCheck from 'lucide-react-native/icons/circle-check';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useMemo, useState } from 'react';
import { filterByArea, listWorklist, type WorklistRow } from '../../books/collect/worklist';
import { listOpenDebits } from '../../books/payments/payment-queries';
import { normalizeName } from '../../domain/names';
import { sumBy } from '../../lib/collections';
import { buildRoundSheet } from '../../reports/documents/round-sheet';
import { COLLECT_TEXT } from '../../text/collecting';
import { formatMoney } from '../../text/format-money';
import { TAB_LABELS } from '../../text/home';
import { buildReminderMessage } from '../../text/messages';
import { BlankScreen } from '../../ui/blank-screen';
import { IconButton } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { EmptyState } from '../../ui/empty-state';
import { SectionList } from '../../ui/list';
import { Screen, Toolbar } from '../../ui/screen';
import { offerMessage } from '../common/contact';
import { useBooks, useBusinessState, useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useShare } from '../common/use-share';
import { useAppNavigation } from '../navigation';
import { useExport } from '../reports/use-export';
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
  const navigation = useAppNavigation();
  const books = useBooks();
  const { business, currency } = useBusinessState();
  const today = useToday();
  const { share, failureBanner } = useShare();
  const { exportPdf, exportBanner } = useExport();
  const [selectedArea, setSelectedArea] = useState(ALL_AREAS);
  const [menuRow, setMenuRow] = useState<WorklistRow | null>(null);

  const areas = useMemo(() => listDistinctAreas(allRows), [allRows]);
  const area = areas.includes(selectedArea) ? selectedArea : null;
  const sections = useMemo(() => {
    const rows = filterByArea(allRows, area);
    return [
      { items: rows.filter((row) => row.daysOverdue > 0) },
      { title: COLLECT_TEXT.dueToday, items: rows.filter((row) => row.daysOverdue === 0) },
    ] as const;
  }, [allRows, area]);
  const overdueRows = sections[0].items;
  const overdueAmount = formatMoney(
    sumBy(overdueRows, (row) => row.overdueAmount),
    currency,
  );

  function sendReminder({ customerId, name, phone }: WorklistRow): void {
    share(async (sharing) => {
      const debits = await books.read(listOpenDebits, customerId);
      return offerMessage(sharing, phone, buildReminderMessage(name, debits, business, today));
    });
  }

  return (
    <Screen
      title={TAB_LABELS.Collect}
      subtitle={overdueRows.length > 0 ? COLLECT_TEXT.describeSummary(overdueAmount, overdueRows.length) : undefined}
      actions={
        allRows.length > 0 && (
          <IconButton icon={Printer} label={COLLECT_TEXT.printRound} onPress={() => exportPdf(buildRoundSheet, area)} />
        )
      }
      scrolls={false}
    >
      <Toolbar>
        <SavedEntryBanner />
        {failureBanner}
        {exportBanner}
        {areas.length > 0 && (
          <ChipGroup
            scrolls
            label={COLLECT_TEXT.area}
            options={[ALL_AREAS, ...areas]}
            value={area ?? ALL_AREAS}
            getLabel={(option) => (option === ALL_AREAS ? COLLECT_TEXT.allAreas : option)}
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
            title={COLLECT_TEXT.empty}
            action={{
              label: COLLECT_TEXT.seeCustomers,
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
