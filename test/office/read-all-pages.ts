import type { Books } from '../../src/books/books';
import type { Query } from '../../src/books/context';
import type { Page } from '../../src/books/page';

export async function readAllPages<Filter, Row, Cursor>(
  books: Books,
  query: Query<[Filter, Cursor | null], Page<Row, Cursor>>,
  filter: NoInfer<Filter>,
) {
  const rows: Row[] = [];
  let cursor: Cursor | null = null;
  do {
    const page: Page<Row, Cursor> = await books.read(query, filter, cursor);
    rows.push(...page.rows);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return rows;
}
