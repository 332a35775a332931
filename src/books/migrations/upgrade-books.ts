import { getLocalDate, MS_PER_DAY, type Timestamp } from '../../domain/date';
import { type ProgressListener, scaleProgress } from '../../lib/progress';
import type { SqlDriver } from '../../ports/sql';
import type { MaintenanceContext, ReadContext } from '../context';
import { isCorruptionError, isDatabaseIntact } from '../database-health';
import { defineDeviceSetting } from '../device-settings';
import type { BooksDump } from '../dump/books-dump';
import { getBooksSummary } from '../dump/books-summary';
import { attachDatabase, detachDatabase } from '../dump/scratch-database';
import { copyBusinessTables, type TableCopies } from '../dump/table-copies';
import { createQueryBuilder } from '../sql/query-builder';
import { getSchemaVersion, migrateDatabase, MIGRATIONS, SCHEMA_VERSION } from './migrate';

const COPY_RETENTION_MS = 30 * MS_PER_DAY;
/** The share of the progress that the copy takes. */
const COPY_SHARE = 0.2;

/** The books as they were before the last upgrade. Restore offers them, in case a migration turns out to be faulty. */
export interface UpgradeCopy extends Pick<BooksDump, 'createdAt' | 'schemaVersion' | 'summary'> {
  copies: TableCopies;
}

export const UPGRADE_COPY = defineDeviceSetting<UpgradeCopy | null>('upgradeCopy', null);

export async function hasExpiredUpgradeCopy(context: ReadContext): Promise<boolean> {
  const copy = await UPGRADE_COPY.getValue(context);
  return copy !== null && Math.abs(context.now - copy.createdAt) > COPY_RETENTION_MS;
}

export class NewerSchemaError extends Error {
  override readonly name = 'NewerSchemaError';

  constructor(version: number) {
    super(`Database schema version ${version} is newer than supported version ${SCHEMA_VERSION}`);
  }
}

/** An upgrade failed although the books are intact. They are as they were before it. */
export class UpgradeError extends Error {
  override readonly name = 'UpgradeError';

  constructor(version: number, cause: unknown) {
    super(`Upgrade from schema version ${version} failed: ${String(cause)}`, { cause });
  }
}

async function copyAndMigrate(
  context: MaintenanceContext,
  schemaVersion: number,
  onProgress?: ProgressListener,
): Promise<void> {
  onProgress?.(0);
  await attachDatabase(context, 'upgrade');
  const copies = await copyBusinessTables(context, 'upgrade').finally(() => detachDatabase(context, 'upgrade'));

  async function registerCopy(): Promise<void> {
    const copy = { createdAt: context.now, schemaVersion, summary: await getBooksSummary(context), copies };
    await UPGRADE_COPY.setValue(
      { ...context, db: createQueryBuilder(context.driver), changedAccounts: new Map() },
      copy,
    );
  }

  const migrations = MIGRATIONS.map((steps, index) =>
    index === SCHEMA_VERSION - 1 ? [...steps, registerCopy] : steps,
  );
  await migrateDatabase(context.driver, migrations, scaleProgress(onProgress, COPY_SHARE, 1));
}

/** Creates the schema of an empty database. Books of an older version are copied, then migrated all or nothing. */
export async function upgradeBooks(driver: SqlDriver, now: Timestamp, onProgress?: ProgressListener): Promise<void> {
  const version = await getSchemaVersion(driver);
  if (version === SCHEMA_VERSION) return;
  if (version > SCHEMA_VERSION) throw new NewerSchemaError(version);
  if (version === 0) return migrateDatabase(driver);

  try {
    const context = { driver, now, today: getLocalDate(now) };
    await copyAndMigrate({ ...context, isMaintenance: true }, version, onProgress);
  } catch (error) {
    const areBooksCorrupt = isCorruptionError(error) && !(await isDatabaseIntact({ driver }));
    throw areBooksCorrupt ? error : new UpgradeError(version, error);
  }
}
