import { useQuery } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { classifyError, needsSignIn } from '../../../backup/backup-error';
import { BACKUP_STATE } from '../../../backup/backup-state';
import { listDriveSources } from '../../../backup/restore/drive-sources';
import { BACKUP_TEXT } from '../../../text/backup';
import { BACKUP_FAILURE_MESSAGES } from '../../../text/backup-failures';
import { COMMON_TEXT } from '../../../text/common';
import { RESTORE_TEXT } from '../../../text/restore';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import { useBooks, usePorts } from '../../common/services';
import { useBooksQuery } from '../../common/use-books-query';
import { BackupFailureBanner } from '../backup-failure-banner';
import { useBackupService } from '../backup-services';
import { useBackupTask } from '../use-backup-task';
import { type SourcePickerProps, SourceSection } from './source-section';

interface DriveSourceListProps extends Pick<SourcePickerProps, 'onChoose'> {
  onSignIn: () => void;
}

function DriveSourceList({ onChoose, onSignIn }: DriveSourceListProps): ReactNode {
  const context = { books: useBooks(), ports: usePorts() };
  const {
    data: result,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['driveSources'],
    queryFn: () => listDriveSources(context).catch(classifyError),
  });

  if (Array.isArray(result) && result.length > 0) {
    return <SourceSection title={RESTORE_TEXT.onDrive} sources={result} onChoose={onChoose} />;
  }
  if (isFetching || result === undefined) return <EmptyState icon={CloudDownload} title={RESTORE_TEXT.searching} />;
  if (Array.isArray(result)) {
    return <EmptyState icon={CloudOff} title={RESTORE_TEXT.noBackups} message={RESTORE_TEXT.noBackupsHint} />;
  }
  return (
    <BackupFailureBanner failure={result}>
      {needsSignIn(result) ? (
        <Button variant="outline" label={BACKUP_TEXT.signInAgain} onPress={onSignIn} />
      ) : (
        <Button variant="outline" label={COMMON_TEXT.retry} onPress={() => void refetch()} />
      )}
    </BackupFailureBanner>
  );
}

export function DriveSourcePicker(props: SourcePickerProps & { confirmOwner: () => Promise<boolean> }): ReactNode {
  const { confirmOwner, onChoose, onBack, children } = props;
  const { googleAuth } = usePorts().backup;
  const service = useBackupService();
  const task = useBackupTask();
  const state = useBooksQuery(BACKUP_STATE.getValue);
  const title = RESTORE_TEXT.titles.drive;

  function signIn(): void {
    task.run(async () => (await confirmOwner()) && service.connectDrive());
  }

  if (!googleAuth || !state) {
    return (
      <Screen title={title} onBack={onBack}>
        {!googleAuth && <EmptyState icon={CloudOff} title={BACKUP_FAILURE_MESSAGES.notConfigured} />}
      </Screen>
    );
  }

  const { isSignedIn, account } = state;
  const footer = (
    <>
      <BackupFailureBanner failure={task.failure} />
      <Button
        variant={isSignedIn ? 'outline' : 'primary'}
        label={isSignedIn ? RESTORE_TEXT.switchAccount : BACKUP_TEXT.signIn}
        disabled={task.isRunning}
        onPress={signIn}
      />
    </>
  );
  return (
    <Screen title={title} subtitle={isSignedIn ? account?.emailAddress : undefined} onBack={onBack} footer={footer}>
      {isSignedIn && !task.isRunning ? (
        <DriveSourceList onChoose={onChoose} onSignIn={signIn} />
      ) : (
        <EmptyState icon={CloudDownload} title={RESTORE_TEXT.signInTitle} message={RESTORE_TEXT.signInMessage} />
      )}
      {children}
    </Screen>
  );
}
