import { cpSync } from 'node:fs';
import { listLocalSources } from '../../src/backup/restore/local-copies';
import {
  createBackupPhone,
  launchApp,
  launchChangedPhone,
  launchTradingPhone,
  listDriveFiles,
  readRecordTables,
  restoreOnNewPhone,
  storeRandomLogo,
} from './backup-phone';

const FAULTS = ['requestLost', 'responseLost'];

/** Fails every request after the first `successCount`, so that a retry cannot hide it. Returns whether any failed. */
async function runWithFault(drive, successCount, fault, work) {
  let requestCount = 0;
  drive.getFault = () => (++requestCount > successCount ? fault : undefined);
  await Promise.allSettled([work()]);
  drive.getFault = () => undefined;
  return requestCount > successCount;
}

describe.each(FAULTS)('with %j at each request in turn', (fault) => {
  test.each([
    ['the first backup', 0, 0],
    ['a backup to a new file', 1, 0],
    ['a backup that replaces a file', 2, 0],
    ['a resumable backup that replaces a file', 2, 300_000],
  ])('%s loses nothing and succeeds on retry', async (_, backupCount, logoBytes) => {
    let successCount = 0;
    for (; ; successCount++) {
      const app = await launchTradingPhone();
      await storeRandomLogo(app, logoBytes);
      for (let index = 0; index < backupCount; index++) await app.service.backUpNow();
      const [lastGoodFile] = listDriveFiles(app.drive);
      const oldTables = await readRecordTables(app.books);
      await app.sellFish();
      const newTables = await readRecordTables(app.books);

      if (!(await runWithFault(app.drive, successCount, fault, app.service.backUpNow))) break;
      expect(await app.getStatus()).toMatchObject({
        failure: expect.stringMatching(/unreachable|driveBusy/),
        isDue: true,
      });
      expect(await readRecordTables(app.books)).toEqual(newTables);
      if (lastGoodFile) {
        expect(await restoreOnNewPhone(app.drive, listDriveFiles(app.drive).indexOf(lastGoodFile))).toEqual(oldTables);
      }

      await app.service.backUpNow();
      expect(await app.getStatus()).toMatchObject({ failure: null, conflict: null, isPending: false });
      expect(await restoreOnNewPhone(app.drive)).toEqual(newTables);
      expect(listDriveFiles(app.drive, 'key.bin')).toHaveLength(1);
      await app.books.close();
    }
    expect(successCount).toBeGreaterThanOrEqual(4);
  });

  test('a restore leaves the old books until it succeeds', async () => {
    const app = await launchChangedPhone();
    app.drive.maxPageSize = 1;

    let successCount = 0;
    for (; await runWithFault(app.drive, successCount, fault, app.restoreBackup); successCount++) {
      expect(await readRecordTables(app.books)).toEqual(app.changedTables);
    }
    expect(successCount).toBe(8);
    expect(await readRecordTables(app.books)).toEqual(app.backedUpTables);
  });
});

test('with an I/O error at each statement of the replacement in turn, the old books stay whole', async () => {
  const app = await launchChangedPhone();
  const { query } = app.driver;
  let failingIndex = 0;
  let statementIndex = 0;
  let hasCommitted = false;
  app.driver.query = async (statement, parameters) => {
    const isReplacing = !hasCommitted && app.service.getProgress('restore')?.step === 'replacing';
    const isWrite = /^(ATTACH|BEGIN|DROP|CREATE|DELETE|INSERT|REPLACE|COMMIT)/i.test(statement);
    if (isReplacing && isWrite && statementIndex++ === failingIndex) throw new Error('disk I/O error');
    if (isReplacing && statement === 'COMMIT') hasCommitted = true;
    return query(statement, parameters);
  };

  for (; ; failingIndex++) {
    statementIndex = 0;
    const error = await app.restoreBackup().catch((reason) => reason);
    if (!error) break;
    expect(error.message).toBe('disk I/O error');
    expect(await readRecordTables(app.books)).toEqual(app.changedTables);
    expect(await app.books.read(listLocalSources)).toEqual([]);
    expect(app.phone.backup.files.contents.size).toBe(0);
    expect(await query('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  }
  expect(failingIndex).toBeGreaterThan(30);
  expect(await readRecordTables(app.books)).toEqual(app.backedUpTables);
});

test.each(['checking', 'copying', 'replacing'])(
  'after the app is killed while %s, a restore succeeds',
  async (step) => {
    const app = await launchChangedPhone();
    const restartedPhone = createBackupPhone(app.drive);
    restartedPhone.backup.googleAuth.session = app.drive;
    // Each copy of the directory is the state on disk at that moment, including the journal of an open transaction.
    let eventCount = 0;
    app.service.subscribeToProgress(() => {
      if (app.service.getProgress('restore')?.step === step && ++eventCount <= 3) {
        cpSync(app.phone.directory, restartedPhone.directory, { recursive: true });
      }
    });
    await app.restoreBackup();

    const restartedApp = await launchApp(restartedPhone);
    expect(await readRecordTables(restartedApp.books)).toEqual(app.changedTables);
    await restartedApp.restoreBackup();
    expect(await readRecordTables(restartedApp.books)).toEqual(app.backedUpTables);
  },
);
