import { type ReactNode, useState } from 'react';
import { listLocalSources } from '../../../backup/restore/local-copies';
import { RESTORE_TEXT } from '../../../text/restore';
import { Screen } from '../../../ui/screen';
import { Caption } from '../../../ui/text';
import { useBooksQuery } from '../../common/use-books-query';
import { useBackupService } from '../backup-services';
import { ProgressCard } from '../progress-card';
import { useBackupTask } from '../use-backup-task';
import { DriveSourcePicker } from './drive-source-picker';
import { FileSourcePicker } from './file-source-picker';
import { RestoreSheet } from './restore-sheet';
import { type RestoreChoice, SourceSection } from './source-section';

export type RestoreOrigin = 'drive' | 'file';

export interface RestoreFlowProps {
  origin: RestoreOrigin;
  confirmOwner: () => Promise<boolean>;
  onBack?: () => void;
  onRestored?: () => void;
}

/** Choose, compare, confirm, restore. It needs no navigator, so recovery can show it too. */
export function RestoreFlow({ origin, confirmOwner, onBack, onRestored }: RestoreFlowProps): ReactNode {
  const service = useBackupService();
  const task = useBackupTask();
  const localSources = useBooksQuery(listLocalSources) ?? [];
  const [choice, setChoice] = useState<RestoreChoice | null>(null);
  const [attemptedChoice, setAttemptedChoice] = useState<RestoreChoice | null>(null);

  async function restoreChoice(confirmedChoice: RestoreChoice): Promise<void> {
    if (!(await confirmOwner())) return;
    setChoice(confirmedChoice);
    setAttemptedChoice(confirmedChoice);
    task.run(async () => {
      await service.restoreBooks(confirmedChoice.source, confirmedChoice.acceptedWarnings);
      setChoice(null);
      onRestored?.();
    });
  }

  if (task.isRunning) {
    return (
      <Screen title={RESTORE_TEXT.titles[origin]} leading={null}>
        <ProgressCard title={RESTORE_TEXT.running} operation="restore" />
        <Caption>{RESTORE_TEXT.runningHint}</Caption>
      </Screen>
    );
  }

  const SourcePicker = origin === 'drive' ? DriveSourcePicker : FileSourcePicker;
  return (
    <SourcePicker confirmOwner={confirmOwner} onChoose={setChoice} onBack={onBack}>
      <SourceSection title={RESTORE_TEXT.onPhone} sources={localSources} onChoose={setChoice} />
      {choice && (
        <RestoreSheet
          choice={choice}
          failure={choice === attemptedChoice ? task.failure : null}
          onConfirm={(confirmedChoice) => void restoreChoice(confirmedChoice)}
          onChoose={setChoice}
        />
      )}
    </SourcePicker>
  );
}
