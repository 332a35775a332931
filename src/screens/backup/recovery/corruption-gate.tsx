import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { createContext, type ReactNode, useContext, useMemo, useState } from 'react';
import type { Books } from '../../../books/books';
import { isCorruptionError } from '../../../books/database-health';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import { useTranslator } from '../../../ui/use-translator';
import { BooksContext, useBooks } from '../../common/services';
import { useOwnerConfirmation } from '../../lock/lock-context';
import { SaveFileSheet } from '../save-file-sheet';
import { RecoveryScreen } from './recovery-screen';

type GateStatus = 'idle' | 'corrupt' | 'postponed';

const OpenRecoveryContext = createContext<(() => void) | null>(null);

function observeCorruption(books: Books, onCorruption: (access: 'read' | 'write') => void): Books {
  function reportError(access: 'read' | 'write', error: unknown): never {
    if (isCorruptionError(error)) onCorruption(access);
    throw error;
  }
  return {
    ...books,
    read: (query, ...args) => books.read(query, ...args).catch((error: unknown) => reportError('read', error)),
    write: (command, ...args) => books.write(command, ...args).catch((error: unknown) => reportError('write', error)),
  };
}

/** Takes the place of one screen whose query met a corrupt page, while the other screens stay in use. */
export function UnreadableScreen(): ReactNode {
  const t = useTranslator();
  const openRecovery = useContext(OpenRecoveryContext);
  const footer = openRecovery && <Button label={t('recovery.restoreTitle')} onPress={openRecovery} />;
  return (
    <Screen title={t('recovery.corrupt.title')} footer={footer}>
      <EmptyState icon={LifeBuoy} title={t('recovery.unreadable.title')} message={t('recovery.unreadable.message')} />
    </Screen>
  );
}

/**
 * Offers Restore in place of `children` when one of their queries or commands meets a corrupt page. After "Not now",
 * only a command does. A backup that meets one only reports its failure, so that it never interrupts a sale.
 */
export function CorruptionGate({ children }: { children: ReactNode }): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const confirmOwner = useOwnerConfirmation();
  const [status, setStatus] = useState<GateStatus>('idle');
  const [isSavingFile, setIsSavingFile] = useState(false);
  const observedBooks = useMemo(
    () =>
      observeCorruption(books, (access) =>
        setStatus((previous) => (previous === 'postponed' && access === 'read' ? previous : 'corrupt')),
      ),
    [books],
  );

  if (status !== 'corrupt') {
    return (
      <BooksContext value={observedBooks}>
        <OpenRecoveryContext value={() => setStatus('corrupt')}>{children}</OpenRecoveryContext>
      </BooksContext>
    );
  }
  return (
    <RecoveryScreen notice="corrupt" confirmOwner={confirmOwner}>
      <Button
        variant="secondary"
        label={t('backupFile.title')}
        onPress={() => void confirmOwner().then(setIsSavingFile)}
      />
      <Button variant="link" label={t('recovery.postpone')} onPress={() => setStatus('postponed')} />
      {isSavingFile && <SaveFileSheet onClose={() => setIsSavingFile(false)} />}
    </RecoveryScreen>
  );
}
