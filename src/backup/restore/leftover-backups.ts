import { groupBy, sumBy } from '../../lib/collections';
import type { BackupContext } from '../backup-context';
import { BackupError } from '../backup-error';
import { type BackupInfo, findNewestBackup } from '../drive/drive-backups';
import { type DriveInspection, inspectDrive } from '../inspect-drive';

/** The backups of another phone or an earlier install. `BackupInfo` describes the newest of them. */
export interface LeftoverBackups extends BackupInfo {
  newestChecksum: string;
  /** Newest first. */
  fileIds: string[];
  byteCount: number;
  /** False while they include Drive's newest backup, or the one that holds this phone's books. */
  isDeletable: boolean;
}

export function listLeftoverBackups(listing: DriveInspection): LeftoverBackups[] {
  const requiredChecksums = [findNewestBackup(listing.backups)?.checksum, listing.lastBackup?.checksum];
  const backupsByPhone = groupBy(listing.backups, ({ phoneId }) => phoneId);
  backupsByPhone.delete(listing.phoneId);
  return [...backupsByPhone.values()].flatMap((backups) =>
    backups.slice(0, 1).map(({ createdAt, summary, checksum }) => ({
      createdAt,
      summary,
      newestChecksum: checksum,
      fileIds: backups.map(({ file }) => file.id),
      byteCount: sumBy(backups, ({ file }) => file.size),
      isDeletable: !backups.some((backup) => requiredChecksums.includes(backup.checksum)),
    })),
  );
}

/** Deletes nothing if that phone has backed up since `leftovers` was listed. */
export async function deleteLeftoverBackups(context: BackupContext, leftovers: LeftoverBackups): Promise<void> {
  const listing = await inspectDrive(context);
  const current = listLeftoverBackups(listing).find(
    ({ newestChecksum }) => newestChecksum === leftovers.newestChecksum,
  );
  if (!current?.isDeletable) throw new BackupError('backupsChanged');
  // Oldest first, so that a retry after a failure finds the same newest backup.
  for (const fileId of [...current.fileIds].reverse()) await listing.drive.deleteFile(fileId);
}
