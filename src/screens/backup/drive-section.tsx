import type { ReactNode } from 'react';
import { updateBackupState } from '../../backup/backup-state';
import type { BackupStatus } from '../../backup/backup-status';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SwitchRow } from '../../ui/toggle-row';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, usePorts } from '../common/services';
import { useOwnerConfirmation } from '../lock/lock-context';
import { useAppNavigation } from '../routes';
import { useBackupAction, useBackupService } from './backup-services';
import { ConfirmButton } from './confirm-button';

export function DriveSection({ status: { isSignedIn, isAutomatic, account } }: { status: BackupStatus }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const books = useBooks();
  const service = useBackupService();
  const confirmOwner = useOwnerConfirmation();
  const action = useBackupAction();

  async function setAutomatic(value: boolean): Promise<void> {
    if (value || (await confirmOwner())) await books.write(updateBackupState, { isAutomatic: value });
  }

  async function signOut(): Promise<void> {
    if (await confirmOwner()) await service.disconnectDrive();
  }

  if (!usePorts().backup.googleAuth) {
    return (
      <Section title={t('backup.drive')}>
        <ListRow title={t('backup.unavailable')} subtitle={t('backupFailures.notConfigured')} />
      </Section>
    );
  }
  return (
    <>
      <Section title={t('backup.drive')}>
        {isSignedIn ? (
          <ListRow title={account?.emailAddress ?? t('backup.unnamedAccount')} subtitle={t('backup.accountHint')} />
        ) : (
          <ListRow title={t('backup.signedOut')} subtitle={t('backup.signedOutHint')} />
        )}
        {isSignedIn && (
          <SwitchRow
            title={t('backup.automatic')}
            subtitle={t('backup.automaticHint')}
            value={isAutomatic}
            onChange={(value) => action.run(() => setAutomatic(value))}
          />
        )}
        <ListRow
          title={t('backup.restore')}
          subtitle={t('backup.restoreHint')}
          onPress={() => navigation.navigate('Restore', { source: 'drive' })}
        />
        {isSignedIn && (
          <ConfirmButton
            variant="link"
            label={t('backup.signOut.label')}
            question={{
              title: t('backup.signOut.question.title'),
              message: t('backup.signOut.question.message'),
              confirmLabel: t('backup.signOut.question.confirmLabel'),
            }}
            onConfirm={() => action.run(signOut)}
          />
        )}
      </Section>
      <FailureNotice failure={action.failure} />
    </>
  );
}
