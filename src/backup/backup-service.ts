import { Mutex } from 'async-mutex';
import { findReadableRevision } from '../books/dump/books-summary';
import type { BooksFile } from '../books/snapshot/books-file';
import { createEmitter } from '../lib/emitter';
import type { SignInResult } from '../ports/backup';
import type { Unsubscribe } from '../ports/device';
import type { OutgoingFile } from '../ports/files';
import type { Ports } from '../ports/ports';
import { backUpToDrive } from './back-up-to-drive';
import type { BackupContext, BackupProgress } from './backup-context';
import type { RestoreWarning } from './backup-error';
import { createBackupFile } from './backup-file';
import { type BackupEvent, createEventHandler } from './backup-schedule';
import { type BackupState, updateBackupState } from './backup-state';
import { connectDrive, disconnectDrive } from './drive-account';
import type { FindValidLicence } from './restore/carry-over';
import { restoreBooks } from './restore/restore-books';
import type { RestoreSource } from './restore/restore-source';

export type BackupOperation = 'driveBackup' | 'fileBackup' | 'restore';

interface RestoreOptions {
  acceptedWarnings?: readonly RestoreWarning[];
  /** Cancels the restore, up to the step `replacing`. */
  signal?: AbortSignal;
}

/**
 * Runs backups and restores one at a time, because they share the scratch databases and the backup state. What the
 * owner waits for goes first: it stops a running Drive backup, which starts again afterwards.
 */
export interface BackupService {
  connectDrive(): Promise<SignInResult>;
  disconnectDrive(): Promise<void>;
  /** The outcome is recorded in the backup state. The request stands until a backup succeeds. */
  backUpNow(): Promise<void>;
  /** Resolves the conflict with the backup that has `checksum` in favour of this phone, and backs up. */
  keepLocalBooks(checksum: string): Promise<void>;
  createBackupFile(password: string, signal?: AbortSignal): Promise<OutgoingFile>;
  /** Fails with `booksChanged` if the books change after this call. */
  restoreBooks(source: RestoreSource, options?: RestoreOptions): Promise<void>;
  /** Stops a running Drive backup, and starts none until the returned function is called. */
  suspendUploads(): () => void;
  /** Runs what is due now, when its time comes, and on each resume, reconnection and commit. */
  startSchedule(): Unsubscribe;
  /** Resolves once nothing is running or queued. */
  waitUntilIdle(): Promise<void>;
  /** Returns null unless `operation` is running or queued. */
  getProgress(operation: BackupOperation): BackupProgress | null;
  subscribeToProgress(listener: () => void): Unsubscribe;
}

export function createBackupService(
  { books, quarantineDatabase }: BooksFile,
  ports: BackupContext['ports'] & Pick<Ports, 'lifecycle' | 'keepAwake'>,
  findValidLicence: FindValidLicence,
): BackupService {
  const mutex = new Mutex();
  const progressChanges = createEmitter();
  const progressByOperation = new Map<BackupOperation, BackupProgress | null>();
  /** Aborted for as long as uploads are suspended. */
  let uploadController = new AbortController();
  let suspensionCount = 0;
  let isScheduleActive = false;
  let cancelTimer: (() => void) | undefined;

  function setProgress(operation: BackupOperation, progress: BackupProgress | null): void {
    progressByOperation.set(operation, progress);
    progressChanges.notifyListeners();
  }

  function trackOperation<Result>(
    operation: BackupOperation,
    signal: AbortSignal | undefined,
    work: (context: BackupContext) => Promise<Result>,
  ): Promise<Result> {
    const releaseScreenLock = ports.keepAwake.acquireLock();
    setProgress(operation, { step: 'waiting', fraction: 0 });
    return work({ books, ports, signal, onProgress: (progress) => setProgress(operation, progress) }).finally(() => {
      releaseScreenLock();
      setProgress(operation, null);
    });
  }

  const handleEvent = createEventHandler(({ signal }) => trackOperation('driveBackup', signal, backUpToDrive));

  async function runDueWork(event: BackupEvent): Promise<void> {
    const { signal } = uploadController;
    if (signal.aborted) return;
    const delayMs = await handleEvent({ books, ports, signal }, event);
    cancelTimer?.();
    if (isScheduleActive && delayMs !== null) cancelTimer = ports.backup.startTimer(delayMs, () => queueEvent('timer'));
  }

  function queueEvent(event: BackupEvent | Promise<BackupEvent>): void {
    mutex.runExclusive(async () => isScheduleActive && runDueWork(await event)).catch(console.error);
  }

  /** Reads the network state at once, because the event can wait behind a backup that outlasts the time offline. */
  async function getCommitEvent(): Promise<BackupEvent> {
    return (await ports.network.isOnline()) ? 'commit' : 'offlineCommit';
  }

  function startSchedule(): Unsubscribe {
    isScheduleActive = true;
    const subscriptions = [
      books.subscribe(() => queueEvent(getCommitEvent())),
      ports.lifecycle.subscribe((state) => state === 'active' && queueEvent('resume')),
      ports.network.subscribe((isOnline) => isOnline && queueEvent('reconnection')),
    ];
    queueEvent('launch');
    return () => {
      isScheduleActive = false;
      cancelTimer?.();
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  function suspendUploads(): () => void {
    suspensionCount++;
    uploadController.abort();
    return () => {
      if (--suspensionCount > 0) return;
      uploadController = new AbortController();
      queueEvent('resume');
    };
  }

  function runWithPriority<Result>(work: () => Promise<Result>): Promise<Result> {
    const resumeUploads = suspendUploads();
    return mutex.runExclusive(work).finally(resumeUploads);
  }

  function requestBackup(changes?: Partial<BackupState>): Promise<void> {
    return mutex.runExclusive(async () => {
      await books.write(updateBackupState, { ...changes, isRequested: true, failure: null });
      await runDueWork('request');
    });
  }

  return {
    connectDrive: () => runWithPriority(() => connectDrive({ books, ports })),
    disconnectDrive: () => runWithPriority(() => disconnectDrive({ books, ports })),
    backUpNow: () => requestBackup(),
    keepLocalBooks: (checksum) => requestBackup({ conflict: null, acknowledgedChecksum: checksum }),
    createBackupFile: (password, signal) =>
      trackOperation('fileBackup', signal, (context) => runWithPriority(() => createBackupFile(context, password))),
    restoreBooks: (source, { acceptedWarnings = [], signal } = {}) =>
      trackOperation('restore', signal, async (context) => {
        const request = { source, acceptedWarnings, confirmedRevision: await books.read(findReadableRevision) };
        await runWithPriority(() => restoreBooks({ ...context, quarantineDatabase, findValidLicence }, request));
      }),
    suspendUploads,
    startSchedule,
    async waitUntilIdle() {
      while (mutex.isLocked()) await mutex.waitForUnlock();
    },
    getProgress: (operation) => progressByOperation.get(operation) ?? null,
    subscribeToProgress: progressChanges.subscribe,
  };
}
