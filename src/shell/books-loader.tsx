import { type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { type Books, BOOKS_FILE_NAME, openBooks } from '../books/books';
import { usePorts } from '../screens/shared/services';
import { BlankScreen } from '../ui/blank-screen';
import { BooksProvider } from './books-provider';

export function BooksLoader({ children }: { children: ReactNode }): ReactNode {
  const { openDatabase, clock } = usePorts();
  const { showBoundary } = useErrorBoundary();
  const [books, setBooks] = useState<Books | null>(null);

  useEffect(() => {
    openDatabase(BOOKS_FILE_NAME)
      .then((driver) => openBooks(driver, clock))
      .then(setBooks, showBoundary);
  }, [openDatabase, clock, showBoundary]);
  useEffect(() => () => void books?.close(), [books]);

  return books ? <BooksProvider books={books}>{children}</BooksProvider> : <BlankScreen />;
}
