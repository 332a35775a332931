import type { ReadContext, Transaction } from '../context';
import { quoteIdentifier } from './schema';

/** A column with a foreign key. */
export interface Reference {
  tableName: string;
  columnName: string;
  /** Whether it prevents the deletion of the row that it references. */
  isBlocking: 0 | 1;
}

type ReferencedTable = 'customer' | 'item';

/** Reads the schema, so that a new table needs no change here. */
export function listReferences({ driver }: ReadContext, table: ReferencedTable): Promise<Reference[]> {
  return driver.query(
    `SELECT child.name AS tableName, "from" AS columnName, on_delete IN ('NO ACTION', 'RESTRICT') AS isBlocking
     FROM sqlite_schema child, pragma_foreign_key_list(child.name) WHERE child.type = 'table' AND "table" = ?`,
    [table],
  );
}

/** Returns true if a foreign key prevents the deletion of the row. */
export async function isRowReferenced(context: ReadContext, table: ReferencedTable, id: number): Promise<boolean> {
  for (const { tableName, columnName, isBlocking } of await listReferences(context, table)) {
    const statement = `SELECT 1 FROM ${quoteIdentifier(tableName)} WHERE ${quoteIdentifier(columnName)} = ? LIMIT 1`;
    if (isBlocking === 1 && (await context.driver.query(statement, [id])).length > 0) return true;
  }
  return false;
}

/**
 * Points every reference to the row `mergedId` at `keptId`, and deletes that row. Rows that would then collide in a
 * unique index must have been removed first.
 */
export async function mergeRows(
  tx: Transaction,
  table: ReferencedTable,
  { mergedId, keptId }: { mergedId: number; keptId: number },
): Promise<void> {
  for (const { tableName, columnName } of await listReferences(tx, table)) {
    const column = quoteIdentifier(columnName);
    await tx.driver.query(`UPDATE ${quoteIdentifier(tableName)} SET ${column} = ? WHERE ${column} = ?`, [
      keptId,
      mergedId,
    ]);
  }
  await tx.driver.query(`DELETE FROM ${table} WHERE id = ?`, [mergedId]);
}
