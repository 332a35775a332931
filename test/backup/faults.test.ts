import { CHUNK_BYTES } from '../../src/backup/drive/drive-upload';
import { listLocalSources } from '../../src/backup/restore/local-copies';
import { findReadableRevision } from '../../src/books/dump/books-summary';
import { replaceBooks } from '../../src/books/snapshot/replace-books';
import { withStagedDump } from '../../src/books/snapshot/staging';
import {
  clonePhone,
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

/** Downloads and decrypts the newest backup. Equal pages restore to equal books. */
async function readNewestPages({ books, phone, listBackups }) {
  const { pageCount, readPage } = await (await listBackups())[0].openDump({ books, ports: phone });
  return Promise.all(Array.from({ length: pageCount }, (_, pageIndex) => readPage(pageIndex)));
}

describe.each([
  ['the first backup', 0, 0],
  ['a backup to a new file', 1, 0],
  ['a backup that replaces a file', 2, 0],
  ['a resumable backup that replaces a file', 2, CHUNK_BYTES],
])('%s', (_, backupCount, logoBytes) => {
  let template;
  let lastGoodFiles;
  let expectedTables;

  beforeAll(async () => {
    template = await launchTradingPhone();
    for (let index = 0; index < backupCount; index++) await template.service.backUpNow();
    lastGoodFiles = [...listDriveFiles(template.drive).slice(0, 1), ...listDriveFiles(template.drive, 'key.bin')];
    await storeRandomLogo(template, logoBytes);
    await template.sellFish();
    expectedTables = await readRecordTables(template.books);
    await template.books.close();
  });

  test.each(FAULTS)('with %j at each request in turn loses nothing and succeeds on retry', async (fault) => {
    const retriedBackups = [];
    let app = await launchApp(clonePhone(template.phone));
    while (await runWithFault(app.drive, retriedBackups.length, fault, app.service.backUpNow)) {
      expect(await app.getStatus()).toMatchObject({ failure: 'unreachable', isDue: true });
      expect(await readRecordTables(app.books)).toEqual(expectedTables);
      expect(lastGoodFiles.map(({ id }) => app.drive.files.get(id))).toEqual(lastGoodFiles);

      await app.service.backUpNow();
      expect(await app.getStatus()).toMatchObject({ failure: null, conflict: null, isPending: false });
      expect(listDriveFiles(app.drive, 'key.bin')).toHaveLength(1);
      retriedBackups.push(await readNewestPages(app));
      await app.books.close();
      app = await launchApp(clonePhone(template.phone));
    }

    // The last phone met no fault.
    expect(await restoreOnNewPhone(app.drive)).toEqual(expectedTables);
    const expectedPages = await readNewestPages(app);
    for (const pages of retriedBackups) expect(pages).toEqual(expectedPages);
    expect(retriedBackups.length).toBeGreaterThanOrEqual(4);
  });
});

test.each(FAULTS)('a restore with %j at each request in turn leaves the old books until it succeeds', async (fault) => {
  const app = await launchChangedPhone();
  app.drive.maxPageSize = 1;

  let successCount = 0;
  for (; await runWithFault(app.drive, successCount, fault, app.restoreBackup); successCount++) {
    expect(await readRecordTables(app.books)).toEqual(app.changedTables);
  }
  expect(successCount).toBe(8);
  expect(await readRecordTables(app.books)).toEqual(app.backedUpTables);
});

describe('the old books stay whole after an I/O error', () => {
  const WRITE_PATTERN = /^(ATTACH|BEGIN|DROP|CREATE|DELETE|INSERT|REPLACE|UPDATE|COMMIT)/i;
  const TABLE_COPY_PATTERN = /^(DROP TRIGGER|CREATE TRIGGER|DELETE FROM main|INSERT OR ROLLBACK INTO main)/i;

  /** Repeats `replace`, and fails the next write that `isSelected` each time. Returns the number of failures. */
  async function failEachWrite(app, isSelected: (statement: string) => boolean, replace: () => Promise<unknown>) {
    const { query } = app.driver;
    let failingIndex = 0;
    let statementIndex = 0;
    let hasCommitted = false;
    app.driver.query = async (statement, parameters) => {
      const canFail = !hasCommitted && WRITE_PATTERN.test(statement) && isSelected(statement);
      if (canFail && statementIndex++ === failingIndex) throw new Error('disk I/O error');
      if (canFail && statement === 'COMMIT') hasCommitted = true;
      return query(statement, parameters);
    };

    for (; ; failingIndex++) {
      statementIndex = 0;
      const [result] = await Promise.allSettled([replace()]);
      if (result.status === 'fulfilled') break;
      expect(result.reason.message).toBe('disk I/O error');
      expect(await readRecordTables(app.books)).toEqual(app.changedTables);
      expect(await app.books.read(listLocalSources)).toEqual([]);
      expect(app.phone.backup.files.contents.size).toBe(0);
      expect(await query('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
    }
    expect(await readRecordTables(app.books)).toEqual(app.backedUpTables);
    return failingIndex;
  }

  test('at each statement that replaces the tables', async () => {
    const app = await launchChangedPhone();
    const { books, phone } = app;
    const dump = await (await app.listBackups())[0].openDump({ books, ports: phone });
    const expectedRevision = await books.read(findReadableRevision);
    const replace = () => replaceBooks(books, { backupCreatedAt: 0, expectedRevision, onReplaced: async () => {} });

    const failureCount = await withStagedDump(dump, { ...phone, onProgress() {} }, () =>
      failEachWrite(app, () => true, replace),
    );
    expect(failureCount).toBeGreaterThan(40);
  });

  test("at each other statement of a restore's transaction", async () => {
    const app = await launchChangedPhone();
    const isSelected = (statement) =>
      app.service.getProgress('restore')?.step === 'replacing' && !TABLE_COPY_PATTERN.test(statement);
    expect(await failEachWrite(app, isSelected, app.restoreBackup)).toBeGreaterThan(8);
  });
});

test.each(['checking', 'copying', 'replacing'])(
  'after the app is killed while %s, a restore succeeds',
  async (step) => {
    const app = await launchChangedPhone();
    let restartedPhone;
    let eventCount = 0;
    app.service.subscribeToProgress(() => {
      if (app.service.getProgress('restore')?.step === step && ++eventCount <= 3)
        restartedPhone = clonePhone(app.phone);
    });
    await app.restoreBackup();

    const restartedApp = await launchApp(restartedPhone);
    expect(await readRecordTables(restartedApp.books)).toEqual(app.changedTables);
    await restartedApp.restoreBackup();
    expect(await readRecordTables(restartedApp.books)).toEqual(app.backedUpTables);
  },
);
