import { getLocalDate } from '../../domain/date';
import type { Clock } from '../../ports/device';
import type { OpenDatabase, SqlDriver } from '../../ports/sql';
import { checkBooks } from '../check/check-books';
import { isConstraintError } from '../database-health';
import { type BooksDump, listBusinessTables, type TablePage } from '../dump/books-dump';
import { clearScratchDatabase, disableFileSync, getScratchFileName } from '../dump/scratch-database';
import { migrateDatabase, MIGRATIONS, type Migrations } from '../migrations/migrate';
import { quoteIdentifier, withoutSchemaObjects } from '../sql/schema';
import { runInTransaction } from '../sql/transaction';

/** The share of the progress that loading takes. Checking takes the rest. */
const LOAD_SHARE = 0.6;

/** The dump does not match the tables or the constraints of its schema version. */
export class InvalidDumpError extends Error {
  override readonly name = 'InvalidDumpError';
}

interface StagingOptions {
  openDatabase: OpenDatabase;
  clock: Clock;
  onProgress: (fraction: number) => void;
  migrations?: Migrations;
}

/** Foreign keys stay off on this connection, so tables load in any order. `checkBooks` verifies them afterwards. */
async function withEmptyStaging<Result>(
  openDatabase: OpenDatabase,
  work: (driver: SqlDriver) => Promise<Result>,
): Promise<Result> {
  const driver = await openDatabase(getScratchFileName('staging'));
  try {
    // SQLite may find no writable directory for temporary files on Android.
    await driver.query('PRAGMA temp_store = MEMORY');
    await disableFileSync({ driver }, 'main');
    await clearScratchDatabase({ driver }, 'main');
    return await work(driver);
  } finally {
    await driver.close();
  }
}

async function insertPage(driver: SqlDriver, { table, columns, rowsJson }: TablePage): Promise<void> {
  const values = columns.map((_, columnIndex) => `value ->> '$[${columnIndex}]'`);
  await driver.query(
    `INSERT INTO ${quoteIdentifier(table)} (${columns.map(quoteIdentifier).join(',')})
    SELECT ${values.join(',')} FROM jsonb_each(?)`,
    [rowsJson],
  );
}

async function loadTables(driver: SqlDriver, dump: BooksDump, onProgress: (fraction: number) => void): Promise<void> {
  const tables = await listBusinessTables(driver);
  const missingTables = new Set(tables.map(({ table }) => table));
  for (let pageIndex = 0; pageIndex < dump.pageCount; pageIndex++) {
    const page = await dump.readPage(pageIndex);
    const schema = tables.find(({ table }) => table === page.table);
    if (!schema || !page.columns.every((column) => schema.columns.includes(column))) {
      throw new InvalidDumpError(`Page ${pageIndex} does not match schema version ${dump.schemaVersion}`);
    }
    const isFirstPage = missingTables.delete(page.table);
    // Migrations and AUTOINCREMENT insert rows that the dump also contains.
    if (isFirstPage) await driver.query(`DELETE FROM ${quoteIdentifier(page.table)}`);
    await insertPage(driver, page);
    onProgress((pageIndex + 1) / dump.pageCount);
  }
  if (missingTables.size > 0) throw new InvalidDumpError(`Missing tables: ${[...missingTables].join(', ')}`);
}

/** Returns whether the staged books pass `checkBooks`. */
async function stageDump(driver: SqlDriver, dump: BooksDump, options: StagingOptions): Promise<boolean> {
  const { clock, onProgress, migrations = MIGRATIONS } = options;
  await migrateDatabase(driver, migrations.slice(0, dump.schemaVersion));
  // Building an index once, by sorting, is much faster than updating it for each inserted row.
  await runInTransaction(driver, () =>
    withoutSchemaObjects(driver, ['index', 'trigger'], () =>
      loadTables(driver, dump, (fraction) => onProgress(LOAD_SHARE * fraction)),
    ),
  ).catch((error: unknown) => {
    throw isConstraintError(error) ? new InvalidDumpError('A row violates a constraint', { cause: error }) : error;
  });
  await migrateDatabase(driver, migrations);

  const now = clock.getTime();
  const context = { driver, now, today: getLocalDate(now) };
  const failures = await checkBooks(context, (fraction) => onProgress(LOAD_SHARE + (1 - LOAD_SHARE) * fraction));
  return failures.length === 0;
}

/**
 * Loads `dump` into the staging database, migrates it to the current schema, checks it and runs `work`.
 * Staging has its own connection, so the books are neither touched nor blocked.
 */
export async function withStagedDump<Result>(
  dump: BooksDump,
  options: StagingOptions,
  work: (isConsistent: boolean) => Promise<Result>,
): Promise<Result> {
  try {
    return await work(await withEmptyStaging(options.openDatabase, (driver) => stageDump(driver, dump, options)));
  } finally {
    // This only frees disk space: the next call clears the database again.
    await withEmptyStaging(options.openDatabase, async () => {}).catch(() => {});
  }
}
