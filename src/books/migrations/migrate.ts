import type { ProgressListener } from '../../lib/progress';
import type { SqlDriver } from '../../ports/sql';
import { queryOneRow } from '../sql/query-rows';
import { runInTransaction } from '../sql/transaction';
import type { MigrationStep } from './migration-steps';
import { addRecountSteps } from './recount';
import { ACCOUNT_SCHEMA } from './v1/accounts';
import { BUSINESS_SCHEMA } from './v1/business';
import { IMPORT_SCHEMA } from './v1/imports';
import { OFFICE_SCHEMA } from './v1/office';
import { V2_STEPS } from './v2/steps';

/** Element N holds the steps that upgrade schema version N to N + 1. */
export type Migrations = readonly (readonly MigrationStep[])[];

/** A released element is never edited: restoring an older backup rebuilds its schema from these. */
export const MIGRATIONS: Migrations = [
  [...BUSINESS_SCHEMA, ...IMPORT_SCHEMA, ...ACCOUNT_SCHEMA, ...OFFICE_SCHEMA],
  V2_STEPS,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function getSchemaVersion(driver: SqlDriver): Promise<number> {
  return (await queryOneRow<{ user_version: number }>({ driver }, 'PRAGMA user_version')).user_version;
}

/** Applies all pending migrations in one transaction, which commits only if a recount finds every figure unchanged. */
export async function migrateDatabase(
  driver: SqlDriver,
  migrations = MIGRATIONS,
  onProgress?: ProgressListener,
): Promise<void> {
  const version = await getSchemaVersion(driver);
  if (version >= migrations.length) return;
  const pendingSteps = migrations.slice(version).flat();
  const steps = version === 0 ? pendingSteps : addRecountSteps(pendingSteps);

  // With foreign keys on, dropping a table to rebuild it fails or cascades. The pragma has no effect in a transaction.
  const { foreign_keys: foreignKeyMode } = await queryOneRow<{ foreign_keys: number }>(
    { driver },
    'PRAGMA foreign_keys',
  );
  await driver.query('PRAGMA foreign_keys = OFF');
  try {
    await runInTransaction(driver, async () => {
      for (const [index, step] of steps.entries()) {
        onProgress?.(index / steps.length);
        await (typeof step === 'string' ? driver.query(step) : step(driver));
      }
      await driver.query(`PRAGMA user_version = ${migrations.length}`);
    });
  } finally {
    await driver.query(`PRAGMA foreign_keys = ${foreignKeyMode}`);
  }
}
