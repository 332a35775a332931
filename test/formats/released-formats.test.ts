import { readBackupFile } from '../../src/backup/backup-file';
import { checkBooks } from '../../src/books/check/check-books';
import { listCustomers } from '../../src/books/customers/customer-list';
import { getEntry } from '../../src/books/entries/entry-queries';
import { launchApp, readBusinessTables } from '../backup/backup-phone';
import { TODAY } from '../support/test-books';
import { createVersion1Phone, readFixture } from './fixtures';

async function openSampleDatabase() {
  return launchApp(await createVersion1Phone());
}

async function restoreSampleBackup() {
  const app = await launchApp();
  const file = { fileName: 'sample.backup', bytes: new Uint8Array(readFixture('sample.backup')) };
  await app.service.restoreBooks(await readBackupFile(app.phone.crypto, file).unlock('sample password'));
  return app;
}

describe.each([
  ['database', openSampleDatabase],
  ['backup', restoreSampleBackup],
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
