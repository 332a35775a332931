/** One page of a keyset-paginated query. `nextCursor` is null on the last page. */
export interface Page<Row, Cursor> {
  rows: Row[];
  nextCursor: Cursor | null;
}
