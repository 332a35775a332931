import type { BooksDump } from '../../books/dump/books-dump';
import { openArchive } from '../archive/archive';
import { type BackupContext, openDrive, startStep } from '../backup-context';
import { BackupError } from '../backup-error';
import { calculateChecksum } from '../bytes';
import { findNewestBackup, parseBackups } from '../drive/drive-backups';
import { downloadKeys } from '../drive/drive-keys';
import type { RestoreSource } from './restore-source';

/** Lists Drive again, because another phone may have replaced the file since the owner chose it. */
async function downloadDump(context: BackupContext, checksum: string): Promise<BooksDump> {
  const { crypto } = context.ports;
  startStep(context, 'downloading');
  const drive = openDrive(context);
  const files = await drive.listFiles();
  const file = parseBackups(files).find((backup) => backup.checksum === checksum)?.file;
  if (!file) throw new BackupError('notFound');

  const archive = await drive.downloadFile(file, startStep(context, 'downloading', file.size));
  if ((await calculateChecksum(crypto, archive)) !== checksum) throw new BackupError('damaged');
  return openArchive(archive, await downloadKeys(crypto, drive, files));
}

/** Lists the backups of every phone, newest first. */
export async function listDriveSources(context: BackupContext): Promise<RestoreSource[]> {
  const backups = parseBackups(await openDrive(context).listFiles());
  const newestChecksum = findNewestBackup(backups)?.checksum;
  return backups.map(({ createdAt, summary, checksum }) => ({
    createdAt,
    summary,
    drive: { checksum, isNewest: checksum === newestChecksum },
    openDump: (restoreContext) => downloadDump(restoreContext, checksum),
  }));
}
