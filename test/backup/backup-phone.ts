import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createBackupService } from '../../src/backup/backup-service';
import { getBackupStatus } from '../../src/backup/backup-state';
import { listDriveSources } from '../../src/backup/restore/drive-sources';
import { type Books, BOOKS_FILE_NAME } from '../../src/books/books';
import { saveBusiness } from '../../src/books/business/business';
import { openBooksFile } from '../../src/books/snapshot/books-file';
import { createFakeBackupPorts } from '../fakes/backup-ports';
import { createFakeDrive, type FakeDrive } from '../fakes/drive/fake-drive';
import { createBookHelpers, TODAY } from '../support/test-books';
import { createTestPhone } from '../support/test-phone';

/** A test phone that uses `drive`, cannot fetch while offline, and can quarantine its database. */
export function createBackupPhone(drive = createFakeDrive()) {
  const phone = { ...createTestPhone(), backup: createFakeBackupPorts(drive) };
  const quarantineDirectory = join(phone.directory, 'quarantine');
  phone.backup.fetch = async (url, init) => {
    if (!(await phone.network.isOnline())) throw new TypeError('fetch failed');
    return drive.fetch(url, init);
  };
  phone.backup.quarantine = {
    hasDatabase: () => existsSync(quarantineDirectory),
    async addDatabase(fileName) {
      mkdirSync(quarantineDirectory);
      for (const name of readdirSync(phone.directory).filter((entry) => entry.startsWith(fileName))) {
        renameSync(join(phone.directory, name), join(quarantineDirectory, name));
      }
    },
  };
  return { ...phone, quarantineDirectory };
}

/** Opens the books and the backup service of `phone`, as a launch of the app does, but without the schedule. */
export async function launchApp(phone = createBackupPhone()) {
  const driver = await phone.openDatabase(BOOKS_FILE_NAME);
  const openDatabase = jest.fn(phone.openDatabase).mockResolvedValueOnce(driver);
  const booksFile = await openBooksFile({ ...phone, openDatabase });
  const { books } = booksFile;
  const service = createBackupService(booksFile, phone);
  const listBackups = () => listDriveSources({ books, ports: phone });
  return {
    ...createBookHelpers(books),
    phone,
    driver,
    books,
    service,
    drive: phone.backup.drive,
    listBackups,
    getStatus: () => books.read(getBackupStatus),
    restoreBackup: async (index = 0, acceptedWarnings?) =>
      service.restoreBooks((await listBackups())[index], acceptedWarnings),
  };
}

/** A clean install, signed in to `drive`. */
export async function launchNewPhone(drive?: FakeDrive) {
  const app = await launchApp(createBackupPhone(drive));
  await app.service.connectDrive();
  return app;
}

/** A phone that is signed in to `drive`, with one customer and one sale, and no backup yet. */
export async function launchTradingPhone(drive?: FakeDrive) {
  const app = await launchNewPhone(drive);
  await app.books.write(saveBusiness, { name: 'Harbour Fresh Fish' });
  const customerId = await app.addCustomer();
  const sellFish = (rupees = 500) => app.addSale(customerId, TODAY, rupees);
  await sellFish();
  return { ...app, customerId, sellFish };
}

/** A phone with one backup, and a second sale that the backup lacks. */
export async function launchChangedPhone() {
  const app = await launchTradingPhone();
  await app.service.backUpNow();
  const backedUpTables = await readBusinessTables(app.books);
  await app.sellFish();
  return { ...app, backedUpTables, changedTables: await readBusinessTables(app.books) };
}

/** Closes the books and overwrites the root page of a table or index. Returns the content of the damaged file. */
export async function corruptRootPage({ phone, books, driver }, objectName: string) {
  const [{ rootpage }] = await driver.query('SELECT rootpage FROM sqlite_schema WHERE name = ?', [objectName]);
  const [{ page_size: pageSize }] = await driver.query('PRAGMA page_size');
  await driver.query('PRAGMA journal_mode = DELETE');
  await books.close();
  const path = join(phone.directory, BOOKS_FILE_NAME);
  const content = readFileSync(path).fill(0xff, (rootpage - 1) * pageSize, rootpage * pageSize);
  writeFileSync(path, content);
  return content;
}

/** Newest first. */
export function listDriveFiles(drive: FakeDrive, name = 'ledger.enc') {
  const files = [...drive.files.values()].filter((file) => file.name === name);
  return files.sort((first, second) => second.modifiedTime.localeCompare(first.modifiedTime));
}

/** Reads every table but `deviceSetting`, without the code under test. Leaves out the audit entries of restores. */
export function readBusinessTables(books: Books) {
  return books.read(async ({ driver }) => {
    const tables: Record<string, object[]> = {};
    for (const { name } of await driver.query(`SELECT name FROM sqlite_schema WHERE type = 'table'`)) {
      const rows = await driver.query(`SELECT * FROM main.${name}`);
      if (name !== 'deviceSetting') tables[name] = rows.filter((row) => row.action !== 'restore');
    }
    return tables;
  });
}

/** Returns the tables that a clean install gets from the backup at `index`, newest first. */
export async function restoreOnNewPhone(drive: FakeDrive, index = 0) {
  const newPhone = await launchNewPhone(drive);
  await newPhone.restoreBackup(index);
  const tables = await readBusinessTables(newPhone.books);
  await newPhone.books.close();
  return tables;
}

export async function expectFailure(work: Promise<unknown>, failure: string) {
  await expect(work).rejects.toMatchObject({ failure });
}
