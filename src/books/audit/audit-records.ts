import type { SqlValue } from '../../ports/sql';
import type { ReadContext } from '../context';
import { DISTINCT_NAME } from '../customers/customer-names';
import { type EntrySummary, getEntrySummariesById } from '../entries/entry-summary';
import type { AuditEntity, AuditEntry } from '../tables';

type AuditValues = Record<string, unknown>;

/** An audit entry with its ids resolved. In `before` and `after`, a `customerId` also has its `customerName`. */
export interface AuditRecord extends Omit<AuditEntry, 'before' | 'after'> {
  before: AuditValues;
  after: AuditValues;
  /** The sale, payment or adjustment that was changed or disputed. */
  entry: EntrySummary | null;
  /** A customer's or collector's name, an expense's category or a close's date. */
  subject: string | null;
}

/** A deleted customer's name survives only in the audit entry of the deletion. */
function buildCustomerName(idExpression: string): string {
  return `coalesce(
    (SELECT ${DISTINCT_NAME} FROM customer WHERE id = ${idExpression}),
    (SELECT name FROM mergedCustomer WHERE id = ${idExpression}),
    (SELECT deletion.before ->> 'name' FROM audit deletion
     WHERE deletion.entity = 'customer' AND deletion.entityId = ${idExpression} AND deletion.action = 'delete'))`;
}

function buildValues(column: string): string {
  const customerId = `(${column} ->> 'customerId')`;
  return `iif(${customerId} IS NULL, ifnull(${column}, '{}'),
    json_set(${column}, '$.customerName', ${buildCustomerName(customerId)}))`;
}

const SELECT_RECORDS = `
  SELECT id, at, entity, entityId, action, reason,
    ${buildValues('audit.before')} AS before, ${buildValues('audit.after')} AS after,
    CASE
      WHEN entity IN ('sale', 'payment', 'adjustment') THEN entityId
      WHEN entity = 'dispute' THEN (SELECT entryId FROM dispute WHERE id = audit.entityId)
    END AS entryId,
    CASE entity
      WHEN 'customer' THEN ${buildCustomerName('audit.entityId')}
      WHEN 'waitingBill' THEN (
        SELECT ${DISTINCT_NAME} FROM waitingBill JOIN customer ON customer.id = customerId
        WHERE waitingBill.id = audit.entityId)
      WHEN 'message' THEN ${buildCustomerName('audit.entityId')}
      WHEN 'crateMove' THEN (
        SELECT ${DISTINCT_NAME} FROM crateMove JOIN customer ON customer.id = customerId
        WHERE crateMove.id = audit.entityId)
      WHEN 'collectionRound' THEN (SELECT collector FROM collectionRound WHERE id = audit.entityId)
      WHEN 'expense' THEN (SELECT category FROM expense WHERE id = audit.entityId)
      WHEN 'dayClose' THEN (SELECT date FROM dayClose WHERE id = audit.entityId)
    END AS subject
  FROM audit`;

/** `clauses` is constant SQL from WHERE onwards, with values in `parameters`. */
export async function listAuditRecords(
  context: ReadContext,
  clauses: string,
  parameters: SqlValue[],
): Promise<AuditRecord[]> {
  type Row = AuditEntry & { before: string; after: string; entryId: number | null; subject: string | null };
  const rows = await context.driver.query<Row>(`${SELECT_RECORDS} ${clauses}`, parameters);
  const entryIds = rows.map((row) => row.entryId).filter((entryId) => entryId !== null);
  const entriesById = await getEntrySummariesById(context, entryIds);
  return rows.map(({ entryId, ...row }) => ({
    ...row,
    before: JSON.parse(row.before) as AuditValues,
    after: JSON.parse(row.after) as AuditValues,
    entry: entryId === null ? null : (entriesById.get(entryId) ?? null),
  }));
}

/** Returns the audit entries of one record, newest first. */
export function listAuditHistory(context: ReadContext, entity: AuditEntity, entityId: number): Promise<AuditRecord[]> {
  return listAuditRecords(context, 'WHERE entity = ? AND entityId = ? ORDER BY id DESC', [entity, entityId]);
}
