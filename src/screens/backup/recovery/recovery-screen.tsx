import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { RECOVERY_TEXT, RESTORE_TEXT } from '../../../text/restore';
import { Banner } from '../../../ui/banner';
import { RowGroup } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { useSystemBack } from '../../lock/use-system-back';
import { useIsRunning } from '../backup-services';
import { RestoreFlow, type RestoreFlowProps, type RestoreOrigin } from '../restore/restore-flow';

interface RecoveryScreenProps extends Pick<RestoreFlowProps, 'confirmOwner' | 'onRestored'> {
  notice: { title: string; message: string };
  /** The alternatives to a restore, shown under it. */
  children: ReactNode;
}

function RecoveryRestore(props: RestoreFlowProps): ReactNode {
  useSystemBack(useIsRunning('restore') ? undefined : props.onBack);
  return <RestoreFlow {...props} />;
}

/** Offers Restore without the navigator, whose screens need readable books. */
export function RecoveryScreen({ notice, children, ...flowProps }: RecoveryScreenProps): ReactNode {
  const [origin, setOrigin] = useState<RestoreOrigin | null>(null);
  if (origin !== null) return <RecoveryRestore {...flowProps} origin={origin} onBack={() => setOrigin(null)} />;

  return (
    <Screen title={RECOVERY_TEXT.restoreTitle} leading={null}>
      <Banner tone="warning" {...notice} />
      <RowGroup>
        <ListRow icon={CloudDownload} title={RESTORE_TEXT.titles.drive} onPress={() => setOrigin('drive')} />
        <ListRow icon={FileUp} title={RESTORE_TEXT.titles.file} onPress={() => setOrigin('file')} />
      </RowGroup>
      {children}
    </Screen>
  );
}
