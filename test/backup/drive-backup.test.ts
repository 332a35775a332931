import { getLocalDate, MS_PER_DAY } from '../../src/domain/date';
import { TODAY } from '../support/test-books';
import {
  expectFailure,
  launchNewPhone,
  launchTradingPhone,
  listDriveFiles,
  readBusinessTables,
  restoreOnNewPhone,
} from './backup-phone';

/** Makes one backup after each interval, given in days. */
async function backUpAtIntervals(app, intervals) {
  for (const dayCount of intervals) {
    app.phone.clock.advanceTime(dayCount * MS_PER_DAY);
    await app.service.backUpNow();
  }
}

function listBackupDays(drive) {
  return listDriveFiles(drive).map((file) => Number(getLocalDate(Number(file.appProperties.createdAt)).slice(-2)));
}

describe('rotation', () => {
  test('the eighth daily backup replaces the oldest file', async () => {
    const app = await launchTradingPhone();
    await backUpAtIntervals(app, [0, 1, 1, 1, 1, 1, 1]);
    const oldestId = listDriveFiles(app.drive).at(-1).id;
    await backUpAtIntervals(app, [1]);

    expect(listBackupDays(app.drive)).toEqual([17, 16, 15, 14, 13, 12, 11]);
    expect(listDriveFiles(app.drive)[0].id).toBe(oldestId);
  });

  test('a backup with a newer one from the same day is replaced before the oldest', async () => {
    const app = await launchTradingPhone();
    await backUpAtIntervals(app, [0, 1, 1, 0, 1, 1, 1, 1]);
    expect(listBackupDays(app.drive)).toEqual([16, 15, 14, 13, 12, 11, 10]);
  });

  test('many backups on one day leave five earlier days', async () => {
    const app = await launchTradingPhone();
    await backUpAtIntervals(app, [0, 1, 1, 1, 1, 1, 1, ...Array(9).fill(0)]);
    expect(listBackupDays(app.drive)).toEqual([16, 16, 15, 14, 13, 12, 11]);
  });
});

describe('the key', () => {
  test('is created once and never rewritten', async () => {
    const app = await launchTradingPhone();
    await app.service.backUpNow();
    const [keyFile] = listDriveFiles(app.drive, 'key.bin');
    await backUpAtIntervals(app, Array(8).fill(1));
    expect(listDriveFiles(app.drive, 'key.bin')).toEqual([keyFile]);
  });

  test('is not used if it reads back changed', async () => {
    const app = await launchTradingPhone();
    app.drive.corruptsUploads = true;
    await app.service.backUpNow();

    expect(await app.getStatus()).toMatchObject({ failure: 'checksumMismatch' });
    expect(listDriveFiles(app.drive)).toEqual([]);
  });

  test('is created again after the app folder was cleared', async () => {
    const app = await launchTradingPhone();
    await app.service.backUpNow();
    app.drive.files.clear();
    await app.service.backUpNow();
    expect(await restoreOnNewPhone(app.drive)).toEqual(await readBusinessTables(app.books));
  });
});

describe.each([true, false])('with reportsChecksums = %s', (reportsChecksums) => {
  test('a verified upload counts as a backup', async () => {
    const app = await launchTradingPhone();
    app.drive.reportsChecksums = reportsChecksums;
    await app.service.backUpNow();
    expect(await app.getStatus()).toMatchObject({ failure: null, isPending: false });
  });

  test('corrupted uploads neither count nor replace the last good backup', async () => {
    const app = await launchTradingPhone();
    app.drive.reportsChecksums = reportsChecksums;
    await app.service.backUpNow();
    const expectedTables = await readBusinessTables(app.books);
    await app.sellFish();
    app.drive.corruptsUploads = true;
    await backUpAtIntervals(app, Array(9).fill(1));

    expect(await app.getStatus()).toMatchObject({ failure: 'checksumMismatch', isPending: true });
    expect(await restoreOnNewPhone(app.drive, 6)).toEqual(expectedTables);
  });
});

test('a full Drive fails the backup and keeps the last good one', async () => {
  const app = await launchTradingPhone();
  await app.service.backUpNow();
  const expectedTables = await readBusinessTables(app.books);
  await app.sellFish();
  app.drive.quotaBytes = listDriveFiles(app.drive)[0].content.length + 100;
  await app.service.backUpNow();

  expect(await app.getStatus()).toMatchObject({ failure: 'driveFull', isPending: true, isDue: true });
  expect(await restoreOnNewPhone(app.drive)).toEqual(expectedTables);
});

test.each(['checking', 'encrypting'])(
  'a sale made while %s is saved at once and left for the next backup',
  async (step) => {
    const app = await launchTradingPhone();
    const expectedTables = await readBusinessTables(app.books);
    let stepAfterSale;
    app.service.subscribeToProgress(() => {
      const getProgress = () => app.service.getProgress('driveBackup');
      if (getProgress()?.step === step && getProgress().fraction > 0) {
        stepAfterSale ??= app.sellFish().then(() => getProgress().step);
      }
    });
    await app.service.backUpNow();

    expect(await stepAfterSale).toBe(step);
    expect(await restoreOnNewPhone(app.drive)).toEqual(expectedTables);
    expect(await app.getStatus()).toMatchObject({ failure: null, isPending: true });
  },
);

describe('two phones', () => {
  async function createConflict() {
    const oldPhone = await launchTradingPhone();
    await oldPhone.sellFish();
    await oldPhone.service.backUpNow();
    const oldFiles = [...oldPhone.drive.files.values()];
    const newPhone = await launchTradingPhone(oldPhone.drive);
    await newPhone.closeDate(TODAY);
    await newPhone.service.backUpNow();
    return { oldPhone, newPhone, oldFiles, drive: oldPhone.drive, conflict: (await newPhone.getStatus()).conflict };
  }

  test("a new phone uploads nothing while the newest backup is another phone's", async () => {
    const { drive, oldFiles, conflict } = await createConflict();
    expect([...drive.files.values()]).toEqual(oldFiles);
    expect(conflict.summary).toEqual({ customerCount: 1, saleCount: 2, paymentCount: 0, lastEntryDate: TODAY });
  });

  test("a phone that keeps its own books never replaces the other phone's files", async () => {
    const { newPhone, drive, oldFiles, conflict } = await createConflict();
    await newPhone.service.keepLocalBooks(conflict.checksum);
    await backUpAtIntervals(newPhone, Array(9).fill(1));

    expect(listDriveFiles(drive)).toHaveLength(8);
    expect(oldFiles.map(({ id }) => drive.files.get(id))).toEqual(oldFiles);
  });

  test('a choice does not cover a backup that the owner has not seen', async () => {
    const { oldPhone, newPhone, conflict } = await createConflict();
    await oldPhone.sellFish();
    await oldPhone.service.backUpNow();
    await newPhone.service.keepLocalBooks(conflict.checksum);
    expect(await newPhone.getStatus()).toMatchObject({ lastBackup: null, conflict: { summary: { saleCount: 3 } } });
  });

  test('a phone that restored the newest backup may upload', async () => {
    const { newPhone, drive } = await createConflict();
    await newPhone.restoreBackup();
    await newPhone.service.backUpNow();
    expect(listDriveFiles(drive)).toHaveLength(2);
  });

  test('the old phone stops once the new one has uploaded, even if its clock is ahead', async () => {
    const { oldPhone, newPhone } = await createConflict();
    await backUpAtIntervals(oldPhone, [30]);
    await newPhone.restoreBackup();
    await newPhone.service.backUpNow();
    await oldPhone.service.backUpNow();
    expect((await oldPhone.getStatus()).conflict).not.toBeNull();
  });

  test('racing first backups create two keys, and both restore', async () => {
    const first = await launchTradingPhone();
    const second = await launchTradingPhone(first.drive);
    await second.sellFish();
    await Promise.all([first.service.backUpNow(), second.service.backUpNow()]);
    const restoredTables = [await restoreOnNewPhone(first.drive, 0), await restoreOnNewPhone(first.drive, 1)];

    expect(listDriveFiles(first.drive, 'key.bin')).toHaveLength(2);
    expect(restoredTables).toContainEqual(await readBusinessTables(first.books));
    expect(restoredTables).toContainEqual(await readBusinessTables(second.books));
  });

  test("a backup without properties counts as another phone's", async () => {
    const app = await launchTradingPhone();
    await app.service.backUpNow();
    delete listDriveFiles(app.drive)[0].appProperties;
    await app.service.backUpNow();
    expect((await app.getStatus()).conflict).not.toBeNull();
  });
});

describe('the account', () => {
  test('nothing is uploaded before onboarding', async () => {
    const app = await launchNewPhone();
    await app.service.backUpNow();
    expect(app.drive.files.size).toBe(0);
  });

  test('signing in to another account makes a backup due', async () => {
    const app = await launchTradingPhone();
    await app.service.backUpNow();
    app.drive.user = { permissionId: '2002' };
    await app.service.connectDrive();
    expect(await app.getStatus()).toMatchObject({ lastBackup: null, isDue: true });
  });

  test('a sign-in without Drive access leaves the phone signed out', async () => {
    const app = await launchTradingPhone();
    app.drive.getFault = () => ({ status: 403, reason: 'insufficientPermissions' });

    await expectFailure(app.service.connectDrive(), 'scopeNotGranted');
    expect(await app.getStatus()).toMatchObject({ isSignedIn: false });
    expect(app.phone.backup.googleAuth.isSignedIn).toBe(false);
  });

  test('signing in again makes a backup due, because Drive may have been emptied', async () => {
    const app = await launchTradingPhone();
    await app.service.backUpNow();
    app.drive.files.clear();
    await app.service.connectDrive();
    expect(await app.getStatus()).toMatchObject({ isPending: true, isDue: true });
  });

  test('a cancelled sign-in changes nothing', async () => {
    const app = await launchTradingPhone();
    await app.service.disconnectDrive();
    app.phone.backup.googleAuth.signInResult = 'cancelled';
    await app.service.connectDrive();
    expect(await app.getStatus()).toMatchObject({ isSignedIn: false, failure: null });
  });
});
