import { useQuery } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { classifyError, needsSignIn } from '../../../backup/backup-error';
import { BACKUP_STATE } from '../../../backup/backup-state';
import { describeBackupFailure } from '../../../backup/backup-wording';
import { listDriveSources } from '../../../backup/restore/drive-sources';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import { useTranslator } from '../../../ui/use-translator';
import { FailureNotice } from '../../common/failure-notice';
import { useBooks, usePorts } from '../../common/services';
import { useBooksQuery } from '../../common/use-books-query';
import { useBackupAction, useBackupService } from '../backup-services';
import { type SourcePickerProps, SourceSection } from './source-section';

interface DriveSourceListProps extends Pick<SourcePickerProps, 'onChoose'> {
  onSignIn: () => void;
}

function DriveSourceList({ onChoose, onSignIn }: DriveSourceListProps): ReactNode {
  const t = useTranslator();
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
    return <SourceSection title={t('restore.onDrive')} sources={result} onChoose={onChoose} />;
  }
  if (isFetching || result === undefined) return <EmptyState icon={CloudDownload} title={t('restore.searching')} />;
  if (Array.isArray(result)) {
    return <EmptyState icon={CloudOff} title={t('restore.noBackups')} message={t('restore.noBackupsHint')} />;
  }
  return (
    <Banner tone="danger" message={describeBackupFailure(t, result)}>
      {needsSignIn(result) ? (
        <Button variant="outline" label={t('backup.signInAgain')} onPress={onSignIn} />
      ) : (
        <Button variant="outline" label={t('common.retry')} onPress={() => void refetch()} />
      )}
    </Banner>
  );
}

export function DriveSourcePicker(props: SourcePickerProps & { confirmOwner: () => Promise<boolean> }): ReactNode {
  const { confirmOwner, onChoose, onBack, children } = props;
  const t = useTranslator();
  const { googleAuth } = usePorts().backup;
  const service = useBackupService();
  const action = useBackupAction();
  const state = useBooksQuery(BACKUP_STATE.getValue);
  const title = t('restore.titles.drive');

  function signIn(): void {
    action.run(async () => (await confirmOwner()) && service.connectDrive());
  }

  if (!googleAuth || !state) {
    return (
      <Screen title={title} onBack={onBack}>
        {!googleAuth && <EmptyState icon={CloudOff} title={t('backupFailures.notConfigured')} />}
      </Screen>
    );
  }

  const { isSignedIn, account } = state;
  const footer = (
    <>
      <FailureNotice failure={action.failure} />
      <Button
        variant={isSignedIn ? 'outline' : 'primary'}
        label={isSignedIn ? t('restore.switchAccount') : t('backup.signIn')}
        disabled={action.isRunning}
        onPress={signIn}
      />
    </>
  );
  return (
    <Screen title={title} subtitle={isSignedIn ? account?.emailAddress : undefined} onBack={onBack} footer={footer}>
      {isSignedIn && !action.isRunning ? (
        <DriveSourceList onChoose={onChoose} onSignIn={signIn} />
      ) : (
        <EmptyState icon={CloudDownload} title={t('restore.signInTitle')} message={t('restore.signInMessage')} />
      )}
      {children}
    </Screen>
  );
}
