import type { DateRange, IsoDate } from '../../domain/date';
import type { EntryKind } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { ReadContext } from '../context';

/** The balance changes by `billed - received + bounced + adjusted`. */
export type Movements = Record<'billed' | 'received' | 'bounced' | 'adjusted', Money>;

export type DailyMovements = Omit<Movements, 'adjusted'> & { date: IsoDate };

function buildDaySum(kind: EntryKind): string {
  return `(SELECT ifnull(sum(amount), 0) FROM entry WHERE date = day.date AND kind = '${kind}' AND voidReason IS NULL)`;
}

// Seeking each day and kind in the index is twice as fast as filtering a scan of the range.
const DAILY_MOVEMENTS = `
  WITH RECURSIVE day (date) AS (SELECT ? UNION ALL SELECT date(date, '+1 day') FROM day WHERE date < ?)
  SELECT date, ${buildDaySum('sale')} AS billed, -${buildDaySum('payment')} AS received,
    ${buildDaySum('bounce')} AS bounced
  FROM day`;

const CUSTOMER_MOVEMENTS = `
  SELECT customerId,
    ifnull(sum(amount) FILTER (WHERE kind = 'sale'), 0) AS billed,
    ifnull(sum(-amount) FILTER (WHERE kind = 'payment'), 0) AS received,
    ifnull(sum(amount) FILTER (WHERE kind = 'bounce'), 0) AS bounced,
    ifnull(sum(amount) FILTER (WHERE kind <> 'sale' AND kind <> 'payment' AND kind <> 'bounce'), 0) AS adjusted
  FROM entry INDEXED BY entry_date WHERE date BETWEEN ? AND ? AND voidReason IS NULL GROUP BY customerId`;

/** Returns a row for every day of the range. */
export function listDailyMovements({ driver }: ReadContext, { from, to }: DateRange): Promise<DailyMovements[]> {
  return driver.query(DAILY_MOVEMENTS, [from, to]);
}

export function listCustomerMovements(
  { driver }: ReadContext,
  { from, to }: DateRange,
): Promise<(Movements & { customerId: number })[]> {
  return driver.query(CUSTOMER_MOVEMENTS, [from, to]);
}
