import { chooseBackupToReplace } from '../../src/backup/drive/retention';
import { getDriveContents } from '../../src/backup/restore/drive-sources';
import { deleteLeftoverBackups } from '../../src/backup/restore/leftover-backups';
import { addDays, MS_PER_DAY } from '../../src/domain/date';
import {
  backUpAtIntervals,
  expectFailure,
  launchChangedPhone,
  launchNewPhone,
  launchTradingPhone,
  listDriveFiles,
  readRecordTables,
  restoreOnNewPhone,
} from './backup-phone';

/** Applies one upload to `backups` (newest first) as Drive would, without making an archive. */
function addBackup(backups, date: string, properties = {}) {
  const backup = {
    date,
    createdAt: Date.parse(`${date}T20:00`),
    checksum: crypto.randomUUID(),
    restoreCount: 0,
    isIntact: true,
    isConsistent: true,
    ...properties,
  };
  const replaced = chooseBackupToReplace(backups, {
    restoreCount: backup.restoreCount,
    verifiedChecksum: backups[0]?.checksum,
  });
  return [backup, ...backups.filter((candidate) => candidate !== replaced)];
}

function addDailyBackups(initialBackups, from: string, to: string, properties?) {
  let backups = initialBackups;
  for (let date = from; date <= to; date = addDays(date, 1)) backups = addBackup(backups, date, properties);
  return backups;
}

const listDates = (backups) => backups.map(({ date }) => date);

test('a year of daily backups leaves the newest, 7 daily, 4 weekly, 6 monthly and one to replace', () => {
  expect(listDates(addDailyBackups([], '2026-01-01', '2026-12-18')).map((date) => date.slice(5))).toEqual([
    '12-18',
    ...['12-17', '12-16', '12-15', '12-14', '12-13', '12-12', '12-11'],
    '12-10',
    ...['12-06', '11-30', '11-29', '11-22', '11-15'],
    ...['10-31', '09-30', '08-31', '07-31', '06-30'],
  ]);
});

test('many backups on one day expire no more than one does', () => {
  const afterTwo = addBackup(addDailyBackups([], '2026-03-01', '2026-04-10'), '2026-04-10');
  let backups = afterTwo;
  for (let index = 0; index < 30; index++) backups = addBackup(backups, '2026-04-10');
  expect(listDates(backups)).toEqual(listDates(afterTwo));
  expect(listDates(backups)).toContain('2026-04-03');
});

test.each([
  ['a year without trade', '2027-04-10'],
  ['a clock set years back', '2020-01-01'],
])('%s expires only the backups that as many ordinary days would', (_, date) => {
  const backups = addDailyBackups(addDailyBackups([], '2026-03-01', '2026-04-10'), date, addDays(date, 1));
  expect(listDates(backups)).toEqual(expect.arrayContaining(['2026-04-10', '2026-04-06', '2026-03-31', '2026-03-15']));
});

describe('the last backup before a restore', () => {
  function isKeptUntil(date: string) {
    const backups = addDailyBackups([], '2026-04-01', '2026-04-10');
    return addDailyBackups(backups, '2026-04-10', date, { restoreCount: 1 }).includes(backups[0]);
  }

  test('stays for six months, although its day has a later one', () => {
    expect(isKeptUntil('2026-10-31')).toBe(true);
  });

  test('expires after them', () => {
    expect(isKeptUntil('2026-11-05')).toBe(false);
  });
});

describe('after a month of backups', () => {
  let app;
  let expectedFiles;
  beforeAll(async () => {
    app = await launchTradingPhone();
    await backUpAtIntervals(app, Array(30).fill(1));
    expectedFiles = listDriveFiles(app.drive);
    app.service.startSchedule();
  });

  test('Drive reaches back four weeks', async () => {
    const backups = await app.listBackups();
    expect(backups[0].createdAt - backups.at(-1).createdAt).toBe(28 * MS_PER_DAY);
  });

  test('looking at two of them and undoing that removes none', async () => {
    for (const restore of [() => app.restoreBackup(3), () => app.restoreBackup(9), app.undoRestore]) {
      app.phone.clock.advanceTime(MS_PER_DAY);
      await restore();
      await app.service.waitUntilIdle();
    }
    expect(listDriveFiles(app.drive).slice(1)).toEqual(expectedFiles);
  });
});

describe("another phone's backups", () => {
  /** The old phone has made two backups, and the new one has restored the last. */
  async function launchSuccessorPhone() {
    const oldPhone = await launchChangedPhone();
    await oldPhone.service.backUpNow();
    const oldFiles = listDriveFiles(oldPhone.drive);
    const app = await launchNewPhone(oldPhone.drive);
    await app.restoreBackup();
    const context = { books: app.books, ports: app.phone };
    const getLeftovers = async () => (await getDriveContents(context)).leftovers[0];
    return { ...app, oldPhone, oldFiles, context, getLeftovers };
  }

  test('are listed with their size', async () => {
    const { oldFiles, getLeftovers } = await launchSuccessorPhone();
    expect(await getLeftovers()).toMatchObject({
      fileIds: oldFiles.map(({ id }) => id),
      byteCount: oldFiles[0].content.length + oldFiles[1].content.length,
    });
  });

  test('cannot be deleted while they include the newest backup', async () => {
    const { context, getLeftovers } = await launchSuccessorPhone();
    await expectFailure(deleteLeftoverBackups(context, await getLeftovers()), 'backupsChanged');
  });

  test("can be deleted after this phone's first backup, which still restores", async () => {
    const app = await launchSuccessorPhone();
    await app.service.backUpNow();
    await deleteLeftoverBackups(app.context, await app.getLeftovers());

    expect(listDriveFiles(app.drive)).toHaveLength(1);
    expect(await restoreOnNewPhone(app.drive)).toEqual(await readRecordTables(app.books));
  });

  test('are not deleted if that phone has backed up since they were listed', async () => {
    const { oldPhone, service, context, getLeftovers } = await launchSuccessorPhone();
    await service.backUpNow();
    const leftovers = await getLeftovers();
    await oldPhone.service.keepLocalBooks((await oldPhone.listBackups())[0].drive.checksum);
    await expectFailure(deleteLeftoverBackups(context, leftovers), 'backupsChanged');
  });
});
