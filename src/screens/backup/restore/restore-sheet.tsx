import type { ReactNode } from 'react';
import { type BackupFailure, isRestoreWarning, isUnusableBackup } from '../../../backup/backup-error';
import { RESTORE_TEXT } from '../../../text/restore';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { useBusinessState } from '../../common/services';
import { BackupFailureBanner } from '../backup-failure-banner';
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
  const { isOnboarded } = useBusinessState();
  const [previousSource, ...olderSources] = choice.olderSources;
  const { acceptedWarnings = [] } = choice;
  const isRestorable = !isUnusableBackup(failure) && !isRestoreWarning(failure);

  const footer = (
    <>
      {previousSource && (isUnusableBackup(failure) || failure === 'inconsistent') && (
        <Button label={RESTORE_TEXT.tryPrevious} onPress={() => onChoose({ source: previousSource, olderSources })} />
      )}
      {isRestoreWarning(failure) && (
        <Button
          variant="danger"
          label={RESTORE_TEXT.acceptWarning}
          onPress={() => onConfirm({ ...choice, acceptedWarnings: [...acceptedWarnings, failure] })}
        />
      )}
      {isRestorable && (
        <Button
          variant={isOnboarded ? 'danger' : 'primary'}
          label={isOnboarded ? RESTORE_TEXT.confirmReplace : RESTORE_TEXT.confirm}
          onPress={() => onConfirm(choice)}
        />
      )}
    </>
  );
  return (
    <Sheet
      title={failure === null ? RESTORE_TEXT.confirmTitle : RESTORE_TEXT.failed}
      onClose={() => onChoose(null)}
      footer={footer}
    >
      <BackupFailureBanner title={RESTORE_TEXT.nothingChanged} failure={failure} />
      <BooksComparison backup={choice.source} />
      {isOnboarded && isRestorable && <Text>{RESTORE_TEXT.replaceWarning}</Text>}
    </Sheet>
  );
}
