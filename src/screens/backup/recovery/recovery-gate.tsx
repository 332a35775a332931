import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { RECOVERY_TEXT, RESTORE_TEXT } from '../../../text/restore';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { RowGroup } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { useSystemBack } from '../../lock/use-system-back';
import { useBusinessState, usePorts } from '../../shared/services';
import { useIsRunning } from '../backup-services';
import { RestoreFlow, type RestoreOrigin } from '../restore/restore-flow';

/** The lock was in the quarantined database. A fresh Google sign-in or the file's password takes its place. */
async function skipOwnerConfirmation(): Promise<boolean> {
  return true;
}

function RecoveryRestore({ origin, onBack }: { origin: RestoreOrigin; onBack: () => void }): ReactNode {
  useSystemBack(useIsRunning('restore') ? undefined : onBack);
  return <RestoreFlow origin={origin} confirmOwner={skipOwnerConfirmation} onBack={onBack} />;
}

function RecoveryScreen({ onStartNewBooks }: { onStartNewBooks: () => void }): ReactNode {
  const [origin, setOrigin] = useState<RestoreOrigin | null>(null);
  if (origin !== null) return <RecoveryRestore origin={origin} onBack={() => setOrigin(null)} />;

  const footer = <Button variant="link" label={RECOVERY_TEXT.startNew} onPress={onStartNewBooks} />;
  return (
    <Screen title={RECOVERY_TEXT.restoreTitle} leading={null} footer={footer}>
      <Banner tone="warning" {...RECOVERY_TEXT.quarantined} />
      <RowGroup>
        <ListRow icon={CloudDownload} title={RESTORE_TEXT.titles.drive} onPress={() => setOrigin('drive')} />
        <ListRow icon={FileUp} title={RESTORE_TEXT.titles.file} onPress={() => setOrigin('file')} />
      </RowGroup>
    </Screen>
  );
}

/** Offers Restore in place of onboarding while the books are empty because their database was quarantined. */
export function RecoveryGate({ children }: { children: ReactNode }): ReactNode {
  const { quarantine } = usePorts().backup;
  const { isOnboarded } = useBusinessState();
  const [isRecovering, setIsRecovering] = useState(() => !isOnboarded && quarantine.hasDatabase());
  return isRecovering && !isOnboarded ? <RecoveryScreen onStartNewBooks={() => setIsRecovering(false)} /> : children;
}
