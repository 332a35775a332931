import type { Insertable } from 'kysely';
import type { SqlValue } from '../ports/sql';
import type { Transaction } from './books';
import type { Tables } from './tables';

const ROWS_PER_STATEMENT = 200;

/** Bulk insert that bypasses the query builder's per-value cost. Every row must have the keys of the first. */
export async function insertRows<Table extends keyof Tables>(
  tx: Transaction,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const rowPlaceholder = `(${columns.map(() => '?').join(',')})`;

  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + ROWS_PER_STATEMENT) as Record<string, SqlValue>[];
    const parameters: SqlValue[] = [];
    for (const row of batch) {
      for (const column of columns) parameters.push(row[column] ?? null);
    }
    const placeholders = batch.map(() => rowPlaceholder).join(',');
    await tx.driver.query(`INSERT INTO ${table} (${columns.join(',')}) VALUES ${placeholders}`, parameters);
  }
}
