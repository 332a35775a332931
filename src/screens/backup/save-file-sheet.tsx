import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { MIN_PASSWORD_LENGTH } from '../../backup/backup-file';
import { recordBackupFile } from '../../backup/backup-state';
import type { OutgoingFile } from '../../ports/files';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, usePorts } from '../common/services';
import { useAction } from '../common/use-action';
import { requireOffered, useShare } from '../common/use-share';
import { useBackupService } from './backup-services';
import { PasswordField } from './password-field';
import { ProgressCard } from './progress-card';
import { useCancellation } from './use-cancellation';

/** A share sheet closes in the same way whether or not the file was sent, so only the owner can tell. */
function ConfirmSentSheet({ file, onClose }: { file: OutgoingFile; onClose: () => void }): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const share = useShare();
  const confirmation = useAction({ execute: () => books.write(recordBackupFile), onSuccess: onClose });
  const footer = (
    <>
      <FailureNotice failure={share.failure ?? confirmation.failure} />
      <Button
        variant="secondary"
        label={t('backupFile.sendAgain')}
        onPress={() => share.run((sharing) => sharing.shareFile(file))}
      />
      <Button label={t('backupFile.confirmSent')} onPress={confirmation.run} />
    </>
  );
  return (
    <Sheet title={t('backupFile.sentQuestion')} onClose={onClose} footer={footer}>
      <Text>{t('backupFile.sentHint')}</Text>
    </Sheet>
  );
}

export function SaveFileSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTranslator();
  const service = useBackupService();
  const { sharing } = usePorts();
  const { createSignal } = useCancellation();
  const form = useForm({ defaultValues: { password: '', repeatedPassword: '' } });
  const [offeredFile, setOfferedFile] = useState<OutgoingFile | null>(null);

  const action = useAction({
    kind: 'backup',
    async execute(password: string) {
      const file = await service.createBackupFile(password, createSignal());
      requireOffered(await sharing.shareFile(file));
      return file;
    },
    onSuccess: setOfferedFile,
  });
  if (offeredFile) return <ConfirmSentSheet file={offeredFile} onClose={onClose} />;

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
