import { BOOKS_FILE_NAME } from '../../src/books/books';
import { openOpSqlite } from '../../src/phone/op-sqlite';
import type { DatabaseQuarantine } from '../../src/ports/backup';
import { createStoredValue } from '../phone-storage';

const storedIsDamageRequested = createStoredValue('phone', 'isDamageRequested', false);
const storedHasQuarantine = createStoredValue('phone', 'hasQuarantine', false);

async function editSchema(fileName: string, statements: string[]): Promise<void> {
  const driver = await openOpSqlite(fileName);
  for (const statement of ['PRAGMA writable_schema = ON', ...statements]) await driver.query(statement);
  await driver.close();
}

/** The app holds the database open, so it is damaged on the next page load. */
export function requestDatabaseDamage(): void {
  storedIsDamageRequested.setValue(true);
  location.reload();
}

export async function applyRequestedDamage(): Promise<void> {
  if (!storedIsDamageRequested.getValue()) return;
  storedIsDamageRequested.setValue(false);
  await editSchema(BOOKS_FILE_NAME, [`UPDATE sqlite_schema SET sql = 'damaged' WHERE name = 'entry'`]);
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
