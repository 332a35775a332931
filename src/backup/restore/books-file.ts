import { type Books, BOOKS_FILE_NAME, openBooks } from '../../books/books';
import { findBusiness } from '../../books/business/business';
import type { Ports } from '../../ports/ports';
import type { SqlDriver } from '../../ports/sql';
import { listDeviceSettings } from './replace-corrupt-books';

export interface BooksFile {
  books: Books;
  /** Moves the database into quarantine. `books` stays usable, on a new and empty database. */
  quarantineDatabase: () => Promise<void>;
}

export async function openBooksFile(ports: Pick<Ports, 'openDatabase' | 'clock' | 'backup'>): Promise<BooksFile> {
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
      // This sets the pragmas and creates the schema. The existing `Books` remains the only queue.
      await openBooks(connection, ports.clock);
    }
  }

  try {
    const books = await openBooks(driver, ports.clock);
    // The lock and Restore need these two tables, so damage to either counts as a failure to open.
    await books.read(findBusiness);
    await books.read(listDeviceSettings);
    return { books, quarantineDatabase: () => books.read(replaceConnection) };
  } catch (error) {
    await driver.close();
    throw error;
  }
}
