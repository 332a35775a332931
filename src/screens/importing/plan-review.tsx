import { type Dispatch, memo, type ReactNode, type SetStateAction, useState } from 'react';
import type { IsoDate } from '../../domain/date';
import type { ImportPlan } from '../../importing/plan/plan-import';
import { type Answers, countOpenQuestions, isSkipping, type Question } from '../../importing/plan/questions';
import type { RowError } from '../../importing/table/row-error';
import { describeRowError } from '../../importing/wording/problems';
import { sumBy } from '../../lib/collections';
import { SectionList } from '../../ui/list';
import { useTranslator } from '../../ui/use-translator';
import { ReopenSheet } from '../common/failure-notice';
import { ErrorRow } from './error-row';
import { PlanSummary } from './plan-summary';
import { QuestionRow, QuestionSheet } from './question-sheet';
import { SkippedRowsButton } from './skipped-rows-button';
import type { OptionsState } from './use-reading';

interface PlanReviewProps extends OptionsState {
  plan: ImportPlan;
  setAnswers: Dispatch<SetStateAction<Answers>>;
}

/** Memoized because it walks the whole plan, and its parent renders on every progress step. */
export const PlanReview = memo(function PlanReview({ plan, setAnswers, ...optionsState }: PlanReviewProps): ReactNode {
  const t = useTranslator();
  const { reading, questions, errors } = plan;
  const [openQuestion, setOpenQuestion] = useState<Question | null>(null);
  const [dateToReopen, setDateToReopen] = useState<IsoDate | null>(null);

  function renderItem(item: Question | RowError): ReactNode {
    if ('key' in item) return <QuestionRow question={item} onPress={() => setOpenQuestion(item)} />;
    const { title, message } = describeRowError(t, item, reading.source);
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
      <SectionList<Question | RowError>
        header={<PlanSummary plan={plan} {...optionsState} />}
        sections={[
          {
            title: t('importPreview.questionCount', { count: countOpenQuestions(questions) }),
            items: questions,
          },
          { title: t('importPreview.errors', { count: sumBy(errors, ({ rows }) => rows.length) }), items: errors },
        ]}
        getKey={(item) => ('key' in item ? item.key : item.row.rowNumber)}
        renderItem={renderItem}
        footer={(errors.length > 0 || questions.some(isSkipping)) && <SkippedRowsButton plan={plan} />}
      />
      {openQuestion && (
        <QuestionSheet
          question={openQuestion}
          allQuestions={questions}
          onAnswer={(answers) => setAnswers((previous) => ({ ...previous, ...answers }))}
          onClose={() => setOpenQuestion(null)}
        />
      )}
      {dateToReopen !== null && <ReopenSheet date={dateToReopen} onClose={() => setDateToReopen(null)} />}
    </>
  );
});
