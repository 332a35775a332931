import type { Transaction } from '../context';
import { getNextId } from './import-entries';

/** Rows in date order land all over these indexes, so that each statement rewrites most of their pages. */
const SCATTERED_INDEXES = {
  sales: ['entry_customer', 'entry_open'],
  payments: ['entry_customer', 'entry_open', 'entry_cheque_status', 'entry_cheque_number', 'entry_transfer_reference'],
};

/**
 * Runs `work` without the scattered indexes and builds them again afterwards, if it adds or deletes at least half as
 * many entries as exist. A rollback restores the indexes. `work` must not run a query that needs them.
 */
export async function runWithIndexRebuild(
  tx: Transaction,
  sheetType: keyof typeof SCATTERED_INDEXES,
  entryCount: number,
  work: () => Promise<void>,
): Promise<void> {
  if (entryCount * 2 < (await getNextId(tx, 'entry'))) return work();
  const { driver } = tx;
  const indexes = await driver.query<{ name: string; sql: string }>(
    'SELECT name, sql FROM sqlite_schema WHERE name IN (SELECT value FROM json_each(?))',
    [JSON.stringify(SCATTERED_INDEXES[sheetType])],
  );
  for (const { name } of indexes) await driver.query(`DROP INDEX ${name}`);
  await work();
  for (const { sql } of indexes) await driver.query(sql);
}
