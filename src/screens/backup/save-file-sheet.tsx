import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { MIN_PASSWORD_LENGTH } from '../../backup/backup-file';
import { recordBackupFile } from '../../backup/backup-state';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, usePorts } from '../common/services';
import { useAction } from '../common/use-action';
import { requireOffered } from '../common/use-share';
import { useBackupService } from './backup-services';
import { PasswordField } from './password-field';
import { ProgressCard } from './progress-card';

export function SaveFileSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const service = useBackupService();
  const { sharing } = usePorts();
  const form = useForm({ defaultValues: { password: '', repeatedPassword: '' } });

  const action = useAction({
    kind: 'backup',
    async execute(password: string) {
      requireOffered(await sharing.shareFile(await service.createBackupFile(password)));
      await books.write(recordBackupFile);
    },
    onSuccess: onClose,
  });

  function submitForm(): void {
    const { password, repeatedPassword } = form.getValues();
    form.clearErrors();
    if (password.length < MIN_PASSWORD_LENGTH) {
      form.setError(
        'password',
        { message: t('backupFile.shortPassword', { count: MIN_PASSWORD_LENGTH }) },
        { shouldFocus: true },
      );
    } else if (repeatedPassword !== password) {
      form.setError('repeatedPassword', { message: t('backupFile.passwordsDiffer') }, { shouldFocus: true });
    } else {
      action.run(password);
    }
  }

  const footer = action.isRunning ? (
    <ProgressCard title={t('backupFile.running')} operation="fileBackup" />
  ) : (
    <>
      <FailureNotice failure={action.failure} />

      <Button label={t('backupFile.submit')} onPress={submitForm} />
    </>
  );
  return (
    <Sheet title={t('backupFile.title')} onClose={onClose} footer={footer}>
      <Text>{t('backupFile.advice')}</Text>
      <PasswordField
        form={form}
        name="password"
        label={t('backupFile.password')}
        hint={t('backupFile.minLength', { count: MIN_PASSWORD_LENGTH })}
      />
      <PasswordField
        form={form}
        name="repeatedPassword"
        label={t('backupFile.repeatedPassword')}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
