import { type ReactNode, useEffect, useState } from 'react';
import { type Books, BOOKS_FILE_NAME, openBooks } from '../books/books';
import { findBusiness } from '../books/business/business';
import { getHomeSummary } from '../books/home/home-summary';
import type { Ports } from '../ports/ports';
import { OpenFailureScreen } from '../screens/backup/recovery/open-failure-screen';
import { usePorts } from '../screens/shared/services';
import { BlankScreen } from '../ui/blank-screen';
import { BooksProvider } from './books-provider';

async function loadBooks({ openDatabase, clock }: Ports): Promise<Books> {
  const driver = await openDatabase(BOOKS_FILE_NAME);
  try {
    const books = await openBooks(driver, clock);
    // SQLite detects a damaged page only when it reads it. If Home cannot load, the owner cannot reach Restore.
    if (await books.read(findBusiness)) await books.read(getHomeSummary);
    return books;
  } catch (error) {
    await driver.close();
    throw error;
  }
}

export function BooksLoader({ children }: { children: ReactNode }): ReactNode {
  const ports = usePorts();
  const [books, setBooks] = useState<Books | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    if (!failure) loadBooks(ports).then(setBooks, (error: unknown) => setFailure({ error }));
  }, [ports, failure]);
  useEffect(() => () => void books?.close(), [books]);

  if (failure) return <OpenFailureScreen error={failure.error} onRetry={() => setFailure(null)} />;
  return books ? <BooksProvider books={books}>{children}</BooksProvider> : <BlankScreen />;
}
