import type { ReadContext } from '../books/context';
import { ignoreCorruption } from '../books/database-health';
import { type BooksVersion, countEntriesChangedSince, getBooksVersion } from '../books/dump/books-summary';
import { MS_PER_DAY, type Timestamp } from '../domain/date';
import { BACKUP_STATE, type BackupState } from './backup-state';

const OFFLINE_BACKUP_INTERVAL_MS = MS_PER_DAY / 24;
const CHECK_INTERVAL_MS = 7 * MS_PER_DAY;

/** It is derived from stored data, so whatever is due survives a restart. */
export interface BackupStatus extends BackupState {
  version: BooksVersion;
  /** The books have changed since the last good backup. */
  isPending: boolean;
  /** When the next backup becomes due unless a close comes first. Null if none is planned. */
  dueAt: Timestamp | null;
  isDue: boolean;
  /** Drive should be listed, to see that it still holds `lastBackup`. */
  isCheckDue: boolean;
}

/** Returns `now` once the interval is over. The absolute value keeps a wrong, future `start` from suspending it. */
function getIntervalEnd(start: Timestamp | null, durationMs: number, now: Timestamp): Timestamp {
  return start === null || Math.abs(now - start) >= durationMs ? now : start + durationMs;
}

function getAutomaticDueTime(state: BackupState, version: BooksVersion, now: Timestamp): Timestamp {
  const { lastBackup, hasOfflineChanges, offlineBackupAt } = state;
  if (lastBackup?.version?.lastCloseId !== version.lastCloseId) return now;
  const dailyTime = getIntervalEnd(lastBackup.createdAt, MS_PER_DAY, now);
  if (!hasOfflineChanges) return dailyTime;
  return Math.min(dailyTime, getIntervalEnd(offlineBackupAt, OFFLINE_BACKUP_INTERVAL_MS, now));
}

export async function getBackupStatus(context: ReadContext): Promise<BackupStatus> {
  const { now } = context;
  const state = await BACKUP_STATE.getValue(context);
  const version = await getBooksVersion(context);
  const isPending = version.revision !== state.lastBackup?.version?.revision;

  function getDueTime(): Timestamp | null {
    if (!state.isSignedIn || version.revision === 0) return null;
    if (state.isRequested) return now;
    return state.isAutomatic && isPending && !state.conflict ? getAutomaticDueTime(state, version, now) : null;
  }

  const dueAt = getDueTime();
  const isCheckDue = state.isSignedIn && getIntervalEnd(state.checkedAt, CHECK_INTERVAL_MS, now) === now;
  return { ...state, version, isPending, dueAt, isDue: dueAt === now, isCheckDue };
}

export interface BackupOverview extends BackupStatus {
  /** The entries that were added or changed since the last backup, or 0 if that is not known. */
  pendingEntryCount: number;
}

export async function getBackupOverview(context: ReadContext): Promise<BackupOverview> {
  const status = await getBackupStatus(context);
  const { isSignedIn, isPending, lastBackup, conflict } = status;
  // Another phone's backup may hold any of these entries.
  const backedUpRevision = lastBackup || conflict ? lastBackup?.version?.revision : 0;
  if (!isSignedIn || !isPending || backedUpRevision === undefined) return { ...status, pendingEntryCount: 0 };
  const entryCount = await countEntriesChangedSince(context, backedUpRevision).catch(ignoreCorruption);
  return { ...status, pendingEntryCount: entryCount ?? 0 };
}
