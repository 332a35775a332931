import { parseISO } from 'date-fns/parseISO';
import { addDays, type IsoDate, type Timestamp } from '../../domain/date';
import type { ReadContext } from '../context';
import { buildPage, type Page, PAGE_SIZE } from '../page';
import type { AuditEntity } from '../tables';
import { type AuditRecord, listAuditRecords } from './audit-records';

/** The dates are local and inclusive, and refer to when the change was made. Null is unbounded. */
export interface AuditFilter {
  entity: AuditEntity | 'all';
  from: IsoDate | null;
  to: IsoDate | null;
}

type AuditCursor = [at: Timestamp, id: number];

/** Reading in time order fills a page of these quickly. The other entities have few enough rows to sort. */
const FREQUENT_ENTITIES: readonly AuditFilter['entity'][] = ['all', 'sale', 'payment'];

/** Returns one page, newest first. */
export async function getAuditPage(
  context: ReadContext,
  { entity, from, to }: AuditFilter,
  cursor: AuditCursor | null = null,
): Promise<Page<AuditRecord, AuditCursor>> {
  const startTime = from === null ? Number.MIN_SAFE_INTEGER : parseISO(from).getTime();
  const endTime = to === null ? Number.MAX_SAFE_INTEGER : parseISO(addDays(to, 1)).getTime();
  const records = await listAuditRecords(
    context,
    `WHERE id IN (
       SELECT id FROM audit INDEXED BY ${FREQUENT_ENTITIES.includes(entity) ? 'audit_at' : 'audit_entity'}
       WHERE at >= ? AND (at, id) < (?, ?) ${entity === 'all' ? '' : 'AND entity = ?'}
       ORDER BY at DESC, id DESC LIMIT ${PAGE_SIZE})
     ORDER BY at DESC, id DESC`,
    [startTime, ...(cursor ?? [endTime, 0]), ...(entity === 'all' ? [] : [entity])],
  );
  return buildPage(records, (record) => [record.at, record.id]);
}
