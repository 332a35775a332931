import { type ReactNode, useState } from 'react';
import { getBackupOverview } from '../../backup/backup-status';
import { Column, Section, SectionTitle } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { usePorts } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useOwnerConfirmation } from '../lock/lock-context';
import type { RouteProps } from '../routes';
import { BackupStatusCard } from './backup-status-card';
import { BooksComparison } from './books-comparison';
import { DriveActions } from './drive-actions';
import { DriveSection } from './drive-section';
import { SaveFileSheet } from './save-file-sheet';
import { useBackupHeadline } from './use-backup-headline';

export function BackupScreen({ navigation }: RouteProps<'Backup'>): ReactNode {
  const t = useTranslator();
  const { googleAuth } = usePorts().backup;
  const confirmOwner = useOwnerConfirmation();
  const status = useBooksQuery(getBackupOverview);
  const headline = useBackupHeadline(status);
  const [isSavingFile, setIsSavingFile] = useState(false);
  if (!status || !headline) return <Screen title={t('backup.title')} />;

  return (
    <Screen title={t('backup.title')} footer={googleAuth ? <DriveActions status={status} /> : undefined}>
      <BackupStatusCard status={status} headline={headline} />
      {status.conflict && (
        <Column>
          <SectionTitle>{t('backupConflict.title')}</SectionTitle>
          <BooksComparison backup={status.conflict} />
        </Column>
      )}
      <DriveSection status={status} />
      <Section title={t('backup.withoutGoogle')}>
        <ListRow
          title={t('backupFile.title')}
          subtitle={t('backupFile.hint')}
          onPress={() => void confirmOwner().then(setIsSavingFile)}
        />
        <ListRow
          title={t('backup.restoreFromFile')}
          onPress={() => navigation.navigate('Restore', { source: 'file' })}
        />
      </Section>
      {isSavingFile && <SaveFileSheet onClose={() => setIsSavingFile(false)} />}
    </Screen>
  );
}
