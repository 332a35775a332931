import { once } from 'node:events';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { BOOKS_FILE_NAME, openBooks } from '../../src/books/books';
import { getScratchFileName } from '../../src/books/dump/scratch-database';
import { clonePhone } from '../backup/backup-phone';
import { createVersion1Phone, dumpBooksFile } from '../formats/fixtures';
import type { TestPhone } from '../support/test-phone';
import { createProcessSpawner } from './child-process';
import { createFaultyDriver, FAULT_MESSAGE } from './faulty-driver';

const INTERRUPTION_INTERVAL = 5;

const spawnUpgrader = createProcessSpawner('upgrader-process.ts');

/** Opens and closes the phone's books, and returns the statements that ran. */
async function launchWithFault(phone: TestPhone, statementIndexes: number[]) {
  const { driver, injectFault, listStatements } = createFaultyDriver(await phone.openDatabase(BOOKS_FILE_NAME));
  injectFault({ statementIndexes });
  await openBooks(driver, phone.clock).finally(() => driver.close());
  return listStatements();
}

let template: Awaited<ReturnType<typeof createVersion1Phone>>;
/** Those of an upgrade, up to its final COMMIT. */
let statements: string[];
let upgradedDump: Record<string, string>;

beforeAll(async () => {
  template = await createVersion1Phone(['PRAGMA journal_mode = WAL']);
  const phone = clonePhone(template);
  const allStatements = await launchWithFault(phone, []);
  statements = allStatements.slice(0, allStatements.lastIndexOf('COMMIT') + 1);
  upgradedDump = await dumpBooksFile(phone);
});

/** Compares byte for byte, after a checkpoint has moved every committed page from the log into the file. */
async function expectOriginalFile(phone: TestPhone) {
  const driver = await phone.openDatabase(BOOKS_FILE_NAME);
  expect(await driver.query('PRAGMA wal_checkpoint(TRUNCATE)')).toMatchObject([{ busy: 0, log: 0 }]);
  await driver.close();
  const readBooksFile = ({ directory }: TestPhone) => readFileSync(join(directory, BOOKS_FILE_NAME));
  expect(readBooksFile(phone).equals(readBooksFile(template))).toBe(true);
}

async function expectRecovery(phone: TestPhone) {
  await expectOriginalFile(phone);
  await launchWithFault(phone, []);
  expect(await dumpBooksFile(phone)).toEqual(upgradedDump);
}

test('the old books stay whole when any statement of an upgrade fails, and the next launch finishes it', async () => {
  const phone = clonePhone(template);
  for (const [index, statement] of statements.entries()) {
    if (statement.startsWith('DETACH')) continue;
    // Without the copy of the previous attempt, every attempt runs the same statements.
    rmSync(join(phone.directory, getScratchFileName('upgrade')), { force: true });
    await expect(launchWithFault(phone, [index])).rejects.toThrow(FAULT_MESSAGE);
    await expectOriginalFile(phone);
  }
  await expectRecovery(phone);
});

test('the files on disk during an upgrade hold the old books, and a launch from them finishes it', async () => {
  const phone = clonePhone(template);
  const sqlite = await phone.openDatabase(BOOKS_FILE_NAME);
  const interruptedPhones: TestPhone[] = [];
  let remainingCount = statements.length;
  async function query(statement, parameters) {
    remainingCount--;
    if (remainingCount >= 0 && remainingCount % INTERRUPTION_INTERVAL === 0) interruptedPhones.push(clonePhone(phone));
    // A small cache spills uncommitted pages to the file, as the upgrade of large books does.
    await sqlite.query('PRAGMA cache_size = 1');
    return sqlite.query(statement, parameters);
  }
  await openBooks({ ...sqlite, query }, phone.clock);

  expect(interruptedPhones).toHaveLength(Math.ceil(statements.length / INTERRUPTION_INTERVAL));
  for (const interruptedPhone of interruptedPhones) await expectRecovery(interruptedPhone);
});

test.each([
  ['copy', () => statements.indexOf('COMMIT')],
  ['migration', () => statements.lastIndexOf('COMMIT')],
])('a process that is killed before its %s commits loses nothing', async (_, getKillIndex) => {
  const phone = clonePhone(template);
  const upgrader = spawnUpgrader(join(phone.directory, BOOKS_FILE_NAME), String(getKillIndex()));
  expect(await once(upgrader, 'close')).toEqual([null, 'SIGKILL']);
  await expectRecovery(phone);
});
