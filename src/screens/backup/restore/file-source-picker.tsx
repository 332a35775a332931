import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { type LockedBackupFile, pickBackupFile } from '../../../backup/backup-file';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { RowGroup } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { useTranslator } from '../../../ui/use-translator';
import { FailureNotice } from '../../common/failure-notice';
import { usePorts } from '../../common/services';
import { useBackupAction } from '../backup-services';
import { PasswordField } from '../password-field';
import type { SourcePickerProps } from './source-section';

export function FileSourcePicker({ onChoose, onBack, children }: SourcePickerProps): ReactNode {
  const t = useTranslator();
  const ports = usePorts();
  const action = useBackupAction();
  const form = useForm({ defaultValues: { password: '' } });
  const [file, setFile] = useState<LockedBackupFile | null>(null);

  function chooseFile(): void {
    action.run(async () => setFile((await pickBackupFile(ports)) ?? file));
  }

  function unlockFile(): void {
    action.run(async () => {
      form.clearErrors();
      const source = await file?.unlock(form.getValues('password'));
      if (source) onChoose({ source, olderSources: [] });
      else form.setError('password', { message: t('restore.wrongPassword') }, { shouldFocus: true });
    });
  }

  const buttonProps = file
    ? { label: t('restore.unlock'), onPress: unlockFile }
    : { label: t('restore.chooseFile'), onPress: chooseFile };
  const footer = (
    <>
      <FailureNotice failure={action.failure} />
      <Button {...buttonProps} disabled={action.isRunning} />
    </>
  );
  return (
    <Screen title={t('restore.titles.file')} onBack={onBack} footer={footer}>
      {file ? (
        <>
          <RowGroup>
            <ListRow
              title={file.fileName}
              actions={<Button variant="link" label={t('common.change')} onPress={chooseFile} />}
            />
          </RowGroup>
          <PasswordField
            form={form}
            name="password"
            label={t('backupFile.password')}
            autoFocus
            onSubmitEditing={unlockFile}
          />
        </>
      ) : (
        <EmptyState icon={FileUp} title={t('restore.fileTitle')} message={t('restore.fileMessage')} />
      )}
      {children}
    </Screen>
  );
}
