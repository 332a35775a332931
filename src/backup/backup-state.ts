import type { ReadContext, Transaction } from '../books/context';
import { defineDeviceSetting } from '../books/device-settings';
import { type BooksVersion, getBooksVersion } from '../books/dump/books-summary';
import { MS_PER_DAY, type Timestamp } from '../domain/date';
import type { BackupFailure } from './backup-error';
import type { BackupInfo } from './drive/drive-backups';
import type { DriveAccount } from './drive/drive-client';

interface LastBackup {
  createdAt: Timestamp;
  checksum: string;
  /** Its books pass `checkBooks`. */
  isConsistent: boolean;
  /** Null after a restore or a new sign-in, when Drive is not known to hold the current books. */
  version: BooksVersion | null;
}

export interface BackupState {
  /** Random, and set at the first sign-in. A reinstalled app has a new one, so it counts as another phone. */
  databaseId: string | null;
  /** When a backup file last reached the share sheet, which does not report whether the owner then kept it. */
  fileCreatedAt: Timestamp | null;
  /** The account that was last signed in. The fields below it describe that account's Drive. */
  account: DriveAccount | null;
  isSignedIn: boolean;
  isAutomatic: boolean;
  lastBackup: LastBackup | null;
  /** The owner asked for a backup that has not succeeded yet. */
  isRequested: boolean;
  /** Why the last attempt failed. */
  failure: BackupFailure | null;
  /** Another phone's backup that blocks uploads until the owner chooses. */
  conflict: (BackupInfo & { checksum: string }) | null;
  /** Another phone's backup that the owner restored, or saw and declined. */
  acknowledgedChecksum: string | null;
}

export const BACKUP_STATE = defineDeviceSetting<BackupState>('backup', {
  databaseId: null,
  fileCreatedAt: null,
  account: null,
  isSignedIn: false,
  isAutomatic: true,
  lastBackup: null,
  isRequested: false,
  failure: null,
  conflict: null,
  acknowledgedChecksum: null,
});

export async function updateBackupState(tx: Transaction, changes: Partial<BackupState>): Promise<void> {
  await BACKUP_STATE.setValue(tx, { ...(await BACKUP_STATE.getValue(tx)), ...changes });
}

export function recordBackupFile(tx: Transaction): Promise<void> {
  return updateBackupState(tx, { fileCreatedAt: tx.now });
}

export interface BackupStatus extends BackupState {
  version: BooksVersion;
  /** The books have changed since the last good backup. */
  isPending: boolean;
  /** A backup should run at the next trigger. It is derived from stored data, so it survives a restart. */
  isDue: boolean;
}

function isScheduled({ lastBackup }: BackupState, version: BooksVersion, now: Timestamp): boolean {
  if (!lastBackup?.version) return true;
  // The absolute value keeps a backup made under a wrong, future date from suspending the schedule.
  const hasDayPassed = Math.abs(now - lastBackup.createdAt) >= MS_PER_DAY;
  return hasDayPassed || version.firstCloseId !== lastBackup.version.firstCloseId;
}

export async function getBackupStatus(context: ReadContext): Promise<BackupStatus> {
  const state = await BACKUP_STATE.getValue(context);
  const version = await getBooksVersion(context);
  const isPending = version.revision !== state.lastBackup?.version?.revision;
  const canUpload = state.isSignedIn && !state.conflict && version.revision > 0;
  const isAutomaticDue = state.isAutomatic && isPending && isScheduled(state, version, context.now);
  return { ...state, version, isPending, isDue: canUpload && (state.isRequested || isAutomaticDue) };
}
