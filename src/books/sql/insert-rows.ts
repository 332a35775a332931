import type { Insertable } from 'kysely';
import type { SqlValue } from '../../ports/sql';
import { markAccountsChanged, type Transaction } from '../context';
import type { Tables } from '../tables';

/**
 * Rows per statement, largest first. SQLite journals every index page that a statement touches, so large statements
 * are cheaper per row. 1,000 rows of the widest table stay below its limit of 32,766 parameters.
 */
const BATCH_SIZES = [1000, 100];

type Row = Record<string, SqlValue | undefined>;

/** A column with one value in all of `rows` is bound once, since binding is most of the cost. */
async function insertBatch({ driver }: Transaction, table: string, rows: Row[]): Promise<void> {
  const [first = {}] = rows;
  const constants = Object.keys(first).filter((column) => rows.every((row) => row[column] === first[column]));
  const variables = Object.keys(first).filter((column) => !constants.includes(column));
  const parameters = new Array<SqlValue>(constants.length + rows.length * variables.length);
  constants.forEach((column, index) => (parameters[index] = first[column] ?? null));
  variables.forEach((column, index) => {
    const offset = constants.length + index;
    rows.forEach((row, rowIndex) => (parameters[offset + rowIndex * variables.length] = row[column] ?? null));
  });
  const placeholders = `(${[...constants.map((_, index) => `?${index + 1}`), ...variables.map(() => '?')].join()})`;
  const values = placeholders + `,${placeholders}`.repeat(rows.length - 1);
  await driver.query(`INSERT INTO ${table} (${[...constants, ...variables].join()}) VALUES ${values}`, parameters);
}

/** Bulk insert that bypasses the query builder's per-value cost. Every row must have the keys of the first. */
export async function insertRows<Table extends keyof Tables>(
  tx: Transaction,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  if (table === 'entry') markAccountsChanged(tx, rows as readonly Insertable<Tables['entry']>[]);
  let offset = 0;
  while (offset < rows.length) {
    const remainingCount = rows.length - offset;
    const batchSize = BATCH_SIZES.find((size) => size <= remainingCount) ?? remainingCount;
    await insertBatch(tx, table, rows.slice(offset, offset + batchSize) as Row[]);
    offset += batchSize;
  }
}
