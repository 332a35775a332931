// What a later version of a file changes in the books, as audited edits and voids, and how an undo takes that back.

import { isCashAccount } from '../../domain/cash-sale';
import { addDays } from '../../domain/date';
import type { Entry, EntryColumns } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { normalizeName } from '../../domain/names';
import { encodePreset } from '../../domain/presets';
import type { SaleLine } from '../../domain/sale-total';
import type { Transaction } from '../context';
import { editEntry, type EditOptions } from '../corrections/edit-entry';
import { voidEntry } from '../corrections/void-entry';
import { getCustomer } from '../customers/customer-store';
import { getCashPayment } from '../entries/cash-account';
import { getActivePayment, getActiveSale, getEntry } from '../entries/entry-queries';
import { updateEntry } from '../entries/entry-writes';
import { requireDayNotClosed } from '../entries/guards';
import { settleAccount } from '../entries/settle-account';
import { editExpense, getExpense, voidExpense } from '../expenses/expense-commands';
import { updateRow } from '../record-audit';
import { insertSaleLines, listSaleLines } from '../sales/sale-lines';
import { insertRows } from '../sql/insert-rows';
import { queryOneRow } from '../sql/query-rows';
import type { Expense } from '../tables';
import type { Correction, DatedValues } from './import-content';
import { reserveBillNumbers } from './import-entries';
import { type ImportedRecord, listImports, rewriteImportedRecord } from './import-history';
import { getChequeStatus } from './write-payments';

/** The values of an entry or expense that a correction can change. */
interface Version {
  columns: Partial<EntryColumns> | Partial<Expense>;
  lines?: SaleLine[];
}

/** The `details` of a row of `importCorrection`. */
interface StoredCorrection {
  action: Correction['action'];
  target?: { table: 'entry' | 'expense'; id: number; before: Version; after: Version };
  /** How the earlier import remembered the record before and after. */
  history?: [ImportedRecord, ImportedRecord | null];
  names?: [before: string, after: string];
}

type Target = Omit<NonNullable<StoredCorrection['target']>, 'before'>;

/** Tells the import's own edits from the owner's, in both directions. */
export const CORRECTION_REASON = encodePreset('correctedInFile');

async function getRow(tx: Transaction, { table, id }: Target): Promise<Record<string, unknown>> {
  return { ...(await (table === 'entry' ? getEntry(tx, id) : getExpense(tx, id))) };
}

/** Returns the present values of whatever `target.after` sets. */
async function readVersion(tx: Transaction, target: Target): Promise<Version> {
  const row = await getRow(tx, target);
  const columns = Object.fromEntries(Object.keys(target.after.columns).map((name) => [name, row[name]]));
  return { columns, lines: target.after.lines && (await listSaleLines(tx, target.id)) };
}

async function writeExpense(tx: Transaction, id: number, changes: Partial<Expense>, reason: string): Promise<void> {
  const before = await getExpense(tx, id);
  if (changes.voidReason === undefined) return editExpense(tx, id, { ...before, ...changes, reason });
  if (changes.voidReason !== null) return voidExpense(tx, { expenseId: id, reason });
  await requireDayNotClosed(tx, before.date);
  await updateRow(tx, 'expense', { action: 'edit', before, changes, reason });
}

async function restoreEntry(tx: Transaction, entry: Entry, reason: string): Promise<void> {
  await requireDayNotClosed(tx, entry.date);
  const voided = isCashAccount(entry.customerId) ? [entry, await getCashPayment(tx, entry.id)] : [entry];
  for (const before of voided) await updateEntry(tx, { action: 'edit', before, changes: { voidReason: null }, reason });
  await settleAccount(tx, entry.customerId);
}

async function writeVersion(
  tx: Transaction,
  { table, id }: Target,
  { columns, lines }: Version,
  options: EditOptions,
): Promise<void> {
  if (table === 'expense') return writeExpense(tx, id, columns, options.reason);
  if (typeof columns.voidReason === 'string') return voidEntry(tx, { entryId: id, ...options });

  const before = await getEntry(tx, id);
  if (columns.voidReason === null) return restoreEntry(tx, before, options.reason);
  const related = lines && { before: { lines: await listSaleLines(tx, id) }, after: { lines } };
  await editEntry(tx, { before, changes: columns, related, ...options });
  if (!lines) return;
  await tx.db.deleteFrom('saleLine').where('saleId', '=', id).execute();
  await insertSaleLines(tx, id, lines);
}

async function buildReplacement(
  tx: Transaction,
  id: number,
  record: DatedValues,
  customer: { id: number; creditDays: number },
): Promise<Target> {
  if (record.kind === 'expense') return { table: 'expense', id, after: { columns: record.fields } };
  if (record.kind === 'sale') {
    const number = record.billNumber ?? (await getActiveSale(tx, id)).number;
    await reserveBillNumbers(tx, [number]);
    const { date, note } = record;
    const { lines, total: amount, ...figures } = record.bill;
    const dueDate = record.dueDate ?? addDays(date, customer.creditDays);
    const columns = { ...figures, customerId: customer.id, number, date, dueDate, amount, note };
    return { table: 'entry', id, after: { columns, lines } };
  }
  // A confirmation by the bank stands unless the amount, method or date has changed.
  const before = await getActivePayment(tx, id);
  const { amount, method, date } = record.fields;
  const isSameMoney = before.amount === amount && before.method === method && before.date === date;
  const confirmation = { chequeStatus: getChequeStatus(record), confirmedOn: record.confirmedOn, bankReference: null };
  const columns = { ...record.fields, ...(!isSameMoney && confirmation), customerId: customer.id };
  return { table: 'entry', id, after: { columns } };
}

async function renameCustomer(tx: Transaction, customerId: number, name: string): Promise<void> {
  const changes = { name, nameKey: normalizeName(name) };
  await updateRow(tx, 'customer', {
    action: 'edit',
    before: await getCustomer(tx, customerId),
    changes,
    reason: CORRECTION_REASON,
  });
}

interface CorrectionContext extends Pick<EditOptions, 'decisions'> {
  importId: number;
  /** Converts a planned customer's id, which may be provisional. */
  getCustomerId: (id: number) => number;
}

/** Only a merged account has more than one. */
async function sumOtherOpeningBalances(tx: Transaction, customerId: number, entryId: number): Promise<Money> {
  const statement = `
    SELECT ifnull(sum(amount), 0) AS total FROM entry
    WHERE customerId = ? AND kind = 'opening' AND voidReason IS NULL AND id <> ?`;
  return (await queryOneRow<{ total: Money }>(tx, statement, [customerId, entryId])).total;
}

async function applyOne(
  tx: Transaction,
  correction: Correction,
  context: CorrectionContext,
): Promise<StoredCorrection> {
  async function changeTarget(target: Target): Promise<StoredCorrection['target']> {
    const before = await readVersion(tx, target);
    await writeVersion(tx, target, target.after, { reason: CORRECTION_REASON, decisions: context.decisions });
    return { ...target, before };
  }
  const voided = { columns: { voidReason: CORRECTION_REASON } };
  const { action } = correction;

  switch (correction.action) {
    case 'keep':
      return { action, history: [correction.earlier, { ...correction.earlier, isKept: true }] };
    case 'void': {
      const { earlier } = correction;
      const target = await changeTarget({
        table: earlier.kind === 'expense' ? 'expense' : 'entry',
        id: earlier.id,
        after: voided,
      });
      return { action, target, history: [earlier, null] };
    }
    case 'replace': {
      const { earlier, record, customer } = correction;
      const storedCustomer = { id: context.getCustomerId(customer?.id ?? 0), creditDays: customer?.creditDays ?? 0 };
      const target = await changeTarget(await buildReplacement(tx, earlier.id, record, storedCustomer));
      return { action, target, history: [earlier, { ...earlier, date: record.date, fingerprint: record.fingerprint }] };
    }
    case 'setOpening': {
      const { entryId } = correction;
      const { customerId, date, dueDate } = await getEntry(tx, entryId);
      const amount = correction.amount - (await sumOtherOpeningBalances(tx, customerId, entryId));
      const after = amount === 0 ? voided : { columns: { amount, dueDate: amount > 0 ? (dueDate ?? date) : null } };
      return { action, target: await changeTarget({ table: 'entry', id: entryId, after }) };
    }
    case 'rename': {
      const { name } = await getCustomer(tx, correction.customerId);
      await renameCustomer(tx, correction.customerId, correction.name);
      return { action, names: [name, correction.name] };
    }
  }
}

export async function applyCorrections(
  tx: Transaction,
  corrections: Correction[],
  context: CorrectionContext,
): Promise<void> {
  for (const correction of corrections) {
    const stored = await applyOne(tx, correction, context);
    if (stored.history) await rewriteImportedRecord(tx, ...stored.history);
    const { customerId = null } =
      'customerId' in correction ? correction : ((stored.target?.before.columns ?? {}) as Partial<EntryColumns>);
    await insertRows(tx, 'importCorrection', [
      { importId: context.importId, customerId, details: JSON.stringify(stored) },
    ]);
  }
}

const COMPARED_COLUMNS = ['date', 'amount', 'voidReason'];

async function isUnchangedSince(tx: Transaction, target: Target): Promise<boolean> {
  const row = await getRow(tx, target);
  const expected = Object.entries({ voidReason: null, ...target.after.columns });
  return expected.every(([name, value]) => !COMPARED_COLUMNS.includes(name) || row[name] === value);
}

/** Takes back an import's corrections, last first. One is left as it is if its record has been changed or undone since. */
export async function revertCorrections(
  tx: Transaction,
  importId: number,
  decisions: EditOptions['decisions'],
): Promise<void> {
  const options = { reason: CORRECTION_REASON, decisions };
  const rows = await tx.db
    .selectFrom('importCorrection')
    .selectAll()
    .where('importId', '=', importId)
    .orderBy('id', 'desc')
    .execute();
  const undoneIds = new Set((await listImports(tx)).flatMap(({ id, undoneAt }) => (undoneAt === null ? [] : id)));
  for (const { customerId, details } of rows) {
    const { target, history, names } = JSON.parse(details) as StoredCorrection;
    if ((history && undoneIds.has(history[0].importId)) || (target && !(await isUnchangedSince(tx, target)))) continue;
    if (target) {
      // The stored column follows a merge of customers, which the JSON does not.
      const { customerId: _, ...columns } = target.before.columns as Partial<EntryColumns>;
      const customer = 'customerId' in target.before.columns && customerId !== null && { customerId };
      await writeVersion(tx, target, { ...target.before, columns: { ...columns, ...customer } }, options);
    }
    if (history) await rewriteImportedRecord(tx, history[1], history[0]);
    if (names && customerId !== null && (await getCustomer(tx, customerId)).name === names[1]) {
      await renameCustomer(tx, customerId, names[0]);
    }
  }
}
