import type { AllocationPreference } from '../../domain/allocation';
import type { Entry, EntryColumns, EntryKind } from '../../domain/entry';
import { markAccountsChanged, type Transaction } from '../context';
import { recordAudit, type RowChange } from '../record-audit';
import { queryOneRow } from '../sql/query-rows';
import type { AuditEntity } from '../tables';
import { releaseAsPreferences } from './allocations';
import { addToCrateCount, subtractFromCrateCount } from './crate-counts';

export type NewEntry = Pick<EntryColumns, 'customerId' | 'kind' | 'date' | 'amount'> &
  Partial<Omit<EntryColumns, 'id' | 'openAmount' | 'settledOn' | 'voidReason' | 'createdAt'>>;

export function getAuditEntity(kind: EntryKind): AuditEntity {
  return kind === 'sale' || kind === 'payment' ? kind : 'adjustment';
}

/** Inserts and audits an unallocated entry, and returns its id. A debit without `dueDate` is due on its own date. */
export async function insertEntry(tx: Transaction, fields: NewEntry): Promise<number> {
  const { customerId, kind, date, amount, method, cratesOut, cratesBack } = fields;
  const dueDate = amount > 0 ? (fields.dueDate ?? date) : null;
  const row = { ...fields, dueDate, openAmount: amount, createdAt: tx.now };
  const columns = Object.keys(row);
  const entry = await queryOneRow<{ id: number }>(
    tx,
    `INSERT INTO entry (${columns.join(',')}) VALUES (${columns.map(() => '?').join(',')}) RETURNING id`,
    Object.values(row).map((value) => value ?? null),
  );

  markAccountsChanged(tx, [fields]);
  await addToCrateCount(tx, 'entry', { id: entry.id, cratesOut, cratesBack });
  const after = { customerId, date, amount, method, cratesOut, cratesBack };
  const entity = getAuditEntity(kind);
  const reason = entity === 'adjustment' ? fields.note : null;
  await recordAudit(tx, { entity, entityId: entry.id, action: 'create', after, reason });
  return entry.id;
}

export interface EntryChange extends Omit<RowChange<EntryColumns>, 'before'> {
  before: Entry;
  /** Values stored outside the entry's row, such as sale lines, to include in the same audit entry. */
  related?: { before: object; after: object };
}

/** An entry's allocations were made for the values of these columns. */
const ALLOCATION_COLUMNS = ['customerId', 'date', 'amount', 'voidReason'] as const;

/** Updates and audits an entry. If the change invalidates its allocations, it releases and returns them. */
export async function updateEntry(tx: Transaction, change: EntryChange): Promise<AllocationPreference[]> {
  const { action, before, changes, reason, related } = change;
  const after = { ...before, ...changes };
  // A CHECK constraint bounds openAmount by amount, so both change in one statement.
  const columns = after.amount === before.amount ? changes : { ...changes, openAmount: after.amount };
  await subtractFromCrateCount(tx, 'entry', before);
  await tx.db.updateTable('entry').set(columns).where('id', '=', before.id).execute();
  await addToCrateCount(tx, 'entry', after);
  await recordAudit(tx, {
    entity: getAuditEntity(before.kind),
    entityId: before.id,
    action,
    before: { ...before, ...related?.before },
    after: { ...after, ...related?.after },
    reason,
  });
  return ALLOCATION_COLUMNS.some((column) => after[column] !== before[column])
    ? releaseAsPreferences(tx, before.id)
    : [];
}
