import { isCorruptionError } from '../books/database-health';

/** Stops a restore until the owner accepts it. */
export type RestoreWarning = 'inconsistent' | 'copyImpossible';

/** `src/text/en/backup-failures.ts` has the message for each code. */
export type BackupFailure =
  | RestoreWarning
  | 'cancelled'
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'notConfigured'
  | 'signInFailed'
  | 'signInRequired'
  | 'wrongAccount'
  | 'tokenUnavailable'
  | 'scopeNotGranted'
  | 'driveFull'
  | 'driveBusy'
  | 'driveDisabled'
  | 'blockedByAdmin'
  | 'notFound'
  | 'unexpectedResponse'
  | 'checksumMismatch'
  | 'backupsChanged'
  | 'fileTooLarge'
  | 'fileUnreadable'
  | 'notAnArchive'
  | 'newerFormat'
  | 'damaged'
  | 'keyMissing'
  | 'booksChanged'
  | 'booksDamaged'
  | 'localFailure';

const UNUSABLE_BACKUP_FAILURES: BackupFailure[] = ['damaged', 'keyMissing', 'newerFormat', 'notAnArchive', 'notFound'];

/** An expected failure of the network, Drive or an archive. */
export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure, cause?: unknown) {
    super(failure, { cause });
    this.failure = failure;
  }
}

export function hasFailure(error: unknown, ...failures: BackupFailure[]): boolean {
  return error instanceof BackupError && failures.includes(error.failure);
}

export function needsSignIn(failure: BackupFailure | null): boolean {
  return failure === 'signInRequired' || failure === 'wrongAccount' || failure === 'scopeNotGranted';
}

/** True if Google does not let this phone into the Drive, as opposed to being out of reach for a while. */
export function isAccessFailure(failure: BackupFailure | null): boolean {
  return (
    needsSignIn(failure) ||
    failure === 'tokenUnavailable' ||
    failure === 'driveDisabled' ||
    failure === 'blockedByAdmin'
  );
}

export function isRestoreWarning(failure: BackupFailure | null): failure is RestoreWarning {
  return failure === 'inconsistent' || failure === 'copyImpossible';
}

/** True if trying the same backup again cannot succeed. */
export function isUnusableBackup(failure: BackupFailure | null): boolean {
  return UNUSABLE_BACKUP_FAILURES.some((candidate) => candidate === failure);
}

/** An unexpected error is a full disk or a bug. */
export function getBackupFailure(error: unknown): BackupFailure {
  if (error instanceof BackupError) return error.failure;
  return isCorruptionError(error) ? 'booksDamaged' : 'localFailure';
}

/** `getBackupFailure` that also logs an unexpected error. */
export function classifyError(error: unknown): BackupFailure {
  const failure = getBackupFailure(error);
  if (failure === 'localFailure') console.error(error);
  return failure;
}
