import type { DateRange, IsoDate } from '../../domain/date';
import { sumDayTotals } from '../../domain/day-close';
import type { ReadContext } from '../context';
import type { DayClose } from '../tables';

/** One count of the drawer: the close of its last day, with the totals and opening cash of all its days. */
export interface CashCount extends DayClose {
  /** The close of each day, oldest first. */
  closes: DayClose[];
  range: DateRange;
}

/** `closeDay` gives the closes of one count consecutive ids, and only the last has no `countedOn`. */
const CLOSES_OF_COUNT = `
  SELECT * FROM dayClose
  WHERE id > (SELECT ifnull(max(id), 0) FROM dayClose WHERE id < ? AND countedOn IS NULL)
    AND id <= (SELECT min(id) FROM dayClose WHERE id >= ? AND countedOn IS NULL)
  ORDER BY id`;

/** Returns the count that made the close `closeId`. */
export async function getCashCount({ driver }: ReadContext, closeId: number): Promise<CashCount> {
  const closes = await driver.query<DayClose>(CLOSES_OF_COUNT, [closeId, closeId]);
  const [first, last] = [closes[0], closes.at(-1)];
  if (!first || !last) throw new Error(`Close ${closeId} does not exist`);
  const range = { from: first.date, to: last.date };
  return { ...last, ...sumDayTotals(closes), openingCash: first.openingCash, closes, range };
}

/** Returns the latest close before `date` at which the cash was counted, even if it was reopened. */
export async function findPreviousCountedClose({ driver }: ReadContext, date: IsoDate): Promise<DayClose | null> {
  const [close] = await driver.query<DayClose>(
    'SELECT * FROM dayClose WHERE date < ? AND countedOn IS NULL ORDER BY date DESC, id DESC LIMIT 1',
    [date],
  );
  return close ?? null;
}
