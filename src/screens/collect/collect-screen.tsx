import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, startTransition, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { filterByArea, type WorklistRow } from '../../books/collect/worklist';
import { type CollectOverview, getCollectOverview } from '../../books/home/collect-overview';
import type { Money } from '../../domain/money';
import { normalizeName } from '../../domain/names';
import { sumBy } from '../../lib/collections';
import { formatMoney } from '../../text/format-money';
import { CompactButton } from '../../ui/bar-buttons';
import { BlankScreen } from '../../ui/blank-screen';
import { ButtonRow } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/fields/search-field';
import { Row, RowGroup } from '../../ui/layout';
import { getListRowHeight, SectionList } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useCurrency } from '../common/services';
import { useListQuery } from '../common/use-books-query';
import { useOpenScreen } from '../common/use-open-screen';
import { RoundRow } from '../rounds/round-row';
import { useAppNavigation } from '../routes';
import { SavedEntryBanner } from '../saved-entry/saved-entry-banner';
import { useSendMessage } from '../sending/use-send-message';
import { SearchResults } from './search-results';
import { WorklistMenu } from './worklist-menu';
import { WorklistItem } from './worklist-row';

/** No area is blank, so the empty string can stand for "all". */
const ALL_AREAS = '';
const MIN_HEADER_HEIGHT = 130;

function listDistinctAreas(rows: WorklistRow[]): string[] {
  const spellings = new Set(rows.flatMap((row) => row.area ?? []));
  return [...new Map([...spellings].sort().map((area) => [normalizeName(area), area])).values()];
}

function TodayFigure({
  label,
  amount,
  tone,
}: {
  label: string;
  amount: Money;
  tone: 'primary' | 'success';
}): ReactNode {
  const currency = useCurrency();
  const colors = useColors();
  return (
    <View accessible role="status" style={[styles.figure, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Text variant="barCaption" tone={tone}>
        {label}
      </Text>
      <Text variant="figure" tone={tone}>
        {formatMoney(amount, currency)}
      </Text>
    </View>
  );
}

function Worklist({ rows: allRows, collectedToday, openRounds }: CollectOverview): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const { openScreen, prefetchScreen } = useOpenScreen();
  const currency = useCurrency();
  const { run: sendMessage, failure: sendFailure } = useSendMessage();
  const [selectedArea, setSelectedArea] = useState(ALL_AREAS);
  const [searchText, setSearchText] = useState('');
  const [menuRow, setMenuRow] = useState<WorklistRow | null>(null);

  const areas = useMemo(() => listDistinctAreas(allRows), [allRows]);
  const area = areas.includes(selectedArea) ? selectedArea : null;
  const rows = useMemo(() => filterByArea(allRows, area), [allRows, area]);
  const sections = useMemo(
    () =>
      [
        { items: rows.filter((row) => row.daysOverdue > 0) },
        { title: t('collect.dueToday'), items: rows.filter((row) => row.daysOverdue === 0) },
      ] as const,
    [t, rows],
  );
  const overdueCount = sections[0].items.length;
  const overdueAmount = sumBy(rows, (row) => row.overdueAmount);
  const dueTodayAmount = sumBy(rows, (row) => row.dueTodayAmount);
  const summaryLines = [
    overdueCount > 0 && t('collect.summary', { amount: formatMoney(overdueAmount, currency), count: overdueCount }),
    dueTodayAmount > 0 && t('collect.amountDueToday', { amount: formatMoney(dueTodayAmount, currency) }),
  ];

  function openQuickPay(customerId: number): void {
    Keyboard.dismiss();
    const opening = openScreen('NewPayment', { customerId });
    if (searchText !== '') void opening.then(() => startTransition(() => setSearchText('')));
  }

  const actions = {
    onSelect: openQuickPay,
    onTouchDown: (customerId: number) => prefetchScreen('NewPayment', { customerId }),
    onRemind: ({ customerId }: WorklistRow) => sendMessage({ kind: 'reminder', customerId }),
    onOpenMenu: setMenuRow,
  };
  const renderRow = (row: WorklistRow): ReactNode => <WorklistItem row={row} {...actions} />;
  const header = (
    <>
      <Row wraps>
        <TodayFigure label={t('collect.toCollect')} amount={overdueAmount + dueTodayAmount} tone="primary" />
        <TodayFigure label={t('collect.collectedToday')} amount={collectedToday} tone="success" />
      </Row>
      <ButtonRow>
        <CompactButton label={t('rounds.newRound')} onPress={() => navigation.navigate('NewRound')} />
        {allRows.length > 0 && (
          <CompactButton
            label={t('sending.titles.reminder')}
            onPress={() => navigation.navigate('Sending', { kind: 'reminder' })}
          />
        )}
      </ButtonRow>
      <RowGroup>
        {openRounds.map((round) => (
          <RoundRow key={round.id} round={round} />
        ))}
      </RowGroup>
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
    </>
  );
  const footer = (
    <>
      <SavedEntryBanner />
      <FailureNotice failure={sendFailure} />

      <SearchField label={t('collect.search')} value={searchText} onChangeText={setSearchText} />
    </>
  );

  return (
    <Screen
      title={t('tabs.Collect')}
      subtitle={summaryLines.filter((line) => line !== false).join('\n')}
      scrolls={false}
      footer={footer}
    >
      {searchText.trim() === '' ? (
        <SectionList
          sections={sections}
          getKey={(row) => row.customerId}
          renderItem={renderRow}
          header={header}
          occupiedHeight={MIN_HEADER_HEIGHT}
          getMinRowHeight={getListRowHeight}
          hasSpareRow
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
      ) : (
        <SearchResults searchText={searchText} rows={allRows} {...actions} />
      )}
      {menuRow && <WorklistMenu row={menuRow} onClose={() => setMenuRow(null)} />}
    </Screen>
  );
}

export function CollectScreen(): ReactNode {
  const overview = useListQuery(getCollectOverview);
  return overview ? <Worklist {...overview} /> : <BlankScreen />;
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, borderRadius: RADIUS.card, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
