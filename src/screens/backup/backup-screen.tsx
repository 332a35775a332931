import { type ReactNode, useState } from 'react';
import { getBackupStatus } from '../../backup/backup-state';
import { BACKUP_FILE_TEXT, BACKUP_TEXT, CONFLICT_TEXT } from '../../text/backup';
import { Column, Section, SectionTitle } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useOwnerConfirmation } from '../lock/use-owner-confirmation';
import type { RouteProps } from '../navigation';
import { usePorts } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { BackupStatusCard } from './backup-status-card';
import { BooksComparison } from './books-comparison';
import { DriveActions } from './drive-actions';
import { DriveSection } from './drive-section';
import { SaveFileSheet } from './save-file-sheet';
import { useBackupHeadline } from './use-backup-headline';

export function BackupScreen({ navigation }: RouteProps<'Backup'>): ReactNode {
  const { googleAuth } = usePorts().backup;
  const confirmOwner = useOwnerConfirmation();
  const status = useBooksQuery(getBackupStatus);
  const headline = useBackupHeadline(status);
  const [isSavingFile, setIsSavingFile] = useState(false);
  if (!status || !headline) return <Screen title={BACKUP_TEXT.title} />;

  return (
    <Screen title={BACKUP_TEXT.title} footer={googleAuth ? <DriveActions status={status} /> : undefined}>
      <BackupStatusCard status={status} headline={headline} />
      {status.conflict && (
        <Column>
          <SectionTitle>{CONFLICT_TEXT.title}</SectionTitle>
          <BooksComparison backup={status.conflict} />
        </Column>
      )}
      <DriveSection status={status} />
      <Section title={BACKUP_TEXT.withoutGoogle}>
        <ListRow
          title={BACKUP_FILE_TEXT.title}
          subtitle={BACKUP_FILE_TEXT.hint}
          onPress={() => void confirmOwner().then(setIsSavingFile)}
        />
        <ListRow
          title={BACKUP_TEXT.restoreFromFile}
          onPress={() => navigation.navigate('Restore', { source: 'file' })}
        />
      </Section>
      {isSavingFile && <SaveFileSheet onClose={() => setIsSavingFile(false)} />}
    </Screen>
  );
}
