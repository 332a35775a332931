import { type ReactNode, useMemo, useState } from 'react';
import type { Books } from '../../../books/books';
import { isCorruptionError } from '../../../books/database-health';
import { Button } from '../../../ui/button';
import { useTranslator } from '../../../ui/use-translator';
import { BooksContext, useBooks } from '../../common/services';
import { useOwnerConfirmation } from '../../lock/lock-context';
import { RestoredScreen } from '../restore/restored-screen';
import { SaveFileSheet } from '../save-file-sheet';
import { RecoveryScreen } from './recovery-screen';

function observeCorruption(books: Books, onCorruption: () => void): Books {
  function reportError(error: unknown): never {
    if (isCorruptionError(error)) onCorruption();
    throw error;
  }
  return {
    ...books,
    read: (query, ...args) => books.read(query, ...args).catch(reportError),
    write: (action, ...args) => books.write(action, ...args).catch(reportError),
  };
}

/**
 * Offers Restore in place of `children` when one of their queries or commands meets a corrupt page.
 * A backup that meets one only reports its failure, so that it never interrupts a sale.
 */
export function CorruptionGate({ children }: { children: ReactNode }): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const confirmOwner = useOwnerConfirmation();
  const [status, setStatus] = useState<'idle' | 'corrupt' | 'restored'>('idle');
  const [isSavingFile, setIsSavingFile] = useState(false);
  const observedBooks = useMemo(() => observeCorruption(books, () => setStatus('corrupt')), [books]);

  if (status === 'idle') return <BooksContext value={observedBooks}>{children}</BooksContext>;
  if (status === 'restored') return <RestoredScreen onDone={() => setStatus('idle')} />;
  return (
    <RecoveryScreen notice="corrupt" confirmOwner={confirmOwner} onRestored={() => setStatus('restored')}>
      <Button
        variant="outline"
        label={t('backupFile.title')}
        onPress={() => void confirmOwner().then(setIsSavingFile)}
      />
      <Button variant="link" label={t('recovery.postpone')} onPress={() => setStatus('idle')} />
      {isSavingFile && <SaveFileSheet onClose={() => setIsSavingFile(false)} />}
    </RecoveryScreen>
  );
}
