import { type ReactNode, useState } from 'react';
import { IMPORT_TYPES, type ImportType } from '../../books/import-tables';
import type { ImportPlan } from '../../importing/plan/plan-import';
import { joinDetails } from '../../text/format-text';
import { BlankScreen } from '../../ui/blank-screen';
import { useTranslator } from '../../ui/use-translator';
import { ColumnsStep } from './columns-step';
import { DoneStep } from './done-step';
import type { PickedFile } from './file-step';
import { PreviewStep } from './preview-step';
import { SheetStep } from './sheet-step';
import { describeStep } from './step-screen';
import { useLayout } from './use-layout';

const STEP_NUMBERS = { sheet: 2, columns: 3, preview: 4 };

export function ImportWizard({ file, onClose }: { file: PickedFile; onClose: () => void }): ReactNode {
  const t = useTranslator();
  const { fileName, sheets } = file;
  const layoutState = useLayout<ImportType>(sheets, IMPORT_TYPES);
  const [step, setStep] = useState<keyof typeof STEP_NUMBERS>('sheet');
  const [committedPlan, setCommittedPlan] = useState<ImportPlan | null>(null);
  if (!layoutState) return <BlankScreen />;
  if (committedPlan) return <DoneStep subtitle={fileName} plan={committedPlan} onBack={onClose} />;

  const { layout } = layoutState;
  const subtitle = joinDetails(
    describeStep(t, STEP_NUMBERS[step]),
    fileName,
    step !== 'sheet' && t(`sheetTypes.${layout.sheetType}`),
  );
  switch (step) {
    case 'sheet':
      return (
        <SheetStep
          {...layoutState}
          subtitle={subtitle}
          sheets={sheets}
          onBack={onClose}
          onContinue={() => setStep('columns')}
        />
      );
    case 'columns':
      return (
        <ColumnsStep
          {...layoutState}
          subtitle={subtitle}
          onBack={() => setStep('sheet')}
          onContinue={() => setStep('preview')}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          subtitle={subtitle}
          fileName={fileName}
          layout={layout}
          onBack={() => setStep('columns')}
          onCommit={setCommittedPlan}
        />
      );
  }
}
