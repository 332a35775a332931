import type { ReactNode } from 'react';
import { type BackupStatus, updateBackupState } from '../../backup/backup-state';
import { BACKUP_TEXT } from '../../text/backup';
import { BACKUP_FAILURE_MESSAGES } from '../../text/backup-failures';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SwitchRow } from '../../ui/toggle-row';
import { useAppNavigation } from '../navigation';
import { useBooks, usePorts } from '../common/services';
import { BackupFailureBanner } from './backup-failure-banner';
import { useBackupService } from './backup-services';
import { ConfirmButton } from './confirm-button';
import { useBackupTask } from './use-backup-task';

export function DriveSection({ status: { isSignedIn, isAutomatic, account } }: { status: BackupStatus }): ReactNode {
  const navigation = useAppNavigation();
  const books = useBooks();
  const service = useBackupService();
  const task = useBackupTask();

  if (!usePorts().backup.googleAuth) {
    return (
      <Section title={BACKUP_TEXT.drive}>
        <ListRow title={BACKUP_TEXT.unavailable} subtitle={BACKUP_FAILURE_MESSAGES.notConfigured} />
      </Section>
    );
  }
  return (
    <>
      <Section title={BACKUP_TEXT.drive}>
        {isSignedIn ? (
          <ListRow title={account?.emailAddress ?? BACKUP_TEXT.unnamedAccount} subtitle={BACKUP_TEXT.accountHint} />
        ) : (
          <ListRow title={BACKUP_TEXT.signedOut} subtitle={BACKUP_TEXT.signedOutHint} />
        )}
        {isSignedIn && (
          <SwitchRow
            title={BACKUP_TEXT.automatic}
            subtitle={BACKUP_TEXT.automaticHint}
            value={isAutomatic}
            onChange={(value) => task.run(() => books.write(updateBackupState, { isAutomatic: value }))}
          />
        )}
        <ListRow
          title={BACKUP_TEXT.restore}
          subtitle={BACKUP_TEXT.restoreHint}
          onPress={() => navigation.navigate('Restore', { source: 'drive' })}
        />
        {isSignedIn && (
          <ConfirmButton variant="link" {...BACKUP_TEXT.signOut} onConfirm={() => task.run(service.disconnectDrive)} />
        )}
      </Section>
      <BackupFailureBanner failure={task.failure} />
    </>
  );
}
