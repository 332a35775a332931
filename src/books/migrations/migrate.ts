import type { SqlDriver } from '../../ports/sql';
import { runInTransaction } from '../sql/transaction';
import { ACCOUNT_SCHEMA } from './v1/accounts';
import { BUSINESS_SCHEMA } from './v1/business';
import { IMPORT_SCHEMA } from './v1/imports';
import { OFFICE_SCHEMA } from './v1/office';

/** Element N holds the statements that upgrade schema version N to N + 1. */
export type Migrations = readonly (readonly string[])[];

/** A released element is never edited: restoring an older backup rebuilds its schema from these. */
export const MIGRATIONS: Migrations = [[...BUSINESS_SCHEMA, ...IMPORT_SCHEMA, ...ACCOUNT_SCHEMA, ...OFFICE_SCHEMA]];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends Error {
  override readonly name = 'NewerSchemaError';

  constructor(version: number) {
    super(`Database schema version ${version} is newer than supported version ${SCHEMA_VERSION}`);
  }
}

/** Applies all pending migrations in one transaction. */
export async function migrateDatabase(driver: SqlDriver, migrations = MIGRATIONS): Promise<void> {
  const [row] = await driver.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > SCHEMA_VERSION) throw new NewerSchemaError(version);
  if (version >= migrations.length) return;

  await runInTransaction(driver, async () => {
    for (const statement of migrations.slice(version).flat()) await driver.query(statement);
    await driver.query(`PRAGMA user_version = ${migrations.length}`);
  });
}
