import type { Transaction } from './context';
import { insertRows } from './sql/insert-rows';
import type { AuditAction, AuditEntity } from './tables';

export interface AuditEvent {
  entity: AuditEntity;
  entityId: number | null;
  action: AuditAction;
  before?: object;
  after?: object;
  reason?: string | null;
}

/** Serializes the fields of `values` that differ from `other`, where a missing field counts as null. */
function serializeChangedFields(values: object | undefined, other: object = {}): string | null {
  if (values === undefined) return null;
  const otherValues = other as Record<string, unknown>;
  const changedFields = Object.entries(values).filter(
    ([key, value]) => JSON.stringify(value ?? null) !== JSON.stringify(otherValues[key] ?? null),
  );
  return JSON.stringify(Object.fromEntries(changedFields));
}

/**
 * Appends an audit entry, unless it is for an edit that changes nothing. When both are given, `before` and `after`
 * must have the same keys.
 */
export async function recordAudit(tx: Transaction, event: AuditEvent): Promise<void> {
  const before = serializeChangedFields(event.before, event.after);
  const after = serializeChangedFields(event.after, event.before);
  if (event.action === 'edit' && before === '{}' && after === '{}') return;
  await insertRows(tx, 'audit', [
    {
      at: tx.now,
      entity: event.entity,
      entityId: event.entityId,
      action: event.action,
      before,
      after,
      reason: event.reason ?? null,
    },
  ]);
}

export interface RowChange<Row> {
  action: AuditAction;
  before: Row;
  changes: Partial<Row>;
  reason?: string | null;
}

/** Updates one row and audits the change. Entries have their own `updateEntry`. */
export async function updateRow<Row extends { id: number }>(
  tx: Transaction,
  table: 'customer' | 'dispute' | 'expense' | 'dayClose' | 'crateMove' | 'collectionRound',
  { action, before, changes, reason }: RowChange<Row>,
): Promise<Row> {
  const after = { ...before, ...changes };
  await tx.db
    .updateTable(table)
    .set(changes as object)
    .where('id', '=', before.id)
    .execute();
  await recordAudit(tx, { entity: table, entityId: before.id, action, before, after, reason });
  return after;
}
