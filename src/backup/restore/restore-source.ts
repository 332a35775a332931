import type { BooksDump } from '../../books/dump/books-dump';
import type { BackupContext } from '../backup-context';
import type { BackupInfo } from '../drive/drive-backups';

/** A backup that the owner can choose to restore: on Drive, on this phone or in a file. */
export interface RestoreSource extends BackupInfo {
  /** Set for a backup on Drive. */
  drive?: {
    checksum: string;
    isNewest: boolean;
    /** Drive's newest backup, unless the owner has yet to choose between it and this one. */
    acknowledgedChecksum: string | null;
  };
  openDump(context: BackupContext): Promise<BooksDump>;
}
