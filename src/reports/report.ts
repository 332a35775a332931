import type { Query } from '../books/context';
import type { AgingBucket, AgingTotals } from '../domain/aging';
import type { IsoDate } from '../domain/date';
import type { Money } from '../domain/money';
import type { Thousandths, Unit } from '../domain/quantity';
import { sumBy } from '../lib/collections';
import type { Translator } from '../text/translator';

export interface Quantity {
  thousandths: Thousandths;
  unit: Unit;
}

/** The type of value that each kind of cell holds. */
export interface CellValues {
  text: string;
  date: IsoDate;
  count: number;
  quantity: Quantity;
  money: Money;
  /** Negative for an advance, which is shown with that word instead of a sign. */
  balance: Money;
}

export type CellKind = keyof CellValues;
export type Cell = { [Kind in CellKind]: { kind: Kind; value: CellValues[Kind] } }[CellKind];

/** One cell for each column of a table. Null is an empty cell. */
export type Cells = (Cell | null)[];

/**
 * Where a phone's list row, which has no room for a grid, shows a column. A `deduction` is a value with a minus sign,
 * and a `breakdown` is a labelled line of its own under the row.
 */
export type ColumnRole =
  'title' | 'caption' | 'labelledCaption' | 'value' | 'deduction' | 'valueCaption' | 'breakdown' | 'hidden';

export interface Column {
  label: string;
  /** A `blank` column is filled in by hand on paper. */
  kind: CellKind | 'blank';
  role: ColumnRole;
}

export interface ItemLink {
  kind: 'item';
  itemId: number;
  name: string;
}

export type RowLink =
  | ItemLink
  | { kind: 'customer'; customerId: number }
  | { kind: 'entry'; entryId: number }
  | { kind: 'expense'; expenseId: number }
  | { kind: 'day'; date: IsoDate; filter: 'all' | 'sale' | 'payment' };

export interface Row {
  cells: Cells;
  /** Subordinate rows, such as the lines of a bill. They count in no total. */
  details?: Cells[];
  link?: RowLink;
}

export interface Table {
  /** Also the name of its worksheet: constant text of at most 31 characters, unique within the report. */
  title: string;
  /** Overrides the period of the report. */
  period?: string;
  /** On paper it follows the signatures, which thus stay on the page of the figures that are signed for. */
  isAppendix?: boolean;
  /** Its worksheet is input for other programs: the header is in row 1, with no letterhead and no digit grouping. */
  isPlain?: boolean;
  columns: Column[];
  rows: Row[];
  totals: Cells[];
}

export interface Figure {
  label: string;
  cell: Cell;
  /** The segment of the aging bar that this figure is the key to. */
  bucket?: AgingBucket;
}

/** The input of the screen, HTML and workbook renderers. */
export interface Report {
  title: string;
  period: string;
  /** The customer that the document is addressed to, or the area that it covers. */
  subject?: { name: string; details: string };
  headline?: Figure;
  /** Shown under the headline, such as the same figure for today. */
  subheadline?: Figure;
  figures: Figure[];
  /** The owner's remark, printed under the figures. */
  note?: string | null;
  aging?: AgingTotals;
  tables: Table[];
  /** A positive amount prints as a UPI QR code, if the business takes UPI. */
  payableAmount?: Money;
  /** The QR code then has no amount, because UPI apps do not let the payer change one. */
  acceptsPartPayment?: boolean;
  signatureLabels?: string[];
}

export type ReportBuilder<Args extends unknown[] = []> = Query<[t: Translator, ...args: Args], Report>;

/** Counts the rows and their details. */
export function countTableRows({ rows }: Table): number {
  return sumBy(rows, (row) => 1 + (row.details?.length ?? 0));
}

export function isNumericKind(kind: Column['kind']): boolean {
  return kind !== 'text' && kind !== 'date' && kind !== 'blank';
}
