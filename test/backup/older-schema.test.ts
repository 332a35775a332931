import { migrateDatabase, MIGRATIONS } from '../../src/books/migrations/migrate';
import { replaceBooks } from '../../src/books/snapshot/replace-books';
import { withStagedDump } from '../../src/books/snapshot/staging';
import { launchNewPhone, launchTradingPhone, readBusinessTables } from './backup-phone';

const FUTURE_MIGRATIONS = [
  ...MIGRATIONS,
  [
    'ALTER TABLE customer RENAME COLUMN notes TO remarks',
    'ALTER TABLE customer ADD COLUMN initial TEXT',
    'UPDATE customer SET initial = substr(name, 1, 1)',
    'CREATE TABLE route (id INTEGER PRIMARY KEY, name TEXT NOT NULL) STRICT',
    'INSERT INTO route SELECT id, name FROM customer',
  ],
];

test('a backup of an older schema restores to the same tables as an upgrade of its books', async () => {
  const oldPhone = await launchTradingPhone();
  await oldPhone.addCustomer('Anwar Traders', { notes: 'Pays on Fridays' });
  await oldPhone.service.backUpNow();
  await migrateDatabase(oldPhone.driver, FUTURE_MIGRATIONS);

  const { phone, books, driver, listBackups } = await launchNewPhone(oldPhone.drive);
  await migrateDatabase(driver, FUTURE_MIGRATIONS);
  const dump = await (await listBackups())[0].openDump({ books, ports: phone });
  await withStagedDump(dump, { ...phone, migrations: FUTURE_MIGRATIONS, onProgress() {} }, () =>
    replaceBooks(books, { backupCreatedAt: dump.createdAt, expectedRevision: 0, async onReplaced() {} }),
  );

  const tables = await readBusinessTables(books);
  expect(tables.customer[1]).toMatchObject({ remarks: 'Pays on Fridays', initial: 'A' });
  expect(tables).toEqual(await readBusinessTables(oldPhone.books));
});
