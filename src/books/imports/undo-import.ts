import { CASH_ACCOUNT_ID } from '../../domain/cash-sale';
import type { IsoDate } from '../../domain/date';
import { type Adjustment, type Entry, isVoid } from '../../domain/entry';
import { parseReason } from '../../domain/strings';
import { RuleError } from '../../domain/violation';
import { processInBatches, type ProgressListener, scaleProgress } from '../../lib/progress';
import { markAccountsChanged, type ReadContext, type Transaction } from '../context';
import { applyCorrection, voidWithChildren } from '../corrections/apply-correction';
import type { EditOptions } from '../corrections/edit-entry';
import { refreshOpenAmounts } from '../entries/allocations';
import { getEntry } from '../entries/entry-queries';
import { type EntrySummary, listEntrySummaries } from '../entries/entry-summary';
import { voidExpense } from '../expenses/expense-commands';
import { recordAudit } from '../record-audit';
import { CORRECTION_REASON, revertCorrections } from './import-corrections';
import { findImportTraces, removeImportTraces } from './import-traces';
import { runWithIndexRebuild } from './rebuild-indexes';

export interface UndoRequest extends EditOptions {
  importId: number;
  /** The entries of `listEntriesLostByUndo` that the owner has agreed to lose. */
  acknowledgedIds?: readonly number[];
  onProgress?: ProgressListener;
}

const IS_IN_CLOSED_DAY = 'date IN (SELECT date FROM dayClose WHERE reopenedAt IS NULL)';
const AUDIT_ROWS = `SELECT 1 FROM audit WHERE entity = iif(entry.kind = 'opening', 'adjustment', entry.kind) AND entityId = entry.id`;

const IMPORTED_ENTRIES = `
  SELECT id, customerId,
    EXISTS (${AUDIT_ROWS})
      OR EXISTS (SELECT 1 FROM entry child WHERE child.parentId = entry.id)
      OR (customerId = ${CASH_ACCOUNT_ID} AND EXISTS (
        SELECT 1 FROM entry paid JOIN audit ON entity = 'payment' AND entityId = paid.id WHERE paid.paidWithSaleId = entry.id))
      OR EXISTS (SELECT 1 FROM dispute WHERE entryId = entry.id) AS hasHistory
  FROM entry WHERE importId = ? ORDER BY id DESC`;

const FORGIVING_ADJUSTMENTS = `
  SELECT * FROM entry WHERE kind IN ('waiver', 'writeOff') AND EXISTS (
    SELECT 1 FROM allocation JOIN entry debit ON debit.id = debitId
    WHERE creditId = entry.id AND endDate IS NULL AND debit.importId = ?)`;

/** A recovery is the import's own, and a reversal follows its bounce. */
const LOST_ENTRIES = `
  WHERE (parent.importId = ? AND entry.voidReason IS NULL AND entry.kind NOT IN ('recovery', 'reversal'))
    OR (entry.importId = ? AND EXISTS (${AUDIT_ROWS} AND action IN ('edit', 'void') AND reason IS NOT ?))
  ORDER BY entry.date, entry.id`;

interface ImportedEntry {
  id: number;
  customerId: number;
  hasHistory: 0 | 1;
}

/** Returns the owner's own work that importing the file again would not bring back: tied entries, edits and voids. */
export function listEntriesLostByUndo(context: ReadContext, importId: number): Promise<EntrySummary[]> {
  return listEntrySummaries(context, LOST_ENTRIES, [importId, importId, CORRECTION_REASON]);
}

async function requireNoClosedDay({ driver }: ReadContext, importId: number): Promise<void> {
  const condition = `WHERE importId = ? AND voidReason IS NULL AND ${IS_IN_CLOSED_DAY} LIMIT 1`;
  const [blockingEntry] = await driver.query<Entry>(`SELECT * FROM entry ${condition}`, [importId]);
  const [expense] = await driver.query<{ date: IsoDate }>(`SELECT date FROM expense ${condition}`, [importId]);
  const date = blockingEntry?.date ?? expense?.date;
  if (date !== undefined) throw new RuleError({ code: 'dayClosed', date, blockingEntry });
}

/** Deletes entries with their lines and allocations, and returns the ids of all entries that those allocations joined. */
async function deleteEntries({ driver }: Transaction, entryIds: number[]): Promise<number[]> {
  const ids = [JSON.stringify(entryIds)];
  const isListed = 'IN (SELECT value FROM json_each(?))';
  const credits = await driver.query<{ id: number }>(
    `DELETE FROM allocation WHERE debitId ${isListed} RETURNING creditId AS id`,
    ids,
  );
  const debits = await driver.query<{ id: number }>(
    `DELETE FROM allocation WHERE creditId ${isListed} RETURNING debitId AS id`,
    ids,
  );
  await driver.query(`DELETE FROM saleLine WHERE saleId ${isListed}`, ids);
  await driver.query(`DELETE FROM entry WHERE id ${isListed}`, ids);
  return [...credits, ...debits].map(({ id }) => id);
}

async function removeImportedEntries(
  tx: Transaction,
  { importId, reason, decisions, onProgress }: UndoRequest,
): Promise<void> {
  const entries = await tx.driver.query<ImportedEntry>(IMPORTED_ENTRIES, [importId]);
  const deletedIds = entries.filter(({ hasHistory }) => hasHistory === 0).map(({ id }) => id);

  async function deleteInBatches(): Promise<void> {
    const reopenedIds = new Set<number>();
    await processInBatches(
      deletedIds,
      async (batch) => (await deleteEntries(tx, batch)).forEach((id) => reopenedIds.add(id)),
      scaleProgress(onProgress, 0, 0.7),
    );
    const sortedIds = [...reopenedIds].sort((first, second) => first - second);
    await processInBatches(sortedIds, (batch) => refreshOpenAmounts(tx, batch), scaleProgress(onProgress, 0.7, 1));
  }

  await applyCorrection(tx, {
    targets: [...new Map(entries.map((entry) => [entry.customerId, entry])).values()],
    dependents: await tx.driver.query<Adjustment>(FORGIVING_ADJUSTMENTS, [importId]),
    decisions,
    reason,
    // An entry that was edited, bounced, disputed or the like is voided, which keeps that trail. The rest are deleted.
    async applyChange() {
      markAccountsChanged(tx, entries);
      for (const { id } of entries.filter(({ hasHistory }) => hasHistory === 1)) {
        const entry = await getEntry(tx, id);
        if (!isVoid(entry)) await voidWithChildren(tx, entry, reason);
      }
      await runWithIndexRebuild(tx, 'payments', deletedIds.length, deleteInBatches);
    },
  });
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

/** Takes back everything that an import did and forgets its rows, so that the file can be imported afresh. */
export async function undoImport(tx: Transaction, request: UndoRequest): Promise<void> {
  const { importId, decisions } = request;
  const reason = parseReason(request.reason);
  const batch = await tx.db.selectFrom('importBatch').selectAll().where('id', '=', importId).executeTakeFirstOrThrow();
  if (batch.undoneAt !== null) throw new RuleError({ code: 'alreadyVoid' });
  await requireNoClosedDay(tx, importId);
  const acknowledgedIds = new Set(request.acknowledgedIds);
  if ((await listEntriesLostByUndo(tx, importId)).some(({ id }) => !acknowledgedIds.has(id))) {
    throw new RuleError({ code: 'undoLosesEntries' });
  }

  const traces = await findImportTraces(tx, importId);
  await removeImportedEntries(tx, { ...request, reason });
  await removeExpenses(tx, importId, reason);
  await revertCorrections(tx, importId, decisions);
  await tx.db.deleteFrom('importedDay').where('importId', '=', importId).execute();
  await tx.db.updateTable('importBatch').set({ undoneAt: tx.now }).where('id', '=', importId).execute();
  await removeImportTraces(tx, importId, traces);

  const before = { fileName: batch.fileName, rowCount: batch.recordCount, amount: batch.amount };
  await recordAudit(tx, { entity: 'import', entityId: importId, action: 'void', before, reason });
}
