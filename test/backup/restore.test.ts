import { getDriveContents } from '../../src/backup/restore/drive-sources';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { loadSampleBooks } from '../../dev/sample-books/load-sample-books';
import { listLocalSources } from '../../src/backup/restore/local-copies';
import { saveBusiness } from '../../src/books/business/business';
import { getNextNumber } from '../../src/books/business/sequences';
import { checkBooks } from '../../src/books/check/check-books';
import { defineDeviceSetting } from '../../src/books/device-settings';
import { listDraftScreens, saveDraftScreens } from '../../src/books/drafts';
import { storeColumnMapping } from '../../src/books/imports/import-history';
import { saveLicenceFile } from '../../src/books/licence/licence-store';
import { withSnapshot } from '../../src/books/snapshot/snapshot';
import { findInstalledLicence } from '../../src/licence/licensing';
import { createSignedLicence, LICENCE } from '../licence/support';
import {
  corruptRootPage,
  createBackupPhone,
  expectFailure,
  launchApp,
  launchChangedPhone,
  launchNewPhone,
  launchTradingPhone,
  listDriveFiles,
  readBusinessTables,
  readRecordTables,
  restoreOnNewPhone,
  startHangingBackup,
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

    const newPhone = await launchNewPhone(app.drive);
    await newPhone.restoreBackup();

    const expectedTables = await readBusinessTables(app.books);
    const pageCount = await withSnapshot(app.books, async (snapshot) => snapshot.pageCount);
    expect(pageCount).toBeGreaterThan(Object.keys(expectedTables).length);
    expect(await readBusinessTables(newPhone.books)).toEqual(expectedTables);
  });

  test('text that resembles JSON or a number, and an amount above 2^31, are unchanged', async () => {
    const app = await launchTradingPhone();
    for (const name of ['[1, 2]', 'null', '004417', '"ഹാർബർ" \\ 🐟'])
      await app.addCustomer(name, { notes: `${name}\n${name}` });
    await app.sellFish(30_000_000);
    await app.service.backUpNow();
    expect(await restoreOnNewPhone(app.drive)).toEqual(await readRecordTables(app.books));
  });

  test('a remembered column mapping is restored', async () => {
    const app = await launchTradingPhone();
    await app.books.write(storeColumnMapping, { sheetType: 'sales', headerKey: 'date,party' }, {});
    await app.service.backUpNow();
    expect(await restoreOnNewPhone(app.drive)).toMatchObject({ columnMapping: [{ sheetType: 'sales' }] });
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

    expect(await readRecordTables(app.books)).toEqual(app.backedUpTables);
    expect(await app.books.read(checkBooks)).toEqual([]);
  });

  test('leaves device settings unchanged', async () => {
    const app = await launchChangedPhone();
    await app.books.write(DEVICE_SECRET.setValue, 'pin-hash');
    await app.restoreBackup();
    expect(await app.books.read(DEVICE_SECRET.getValue)).toBe('pin-hash');
  });

  test('discards the drafts of forms', async () => {
    const app = await launchChangedPhone();
    await app.books.write(saveDraftScreens, [{ route: { key: 'form', name: 'NewSale' }, draft: {} }]);
    await app.restoreBackup();
    expect(await app.books.read(listDraftScreens)).toEqual([]);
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

    expect(await app.driver.query(`SELECT * FROM audit WHERE entity = 'backup'`)).toMatchObject([
      { at: backupCreatedAt + 5000, entity: 'backup', action: 'restore', after: JSON.stringify({ backupCreatedAt }) },
    ]);
  });

  test('can be undone from the copy on the phone, also after further restores', async () => {
    const app = await launchChangedPhone();
    for (let index = 0; index < 3; index++) await app.restoreBackup();
    await app.service.restoreBooks((await app.books.read(listLocalSources)).at(-1));
    expect(await readRecordTables(app.books)).toEqual(app.changedTables);
  });

  test('keeps no copy of a clean install', async () => {
    const newPhone = await launchNewPhone((await launchChangedPhone()).drive);
    await newPhone.restoreBackup();
    expect(await newPhone.books.read(listLocalSources)).toEqual([]);
  });

  test.each([0, 1])('of the backup at index %i leaves nothing to back up', async (index) => {
    const app = await launchChangedPhone();
    await app.service.backUpNow();
    await app.restoreBackup(index);
    expect(await app.getStatus()).toMatchObject({ isPending: false, isDue: false });
  });

  test('of an older backup is backed up once the books change', async () => {
    const app = await launchChangedPhone();
    await app.sellFish();
    await app.service.backUpNow();
    await app.restoreBackup(1);
    await app.sellFish();
    await app.service.backUpNow();
    expect(await restoreOnNewPhone(app.drive)).toEqual(await readRecordTables(app.books));
  });

  test('that is undone makes a backup due', async () => {
    const app = await launchChangedPhone();
    await app.restoreBackup();
    await app.undoRestore();
    expect(await app.getStatus()).toMatchObject({ isDue: true });
  });

  test('leaves a small write-ahead log', async () => {
    const app = await launchTradingPhone();
    await app.driver.query(`INSERT INTO logo VALUES (1, hex(zeroblob(4000000)), 1, 1)`);
    await app.service.backUpNow();
    await app.restoreBackup();
    expect(statSync(join(app.phone.directory, 'books.db-wal')).size).toBeLessThanOrEqual(4 * 2 ** 20);
  });

  test('leaves the scratch databases empty', async () => {
    const app = await launchChangedPhone();
    await app.restoreBackup();
    for (const fileName of ['snapshot.db', 'staging.db']) {
      expect(statSync(join(app.phone.directory, fileName)).size).toBeLessThanOrEqual(8192);
    }
  });
});

describe('the next bill number after a restore', () => {
  const getNextBillNumber = ({ books }) => books.read(getNextNumber, 'bill');

  test("is this phone's own, if that is higher", async () => {
    const app = await launchChangedPhone();
    await app.restoreBackup();
    expect(await getNextBillNumber(app)).toBe(3);
  });

  test("is this phone's own when its database is damaged", async () => {
    const app = await launchChangedPhone();
    await corruptRootPage(app, 'entry');
    const relaunchedApp = await launchApp(app.phone);
    await relaunchedApp.restoreBackup(0, ['copyImpossible']);
    expect(await getNextBillNumber(relaunchedApp)).toBe(3);
  });

  test("is the backup's for another business", async () => {
    const { drive } = await launchChangedPhone();
    const app = await launchNewPhone(drive);
    app.phone.clock.advanceTime(1000);
    await app.books.write(saveBusiness, { name: 'Other Fish' });
    await app.driver.query('UPDATE sequence SET nextNumber = 500');
    await app.restoreBackup();
    expect(await getNextBillNumber(app)).toBe(2);
  });
});

describe('the licence after a restore', () => {
  async function launchLicensedPhone(backedUpFile?: Uint8Array) {
    const { publicKey, file } = await createSignedLicence();
    const app = await launchTradingPhone();
    app.phone.security.licencePublicKey = publicKey;
    if (backedUpFile) await app.books.write(saveLicenceFile, backedUpFile);
    await app.service.backUpNow();
    await app.books.write(saveLicenceFile, file);
    return app;
  }

  test.each([
    ['none', undefined],
    ['an invalid one', new Uint8Array([1, 2, 3])],
  ])('stays when the backup has %s', async (_, backedUpFile) => {
    const app = await launchLicensedPhone(backedUpFile);
    await app.restoreBackup();
    expect(await app.books.read(findInstalledLicence, app.phone)).toMatchObject(LICENCE);
  });
});

describe('a one-sale phone that restores the real books and then undoes that', () => {
  async function launchRestoredPhone() {
    const oldPhone = await launchChangedPhone();
    await oldPhone.service.backUpNow();
    const app = await launchTradingPhone(oldPhone.drive);
    await app.restoreBackup();
    return app;
  }

  async function expectHold(app) {
    const expectedFiles = listDriveFiles(app.drive);
    await app.service.backUpNow();
    expect(await app.getStatus()).toMatchObject({ conflict: { summary: { saleCount: 2 } } });
    expect(listDriveFiles(app.drive)).toEqual(expectedFiles);
  }

  test('is on hold again', async () => {
    const app = await launchRestoredPhone();
    await app.undoRestore();
    await expectHold(app);
  });

  test('is on hold again even after it has backed up the real books itself', async () => {
    const app = await launchRestoredPhone();
    await app.service.backUpNow();
    await app.undoRestore();
    await expectHold(app);
  });
});

test.each([
  [0, true],
  [1, false],
])('after a restore has found the backup at index %i damaged, isDue is %s', async (index, isDue) => {
  const app = await launchChangedPhone();
  await app.service.backUpNow();
  listDriveFiles(app.drive)[index].content.fill(0, -8);
  await expectFailure(app.restoreBackup(index), 'damaged');
  await app.listBackups();
  expect(await app.getStatus()).toMatchObject({ isDue });
});

test('the screen stays on for as long as a restore runs', async () => {
  const app = await launchChangedPhone();
  const { keepAwake } = app.phone;
  const { sources } = await getDriveContents({ books: app.books, ports: app.phone });
  const statesDuringRequests = new Set();
  app.drive.getFault = () => void statesDuringRequests.add(keepAwake.isScreenKeptOn());
  await app.service.restoreBooks(sources[0], {});

  expect([...statesDuringRequests]).toEqual([true]);
  expect(keepAwake.isScreenKeptOn()).toBe(false);
});

test('a restore does not wait for a backup that hangs', async () => {
  const app = await launchChangedPhone();
  await app.restoreBackup();
  await startHangingBackup(app);
  await app.undoRestore();
  expect(await readRecordTables(app.books)).toEqual(app.changedTables);
});

describe('the books are not replaced', () => {
  async function expectRefusal(app, failure) {
    const expectedTables = await readRecordTables(app.books);
    await expectFailure(app.restoreBackup(), failure);
    expect(await readRecordTables(app.books)).toEqual(expectedTables);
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
    expect(await readRecordTables(app.books)).toEqual(app.changedTables);
  });

  test('if they changed between the confirmation and their copy', async () => {
    const app = await launchChangedPhone();
    const restore = app.service.restoreBooks((await app.listBackups())[0]);
    await app.sellFish();

    await expectFailure(restore, 'booksChanged');
    expect(await app.getBalance(app.customerId)).toBe(1500);
  });

  test.each(['waiting', 'downloading', 'checking', 'copying'])('by a restore cancelled while %s', async (step) => {
    const app = await launchChangedPhone();
    const controller = new AbortController();
    app.service.subscribeToProgress(() => app.service.getProgress('restore')?.step === step && controller.abort());

    await expectFailure(
      app.service.restoreBooks((await app.listBackups())[0], { signal: controller.signal }),
      'cancelled',
    );
    expect(await readRecordTables(app.books)).toEqual(app.changedTables);
    expect(app.phone.backup.files.contents.size).toBe(0);
  });

  test('if they changed after their copy was made', async () => {
    const app = await launchChangedPhone();
    app.phone.backup.files.writeFile = () => app.sellFish();

    await expectFailure(app.restoreBackup(), 'booksChanged');
    expect(await app.getBalance(app.customerId)).toBe(1500);
  });
});
