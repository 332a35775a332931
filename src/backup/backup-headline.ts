import type { IsoDate } from '../domain/date';
import { formatInlineDateTime, formatTime } from '../text/format-date';
import type { Translator } from '../text/translator';
import type { BackupOverview } from './backup-status';
import { describeBackupFailure } from './backup-wording';

export interface BackupHeadline {
  kind: 'off' | 'filesOnly' | 'blocked' | 'pending' | 'doubtful' | 'upToDate';
  title: string;
  subtitle: string;
}

function describeSignedOut(
  t: Translator,
  { fileCreatedAt, lastBackup }: BackupOverview,
  today: IsoDate,
): BackupHeadline {
  if (fileCreatedAt !== null && fileCreatedAt >= (lastBackup?.createdAt ?? 0)) {
    const time = formatInlineDateTime(t, fileCreatedAt, today);
    return { kind: 'filesOnly', title: t('backupStatus.filesOnly'), subtitle: t('backupStatus.lastFile', { time }) };
  }
  return lastBackup
    ? { kind: 'off', title: t('backupStatus.signedOut'), subtitle: t('backupStatus.signedOutHint') }
    : { kind: 'off', title: t('backupStatus.notSetUp'), subtitle: t('backupStatus.notSetUpHint') };
}

/** Words `dueAt`, which the schedule acts on, so that it promises only what will happen. */
function describeNextBackup(t: Translator, overview: BackupOverview, isOnline: boolean): string {
  const { dueAt, isDue, hasOfflineChanges } = overview;
  if (dueAt === null) return t('backupStatus.automaticOff');
  if (isDue) return t(isOnline ? 'backupStatus.soon' : 'backupStatus.whenOnline');
  if (!hasOfflineChanges) return t(isOnline ? 'backupStatus.afterClose' : 'backupStatus.whenOnlineAfterClose');
  return t(isOnline ? 'backupStatus.atTime' : 'backupStatus.whenOnlineAfterTime', { time: formatTime(t, dueAt) });
}

function describeSignedIn(t: Translator, overview: BackupOverview, isOnline: boolean): BackupHeadline {
  const { conflict, failure, isPending, isDue, lastBackup, checkedAt } = overview;
  if (failure !== null && failure !== 'offline') {
    return { kind: 'blocked', title: t('backupStatus.failed'), subtitle: describeBackupFailure(t, failure) };
  }
  if (conflict) return { kind: 'blocked', title: t('backupStatus.conflict'), subtitle: t('backupStatus.conflictHint') };
  if (isPending || isDue) {
    return { kind: 'pending', title: t('backupStatus.pending'), subtitle: describeNextBackup(t, overview, isOnline) };
  }
  if (checkedAt === null) {
    return { kind: 'doubtful', title: t('backupStatus.unchecked'), subtitle: t('backupStatus.uncheckedHint') };
  }
  return lastBackup?.isConsistent
    ? { kind: 'upToDate', title: t('backupStatus.upToDate'), subtitle: t('backupStatus.upToDateHint') }
    : { kind: 'doubtful', title: t('backupStatus.inconsistent'), subtitle: t('backupStatus.inconsistentHint') };
}

export function buildBackupHeadline(
  t: Translator,
  overview: BackupOverview,
  { isOnline, today }: { isOnline: boolean; today: IsoDate },
): BackupHeadline {
  return overview.isSignedIn ? describeSignedIn(t, overview, isOnline) : describeSignedOut(t, overview, today);
}
