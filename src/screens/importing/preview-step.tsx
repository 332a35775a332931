import { type ReactNode, useCallback, useRef, useState } from 'react';
import type { ImportType, RecordKind } from '../../books/import-tables';
import type { WriteOptions } from '../../books/imports/write-import';
import { commitImport, type CommittedPlan } from '../../importing/commit-import';
import { describeFileProblem, FileError } from '../../importing/file/file-error';
import { hasChanges, type ImportPlan, planImport } from '../../importing/plan/plan-import';
import { type Answers, countOpenQuestions } from '../../importing/plan/questions';
import { readRecords } from '../../importing/records/read-records';
import type { Layout } from '../../importing/table/layout';
import { countPlannedRecords } from '../../importing/wording/notices';
import { sumBy } from '../../lib/collections';
import type { ProgressListener } from '../../lib/progress';
import type { Translator } from '../../text/translator';
import { Banner, InlineWarning } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, useBusiness, useToday } from '../common/services';
import { useAction } from '../common/use-action';
import { useKeepAwake } from '../common/use-keep-awake';
import { PlanReview } from './plan-review';
import { LabelledProgress, type StepProps, StepScreen } from './step-screen';
import { useJob } from './use-job';
import { useOptionChanges } from './use-reading';

interface PreviewStepProps extends StepProps {
  fileName: string;
  layouts: Layout<ImportType>[];
  onCommit: (plan: CommittedPlan) => void;
}

function returnRefusal(error: unknown): FileError {
  if (error instanceof FileError) return error;
  throw error;
}

function getImportLabel(t: Translator, plan: ImportPlan): string {
  const [only, ...others] = Object.entries(countPlannedRecords(plan)) as [RecordKind | 'correction', number][];
  if (!only) return t('importPreview.nothingNew');
  const [kind, count] = only;
  return others.length > 0 || kind === 'opening'
    ? t('importPreview.importAll')
    : t(`importPreview.importButtons.${kind}`, { count });
}

/** Stays beside the button, since the questions and errors themselves can be scrolled out of view. */
function SkipWarning({ plan }: { plan: ImportPlan }): ReactNode {
  const t = useTranslator();
  const questionCount = countOpenQuestions(plan.questions);
  const errorRowCount = sumBy(plan.errors, ({ rows }) => rows.length);
  if (questionCount > 0) return <InlineWarning message={t('importPreview.questionCount', { count: questionCount })} />;
  return errorRowCount > 0 && <InlineWarning message={t('importPreview.errors', { count: errorRowCount })} />;
}

export function PreviewStep({ subtitle, fileName, layouts, onBack, onCommit }: PreviewStepProps): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const business = useBusiness();
  const today = useToday();
  const [answers, setAnswers] = useState<Answers>({});
  const [commitFraction, setCommitFraction] = useState(0);
  const { changes, onOptionsChange } = useOptionChanges();
  const readJob = useCallback(
    (onProgress: ProgressListener) =>
      readRecords(layouts, { business, today, changes }, onProgress).catch(returnRefusal),
    [layouts, business, today, changes],
  );
  const { result: readResult, fraction: readFraction } = useJob(readJob);
  const readings = readResult instanceof FileError ? undefined : readResult;
  const planJob = useCallback(
    async (onProgress: ProgressListener) =>
      readings && books.read(planImport, { fileName, readings, answers, onProgress }).catch(returnRefusal),
    [books, fileName, readings, answers],
  );
  const { result: planResult, fraction: planFraction } = useJob(planJob, books.subscribe);
  const plan = planResult instanceof FileError ? undefined : planResult;
  const refusal = [readResult, planResult].find((result) => result instanceof FileError);

  // Each corrected entry can ask about its own adjustments, and every retry needs the answers to all of them.
  const decisionsRef = useRef<WriteOptions['decisions']>({});
  const action = useAction({
    isSingleUse: true,
    execute(confirmed: ImportPlan, addedDecisions) {
      const decisions = (decisionsRef.current = { ...decisionsRef.current, ...addedDecisions });
      return books.write(commitImport, {
        fileName,
        readings: confirmed.readings,
        answers,
        decisions,
        onProgress: setCommitFraction,
      });
    },
    onSuccess: onCommit,
  });
  useKeepAwake(action.isRunning);

  const checkFraction = readFraction ?? planFraction;
  const footer = (
    <>
      <FailureNotice failure={action.failure} />
      {refusal && <Banner tone="danger" message={describeFileProblem(t, refusal.problem)} />}
      {checkFraction !== null && <LabelledProgress label={t('importPreview.checking')} fraction={checkFraction} />}
      {action.isRunning && <LabelledProgress label={t('importPreview.importing')} fraction={commitFraction} />}
      {plan && <SkipWarning plan={plan} />}
      {plan && (
        <Button
          label={getImportLabel(t, plan)}
          disabled={!hasChanges(plan) || checkFraction !== null || action.isRunning}
          onPress={() => action.run(plan)}
        />
      )}
    </>
  );

  function goBackUnlessCommitting(): void {
    if (!action.isRunning) onBack();
  }

  return (
    <StepScreen
      title={t('importPreview.title')}
      subtitle={subtitle}
      onBack={goBackUnlessCommitting}
      scrolls={false}
      footer={footer}
    >
      {plan && <PlanReview plan={plan} setAnswers={setAnswers} onOptionsChange={onOptionsChange} />}
    </StepScreen>
  );
}
