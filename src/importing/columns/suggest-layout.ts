import { allowsManyColumns, type Field, NUMBER_FIELDS, PAID_FIELDS, type SheetType } from '../headers/headers';
import type { Sheet, SheetRow } from '../sheet';
import { findHeaderIndex, isSubheaderRow, listHeaders } from '../table/header-rows';
import { getHeadingDate, inheritCustomers } from '../table/inherited-cells';
import { buildMapping, hasBillColumns, hasColumn, type Layout, type LayoutChoices } from '../table/layout';
import { createShiftTest, createVoucherTypeReader } from '../table/row-checks';
import { createTable, type Table } from '../table/table';
import { parseTags } from '../table/tags';
import { findLedgerName, listTitleDates } from '../table/titles';
import { listImplausibleColumns, solveEntryColumns } from './entry-columns';
import { readFigureColumns } from './figures';
import { solveCustomerColumns, solveExpenseColumns } from './list-arithmetic';
import { matchColumns, type MatchedColumn } from './match-columns';
import { type ColumnProfile, listSampleRows, profileColumns } from './sample';

/** A sheet's header and sampled columns, which are the same whatever type it is read as. */
export interface SheetSurvey extends Pick<Layout, 'sheet' | 'choices' | 'headerIndex' | 'headers'> {
  sampleRows: SheetRow[];
  profiles: Omit<ColumnProfile, 'matches'>[];
}

export function surveySheet(sheet: Sheet, choices: LayoutChoices = {}): SheetSurvey {
  const headerIndex = choices.headerIndex ?? findHeaderIndex(sheet);
  // In a CSV, a cell beyond the header comes from an unquoted delimiter, which is an error of its row.
  const isRagged = sheet.delimiter === null || headerIndex < 0;
  const columnCount = isRagged ? sheet.rows.reduce((count, { cells }) => Math.max(count, cells.length), 0) : 0;
  const headers = listHeaders(sheet, headerIndex, columnCount);
  const sampleRows = listSampleRows({ sheet, headerIndex }, headers.length);
  const isShifted = createShiftTest({ sheet, headerIndex, dataRows: sampleRows });
  const valueRows = sampleRows.filter((row, index) => !isShifted(row) && (index > 0 || !isSubheaderRow(row)));
  return { sheet, choices, headerIndex, headers, sampleRows, profiles: profileColumns(headers, valueRows) };
}

function buildLayout<Type extends SheetType>(
  survey: SheetSurvey,
  sheetType: Type,
  columns: MatchedColumn[],
): Layout<Type> {
  const { sheet, choices, headerIndex, headers } = survey;
  const fields = columns.map(({ field }) => field);
  const listIndexes = (test: (column: MatchedColumn) => boolean): number[] =>
    columns.filter((column) => !column.isPinned && test(column)).map(({ index }) => index);
  const isInferred = ({ field, matches }: MatchedColumn): boolean =>
    field !== null &&
    NUMBER_FIELDS.includes(field) &&
    !matches.some((match) => match.quality === 'exact' && areAlike(match.field, field));
  return {
    sheet,
    sheetType,
    choices,
    headerIndex,
    headers,
    fields,
    mapping: buildMapping(fields),
    doubtfulColumns: listIndexes(({ isDoubtful }) => isDoubtful),
    inferredColumns: listIndexes(
      (column) => 'isConfirmed' in column && column.isConfirmed === true && isInferred(column),
    ),
  };
}

/** Traders use one word for either field of a pair, so the choice between them is no news. */
const ALIKE_FIELDS: Field[][] = [
  ['amount', 'total', 'paidTotal'],
  ['paid', 'paidTotal'],
  ['pending', 'balance'],
  ['quantity', 'grossQuantity'],
];

function areAlike(first: Field, second: Field): boolean {
  return first === second || ALIKE_FIELDS.some((fields) => fields.includes(first) && fields.includes(second));
}

/** Matches the columns by their headers and values, without the arithmetic. */
export function draftLayout<Type extends SheetType>(
  survey: SheetSurvey,
  sheetType: Type,
): { layout: Layout<Type>; columns: MatchedColumn[] } {
  const tags = parseTags(survey.sheet);
  const pinnedFields = { ...(tags?.sheetType === sheetType && tags.fields), ...survey.choices.fields };
  const columns = matchColumns(sheetType, survey.profiles, { pinnedFields, ledgerName: findLedgerName(survey) });
  return { layout: buildLayout(survey, sheetType, columns), columns };
}

function solveFigures(table: Table, columns: MatchedColumn[]): MatchedColumn[] {
  if (table.sheetType === 'expenses') {
    const getVoucherType = createVoucherTypeReader(table);
    table.dataRows = table.dataRows.filter((row) => (getVoucherType(row) ?? 'expense') === 'expense');
  }
  let figures = readFigureColumns(table, columns);
  if (table.sheetType === 'customers') {
    solveCustomerColumns(figures);
  } else if (table.sheetType === 'expenses') {
    solveExpenseColumns(figures, hasColumn(table, 'category'));
  } else {
    inheritCustomers(table);
    figures = solveEntryColumns(figures, table);
    for (const column of listImplausibleColumns(table, columns, figures)) column.isDoubtful = true;
  }
  return columns.map((column) => figures.find(({ index }) => index === column.index) ?? column);
}

export function suggestLayout<Type extends SheetType>(
  sheet: Sheet,
  sheetType: Type,
  choices?: LayoutChoices,
): Layout<Type> {
  return completeLayout(surveySheet(sheet, choices), sheetType);
}

export function completeLayout<Type extends SheetType>(survey: SheetSurvey, sheetType: Type): Layout<Type> {
  const { layout, columns } = draftLayout(survey, sheetType);
  if (sheetType === 'bank') return layout;
  const { table, appendRows } = createTable(layout);
  appendRows(survey.sampleRows);
  return buildLayout(survey, sheetType, solveFigures(table, columns));
}

/** Gives a column the field that the owner chose, and suggests the others again. */
export function chooseField<Type extends SheetType>(
  layout: Layout<Type>,
  columnIndex: number,
  field: Field,
): Layout<Type> {
  const { sheet, sheetType, choices } = layout;
  const earlier = { ...parseTags(sheet)?.fields, ...choices.fields };
  const displaced = Object.keys(earlier).filter(
    (index) => earlier[Number(index)] === field && !allowsManyColumns(field),
  );
  const fields = {
    ...choices.fields,
    ...Object.fromEntries(displaced.map((index) => [index, 'ignored'])),
    [columnIndex]: field,
  };
  return suggestLayout(sheet, sheetType, { ...choices, fields });
}

/** Whether a title or a heading gives the date of a sheet that has no column for it. */
function hasWrittenDate(layout: Layout): boolean {
  const hasHeading = layout.sheet.rows.slice(0, layout.headerIndex + 3).some((row) => getHeadingDate(row) !== null);
  return hasHeading || listTitleDates(layout, 'dayFirst').length === 1;
}

/** Returns the fields that must get a column before the sheet can be read. */
export function listMissingFields(layout: Layout): Field[] {
  const date = hasColumn(layout, 'date') || hasWrittenDate(layout);
  const customer = hasColumn(layout, 'customer', 'phone') || findLedgerName(layout) !== null;
  const hasCategoryAmounts = hasColumn(layout, 'categoryAmount');
  const requirements: Record<SheetType, Partial<Record<Field, boolean>>> = {
    customers: { customer: hasColumn(layout, 'customer') },
    sales: { date, customer, amount: hasBillColumns(layout) },
    payments: {
      date,
      customer,
      paid: hasColumn(layout, ...PAID_FIELDS) || (hasBillColumns(layout) && hasColumn(layout, 'pending', 'status')),
    },
    expenses: {
      date,
      category: hasColumn(layout, 'category') || hasCategoryAmounts,
      amount: hasColumn(layout, 'amount') || hasCategoryAmounts,
    },
    bank: { date: hasColumn(layout, 'date'), credit: hasColumn(layout, 'credit', 'amount') },
  };
  return Object.entries(requirements[layout.sheetType]).flatMap(([field, isMet]) => (isMet ? [] : [field as Field]));
}

/** Whether the sheet can be read without a further choice of the owner's. */
export function isLayoutComplete(layout: Layout): boolean {
  return layout.doubtfulColumns.length === 0 && listMissingFields(layout).length === 0;
}
