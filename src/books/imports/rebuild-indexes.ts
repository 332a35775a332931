import type { Transaction } from '../context';

/** Rows in date order land all over these indexes, so that each statement rewrites most of their pages. */
const SCATTERED_INDEXES = {
  sales: ['entry_customer', 'entry_open'],
  payments: ['entry_customer', 'entry_open', 'entry_cheque_status', 'entry_cheque_number', 'entry_transfer_reference'],
};

interface BulkInsert {
  sheetType: keyof typeof SCATTERED_INDEXES;
  /** With consecutive ids, so the first id is about the number of existing entries. */
  records: readonly { id: number }[];
}

/**
 * Runs `work` without the scattered indexes and builds them again afterwards, if it adds at least half as many entries
 * as exist. A rollback restores the indexes. `work` must not run a query that needs them.
 */
export async function runWithIndexRebuild(
  { driver }: Transaction,
  { sheetType, records }: BulkInsert,
  work: () => Promise<void>,
): Promise<void> {
  if (records.length * 2 < (records[0]?.id ?? 1)) return work();
  const indexes = await driver.query<{ name: string; sql: string }>(
    'SELECT name, sql FROM sqlite_schema WHERE name IN (SELECT value FROM json_each(?))',
    [JSON.stringify(SCATTERED_INDEXES[sheetType])],
  );
  for (const { name } of indexes) await driver.query(`DROP INDEX ${name}`);
  await work();
  for (const { sql } of indexes) await driver.query(sql);
}
