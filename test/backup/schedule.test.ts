import { buildBankLayout } from './bank-layout';
import { saveAuditedMapping } from '../../src/importing/columns/saved-mappings';
import { updateBackupState } from '../../src/backup/backup-state';
import { reopenDay } from '../../src/books/closing/close-commands';
import { addDays, MS_PER_DAY } from '../../src/domain/date';
import { TODAY } from '../support/test-books';
import {
  getStatusText,
  launchApp,
  launchChangedPhone,
  launchTradingPhone,
  listDriveFiles,
  readRecordTables,
  restoreOnNewPhone,
  startHangingBackup,
} from './backup-phone';

const MS_PER_MINUTE = 60_000;
const DRIVE_FULL = { status: 403, reason: 'storageQuotaExceeded' };

async function countBackups(app) {
  await app.service.waitUntilIdle();
  const uploads = app.drive.requestLog.filter((requestLine) => requestLine.includes(' /upload/'));
  return uploads.length - listDriveFiles(app.drive, 'key.bin').length;
}

/** A phone with a running schedule, one backup, and a sale made after it. */
async function launchPendingPhone() {
  const app = await launchChangedPhone();
  const stopSchedule = app.service.startSchedule();
  await app.service.waitUntilIdle();
  return { ...app, stopSchedule };
}

async function launchFailedPhone() {
  const app = await launchPendingPhone();
  app.drive.getFault = () => DRIVE_FULL;
  await app.service.backUpNow();
  await app.service.waitUntilIdle();
  app.drive.getFault = () => undefined;
  return app;
}

test('the first backup runs without being asked for', async () => {
  const app = await launchTradingPhone();
  app.service.startSchedule();
  expect(await countBackups(app)).toBe(1);
});

test.each([
  ['new', 'Zorvu', true],
  ['repeated', 'Quilb', false],
])('saving a %s bank mapping for the column %s sets isPending to %s', async (_, creditHeader, isPending) => {
  const app = await launchTradingPhone();
  await app.books.write(saveAuditedMapping, await buildBankLayout('Quilb'));
  await app.service.backUpNow();
  await app.books.write(saveAuditedMapping, await buildBankLayout(creditHeader));
  expect(await app.getStatus()).toMatchObject({ isPending });
});

test('a change is pending but not due', async () => {
  const app = await launchPendingPhone();
  expect(await app.getStatus()).toMatchObject({ isPending: true, isDue: false });
});

test.each([
  [MS_PER_DAY - 1, 1],
  [MS_PER_DAY, 2],
  [-2 * MS_PER_DAY, 2],
])('a resume %i ms after the last backup leaves %i backups', async (elapsedMs, expectedCount) => {
  const app = await launchPendingPhone();
  app.phone.clock.setTime(app.phone.clock.getTime() + elapsedMs);
  app.phone.lifecycle.emitState('active');
  expect(await countBackups(app)).toBe(expectedCount);
});

test('unchanged books are not backed up again', async () => {
  const app = await launchPendingPhone();
  await app.service.backUpNow();
  app.phone.clock.advanceTime(3 * MS_PER_DAY);
  app.phone.lifecycle.emitState('active');
  expect(await countBackups(app)).toBe(2);
});

test('closes 23 hours apart each back up', async () => {
  const app = await launchPendingPhone();
  await app.closeDate(TODAY);
  await app.service.waitUntilIdle();
  app.phone.clock.advanceTime((23 / 24) * MS_PER_DAY);
  await app.closeDate(addDays(TODAY, 1));
  expect(await countBackups(app)).toBe(3);
});

test('closing a reopened day backs up again', async () => {
  const app = await launchPendingPhone();
  await app.closeDate(TODAY);
  await app.service.waitUntilIdle();
  await app.books.write(reopenDay, { date: TODAY, reason: 'Missed an entry' });
  await app.sellFish();
  await app.closeDate(TODAY);
  expect(await countBackups(app)).toBe(3);
});

test('a close does not back up when automatic backup is off', async () => {
  const app = await launchPendingPhone();
  await app.books.write(updateBackupState, { isAutomatic: false });
  await app.closeDate(TODAY);
  expect(await countBackups(app)).toBe(1);
});

test('a close does not back up after signing out', async () => {
  const app = await launchPendingPhone();
  await app.service.disconnectDrive();
  await app.closeDate(TODAY);
  expect(await countBackups(app)).toBe(1);
});

describe.each([
  ['a close', (app) => app.closeDate(TODAY)],
  ['Back up now', (app) => app.service.backUpNow()],
])('%s while offline', (_, trigger) => {
  async function launchOfflinePhone() {
    const app = await launchPendingPhone();
    app.phone.network.setOnline(false);
    await trigger(app);
    expect(await countBackups(app)).toBe(1);
    return app;
  }

  test('backs up on reconnection', async () => {
    const app = await launchOfflinePhone();
    app.phone.network.setOnline(true);
    expect(await countBackups(app)).toBe(2);
  });

  test('backs up on the next launch', async () => {
    const app = await launchOfflinePhone();
    app.stopSchedule();
    await app.books.close();
    app.phone.network.setOnline(true);

    const relaunchedApp = await launchApp(app.phone);
    relaunchedApp.service.startSchedule();
    expect(await countBackups(relaunchedApp)).toBe(2);
  });
});

test('a change is backed up after 24 hours with the app left open', async () => {
  const app = await launchPendingPhone();
  app.phone.clock.advanceTime(MS_PER_DAY);
  expect(await countBackups(app)).toBe(2);
});

describe('a sale made offline', () => {
  async function sellOffline(app) {
    app.phone.network.setOnline(false);
    await app.sellFish();
    await app.service.waitUntilIdle();
  }

  async function reconnect(app) {
    app.phone.network.setOnline(true);
    await app.service.waitUntilIdle();
  }

  /** A phone that reconnected and backed up at 10:00, and has sold offline again at 10:20. */
  async function launchAfterReconnection() {
    const app = await launchPendingPhone();
    await sellOffline(app);
    await reconnect(app);
    app.phone.clock.advanceTime(20 * MS_PER_MINUTE);
    await sellOffline(app);
    return app;
  }

  test('is promised a backup when online', async () => {
    const app = await launchPendingPhone();
    await sellOffline(app);
    expect(await getStatusText(app)).toBe('Backup pending: Will back up when online');
  });

  test('is backed up on reconnection', async () => {
    const app = await launchPendingPhone();
    await sellOffline(app);
    await reconnect(app);
    expect(await restoreOnNewPhone(app.drive)).toEqual(await readRecordTables(app.books));
  });

  test('is backed up on a reconnection that comes before an earlier backup has finished', async () => {
    const app = await launchPendingPhone();
    app.drive.onFileSaved = async () => {
      app.drive.onFileSaved = undefined;
      app.phone.network.setOnline(false);
      await app.sellFish();
      app.phone.network.setOnline(true);
    };
    await app.service.backUpNow();
    await app.service.waitUntilIdle();
    expect(await restoreOnNewPhone(app.drive)).toEqual(await readRecordTables(app.books));
  });

  test('is backed up on the next launch', async () => {
    const app = await launchPendingPhone();
    await sellOffline(app);
    app.stopSchedule();
    await app.books.close();
    app.phone.network.setOnline(true);

    const relaunchedApp = await launchApp(app.phone);
    relaunchedApp.service.startSchedule();
    expect(await countBackups(relaunchedApp)).toBe(2);
  });

  test('is not backed up when automatic backup is off', async () => {
    const app = await launchPendingPhone();
    await app.books.write(updateBackupState, { isAutomatic: false });
    await sellOffline(app);
    await reconnect(app);
    expect(await countBackups(app)).toBe(1);
  });

  test('within an hour of the last such backup is promised a time', async () => {
    const app = await launchAfterReconnection();
    expect(await getStatusText(app)).toBe('Backup pending: Will back up when online, after 11:00 am');
  });

  test.each([
    [39, 2],
    [40, 3],
  ])('%i minutes after a reconnection within that hour leaves %i backups', async (minuteCount, expectedCount) => {
    const app = await launchAfterReconnection();
    await reconnect(app);
    app.phone.clock.advanceTime(minuteCount * MS_PER_MINUTE);
    expect(await countBackups(app)).toBe(expectedCount);
  });
});

describe('with unchanged books', () => {
  async function launchBackedUpPhone() {
    const app = await launchTradingPhone();
    app.service.startSchedule();
    await app.service.waitUntilIdle();
    return app;
  }

  async function resumeAfterDays(app, dayCount) {
    app.phone.clock.advanceTime(dayCount * MS_PER_DAY);
    app.phone.lifecycle.emitState('active');
    await app.service.waitUntilIdle();
  }

  test.each([
    [6, 0],
    [7, 1],
  ])('a resume %i days after Drive was emptied leaves %i backups on it', async (dayCount, expectedCount) => {
    const app = await launchBackedUpPhone();
    app.drive.files.clear();
    await resumeAfterDays(app, dayCount);
    expect(listDriveFiles(app.drive)).toHaveLength(expectedCount);
  });

  test('the weekly check uploads nothing to a Drive that has the backup', async () => {
    const app = await launchBackedUpPhone();
    await resumeAfterDays(app, 7);
    expect(await countBackups(app)).toBe(1);
  });

  test('the weekly check reports a revoked sign-in', async () => {
    const app = await launchBackedUpPhone();
    app.phone.backup.googleAuth.session = null;
    await resumeAfterDays(app, 7);
    expect(await app.getStatus()).toMatchObject({ failure: 'signInRequired' });
  });

  test('a weekly check that cannot reach Drive is not a failed backup', async () => {
    const app = await launchBackedUpPhone();
    app.drive.getFault = () => 'requestLost';
    await resumeAfterDays(app, 7);
    expect(await app.getStatus()).toMatchObject({ failure: null, isCheckDue: true });
  });

  test.each(['ledger.enc', 'key.bin'])('a listing without %s makes a backup due at once', async (fileName) => {
    const app = await launchTradingPhone();
    await app.service.backUpNow();
    app.drive.files.delete(listDriveFiles(app.drive, fileName)[0].id);
    await app.listBackups();
    expect(await app.getStatus()).toMatchObject({ lastBackup: null, isPending: true, isDue: true });
  });
});

describe('suspending uploads', () => {
  test('keeps a due backup from running', async () => {
    const app = await launchPendingPhone();
    app.service.suspendUploads();
    await app.closeDate(TODAY);
    expect(await countBackups(app)).toBe(1);
  });

  test('stops a running backup, which runs again afterwards', async () => {
    const app = await launchPendingPhone();
    await startHangingBackup(app);
    app.service.suspendUploads()();
    expect(await countBackups(app)).toBe(2);
  });
});

describe('a failed backup', () => {
  test.each([
    ['resume', (app) => app.phone.lifecycle.emitState('active')],
    ['reconnection', (app) => app.phone.network.setOnline(true)],
    ['close', (app) => app.closeDate(TODAY)],
    ['sign-in', (app) => app.service.connectDrive()],
  ])('is retried on the next %s', async (_, trigger) => {
    const app = await launchFailedPhone();
    await trigger(app);

    expect(await countBackups(app)).toBe(2);
    expect(await app.getStatus()).toMatchObject({ failure: null });
  });

  test('is not retried by the resume that follows a dismissed consent screen', async () => {
    const app = await launchPendingPhone();
    const getAccessToken = jest.fn().mockRejectedValue(new Error('Authorization was cancelled'));
    app.phone.backup.googleAuth.getAccessToken = getAccessToken;
    await app.service.backUpNow();
    app.phone.lifecycle.emitState('active');
    await app.service.waitUntilIdle();
    expect(getAccessToken).toHaveBeenCalledTimes(1);
  });

  test('is not retried on each sale', async () => {
    const app = await launchFailedPhone();
    await app.sellFish();
    expect(await countBackups(app)).toBe(1);
  });
});
