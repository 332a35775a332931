import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { BOOKS_FILE_NAME, openBooks } from '../../src/books/books';
import { getScratchFileName } from '../../src/books/dump/scratch-database';
import { createVersion1Phone, dumpBooksFile } from '../formats/fixtures';
import type { TestPhone } from '../support/test-phone';
import { createProcessSpawner } from './child-process';
import { createFaultyDriver, FAULT_MESSAGE } from './faulty-driver';

const KILL_INTERVAL = 5;

const spawnUpgrader = createProcessSpawner('upgrader-process.ts');

/** Opens and closes the phone's books, and returns the statements that ran. */
async function launchWithFault(phone: TestPhone, statementIndexes: number[]) {
  const { driver, injectFault, listStatements } = createFaultyDriver(await phone.openDatabase(BOOKS_FILE_NAME));
  injectFault({ statementIndexes });
  await openBooks(driver, phone.clock).finally(() => driver.close());
  return listStatements();
}

let statements: string[];
let originalDump: Record<string, string>;
let upgradedDump: Record<string, string>;

beforeAll(async () => {
  const phone = await createVersion1Phone();
  originalDump = await dumpBooksFile(phone);
  statements = await launchWithFault(phone, []);
  upgradedDump = await dumpBooksFile(phone);
});

test('the old books stay whole when any statement of an upgrade fails, and the next launch finishes it', async () => {
  const phone = await createVersion1Phone();
  for (const [index, statement] of statements.slice(0, statements.lastIndexOf('COMMIT') + 1).entries()) {
    if (statement.startsWith('DETACH')) continue;
    // Without the copy of the previous attempt, every attempt runs the same statements.
    rmSync(join(phone.directory, getScratchFileName('upgrade')), { force: true });
    await expect(launchWithFault(phone, [index])).rejects.toThrow(FAULT_MESSAGE);
    expect(await dumpBooksFile(phone)).toEqual(originalDump);
  }

  await launchWithFault(phone, []);
  expect(await dumpBooksFile(phone)).toEqual(upgradedDump);
});

test('a process that is killed during an upgrade loses nothing, and the next launch finishes it', async () => {
  for (let killIndex = statements.lastIndexOf('COMMIT'); killIndex > 0; killIndex -= KILL_INTERVAL) {
    const phone = await createVersion1Phone();
    const [, signal] = await once(spawnUpgrader(join(phone.directory, BOOKS_FILE_NAME), String(killIndex)), 'close');
    expect(signal).toBe('SIGKILL');
    expect(await dumpBooksFile(phone)).toEqual(originalDump);

    await launchWithFault(phone, []);
    expect(await dumpBooksFile(phone)).toEqual(upgradedDump);
  }
});
