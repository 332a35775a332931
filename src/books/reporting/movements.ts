import type { DateRange, IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import type { ReadContext } from '../books';

/** The balance changes by `billed - received + bounced + adjusted`. */
export type Movements = Record<'billed' | 'received' | 'bounced' | 'adjusted', Money>;

export type DailyMovements = Movements & { date: IsoDate };

const MOVEMENT_SUMS = `
  ifnull(sum(amount) FILTER (WHERE kind = 'sale'), 0) AS billed,
  ifnull(sum(-amount) FILTER (WHERE kind = 'payment'), 0) AS received,
  ifnull(sum(amount) FILTER (WHERE kind = 'bounce'), 0) AS bounced,
  ifnull(sum(amount) FILTER (WHERE kind <> 'sale' AND kind <> 'payment' AND kind <> 'bounce'), 0) AS adjusted`;

function buildMovementsQuery(groupColumn: 'date' | 'customerId'): string {
  return `
    SELECT ${groupColumn}, ${MOVEMENT_SUMS} FROM entry INDEXED BY entry_date
    WHERE date BETWEEN ? AND ? AND voidReason IS NULL GROUP BY ${groupColumn}`;
}

export function listDailyMovements({ driver }: ReadContext, { from, to }: DateRange): Promise<DailyMovements[]> {
  return driver.query(buildMovementsQuery('date'), [from, to]);
}

export function listCustomerMovements(
  { driver }: ReadContext,
  { from, to }: DateRange,
): Promise<(Movements & { customerId: number })[]> {
  return driver.query(buildMovementsQuery('customerId'), [from, to]);
}
