/** Keeps "=1+1" and "004417" as they are, even after the cell is edited. */
export const TEXT_FORMAT = '@';

export interface SheetCell {
  /** A string is always text, never a formula. A cell without a value still has its format. */
  value?: string | number;
  /** An Excel number format code. */
  format?: string;
  align?: 'left' | 'right';
}

/** Compared by identity, so rows that look alike must share one object. Colours are RRGGBB. */
export interface RowStyle {
  /** In points. */
  height?: number;
  fontSize?: number;
  isBold?: boolean;
  isItalic?: boolean;
  textColor?: string;
  backgroundColor?: string;
  hasTopBorder?: boolean;
  /** Applies to the cells that have `align`. */
  indent?: number;
}

export interface SheetRow {
  cells: (SheetCell | null)[];
  style?: RowStyle;
}

export interface Worksheet {
  /** Unique in the workbook, with at most 31 characters and none of []:*?/\ */
  name: string;
  /** In characters, for every column. */
  columnWidths: number[];
  frozenRowCount?: number;
  omitsImage?: boolean;
  /** The length of `rows`. */
  rowCount: number;
  /** Iterated once. A generator keeps only one row in memory. */
  rows: Iterable<SheetRow>;
}

/** `width` and `height` are the displayed size in pixels. */
export interface SheetImage {
  pngBytes: Uint8Array;
  width: number;
  height: number;
}

export interface Workbook {
  sheets: Worksheet[];
  /** Drawn over the top left corner of every sheet without `omitsImage`. */
  image?: SheetImage;
}
