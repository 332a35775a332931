import {
  type Dispatch,
  isValidElement,
  memo,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useState,
} from 'react';
import type { IsoDate } from '../../domain/date';
import type { ImportPlan, PlannedBalance, SheetError } from '../../importing/plan/plan-import';
import {
  type Answers,
  countOpenQuestions,
  getRowSubject,
  isSkipping,
  type Question,
} from '../../importing/plan/questions';
import { describeSheetError } from '../../importing/wording/notices';
import { sumBy } from '../../lib/collections';
import { formatBalance } from '../../text/format-money';
import { SectionList } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { ReopenSheet } from '../common/failure-notice';
import { useCurrency } from '../common/services';
import { ErrorRow } from './error-row';
import { renderReadingRows, TotalsCard } from './plan-summary';
import { QuestionRow, QuestionSheet } from './question-sheet';
import { SkippedRowsButton } from './skipped-rows-button';
import type { OptionsState } from './use-reading';

type ReviewItem = Question | ReactElement | SheetError | PlannedBalance;

function getItemKey(item: ReviewItem): string {
  if ('key' in item) return String(item.key);
  return 'customer' in item ? `customer ${item.customer.id}` : `error ${getRowSubject(item)}`;
}

function BalanceRow({ customer, balance, statedBalance }: PlannedBalance): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const differs = statedBalance !== null && statedBalance !== balance;
  const before =
    customer.id < 0
      ? t('importPreview.newCustomer')
      : t('importPreview.balanceNow', { amount: formatBalance(t, customer.balance, currency) });
  return (
    <ListRow
      title={customer.name}
      subtitle={
        differs ? t('importPreview.statedBalance', { amount: formatBalance(t, statedBalance, currency) }) : before
      }
      subtitleTone={differs ? 'warning' : undefined}
      value={formatBalance(t, balance, currency)}
    />
  );
}

interface PlanReviewProps extends OptionsState {
  plan: ImportPlan;
  setAnswers: Dispatch<SetStateAction<Answers>>;
}

/** Memoized because it walks the whole plan, and its parent renders on every progress step. */
export const PlanReview = memo(function PlanReview({ plan, setAnswers, ...optionsState }: PlanReviewProps): ReactNode {
  const t = useTranslator();
  const { questions, errors, balances } = plan;
  const [openQuestion, setOpenQuestion] = useState<Question | null>(null);
  const [dateToReopen, setDateToReopen] = useState<IsoDate | null>(null);

  function renderItem(item: ReviewItem): ReactNode {
    if (isValidElement(item)) return item;
    if ('key' in item) return <QuestionRow plan={plan} question={item} onPress={() => setOpenQuestion(item)} />;
    if ('customer' in item) return <BalanceRow {...item} />;
    const { title, message } = describeSheetError(t, plan, item);
    const { cause } = item;
    if (typeof cause === 'string' || cause.code !== 'dayClosed') return <ErrorRow title={title} message={message} />;
    return (
      <ErrorRow
        title={title}
        message={`${message} ${t('importPreview.reopenHint')}`}
        onPress={() => setDateToReopen(cause.date)}
      />
    );
  }

  return (
    <>
      <SectionList<ReviewItem>
        header={<TotalsCard plan={plan} />}
        sections={[
          { title: t('importPreview.questionCount', { count: countOpenQuestions(questions) }), items: questions },
          { title: t('importPreview.reading'), items: renderReadingRows(t, plan, optionsState) },
          { title: t('importPreview.errors', { count: sumBy(errors, ({ rows }) => rows.length) }), items: errors },
          { title: t('importPreview.balances'), items: balances },
        ]}
        getKey={getItemKey}
        renderItem={renderItem}
        footer={(errors.length > 0 || questions.some(isSkipping)) && <SkippedRowsButton plan={plan} />}
      />
      {openQuestion && (
        <QuestionSheet
          plan={plan}
          question={openQuestion}
          onAnswer={(answers) => setAnswers((previous) => ({ ...previous, ...answers }))}
          onClose={() => setOpenQuestion(null)}
        />
      )}
      {dateToReopen !== null && <ReopenSheet date={dateToReopen} onClose={() => setDateToReopen(null)} />}
    </>
  );
});
