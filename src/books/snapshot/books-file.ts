import type { ProgressListener } from '../../lib/progress';
import type { Ports } from '../../ports/ports';
import type { SqlDriver } from '../../ports/sql';
import { type Books, BOOKS_FILE_NAME, openBooks, prepareConnection } from '../books';
import { findBusiness } from '../business/business';
import { isCorruptionError } from '../database-health';
import { listDeviceSettings } from '../device-settings';
import { getScratchFileName } from '../dump/scratch-database';
import { UpgradeError } from '../migrations/upgrade-books';
import { deleteExpiredUpgradeCopy } from './snapshot';

export interface BooksFile {
  books: Books;
  /** Moves the database into quarantine. `books` stays usable, on a new and empty database. */
  quarantineDatabase: () => Promise<void>;
}

export async function openBooksFile(
  ports: Pick<Ports, 'openDatabase' | 'clock' | 'backup'>,
  onUpgradeProgress?: ProgressListener,
): Promise<BooksFile> {
  let connection = await ports.openDatabase(BOOKS_FILE_NAME);
  const driver: SqlDriver = {
    query: (statement, parameters) => connection.query(statement, parameters),
    close: () => connection.close(),
  };

  async function replaceConnection(): Promise<void> {
    await connection.close();
    try {
      await ports.backup.quarantine.addDatabase(BOOKS_FILE_NAME);
    } finally {
      connection = await ports.openDatabase(BOOKS_FILE_NAME);
      await prepareConnection(connection, ports.clock.getTime());
    }
  }

  try {
    const books = await openBooks(driver, ports.clock, onUpgradeProgress);
    // The lock and Restore need these two tables, so damage to either counts as a failure to open.
    await books.read(findBusiness);
    await books.read(listDeviceSettings);
    // This only frees disk space, and the next launch retries it.
    await deleteExpiredUpgradeCopy(books).catch(console.error);
    return { books, quarantineDatabase: () => books.maintain(replaceConnection) };
  } catch (error) {
    await driver.close();
    // With intact books, the corrupt file is that of the copy, and it would fail every retry.
    if (error instanceof UpgradeError && isCorruptionError(error.cause)) {
      await ports.backup.quarantine.addDatabase(getScratchFileName('upgrade'));
    }
    throw error;
  }
}
