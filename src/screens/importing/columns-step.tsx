import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { type ReactNode, useState } from 'react';
import { isNumberCell } from '../../importing/cells/numbers';
import { chooseField, suggestLayout } from '../../importing/columns/suggest-layout';
import {
  allowsManyColumns,
  type Field,
  HEADER_SEARCH_ROW_COUNT,
  listFields,
  NUMBER_FIELDS,
  type SheetType,
  UNREAD_FIELDS,
} from '../../importing/headers/headers';
import { hasColumn, type Layout, listSampleCells, listUsedColumns } from '../../importing/table/layout';
import { findLedgerName } from '../../importing/table/titles';
import { describeCells, getColumnName, getFieldLabel } from '../../importing/wording/columns';
import { describeRows, getFieldColumnName, listLayoutProblems } from '../../importing/wording/problems';
import type { Translator } from '../../text/translator';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { type Option, OptionSheet } from '../../ui/fields/option-sheet';
import { SelectField } from '../../ui/fields/select-field';
import { TextField } from '../../ui/fields/text-field';
import { RowGroup, Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { type StepProps, StepScreen } from './step-screen';
import type { LayoutState } from './use-layout';

const SHOWN_SAMPLE_COUNT = 2;
/** The usual answers for figures that no equation explains. */
const LEADING_FIELDS: Field[] = ['paid', 'charge', 'discount', 'pending', 'oldBalance'];

function HeaderRowField<Type extends SheetType>({ layout, onLayoutChange }: LayoutState<Type>): ReactNode {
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
          onSelect={(index) => onLayoutChange(suggestLayout(sheet, sheetType, { headerIndex: index }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** For a sheet without a column of names. */
function LedgerNameField<Type extends SheetType>({ layout, onLayoutChange }: LayoutState<Type>): ReactNode {
  const t = useTranslator();
  return (
    <TextField
      label={t('importing.ledgerName')}
      autoCapitalize="words"
      value={layout.choices.customerName ?? findLedgerName(layout)?.name ?? ''}
      onChangeText={(customerName) => onLayoutChange({ ...layout, choices: { ...layout.choices, customerName } })}
    />
  );
}

/** The fields that suit the column's values come first. */
function listFieldOptions(t: Translator, layout: Layout, columnIndex: number): Option<Field>[] {
  const hasFigures = listSampleCells(layout, columnIndex).some(isNumberCell);
  const sheetFields = listFields(layout.sheetType).filter((field) => !UNREAD_FIELDS.includes(field));
  const fields = [...new Set([...LEADING_FIELDS.filter((field) => sheetFields.includes(field)), ...sheetFields])];
  const isSuitable = (field: Field): boolean => NUMBER_FIELDS.includes(field) === hasFigures;
  return ['ignored' as const, ...fields.filter(isSuitable), ...fields.filter((field) => !isSuitable(field))].map(
    (field) => ({
      key: field,
      title: getFieldLabel(t, layout.sheetType, field),
      subtitle:
        hasColumn(layout, field) && !allowsManyColumns(field)
          ? t('importing.currentColumn', { columnName: getFieldColumnName(t, layout, field) })
          : '',
      value: '',
    }),
  );
}

interface ColumnsStepProps<Type extends SheetType> extends StepProps, LayoutState<Type> {
  /** Whether the layout stands for one sheet, which can then be given a customer. */
  asksLedgerName?: boolean;
  onContinue: () => void;
}

export function ColumnsStep<Type extends SheetType>(props: ColumnsStepProps<Type>): ReactNode {
  const { subtitle, layout, asksLedgerName = false, onLayoutChange, onBack, onContinue } = props;
  const t = useTranslator();
  const { sheetType, headers, fields, doubtfulColumns } = layout;
  const [openColumnIndex, setOpenColumnIndex] = useState<number | null>(null);
  const problems = listLayoutProblems(t, layout);
  const isLedger = (sheetType === 'sales' || sheetType === 'payments') && !hasColumn(layout, 'customer', 'phone');

  function renderColumn(columnIndex: number): ReactNode {
    const field = fields[columnIndex] ?? 'ignored';
    const isDoubtful = doubtfulColumns.includes(columnIndex);
    const samples = [...new Set(listSampleCells(layout, columnIndex))].slice(0, SHOWN_SAMPLE_COUNT);
    const fieldTone = UNREAD_FIELDS.includes(field) ? 'muted' : 'primary';
    return (
      <ListRow
        key={columnIndex}
        icon={isDoubtful ? CircleQuestionMark : undefined}
        iconTone="warning"
        title={getColumnName(t, headers, columnIndex)}
        subtitle={samples.length === 0 ? t('importing.emptyColumn') : describeCells(samples)}
        value={isDoubtful ? t('importing.choose') : getFieldLabel(t, sheetType, field)}
        valueTone={isDoubtful ? 'warning' : fieldTone}
        onPress={() => setOpenColumnIndex(columnIndex)}
      />
    );
  }

  const footer = <Button label={t('common.continue')} disabled={problems.length > 0} onPress={onContinue} />;
  return (
    <StepScreen title={t('importing.columnsTitle')} subtitle={subtitle} onBack={onBack} footer={footer}>
      {asksLedgerName && isLedger && <LedgerNameField {...props} />}
      {problems.length > 0 && <Banner tone="warning" message={problems.join('\n')} />}
      {doubtfulColumns.length > 0 && <RowGroup>{doubtfulColumns.map(renderColumn)}</RowGroup>}
      <Section title={t('importing.columns')}>
        {listUsedColumns(layout)
          .filter((columnIndex) => !doubtfulColumns.includes(columnIndex))
          .map(renderColumn)}
      </Section>
      <HeaderRowField {...props} />
      {openColumnIndex !== null && (
        <OptionSheet
          title={getColumnName(t, headers, openColumnIndex)}
          options={listFieldOptions(t, layout, openColumnIndex)}
          onSelect={(field) => onLayoutChange(chooseField(layout, openColumnIndex, field))}
          onClose={() => setOpenColumnIndex(null)}
        />
      )}
    </StepScreen>
  );
}
