// The files in fixtures/formats were written by released versions. They are never regenerated.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { readBackupFile } from '../../src/backup/backup-file';
import { BOOKS_FILE_NAME } from '../../src/books/books';
import { checkBooks } from '../../src/books/check/check-books';
import { listCustomers } from '../../src/books/customers/customer-list';
import { getEntry } from '../../src/books/entries/entry-store';
import { createBackupPhone, launchApp, readBusinessTables } from '../backup/backup-phone';
import { TODAY } from '../support/test-books';

function readFixture(fileName: string) {
  return readFileSync(join('test/fixtures/formats/v1', fileName));
}

function openSampleDatabase() {
  const phone = createBackupPhone();
  writeFileSync(join(phone.directory, BOOKS_FILE_NAME), gunzipSync(readFixture('books.db.gz')));
  return launchApp(phone);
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
    expect(await readBusinessTables(app.books)).toMatchObject(JSON.parse(readFixture('tables.json').toString()));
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
