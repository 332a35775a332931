import { checkBooks } from '../../src/books/check/check-books';
import { listCustomers } from '../../src/books/customers/customer-list';
import { getEntry } from '../../src/books/entries/entry-queries';
import { launchApp, readBusinessTables } from '../backup/backup-phone';
import { TODAY } from '../support/test-books';
import { createReleasedPhone, createVersion1Phone, readFixture, restoreReleasedBackup } from './fixtures';

async function openSampleDatabase() {
  return launchApp(await createVersion1Phone());
}

describe.each([
  ['database', openSampleDatabase],
  ['backup', () => restoreReleasedBackup(1)],
])('a version 1 %s', (_, openSample) => {
  let app;
  beforeEach(async () => {
    app = await openSample();
  });

  test('has every stored value', async () => {
    const expectedTables = JSON.parse(readFixture('tables.json').toString());
    // Version 2 derives a name's key with each chillu as a consonant and a virama.
    expectedTables.customer[1].nameKey = 'കട\u0d32\u0d4d ഫിഷ്';
    expect(await readBusinessTables(app.books)).toMatchObject(expectedTables);
  });

  test('passes the recount', async () => {
    expect(await app.books.read(checkBooks)).toEqual([]);
  });

  test('has its balances', async () => {
    expect(await app.books.read(listCustomers)).toMatchObject([
      { name: 'Neela Fish Stall', balance: 9720_00 },
      { name: 'Tara Hotel', balance: 1000_00 },
      { name: 'കടൽ ഫിഷ്', balance: -300_00 },
    ]);
  });

  test('continues its bill numbers', async () => {
    expect(await app.books.read(getEntry, await app.addSale(1, TODAY, 500))).toMatchObject({ number: '5' });
  });
});

describe.each([
  ['database', () => launchApp(createReleasedPhone(2))],
  ['backup', () => restoreReleasedBackup(2)],
])('a version 2 %s', (_, openSample) => {
  test('has every stored value', async () => {
    const { books } = await openSample();
    expect(await readBusinessTables(books)).toMatchObject(JSON.parse(readFixture('tables.json', 2).toString()));
  });

  test('passes the recount', async () => {
    expect(await (await openSample()).books.read(checkBooks)).toEqual([]);
  });
});

test('a version 2 database has the schema of new books', async () => {
  const readSchema = ({ driver }) => driver.query('SELECT sql FROM sqlite_schema ORDER BY name');
  expect(await readSchema(await launchApp(createReleasedPhone(2)))).toEqual(await readSchema(await launchApp()));
});
