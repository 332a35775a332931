import type { ReactNode } from 'react';
import { IMPORT_TYPES, type ImportType } from '../../books/import-tables';
import type { Sheet } from '../../importing/sheet';
import { chooseLayout } from '../../importing/table/choose-layout';
import { suggestLayout } from '../../importing/table/layout';
import { COMMON_TEXT } from '../../text/common';
import { SHEET_TYPE_LABELS } from '../../text/import-files';
import { describeRows } from '../../text/import-questions';
import { describeCells, IMPORT_TEXT } from '../../text/import-wizard';
import { Button } from '../../ui/button';
import { TitledChipGroup } from '../../ui/chips';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { type StepProps, StepScreen } from './step-screen';
import type { LayoutState } from './use-layout';

const SHOWN_ROW_COUNT = 4;

interface SheetStepProps extends StepProps, LayoutState<ImportType> {
  sheets: Sheet[];
  onContinue: () => void;
}

export function SheetStep({
  subtitle,
  sheets,
  layout,
  onSuggestionChange,
  onBack,
  onContinue,
}: SheetStepProps): ReactNode {
  const { sheet, sheetType, headerIndex } = layout;
  const firstIndex = Math.max(headerIndex, 0);
  return (
    <StepScreen
      title={IMPORT_TEXT.sheetTitle}
      subtitle={subtitle}
      onBack={onBack}
      footer={<Button label={COMMON_TEXT.continue} onPress={onContinue} />}
    >
      {sheets.length > 1 && (
        <TitledChipGroup
          label={IMPORT_TEXT.sheet}
          options={sheets.map(({ name }) => name)}
          value={sheet.name}
          getLabel={String}
          onChange={(name) =>
            onSuggestionChange(
              chooseLayout(
                sheets.filter((other) => other.name === name),
                IMPORT_TYPES,
              ),
            )
          }
        />
      )}
      <TitledChipGroup
        label={IMPORT_TEXT.sheetType}
        options={IMPORT_TYPES}
        value={sheetType}
        getLabel={(type) => SHEET_TYPE_LABELS[type]}
        onChange={(type) => onSuggestionChange(suggestLayout(sheet, type))}
      />
      <Section title={IMPORT_TEXT.describeFirstRows(sheet.rows.length)}>
        {sheet.rows.slice(firstIndex, firstIndex + SHOWN_ROW_COUNT).map((row) => (
          <ListRow key={row.rowNumber} title={describeRows([row])} subtitle={describeCells(row.cells)} />
        ))}
      </Section>
    </StepScreen>
  );
}
