import type { Insertable } from 'kysely';
import type { SqlValue } from '../../ports/sql';
import { markAccountsChanged, type Transaction } from '../context';
import type { Tables } from '../tables';

/**
 * Rows per statement, largest first. SQLite journals every index page that a statement touches, so large statements
 * are cheaper per row. 1,000 rows of the widest table stay below its limit of 32,766 parameters.
 */
const BATCH_SIZES = [1000, 100];

/** Bulk insert that bypasses the query builder's per-value cost. Every row must have the keys of the first. */
export async function insertRows<Table extends keyof Tables>(
  tx: Transaction,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  if (table === 'entry') markAccountsChanged(tx, rows as readonly Insertable<Tables['entry']>[]);
  const columns = Object.keys(rows[0] ?? {});
  const rowPlaceholder = `(${columns.map(() => '?').join(',')})`;

  let offset = 0;
  while (offset < rows.length) {
    const remainingCount = rows.length - offset;
    const batchSize = BATCH_SIZES.find((size) => size <= remainingCount) ?? remainingCount;
    const batch = rows.slice(offset, offset + batchSize) as Record<string, SqlValue>[];
    offset += batchSize;
    const parameters: SqlValue[] = [];
    for (const row of batch) {
      for (const column of columns) parameters.push(row[column] ?? null);
    }
    const placeholders = batch.map(() => rowPlaceholder).join(',');
    await tx.driver.query(`INSERT INTO ${table} (${columns.join(',')}) VALUES ${placeholders}`, parameters);
  }
}
