import type { ReadContext } from '../books/context';
import { type DailyMovements, listDailyMovements } from '../books/reporting/movements';
import { addDays, countDaysBetween, type DateRange, type IsoDate } from '../domain/date';
import type { Money } from '../domain/money';
import { groupBy, sumBy } from '../lib/collections';
import { getMonthStart } from './date-ranges';

type ChartInterval = 'day' | 'month' | 'year';

interface TradeSums {
  sales: Money;
  /** Net of `bounced`, as in the collections report. */
  collections: Money;
  bounced: Money;
}

export interface TradeChart extends TradeSums {
  interval: ChartInterval;
  /** Every period of the range, including those without trade. */
  periods: (TradeSums & { startDate: IsoDate })[];
  maxAmount: Money;
}

const INTERVALS: Record<ChartInterval, { maxDayCount: number; getStart: (date: IsoDate) => IsoDate }> = {
  day: { maxDayCount: 1, getStart: (date) => date },
  month: { maxDayCount: 31, getStart: getMonthStart },
  year: { maxDayCount: 366, getStart: (date) => `${date.slice(0, 4)}-01-01` },
};

function chooseInterval({ from, to }: DateRange): ChartInterval {
  const dayCount = countDaysBetween(from, to) + 1;
  if (dayCount <= INTERVALS.month.maxDayCount) return 'day';
  return dayCount <= 2 * INTERVALS.year.maxDayCount ? 'month' : 'year';
}

function sumTrade(days: DailyMovements[]): TradeSums {
  const bounced = sumBy(days, (day) => day.bounced);
  return {
    sales: sumBy(days, (day) => day.billed),
    collections: sumBy(days, (day) => day.received) - bounced,
    bounced,
  };
}

export async function buildTradeChart(context: ReadContext, range: DateRange): Promise<TradeChart> {
  const days = await listDailyMovements(context, range);
  const interval = chooseInterval(range);
  const { maxDayCount, getStart } = INTERVALS[interval];
  const daysByStart = groupBy(days, (day) => getStart(day.date));
  const periods = [];
  for (
    let startDate = getStart(range.from);
    startDate <= range.to;
    startDate = getStart(addDays(startDate, maxDayCount))
  ) {
    periods.push({ startDate, ...sumTrade(daysByStart.get(startDate) ?? []) });
  }
  const maxAmount = Math.max(...periods.flatMap(({ sales, collections }) => [sales, collections]));
  return { ...sumTrade(days), interval, periods, maxAmount };
}
