import { type Entry, type EntryColumns, type EntryKind, isVoid, type Payment, type Sale } from '../../domain/entry';
import { RuleError } from '../../domain/violation';
import type { ReadContext, Transaction } from '../books';
import { recordAudit, type RowChange } from '../record-audit';
import { queryOneRow } from '../sql/query-rows';
import type { AuditEntity } from '../tables';

export type NewEntry = Pick<EntryColumns, 'customerId' | 'kind' | 'date' | 'amount'> &
  Partial<Omit<EntryColumns, 'id' | 'openAmount' | 'settledOn' | 'voidReason' | 'createdAt'>>;

export function getAuditEntity(kind: EntryKind): AuditEntity {
  return kind === 'sale' || kind === 'payment' ? kind : 'adjustment';
}

export function getEntry(context: ReadContext, entryId: number): Promise<Entry> {
  return queryOneRow(context, 'SELECT * FROM entry WHERE id = ?', [entryId]);
}

/** Like `getEntry`, but rejects a void entry. */
export async function getActiveEntry(context: ReadContext, entryId: number): Promise<Entry> {
  const entry = await getEntry(context, entryId);
  if (isVoid(entry)) throw new RuleError({ code: 'alreadyVoid' });
  return entry;
}

export async function getActiveSale(context: ReadContext, saleId: number): Promise<Sale> {
  const entry = await getActiveEntry(context, saleId);
  if (entry.kind !== 'sale') throw new Error(`Entry ${saleId} has kind "${entry.kind}", expected "sale"`);
  return entry;
}

export async function getActivePayment(context: ReadContext, paymentId: number): Promise<Payment> {
  const entry = await getActiveEntry(context, paymentId);
  if (entry.kind !== 'payment') throw new Error(`Entry ${paymentId} has kind "${entry.kind}", expected "payment"`);
  return entry;
}

/** Returns the non-void entries tied to `parentId`, oldest first. */
export function listChildEntries({ driver }: ReadContext, parentId: number): Promise<Entry[]> {
  return driver.query<Entry>('SELECT * FROM entry WHERE parentId = ? AND voidReason IS NULL ORDER BY id', [parentId]);
}

/**
 * Inserts and audits an unallocated entry, and returns its id. A debit without `dueDate` is due on its own date.
 * The caller must call `settleAccount` before the transaction ends.
 */
export async function insertEntry(tx: Transaction, fields: NewEntry): Promise<number> {
  const { customerId, kind, date, amount, method } = fields;
  const dueDate = amount > 0 ? (fields.dueDate ?? date) : null;
  const row = { ...fields, dueDate, openAmount: amount, createdAt: tx.now };
  const columns = Object.keys(row);
  const entry = await queryOneRow<{ id: number }>(
    tx,
    `INSERT INTO entry (${columns.join(',')}) VALUES (${columns.map(() => '?').join(',')}) RETURNING id`,
    Object.values(row).map((value) => value ?? null),
  );

  const after = { customerId, date, amount, method };
  await recordAudit(tx, { entity: getAuditEntity(kind), entityId: entry.id, action: 'create', after });
  return entry.id;
}

export interface EntryChange extends RowChange<EntryColumns> {
  /** Values stored outside the entry's row, such as sale lines, to include in the same audit entry. */
  related?: { before: object; after: object };
}

/**
 * Updates and audits an entry. If that changes its amount, date, customer or void state, the caller must then
 * call `releaseAllocations` and `settleAccount`.
 */
export async function updateEntry(tx: Transaction, change: EntryChange): Promise<void> {
  const { action, before, changes, reason, related } = change;
  const after = { ...before, ...changes };
  // A CHECK constraint bounds openAmount by amount, so both change in one statement.
  const columns = after.amount === before.amount ? changes : { ...changes, openAmount: after.amount };
  await tx.db.updateTable('entry').set(columns).where('id', '=', before.id).execute();
  await recordAudit(tx, {
    entity: getAuditEntity(before.kind),
    entityId: before.id,
    action,
    before: { ...before, ...related?.before },
    after: { ...after, ...related?.after },
    reason,
  });
}
