import type { SqlDriver } from '../../ports/sql';
import { quoteIdentifier } from '../sql/schema';

/** One SQL statement, or a function. Steps run in the migration's transaction, with foreign keys off. */
export type MigrationStep = string | ((driver: SqlDriver) => Promise<void>);

/**
 * Returns a step that changes what ALTER TABLE cannot, such as a constraint. `definition` is the new CREATE TABLE
 * statement from its opening parenthesis on. The step keeps the columns that both definitions have, the indexes, the
 * triggers and the AUTOINCREMENT counter.
 */
export function createRebuildStep(table: string, definition: string): MigrationStep {
  const temporaryTable = `rebuilt_${table}`;
  return async (driver) => {
    const dependents = await driver.query<{ sql: string }>(
      `SELECT sql FROM sqlite_schema WHERE tbl_name = ? AND type IN ('index', 'trigger') AND sql IS NOT NULL`,
      [table],
    );
    await driver.query(`CREATE TABLE ${temporaryTable} ${definition}`);
    const sharedColumns = await driver.query<{ name: string }>(
      'SELECT name FROM pragma_table_info(?) INTERSECT SELECT name FROM pragma_table_info(?)',
      [table, temporaryTable],
    );
    const columns = sharedColumns.map(({ name }) => quoteIdentifier(name)).join(', ');
    await driver.query('UPDATE sqlite_sequence SET name = ? WHERE name = ?', [temporaryTable, table]);
    // OR ROLLBACK spares SQLite a statement journal as large as the table.
    await driver.query(`INSERT OR ROLLBACK INTO ${temporaryTable} (${columns}) SELECT ${columns} FROM ${table}`);
    await driver.query(`DROP TABLE ${table}`);
    await driver.query(`ALTER TABLE ${temporaryTable} RENAME TO ${table}`);
    for (const { sql } of dependents) await driver.query(sql);
  };
}
