import { type ReactNode, useEffect, useState } from 'react';
import { getBackupFailure } from '../../../backup/backup-error';
import { listLocalSources } from '../../../backup/restore/local-copies';
import { Button } from '../../../ui/button';
import { Screen } from '../../../ui/screen';
import { Caption } from '../../../ui/text';
import { useTranslator } from '../../../ui/use-translator';
import { useAction } from '../../common/use-action';
import { useBooksQuery } from '../../common/use-books-query';
import { useBackupProgress, useBackupService } from '../backup-services';
import { ProgressCard } from '../progress-card';
import { useCancellation } from '../use-cancellation';
import { DriveSourcePicker } from './drive-source-picker';
import { FileSourcePicker } from './file-source-picker';
import { RestoreSheet } from './restore-sheet';
import { type RestoreChoice, SourceSection } from './source-section';

export type RestoreOrigin = 'drive' | 'file';

export interface RestoreFlowProps {
  origin: RestoreOrigin;
  confirmOwner: () => Promise<boolean>;
  onBack?: () => void;
}

function RunningScreen({ title, onCancel }: { title: string; onCancel: () => void }): ReactNode {
  const t = useTranslator();
  const progress = useBackupProgress('restore');
  const canCancel = progress !== null && progress.step !== 'replacing';
  const footer = <Button variant="secondary" label={t('common.cancel')} disabled={!canCancel} onPress={onCancel} />;
  return (
    <Screen title={title} leading={null} footer={footer}>
      <ProgressCard title={t('restore.running')} operation="restore" />
      <Caption>{t('restore.runningHint')}</Caption>
    </Screen>
  );
}

/** Choose, compare, confirm, restore. It needs no navigator, so recovery can show it too. `RestoreReviewGate` ends it. */
export function RestoreFlow({ origin, confirmOwner, onBack }: RestoreFlowProps): ReactNode {
  const t = useTranslator();
  const service = useBackupService();
  const { createSignal, cancel } = useCancellation();
  const [isRestored, setIsRestored] = useState(false);
  const localSources = useBooksQuery(listLocalSources) ?? [];
  const [choice, setChoice] = useState<RestoreChoice | null>(null);
  const [attemptedChoice, setAttemptedChoice] = useState<RestoreChoice | null>(null);
  const action = useAction({
    kind: 'backup',
    execute: ({ source, acceptedWarnings }: RestoreChoice) =>
      service.restoreBooks(source, { acceptedWarnings, signal: createSignal() }),
    onSuccess: () => setIsRestored(true),
  });
  // The owner may be about to replace these books, so they must not become Drive's newest backup meanwhile.
  useEffect(() => service.suspendUploads(), [service]);

  async function restoreChoice(confirmedChoice: RestoreChoice): Promise<void> {
    if (!(await confirmOwner())) return;
    setChoice(confirmedChoice);
    setAttemptedChoice(confirmedChoice);
    action.run(confirmedChoice);
  }

  if (action.isRunning || isRestored) return <RunningScreen title={t(`restore.titles.${origin}`)} onCancel={cancel} />;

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
