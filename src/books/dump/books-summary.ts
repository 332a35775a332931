import type { IsoDate, Timestamp } from '../../domain/date';
import type { ReadContext } from '../context';
import { queryOneRow } from '../sql/query-rows';

/** What the owner compares before choosing between two sets of books. */
export interface BooksSummary {
  customerCount: number;
  saleCount: number;
  paymentCount: number;
  lastEntryDate: IsoDate | null;
}

export interface BooksVersion {
  /** The highest audit id. Every business change appends an audit entry, so it is 0 only before onboarding. */
  revision: number;
  /** The id of the latest close that was the first of its date, or 0. Closing a reopened day leaves it unchanged. */
  firstCloseId: number;
}

/** Uses no index, so that books whose only damage is in an index can still be backed up. */
export function getBooksSummary(context: ReadContext): Promise<BooksSummary> {
  return queryOneRow(
    context,
    `SELECT (SELECT count(*) FROM customer NOT INDEXED) AS customerCount,
      count(*) FILTER (WHERE kind = 'sale') AS saleCount,
      count(*) FILTER (WHERE kind = 'payment') AS paymentCount, max(date) AS lastEntryDate
    FROM entry NOT INDEXED WHERE voidReason IS NULL`,
  );
}

export function getBooksVersion(context: ReadContext): Promise<BooksVersion> {
  return queryOneRow(
    context,
    `SELECT ifnull((SELECT max(id) FROM audit), 0) AS revision, ifnull((
      SELECT id FROM dayClose latest WHERE id = (SELECT min(id) FROM dayClose WHERE date = latest.date)
      ORDER BY id DESC LIMIT 1), 0) AS firstCloseId`,
  );
}

/** Every backup of one business starts with the same audit entry, so its time identifies the business. */
export async function getBooksIdentity(context: ReadContext): Promise<Timestamp> {
  return (await queryOneRow<{ at: Timestamp }>(context, 'SELECT at FROM audit ORDER BY id LIMIT 1')).at;
}
