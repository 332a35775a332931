import type { SqlDriver } from '../../ports/sql';
import type { Books, ReadContext } from '../books';
import { quoteIdentifier } from '../sql/schema';
import { runInTransaction } from '../sql/transaction';

export const SCRATCH_NAMES = ['snapshot', 'staging'] as const;

type ScratchName = (typeof SCRATCH_NAMES)[number];

export function getScratchFileName(name: ScratchName): string {
  return `${name}.db`;
}

/** Empties and shrinks a scratch database by SQL, because `SqlDriver` cannot delete a file. */
export async function clearScratchDatabase(driver: SqlDriver, schema: string): Promise<void> {
  const objects = await driver.query<{ type: string; name: string }>(
    `SELECT type, name FROM ${schema}.sqlite_schema WHERE type IN ('table', 'view') AND name NOT GLOB 'sqlite_*'`,
  );
  await runInTransaction(driver, async () => {
    for (const { type, name } of objects) await driver.query(`DROP ${type} ${schema}.${quoteIdentifier(name)}`);
    await driver.query(`PRAGMA ${schema}.user_version = 0`);
  });
  await driver.query(`VACUUM ${schema}`);
}

async function attachDatabase({ driver }: ReadContext, name: ScratchName): Promise<void> {
  const databases = await driver.query<{ name: string; file: string }>('SELECT name, file FROM pragma_database_list');
  if (databases.some((database) => database.name === name)) return;
  // ATTACH resolves a bare file name against the working directory, which is not writable on a phone.
  const booksPath = databases[0]?.file ?? '';
  const path = booksPath === '' ? ':memory:' : booksPath.replace(/[^/\\]+$/, getScratchFileName(name));
  await driver.query(`ATTACH ? AS ${name}`, [path]);
}

/** Runs `work` while the scratch database beside the books is attached to their connection as schema `name`. */
export async function withAttachedDatabase<Result>(
  books: Books,
  name: ScratchName,
  work: () => Promise<Result>,
): Promise<Result> {
  await books.read(attachDatabase, name);
  try {
    return await work();
  } finally {
    // A failed cleanup must not change the outcome of `work`. The next call reuses the attachment.
    await books.read(({ driver }) => driver.query(`DETACH ${name}`)).catch(() => {});
  }
}
