import { once } from 'node:events';
import { join } from 'node:path';
import { checkBooks } from '../../src/books/check/check-books';
import { openNodeSqlite } from '../support/node-sqlite';
import { createTemporaryDirectory } from '../support/temporary-directories';
import { createTestBooks } from '../support/test-books';
import { createProcessSpawner } from './child-process';

/** The 100 kills are spread over databases that are written in parallel, because starting Node dominates the time. */
const DATABASE_COUNT = 4;
const KILLS_PER_DATABASE = 25;
const TEST_TIMEOUT_MS = 180_000;
const directory = createTemporaryDirectory();
const spawnWriter = createProcessSpawner('writer-process.ts');

/** Kills a writer `delayMs` after its first save, and returns the ids that it reported as saved. */
async function runAndKillWriter(databasePath: string, delayMs: number) {
  const writer = spawnWriter(databasePath);
  let output = '';
  writer.stdout.on('data', (chunk) => (output += chunk));
  writer.stdout.once('data', () => setTimeout(() => writer.kill('SIGKILL'), delayMs));
  const [, signal] = await once(writer, 'close');
  expect(signal).toBe('SIGKILL');
  return output.trim().split('\n').map(Number);
}

async function expectNoLossAfterKills(databasePath: string) {
  const reportedIds: number[] = [];
  for (let delayMs = 0; delayMs < KILLS_PER_DATABASE; delayMs++) {
    reportedIds.push(...(await runAndKillWriter(databasePath, delayMs)));
  }

  const { books, driver } = await createTestBooks({ driver: openNodeSqlite(databasePath) });
  const storedEntries = await driver.query<{ id: number }>('SELECT id FROM entry ORDER BY id');
  // The id of a lost entry is reused by the next writer, so it would appear twice in reportedIds.
  expect(storedEntries.map(({ id }) => id).filter((id) => reportedIds.includes(id))).toEqual(reportedIds);
  expect(await books.read(checkBooks)).toEqual([]);
  await books.close();
}

test(
  'a process that is killed while writing loses no entry that it reported as saved',
  async () => {
    const databasePaths = Array.from({ length: DATABASE_COUNT }, (_, index) => join(directory, `books-${index}.db`));
    await Promise.all(databasePaths.map(expectNoLossAfterKills));
  },
  TEST_TIMEOUT_MS,
);
