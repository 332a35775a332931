import type { ReadContext, Transaction } from '../books/context';
import { ignoreCorruption } from '../books/database-health';
import { type BooksSummary, getBooksSummary } from '../books/dump/books-summary';
import { type BackupContext, openDrive } from './backup-context';
import { BackupError, getBackupFailure, isAccessFailure } from './backup-error';
import { BACKUP_STATE, type BackupState, type LastBackup, updateBackupState } from './backup-state';
import { type DriveBackup, findNewestBackup, parseBackups } from './drive/drive-backups';
import type { DriveClient } from './drive/drive-client';
import type { DriveFile } from './drive/drive-response';

interface DriveListing {
  drive: DriveClient;
  /** The id that this phone's uploads carry. */
  phoneId: string;
  files: DriveFile[];
  /** Those of every phone, newest first. */
  backups: DriveBackup[];
}

/** A listing, and what it means for this phone. */
export type DriveInspection = DriveListing & Pick<BackupState, 'lastBackup' | 'conflict'>;

export function listOwnBackups({ backups, phoneId }: DriveListing): DriveBackup[] {
  return backups.filter((backup) => backup.phoneId === phoneId);
}

function findLastBackup({ lastBackup }: BackupState, listing: DriveListing): LastBackup | null {
  if (listing.backups.some(({ checksum, isIntact }) => isIntact && checksum === lastBackup?.checksum))
    return lastBackup;
  const backup = findNewestBackup(listOwnBackups(listing));
  if (!backup) return null;
  const { createdAt, checksum, isConsistent } = backup;
  return { createdAt, checksum, isConsistent, version: null };
}

function countEntries({ saleCount, paymentCount }: BooksSummary): number {
  return saleCount + paymentCount;
}

/** True if a restore has since replaced the books in `backup` with smaller ones, as undoing a restore can. */
async function hasShrunkByRestore(context: ReadContext, state: BackupState, backup: DriveBackup): Promise<boolean> {
  if (backup.restoreCount === state.restoreCount) return false;
  const summary = await getBooksSummary(context).catch(ignoreCorruption);
  return summary !== null && countEntries(summary) < countEntries(backup.summary);
}

async function findConflict(
  context: ReadContext,
  state: BackupState,
  listing: DriveListing,
): Promise<BackupState['conflict']> {
  const newest = findNewestBackup(listing.backups);
  if (!newest || newest.checksum === state.acknowledgedChecksum) return null;
  if (newest.phoneId === listing.phoneId && !(await hasShrunkByRestore(context, state, newest))) return null;
  const { createdAt, summary, checksum } = newest;
  return { createdAt, summary, checksum };
}

/** Applies `changes`, unless a sign-in, backup or restore has outdated the request that began at `initialState`. */
async function recordInspection(
  tx: Transaction,
  initialState: BackupState,
  changes: Partial<BackupState>,
): Promise<void> {
  const state = await BACKUP_STATE.getValue(tx);
  const isCurrent =
    state.isSignedIn &&
    state.account?.permissionId === initialState.account?.permissionId &&
    state.lastBackup?.checksum === initialState.lastBackup?.checksum &&
    state.restoreCount === initialState.restoreCount;
  if (isCurrent) await updateBackupState(tx, changes);
}

async function listDrive(context: BackupContext, { account, databaseId }: BackupState): Promise<DriveListing> {
  const drive = openDrive(context);
  if ((await drive.getAccount()).permissionId !== account?.permissionId) throw new BackupError('wrongAccount');
  const files = await drive.listFiles();
  const phoneId = `${await context.ports.backup.getDeviceId()}.${databaseId}`;
  return { drive, phoneId, files, backups: parseBackups(files) };
}

/**
 * Lists the Drive of the account on record, and corrects the backup state by what it finds. All work on Drive starts
 * here, so none reaches another account, and the status never contradicts what the app has seen.
 */
export async function inspectDrive(context: BackupContext): Promise<DriveInspection> {
  const { books, ports } = context;
  const state = await books.read(BACKUP_STATE.getValue);
  // A database that is too damaged to write must still be able to list and download a backup.
  const recordChanges = (changes: Partial<BackupState>): Promise<unknown> =>
    books.write(recordInspection, state, changes).catch(ignoreCorruption);

  const listing = await listDrive(context, state).catch(async (error: unknown) => {
    const failure = getBackupFailure(error);
    if (isAccessFailure(failure)) await recordChanges({ failure, checkedAt: null });
    throw error;
  });
  const findings = {
    lastBackup: findLastBackup(state, listing),
    conflict: await books.read(findConflict, state, listing),
  };
  await recordChanges({
    ...findings,
    checkedAt: ports.clock.getTime(),
    ...(isAccessFailure(state.failure) && { failure: null }),
  });
  return { ...listing, ...findings };
}
