import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState } from 'react';
import { type BackupHeadline, buildBackupHeadline } from '../../backup/backup-headline';
import { type BackupOverview, getBackupOverview } from '../../backup/backup-status';
import type { ListRowProps } from '../../ui/list-row';
import type { Tone } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { usePorts, useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useAppNavigation } from '../routes';
import { useIsRunning } from './backup-services';

interface HeadlineIcon {
  icon: LucideIcon;
  iconTone: Tone;
}

export interface DisplayedHeadline extends HeadlineIcon {
  title: string;
  /** The lines under the title. */
  lines: string[];
}

const ICONS: Record<BackupHeadline['kind'], HeadlineIcon> = {
  off: { icon: CloudOff, iconTone: 'warning' },
  filesOnly: { icon: CloudOff, iconTone: 'muted' },
  blocked: { icon: CloudAlert, iconTone: 'danger' },
  pending: { icon: CloudUpload, iconTone: 'warning' },
  doubtful: { icon: CloudAlert, iconTone: 'warning' },
  upToDate: { icon: CloudCheck, iconTone: 'success' },
};

function useIsOnline(): boolean {
  const { network } = usePorts();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    void network.isOnline().then((isInitiallyOnline) => {
      if (!isInitiallyOnline) setIsOnline(false);
    });
    return network.subscribe(setIsOnline);
  }, [network]);
  return isOnline;
}

/** The state of the Drive backup, for Home and the Backup screen. Undefined while `overview` is. */
export function useBackupHeadline(overview: BackupOverview | undefined): DisplayedHeadline | undefined {
  const t = useTranslator();
  const today = useToday();
  const isOnline = useIsOnline();
  const isRunning = useIsRunning('driveBackup');
  if (isRunning) return { icon: CloudUpload, iconTone: 'primary', title: t('backupStatus.running'), lines: [] };
  if (!overview) return undefined;

  const { kind, title, subtitle } = buildBackupHeadline(t, overview, { isOnline, today });
  const count = overview.pendingEntryCount;
  return {
    ...ICONS[kind],
    title,
    lines: count > 0 ? [subtitle, t('backupStatus.pendingEntries', { count })] : [subtitle],
  };
}

/** Home's line about the backup. Null when Drive holds the current books. */
export function useBackupNotice(): ListRowProps | null {
  const navigation = useAppNavigation();
  const headline = useBackupHeadline(useBooksQuery(getBackupOverview));
  if (!headline || headline.iconTone === 'success') return null;
  const { lines, ...rowProps } = headline;
  return { ...rowProps, subtitle: lines.join('\n'), onPress: () => navigation.navigate('Backup') };
}
