import { BOOKS_FILE_NAME } from '../../src/books/books';
import { openOpSqlite } from '../../src/phone/op-sqlite';
import type { DatabaseQuarantine } from '../../src/ports/backup';
import { createStoredValue } from '../phone-storage';

const DAMAGE_STATEMENTS = {
  schema: `UPDATE sqlite_schema SET sql = 'damaged' WHERE name = 'entry'`,
  page: `UPDATE sqlite_schema SET rootpage = (SELECT rootpage FROM sqlite_schema WHERE name = 'entry_date')
    WHERE name = 'customer'`,
};

type DamageKind = keyof typeof DAMAGE_STATEMENTS;

const storedRequestedDamage = createStoredValue<DamageKind | null>('phone', 'requestedDamage', null);
const storedHasQuarantine = createStoredValue('phone', 'hasQuarantine', false);

async function editSchema(fileName: string, statements: string[]): Promise<void> {
  const driver = await openOpSqlite(fileName);
  for (const statement of ['PRAGMA writable_schema = ON', ...statements]) await driver.query(statement);
  await driver.close();
}

/** The app holds the database open, so it is damaged on the next page load. */
export function requestDatabaseDamage(kind: DamageKind): void {
  storedRequestedDamage.setValue(kind);
  location.reload();
}

export async function applyRequestedDamage(): Promise<void> {
  const kind = storedRequestedDamage.getValue();
  if (kind === null) return;
  storedRequestedDamage.setValue(null);
  await editSchema(BOOKS_FILE_NAME, [DAMAGE_STATEMENTS[kind]]);
}

/** A page cannot move a database file, so this empties the database where a phone keeps it. */
export const devQuarantine: DatabaseQuarantine = {
  hasDatabase: storedHasQuarantine.getValue,
  async addDatabase(fileName) {
    storedHasQuarantine.setValue(true);
    await editSchema(fileName, [
      'DELETE FROM sqlite_schema',
      'PRAGMA writable_schema = RESET',
      'PRAGMA user_version = 0',
      'VACUUM',
    ]);
  },
};
