import { CASH_ACCOUNT_ID } from '../../domain/cash-sale';
import type { IsoDate, Timestamp } from '../../domain/date';
import type { ReadContext } from '../context';
import { ignoreCorruption } from '../database-health';
import { IS_WAITING } from '../sql/conditions';
import { queryOneRow } from '../sql/query-rows';

/** What the owner compares before choosing between two sets of books. */
export interface BooksSummary {
  /** Absent from what version 1.0.0 wrote. */
  businessName?: string;
  customerCount: number;
  /** Includes the bills that wait for a rate. */
  saleCount: number;
  paymentCount: number;
  lastEntryDate: IsoDate | null;
}

export interface BooksVersion {
  /** The highest audit id. Every business change appends an audit entry, so it is 0 only before onboarding. */
  revision: number;
  /** The id of the latest close, or 0. Closing a reopened day raises it too. */
  lastCloseId: number;
}

/** Uses no index, so that books whose only damage is in an index can still be backed up. */
export function getBooksSummary(context: ReadContext): Promise<BooksSummary> {
  return queryOneRow(
    context,
    `SELECT ifnull((SELECT name FROM business), '') AS businessName,
      (SELECT count(*) FROM customer NOT INDEXED WHERE id <> ${CASH_ACCOUNT_ID}) AS customerCount,
      count(*) FILTER (WHERE kind = 'sale') AS saleCount,
      count(*) FILTER (WHERE kind = 'payment') AS paymentCount, max(date) AS lastEntryDate
    FROM (SELECT kind, date FROM entry NOT INDEXED WHERE voidReason IS NULL
      UNION ALL SELECT 'sale', date FROM waitingBill NOT INDEXED WHERE ${IS_WAITING})`,
  );
}

export function getBooksVersion(context: ReadContext): Promise<BooksVersion> {
  return queryOneRow(
    context,
    `SELECT ifnull((SELECT max(id) FROM audit), 0) AS revision, ifnull((SELECT max(id) FROM dayClose), 0) AS lastCloseId`,
  );
}

/** Returns null if a corrupt page hides the revision. */
export function findReadableRevision(context: ReadContext): Promise<number | null> {
  return getBooksVersion(context).then(({ revision }) => revision, ignoreCorruption);
}

// A waiting bill that has been priced is counted through its sale.
const ALL_ENTRIES_SQL = `
  SELECT (SELECT count(*) FROM entry) + (SELECT count(*) FROM expense) + (SELECT count(*) FROM crateMove)
    + (SELECT count(*) FROM waitingBill WHERE saleId IS NULL) AS entryCount`;
// An import has one audit entry for all its rows, so they are counted through their batch.
const CHANGED_ENTRIES_SQL = `
  WITH change AS MATERIALIZED (SELECT entity, entityId FROM audit NOT INDEXED WHERE id > ?),
  batch AS (SELECT id, recordCount FROM importBatch
    WHERE undoneAt IS NULL AND id IN (SELECT entityId FROM change WHERE entity = 'import'))
  SELECT count(*) + (SELECT ifnull(sum(recordCount), 0) FROM batch) AS entryCount FROM (
    SELECT importId FROM entry WHERE id IN (SELECT entityId FROM change WHERE entity IN ('sale', 'payment', 'adjustment'))
    UNION ALL SELECT importId FROM expense WHERE id IN (SELECT entityId FROM change WHERE entity = 'expense')
    UNION ALL SELECT NULL FROM crateMove WHERE id IN (SELECT entityId FROM change WHERE entity = 'crateMove')
    UNION ALL SELECT NULL FROM waitingBill
      WHERE saleId IS NULL AND id IN (SELECT entityId FROM change WHERE entity = 'waitingBill'))
  WHERE ifnull(importId, 0) NOT IN (SELECT id FROM batch)`;

/** Counts the entries, expenses, crate moves and waiting bills that were added or changed after `revision`. */
export async function countEntriesChangedSince(context: ReadContext, revision: number): Promise<number> {
  const row = await (revision === 0
    ? queryOneRow<{ entryCount: number }>(context, ALL_ENTRIES_SQL)
    : queryOneRow<{ entryCount: number }>(context, CHANGED_ENTRIES_SQL, [revision]));
  return row.entryCount;
}

/** Every backup of one business starts with the same audit entry, so its time identifies the business. */
export async function findBooksIdentity({ driver }: ReadContext): Promise<Timestamp | null> {
  const [first] = await driver.query<{ at: Timestamp }>('SELECT at FROM audit ORDER BY id LIMIT 1');
  return first?.at ?? null;
}
