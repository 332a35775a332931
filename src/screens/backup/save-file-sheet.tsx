import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { MIN_PASSWORD_LENGTH } from '../../backup/backup-file';
import type { ShareResult, Sharing } from '../../ports/files';
import { BACKUP_FILE_TEXT } from '../../text/backup';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useShare } from '../shared/use-share';
import { useBackupService } from './backup-services';
import { PasswordField } from './password-field';
import { ProgressCard } from './progress-card';

export function SaveFileSheet({ onClose }: { onClose: () => void }): ReactNode {
  const service = useBackupService();
  const { share, isSharing, failureBanner } = useShare();
  const form = useForm({ defaultValues: { password: '', repeatedPassword: '' } });

  async function shareBackupFile(sharing: Sharing): Promise<ShareResult> {
    const result = await service.createBackupFile(form.getValues('password')).then(
      (file) => sharing.shareFile(file),
      (error: unknown): ShareResult => {
        console.error(error);
        return 'storageFailed';
      },
    );
    if (result === 'offered') onClose();
    return result;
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
      share(shareBackupFile);
    }
  }

  const footer = isSharing ? (
    <ProgressCard title={BACKUP_FILE_TEXT.running} operation="fileBackup" />
  ) : (
    <>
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
