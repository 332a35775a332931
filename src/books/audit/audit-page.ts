import { parseISO } from 'date-fns/parseISO';
import { addDays, type IsoDate, type Timestamp } from '../../domain/date';
import { normalizeDigits } from '../../domain/digits';
import type { SqlValue } from '../../ports/sql';
import type { ReadContext } from '../context';
import { buildPage, type Page, PAGE_SIZE } from '../page';
import type { AuditEntity } from '../tables';
import { type AuditRecord, listAuditRecords } from './audit-records';

/** The dates are local and inclusive, and refer to when the change was made. Null is unbounded. */
export interface AuditFilter {
  entity: AuditEntity | 'all';
  from: IsoDate | null;
  to: IsoDate | null;
  /** Leaves out routine actions: adding, clearing, reconciling and closing. */
  isChangesOnly?: boolean;
  customerId?: number;
  /** A bill or receipt number, as typed. Blank matches everything. */
  number?: string;
}

type AuditCursor = [at: Timestamp, id: number];
type Condition = [sql: string, ...parameters: SqlValue[]];

/** Reading in time order fills a page of these quickly. The other entities have few enough rows to sort. */
const FREQUENT_ENTITIES: readonly AuditFilter['entity'][] = ['all', 'sale', 'payment'];

const IS_CHANGE = `action NOT IN ('create', 'clear', 'reconcile', 'close')`;

/** Selects the entries of the table `matched`, and their disputes, as `audit` refers to them. */
const MATCHED_RECORDS = `
  SELECT iif(kind IN ('sale', 'payment'), kind, 'adjustment') AS entity, id AS entityId FROM matched
  UNION SELECT 'dispute', id FROM dispute WHERE entryId IN (SELECT id FROM matched)`;

/** Also matches an entry that was moved to another customer. */
const IS_OF_CUSTOMER = `id IN (
  WITH matched AS (SELECT id, kind FROM entry WHERE customerId = ?)
  SELECT id FROM (${MATCHED_RECORDS}
    UNION SELECT 'customer', ?
    UNION SELECT 'waitingBill', id FROM waitingBill WHERE customerId = ?
    UNION SELECT entity, entityId FROM audit NOT INDEXED WHERE action = 'edit' AND before ->> 'customerId' = ?)
  CROSS JOIN audit USING (entity, entityId))`;

/** Also matches the entries that are tied to the numbered one. */
const HAS_NUMBER = `id IN (
  WITH numbered AS (SELECT id, kind FROM entry WHERE number = ? COLLATE NOCASE),
    matched AS (SELECT * FROM numbered UNION SELECT id, kind FROM entry WHERE parentId IN (SELECT id FROM numbered))
  SELECT id FROM (${MATCHED_RECORDS}) CROSS JOIN audit USING (entity, entityId))`;

function listRecordConditions({ customerId, number = '' }: AuditFilter): Condition[] {
  const conditions: Condition[] = [];
  if (customerId !== undefined) conditions.push([IS_OF_CUSTOMER, customerId, customerId, customerId, customerId]);
  if (number.trim() !== '') conditions.push([HAS_NUMBER, normalizeDigits(number.trim())]);
  return conditions;
}

/** Returns one page, newest first. */
export async function getAuditPage(
  context: ReadContext,
  filter: AuditFilter,
  cursor: AuditCursor | null = null,
): Promise<Page<AuditRecord, AuditCursor>> {
  const { entity, from, to, isChangesOnly = false } = filter;
  const startTime = from === null ? Number.MIN_SAFE_INTEGER : parseISO(from).getTime();
  const endTime = to === null ? Number.MAX_SAFE_INTEGER : parseISO(addDays(to, 1)).getTime();
  const recordConditions = listRecordConditions(filter);
  const conditions: Condition[] = [
    ['at >= ? AND (at, id) < (?, ?)', startTime, ...(cursor ?? [endTime, 0])],
    ...recordConditions,
  ];
  if (entity !== 'all') conditions.push(['entity = ?', entity]);
  if (isChangesOnly) conditions.push([IS_CHANGE]);

  const index = FREQUENT_ENTITIES.includes(entity) ? 'audit_at' : 'audit_entity';
  const records = await listAuditRecords(
    context,
    `WHERE id IN (
       SELECT id FROM audit ${recordConditions.length > 0 ? 'NOT INDEXED' : `INDEXED BY ${index}`}
       WHERE ${conditions.map(([sql]) => sql).join(' AND ')}
       ORDER BY at DESC, id DESC LIMIT ${PAGE_SIZE})
     ORDER BY at DESC, id DESC`,
    conditions.flatMap(([, ...parameters]) => parameters),
  );
  return buildPage(records, (record) => [record.at, record.id]);
}
