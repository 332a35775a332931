import { type DateOrder, parseDate } from '../cells/dates';
import { METHOD_WORDS, parseKeyword, PLACE_WORDS, SIDE_WORDS, VOUCHER_WORDS } from '../cells/keywords';
import type { DecimalMark } from '../cells/numbers';
import { cleanText } from '../cells/text';
import { type Cell, isFilled, type Sheet, type SheetRow } from '../file/sheet';
import { memoize } from '../memoize';
import {
  type Field,
  HEADER_SEARCH_ROW_COUNT,
  isKnownHeader,
  listFields,
  listHeaderKeys,
  normalizeHeader,
  type SheetType,
} from './headers';

/** The column index of each field. */
export type Mapping = Partial<Record<Field, number>>;

export interface ColumnFormats {
  dateOrders: Partial<Record<Field, DateOrder>>;
  decimalMarks: Partial<Record<Field, DecimalMark>>;
}

/** Where a sheet's table is, and what its columns mean. */
export interface Layout<Type extends SheetType = SheetType> {
  sheet: Sheet;
  sheetType: Type;
  /** An index into `sheet.rows`, or -1 if the sheet has no header. */
  headerIndex: number;
  /** One for each column; '' where it has none. */
  headers: string[];
  mapping: Mapping;
  /** The formats that the owner last chose for a sheet with these headers. */
  savedFormats?: ColumnFormats;
}

const SAMPLE_ROW_COUNT = 200;

/** Headers with a second meaning ("Place" can be a town, "Due" an amount) count only if a value fits the field. */
const AMBIGUOUS_HEADER_KEYS = [
  'type',
  'transactiontype',
  'txntype',
  'paidby',
  'by',
  'place',
  'location',
  'where',
  'due',
];
const VALUE_PARSERS: Partial<Record<Field, (cell: Cell) => unknown>> = {
  method: (cell) => parseKeyword(cell, METHOD_WORDS),
  place: (cell) => parseKeyword(cell, PLACE_WORDS),
  side: (cell) => parseKeyword(cell, SIDE_WORDS),
  voucherType: (cell) => parseKeyword(cell, VOUCHER_WORDS),
  dueDate: (cell) => parseDate(cell, 'dayFirst') ?? parseDate(cell, 'monthFirst'),
};

function listSampleRows({ sheet, headerIndex }: Pick<Layout, 'sheet' | 'headerIndex'>): SheetRow[] {
  return sheet.rows.slice(headerIndex + 1, headerIndex + 1 + SAMPLE_ROW_COUNT);
}

/** Returns the first non-blank values of a column. */
export function listSampleCells(layout: Pick<Layout, 'sheet' | 'headerIndex'>, columnIndex: number): Cell[] {
  return listSampleRows(layout)
    .map((row) => row.cells[columnIndex] ?? '')
    .filter(isFilled);
}

/** A header can span rows, as in Tally's reports: a blank cell takes a known header from just above it. */
function listHeaders(sheet: Sheet, headerIndex: number): string[] {
  const headerRows = sheet.rows.slice(Math.max(headerIndex - 3, 0), headerIndex + 1);
  const rows = [...headerRows.slice(-1), ...listSampleRows({ sheet, headerIndex })];
  return Array.from({ length: Math.max(...rows.map((row) => row.cells.length)) }, (_, columnIndex) => {
    const texts = headerRows.map((row) => cleanText(row.cells[columnIndex] ?? ''));
    const ownText = texts.pop() ?? '';
    return ownText === '' ? (texts.reverse().find(isKnownHeader) ?? '') : ownText;
  });
}

function suggestMapping(layout: Omit<Layout, 'mapping'>): Mapping {
  const keys = layout.headers.map(normalizeHeader);
  const mapping: Mapping = {};

  function hasFittingValue(field: Field, columnIndex: number): boolean {
    const parseValue = VALUE_PARSERS[field];
    return !parseValue || listSampleCells(layout, columnIndex).some((cell) => parseValue(cell) !== null);
  }

  for (const field of listFields(layout.sheetType)) {
    const candidates = listHeaderKeys(layout.sheetType, field)
      .flatMap((headerKey) => keys.flatMap((key, columnIndex) => (key === headerKey ? [columnIndex] : [])))
      .filter((columnIndex) => !Object.values(mapping).includes(columnIndex))
      .filter((index) => !AMBIGUOUS_HEADER_KEYS.includes(keys[index] ?? '') || hasFittingValue(field, index));
    if (field === 'side') {
      // Dr or Cr belongs to the amount beside it, and often has no header. A second one belongs to the balance.
      const amountIndex = mapping.amount ?? mapping.balance;
      if (amountIndex === undefined) continue;
      if (keys[amountIndex + 1] === '' && hasFittingValue(field, amountIndex + 1)) candidates.push(amountIndex + 1);
      candidates.sort((first, second) => Math.abs(first - amountIndex) - Math.abs(second - amountIndex));
    }
    if (candidates[0] !== undefined) mapping[field] = candidates[0];
  }
  return mapping;
}

/** Returns the first row with the most headers of `sheetType`, or -1 if no row has any. */
function findHeaderIndex(sheet: Sheet, sheetType: SheetType): number {
  const headerKeys = new Set(listFields(sheetType).flatMap((field) => listHeaderKeys(sheetType, field)));
  const isHeader = memoize((cell: Cell) => headerKeys.has(normalizeHeader(cell)));
  const counts = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => new Set(row.cells.filter(isHeader)).size);
  const maxCount = Math.max(...counts);
  return maxCount === 0 ? -1 : counts.indexOf(maxCount);
}

export function suggestLayout<Type extends SheetType>(
  sheet: Sheet,
  sheetType: Type,
  headerIndex = findHeaderIndex(sheet, sheetType),
): Layout<Type> {
  const layout = { sheet, sheetType, headerIndex, headers: listHeaders(sheet, headerIndex) };
  return { ...layout, mapping: suggestMapping(layout) };
}

/** Gives a column to `field`, or to no field if it is null. A field has one column, and a column one field. */
export function assignColumn(mapping: Mapping, columnIndex: number, field: Field | null): Mapping {
  const others = Object.fromEntries(Object.entries(mapping).filter(([, index]) => index !== columnIndex));
  return field === null ? others : { ...others, [field]: columnIndex };
}

/** Returns the indexes of the columns that have a header or a value. */
export function listUsedColumns(layout: Layout): number[] {
  return layout.headers.flatMap((header, index) =>
    header !== '' || listSampleCells(layout, index).length > 0 ? [index] : [],
  );
}
