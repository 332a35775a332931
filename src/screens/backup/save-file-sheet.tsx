import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { MIN_PASSWORD_LENGTH } from '../../backup/backup-file';
import { recordBackupFile } from '../../backup/backup-state';
import { BACKUP_FILE_TEXT } from '../../text/backup';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useBooks } from '../common/services';
import { useShare } from '../common/use-share';
import { BackupFailureBanner } from './backup-failure-banner';
import { useBackupService } from './backup-services';
import { PasswordField } from './password-field';
import { ProgressCard } from './progress-card';
import { useBackupTask } from './use-backup-task';

export function SaveFileSheet({ onClose }: { onClose: () => void }): ReactNode {
  const books = useBooks();
  const service = useBackupService();
  const task = useBackupTask();
  const { share, isSharing, failureBanner } = useShare();
  const form = useForm({ defaultValues: { password: '', repeatedPassword: '' } });

  async function saveBackupFile(password: string): Promise<void> {
    const file = await service.createBackupFile(password);
    share(async (sharing) => {
      const result = await sharing.shareFile(file);
      if (result === 'offered') {
        await books.write(recordBackupFile);
        onClose();
      }
      return result;
    });
  }

  function submitForm(): void {
    const { password, repeatedPassword } = form.getValues();
    form.clearErrors();
    if (password.length < MIN_PASSWORD_LENGTH) {
      form.setError(
        'password',
        { message: BACKUP_FILE_TEXT.describeShortPassword(MIN_PASSWORD_LENGTH) },
        { shouldFocus: true },
      );
    } else if (repeatedPassword !== password) {
      form.setError('repeatedPassword', { message: BACKUP_FILE_TEXT.passwordsDiffer }, { shouldFocus: true });
    } else {
      task.run(() => saveBackupFile(password));
    }
  }

  const footer =
    task.isRunning || isSharing ? (
      <ProgressCard title={BACKUP_FILE_TEXT.running} operation="fileBackup" />
    ) : (
      <>
        <BackupFailureBanner failure={task.failure} />
        {failureBanner}
        <Button label={BACKUP_FILE_TEXT.submit} onPress={submitForm} />
      </>
    );
  return (
    <Sheet title={BACKUP_FILE_TEXT.title} onClose={onClose} footer={footer}>
      <Text>{BACKUP_FILE_TEXT.advice}</Text>
      <PasswordField
        form={form}
        name="password"
        label={BACKUP_FILE_TEXT.password}
        hint={BACKUP_FILE_TEXT.describeMinLength(MIN_PASSWORD_LENGTH)}
      />
      <PasswordField
        form={form}
        name="repeatedPassword"
        label={BACKUP_FILE_TEXT.repeatedPassword}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
