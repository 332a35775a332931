import { type ReactNode, useState } from 'react';
import { DEFAULT_CREDIT_DAYS } from '../../books/customers/customer-store';
import type { ImportPlan } from '../../importing/plan/plan-import';
import { countOpenQuestions } from '../../importing/plan/questions';
import type { ImportRecord } from '../../importing/records/record';
import {
  describeTotalCheck,
  formatRecordCount,
  listPlanNotices,
  listTableNotices,
} from '../../importing/wording/notices';
import { describeRecord, getRecordName } from '../../importing/wording/questions';
import { formatDateRange } from '../../text/format-date';
import { formatBalance, formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { Card, RowGroup } from '../../ui/layout';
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
      getKey={(record) => record.rows[0].rowNumber}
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

function TotalsCard({ plan }: { plan: ImportPlan }): ReactNode {
  const t = useTranslator();
  const { reading, accepted, amount, advances, dateRange } = plan;
  const { sheetType, totalCheck } = reading;
  const currency = useCurrency();
  const openCount = countOpenQuestions(plan.questions);
  const hasEntries = sheetType !== 'customers' && accepted.length > 0;
  const details = hasEntries
    ? formatDateRange(t, dateRange)
    : joinDetails(
        amount > 0 && t('importPreview.owed', { amount: formatMoney(amount, currency) }),
        advances > 0 && t('importPreview.advances', { amount: formatMoney(advances, currency) }),
      );
  return (
    <Card gap="xs">
      <Caption>{t('importPreview.ready')}</Caption>
      <Text variant="figure">
        {joinDetails(formatRecordCount(t, accepted.length, sheetType), hasEntries && formatMoney(amount, currency))}
      </Text>
      {details !== '' && <Caption>{details}</Caption>}
      {openCount > 0 && <Caption tone="warning">{t('importPreview.questionCount', { count: openCount })}</Caption>}
      {totalCheck && (
        <Caption tone={totalCheck.difference === 0 ? 'success' : 'warning'}>
          {describeTotalCheck(t, totalCheck, currency)}
        </Caption>
      )}
    </Card>
  );
}

export function PlanSummary({ plan, ...optionsState }: OptionsState & { plan: ImportPlan }): ReactNode {
  const t = useTranslator();
  const { reading, accepted, newCustomers, repeated, questions } = plan;
  const similarCount = questions.filter(
    ({ detail, answer }) => detail.code === 'similarName' && answer === 'newCustomer',
  ).length;
  return (
    <>
      <TotalsCard plan={plan} />
      <RowGroup>
        {renderOptionRows(t, reading.source, optionsState)}
        {accepted.length > 0 && (
          <ListSheetRow
            title={t('importPreview.acceptedList')}
            renderList={() => <RecordList records={accepted.map(({ record }) => record)} />}
          />
        )}
        {reading.sheetType !== 'customers' && newCustomers.length > 0 && (
          <ListSheetRow
            title={t('importPreview.newCustomers', { count: newCustomers.length })}
            subtitle={joinDetails(
              t('importPreview.terms', { count: DEFAULT_CREDIT_DAYS }),
              similarCount > 0 && t('importPreview.similarCount', { count: similarCount }),
            )}
            renderList={() => (
              <List items={newCustomers} getKey={({ id }) => id} renderItem={({ name }) => <ListRow title={name} />} />
            )}
          />
        )}
        {repeated.length > 0 && (
          <ListSheetRow
            title={t('importPreview.repeated', { count: repeated.length })}
            subtitle={t('importPreview.skipped')}
            renderList={() => <RecordList records={repeated} />}
          />
        )}
        {renderNoticeRows([...listPlanNotices(t, plan), ...listTableNotices(t, reading.source)])}
      </RowGroup>
    </>
  );
}
