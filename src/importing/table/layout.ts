import type { DateOrder } from '../cells/dates';
import type { DecimalMark } from '../cells/numbers';
import type { Field, SheetType } from '../headers/headers';
import { type Cell, getMergedCell, isFilled, type Sheet, type SheetRow } from '../sheet';
import { isTagRow } from './tags';

export interface ColumnFormats {
  dateOrders: Partial<Record<Field, DateOrder>>;
  decimalMarks: Partial<Record<Field, DecimalMark>>;
}

/** What the owner has decided about a sheet. Everything else is suggested. */
export interface LayoutChoices {
  headerIndex?: number;
  /** By column index. */
  fields?: Record<number, Field>;
  formats?: ColumnFormats;
  /** The customer of a sheet that has no column of names. */
  customerName?: string;
}

/** The index of each field's first column. */
export type Mapping = Partial<Record<Field, number>>;

/** Where a sheet's table is, and what its columns mean. */
export interface Layout<Type extends SheetType = SheetType> {
  sheet: Sheet;
  sheetType: Type;
  choices: LayoutChoices;
  /** An index into `sheet.rows`, or -1 if the sheet has no header. */
  headerIndex: number;
  /** One for each column; '' where it has none. */
  headers: string[];
  /** One for each column; null where nothing suggests one. */
  fields: (Field | null)[];
  mapping: Mapping;
  /** The columns whose field the owner must choose before the sheet is read. */
  doubtfulColumns: number[];
  /** The columns whose field comes from the arithmetic, and not from their header. */
  inferredColumns: number[];
}

export function buildMapping(fields: readonly (Field | null)[]): Mapping {
  return Object.fromEntries(fields.flatMap((field) => (field === null ? [] : [[field, fields.indexOf(field)]])));
}

export function listColumns(layout: Pick<Layout, 'fields'>, ...fields: Field[]): number[] {
  return layout.fields.flatMap((field, index) => (field !== null && fields.includes(field) ? [index] : []));
}

export function hasColumn({ mapping }: Layout, ...fields: Field[]): boolean {
  return fields.some((field) => mapping[field] !== undefined);
}

/** Whether the sheet has the figures that make a bill. */
export function hasBillColumns(layout: Layout): boolean {
  const hasQuantity = hasColumn(layout, 'quantity', 'grossQuantity');
  return hasColumn(layout, 'amount', 'total') || (hasQuantity && hasColumn(layout, 'rate'));
}

/** Returns what is written in the row itself, or '' if `field` has no column. */
export function getCell({ mapping }: Layout, row: SheetRow, field: Field): Cell {
  const columnIndex = mapping[field];
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

/** Returns `getCell` for one field, for a loop over all rows. */
export function createCellGetter({ mapping }: Layout, field: Field): (row: SheetRow) => Cell {
  const columnIndex = mapping[field];
  return (row) => (columnIndex === undefined ? '' : (row.cells[columnIndex] ?? ''));
}

/** Like `getCell`, but includes a value that the row takes from above it. */
export function getInheritedCell({ mapping }: Layout, row: SheetRow, field: Field): Cell {
  const columnIndex = mapping[field];
  return columnIndex === undefined ? '' : getMergedCell(row, columnIndex);
}

/** Returns '' if `field` has no column. */
export function getHeader({ headers, mapping }: Layout, field: Field): string {
  return headers[mapping[field] ?? -1] ?? '';
}

export function listTitleRows({ sheet, headerIndex }: Pick<Layout, 'sheet' | 'headerIndex'>): SheetRow[] {
  return sheet.rows.slice(0, Math.max(headerIndex, 0)).filter((row) => !isTagRow(row));
}

const SAMPLE_ROW_COUNT = 200;

/** Returns the first non-blank values of a column. */
export function listSampleCells({ sheet, headerIndex }: Layout, columnIndex: number): Cell[] {
  const rows = sheet.rows.slice(headerIndex + 1, headerIndex + 1 + SAMPLE_ROW_COUNT);
  return rows.map((row) => row.cells[columnIndex] ?? '').filter(isFilled);
}

/** Returns the indexes of the columns that have a header, a value or a question. */
export function listUsedColumns(layout: Layout): number[] {
  return [...layout.headers.keys()].filter(
    (index) =>
      layout.headers[index] !== '' ||
      layout.doubtfulColumns.includes(index) ||
      listSampleCells(layout, index).length > 0,
  );
}
