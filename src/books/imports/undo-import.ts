import type { IsoDate } from '../../domain/date';
import { type Adjustment, type Entry, isVoid } from '../../domain/entry';
import { parseReason } from '../../domain/strings';
import { RuleError } from '../../domain/violation';
import { groupBy } from '../../lib/collections';
import { markAccountsChanged, type ReadContext, type Transaction } from '../context';
import { type AdjustmentDecisions, applyCorrection, voidWithChildren } from '../corrections/apply-correction';
import { releaseAllocations } from '../entries/allocations';
import { getEntry } from '../entries/entry-queries';
import { voidExpense } from '../expenses/expense-commands';
import { recordAudit } from '../record-audit';
import { revertCustomers } from './import-customers';

export interface UndoRequest {
  importId: number;
  reason: string;
  decisions?: AdjustmentDecisions;
  /** Awaited after each customer's account. */
  onProgress?: (fraction: number) => Promise<void>;
}

const IS_IN_CLOSED_DAY = 'date IN (SELECT date FROM dayClose WHERE reopenedAt IS NULL)';

const IMPORTED_ENTRIES = `
  SELECT id, customerId,
    EXISTS (SELECT 1 FROM allocation WHERE debitId = entry.id OR creditId = entry.id) AS isAllocated,
    EXISTS (SELECT 1 FROM audit WHERE entity = iif(kind = 'opening', 'adjustment', kind) AND entityId = entry.id)
      OR EXISTS (SELECT 1 FROM entry child WHERE child.parentId = entry.id)
      OR EXISTS (SELECT 1 FROM dispute WHERE entryId = entry.id) AS hasHistory
  FROM entry WHERE importId = ?`;

const FORGIVING_ADJUSTMENTS = `
  SELECT * FROM entry WHERE kind IN ('waiver', 'writeOff') AND EXISTS (
    SELECT 1 FROM allocation JOIN entry debit ON debit.id = debitId
    WHERE creditId = entry.id AND endDate IS NULL AND debit.importId = ?)`;

interface ImportedEntry {
  id: number;
  customerId: number;
  isAllocated: 0 | 1;
  hasHistory: 0 | 1;
}

async function requireNoClosedDay({ driver }: ReadContext, importId: number): Promise<void> {
  const condition = `WHERE importId = ? AND voidReason IS NULL AND ${IS_IN_CLOSED_DAY} LIMIT 1`;
  const [blockingEntry] = await driver.query<Entry>(`SELECT * FROM entry ${condition}`, [importId]);
  const [expense] = await driver.query<{ date: IsoDate }>(`SELECT date FROM expense ${condition}`, [importId]);
  const date = blockingEntry?.date ?? expense?.date;
  if (date !== undefined) throw new RuleError({ code: 'dayClosed', date, blockingEntry });
}

/** An entry that was edited, bounced, disputed or the like is voided, which keeps that trail. The rest are deleted. */
async function removeEntries(tx: Transaction, entries: ImportedEntry[], reason: string): Promise<void> {
  markAccountsChanged(tx, entries);
  const deletedIds: number[] = [];
  for (const { id, isAllocated, hasHistory } of entries) {
    if (hasHistory === 1) {
      const entry = await getEntry(tx, id);
      if (!isVoid(entry)) await voidWithChildren(tx, entry, reason);
    } else {
      if (isAllocated === 1) await releaseAllocations(tx, id);
      deletedIds.push(id);
    }
  }
  await tx.driver.query('DELETE FROM saleLine WHERE saleId IN (SELECT value FROM json_each(?))', [
    JSON.stringify(deletedIds),
  ]);
  await tx.driver.query('DELETE FROM entry WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(deletedIds)]);
}

async function removeExpenses(tx: Transaction, importId: number, reason: string): Promise<void> {
  await tx.driver.query(
    `DELETE FROM expense WHERE importId = ?
       AND NOT EXISTS (SELECT 1 FROM audit WHERE entity = 'expense' AND entityId = expense.id)`,
    [importId],
  );
  const edited = tx.db
    .selectFrom('expense')
    .select('id')
    .where('importId', '=', importId)
    .where('voidReason', 'is', null);
  for (const { id } of await edited.execute()) await voidExpense(tx, { expenseId: id, reason });
}

async function removeImportedEntries(
  tx: Transaction,
  { importId, reason, decisions, onProgress }: UndoRequest,
): Promise<void> {
  const entries = await tx.driver.query<ImportedEntry>(IMPORTED_ENTRIES, [importId]);
  const accounts = [...groupBy(entries, (entry) => entry.customerId).values()];
  await applyCorrection(tx, {
    targets: accounts.flatMap((accountEntries) => accountEntries.slice(0, 1)),
    dependents: await tx.driver.query<Adjustment>(FORGIVING_ADJUSTMENTS, [importId]),
    decisions,
    reason,
    async applyChange() {
      let removedCount = 0;
      for (const accountEntries of accounts) {
        await removeEntries(tx, accountEntries, reason);
        removedCount += accountEntries.length;
        await onProgress?.(removedCount / entries.length);
      }
    },
  });
}

/** Takes back everything that an import added and forgets its rows, so that the file can be imported afresh. */
export async function undoImport(tx: Transaction, request: UndoRequest): Promise<void> {
  const { importId } = request;
  const reason = parseReason(request.reason);
  const batch = await tx.db.selectFrom('importBatch').selectAll().where('id', '=', importId).executeTakeFirstOrThrow();
  if (batch.undoneAt !== null) throw new RuleError({ code: 'alreadyVoid' });
  await requireNoClosedDay(tx, importId);

  await removeImportedEntries(tx, { ...request, reason });
  await removeExpenses(tx, importId, reason);
  await revertCustomers(tx, importId);

  await tx.db.deleteFrom('importedDay').where('importId', '=', importId).execute();
  await tx.db.updateTable('importBatch').set({ undoneAt: tx.now }).where('id', '=', importId).execute();
  const before = { fileName: batch.fileName, rowCount: batch.recordCount, amount: batch.amount };
  await recordAudit(tx, { entity: 'import', entityId: importId, action: 'void', before, reason });
}
