import type { MaintenanceContext, ReadContext } from '../context';
import { queryOneRow } from '../sql/query-rows';
import { quoteIdentifier } from '../sql/schema';
import { runInTransaction } from '../sql/transaction';
import { listBusinessTables, type TablePage, type TableSchema } from './books-dump';
import { clearScratchDatabase, getFilePageCount, type ScratchName } from './scratch-database';

/** The stored size of the rows in one page, on average. It bounds memory and the time that a page blocks the screen. */
const PAGE_BYTES = 100_000;

interface PageRange extends TableSchema {
  rowOffset: number;
  rowLimit: number;
}

/** A copy of the business tables in the attached scratch database `schema`, divided into pages. */
export interface TableCopies {
  schema: ScratchName;
  ranges: PageRange[];
}

/** The prefix is needed because SQLite reserves the name `sqlite_sequence`. */
function getCopyName(schema: ScratchName, table: string): string {
  return `${schema}.${quoteIdentifier(`copy_${table}`)}`;
}

/** Returns the number of rows. */
async function copyTable(context: MaintenanceContext, schema: ScratchName, table: string): Promise<number> {
  const copyName = getCopyName(schema, table);
  await context.driver.query(`CREATE TABLE ${copyName} AS SELECT * FROM main.${quoteIdentifier(table)}`);
  const statement = `SELECT ifnull(max(rowid), 0) AS rowCount FROM ${copyName}`;
  return (await queryOneRow<{ rowCount: number }>(context, statement)).rowCount;
}

function divideIntoPages(table: TableSchema, rowCount: number, byteCount: number): PageRange[] {
  const pageCount = Math.max(Math.ceil(byteCount / PAGE_BYTES), 1);
  const rowLimit = Math.ceil(rowCount / pageCount);
  return Array.from({ length: pageCount }, (_, index) => ({ ...table, rowLimit, rowOffset: index * rowLimit }));
}

/** Replaces the content of the attached database `schema` with a copy of every business table. */
export async function copyBusinessTables(context: MaintenanceContext, schema: ScratchName): Promise<TableCopies> {
  await clearScratchDatabase(context, schema);
  const { page_size: filePageBytes } = await queryOneRow<{ page_size: number }>(context, `PRAGMA ${schema}.page_size`);
  const ranges: PageRange[] = [];
  await runInTransaction(context.driver, async () => {
    let previousFileBytes = 0;
    for (const tableSchema of await listBusinessTables(context.driver)) {
      const rowCount = await copyTable(context, schema, tableSchema.table);
      const fileBytes = (await getFilePageCount(context, schema)) * filePageBytes;
      ranges.push(...divideIntoPages(tableSchema, rowCount, fileBytes - previousFileBytes));
      previousFileBytes = fileBytes;
    }
  });
  return { schema, ranges };
}

export async function readCopiedPage(
  context: ReadContext,
  { schema, ranges }: TableCopies,
  pageIndex: number,
): Promise<TablePage> {
  const range = ranges[pageIndex];
  if (!range) throw new RangeError(`pageIndex ${pageIndex} is not below pageCount ${ranges.length}`);
  const { table, columns, rowOffset, rowLimit } = range;
  const { rowsJson } = await queryOneRow<{ rowsJson: string }>(
    context,
    `SELECT json_group_array(json_array(${columns.map(quoteIdentifier).join(',')})) AS rowsJson
     FROM ${getCopyName(schema, table)} WHERE rowid > ? AND rowid <= ?`,
    [rowOffset, rowOffset + rowLimit],
  );
  return { table, columns, rowsJson };
}
