import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readBackupFile } from '../../src/backup/backup-file';
import { getDriveContents } from '../../src/backup/restore/drive-sources';
import { listLocalSources } from '../../src/backup/restore/local-copies';
import { BOOKS_FILE_NAME } from '../../src/books/books';
import { saveBusiness } from '../../src/books/business/business';
import { checkBooks } from '../../src/books/check/check-books';
import { defineDeviceSetting } from '../../src/books/device-settings';
import {
  backUpAtIntervals,
  corruptRootPage,
  expectFailure,
  launchApp,
  launchChangedPhone,
  launchNewPhone,
  listDriveFiles,
  readRecordTables,
  restoreOnNewPhone,
} from './backup-phone';

const DEVICE_SECRET = defineDeviceSetting('secret', '');

describe('books that fail the recount', () => {
  async function launchInconsistentPhone() {
    const app = await launchChangedPhone();
    await app.driver.query('UPDATE customer SET balance = balance + 1');
    await app.service.backUpNow();
    return app;
  }

  test('are backed up and marked as inconsistent', async () => {
    const app = await launchInconsistentPhone();
    expect(await app.getStatus()).toMatchObject({ isPending: false, lastBackup: { isConsistent: false } });
  });

  test('are not restored before the owner accepts the warning', async () => {
    const app = await launchInconsistentPhone();
    await app.restoreBackup(1);

    await expectFailure(app.restoreBackup(), 'inconsistent');
    expect(await readRecordTables(app.books)).toEqual(app.backedUpTables);
  });

  test('are restored exactly once the owner accepts the warning', async () => {
    const app = await launchInconsistentPhone();
    const newPhone = await launchNewPhone(app.drive);
    await newPhone.restoreBackup(0, ['inconsistent']);
    expect(await readRecordTables(newPhone.books)).toEqual(await readRecordTables(app.books));
  });

  test('never rotate out the newest consistent backup', async () => {
    const app = await launchInconsistentPhone();
    await backUpAtIntervals(app, Array(4).fill(0));
    expect(await restoreOnNewPhone(app.drive, 2)).toEqual(app.backedUpTables);
  });
});

test('books with a row that a restore would reject are not uploaded', async () => {
  const app = await launchChangedPhone();
  await app.driver.query('PRAGMA ignore_check_constraints = ON');
  await app.driver.query('UPDATE customer SET creditDays = -1');
  await app.service.backUpNow();

  expect(await app.getStatus()).toMatchObject({ failure: 'booksDamaged', isPending: true });
  expect(listDriveFiles(app.drive)).toHaveLength(1);
});

describe('a database with a corrupt page', () => {
  async function launchCorruptPhone(objectName = 'entry') {
    const app = await launchChangedPhone();
    await app.books.write(DEVICE_SECRET.setValue, 'pin-hash');
    const damagedContent = await corruptRootPage(app, objectName);
    return { ...app, ...(await launchApp(app.phone)), damagedContent };
  }

  test('fails its backup as damaged', async () => {
    const app = await launchCorruptPhone();
    await app.service.backUpNow();
    expect(await app.getStatus()).toMatchObject({ failure: 'booksDamaged' });
  });

  test('stays in place until the owner accepts that it cannot be copied', async () => {
    const app = await launchCorruptPhone();
    await expectFailure(app.restoreBackup(), 'copyImpossible');
    expect(app.phone.backup.quarantine.hasDatabase()).toBe(false);
  });

  test('stays in place if the backup is damaged', async () => {
    const app = await launchCorruptPhone();
    listDriveFiles(app.drive)[0].content.fill(0, -8);
    await expectFailure(app.restoreBackup(0, ['copyImpossible']), 'damaged');
    expect(app.phone.backup.quarantine.hasDatabase()).toBe(false);
  });

  test.each(['entry', 'audit', 'customer', 'entry_date'])('in %s is replaced by a restore', async (objectName) => {
    const app = await launchCorruptPhone(objectName);
    await app.restoreBackup(0, ['copyImpossible']);

    expect(await readRecordTables(app.books)).toEqual(app.backedUpTables);
    expect(await app.books.read(checkBooks)).toEqual([]);
  });

  test('is kept in quarantine by a restore', async () => {
    const app = await launchCorruptPhone();
    await app.restoreBackup(0, ['copyImpossible']);

    // Opening a database updates its 100-byte header.
    const content = readFileSync(join(app.phone.quarantineDirectory, BOOKS_FILE_NAME));
    expect(content.subarray(100).equals(app.damagedContent.subarray(100))).toBe(true);
  });

  test('passes its device settings on to the restored database', async () => {
    const app = await launchCorruptPhone();
    await app.restoreBackup(0, ['copyImpossible']);
    expect(await app.books.read(DEVICE_SECRET.getValue)).toBe('pin-hash');
  });

  test('that rejects every write still lists the backups on Drive', async () => {
    const { books, phone } = await launchCorruptPhone();
    const write = () => Promise.reject(new Error('database disk image is malformed'));
    expect((await getDriveContents({ books: { ...books, write }, ports: phone })).sources).toHaveLength(1);
  });

  test('stays open if it cannot be moved', async () => {
    const app = await launchCorruptPhone();
    app.phone.backup.quarantine.addDatabase = () => Promise.reject(new Error('No space left on device'));

    await expect(app.restoreBackup(0, ['copyImpossible'])).rejects.toThrow('No space left');
    expect(await app.books.read(DEVICE_SECRET.getValue)).toBe('pin-hash');
  });

  test.each(['entry_date', 'customer_name'])('in the index %s loses no entry', async (objectName) => {
    const app = await launchCorruptPhone(objectName);
    await app.service.backUpNow();
    await app.restoreBackup();
    expect(await readRecordTables(app.books)).toEqual(app.changedTables);
  });
});

describe.each(['snapshot.db', 'staging.db'])('a corrupt %s', (fileName) => {
  async function launchWithCorruptFile() {
    const app = await launchChangedPhone();
    writeFileSync(join(app.phone.directory, fileName), 'not a database '.repeat(100));
    return app;
  }

  test('does not prevent a backup', async () => {
    const app = await launchWithCorruptFile();
    await app.service.backUpNow();
    expect(await app.getStatus()).toMatchObject({ failure: null, isPending: false });
  });

  test('does not prevent a restore', async () => {
    const app = await launchWithCorruptFile();
    await app.restoreBackup();
    expect(await readRecordTables(app.books)).toEqual(app.backedUpTables);
  });
});

describe('after a database that does not open is quarantined, earlier local copies', () => {
  async function launchQuarantinedPhone() {
    const app = await launchChangedPhone();
    await app.restoreBackup();
    await corruptRootPage(app, 'deviceSetting');
    await app.phone.backup.quarantine.addDatabase(BOOKS_FILE_NAME);
    return { ...app, ...(await launchApp(app.phone)) };
  }

  test('can be restored once a backup of the same business is', async () => {
    const app = await launchQuarantinedPhone();
    await app.service.connectDrive();
    await app.restoreBackup();

    await app.service.restoreBooks((await app.books.read(listLocalSources))[0]);
    expect(await readRecordTables(app.books)).toEqual(app.changedTables);
  });

  test('are not offered to someone who restores another business', async () => {
    const otherPhone = await launchNewPhone();
    otherPhone.phone.clock.advanceTime(1000);
    await otherPhone.books.write(saveBusiness, { name: 'Other Fish' });
    const file = await otherPhone.service.createBackupFile('sardine 2026');

    const app = await launchQuarantinedPhone();
    await app.service.restoreBooks(await readBackupFile(crypto, file).unlock('sardine 2026'));
    expect(await app.books.read(listLocalSources)).toEqual([]);
  });
});
