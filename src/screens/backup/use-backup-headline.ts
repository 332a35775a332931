import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState } from 'react';
import { type BackupStatus, getBackupStatus } from '../../backup/backup-state';
import { describeBackupFailure } from '../../backup/backup-wording';
import type { IsoDate } from '../../domain/date';
import { formatInlineDateTime } from '../../text/format-date';
import type { Translator } from '../../text/translator';
import type { ListRowProps } from '../../ui/list-row';
import type { Tone } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { usePorts, useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useAppNavigation } from '../routes';
import { useIsRunning } from './backup-services';

export interface BackupHeadline {
  icon: LucideIcon;
  iconTone: Tone;
  title: string;
  subtitle?: string;
}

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

function describeNextBackup(t: Translator, { isDue, isAutomatic }: BackupStatus, isOnline: boolean): string {
  if (isDue) return isOnline ? t('backupStatus.soon') : t('backupStatus.whenOnline');
  if (!isAutomatic) return t('backupStatus.automaticOff');
  return isOnline ? t('backupStatus.afterClose') : t('backupStatus.whenOnlineAfterClose');
}

function buildSignedOutHeadline(t: Translator, { fileCreatedAt }: BackupStatus, today: IsoDate): BackupHeadline {
  return fileCreatedAt === null
    ? {
        icon: CloudOff,
        iconTone: 'warning',
        title: t('backupStatus.notSetUp'),
        subtitle: t('backupStatus.notSetUpHint'),
      }
    : {
        icon: CloudOff,
        iconTone: 'muted',
        title: t('backupStatus.filesOnly'),
        subtitle: t('backupStatus.lastFile', { time: formatInlineDateTime(t, fileCreatedAt, today) }),
      };
}

function buildSignedInHeadline(t: Translator, status: BackupStatus, isOnline: boolean): BackupHeadline {
  const { conflict, failure, isPending, isDue, lastBackup } = status;
  if (conflict)
    return {
      icon: CloudAlert,
      iconTone: 'danger',
      title: t('backupStatus.conflict'),
      subtitle: t('backupStatus.conflictHint'),
    };
  if (failure !== null && failure !== 'offline') {
    return {
      icon: CloudAlert,
      iconTone: 'danger',
      title: t('backupStatus.failed'),
      subtitle: describeBackupFailure(t, failure),
    };
  }
  if (isPending || isDue) {
    const subtitle = describeNextBackup(t, status, isOnline);
    return { icon: isOnline ? CloudUpload : CloudOff, iconTone: 'warning', title: t('backupStatus.pending'), subtitle };
  }
  if (lastBackup?.isConsistent === false) {
    return {
      icon: CloudAlert,
      iconTone: 'warning',
      title: t('backupStatus.inconsistent'),
      subtitle: t('backupStatus.inconsistentHint'),
    };
  }
  return {
    icon: CloudCheck,
    iconTone: 'success',
    title: t('backupStatus.upToDate'),
    subtitle: t('backupStatus.upToDateHint'),
  };
}

/** The state of the Drive backup in one line, for Home and the Backup screen. Undefined while `status` is. */
export function useBackupHeadline(status: BackupStatus | undefined): BackupHeadline | undefined {
  const t = useTranslator();
  const today = useToday();
  const isOnline = useIsOnline();
  const isRunning = useIsRunning('driveBackup');
  if (isRunning) return { icon: CloudUpload, iconTone: 'primary', title: t('backupStatus.running') };
  if (!status) return undefined;
  return status.isSignedIn ? buildSignedInHeadline(t, status, isOnline) : buildSignedOutHeadline(t, status, today);
}

/** Home's line about the backup. Null when Drive holds the current books. */
export function useBackupNotice(): ListRowProps | null {
  const navigation = useAppNavigation();
  const headline = useBackupHeadline(useBooksQuery(getBackupStatus));
  if (!headline || headline.iconTone === 'success') return null;
  return { ...headline, onPress: () => navigation.navigate('Backup') };
}
