import { type ReactNode, useEffect, useState } from 'react';
import { type BooksFile, openBooksFile } from '../books/snapshot/books-file';
import { OpenFailureScreen } from '../screens/backup/recovery/open-failure-screen';
import { usePorts } from '../screens/common/services';
import { BlankScreen } from '../ui/blank-screen';
import { BackupProvider } from './backup-provider';
import { BooksProvider } from './books-provider';

export function BooksLoader({ children }: { children: ReactNode }): ReactNode {
  const ports = usePorts();
  const [booksFile, setBooksFile] = useState<BooksFile | null>(null);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  useEffect(() => {
    if (!failure) openBooksFile(ports).then(setBooksFile, (error: unknown) => setFailure({ error }));
  }, [ports, failure]);
  useEffect(() => () => void booksFile?.books.close(), [booksFile]);

  if (failure) return <OpenFailureScreen error={failure.error} onRetry={() => setFailure(null)} />;
  if (!booksFile) return <BlankScreen />;
  return (
    <BooksProvider books={booksFile.books}>
      <BackupProvider booksFile={booksFile}>{children}</BackupProvider>
    </BooksProvider>
  );
}
