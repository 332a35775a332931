import { memoize } from '../../lib/memoize';
import type { DateOrder } from '../cells/dates';
import { parseKeyword, VOUCHER_WORDS } from '../cells/keywords';
import type { DecimalMark } from '../cells/numbers';
import {
  type Field,
  HEADER_SEARCH_ROW_COUNT,
  listFields,
  listHeaderKeys,
  normalizeHeader,
  type SheetType,
} from '../headers/headers';
import { type Cell, isFilled, type Sheet, type SheetRow } from '../sheet';
import { listHeaders } from './header-rows';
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
const SIDE_HEADER_KEY = /^(debit|credit)(amount)?$/;

function listSampleRows({ sheet, headerIndex }: Pick<Layout, 'sheet' | 'headerIndex'>): SheetRow[] {
  return sheet.rows.slice(headerIndex + 1, headerIndex + 1 + SAMPLE_ROW_COUNT);
}

/** Returns the first non-blank values of a column. */
export function listSampleCells(layout: Pick<Layout, 'sheet' | 'headerIndex'>, columnIndex: number): Cell[] {
  return listSampleRows(layout)
    .map((row) => row.cells[columnIndex] ?? '')
    .filter(isFilled);
}

/** In Tally's day book a receipt is a credit, but in its cash book a debit. The sheet's own vouchers decide. */
function correctAmountSide(layout: Layout): Mapping {
  const { sheetType, headers, mapping } = layout;
  const { amount: amountIndex, voucherType: typeIndex } = mapping;
  if (amountIndex === undefined || typeIndex === undefined) return mapping;
  const sideIndexes = headers.flatMap((header, index) =>
    SIDE_HEADER_KEY.test(normalizeHeader(header)) ? [index] : [],
  );
  if (!sideIndexes.includes(amountIndex)) return mapping;
  const ownType = sheetType === 'expenses' ? 'inOrOut' : sheetType;
  const ownRows = listSampleRows(layout).filter(
    ({ cells }) => parseKeyword(cells[typeIndex] ?? '', VOUCHER_WORDS) === ownType,
  );
  const hasAmounts = (index: number): boolean => ownRows.some(({ cells }) => isFilled(cells[index] ?? ''));
  return { ...mapping, amount: [amountIndex, ...sideIndexes].find(hasAmounts) ?? amountIndex };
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
  const sampleRows = listSampleRows({ sheet, headerIndex });
  const headers = listHeaders(sheet, headerIndex, Math.max(...sampleRows.map(({ cells }) => cells.length)));
  const mapping = suggestMapping(sheetType, headers, (index) => listSampleCells({ sheet, headerIndex }, index));
  const layout = { sheet, sheetType, headerIndex, headers, mapping };
  return { ...layout, mapping: correctAmountSide(layout) };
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
