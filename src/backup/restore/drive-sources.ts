import type { BooksDump } from '../../books/dump/books-dump';
import { openArchive } from '../archive/archive';
import { type BackupContext, startStep } from '../backup-context';
import { BackupError } from '../backup-error';
import { calculateChecksum } from '../bytes';
import { findNewestBackup } from '../drive/drive-backups';
import { downloadKeys } from '../drive/drive-keys';
import { inspectDrive } from '../inspect-drive';
import { type LeftoverBackups, listLeftoverBackups } from './leftover-backups';
import type { RestoreSource } from './restore-source';

/** Lists Drive again, because another phone may have replaced the file since the owner chose it. */
async function downloadDump(context: BackupContext, checksum: string): Promise<BooksDump> {
  const { crypto } = context.ports;
  startStep(context, 'downloading');
  const { drive, files, backups } = await inspectDrive(context);
  const file = backups.find((backup) => backup.checksum === checksum)?.file;
  if (!file) throw new BackupError('notFound');

  const archive = await drive.downloadFile(file, startStep(context, 'downloading', file.size));
  if ((await calculateChecksum(crypto, archive)) !== checksum) throw new BackupError('damaged');
  return openArchive(archive, await downloadKeys(crypto, drive, files));
}

export interface DriveContents {
  /** The backups of every phone, newest first. */
  sources: RestoreSource[];
  leftovers: LeftoverBackups[];
}

export async function getDriveContents(context: BackupContext): Promise<DriveContents> {
  const listing = await inspectDrive(context);
  const newest = findNewestBackup(listing.backups);
  const sources = listing.backups.map(({ createdAt, summary, checksum }): RestoreSource => {
    const isNewest = checksum === newest?.checksum;
    const acknowledgedChecksum = isNewest || newest?.phoneId === listing.phoneId ? newest.checksum : null;
    return {
      createdAt,
      summary,
      drive: { checksum, isNewest, acknowledgedChecksum },
      openDump: (restoreContext) => downloadDump(restoreContext, checksum),
    };
  });
  return { sources, leftovers: listLeftoverBackups(listing) };
}
