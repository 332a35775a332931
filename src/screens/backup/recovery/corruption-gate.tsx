import { type ReactNode, useMemo, useState } from 'react';
import type { Books } from '../../../books/books';
import { isCorruptionError } from '../../../books/database-health';
import { BACKUP_FILE_TEXT } from '../../../text/backup';
import { RECOVERY_TEXT } from '../../../text/restore';
import { Button } from '../../../ui/button';
import { BooksContext, useBooks } from '../../common/services';
import { useOwnerConfirmation } from '../../lock/use-owner-confirmation';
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
    write: (command, ...args) => books.write(command, ...args).catch(reportError),
  };
}

/**
 * Offers Restore in place of `children` when one of their queries or commands meets a corrupt page.
 * A backup that meets one only reports its failure, so that it never interrupts a sale.
 */
export function CorruptionGate({ children }: { children: ReactNode }): ReactNode {
  const books = useBooks();
  const confirmOwner = useOwnerConfirmation();
  const [status, setStatus] = useState<'idle' | 'corrupt' | 'restored'>('idle');
  const [isSavingFile, setIsSavingFile] = useState(false);
  const observedBooks = useMemo(() => observeCorruption(books, () => setStatus('corrupt')), [books]);

  if (status === 'idle') return <BooksContext value={observedBooks}>{children}</BooksContext>;
  if (status === 'restored') return <RestoredScreen onDone={() => setStatus('idle')} />;
  return (
    <RecoveryScreen notice={RECOVERY_TEXT.corrupt} confirmOwner={confirmOwner} onRestored={() => setStatus('restored')}>
      <Button
        variant="outline"
        label={BACKUP_FILE_TEXT.title}
        onPress={() => void confirmOwner().then(setIsSavingFile)}
      />
      <Button variant="link" label={RECOVERY_TEXT.postpone} onPress={() => setStatus('idle')} />
      {isSavingFile && <SaveFileSheet onClose={() => setIsSavingFile(false)} />}
    </RecoveryScreen>
  );
}
