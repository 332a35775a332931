import type { Timestamp } from '../../domain/date';
import type { Books, ReadContext, Transaction } from '../books';
import { recordAudit } from '../record-audit';
import { quoteIdentifier, withoutSchemaObjects } from '../sql/schema';
import { getBooksVersion } from './books-summary';
import { listBusinessTables } from './business-tables';
import { withAttachedDatabase } from './scratch-database';

export interface Replacement {
  backupCreatedAt: Timestamp;
  /** The revision of which the caller has kept a copy. Books at any other revision are not replaced. */
  expectedRevision: number;
  /** Runs last, in the same transaction. */
  onReplaced: (tx: Transaction) => Promise<void>;
}

async function setForeignKeys({ driver }: ReadContext, mode: 'ON' | 'OFF'): Promise<void> {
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
  if ((await getBooksVersion(tx)).revision !== expectedRevision) return false;

  // Triggers guard single changes, and must not fire when whole tables are replaced.
  await withoutSchemaObjects(tx.driver, ['trigger'], () => copyStagedTables(tx));
  await recordAudit(tx, { entity: 'backup', entityId: null, action: 'restore', after: { backupCreatedAt } });
  await onReplaced(tx);
  return true;
}

/** Replaces every business table with the one from `withStagedDump`, in one transaction. Returns whether it did. */
export function replaceBooks(books: Books, replacement: Replacement): Promise<boolean> {
  return withAttachedDatabase(books, 'staging', async () => {
    // With foreign keys on, each deleted row would scan every unindexed referencing column. The pragma has no effect
    // inside a transaction, so the three steps are queued together, which lets no other command run between them.
    const [, isReplaced] = await Promise.all([
      books.read(setForeignKeys, 'OFF'),
      books.write(applyReplacement, replacement),
      books.read(setForeignKeys, 'ON'),
    ]);
    return isReplaced;
  });
}
