import { type ReactNode, useState } from 'react';
import { type Field, HEADER_SEARCH_ROW_COUNT, listFields, type SheetType } from '../../importing/headers/headers';
import { listMissingFields } from '../../importing/table/choose-layout';
import { assignColumn, listSampleCells, listUsedColumns, suggestLayout } from '../../importing/table/layout';
import { listCategoryColumns, listExtraTransferColumns } from '../../importing/table/part-columns';
import { describeCells, getColumnName, getFieldLabel } from '../../importing/wording/columns';
import { describeMissingFields, describeRows, getFieldColumnName } from '../../importing/wording/problems';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { type Option, OptionSheet } from '../../ui/fields/option-sheet';
import { SelectField } from '../../ui/fields/select-field';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { type StepProps, StepScreen } from './step-screen';
import type { LayoutState } from './use-layout';

const SHOWN_SAMPLE_COUNT = 2;

function HeaderRowField<Type extends SheetType>({ layout, onSuggestionChange }: LayoutState<Type>): ReactNode {
  const t = useTranslator();
  const { sheet, sheetType, headerIndex } = layout;
  const [isOpen, setIsOpen] = useState(false);
  const options: Option<number>[] = [
    { key: -1, title: t('importing.noHeaderRow'), value: '' },
    ...sheet.rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map((row, key) => ({ key, title: describeRows(t, [row]), subtitle: describeCells(row.cells), value: '' })),
  ];
  return (
    <>
      <SelectField
        label={t('importing.headerRow')}
        value={options[headerIndex + 1]?.title ?? ''}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('importing.headerRow')}
          options={options}
          onSelect={(index) => onSuggestionChange(suggestLayout(sheet, sheetType, index))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function ColumnsStep<Type extends SheetType>(
  props: StepProps & LayoutState<Type> & { onContinue: () => void },
): ReactNode {
  const { subtitle, layout, onMappingChange, onBack, onContinue } = props;
  const t = useTranslator();
  const { sheetType, headers, mapping } = layout;
  const [openColumnIndex, setOpenColumnIndex] = useState<number | null>(null);
  const fields = listFields(sheetType);
  const missingFields = listMissingFields(layout);
  const categoryColumns = listCategoryColumns(layout);
  const transferColumns = listExtraTransferColumns(layout);
  const fieldOptions: Option<Field | 'none'>[] = [
    { key: 'none', title: t('importing.notUsed'), value: '' },
    ...fields.map((field) => ({
      key: field,
      title: getFieldLabel(t, sheetType, field),
      subtitle:
        field in mapping ? t('importing.currentColumn', { columnName: getFieldColumnName(t, layout, field) }) : '',
      value: '',
    })),
  ];

  function findField(columnIndex: number): Field | undefined {
    if (categoryColumns.includes(columnIndex)) return 'category';
    if (transferColumns.includes(columnIndex)) return 'transferAmount';
    return fields.find((field) => mapping[field] === columnIndex);
  }

  function renderColumn(columnIndex: number): ReactNode {
    const field = findField(columnIndex);
    const samples = [...new Set(listSampleCells(layout, columnIndex))].slice(0, SHOWN_SAMPLE_COUNT);
    return (
      <ListRow
        key={columnIndex}
        title={getColumnName(t, headers, columnIndex)}
        subtitle={samples.length === 0 ? t('importing.emptyColumn') : describeCells(samples)}
        value={field === undefined ? t('importing.notUsed') : getFieldLabel(t, sheetType, field)}
        valueTone={field === undefined ? 'muted' : 'primary'}
        onPress={() => setOpenColumnIndex(columnIndex)}
      />
    );
  }

  const footer = <Button label={t('common.continue')} disabled={missingFields.length > 0} onPress={onContinue} />;
  return (
    <StepScreen title={t('importing.columnsTitle')} subtitle={subtitle} onBack={onBack} footer={footer}>
      {missingFields.length > 0 && <Banner tone="warning" message={describeMissingFields(t, layout, missingFields)} />}
      <HeaderRowField {...props} />
      <Section title={t('importing.columns')}>{listUsedColumns(layout).map(renderColumn)}</Section>
      {openColumnIndex !== null && (
        <OptionSheet
          title={getColumnName(t, headers, openColumnIndex)}
          options={fieldOptions}
          onSelect={(key) => onMappingChange(assignColumn(mapping, openColumnIndex, key === 'none' ? null : key))}
          onClose={() => setOpenColumnIndex(null)}
        />
      )}
    </StepScreen>
  );
}
