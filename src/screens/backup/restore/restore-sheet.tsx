import type { ReactNode } from 'react';
import { type BackupFailure, isRestoreWarning, isUnusableBackup } from '../../../backup/backup-error';
import { describeBackupFailure } from '../../../backup/backup-wording';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { useTranslator } from '../../../ui/use-translator';
import { useBusinessState } from '../../common/services';
import { BooksComparison } from '../books-comparison';
import type { RestoreChoice } from './source-section';

interface RestoreSheetProps {
  choice: RestoreChoice;
  /** Why the last attempt to restore `choice` failed. */
  failure: BackupFailure | null;
  onConfirm: (choice: RestoreChoice) => void;
  /** Null closes the sheet. */
  onChoose: (choice: RestoreChoice | null) => void;
}

/** Shows both sides before a restore, and the way forward after a failed one. */
export function RestoreSheet({ choice, failure, onConfirm, onChoose }: RestoreSheetProps): ReactNode {
  const t = useTranslator();
  const { isOnboarded } = useBusinessState();
  const [previousSource, ...olderSources] = choice.olderSources;
  const { acceptedWarnings = [] } = choice;
  const isRestorable = !isUnusableBackup(failure) && !isRestoreWarning(failure);

  const footer = (
    <>
      {previousSource && (isUnusableBackup(failure) || failure === 'inconsistent') && (
        <Button label={t('restore.tryPrevious')} onPress={() => onChoose({ source: previousSource, olderSources })} />
      )}
      {isRestoreWarning(failure) && (
        <Button
          variant="danger"
          label={t('restore.acceptWarning')}
          onPress={() => onConfirm({ ...choice, acceptedWarnings: [...acceptedWarnings, failure] })}
        />
      )}
      {isRestorable && (
        <Button
          variant={isOnboarded ? 'danger' : 'primary'}
          label={isOnboarded ? t('restore.confirmReplace') : t('restore.confirm')}
          onPress={() => onConfirm(choice)}
        />
      )}
    </>
  );
  return (
    <Sheet
      title={failure === null ? t('restore.confirmTitle') : t('restore.failed')}
      onClose={() => onChoose(null)}
      footer={footer}
    >
      {failure !== null && (
        <Banner
          tone={failure === 'cancelled' ? 'muted' : 'danger'}
          title={t('restore.nothingChanged')}
          message={describeBackupFailure(t, failure)}
        />
      )}
      {isOnboarded && isRestorable && <Text>{t('restore.replaceWarning')}</Text>}
      <BooksComparison backup={choice.source} />
    </Sheet>
  );
}
