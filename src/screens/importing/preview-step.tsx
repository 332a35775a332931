import { type ReactNode, useCallback, useState } from 'react';
import type { ImportType } from '../../books/import-tables';
import { commitImport } from '../../importing/commit-import';
import { type ImportPlan, planImport } from '../../importing/plan/plan-import';
import type { Answers } from '../../importing/plan/questions';
import { type Reading, readRecords } from '../../importing/records/read-records';
import type { Layout } from '../../importing/table/layout';
import type { ProgressListener } from '../../lib/progress';
import { Button } from '../../ui/button';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks } from '../common/services';
import { useAction } from '../common/use-action';
import { PlanReview } from './plan-review';
import { LabelledProgress, type StepProps, StepScreen } from './step-screen';
import { useJob } from './use-job';
import { useReading } from './use-reading';

interface PreviewStepProps extends StepProps {
  fileName: string;
  layout: Layout<ImportType>;
  onCommit: (plan: ImportPlan) => void;
}

export function PreviewStep({ subtitle, fileName, layout, onBack, onCommit }: PreviewStepProps): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const [answers, setAnswers] = useState<Answers>({});
  const [commitFraction, setCommitFraction] = useState(0);
  const { result: reading, fraction: readFraction, ...optionsState } = useReading(readRecords, layout);
  const planJob = useCallback(
    async (onProgress: ProgressListener) => reading && books.read(planImport, reading, answers, onProgress),
    [books, reading, answers],
  );
  const { result: plan, fraction: planFraction } = useJob(planJob, books.subscribe);
  const action = useAction({
    isSingleUse: true,
    execute: (confirmed: Reading) =>
      books.write(commitImport, { fileName, reading: confirmed, answers, onProgress: setCommitFraction }),
    onSuccess: onCommit,
  });

  const checkFraction = readFraction ?? planFraction;
  const recordCount = plan?.accepted.length ?? 0;
  const footer = (
    <>
      <FailureNotice failure={action.failure} />
      {checkFraction !== null && <LabelledProgress label={t('importPreview.checking')} fraction={checkFraction} />}
      {action.isRunning && <LabelledProgress label={t('importPreview.importing')} fraction={commitFraction} />}
      {plan && (
        <Button
          label={
            recordCount === 0
              ? t('importPreview.nothingNew')
              : t(`importPreview.importButtons.${layout.sheetType}`, { count: recordCount })
          }
          disabled={recordCount === 0 || checkFraction !== null || action.isRunning}
          onPress={() => action.run(plan.reading)}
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
      {plan && <PlanReview plan={plan} setAnswers={setAnswers} {...optionsState} />}
    </StepScreen>
  );
}
