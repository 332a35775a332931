import { archiveBooks } from './archive-books';
import { type BackupContext, startStep } from './backup-context';
import { BackupError, type BackupFailure, classifyError } from './backup-error';
import { BACKUP_STATE, type BackupState, updateBackupState } from './backup-state';
import { calculateChecksum } from './bytes';
import { buildBackupMetadata } from './drive/drive-backups';
import { getOrCreateKey } from './drive/drive-keys';
import { chooseBackupToReplace } from './drive/retention';
import { inspectDrive, listOwnBackups } from './inspect-drive';

/** Returns the changes to the backup state. */
async function attemptBackup(context: BackupContext): Promise<Partial<BackupState>> {
  const { books, ports } = context;
  startStep(context, 'waiting');
  const listing = await inspectDrive(context);
  const { drive, files, phoneId, conflict, lastBackup } = listing;
  const { restoreCount, hasOfflineChanges } = await books.read(BACKUP_STATE.getValue);
  if (conflict) return {};

  const key = await getOrCreateKey(ports.crypto, drive, files);
  const { archive, createdAt, summary, version, isConsistent } = await archiveBooks(context, key);
  const checksum = await calculateChecksum(ports.crypto, archive);
  const { keyId } = key;
  const upload = {
    metadata: buildBackupMetadata({ phoneId, restoreCount, keyId, checksum, createdAt, summary, isConsistent }),
    content: archive,
    onProgress: startStep(context, 'uploading', archive.length),
  };
  const replaced = chooseBackupToReplace(listOwnBackups(listing), {
    restoreCount,
    verifiedChecksum: lastBackup?.checksum,
  });
  const file = await (replaced ? drive.replaceFile(replaced.file.id, upload) : drive.createFile(upload));

  const storedChecksum = file.sha256Checksum ?? (await calculateChecksum(ports.crypto, await drive.downloadFile(file)));
  if (storedChecksum !== checksum) throw new BackupError('checksumMismatch');
  return {
    lastBackup: { createdAt, checksum, version, isConsistent },
    ...(hasOfflineChanges && { hasOfflineChanges: false, offlineBackupAt: createdAt }),
  };
}

/**
 * Makes one attempt, and records its outcome in the backup state: a good backup, a conflict or a failure.
 * A cancelled attempt is not recorded, so the backup stays due.
 */
export async function backUpToDrive(context: BackupContext): Promise<BackupFailure | null> {
  const changes = await attemptBackup(context).then(
    (result) => ({ ...result, failure: null, isRequested: false }),
    (error: unknown) => ({ failure: classifyError(error) }),
  );
  if (changes.failure !== 'cancelled') await context.books.write(updateBackupState, changes);
  return changes.failure;
}
