import { getSchemaVersion, migrateDatabase, SCHEMA_VERSION } from '../../src/books/migrations/migrate';
import type { SqlDriver, SqlValue } from '../../src/ports/sql';
import { openNodeSqlite } from './node-sqlite';

type Statement = [sqlText: string, parameters?: SqlValue[]];

/** Migrates an empty database, and returns the statements that reproduce the result. */
async function dumpMigratedDatabase() {
  const driver = openNodeSqlite();
  await migrateDatabase(driver);
  const objects = await driver.query<{ type: string; name: string; sql: string }>(
    "SELECT type, name, sql FROM sqlite_schema WHERE name NOT LIKE 'sqlite_%' ORDER BY rowid",
  );
  const statements: Statement[] = [['BEGIN']];
  for (const { type, name, sql } of objects) {
    statements.push([sql]);
    const rows = type === 'table' ? await driver.query<object>(`SELECT * FROM "${name}"`) : [];
    for (const values of rows.map(Object.values)) {
      statements.push([`INSERT INTO "${name}" VALUES (${values.map(() => '?')})`, values]);
    }
  }
  statements.push([`PRAGMA user_version = ${SCHEMA_VERSION}`], ['COMMIT']);
  await driver.close();
  return statements;
}

let template: Promise<Statement[]> | undefined;

/** Gives an empty database the result of the migrations, at a fifth of their cost. Leaves any other unchanged. */
export async function applySchemaTemplate(driver: SqlDriver) {
  if ((await getSchemaVersion(driver)) > 0) return driver;
  template ??= dumpMigratedDatabase();
  for (const statement of await template) await driver.query(...statement);
  return driver;
}
