import { type ReactNode, useState } from 'react';
import { listCategoryColumns, listExtraTransferColumns } from '../../importing/table/part-columns';
import { listMissingFields } from '../../importing/table/choose-layout';
import { type Field, HEADER_SEARCH_ROW_COUNT, listFields, type SheetType } from '../../importing/table/headers';
import { assignColumn, listSampleCells, listUsedColumns, suggestLayout } from '../../importing/table/layout';
import { COMMON_TEXT } from '../../text/common';
import { getColumnName, getFieldLabel } from '../../text/import-files';
import { describeMissingFields, getFieldColumnName } from '../../text/import-problems';
import { describeRows } from '../../text/import-questions';
import { describeCells, IMPORT_TEXT } from '../../text/import-wizard';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { type Option, OptionSheet } from '../../ui/fields/option-sheet';
import { SelectField } from '../../ui/fields/select-field';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { type StepProps, StepScreen } from './step-screen';
import type { LayoutState } from './use-layout';

const SHOWN_SAMPLE_COUNT = 2;

function HeaderRowField<Type extends SheetType>({ layout, onSuggestionChange }: LayoutState<Type>): ReactNode {
  const { sheet, sheetType, headerIndex } = layout;
  const [isOpen, setIsOpen] = useState(false);
  const options: Option<number>[] = [
    { key: -1, title: IMPORT_TEXT.noHeaderRow, value: '' },
    ...sheet.rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map((row, key) => ({ key, title: describeRows([row]), subtitle: describeCells(row.cells), value: '' })),
  ];
  return (
    <>
      <SelectField
        label={IMPORT_TEXT.headerRow}
        value={options[headerIndex + 1]?.title ?? ''}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={IMPORT_TEXT.headerRow}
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
  const { sheetType, headers, mapping } = layout;
  const [openColumnIndex, setOpenColumnIndex] = useState<number | null>(null);
  const fields = listFields(sheetType);
  const missingFields = listMissingFields(layout);
  const categoryColumns = listCategoryColumns(layout);
  const transferColumns = listExtraTransferColumns(layout);
  const fieldOptions: Option<Field | 'none'>[] = [
    { key: 'none', title: IMPORT_TEXT.notUsed, value: '' },
    ...fields.map((field) => ({
      key: field,
      title: getFieldLabel(sheetType, field),
      subtitle: field in mapping ? IMPORT_TEXT.describeCurrentColumn(getFieldColumnName(layout, field)) : '',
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
        title={getColumnName(headers, columnIndex)}
        subtitle={samples.length === 0 ? IMPORT_TEXT.emptyColumn : describeCells(samples)}
        value={field === undefined ? IMPORT_TEXT.notUsed : getFieldLabel(sheetType, field)}
        valueTone={field === undefined ? 'muted' : 'primary'}
        onPress={() => setOpenColumnIndex(columnIndex)}
      />
    );
  }

  const footer = <Button label={COMMON_TEXT.continue} disabled={missingFields.length > 0} onPress={onContinue} />;
  return (
    <StepScreen title={IMPORT_TEXT.columnsTitle} subtitle={subtitle} onBack={onBack} footer={footer}>
      {missingFields.length > 0 && <Banner tone="warning" message={describeMissingFields(layout, missingFields)} />}
      <HeaderRowField {...props} />
      <Section title={IMPORT_TEXT.columns}>{listUsedColumns(layout).map(renderColumn)}</Section>
      {openColumnIndex !== null && (
        <OptionSheet
          title={getColumnName(headers, openColumnIndex)}
          options={fieldOptions}
          onSelect={(key) => onMappingChange(assignColumn(mapping, openColumnIndex, key === 'none' ? null : key))}
          onClose={() => setOpenColumnIndex(null)}
        />
      )}
    </StepScreen>
  );
}
