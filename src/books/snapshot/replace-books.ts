import type { Timestamp } from '../../domain/date';
import type { Books } from '../books';
import type { MaintenanceContext, Transaction } from '../context';
import { listDeviceSettings } from '../device-settings';
import { saveDraftScreens } from '../drafts';
import { listBusinessTables } from '../dump/books-dump';
import { findReadableRevision } from '../dump/books-summary';
import { recordAudit } from '../record-audit';
import { quoteIdentifier, withoutSchemaObjects } from '../sql/schema';
import type { BooksFile } from './books-file';
import { withAttachedDatabase } from './snapshot';

export interface Replacement {
  backupCreatedAt: Timestamp;
  /** Books for which `findReadableRevision` returns anything else are not replaced. */
  expectedRevision: number | null;
  /** Runs after the replacement, in the same transaction. */
  onReplaced: (tx: Transaction) => Promise<void>;
}

async function setForeignKeys({ driver }: MaintenanceContext, mode: 'ON' | 'OFF'): Promise<void> {
  await driver.query(`PRAGMA foreign_keys = ${mode}`);
}

async function copyStagedTables({ driver }: Transaction): Promise<void> {
  for (const { table } of await listBusinessTables(driver)) {
    const name = quoteIdentifier(table);
    await driver.query(`DELETE FROM main.${name}`);
    // OR ROLLBACK spares SQLite a statement journal as large as the table.
    await driver.query(`INSERT OR ROLLBACK INTO main.${name} SELECT * FROM staging.${name}`);
  }
}

async function applyReplacement(tx: Transaction, replacement: Replacement): Promise<boolean> {
  const { backupCreatedAt, expectedRevision, onReplaced } = replacement;
  if ((await findReadableRevision(tx)) !== expectedRevision) return false;

  // Triggers guard single changes, and must not fire when whole tables are replaced.
  await withoutSchemaObjects(tx.driver, ['trigger'], () => copyStagedTables(tx));
  await recordAudit(tx, { entity: 'backup', entityId: null, action: 'restore', after: { backupCreatedAt } });
  await onReplaced(tx);
  // A draft refers to customers and entries by ids that may now be others'.
  await saveDraftScreens(tx, []);
  return true;
}

/** Replaces every business table with the one from `withStagedDump`, in one transaction. Returns whether it did. */
export function replaceBooks(books: Books, replacement: Replacement): Promise<boolean> {
  return withAttachedDatabase(books, 'staging', async () => {
    // With foreign keys on, each deleted row would scan every unindexed referencing column. The pragma has no effect
    // inside a transaction, so the three steps are queued together, which lets no other command run between them.
    const [, isReplaced] = await Promise.all([
      books.maintain(setForeignKeys, 'OFF'),
      books.write(applyReplacement, replacement),
      books.maintain(setForeignKeys, 'ON'),
    ]);
    return isReplaced;
  });
}

/** `replaceBooks` for a corrupt file, which SQL cannot repair. A new file receives the backup and the device settings. */
export async function replaceCorruptBooks(
  { books, quarantineDatabase }: BooksFile,
  { backupCreatedAt, expectedRevision, onReplaced }: Replacement,
): Promise<boolean> {
  if ((await books.read(findReadableRevision)) !== expectedRevision) return false;
  const deviceSettings = await books.read(listDeviceSettings);
  await quarantineDatabase();
  try {
    return await replaceBooks(books, {
      backupCreatedAt,
      expectedRevision: 0,
      async onReplaced(tx) {
        // Empty books must never inherit the backup state, which would let them rotate out this phone's backups.
        for (const setting of deviceSettings) await tx.db.replaceInto('deviceSetting').values(setting).execute();
        await onReplaced(tx);
      },
    });
  } catch (error) {
    // An empty commit notifies the screens, which find the books empty and offer Restore again.
    await books.write(async () => {});
    throw error;
  }
}
