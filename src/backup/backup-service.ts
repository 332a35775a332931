import { Mutex } from 'async-mutex';
import type { BooksFile } from '../books/snapshot/books-file';
import type { Unsubscribe } from '../ports/device';
import type { OutgoingFile } from '../ports/files';
import type { Ports } from '../ports/ports';
import { backUpToDrive } from './back-up-to-drive';
import type { BackupContext, BackupProgress } from './backup-context';
import type { RestoreWarning } from './backup-error';
import { createBackupFile } from './backup-file';
import { type BackupState, updateBackupState } from './backup-state';
import { type BackupEvent, createBackupTrigger } from './backup-trigger';
import { connectDrive, disconnectDrive } from './drive-account';
import { restoreBooks } from './restore/restore-books';
import type { RestoreSource } from './restore/restore-source';

export type BackupOperation = 'driveBackup' | 'fileBackup' | 'restore';

/** Runs backups and restores one at a time, because they share the scratch databases and the backup state. */
export interface BackupService {
  connectDrive(): Promise<void>;
  disconnectDrive(): Promise<void>;
  /** The outcome is recorded in the backup state. The request stands until a backup succeeds. */
  backUpNow(): Promise<void>;
  /** Resolves the conflict with the backup that has `checksum` in favour of this phone, and backs up. */
  keepLocalBooks(checksum: string): Promise<void>;
  createBackupFile(password: string): Promise<OutgoingFile>;
  restoreBooks(source: RestoreSource, acceptedWarnings?: readonly RestoreWarning[]): Promise<void>;
  /** Runs a due backup now, and on each resume, reconnection and commit. */
  startSchedule(): Unsubscribe;
  /** Returns null unless `operation` is running. */
  getProgress(operation: BackupOperation): BackupProgress | null;
  subscribeToProgress(listener: () => void): Unsubscribe;
}

export function createBackupService(
  { books, quarantineDatabase }: BooksFile,
  ports: BackupContext['ports'] & Pick<Ports, 'lifecycle'>,
): BackupService {
  const mutex = new Mutex();
  const listeners = new Set<() => void>();
  let running: { operation: BackupOperation; progress: BackupProgress } | null = null;

  function setRunning(value: typeof running): void {
    running = value;
    for (const listener of listeners) listener();
  }

  function trackProgress<Result>(
    operation: BackupOperation,
    work: (context: BackupContext) => Promise<Result>,
  ): Promise<Result> {
    const onProgress = (progress: BackupProgress): void => setRunning({ operation, progress });
    return work({ books, ports, onProgress }).finally(() => setRunning(null));
  }

  const backUpIfDue = createBackupTrigger({ books, ports }, () => trackProgress('driveBackup', backUpToDrive));

  function requestBackup(changes?: Partial<BackupState>): Promise<void> {
    return mutex.runExclusive(async () => {
      await books.write(updateBackupState, { ...changes, isRequested: true });
      await backUpIfDue('request');
    });
  }

  function startSchedule(): Unsubscribe {
    let isActive = true;
    function queueCheck(event: BackupEvent): void {
      mutex.runExclusive(async () => isActive && backUpIfDue(event)).catch(console.error);
    }
    const subscriptions = [
      books.subscribe(() => queueCheck('commit')),
      ports.lifecycle.subscribe((state) => state === 'active' && queueCheck('resume')),
      ports.network.subscribe((isOnline) => isOnline && queueCheck('reconnection')),
    ];
    queueCheck('launch');
    return () => {
      isActive = false;
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  return {
    connectDrive: () => mutex.runExclusive(() => connectDrive({ books, ports })),
    disconnectDrive: () => mutex.runExclusive(() => disconnectDrive({ books, ports })),
    backUpNow: () => requestBackup(),
    keepLocalBooks: (checksum) => requestBackup({ conflict: null, acknowledgedChecksum: checksum }),
    createBackupFile: (password) =>
      mutex.runExclusive(() => trackProgress('fileBackup', (context) => createBackupFile(context, password))),
    restoreBooks: (source, acceptedWarnings) =>
      mutex.runExclusive(() =>
        trackProgress('restore', (context) =>
          restoreBooks({ ...context, quarantineDatabase }, source, acceptedWarnings),
        ),
      ),
    startSchedule,
    getProgress: (operation) => (running?.operation === operation ? running.progress : null),
    subscribeToProgress(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
