import { archiveBooks } from './archive-books';
import { type BackupContext, openDrive, startStep } from './backup-context';
import { BackupError, classifyError } from './backup-error';
import { BACKUP_STATE, type BackupState, updateBackupState } from './backup-state';
import { calculateChecksum } from './bytes';
import { buildBackupMetadata, chooseBackupToReplace, findNewestBackup, parseBackups } from './drive/drive-backups';
import { getOrCreateKey } from './drive/drive-keys';

/** Returns the changes to the backup state. */
async function attemptBackup(context: BackupContext): Promise<Partial<BackupState>> {
  const { books, ports } = context;
  const state = await books.read(BACKUP_STATE.getValue);
  const phoneId = `${await ports.backup.getDeviceId()}.${state.databaseId}`;
  startStep(context, 'checking');

  const drive = openDrive(context);
  const files = await drive.listFiles();
  const backups = parseBackups(files);
  const newest = findNewestBackup(backups);
  if (newest && newest.phoneId !== phoneId && newest.checksum !== state.acknowledgedChecksum) {
    const { createdAt, summary, checksum } = newest;
    return { conflict: { createdAt, summary, checksum }, failure: null, isRequested: false };
  }

  const key = await getOrCreateKey(ports.crypto, drive, files);
  const { archive, createdAt, summary, version, isConsistent } = await archiveBooks(context, key);
  const checksum = await calculateChecksum(ports.crypto, archive);
  const upload = {
    metadata: buildBackupMetadata({ phoneId, checksum, createdAt, summary, isConsistent }),
    content: archive,
    isConnectionSlow: state.failure === 'timeout',
    onProgress: startStep(context, 'uploading', archive.length),
  };
  const ownBackups = backups.filter((backup) => backup.phoneId === phoneId);
  const replaced = chooseBackupToReplace(ownBackups, state.lastBackup?.checksum);
  const file = await (replaced ? drive.replaceFile(replaced.file.id, upload) : drive.createFile(upload));

  const storedChecksum = file.sha256Checksum ?? (await calculateChecksum(ports.crypto, await drive.downloadFile(file)));
  if (storedChecksum !== checksum) throw new BackupError('checksumMismatch');
  return {
    lastBackup: { createdAt, checksum, version, isConsistent },
    conflict: null,
    failure: null,
    isRequested: false,
  };
}

/** Makes one attempt, and records its outcome in the backup state: a good backup, a conflict or a failure. */
export async function backUpToDrive(context: BackupContext): Promise<void> {
  const changes = await attemptBackup(context).catch((error: unknown) => ({ failure: classifyError(error) }));
  await context.books.write(updateBackupState, changes);
}
