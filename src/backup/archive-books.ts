import type { BooksVersion } from '../books/dump/books-summary';
import { withSnapshot } from '../books/snapshot/snapshot';
import { InvalidDumpError, withStagedDump } from '../books/snapshot/staging';
import type { Bytes } from '../ports/backup';
import { writeArchive } from './archive/archive';
import type { ArchiveKey } from './archive/keys';
import { type BackupContext, startStep } from './backup-context';
import { BackupError } from './backup-error';
import type { BackupInfo } from './drive/drive-backups';
import { quarantineCorruptScratchFiles } from './scratch-files';

interface ArchivedBooks extends BackupInfo {
  archive: Bytes;
  version: BooksVersion;
  /** The archived books pass `checkBooks`. */
  isConsistent: boolean;
}

/**
 * Encrypts the books as they are now, after a trial restore has shown that they can be restored.
 * Changes made while it runs are not included.
 */
export async function archiveBooks(context: BackupContext, key: ArchiveKey): Promise<ArchivedBooks> {
  const { books, ports } = context;
  await quarantineCorruptScratchFiles(context);
  return withSnapshot(books, (snapshot) =>
    withStagedDump(snapshot, { ...ports, onProgress: startStep(context, 'checking') }, async (isConsistent) => {
      const { createdAt, summary, version } = snapshot;
      const archive = await writeArchive(ports.crypto, snapshot, key, startStep(context, 'encrypting'));
      return { createdAt, summary, version, archive, isConsistent };
    }),
  ).catch((error: unknown) => {
    throw error instanceof InvalidDumpError ? new BackupError('booksDamaged', error) : error;
  });
}
