import { type ReactNode, useState } from 'react';
import { IMPORT_TYPES, type ImportType } from '../../books/import-tables';
import type { SheetSuggestion } from '../../importing/columns/choose-layout';
import { describeCells } from '../../importing/wording/columns';
import { describeRows } from '../../importing/wording/problems';
import { Button } from '../../ui/button';
import { TitledChipGroup } from '../../ui/chips';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useTranslator } from '../../ui/use-translator';
import { type StepProps, StepScreen } from './step-screen';

const SHOWN_ROW_COUNT = 4;

interface SheetChoiceProps {
  suggestion: SheetSuggestion;
  /** Whether the file has other sheets, so that this one can be left out. */
  isOptional: boolean;
  /** Null leaves the sheet out. */
  onChange: (sheetType: ImportType | null) => void;
}

/** A sheet's type, above its first rows. */
function SheetChoice({ suggestion: { layout, exclusion }, isOptional, onChange }: SheetChoiceProps): ReactNode {
  const t = useTranslator();
  const { sheet, sheetType, headerIndex } = layout;
  const firstIndex = Math.max(headerIndex, 0);
  const excludedValue = exclusion === 'unclear' ? null : 'none';
  return (
    <>
      <TitledChipGroup<ImportType | 'none'>
        label={t('importing.sheetType')}
        options={isOptional ? [...IMPORT_TYPES, 'none'] : IMPORT_TYPES}
        value={exclusion === null ? sheetType : excludedValue}
        getLabel={(type) => (type === 'none' ? t('importing.leaveOut') : t(`sheetTypes.${type}`))}
        onChange={(type) => onChange(type === 'none' ? null : type)}
      />
      <Section title={t('importing.firstRows', { count: sheet.rows.length })}>
        {sheet.rows.slice(firstIndex, firstIndex + SHOWN_ROW_COUNT).map((row) => (
          <ListRow key={row.rowNumber} title={describeRows(t, [row])} subtitle={describeCells(row.cells)} />
        ))}
      </Section>
    </>
  );
}

function SheetRowItem({
  suggestion: { layout, exclusion },
  onPress,
}: {
  suggestion: SheetSuggestion;
  onPress: () => void;
}): ReactNode {
  const t = useTranslator();
  if (exclusion === null) {
    return (
      <ListRow
        title={layout.sheet.name}
        subtitle={describeCells(layout.headers)}
        value={t(`sheetTypes.${layout.sheetType}`)}
        valueTone="primary"
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      title={layout.sheet.name}
      subtitle={t(`importing.exclusions.${exclusion}`)}
      value={t(exclusion === 'unclear' ? 'importing.choose' : 'importing.leftOut')}
      valueTone={exclusion === 'unclear' ? 'warning' : 'muted'}
      onPress={onPress}
    />
  );
}

interface SheetStepProps extends StepProps {
  suggestions: SheetSuggestion[];
  onTypeChange: (sheetIndex: number, sheetType: ImportType | null) => void;
  onContinue: () => void;
}

export function SheetStep({ subtitle, suggestions, onTypeChange, onBack, onContinue }: SheetStepProps): ReactNode {
  const t = useTranslator();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const [onlySuggestion, secondSuggestion] = suggestions;
  const openSuggestion = suggestions[openIndex ?? -1];
  const unclearIndex = suggestions.findIndex(({ exclusion }) => exclusion === 'unclear');
  const canContinue = unclearIndex >= 0 || suggestions.some(({ exclusion }) => exclusion === null);

  function chooseType(sheetType: ImportType | null): void {
    onTypeChange(openIndex ?? 0, sheetType);
    setOpenIndex(null);
  }

  function askOrContinue(): void {
    if (unclearIndex >= 0) setOpenIndex(unclearIndex);
    else onContinue();
  }

  const footer = <Button label={t('common.continue')} disabled={!canContinue} onPress={askOrContinue} />;
  return (
    <StepScreen title={t('importing.sheetTitle')} subtitle={subtitle} onBack={onBack} footer={footer}>
      {onlySuggestion && !secondSuggestion ? (
        <SheetChoice suggestion={onlySuggestion} isOptional={false} onChange={chooseType} />
      ) : (
        <Section title={t('importing.sheets')}>
          {suggestions.map((suggestion, index) => (
            <SheetRowItem
              key={suggestion.layout.sheet.name}
              suggestion={suggestion}
              onPress={() => setOpenIndex(index)}
            />
          ))}
        </Section>
      )}
      {openSuggestion && (
        <Sheet title={openSuggestion.layout.sheet.name} onClose={() => setOpenIndex(null)}>
          <SheetChoice suggestion={openSuggestion} isOptional onChange={chooseType} />
        </Sheet>
      )}
    </StepScreen>
  );
}
