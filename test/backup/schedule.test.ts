import { updateBackupState } from '../../src/backup/backup-state';
import { reopenDay } from '../../src/books/closing/close-commands';
import { addDays, MS_PER_DAY } from '../../src/domain/date';
import { TODAY } from '../support/test-books';
import { launchApp, launchTradingPhone, listDriveFiles } from './backup-phone';

const DRIVE_FULL = { status: 403, reason: 'storageQuotaExceeded' };

/** With the synchronous test driver, a due backup starts within the microtasks that follow its trigger. */
async function waitUntilIdle({ service }) {
  do await new Promise((resolve) => setTimeout(resolve));
  while (service.getProgress('driveBackup'));
}

async function countBackups(app) {
  await waitUntilIdle(app);
  return listDriveFiles(app.drive).length;
}

/** A phone with a running schedule, one backup, and a sale made after it. */
async function launchPendingPhone() {
  const app = await launchTradingPhone();
  const stopSchedule = app.service.startSchedule();
  await waitUntilIdle(app);
  await app.sellFish();
  await waitUntilIdle(app);
  return { ...app, stopSchedule };
}

async function launchFailedPhone() {
  const app = await launchPendingPhone();
  app.drive.getFault = () => DRIVE_FULL;
  await app.service.backUpNow();
  await waitUntilIdle(app);
  app.drive.getFault = () => undefined;
  return app;
}

test('the first backup runs without being asked for', async () => {
  const app = await launchTradingPhone();
  app.service.startSchedule();
  expect(await countBackups(app)).toBe(1);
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
  await waitUntilIdle(app);
  app.phone.clock.advanceTime((23 / 24) * MS_PER_DAY);
  await app.closeDate(addDays(TODAY, 1));
  expect(await countBackups(app)).toBe(3);
});

test('closing a reopened day does not back up again', async () => {
  const app = await launchPendingPhone();
  await app.closeDate(TODAY);
  await waitUntilIdle(app);
  await app.books.write(reopenDay, { date: TODAY, reason: 'Missed an entry' });
  await app.closeDate(TODAY);
  expect(await countBackups(app)).toBe(2);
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
    await waitUntilIdle(app);
    expect(getAccessToken).toHaveBeenCalledTimes(1);
  });

  test('is not retried on each sale', async () => {
    const app = await launchFailedPhone();
    await app.sellFish();
    expect(await countBackups(app)).toBe(1);
  });
});
