import type { Transaction } from '../books/context';
import { defineDeviceSetting } from '../books/device-settings';
import type { BooksVersion } from '../books/dump/books-summary';
import type { Timestamp } from '../domain/date';
import type { BackupFailure } from './backup-error';
import type { BackupInfo } from './drive/drive-backups';
import type { DriveAccount } from './drive/drive-client';

/** The backup on Drive that this phone wrote or restored last. */
export interface LastBackup {
  createdAt: Timestamp;
  checksum: string;
  /** Its books pass `checkBooks`. */
  isConsistent: boolean;
  /** The version of the present books that it holds. Null if they are not known to descend from it. */
  version: BooksVersion | null;
}

export interface BackupState {
  /** Random, and set at the first sign-in. A reinstalled app has a new one, so it counts as another phone. */
  databaseId: string | null;
  /** When the owner last confirmed having sent a backup file away. The share sheet does not report it. */
  fileCreatedAt: Timestamp | null;
  restoreCount: number;
  /** The account that was last signed in. The fields below it describe that account's Drive. */
  account: DriveAccount | null;
  isSignedIn: boolean;
  isAutomatic: boolean;
  lastBackup: LastBackup | null;
  /** When a listing last confirmed `lastBackup` and `conflict`. Null if they need confirming. */
  checkedAt: Timestamp | null;
  /** The books changed without a connection, and have not been backed up since. */
  hasOfflineChanges: boolean;
  /** When changes made offline were last backed up. */
  offlineBackupAt: Timestamp | null;
  /** The owner asked for a backup that has not succeeded yet. */
  isRequested: boolean;
  /** Why the last attempt failed. */
  failure: BackupFailure | null;
  /** A backup of other books, which blocks uploads until the owner chooses. */
  conflict: (BackupInfo & { checksum: string }) | null;
  /** The backup that the owner restored, or saw and declined, so that it causes no conflict. */
  acknowledgedChecksum: string | null;
}

export const BACKUP_STATE = defineDeviceSetting<BackupState>('backup', {
  databaseId: null,
  fileCreatedAt: null,
  restoreCount: 0,
  account: null,
  isSignedIn: false,
  isAutomatic: true,
  lastBackup: null,
  checkedAt: null,
  hasOfflineChanges: false,
  offlineBackupAt: null,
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
