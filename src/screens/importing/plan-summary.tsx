import { type ReactElement, type ReactNode, useState } from 'react';
import { DEFAULT_CREDIT_DAYS } from '../../books/customers/customer-store';
import type { RecordKind } from '../../books/import-tables';
import type { ImportPlan } from '../../importing/plan/plan-import';
import type { ImportRecord } from '../../importing/records/record';
import { countPlannedRecords, listPlanChecks, listPlanNotices } from '../../importing/wording/notices';
import { describeRecord, getRecordName } from '../../importing/wording/questions';
import { sumBy } from '../../lib/collections';
import { formatDateRange } from '../../text/format-date';
import { formatBalance, formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import type { Translator } from '../../text/translator';
import { Card } from '../../ui/layout';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Caption, Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';
import { renderNoticeRows, renderOptionRows } from './option-rows';
import type { OptionsState } from './use-reading';

/** A row that opens a list in a sheet. */
function ListSheetRow({
  title,
  subtitle,
  renderList,
}: {
  title: string;
  subtitle?: string;
  renderList: () => ReactNode;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow title={title} subtitle={subtitle} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} scrolls={false} onClose={() => setIsOpen(false)}>
          {renderList()}
        </Sheet>
      )}
    </>
  );
}

function RecordList({ records }: { records: ImportRecord[] }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  return (
    <List
      items={records}
      getKey={({ rows, kind, date, fingerprint }) => `${rows[0].rowNumber} ${kind} ${date} ${fingerprint}`}
      renderItem={(record) => (
        <ListRow
          title={getRecordName(t, record)}
          subtitle={describeRecord(t, record)}
          value={formatBalance(t, record.amount, currency)}
        />
      )}
    />
  );
}

export function TotalsCard({ plan }: { plan: ImportPlan }): ReactNode {
  const t = useTranslator();
  const { totals, dateRange, balances } = plan;
  const currency = useCurrency();
  const counts = Object.entries(countPlannedRecords(plan)) as [RecordKind | 'correction', number][];
  const lines = counts.map(([kind, count]) => {
    const amount = kind === 'correction' || kind === 'customer' ? undefined : totals[kind]?.amount;
    return joinDetails(
      t(`recordCounts.${kind}`, { count }),
      amount !== undefined && formatBalance(t, amount, currency),
    );
  });
  const owed = sumBy(balances, ({ balance }) => Math.max(balance, 0));
  const advances = sumBy(balances, ({ balance }) => Math.max(-balance, 0));
  return (
    <Card gap="xs">
      {lines.length > 0 ? (
        <Caption>{t('importPreview.ready')}</Caption>
      ) : (
        <Text variant="strong">{t('importPreview.noChange')}</Text>
      )}
      {lines.map((line) => (
        <Text key={line} variant={lines.length > 2 ? 'strong' : 'figure'}>
          {line}
        </Text>
      ))}
      {dateRange.from !== '' && <Caption>{formatDateRange(t, dateRange)}</Caption>}
      {owed + advances > 0 && (
        <Caption>
          {joinDetails(
            owed > 0 && t('importPreview.owed', { amount: formatMoney(owed, currency) }),
            advances > 0 && t('importPreview.advances', { amount: formatMoney(advances, currency) }),
          )}
        </Caption>
      )}
      {listPlanChecks(t, plan).map(({ message, isPassed }) => (
        <Caption key={message} tone={isPassed ? 'success' : 'warning'}>
          {message}
        </Caption>
      ))}
    </Card>
  );
}

/** Returns the rows that say how the file is read: its options, its lists of records and its notices. */
export function renderReadingRows(t: Translator, plan: ImportPlan, optionsState: OptionsState): ReactElement[] {
  const { readings, totals, accepted, newCustomers, repeated, questions } = plan;
  const sources = readings.map(({ source }) => source);
  const similarCount = questions.filter(
    ({ detail, answer }) => detail.code === 'similarName' && answer === 'newCustomer',
  ).length;
  return [
    ...renderOptionRows(t, sources, optionsState),
    accepted.length > 0 && (
      <ListSheetRow
        key="accepted"
        title={t('importPreview.acceptedList')}
        renderList={() => <RecordList records={accepted.map(({ record }) => record)} />}
      />
    ),
    newCustomers.length > (totals.customer?.count ?? 0) && (
      <ListSheetRow
        key="newCustomers"
        title={t('importPreview.newCustomers', { count: newCustomers.length })}
        subtitle={joinDetails(
          !totals.customer && t('importPreview.terms', { count: DEFAULT_CREDIT_DAYS }),
          similarCount > 0 && t('importPreview.similarCount', { count: similarCount }),
        )}
        renderList={() => (
          <List items={newCustomers} getKey={({ id }) => id} renderItem={({ name }) => <ListRow title={name} />} />
        )}
      />
    ),
    repeated.length > 0 && (
      <ListSheetRow
        key="repeated"
        title={t('importPreview.repeated', { count: repeated.length })}
        subtitle={t('importPreview.skipped')}
        renderList={() => <RecordList records={repeated} />}
      />
    ),
    ...renderNoticeRows(listPlanNotices(t, plan)),
  ].filter((row) => row !== false);
}
