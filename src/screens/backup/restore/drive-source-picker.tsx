import { useQuery } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useId } from 'react';
import { classifyError, needsSignIn } from '../../../backup/backup-error';
import { BACKUP_STATE } from '../../../backup/backup-state';
import { describeBackupFailure } from '../../../backup/backup-wording';
import { getDriveContents } from '../../../backup/restore/drive-sources';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import { useTranslator } from '../../../ui/use-translator';
import { useBooks, useBusinessState, usePorts } from '../../common/services';
import { useBooksQuery } from '../../common/use-books-query';
import { useSignIn } from '../use-sign-in';
import { LeftoverSection } from './leftover-section';
import { type SourcePickerProps, SourceSection } from './source-section';

type DriveSourcePickerProps = SourcePickerProps & { confirmOwner: () => Promise<boolean> };

function DriveSourceList({
  onChoose,
  onSignIn,
  confirmOwner,
  children,
}: DriveSourcePickerProps & { onSignIn: () => void }): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const ports = usePorts();
  const { isOnboarded } = useBusinessState();
  const {
    data: result,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: [useId()],
    queryFn: ({ signal }) => getDriveContents({ books, ports, signal }).catch(classifyError),
    // Each commit invalidates the other queries, and a listing commits what it finds.
    staleTime: 'static',
  });

  function renderSources(): ReactNode {
    if (typeof result === 'object' && result.sources.length > 0) {
      return <SourceSection title={t('restore.onDrive')} sources={result.sources} onChoose={onChoose} />;
    }
    if (isFetching || result === undefined) return <EmptyState icon={CloudDownload} title={t('restore.searching')} />;
    if (typeof result === 'object') {
      return <EmptyState icon={CloudOff} title={t('restore.noBackups')} message={t('restore.noBackupsHint')} />;
    }
    return (
      <Banner tone="danger" message={describeBackupFailure(t, result)}>
        {needsSignIn(result) ? (
          <Button variant="secondary" label={t('backup.signInAgain')} onPress={onSignIn} />
        ) : (
          <Button variant="secondary" label={t('common.retry')} onPress={() => void refetch()} />
        )}
      </Banner>
    );
  }

  return (
    <>
      {renderSources()}
      {children}
      {typeof result === 'object' && isOnboarded && (
        <LeftoverSection leftovers={result.leftovers} confirmOwner={confirmOwner} onChanged={refetch} />
      )}
    </>
  );
}

export function DriveSourcePicker(props: DriveSourcePickerProps): ReactNode {
  const { confirmOwner, onBack, children } = props;
  const t = useTranslator();
  const { googleAuth } = usePorts().backup;
  const { signIn, isSigningIn, signInNotice } = useSignIn(confirmOwner);
  const state = useBooksQuery(BACKUP_STATE.getValue);
  const title = t('restore.titles.drive');

  if (!googleAuth) {
    return (
      <Screen title={title} onBack={onBack}>
        <EmptyState icon={CloudOff} title={t('backupFailures.notConfigured')} />
        {children}
      </Screen>
    );
  }
  if (!state) return <Screen title={title} onBack={onBack} />;

  const { isSignedIn, account } = state;
  const footer = (
    <>
      {signInNotice}
      <Button
        variant={isSignedIn ? 'secondary' : 'primary'}
        label={isSignedIn ? t('restore.switchAccount') : t('backup.signIn')}
        disabled={isSigningIn}
        onPress={signIn}
      />
    </>
  );
  return (
    <Screen title={title} subtitle={isSignedIn ? account?.emailAddress : undefined} onBack={onBack} footer={footer}>
      {isSignedIn && !isSigningIn ? (
        <DriveSourceList {...props} onSignIn={signIn} />
      ) : (
        <>
          <EmptyState icon={CloudDownload} title={t('restore.signInTitle')} message={t('restore.signInMessage')} />
          {children}
        </>
      )}
    </Screen>
  );
}
