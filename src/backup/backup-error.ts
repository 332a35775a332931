/** `src/text/backup-failures.ts` has the message for each code. */
export type BackupFailure =
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'notConfigured'
  | 'signInFailed'
  | 'signInRequired'
  | 'tokenUnavailable'
  | 'scopeNotGranted'
  | 'driveFull'
  | 'driveBusy'
  | 'driveDisabled'
  | 'blockedByAdmin'
  | 'notFound'
  | 'unexpectedResponse'
  | 'checksumMismatch'
  | 'fileTooLarge'
  | 'fileUnreadable'
  | 'notAnArchive'
  | 'newerFormat'
  | 'damaged'
  | 'keyMissing'
  | 'booksChanged'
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
  return failure === 'signInRequired' || failure === 'scopeNotGranted';
}

/** True if trying the same backup again cannot succeed. */
export function isUnusableBackup(failure: BackupFailure | null): boolean {
  return UNUSABLE_BACKUP_FAILURES.some((candidate) => candidate === failure);
}

/** Any error other than a `BackupError` is a full disk or a bug, and is logged. */
export function classifyError(error: unknown): BackupFailure {
  if (error instanceof BackupError) return error.failure;
  console.error(error);
  return 'localFailure';
}
