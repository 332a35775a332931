import { deleteCustomer } from '../../src/books/customers/customer-store';
import { defineDeviceSetting } from '../../src/books/device-settings';
import { migrateDatabase, MIGRATIONS } from '../../src/books/migrations/migrate';
import { createRebuildStep } from '../../src/books/migrations/migration-steps';
import type { SqlDriver } from '../../src/ports/sql';
import { readBusinessTables } from '../backup/backup-phone';
import { dumpDatabase } from '../faults/faulty-driver';
import { createScenario } from '../faults/scenario';
import { openNodeSqlite } from '../support/node-sqlite';
import { createTestBooks } from '../support/test-books';

async function createSampleDatabase() {
  const driver = openNodeSqlite();
  return { ...(await createScenario(driver)), driver };
}

async function getTableDefinition(driver: SqlDriver, table: string) {
  const [{ sql }] = await driver.query<{ sql: string }>('SELECT sql FROM sqlite_schema WHERE name = ?', [table]);
  return sql.slice(sql.indexOf('('));
}

async function rebuildTable(driver: SqlDriver, table: string) {
  await migrateDatabase(driver, [...MIGRATIONS, [createRebuildStep(table, await getTableDefinition(driver, table))]]);
}

test.each(['entry', 'customer', 'saleLine', 'audit'])('rebuilding %s keeps every row of every table', async (table) => {
  const { books, driver } = await createSampleDatabase();
  const expectedTables = await readBusinessTables(books);
  await rebuildTable(driver, table);
  expect(await readBusinessTables(books)).toEqual(expectedTables);
});

test.each(['entry', 'audit'])('rebuilding %s keeps its indexes and triggers', async (table) => {
  const { driver } = await createSampleDatabase();
  const listObjects = () => driver.query(`SELECT sql FROM sqlite_schema WHERE type <> 'table' ORDER BY name`);
  const expectedObjects = await listObjects();
  await rebuildTable(driver, table);
  expect(await listObjects()).toEqual(expectedObjects);
});

test('a rebuilt table does not reuse the id of a deleted customer', async () => {
  const { books, driver, unusedCustomerId, addCustomer } = await createSampleDatabase();
  await books.write(deleteCustomer, unusedCustomerId);
  await rebuildTable(driver, 'customer');
  expect(await addCustomer('Mani Mess')).toBe(unusedCustomerId + 1);
});

test('foreign keys are enforced again after a migration', async () => {
  const { driver } = await createSampleDatabase();
  await rebuildTable(driver, 'entry');
  await expect(driver.query('DELETE FROM entry')).rejects.toMatchObject({ message: 'FOREIGN KEY constraint failed' });
});

test.each([
  ['customers', 'UPDATE customer SET balance = balance + 1'],
  ['accounts', `UPDATE entry SET dueDate = date(dueDate, '+1 day')`],
  ['days', `UPDATE entry SET date = date(date, '-1 day')`],
  ['saleLines', 'DELETE FROM saleLine'],
  ['allocations', 'DELETE FROM allocation WHERE id = (SELECT min(id) FROM allocation)'],
  ['expenses', 'UPDATE expense SET amount = amount + 1'],
  ['closes', 'DELETE FROM dayClose'],
  ['disputes', 'DELETE FROM dispute'],
  ['sequences', 'UPDATE sequence SET nextNumber = 1'],
  ['brokenReferences', 'DELETE FROM item'],
])('the recount rolls back a migration that changes %s', async (name, statement) => {
  const { driver } = await createSampleDatabase();
  const expectedDump = await dumpDatabase(driver);
  await expect(migrateDatabase(driver, [...MIGRATIONS, [statement]])).rejects.toThrow(`figures of "${name}"`);
  expect(await dumpDatabase(driver)).toEqual(expectedDump);
});

test('a stored device setting gains the defaults that it lacks', async () => {
  const { books } = await createTestBooks();
  await books.write(defineDeviceSetting('options', { first: 0 }).setValue, { first: 1 });
  expect(await books.read(defineDeviceSetting('options', { first: 0, second: 2 }).getValue)).toEqual({
    first: 1,
    second: 2,
  });
});
