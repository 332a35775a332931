import { addDays, type IsoDate } from '../../domain/date';
import type { ReadContext } from '../context';
import { isDayClosed } from '../entries/guards';
import { readAll } from '../read-all';
import { IS_WAITING } from '../sql/conditions';
import { queryOneRow } from '../sql/query-rows';
import { findPreviousCountedClose } from './cash-count';

/** An owner who has traded on more days than this since the last count is treated as one who never closes. */
export const MAX_UNCOUNTED_DAYS = 31;

const PREVIOUS_TRADE_DATE = `
  SELECT max(date) AS date FROM (
    SELECT max(date) AS date FROM entry WHERE date < ? AND kind IN ('sale', 'payment', 'refund') AND voidReason IS NULL
    UNION ALL SELECT max(date) FROM expense WHERE date < ? AND voidReason IS NULL
    UNION ALL SELECT max(date) FROM waitingBill INDEXED BY waitingBill_open WHERE ${IS_WAITING} AND date < ?)`;

/** Returns the latest date before `date` with a bill, payment, refund or expense. */
async function findPreviousTradeDate(context: ReadContext, date: IsoDate): Promise<IsoDate | null> {
  return (await queryOneRow<{ date: IsoDate | null }>(context, PREVIOUS_TRADE_DATE, [date, date, date])).date;
}

export async function hasTrade(context: ReadContext, date: IsoDate): Promise<boolean> {
  return (await findPreviousTradeDate(context, addDays(date, 1))) === date;
}

/** Returns the open dates with trade between the previous count and `endDate`, both exclusive, oldest first. */
export async function listUncountedDates(context: ReadContext, endDate: IsoDate): Promise<IsoDate[]> {
  const previousClose = await findPreviousCountedClose(context, endDate);
  if (!previousClose) return [];
  const dates: IsoDate[] = [];
  let date = await findPreviousTradeDate(context, endDate);
  while (date !== null && date > previousClose.date) {
    if (!(await isDayClosed(context, date))) dates.unshift(date);
    if (dates.length > MAX_UNCOUNTED_DAYS) return [];
    date = await findPreviousTradeDate(context, date);
  }
  return dates;
}

/** Returns the date that End of day opens: the latest unclosed one with trade. Null if there is nothing to close. */
export async function findDateToClose(context: ReadContext): Promise<IsoDate | null> {
  const tomorrow = addDays(context.today, 1);
  const [tradeDate, lastClose] = await readAll([
    findPreviousTradeDate(context, tomorrow),
    findPreviousCountedClose(context, tomorrow),
  ]);
  if (!lastClose || (tradeDate !== null && tradeDate > lastClose.date)) return tradeDate;
  return lastClose.reopenedAt === null ? null : lastClose.date;
}
