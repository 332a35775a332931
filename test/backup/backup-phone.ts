import { randomBytes } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildBackupHeadline } from '../../src/backup/backup-headline';
import { createBackupService } from '../../src/backup/backup-service';
import { getBackupOverview } from '../../src/backup/backup-status';
import { getDriveContents } from '../../src/backup/restore/drive-sources';
import { listLocalSources } from '../../src/backup/restore/local-copies';
import { type Books, BOOKS_FILE_NAME } from '../../src/books/books';
import { saveBusiness } from '../../src/books/business/business';
import { openBooksFile } from '../../src/books/snapshot/books-file';
import { getLocalDate, MS_PER_DAY } from '../../src/domain/date';
import { findInstalledLicence } from '../../src/licence/licensing';
import { createFakeBackupPorts } from '../fakes/backup-ports';
import { createFakeDrive, type FakeDrive } from '../fakes/drive/fake-drive';
import { createBookHelpers, TODAY } from '../support/test-books';
import { createTestPhone } from '../support/test-phone';
import { t } from '../support/translator';

/** A test phone that uses `drive`, cannot fetch while offline, and can quarantine its database. */
export function createBackupPhone(drive = createFakeDrive()) {
  const testPhone = createTestPhone();
  const phone = { ...testPhone, backup: createFakeBackupPorts(drive, testPhone.clock) };
  const quarantineDirectory = join(phone.directory, 'quarantine');
  const { fetch } = phone.backup;
  phone.backup.fetch = async (url, init) => {
    if (!(await phone.network.isOnline())) throw new TypeError('fetch failed');
    return fetch(url, init);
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

/**
 * Returns `phone` as a kill of the app would leave it now, with the journal of any open transaction, on a copy of its
 * Drive. The two then share nothing.
 */
export function clonePhone(phone: ReturnType<typeof createBackupPhone>) {
  const clone = createBackupPhone();
  const { drive, googleAuth } = clone.backup;
  cpSync(phone.directory, clone.directory, { recursive: true });
  for (const [id, file] of phone.backup.drive.files) drive.files.set(id, { ...file, content: file.content.slice() });
  drive.requestLog.push(...phone.backup.drive.requestLog);
  googleAuth.session = phone.backup.googleAuth.session && drive;
  clone.backup.getDeviceId = phone.backup.getDeviceId;
  return clone;
}

/** Opens the books and the backup service of `phone`, as a launch of the app does, but without the schedule. */
export async function launchApp(phone = createBackupPhone()) {
  const driver = await phone.openDatabase(BOOKS_FILE_NAME);
  const openDatabase = jest.fn(phone.openDatabase).mockResolvedValueOnce(driver);
  const booksFile = await openBooksFile({ ...phone, openDatabase });
  const { books } = booksFile;
  const service = createBackupService(booksFile, phone, (context) => findInstalledLicence(context, phone));
  const listBackups = async () => (await getDriveContents({ books, ports: phone })).sources;
  return {
    ...createBookHelpers(books),
    phone,
    driver,
    books,
    service,
    drive: phone.backup.drive,
    listBackups,
    getStatus: () => books.read(getBackupOverview),
    restoreBackup: async (index = 0, acceptedWarnings?) =>
      service.restoreBooks((await listBackups())[index], { acceptedWarnings }),
    undoRestore: async () => service.restoreBooks((await books.read(listLocalSources))[0]),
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

async function createChangedPhone() {
  const { phone, books, service, customerId, sellFish } = await launchTradingPhone();
  await service.backUpNow();
  const backedUpTables = await readRecordTables(books);
  await sellFish();
  const changedTables = await readRecordTables(books);
  await books.close();
  return { phone, customerId, backedUpTables, changedTables };
}

let changedPhoneTemplate: ReturnType<typeof createChangedPhone> | undefined;

/** A phone with one backup, and a second sale that the backup lacks. The tables are those of `readRecordTables`. */
export async function launchChangedPhone() {
  changedPhoneTemplate ??= createChangedPhone();
  const { phone, ...details } = await changedPhoneTemplate;
  const app = await launchApp(clonePhone(phone));
  return { ...app, ...details, sellFish: (rupees = 500) => app.addSale(details.customerId, TODAY, rupees) };
}

/** Makes one backup after each interval, given in days. */
export async function backUpAtIntervals({ phone, service }, intervals: number[]) {
  for (const dayCount of intervals) {
    phone.clock.advanceTime(dayCount * MS_PER_DAY);
    await service.backUpNow();
  }
}

/** Makes the archive at least `byteCount` bytes larger, since random bytes do not compress. */
export async function storeRandomLogo({ driver }, byteCount: number) {
  await driver.query('INSERT INTO logo VALUES (1, ?, 1, 1)', [randomBytes(byteCount).toString('base64')]);
}

/** Resolves once a backup is waiting for a response that never comes. Later requests work. */
export function startHangingBackup({ drive, service }) {
  return new Promise<void>((resolve) => {
    drive.getFault = () => {
      drive.getFault = () => undefined;
      resolve();
      return 'hang';
    };
    void service.backUpNow();
  });
}

export async function getStatusText({ phone, getStatus }) {
  const context = { isOnline: await phone.network.isOnline(), today: getLocalDate(phone.clock.getTime()) };
  const { title, subtitle } = buildBackupHeadline(t, await getStatus(), context);
  return `${title}: ${subtitle}`;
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

/** `readBusinessTables` without the next numbers, which a restore over the same business does not lower. */
export async function readRecordTables(books: Books) {
  const { sequence, audit, ...tables } = await readBusinessTables(books);
  return { ...tables, audit: audit.filter(({ after }) => !/"next(Bill|Receipt)Number"/.test(after)) };
}

/** Returns the records that a clean install gets from the backup at `index`, newest first. */
export async function restoreOnNewPhone(drive: FakeDrive, index = 0) {
  const newPhone = await launchNewPhone(drive);
  await newPhone.restoreBackup(index);
  const tables = await readRecordTables(newPhone.books);
  await newPhone.books.close();
  return tables;
}

export async function expectFailure(work: Promise<unknown>, failure: string) {
  await expect(work).rejects.toMatchObject({ failure });
}
