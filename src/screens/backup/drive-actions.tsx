import type { ReactNode } from 'react';
import { needsSignIn } from '../../backup/backup-error';
import type { BackupStatus } from '../../backup/backup-status';
import { Button } from '../../ui/button';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useOwnerConfirmation } from '../lock/lock-context';
import { useAppNavigation } from '../routes';
import { useBackupAction, useBackupService, useIsRunning } from './backup-services';
import { ConfirmButton } from './confirm-button';
import { useSignIn } from './use-sign-in';

/** The Backup screen's main action: sign in, resolve a conflict or back up. */
export function DriveActions({ status: { isSignedIn, conflict, failure } }: { status: BackupStatus }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const service = useBackupService();
  const { signIn, isSigningIn, signInNotice } = useSignIn(useOwnerConfirmation());
  const action = useBackupAction();
  const isBusy = useIsRunning('driveBackup') || action.isRunning;

  function renderButtons(): ReactNode {
    if (!isSignedIn || needsSignIn(failure)) {
      const label = isSignedIn ? t('backup.signInAgain') : t('backup.signIn');
      return <Button label={label} disabled={isSigningIn} onPress={signIn} />;
    }
    if (conflict) {
      return (
        <>
          <ConfirmButton
            label={t('backupConflict.keep.label')}
            question={{
              title: t('backupConflict.keep.question.title'),
              message: t('backupConflict.keep.question.message'),
              confirmLabel: t('backupConflict.keep.question.confirmLabel'),
            }}
            onConfirm={() => action.run(() => service.keepLocalBooks(conflict.checksum))}
          />
          <Button
            label={t('backupConflict.restore')}
            onPress={() => navigation.navigate('Restore', { source: 'drive' })}
          />
        </>
      );
    }
    return <Button label={t('backup.backUpNow')} disabled={isBusy} onPress={() => action.run(service.backUpNow)} />;
  }

  return (
    <>
      <FailureNotice failure={action.failure} />
      {signInNotice}
      {renderButtons()}
    </>
  );
}
