import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { BOOKS_FILE_NAME } from '../../../books/books';
import { isStorageError } from '../../../books/database-health';
import { NewerSchemaError, UpgradeError } from '../../../books/migrations/upgrade-books';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import { useTranslator } from '../../../ui/use-translator';
import { FailureNotice } from '../../common/failure-notice';
import { usePorts } from '../../common/services';
import { useBackupAction } from '../backup-services';
import { ConfirmButton } from '../confirm-button';

function classifyOpenError(error: unknown): 'newerSchema' | 'upgradeFailure' | 'storageFailure' | 'openFailure' {
  if (error instanceof NewerSchemaError) return 'newerSchema';
  if (error instanceof UpgradeError) return 'upgradeFailure';
  return isStorageError(error) ? 'storageFailure' : 'openFailure';
}

/** Shown when the database does not open. Quarantine has no undo, so it is not offered if the cause is outside the file. */
export function OpenFailureScreen({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const t = useTranslator();
  const { quarantine } = usePorts().backup;
  const action = useBackupAction();
  const cause = classifyOpenError(error);

  const footer = (
    <>
      <FailureNotice failure={action.failure} />
      {cause === 'openFailure' && (
        <ConfirmButton
          variant="secondary"
          label={t('recovery.quarantine.label')}
          question={{
            title: t('recovery.quarantine.question.title'),
            message: t('recovery.quarantine.question.message'),
            confirmLabel: t('recovery.quarantine.question.confirmLabel'),
          }}
          onConfirm={() => action.run(() => quarantine.addDatabase(BOOKS_FILE_NAME).then(onRetry))}
        />
      )}
      <Button label={t('common.retry')} disabled={action.isRunning} onPress={onRetry} />
    </>
  );
  return (
    <Screen title={t('recovery.title')} leading={null} footer={footer}>
      <EmptyState icon={LifeBuoy} title={t(`recovery.${cause}.title`)} message={t(`recovery.${cause}.message`)} />
    </Screen>
  );
}
