import type { Transaction } from '../books/context';
import { type BackupContext, openDrive, requireGoogleAuth } from './backup-context';
import { BackupError } from './backup-error';
import { BACKUP_STATE, updateBackupState } from './backup-state';
import { createRandomId } from './bytes';
import type { DriveAccount } from './drive/drive-client';

const SIGNED_OUT_STATE = { isSignedIn: false, isRequested: false, failure: null, conflict: null };

async function saveAccount(tx: Transaction, account: DriveAccount, newDatabaseId: string): Promise<void> {
  const state = await BACKUP_STATE.getValue(tx);
  const lastBackup = state.account?.permissionId === account.permissionId ? state.lastBackup : null;
  await updateBackupState(tx, {
    account,
    isSignedIn: true,
    isAutomatic: state.isAutomatic || !state.isSignedIn,
    databaseId: state.databaseId ?? newDatabaseId,
    // Disconnecting the app in Drive's settings ends the session, and can also delete every backup.
    lastBackup: lastBackup && { ...lastBackup, version: null },
    failure: null,
    conflict: null,
  });
}

export async function disconnectDrive(context: BackupContext): Promise<void> {
  await context.books.write(updateBackupState, SIGNED_OUT_STATE);
  await requireGoogleAuth(context).signOut();
}

/** Signs in, and proves with a Drive request that access was granted. A cancelled sign-in changes nothing. */
export async function connectDrive(context: BackupContext): Promise<void> {
  const { books, ports } = context;
  const googleAuth = requireGoogleAuth(context);
  const result = await googleAuth.signIn().catch((error: unknown) => {
    throw new BackupError('signInFailed', error);
  });
  if (result === 'cancelled') return;

  try {
    await books.write(saveAccount, await openDrive(context).getAccount(), createRandomId(ports.crypto));
  } catch (error) {
    // The new session may belong to another account than the one on record.
    await disconnectDrive(context);
    throw error;
  }
}
