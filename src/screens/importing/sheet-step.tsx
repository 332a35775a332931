import type { ReactNode } from 'react';
import { IMPORT_TYPES, type ImportType } from '../../books/import-tables';
import type { Sheet } from '../../importing/sheet';
import { chooseLayout } from '../../importing/table/choose-layout';
import { suggestLayout } from '../../importing/table/layout';
import { describeCells } from '../../importing/wording/columns';
import { describeRows } from '../../importing/wording/problems';
import { Button } from '../../ui/button';
import { TitledChipGroup } from '../../ui/chips';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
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
  const t = useTranslator();
  const { sheet, sheetType, headerIndex } = layout;
  const firstIndex = Math.max(headerIndex, 0);
  return (
    <StepScreen
      title={t('importing.sheetTitle')}
      subtitle={subtitle}
      onBack={onBack}
      footer={<Button label={t('common.continue')} onPress={onContinue} />}
    >
      {sheets.length > 1 && (
        <TitledChipGroup
          label={t('importing.sheet')}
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
        label={t('importing.sheetType')}
        options={IMPORT_TYPES}
        value={sheetType}
        getLabel={(type) => t(`sheetTypes.${type}`)}
        onChange={(type) => onSuggestionChange(suggestLayout(sheet, type))}
      />
      <Section title={t('importing.firstRows', { count: sheet.rows.length })}>
        {sheet.rows.slice(firstIndex, firstIndex + SHOWN_ROW_COUNT).map((row) => (
          <ListRow key={row.rowNumber} title={describeRows(t, [row])} subtitle={describeCells(row.cells)} />
        ))}
      </Section>
    </StepScreen>
  );
}
