import type { Transaction } from '../books/context';
import type { SignInResult } from '../ports/backup';
import { type BackupContext, openDrive, requireGoogleAuth } from './backup-context';
import { BackupError, needsSignIn } from './backup-error';
import { BACKUP_STATE, updateBackupState } from './backup-state';
import { createRandomId } from './bytes';
import type { DriveAccount } from './drive/drive-client';

const SIGNED_OUT_STATE = { isSignedIn: false, isRequested: false, failure: null, conflict: null };

async function saveAccount(tx: Transaction, account: DriveAccount, newDatabaseId: string): Promise<void> {
  const state = await BACKUP_STATE.getValue(tx);
  await updateBackupState(tx, {
    account,
    isSignedIn: true,
    isAutomatic: state.isAutomatic || !state.isSignedIn,
    databaseId: state.databaseId ?? newDatabaseId,
    lastBackup: state.account?.permissionId === account.permissionId ? state.lastBackup : null,
    // Disconnecting the app in Drive's settings ends the session, and can also delete every backup.
    checkedAt: null,
    failure: null,
    conflict: null,
  });
}

export async function disconnectDrive(context: BackupContext): Promise<void> {
  await context.books.write(updateBackupState, SIGNED_OUT_STATE);
  await requireGoogleAuth(context).signOut();
}

/** Signs in, and proves with a Drive request that access was granted. Until then the account on record stays. */
export async function connectDrive(context: BackupContext): Promise<SignInResult> {
  const { books, ports } = context;
  const googleAuth = requireGoogleAuth(context);
  const { isSignedIn, failure } = await books.read(BACKUP_STATE.getValue);
  const hasWorkingSession = isSignedIn && !needsSignIn(failure);
  // Android discards a session as soon as another account is picked, so a switch that cannot finish must not begin.
  if (hasWorkingSession && !(await ports.network.isOnline())) throw new BackupError('offline');

  try {
    return await googleAuth.signIn(async () =>
      books.write(saveAccount, await openDrive(context).getAccount(), createRandomId(ports.crypto)),
    );
  } catch (error) {
    if (isSignedIn && !(await googleAuth.hasSession()))
      await books.write(updateBackupState, { failure: 'signInRequired' });
    throw error instanceof BackupError ? error : new BackupError('signInFailed', error);
  }
}
