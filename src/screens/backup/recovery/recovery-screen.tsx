import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../../ui/banner';
import { RowGroup } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { OverlayHost } from '../../../ui/overlay';
import { Screen } from '../../../ui/screen';
import { useTranslator } from '../../../ui/use-translator';
import { usePorts } from '../../common/services';
import { useSystemBack } from '../../lock/use-system-back';
import { useIsRunning } from '../backup-services';
import { RestoreFlow, type RestoreFlowProps, type RestoreOrigin } from '../restore/restore-flow';

interface RecoveryScreenProps extends Pick<RestoreFlowProps, 'confirmOwner'> {
  notice: 'corrupt' | 'quarantined';
  /** The alternatives to a restore, shown under it. */
  children: ReactNode;
}

function RecoveryRestore(props: RestoreFlowProps): ReactNode {
  useSystemBack(useIsRunning('restore') ? undefined : props.onBack);
  return <RestoreFlow {...props} />;
}

function RecoverySteps({ notice, children, confirmOwner }: RecoveryScreenProps): ReactNode {
  const t = useTranslator();
  const [origin, setOrigin] = useState<RestoreOrigin | null>(null);
  if (origin !== null)
    return <RecoveryRestore confirmOwner={confirmOwner} origin={origin} onBack={() => setOrigin(null)} />;

  return (
    <Screen title={t('recovery.restoreTitle')} leading={null}>
      <Banner tone="warning" title={t(`recovery.${notice}.title`)} message={t(`recovery.${notice}.message`)} />
      <RowGroup>
        <ListRow icon={CloudDownload} title={t('restore.titles.drive')} onPress={() => setOrigin('drive')} />
        <ListRow icon={FileUp} title={t('restore.titles.file')} onPress={() => setOrigin('file')} />
      </RowGroup>
      {children}
    </Screen>
  );
}

/** Offers Restore without the navigator, whose screens need readable books. */
export function RecoveryScreen(props: RecoveryScreenProps): ReactNode {
  return (
    <OverlayHost backButton={usePorts().backButton}>
      <RecoverySteps {...props} />
    </OverlayHost>
  );
}
