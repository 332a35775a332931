import type { Transaction } from '../../books/context';
import { isCorruptionError, isDatabaseIntact } from '../../books/database-health';
import { getBooksVersion } from '../../books/dump/books-summary';
import type { BooksFile } from '../../books/snapshot/books-file';
import { replaceBooks, replaceCorruptBooks, type Replacement } from '../../books/snapshot/replace-books';
import { InvalidDumpError, withStagedDump } from '../../books/snapshot/staging';
import { type BackupContext, startStep } from '../backup-context';
import { BackupError, type RestoreWarning } from '../backup-error';
import { BACKUP_STATE, updateBackupState } from '../backup-state';
import { quarantineCorruptScratchFiles } from '../scratch-files';
import { createLocalCopy, deleteUnregisteredCopy } from './local-copies';
import { type LocalCopy, registerLocalCopy, synchronizeLocalCopyIndex } from './local-copy-index';
import type { RestoreSource } from './restore-source';

type RestoreContext = BackupContext & BooksFile;

interface StagedRestore {
  source: RestoreSource;
  acceptedWarnings: readonly RestoreWarning[];
  isConsistent: boolean;
}

/** Only the newest backup on Drive leaves nothing to back up. */
async function recordRestore(tx: Transaction, { source, isConsistent }: StagedRestore): Promise<void> {
  const { drive, createdAt } = source;
  const { lastBackup } = await BACKUP_STATE.getValue(tx);
  if (drive?.isNewest) {
    await updateBackupState(tx, {
      lastBackup: { createdAt, checksum: drive.checksum, isConsistent, version: await getBooksVersion(tx) },
      acknowledgedChecksum: drive.checksum,
      conflict: null,
      failure: null,
      isRequested: false,
    });
  } else if (lastBackup) {
    await updateBackupState(tx, { lastBackup: { ...lastBackup, version: null } });
  }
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
  if (!restore.isConsistent) requireAccepted(restore, 'inconsistent');
  const copy = await copyCurrentBooks(context, restore);
  const replacement: Replacement = {
    backupCreatedAt: restore.source.createdAt,
    expectedRevision: copy?.revision ?? 0,
    async onReplaced(tx) {
      if (copy) await registerLocalCopy(tx, copy);
      await recordRestore(tx, restore);
    },
  };

  startStep(context, 'replacing');
  try {
    const isReplaced = (await context.books.maintain(isDatabaseIntact))
      ? await replaceBooks(context.books, replacement)
      : await replaceCorruptBooks(context, replacement);
    if (!isReplaced) throw new BackupError('booksChanged');
  } catch (error) {
    if (copy) await deleteUnregisteredCopy(context, copy);
    throw error;
  }
}

/**
 * Replaces the books with `source`, all or nothing, and keeps the replaced books as a local copy.
 * A `RestoreWarning` that is not in `acceptedWarnings` fails it before anything changes.
 */
export async function restoreBooks(
  context: RestoreContext,
  source: RestoreSource,
  acceptedWarnings: readonly RestoreWarning[] = [],
): Promise<void> {
  const { books, ports } = context;
  const dump = await source.openDump(context);
  await quarantineCorruptScratchFiles(context);
  try {
    await withStagedDump(dump, { ...ports, onProgress: startStep(context, 'checking') }, (isConsistent) =>
      commitRestore(context, { source, acceptedWarnings, isConsistent }),
    );
  } catch (error) {
    throw error instanceof InvalidDumpError ? new BackupError('damaged', error) : error;
  }
  // The restore has committed, so a failure here must not be reported as a failed restore.
  await books.write(synchronizeLocalCopyIndex, ports.backup.files).catch(console.error);
}
