import type { Books } from '../books';
import type { MaintenanceContext } from '../context';
import type { BooksDump } from '../dump/books-dump';
import { type BooksVersion, getBooksSummary, getBooksVersion } from '../dump/books-summary';
import {
  attachDatabase,
  clearScratchDatabase,
  detachDatabase,
  disableFileSync,
  type ScratchName,
} from '../dump/scratch-database';
import { copyBusinessTables, readCopiedPage } from '../dump/table-copies';
import { SCHEMA_VERSION } from '../migrations/migrate';
import { hasExpiredUpgradeCopy, UPGRADE_COPY, type UpgradeCopy } from '../migrations/upgrade-books';

export interface Snapshot extends BooksDump {
  version: BooksVersion;
}

/** Runs `work` while the scratch database beside the books is attached to their connection as schema `name`. */
export async function withAttachedDatabase<Result>(
  books: Books,
  name: ScratchName,
  work: () => Promise<Result>,
): Promise<Result> {
  await books.maintain(attachDatabase, name);
  try {
    return await work();
  } finally {
    await books.maintain(detachDatabase, name);
  }
}

async function createSnapshot(context: MaintenanceContext, books: Books): Promise<Snapshot> {
  await disableFileSync(context, 'snapshot');
  const copies = await copyBusinessTables(context, 'snapshot');
  return {
    createdAt: context.now,
    schemaVersion: SCHEMA_VERSION,
    summary: await getBooksSummary(context),
    version: await getBooksVersion(context),
    pageCount: copies.ranges.length,
    readPage: (pageIndex) => books.read(readCopiedPage, copies, pageIndex),
  };
}

/**
 * Copies the books to a scratch database and runs `work` on the copy. Other commands wait for the copy, but run
 * between page reads. Calls must not overlap, because they share the scratch database.
 */
export function withSnapshot<Result>(books: Books, work: (snapshot: Snapshot) => Promise<Result>): Promise<Result> {
  return withAttachedDatabase(books, 'snapshot', async () => {
    try {
      return await work(await books.maintain(createSnapshot, books));
    } finally {
      // This only frees disk space: `createSnapshot` clears the database again.
      await books.maintain(clearScratchDatabase, 'snapshot').catch(() => {});
    }
  });
}

export function openUpgradeCopy(books: Books, { copies, ...details }: UpgradeCopy): BooksDump {
  return {
    ...details,
    pageCount: copies.ranges.length,
    readPage: (pageIndex) =>
      withAttachedDatabase(books, 'upgrade', () => books.read(readCopiedPage, copies, pageIndex)),
  };
}

export async function deleteExpiredUpgradeCopy(books: Books): Promise<void> {
  if (!(await books.read(hasExpiredUpgradeCopy))) return;
  await withAttachedDatabase(books, 'upgrade', () => books.maintain(clearScratchDatabase, 'upgrade'));
  await books.write(UPGRADE_COPY.setValue, null);
}
