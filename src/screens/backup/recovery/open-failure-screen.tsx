import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { BOOKS_FILE_NAME } from '../../../books/books';
import { isStorageError } from '../../../books/database-health';
import { NewerSchemaError } from '../../../books/migrations/upgrade-books';
import { COMMON_TEXT } from '../../../text/common';
import { RECOVERY_TEXT } from '../../../text/restore';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import { usePorts } from '../../common/services';
import { BackupFailureBanner } from '../backup-failure-banner';
import { ConfirmButton } from '../confirm-button';
import { useBackupTask } from '../use-backup-task';

function classifyOpenError(error: unknown): 'newerSchema' | 'storageFailure' | 'openFailure' {
  if (error instanceof NewerSchemaError) return 'newerSchema';
  return isStorageError(error) ? 'storageFailure' : 'openFailure';
}

/** Shown when the database does not open. Quarantine has no undo, so it is not offered if the cause is outside the file. */
export function OpenFailureScreen({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { quarantine } = usePorts().backup;
  const task = useBackupTask();
  const cause = classifyOpenError(error);

  const footer = (
    <>
      <BackupFailureBanner failure={task.failure} />
      {cause === 'openFailure' && (
        <ConfirmButton
          variant="outline"
          {...RECOVERY_TEXT.quarantine}
          onConfirm={() => task.run(() => quarantine.addDatabase(BOOKS_FILE_NAME).then(onRetry))}
        />
      )}
      <Button label={COMMON_TEXT.retry} disabled={task.isRunning} onPress={onRetry} />
    </>
  );
  return (
    <Screen title={RECOVERY_TEXT.title} leading={null} footer={footer}>
      <EmptyState icon={LifeBuoy} {...RECOVERY_TEXT[cause]} />
    </Screen>
  );
}
