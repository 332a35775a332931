import type { Transaction } from '../books/context';
import { ignoreCorruption } from '../books/database-health';
import { type BooksSummary, getBooksSummary } from '../books/dump/books-summary';
import { type BackupContext, openDrive } from './backup-context';
import { BackupError, getBackupFailure, isAccessFailure } from './backup-error';
import { BACKUP_STATE, type BackupState, type LastBackup, updateBackupState } from './backup-state';
import { type DriveBackup, findNewestBackup, parseBackups } from './drive/drive-backups';
import type { DriveClient } from './drive/drive-client';
import type { DriveFile } from './drive/drive-response';

export interface DriveListing {
  drive: DriveClient;
  /** The id that this phone's uploads carry. */
  phoneId: string;
  files: DriveFile[];
  /** Those of every phone, newest first. */
  backups: DriveBackup[];
}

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
async function hasShrunkByRestore(tx: Transaction, state: BackupState, backup: DriveBackup): Promise<boolean> {
  if (backup.restoreCount === state.restoreCount) return false;
  const summary = await getBooksSummary(tx).catch(ignoreCorruption);
  return summary !== null && countEntries(summary) < countEntries(backup.summary);
}

async function findConflict(
  tx: Transaction,
  state: BackupState,
  listing: DriveListing,
): Promise<BackupState['conflict']> {
  const newest = findNewestBackup(listing.backups);
  if (!newest || newest.checksum === state.acknowledgedChecksum) return null;
  if (newest.phoneId === listing.phoneId && !(await hasShrunkByRestore(tx, state, newest))) return null;
  const { createdAt, summary, checksum } = newest;
  return { createdAt, summary, checksum };
}

/** Applies `getChanges`, unless a sign-in, backup or restore has outdated the request that began at `initialState`. */
async function recordInspection(
  tx: Transaction,
  initialState: BackupState,
  getChanges: (state: BackupState) => Promise<Partial<BackupState>>,
): Promise<void> {
  const state = await BACKUP_STATE.getValue(tx);
  const isCurrent =
    state.isSignedIn &&
    state.account?.permissionId === initialState.account?.permissionId &&
    state.lastBackup?.checksum === initialState.lastBackup?.checksum;
  if (isCurrent) await updateBackupState(tx, await getChanges(state));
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
export async function inspectDrive(context: BackupContext): Promise<DriveListing> {
  const { books } = context;
  const initialState = await books.read(BACKUP_STATE.getValue);
  const listing = await listDrive(context, initialState).catch(async (error: unknown) => {
    const failure = getBackupFailure(error);
    if (isAccessFailure(failure))
      await books.write(recordInspection, initialState, async () => ({ failure, checkedAt: null }));
    throw error;
  });
  await books.write((tx) =>
    recordInspection(tx, initialState, async (state) => ({
      checkedAt: tx.now,
      lastBackup: findLastBackup(state, listing),
      conflict: await findConflict(tx, state, listing),
      failure: isAccessFailure(state.failure) ? null : state.failure,
    })),
  );
  return listing;
}
