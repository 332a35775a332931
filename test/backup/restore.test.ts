import { statSync } from 'node:fs';
import { join } from 'node:path';
import { loadSampleBooks } from '../../dev/sample-books/load-sample-books';
import { pickBackupFile, readBackupFile } from '../../src/backup/backup-file';
import { listLocalSources } from '../../src/backup/restore/local-copies';
import { checkBooks } from '../../src/books/check/check-books';
import { defineDeviceSetting } from '../../src/books/device-settings';
import { withSnapshot } from '../../src/books/snapshot/snapshot';
import {
  createBackupPhone,
  expectFailure,
  launchApp,
  launchChangedPhone,
  launchNewPhone,
  launchTradingPhone,
  listDriveFiles,
  readBusinessTables,
  restoreOnNewPhone,
} from './backup-phone';

const DEVICE_SECRET = defineDeviceSetting('secret', '');

describe('contents', () => {
  test('every business table of the sample books matches after a restore on a clean install', async () => {
    const phone = createBackupPhone();
    await loadSampleBooks(phone.openDatabase, phone.clock.getTime(), () => {});
    const app = await launchApp(phone);
    await app.driver.query(`INSERT INTO licence (id, fileBase64) VALUES (1, 'c2lnbmVk')`);
    await app.service.connectDrive();
    await app.service.backUpNow();

    const expectedTables = await readBusinessTables(app.books);
    const pageCount = await withSnapshot(app.books, async (snapshot) => snapshot.pageCount);
    expect(pageCount).toBeGreaterThan(Object.keys(expectedTables).length);
    expect(await restoreOnNewPhone(app.drive)).toEqual(expectedTables);
  });

  test('text that resembles JSON or a number, and an amount above 2^31, are unchanged', async () => {
    const app = await launchTradingPhone();
    for (const name of ['[1, 2]', 'null', '004417', '"ഹാർബർ" \\ 🐟'])
      await app.addCustomer(name, { notes: `${name}\n${name}` });
    await app.sellFish(30_000_000);
    await app.service.backUpNow();
    expect(await restoreOnNewPhone(app.drive)).toEqual(await readBusinessTables(app.books));
  });

  test('every column has a type that JSON holds exactly', async () => {
    const { driver } = await launchApp();
    const columns = await driver.query(`
      SELECT DISTINCT info.type FROM sqlite_schema object, pragma_table_info(object.name) info
      WHERE object.type = 'table' AND object.name NOT GLOB 'sqlite_*' ORDER BY 1`);
    expect(columns.map(({ type }) => type)).toEqual(['INTEGER', 'TEXT']);
  });

  test('a snapshot holds no device setting', async () => {
    const { books } = await launchTradingPhone();
    await books.write(DEVICE_SECRET.setValue, 'pin-hash');
    const pages = await withSnapshot(books, ({ pageCount, readPage }) =>
      Promise.all(Array.from({ length: pageCount }, (_, pageIndex) => readPage(pageIndex))),
    );

    expect(JSON.stringify(pages)).toContain('Neela Fish Stall');
    expect(JSON.stringify(pages)).not.toMatch(/pin-hash|owner@example\.com/);
  });
});

describe('a restore', () => {
  test('replaces existing books', async () => {
    const app = await launchChangedPhone();
    await app.restoreBackup();

    expect(await readBusinessTables(app.books)).toEqual(app.backedUpTables);
    expect(await app.books.read(checkBooks)).toEqual([]);
  });

  test('leaves device settings unchanged', async () => {
    const app = await launchChangedPhone();
    await app.books.write(DEVICE_SECRET.setValue, 'pin-hash');
    await app.restoreBackup();
    expect(await app.books.read(DEVICE_SECRET.getValue)).toBe('pin-hash');
  });

  test('leaves the schema unchanged', async () => {
    const app = await launchChangedPhone();
    const readSchema = () => app.driver.query('SELECT name, sql FROM sqlite_schema ORDER BY name');
    const expectedSchema = await readSchema();
    await app.restoreBackup();
    expect(await readSchema()).toEqual(expectedSchema);
  });

  test('is audited', async () => {
    const app = await launchChangedPhone();
    const backupCreatedAt = app.phone.clock.getTime();
    app.phone.clock.advanceTime(5000);
    await app.restoreBackup();

    expect(await app.driver.query('SELECT * FROM audit ORDER BY id DESC LIMIT 1')).toMatchObject([
      { at: backupCreatedAt + 5000, entity: 'backup', action: 'restore', after: JSON.stringify({ backupCreatedAt }) },
    ]);
  });

  test('can be undone from the copy on the phone, also after further restores', async () => {
    const app = await launchChangedPhone();
    for (let index = 0; index < 3; index++) await app.restoreBackup();
    await app.service.restoreBooks((await app.books.read(listLocalSources)).at(-1));
    expect(await readBusinessTables(app.books)).toEqual(app.changedTables);
  });

  test('keeps no copy of a clean install', async () => {
    const newPhone = await launchNewPhone((await launchChangedPhone()).drive);
    await newPhone.restoreBackup();
    expect(await newPhone.books.read(listLocalSources)).toEqual([]);
  });

  test.each([
    [0, false],
    [1, true],
  ])('of the backup at index %i leaves isPending %s', async (index, isPending) => {
    const app = await launchChangedPhone();
    await app.service.backUpNow();
    await app.restoreBackup(index);
    expect(await app.getStatus()).toMatchObject({ isPending });
  });

  test('leaves the scratch databases empty', async () => {
    const app = await launchChangedPhone();
    await app.restoreBackup();
    for (const fileName of ['snapshot.db', 'staging.db']) {
      expect(statSync(join(app.phone.directory, fileName)).size).toBeLessThanOrEqual(8192);
    }
  });
});

describe('the books are not replaced', () => {
  async function expectRefusal(app, failure) {
    const expectedTables = await readBusinessTables(app.books);
    await expectFailure(app.restoreBackup(), failure);
    expect(await readBusinessTables(app.books)).toEqual(expectedTables);
  }

  test.each([
    ['a flipped byte', 'ledger.enc', (bytes) => bytes.with(-20, bytes.at(-20) ^ 1), 'damaged'],
    ['a truncated file', 'ledger.enc', (bytes) => bytes.slice(0, -100), 'damaged'],
    ['an empty file', 'ledger.enc', () => new Uint8Array(), 'damaged'],
    ['a wrong key', 'key.bin', () => new Uint8Array(32), 'keyMissing'],
  ])('given %s', async (_, fileName, changeContent, failure) => {
    const app = await launchChangedPhone();
    const [file] = listDriveFiles(app.drive, fileName);
    file.content = changeContent(file.content);
    app.drive.reportsChecksums = false;
    await expectRefusal(app, failure);
  });

  test('by a dump that contains device settings', async () => {
    const app = await launchTradingPhone();
    const page = { table: 'deviceSetting', columns: ['key', 'value'], rowsJson: '[["lock","null"]]' };
    const dump = { createdAt: 0, schemaVersion: 1, pageCount: 1, readPage: async () => page };
    await expectFailure(app.service.restoreBooks({ createdAt: 0, openDump: async () => dump }), 'damaged');
  });

  test('by a dump that lacks a table', async () => {
    const app = await launchTradingPhone();
    const page = { table: 'item', columns: ['id'], rowsJson: '[]' };
    const dump = { createdAt: 0, schemaVersion: 1, pageCount: 1, readPage: async () => page };
    await expectFailure(app.service.restoreBooks({ createdAt: 0, openDump: async () => dump }), 'damaged');
  });

  test('if their copy cannot be written', async () => {
    const app = await launchChangedPhone();
    app.phone.backup.files.writeFile = () => Promise.reject(new Error('No space left on device'));

    await expect(app.restoreBackup()).rejects.toThrow('No space left');
    expect(await readBusinessTables(app.books)).toEqual(app.changedTables);
  });

  test('if they changed after their copy was made', async () => {
    const app = await launchChangedPhone();
    app.phone.backup.files.writeFile = () => app.sellFish();

    await expectFailure(app.restoreBackup(), 'booksChanged');
    expect(await app.getBalance(app.customerId)).toBe(1500);
  });
});

describe('a backup file', () => {
  let oldPhone;
  let file;
  beforeAll(async () => {
    oldPhone = await launchTradingPhone();
    file = await oldPhone.service.createBackupFile('sardine 2026');
  });

  test('restores with its password on a phone that never signed in', async () => {
    const newPhone = await launchApp();
    await newPhone.service.restoreBooks(await readBackupFile(crypto, file).unlock('sardine 2026'));
    expect(await readBusinessTables(newPhone.books)).toEqual(await readBusinessTables(oldPhone.books));
  });

  test('does not open with another password', async () => {
    expect(await readBackupFile(crypto, file).unlock('Sardine 2026')).toBeNull();
  });

  test.each([
    ['tooLarge', 'fileTooLarge'],
    ['failed', 'fileUnreadable'],
  ])('that the picker reports as %s fails with %s', async (status, failure) => {
    await expectFailure(pickBackupFile({ crypto, pickers: { pickFile: async () => ({ status }) } }), failure);
  });
});
