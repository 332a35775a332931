import type { BackupContext } from './backup-context';
import { type BackupStatus, getBackupStatus } from './backup-state';

const CONSENT_RESUME_WINDOW_MS = 10_000;

export type BackupEvent = 'request' | 'launch' | 'resume' | 'reconnection' | 'commit';

/** Returns a function that calls `runBackup` if a backup is due and `event` may start it. */
export function createBackupTrigger(
  { books, ports }: BackupContext,
  runBackup: () => Promise<void>,
): (event: BackupEvent) => Promise<void> {
  const { clock, network } = ports;
  let lastAttempt: { firstCloseId: number; endedAt: number } | undefined;

  function isRetrySuppressed(event: BackupEvent, { failure, version }: BackupStatus): boolean {
    if (failure === null || !lastAttempt) return false;
    // Only a commit that closes a day retries. Otherwise every sale would start an upload.
    if (event === 'commit') return version.firstCloseId === lastAttempt.firstCloseId;
    // On Android, dismissing Google's consent screen resumes the app, and a retry would open that screen again.
    const isRecent = clock.getMonotonicTime() - lastAttempt.endedAt < CONSENT_RESUME_WINDOW_MS;
    return event === 'resume' && failure === 'tokenUnavailable' && isRecent;
  }

  return async (event) => {
    const status = await books.read(getBackupStatus);
    if (!status.isDue || isRetrySuppressed(event, status)) return;
    // The network state is only a hint, so the owner's request is always attempted.
    if (event !== 'request' && !(await network.isOnline())) return;
    await runBackup();
    lastAttempt = { firstCloseId: status.version.firstCloseId, endedAt: clock.getMonotonicTime() };
  };
}
