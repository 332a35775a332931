import { type ReactNode, useState } from 'react';
import { getBackupFailure } from '../../../backup/backup-error';
import { listLocalSources } from '../../../backup/restore/local-copies';
import { Screen } from '../../../ui/screen';
import { Caption } from '../../../ui/text';
import { useTranslator } from '../../../ui/use-translator';
import { useBooksQuery } from '../../common/use-books-query';
import { useBackupAction, useBackupService } from '../backup-services';
import { ProgressCard } from '../progress-card';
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
  const t = useTranslator();
  const service = useBackupService();
  const action = useBackupAction();
  const localSources = useBooksQuery(listLocalSources) ?? [];
  const [choice, setChoice] = useState<RestoreChoice | null>(null);
  const [attemptedChoice, setAttemptedChoice] = useState<RestoreChoice | null>(null);

  async function restoreChoice(confirmedChoice: RestoreChoice): Promise<void> {
    if (!(await confirmOwner())) return;
    setChoice(confirmedChoice);
    setAttemptedChoice(confirmedChoice);
    action.run(async () => {
      await service.restoreBooks(confirmedChoice.source, confirmedChoice.acceptedWarnings);
      setChoice(null);
      onRestored?.();
    });
  }

  if (action.isRunning) {
    return (
      <Screen title={t(`restore.titles.${origin}`)} leading={null}>
        <ProgressCard title={t('restore.running')} operation="restore" />
        <Caption>{t('restore.runningHint')}</Caption>
      </Screen>
    );
  }

  const SourcePicker = origin === 'drive' ? DriveSourcePicker : FileSourcePicker;
  return (
    <SourcePicker confirmOwner={confirmOwner} onChoose={setChoice} onBack={onBack}>
      <SourceSection title={t('restore.onPhone')} sources={localSources} onChoose={setChoice} />
      {choice && (
        <RestoreSheet
          choice={choice}
          failure={choice === attemptedChoice && action.failure ? getBackupFailure(action.failure.error) : null}
          onConfirm={(confirmedChoice) => void restoreChoice(confirmedChoice)}
          onChoose={setChoice}
        />
      )}
    </SourcePicker>
  );
}
