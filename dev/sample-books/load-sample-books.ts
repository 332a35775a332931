import { BOOKS_FILE_NAME, openBooks } from '../../src/books/books';
import { saveBusiness } from '../../src/books/business/business';
import type { Timestamp } from '../../src/domain/date';
import type { OpenDatabase } from '../../src/ports/sql';

export async function loadSampleBooks(
  openDatabase: OpenDatabase,
  now: Timestamp,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const books = await openBooks(await openDatabase(BOOKS_FILE_NAME), { getTime: () => now });
  await books.write(saveBusiness, { name: 'Harbour Fresh Fish' });
  onProgress(1);
  await books.close();
}
