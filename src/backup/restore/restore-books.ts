import type { Transaction } from '../../books/context';
import { ignoreCorruption, isCorruptionError, isDatabaseIntact } from '../../books/database-health';
import { getBooksVersion } from '../../books/dump/books-summary';
import type { BooksFile } from '../../books/snapshot/books-file';
import { replaceBooks, replaceCorruptBooks, type Replacement } from '../../books/snapshot/replace-books';
import { InvalidDumpError, withStagedDump } from '../../books/snapshot/staging';
import { type BackupContext, startStep } from '../backup-context';
import { BackupError, getBackupFailure, isAccessFailure, isUnusableBackup, type RestoreWarning } from '../backup-error';
import { BACKUP_STATE, updateBackupState } from '../backup-state';
import { quarantineCorruptScratchFiles } from '../scratch-files';
import { type FindValidLicence, prepareCarryOver } from './carry-over';
import { createLocalCopy, deleteUnregisteredCopy } from './local-copies';
import { type LocalCopy, registerLocalCopy, synchronizeLocalCopyIndex } from './local-copy-index';
import { RESTORE_REVIEW } from './restore-review';
import type { RestoreSource } from './restore-source';

type RestoreContext = BackupContext & BooksFile & { findValidLicence: FindValidLicence };

interface RestoreRequest {
  source: RestoreSource;
  acceptedWarnings: readonly RestoreWarning[];
  /** The result of `findReadableRevision` when the owner confirmed. */
  confirmedRevision: number | null;
}

interface StagedRestore extends RestoreRequest {
  isConsistent: boolean;
}

/** Books that came from Drive are not uploaded until they change, so looking at a backup leaves Drive as it is. */
async function recordRestore(tx: Transaction, { source, isConsistent }: StagedRestore): Promise<void> {
  const { drive, createdAt } = source;
  const { lastBackup, restoreCount, checkedAt, failure } = await BACKUP_STATE.getValue(tx);
  const acknowledgedChecksum = drive?.acknowledgedChecksum ?? null;
  await updateBackupState(tx, {
    restoreCount: restoreCount + 1,
    lastBackup: drive
      ? { createdAt, checksum: drive.checksum, isConsistent, version: await getBooksVersion(tx) }
      : lastBackup && { ...lastBackup, version: null },
    // The owner's earlier choices were about the replaced books.
    acknowledgedChecksum,
    isRequested: false,
    hasOfflineChanges: false,
    conflict: null,
    checkedAt: acknowledgedChecksum === null ? null : checkedAt,
    failure: isAccessFailure(failure) ? failure : null,
  });
}

function requireAccepted({ acceptedWarnings }: StagedRestore, warning: RestoreWarning): void {
  if (!acceptedWarnings.includes(warning)) throw new BackupError(warning);
}

/** Returns null if the books are empty, or if they are unreadable and the owner has accepted that. */
async function copyCurrentBooks(context: RestoreContext, restore: StagedRestore): Promise<LocalCopy | null> {
  try {
    const { revision } = await context.books.read(getBooksVersion);
    return revision > 0 ? await createLocalCopy(context) : null;
  } catch (error) {
    if (!isCorruptionError(error)) throw error;
    requireAccepted(restore, 'copyImpossible');
    return null;
  }
}

async function commitRestore(context: RestoreContext, restore: StagedRestore): Promise<void> {
  const { books, ports } = context;
  const { confirmedRevision } = restore;
  const { createdAt, summary } = restore.source;
  if (!restore.isConsistent) requireAccepted(restore, 'inconsistent');
  const isRecovery = confirmedRevision === 0 && ports.backup.quarantine.hasDatabase();
  const applyCarryOver = await books.read(prepareCarryOver, context.findValidLicence);
  const copy = await copyCurrentBooks(context, restore);
  const replacement: Replacement = {
    backupCreatedAt: createdAt,
    expectedRevision: confirmedRevision,
    async onReplaced(tx) {
      if (copy) await registerLocalCopy(tx, copy);
      await applyCarryOver(tx);
      await recordRestore(tx, restore);
      await RESTORE_REVIEW.setValue(tx, { createdAt, summary, isRecovery });
    },
  };

  try {
    startStep(context, 'replacing');
    const isReplaced = (await books.maintain(isDatabaseIntact))
      ? await replaceBooks(books, replacement)
      : await replaceCorruptBooks(context, replacement);
    if (!isReplaced) throw new BackupError('booksChanged');
  } catch (error) {
    if (copy) await deleteUnregisteredCopy(context, copy);
    throw error;
  }
}

async function stageAndCommit(context: RestoreContext, request: RestoreRequest): Promise<void> {
  const dump = await request.source.openDump(context);
  await quarantineCorruptScratchFiles(context);
  try {
    await withStagedDump(dump, { ...context.ports, onProgress: startStep(context, 'checking') }, (isConsistent) =>
      commitRestore(context, { ...request, isConsistent }),
    );
  } catch (error) {
    throw error instanceof InvalidDumpError ? new BackupError('damaged', error) : error;
  }
}

/** A listing does not show every kind of damage. Books that relied on `source` need another backup. */
async function recordUnusableBackup(tx: Transaction, source: RestoreSource): Promise<void> {
  const { lastBackup } = await BACKUP_STATE.getValue(tx);
  if (lastBackup && lastBackup.checksum === source.drive?.checksum) {
    await updateBackupState(tx, { lastBackup: { ...lastBackup, version: null } });
  }
}

/**
 * Replaces the books with `source`, all or nothing, and keeps the replaced books as a local copy.
 * A `RestoreWarning` that is not in `acceptedWarnings` fails it before anything changes.
 */
export async function restoreBooks(context: RestoreContext, request: RestoreRequest): Promise<void> {
  const { books, ports } = context;
  try {
    await stageAndCommit(context, request);
  } catch (error) {
    if (isUnusableBackup(getBackupFailure(error))) {
      await books.write(recordUnusableBackup, request.source).catch(ignoreCorruption);
    }
    throw error;
  }
  // The restore has committed, so a failure here must not be reported as a failed restore.
  await books.write(synchronizeLocalCopyIndex, ports.backup.files).catch(console.error);
}
