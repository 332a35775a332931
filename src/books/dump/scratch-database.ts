import type { MaintenanceContext } from '../context';
import { queryOneRow } from '../sql/query-rows';
import { quoteIdentifier } from '../sql/schema';
import { runInTransaction } from '../sql/transaction';

export const SCRATCH_NAMES = ['snapshot', 'staging', 'upgrade'] as const;
export type ScratchName = (typeof SCRATCH_NAMES)[number];

type Connection = Pick<MaintenanceContext, 'driver'>;

export function getScratchFileName(name: ScratchName): string {
  return `${name}.db`;
}

export async function getFilePageCount(connection: Connection, schema: string): Promise<number> {
  return (await queryOneRow<{ page_count: number }>(connection, `PRAGMA ${schema}.page_count`)).page_count;
}

/**
 * For a database whose content is never read after a restart. A loss of power can then corrupt the file, which the
 * next backup or restore detects and replaces.
 */
export async function disableFileSync({ driver }: Connection, schema: string): Promise<void> {
  await driver.query(`PRAGMA ${schema}.synchronous = OFF`);
}

/** Empties and shrinks a scratch database by SQL, because `SqlDriver` cannot delete a file. */
export async function clearScratchDatabase({ driver }: Connection, schema: string): Promise<void> {
  // The first page holds only the schema, and each table has a page of its own.
  if ((await getFilePageCount({ driver }, schema)) <= 1) return;
  const objects = await driver.query<{ type: string; name: string }>(
    `SELECT type, name FROM ${schema}.sqlite_schema WHERE type IN ('table', 'view') AND name NOT GLOB 'sqlite_*'`,
  );
  await runInTransaction(driver, async () => {
    for (const { type, name } of objects) await driver.query(`DROP ${type} ${schema}.${quoteIdentifier(name)}`);
    await driver.query(`PRAGMA ${schema}.user_version = 0`);
  });
  await driver.query(`VACUUM ${schema}`);
}

export async function attachDatabase({ driver }: MaintenanceContext, name: ScratchName): Promise<void> {
  const databases = await driver.query<{ name: string; file: string }>('SELECT name, file FROM pragma_database_list');
  if (databases.some((database) => database.name === name)) return;
  // ATTACH resolves a bare file name against the working directory, which is not writable on a phone.
  const booksPath = databases[0]?.file ?? '';
  const path = booksPath === '' ? ':memory:' : booksPath.replace(/[^/\\]+$/, getScratchFileName(name));
  await driver.query(`ATTACH ? AS ${name}`, [path]);
}

/** A failed cleanup must not change the outcome of the work before it. `attachDatabase` then reuses the attachment. */
export async function detachDatabase({ driver }: MaintenanceContext, name: ScratchName): Promise<void> {
  await driver.query(`DETACH ${name}`).catch(() => {});
}
