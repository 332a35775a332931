import { type ReactNode, useState } from 'react';
import { DEFAULT_CREDIT_DAYS } from '../../books/customers/customer-store';
import { listPlanNotices, listTableNotices } from '../../importing/notices';
import type { ImportPlan } from '../../importing/plan/plan-import';
import { countOpenQuestions } from '../../importing/plan/questions';
import type { ImportRecord } from '../../importing/records/record';
import { formatBalance, formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { describeTotalCheck, formatRecordCount } from '../../text/import-notices';
import { describeRecord, getRecordName } from '../../text/import-questions';
import { PREVIEW_TEXT } from '../../text/import-wizard';
import { Card, RowGroup } from '../../ui/layout';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Caption, Text } from '../../ui/text';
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
  const currency = useCurrency();
  return (
    <List
      items={records}
      getKey={(record) => record.rows[0].rowNumber}
      renderItem={(record) => (
        <ListRow
          title={getRecordName(record)}
          subtitle={describeRecord(record)}
          value={formatBalance(record.amount, currency)}
        />
      )}
    />
  );
}

function TotalsCard({ plan }: { plan: ImportPlan }): ReactNode {
  const { reading, accepted, amount, advances, dateRange } = plan;
  const { sheetType, totalCheck } = reading;
  const currency = useCurrency();
  const openCount = countOpenQuestions(plan.questions);
  const hasEntries = sheetType !== 'customers' && accepted.length > 0;
  const details = hasEntries
    ? PREVIEW_TEXT.describeRange(dateRange)
    : joinDetails(
        amount > 0 && PREVIEW_TEXT.describeOwed(formatMoney(amount, currency)),
        advances > 0 && PREVIEW_TEXT.describeAdvances(formatMoney(advances, currency)),
      );
  return (
    <Card gap="xs">
      <Caption>{PREVIEW_TEXT.ready}</Caption>
      <Text variant="figure">
        {joinDetails(formatRecordCount(accepted.length, sheetType), hasEntries && formatMoney(amount, currency))}
      </Text>
      {details !== '' && <Caption>{details}</Caption>}
      {openCount > 0 && <Caption tone="warning">{PREVIEW_TEXT.describeQuestions(openCount)}</Caption>}
      {totalCheck && (
        <Caption tone={totalCheck.difference === 0 ? 'success' : 'warning'}>
          {describeTotalCheck(totalCheck, currency)}
        </Caption>
      )}
    </Card>
  );
}

export function PlanSummary({ plan, ...optionsState }: OptionsState & { plan: ImportPlan }): ReactNode {
  const { reading, accepted, newCustomers, repeated, questions } = plan;
  const similarCount = questions.filter(
    ({ detail, answer }) => detail.code === 'similarName' && answer === 'newCustomer',
  ).length;
  return (
    <>
      <TotalsCard plan={plan} />
      <RowGroup>
        {renderOptionRows(reading.source, optionsState)}
        {accepted.length > 0 && (
          <ListSheetRow
            title={PREVIEW_TEXT.acceptedList}
            renderList={() => <RecordList records={accepted.map(({ record }) => record)} />}
          />
        )}
        {reading.sheetType !== 'customers' && newCustomers.length > 0 && (
          <ListSheetRow
            title={PREVIEW_TEXT.describeNewCustomers(newCustomers.length)}
            subtitle={joinDetails(
              PREVIEW_TEXT.describeTerms(DEFAULT_CREDIT_DAYS),
              similarCount > 0 && PREVIEW_TEXT.describeSimilar(similarCount),
            )}
            renderList={() => (
              <List items={newCustomers} getKey={({ id }) => id} renderItem={({ name }) => <ListRow title={name} />} />
            )}
          />
        )}
        {repeated.length > 0 && (
          <ListSheetRow
            title={PREVIEW_TEXT.describeRepeated(repeated.length)}
            subtitle={PREVIEW_TEXT.skipped}
            renderList={() => <RecordList records={repeated} />}
          />
        )}
        {renderNoticeRows([...listPlanNotices(plan), ...listTableNotices(reading.source)])}
      </RowGroup>
    </>
  );
}
