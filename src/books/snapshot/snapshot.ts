import type { Timestamp } from '../../domain/date';
import type { Books, ReadContext } from '../books';
import { SCHEMA_VERSION } from '../migrations/migrate';
import { queryOneRow } from '../sql/query-rows';
import { quoteIdentifier } from '../sql/schema';
import { runInTransaction } from '../sql/transaction';
import { type BooksSummary, type BooksVersion, getBooksSummary, getBooksVersion } from './books-summary';
import { listBusinessTables, type TablePage, type TableSchema } from './business-tables';
import { clearScratchDatabase, withAttachedDatabase } from './scratch-database';

/** The stored size of the rows in one page, on average. It bounds memory and the time that a page blocks the screen. */
const PAGE_BYTES = 100_000;

/** The business tables at one moment. The pages of a table are consecutive, and an empty table has one empty page. */
export interface BooksDump {
  createdAt: Timestamp;
  schemaVersion: number;
  summary: BooksSummary;
  pageCount: number;
  readPage(pageIndex: number): Promise<TablePage>;
}

export interface Snapshot extends BooksDump {
  version: BooksVersion;
}

interface PageRange extends TableSchema {
  rowOffset: number;
  rowLimit: number;
}

/** The prefix is needed because SQLite reserves the name `sqlite_sequence`. */
function getCopyName(table: string): string {
  return `snapshot.${quoteIdentifier(`copy_${table}`)}`;
}

async function getSnapshotByteCount(context: ReadContext): Promise<number> {
  const count = await queryOneRow<{ page_count: number }>(context, 'PRAGMA snapshot.page_count');
  const size = await queryOneRow<{ page_size: number }>(context, 'PRAGMA snapshot.page_size');
  return count.page_count * size.page_size;
}

async function copyTable(context: ReadContext, { table, columns }: TableSchema): Promise<PageRange[]> {
  const initialByteCount = await getSnapshotByteCount(context);
  await context.driver.query(`CREATE TABLE ${getCopyName(table)} AS SELECT * FROM main.${quoteIdentifier(table)}`);
  const byteCount = (await getSnapshotByteCount(context)) - initialByteCount;
  const pageCount = Math.max(Math.ceil(byteCount / PAGE_BYTES), 1);

  const { rowCount } = await queryOneRow<{ rowCount: number }>(
    context,
    `SELECT ifnull(max(rowid), 0) AS rowCount FROM ${getCopyName(table)}`,
  );
  const rowLimit = Math.ceil(rowCount / pageCount);
  return Array.from({ length: pageCount }, (_, index) => ({ table, columns, rowLimit, rowOffset: index * rowLimit }));
}

async function readRange(context: ReadContext, { table, columns, rowOffset, rowLimit }: PageRange): Promise<TablePage> {
  const { rowsJson } = await queryOneRow<{ rowsJson: string }>(
    context,
    `SELECT json_group_array(json_array(${columns.map(quoteIdentifier).join(',')})) AS rowsJson
    FROM ${getCopyName(table)} WHERE rowid > ? AND rowid <= ?`,
    [rowOffset, rowOffset + rowLimit],
  );
  return { table, columns, rowsJson };
}

function clearSnapshot({ driver }: ReadContext): Promise<void> {
  return clearScratchDatabase(driver, 'snapshot');
}

async function createSnapshot(context: ReadContext, books: Books): Promise<Snapshot> {
  await clearSnapshot(context);
  const ranges: PageRange[] = [];
  await runInTransaction(context.driver, async () => {
    for (const table of await listBusinessTables(context.driver)) ranges.push(...(await copyTable(context, table)));
  });
  return {
    createdAt: context.now,
    schemaVersion: SCHEMA_VERSION,
    summary: await getBooksSummary(context),
    version: await getBooksVersion(context),
    pageCount: ranges.length,
    readPage(pageIndex) {
      const range = ranges[pageIndex];
      if (!range) throw new RangeError(`pageIndex ${pageIndex} is not below pageCount ${ranges.length}`);
      return books.read(readRange, range);
    },
  };
}

/**
 * Copies the books to a scratch database and runs `work` on the copy. Other commands wait for the copy, but run
 * between page reads. Calls must not overlap, because they share the scratch database.
 */
export function withSnapshot<Result>(books: Books, work: (snapshot: Snapshot) => Promise<Result>): Promise<Result> {
  return withAttachedDatabase(books, 'snapshot', async () => {
    try {
      return await work(await books.read(createSnapshot, books));
    } finally {
      // This only frees disk space: `createSnapshot` clears the database again.
      await books.read(clearSnapshot).catch(() => {});
    }
  });
}
