import { type ReactNode, useCallback, useMemo, useState } from 'react';
import type { Books } from '../../books/books';
import type { ImportType } from '../../books/import-tables';
import { type SheetSuggestion, suggestSheets } from '../../importing/columns/choose-layout';
import { applySavedMapping } from '../../importing/columns/saved-mappings';
import { isLayoutComplete, suggestLayout } from '../../importing/columns/suggest-layout';
import type { CommittedPlan } from '../../importing/commit-import';
import { getHeaderKey } from '../../importing/headers/header-key';
import type { Layout } from '../../importing/table/layout';
import { groupBy } from '../../lib/collections';
import type { ProgressListener } from '../../lib/progress';
import { joinDetails } from '../../text/format-text';
import type { Sheet } from '../../importing/sheet';
import { useTranslator } from '../../ui/use-translator';
import { useBooks } from '../common/services';
import { ColumnsStep } from './columns-step';
import { DoneStep } from './done-step';
import type { PickedFile } from './file-step';
import { PreviewStep } from './preview-step';
import { SheetStep } from './sheet-step';
import { describeStep, LabelledProgress, StepScreen } from './step-screen';
import { useJob } from './use-job';

type Step = { name: 'sheets' | 'preview' } | { name: 'columns'; groupIndex: number };

const STEP_NUMBERS = { sheets: 2, columns: 3, preview: 4 };

/** Sheets of one type with the same headers, such as one for each month, have their columns matched once. */
function getGroupKey({ sheetType, headers }: Layout): string {
  return `${sheetType} ${getHeaderKey(headers)}`;
}

interface WizardProps {
  file: PickedFile;
  onClose: () => void;
}

function WizardSteps({
  file: { fileName },
  initial,
  onClose,
}: WizardProps & { initial: SheetSuggestion[] }): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const [suggestions, setSuggestions] = useState(initial);
  const [step, setStep] = useState<Step>({ name: 'sheets' });
  const [committedPlan, setCommittedPlan] = useState<CommittedPlan | null>(null);
  const layouts = useMemo(
    () => suggestions.filter(({ exclusion }) => exclusion === null).map(({ layout }) => layout),
    [suggestions],
  );
  const groups = [...groupBy(layouts, getGroupKey).values()];

  async function changeType(sheetIndex: number, sheetType: ImportType | null): Promise<void> {
    const { layout } = suggestions[sheetIndex] as SheetSuggestion;
    const changed: SheetSuggestion =
      sheetType === null
        ? { layout, exclusion: 'chosen' }
        : {
            layout: await books.read(
              applySavedMapping<ImportType>,
              suggestLayout(layout.sheet, sheetType, { ...layout.choices, fields: undefined }),
            ),
            exclusion: null,
          };
    setSuggestions((previous) => previous.map((suggestion, index) => (index === sheetIndex ? changed : suggestion)));
  }

  function changeGroup(group: Layout[], changed: Layout<ImportType>): void {
    const followChange = (layout: Layout<ImportType>): Layout<ImportType> =>
      layout.sheet === changed.sheet
        ? changed
        : suggestLayout(layout.sheet, layout.sheetType, { ...layout.choices, fields: changed.choices.fields });
    setSuggestions(
      suggestions.map((suggestion) =>
        group.includes(suggestion.layout) ? { ...suggestion, layout: followChange(suggestion.layout) } : suggestion,
      ),
    );
  }

  function showColumns(groupIndex: number): void {
    if (groupIndex in groups) setStep({ name: 'columns', groupIndex });
    else setStep({ name: groupIndex < 0 ? 'sheets' : 'preview' });
  }

  if (committedPlan) return <DoneStep subtitle={fileName} plan={committedPlan} onBack={onClose} />;
  const stepTitle = describeStep(t, STEP_NUMBERS[step.name]);
  const subtitle = joinDetails(stepTitle, fileName);
  if (step.name === 'preview') {
    return (
      <PreviewStep
        subtitle={subtitle}
        fileName={fileName}
        layouts={layouts}
        onBack={() => showColumns(groups.length - 1)}
        onCommit={setCommittedPlan}
      />
    );
  }

  const groupIndex = step.name === 'columns' ? step.groupIndex : -1;
  const group = groups[groupIndex] ?? [];
  const layout = group.find((candidate) => !isLayoutComplete(candidate)) ?? group[0];
  if (!layout) {
    return (
      <SheetStep
        subtitle={subtitle}
        suggestions={suggestions}
        onTypeChange={(...change) => void changeType(...change)}
        onBack={onClose}
        onContinue={() => showColumns(0)}
      />
    );
  }
  return (
    <ColumnsStep
      key={groupIndex}
      subtitle={joinDetails(stepTitle, ...new Set([layout.sheet.name, t(`sheetTypes.${layout.sheetType}`)]))}
      layout={layout}
      asksLedgerName={group.length === 1}
      onLayoutChange={(changed) => changeGroup(group, changed)}
      onBack={() => showColumns(groupIndex - 1)}
      onContinue={() => showColumns(groupIndex + 1)}
    />
  );
}

async function loadSuggestions(
  books: Books,
  sheets: Sheet[],
  onProgress: ProgressListener,
): Promise<SheetSuggestion[]> {
  const suggestions: SheetSuggestion[] = [];
  for (const { layout, exclusion } of await suggestSheets(sheets, { onProgress })) {
    // The only sheet of a file is never left out: its columns step says what it lacks.
    suggestions.push({
      layout: await books.read(applySavedMapping<ImportType>, layout),
      exclusion: sheets.length > 1 ? exclusion : null,
    });
  }
  return suggestions;
}

export function ImportWizard(props: WizardProps): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const { fileName, sheets } = props.file;
  const { result, fraction } = useJob(
    useCallback((onProgress: ProgressListener) => loadSuggestions(books, sheets, onProgress), [books, sheets]),
  );
  if (result) return <WizardSteps {...props} initial={result} />;
  const footer = <LabelledProgress label={t('importing.reading')} fraction={fraction ?? 1} />;
  return <StepScreen title={t('importing.sheetTitle')} subtitle={fileName} onBack={props.onClose} footer={footer} />;
}
