import type { BackupContext } from './backup-context';
import { type BackupFailure, classifyError } from './backup-error';
import { updateBackupState } from './backup-state';
import { type BackupStatus, getBackupStatus } from './backup-status';
import { inspectDrive } from './inspect-drive';

const CONSENT_RESUME_WINDOW_MS = 10_000;

export type BackupEvent = 'request' | 'launch' | 'resume' | 'reconnection' | 'timer' | 'commit' | 'offlineCommit';

/** Runs what is due, if `event` may start it. Returns the delay until a backup that is not due yet, or null. */
type HandleEvent = (context: BackupContext, event: BackupEvent) => Promise<number | null>;

export function createEventHandler(runBackup: (context: BackupContext) => Promise<BackupFailure | null>): HandleEvent {
  /** The latest close when the last backup failed, or null if it did not fail. */
  let failedCloseId: number | null = null;
  let hasCheckFailed = false;
  let lastAttemptEndedAt = -Infinity;

  function isRetrySuppressed({ ports }: BackupContext, event: BackupEvent, status: BackupStatus): boolean {
    // After a failure, only a commit that closes a day retries. Otherwise every sale would.
    if (event === 'commit' || event === 'offlineCommit') {
      return status.isDue ? status.version.lastCloseId === failedCloseId : hasCheckFailed;
    }
    // On Android, dismissing Google's consent screen resumes the app, and a retry would open that screen again.
    const isRecent = ports.clock.getMonotonicTime() - lastAttemptEndedAt < CONSENT_RESUME_WINDOW_MS;
    return event === 'resume' && status.failure === 'tokenUnavailable' && isRecent;
  }

  async function runDueWork(context: BackupContext, { isDue, version }: BackupStatus): Promise<void> {
    if (isDue) {
      failedCloseId = version.lastCloseId;
      const failure = await runBackup(context);
      if (failure === null || failure === 'offline') failedCloseId = null;
    } else {
      hasCheckFailed = (await inspectDrive(context).then(() => null, classifyError)) !== null;
    }
    lastAttemptEndedAt = context.ports.clock.getMonotonicTime();
  }

  return async (context, event) => {
    const { books, ports } = context;
    const status = await books.read(getBackupStatus);
    const { dueAt, isDue, isCheckDue } = status;
    if (dueAt === null && !isCheckDue) return null;

    if (event === 'offlineCommit' && status.isPending && !status.hasOfflineChanges) {
      // This commit is an event too, which acts on the new `dueAt`.
      await books.write(updateBackupState, { hasOfflineChanges: true });
      return null;
    }
    // The network state is only a hint, so the owner's request is always attempted.
    if (event !== 'request' && !(await ports.network.isOnline())) return null;
    if ((isDue || isCheckDue) && !isRetrySuppressed(context, event, status)) await runDueWork(context, status);
    return dueAt === null || isDue ? null : dueAt - ports.clock.getTime();
  };
}
