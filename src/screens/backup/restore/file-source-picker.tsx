import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { type LockedBackupFile, pickBackupFile } from '../../../backup/backup-file';
import { BACKUP_FILE_TEXT } from '../../../text/backup';
import { COMMON_TEXT } from '../../../text/common';
import { RESTORE_TEXT } from '../../../text/restore';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { RowGroup } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { usePorts } from '../../common/services';
import { BackupFailureBanner } from '../backup-failure-banner';
import { PasswordField } from '../password-field';
import { useBackupTask } from '../use-backup-task';
import type { SourcePickerProps } from './source-section';

export function FileSourcePicker({ onChoose, onBack, children }: SourcePickerProps): ReactNode {
  const ports = usePorts();
  const task = useBackupTask();
  const form = useForm({ defaultValues: { password: '' } });
  const [file, setFile] = useState<LockedBackupFile | null>(null);

  function chooseFile(): void {
    task.run(async () => setFile((await pickBackupFile(ports)) ?? file));
  }

  function unlockFile(): void {
    task.run(async () => {
      form.clearErrors();
      const source = await file?.unlock(form.getValues('password'));
      if (source) onChoose({ source, olderSources: [] });
      else form.setError('password', { message: RESTORE_TEXT.wrongPassword }, { shouldFocus: true });
    });
  }

  const action = file
    ? { label: RESTORE_TEXT.unlock, onPress: unlockFile }
    : { label: RESTORE_TEXT.chooseFile, onPress: chooseFile };
  const footer = (
    <>
      <BackupFailureBanner failure={task.failure} />
      <Button {...action} disabled={task.isRunning} />
    </>
  );
  return (
    <Screen title={RESTORE_TEXT.titles.file} onBack={onBack} footer={footer}>
      {file ? (
        <>
          <RowGroup>
            <ListRow
              title={file.fileName}
              actions={<Button variant="link" label={COMMON_TEXT.change} onPress={chooseFile} />}
            />
          </RowGroup>
          <PasswordField
            form={form}
            name="password"
            label={BACKUP_FILE_TEXT.password}
            autoFocus
            onSubmitEditing={unlockFile}
          />
        </>
      ) : (
        <EmptyState icon={FileUp} title={RESTORE_TEXT.fileTitle} message={RESTORE_TEXT.fileMessage} />
      )}
      {children}
    </Screen>
  );
}
