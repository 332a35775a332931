/** Trimmed text ('' when blank), or a workbook's number. A workbook's date is YYYY-MM-DD text. */
export type Cell = string | number;

export interface SheetRow {
  /** 1-based, as a spreadsheet program shows it. */
  rowNumber: number;
  cells: Cell[];
  /** By column index, a value that the row takes from above it, as from a merged range. */
  mergedCells?: Record<number, Cell>;
}

export interface Sheet {
  name: string;
  /** Without blank rows. */
  rows: SheetRow[];
  /** Null for a workbook. */
  delimiter: string | null;
  /** Whether date serial numbers count from 1904 instead of 1900. */
  isDate1904: boolean;
}

/** Later columns are not read, so that a stray cell in column XFD costs nothing. */
export const MAX_COLUMN_COUNT = 256;

/** Returns a copy of `row` for which `getMergedCell` gives `cell` at `columnIndex`. */
export function overrideCell(row: SheetRow, columnIndex: number, cell: Cell): SheetRow {
  return { ...row, mergedCells: { ...row.mergedCells, [columnIndex]: cell } };
}

/** Returns the cell at `columnIndex`, or the value of the merged range that covers it. */
export function getMergedCell(row: SheetRow, columnIndex: number): Cell {
  return row.mergedCells?.[columnIndex] ?? row.cells[columnIndex] ?? '';
}

export function isFilled(cell: Cell): boolean {
  return cell !== '';
}
