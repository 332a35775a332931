import { type ReactNode, useCallback, useState } from 'react';
import type { ImportType } from '../../books/import-tables';
import { commitImport } from '../../importing/commit-import';
import { type ImportPlan, planImport } from '../../importing/plan/plan-import';
import type { Answers } from '../../importing/plan/questions';
import { type Reading, readRecords } from '../../importing/records/read-records';
import type { Layout } from '../../importing/table/layout';
import type { ProgressListener } from '../../lib/progress';
import { formatRecordCount } from '../../text/import-notices';
import { PREVIEW_TEXT } from '../../text/import-wizard';
import { Button } from '../../ui/button';
import { FailureNotice } from '../common/failure-notice';
import { useBooks } from '../common/services';
import { useCommand } from '../common/use-command';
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
  const books = useBooks();
  const [answers, setAnswers] = useState<Answers>({});
  const [commitFraction, setCommitFraction] = useState(0);
  const { result: reading, fraction: readFraction, ...optionsState } = useReading(readRecords, layout);
  const planJob = useCallback(
    async (onProgress: ProgressListener) => reading && books.read(planImport, reading, answers, onProgress),
    [books, reading, answers],
  );
  const { result: plan, fraction: planFraction } = useJob(planJob, books.subscribe);
  const command = useCommand({
    isSingleUse: true,
    execute: (confirmed: Reading) =>
      books.write(commitImport, { fileName, reading: confirmed, answers, onProgress: setCommitFraction }),
    onSuccess: onCommit,
  });

  const checkFraction = readFraction ?? planFraction;
  const recordCount = plan?.accepted.length ?? 0;
  const footer = (
    <>
      <FailureNotice failure={command.failure} />
      {checkFraction !== null && <LabelledProgress label={PREVIEW_TEXT.checking} fraction={checkFraction} />}
      {command.isRunning && <LabelledProgress label={PREVIEW_TEXT.importing} fraction={commitFraction} />}
      {plan && (
        <Button
          label={
            recordCount === 0
              ? PREVIEW_TEXT.nothingNew
              : PREVIEW_TEXT.getImportLabel(formatRecordCount(recordCount, layout.sheetType))
          }
          disabled={recordCount === 0 || checkFraction !== null || command.isRunning}
          onPress={() => command.run(plan.reading)}
        />
      )}
    </>
  );

  function goBackUnlessCommitting(): void {
    if (!command.isRunning) onBack();
  }

  return (
    <StepScreen
      title={PREVIEW_TEXT.title}
      subtitle={subtitle}
      onBack={goBackUnlessCommitting}
      scrolls={false}
      footer={footer}
    >
      {plan && <PlanReview plan={plan} setAnswers={setAnswers} {...optionsState} />}
    </StepScreen>
  );
}
