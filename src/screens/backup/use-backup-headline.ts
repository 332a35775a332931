import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState } from 'react';
import type { BackupStatus } from '../../backup/backup-state';
import type { IsoDate } from '../../domain/date';
import { BACKUP_STATUS_TEXT as TEXT } from '../../text/backup';
import { BACKUP_FAILURE_MESSAGES } from '../../text/backup-failures';
import type { Tone } from '../../ui/theme';
import { usePorts, useToday } from '../common/services';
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

function describeNextBackup({ isDue, isAutomatic }: BackupStatus, isOnline: boolean): string {
  if (isDue) return isOnline ? TEXT.soon : TEXT.whenOnline;
  if (!isAutomatic) return TEXT.automaticOff;
  return isOnline ? TEXT.afterClose : TEXT.whenOnlineAfterClose;
}

function buildSignedOutHeadline({ fileCreatedAt }: BackupStatus, today: IsoDate): BackupHeadline {
  return fileCreatedAt === null
    ? { icon: CloudOff, iconTone: 'warning', title: TEXT.notSetUp, subtitle: TEXT.notSetUpHint }
    : {
        icon: CloudOff,
        iconTone: 'muted',
        title: TEXT.filesOnly,
        subtitle: TEXT.describeLastFile(fileCreatedAt, today),
      };
}

function buildSignedInHeadline(status: BackupStatus, isOnline: boolean): BackupHeadline {
  const { conflict, failure, isPending, isDue, lastBackup } = status;
  if (conflict) return { icon: CloudAlert, iconTone: 'danger', title: TEXT.conflict, subtitle: TEXT.conflictHint };
  if (failure !== null && failure !== 'offline') {
    return { icon: CloudAlert, iconTone: 'danger', title: TEXT.failed, subtitle: BACKUP_FAILURE_MESSAGES[failure] };
  }
  if (isPending || isDue) {
    const subtitle = describeNextBackup(status, isOnline);
    return { icon: isOnline ? CloudUpload : CloudOff, iconTone: 'warning', title: TEXT.pending, subtitle };
  }
  if (lastBackup?.isConsistent === false) {
    return { icon: CloudAlert, iconTone: 'warning', title: TEXT.inconsistent, subtitle: TEXT.inconsistentHint };
  }
  return { icon: CloudCheck, iconTone: 'success', title: TEXT.upToDate, subtitle: TEXT.upToDateHint };
}

/** The state of the Drive backup in one line, for Home and the Backup screen. Undefined while `status` is. */
export function useBackupHeadline(status: BackupStatus | undefined): BackupHeadline | undefined {
  const today = useToday();
  const isOnline = useIsOnline();
  const isRunning = useIsRunning('driveBackup');
  if (isRunning) return { icon: CloudUpload, iconTone: 'primary', title: TEXT.running };
  if (!status) return undefined;
  return status.isSignedIn ? buildSignedInHeadline(status, isOnline) : buildSignedOutHeadline(status, today);
}
