import type { DateOrder } from '../cells/dates';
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
import { type Mapping, suggestMapping } from './suggest-mapping';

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

/** Returns the first row with the most headers of `sheetType`, or -1 if no row has any. */
function findHeaderIndex(sheet: Sheet, sheetType: SheetType): number {
  const headerKeys = new Set(listFields(sheetType).flatMap((field) => listHeaderKeys(sheetType, field)));
  const isHeader = memoize((cell: Cell) => headerKeys.has(normalizeHeader(cell)));
  const scores = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => {
    const headerCount = new Set(cells.filter(isHeader)).size;
    // On a tie, a row of one cell is the title.
    return headerCount > 0 && cells.filter(isFilled).length === 1 ? headerCount - 0.5 : headerCount;
  });
  const maxScore = Math.max(...scores);
  return maxScore === 0 ? -1 : scores.indexOf(maxScore);
}

export function suggestLayout<Type extends SheetType>(
  sheet: Sheet,
  sheetType: Type,
  headerIndex = findHeaderIndex(sheet, sheetType),
): Layout<Type> {
  const layout = { sheet, sheetType, headerIndex, headers: listHeaders(sheet, headerIndex) };
  return {
    ...layout,
    mapping: suggestMapping(sheetType, layout.headers, (columnIndex) => listSampleCells(layout, columnIndex)),
  };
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
