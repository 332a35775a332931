import type { ReactNode } from 'react';
import { needsSignIn } from '../../backup/backup-error';
import type { BackupStatus } from '../../backup/backup-state';
import { BACKUP_TEXT, CONFLICT_TEXT } from '../../text/backup';
import { Button } from '../../ui/button';
import { useOwnerConfirmation } from '../lock/use-owner-confirmation';
import { useAppNavigation } from '../navigation';
import { BackupFailureBanner } from './backup-failure-banner';
import { useBackupService, useIsRunning } from './backup-services';
import { ConfirmButton } from './confirm-button';
import { useBackupTask } from './use-backup-task';

/** The Backup screen's main action: sign in, resolve a conflict or back up. */
export function DriveActions({ status: { isSignedIn, conflict, failure } }: { status: BackupStatus }): ReactNode {
  const navigation = useAppNavigation();
  const service = useBackupService();
  const confirmOwner = useOwnerConfirmation();
  const task = useBackupTask();
  const isBusy = useIsRunning('driveBackup') || task.isRunning;

  async function signIn(): Promise<void> {
    if (await confirmOwner()) await service.connectDrive();
  }

  function renderButtons(): ReactNode {
    if (!isSignedIn || needsSignIn(failure)) {
      const label = isSignedIn ? BACKUP_TEXT.signInAgain : BACKUP_TEXT.signIn;
      return <Button label={label} disabled={isBusy} onPress={() => task.run(signIn)} />;
    }
    if (conflict) {
      return (
        <>
          <ConfirmButton
            {...CONFLICT_TEXT.keep}
            onConfirm={() => task.run(() => service.keepLocalBooks(conflict.checksum))}
          />
          <Button label={CONFLICT_TEXT.restore} onPress={() => navigation.navigate('Restore', { source: 'drive' })} />
        </>
      );
    }
    return <Button label={BACKUP_TEXT.backUpNow} disabled={isBusy} onPress={() => task.run(service.backUpNow)} />;
  }

  return (
    <>
      <BackupFailureBanner failure={task.failure} />
      {renderButtons()}
    </>
  );
}
