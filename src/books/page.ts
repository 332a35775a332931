import type { IsoDate } from '../domain/date';

/** One page of a keyset-paginated query. `nextCursor` is null on the last page. */
export interface Page<Row, Cursor> {
  rows: Row[];
  nextCursor: Cursor | null;
}

export const PAGE_SIZE = 50;

/** The sort key of the last row of the previous page. */
export type DateCursor = [date: IsoDate, id: number];

/** Sorts after every row, so a descending query starts from it. */
export const MAX_DATE_CURSOR: DateCursor = ['9999-12-31', 0];

/** `rows` is the result of a query with `LIMIT PAGE_SIZE`. */
export function buildPage<Row, Cursor>(rows: Row[], getCursor: (row: Row) => Cursor): Page<Row, Cursor> {
  const lastRow = rows[PAGE_SIZE - 1];
  return { rows, nextCursor: lastRow === undefined ? null : getCursor(lastRow) };
}
