import type { Transaction } from '../../books/books';
import { getBooksVersion } from '../../books/snapshot/books-summary';
import { replaceBooks } from '../../books/snapshot/replace-books';
import { clearStaging, InvalidDumpError, stageDump } from '../../books/snapshot/staging';
import { type BackupContext, startStep } from '../backup-context';
import { BackupError } from '../backup-error';
import { BACKUP_STATE, updateBackupState } from '../backup-state';
import { type LocalCopy, registerLocalCopy, withLocalCopy } from './local-copies';
import type { RestoreSource } from './restore-source';

/** Only the newest backup on Drive leaves nothing to back up. */
async function recordRestore(tx: Transaction, { drive, createdAt }: RestoreSource): Promise<void> {
  const { lastBackup } = await BACKUP_STATE.getValue(tx);
  if (drive?.isNewest) {
    await updateBackupState(tx, {
      lastBackup: { createdAt, checksum: drive.checksum, version: await getBooksVersion(tx) },
      acknowledgedChecksum: drive.checksum,
      conflict: null,
      failure: null,
      isRequested: false,
    });
  } else if (lastBackup) {
    await updateBackupState(tx, { lastBackup: { ...lastBackup, version: null } });
  }
}

async function commitRestore(context: BackupContext, source: RestoreSource, copy: LocalCopy | null): Promise<void> {
  startStep(context, 'replacing');
  const isReplaced = await replaceBooks(context.books, {
    backupCreatedAt: source.createdAt,
    expectedRevision: copy?.revision ?? 0,
    async onReplaced(tx) {
      if (copy) await registerLocalCopy(tx, copy);
      await recordRestore(tx, source);
    },
  });
  if (!isReplaced) throw new BackupError('booksChanged');
}

/** Replaces the books with `source`, all or nothing, and keeps the replaced books as a local copy. */
export async function restoreBooks(context: BackupContext, source: RestoreSource): Promise<void> {
  const { books, ports } = context;
  const dump = await source.openDump(context);
  try {
    await stageDump(ports, dump, startStep(context, 'checking'));
    const hasBooks = (await books.read(getBooksVersion)).revision > 0;
    if (hasBooks) await withLocalCopy(context, (copy) => commitRestore(context, source, copy));
    else await commitRestore(context, source, null);
  } catch (error) {
    throw error instanceof InvalidDumpError ? new BackupError('damaged', error) : error;
  } finally {
    // This only frees disk space: `stageDump` clears the database again.
    await clearStaging(ports.openDatabase).catch(() => {});
  }
}
