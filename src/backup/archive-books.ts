import type { BooksVersion } from '../books/snapshot/books-summary';
import { withSnapshot } from '../books/snapshot/snapshot';
import type { Bytes } from '../ports/backup';
import { writeArchive } from './archive/archive';
import type { ArchiveKey } from './archive/keys';
import type { BackupContext } from './backup-context';
import type { BackupInfo } from './drive/drive-backups';

interface ArchivedBooks extends BackupInfo {
  archive: Bytes;
  version: BooksVersion;
}

/** Encrypts the books as they are now. Changes made while it runs are not included. */
export function archiveBooks(
  { books, ports }: BackupContext,
  key: ArchiveKey,
  onProgress?: (fraction: number) => void,
): Promise<ArchivedBooks> {
  return withSnapshot(books, async (snapshot) => {
    const { createdAt, summary, version } = snapshot;
    return { createdAt, summary, version, archive: await writeArchive(ports.crypto, snapshot, key, onProgress) };
  });
}
