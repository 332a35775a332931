import type { ReadContext } from '../books/context';
import { type DailyMovements, listDailyMovements } from '../books/reporting/movements';
import { addDays, countDaysBetween, type DateRange, type IsoDate } from '../domain/date';
import type { Money } from '../domain/money';
import { groupBy, sumBy } from '../lib/collections';
import { getMonthStart } from './date-ranges';

export type ChartInterval = 'day' | 'week' | 'month' | 'year';

interface TradeSums {
  sales: Money;
  /** Net of `bounced`, as in the collections report. */
  collections: Money;
  bounced: Money;
}

export interface ChartPeriod extends TradeSums {
  startDate: IsoDate;
  /** The number of its days that are in the range. */
  dayCount: number;
}

export interface TradeChart extends TradeSums {
  interval: ChartInterval;
  /** Every period of the range, including those without trade. */
  periods: ChartPeriod[];
  maxAmount: Money;
}

const DAYS_PER_WEEK = 7;

/** The most periods whose bars and labels are legible on a screen 320 dp wide. */
const MAX_PERIOD_COUNTS = { day: 10, week: 5, month: 13 };

function chooseInterval(days: DailyMovements[]): ChartInterval {
  if (days.length <= MAX_PERIOD_COUNTS.day) return 'day';
  if (days.length <= MAX_PERIOD_COUNTS.week * DAYS_PER_WEEK) return 'week';
  const monthCount = new Set(days.map((day) => getMonthStart(day.date))).size;
  return monthCount <= MAX_PERIOD_COUNTS.month ? 'month' : 'year';
}

/** Weeks count from `rangeStart`, so that only the last one can be short. */
function getPeriodStart(date: IsoDate, interval: ChartInterval, rangeStart: IsoDate): IsoDate {
  switch (interval) {
    case 'day':
      return date;
    case 'week':
      return addDays(date, -(countDaysBetween(rangeStart, date) % DAYS_PER_WEEK));
    case 'month':
      return getMonthStart(date);
    case 'year':
      return `${date.slice(0, 4)}-01-01`;
  }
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
  const interval = chooseInterval(days);
  const daysByStart = groupBy(days, (day) => getPeriodStart(day.date, interval, range.from));
  const periods = [...daysByStart].map(([startDate, periodDays]) => ({
    startDate,
    dayCount: periodDays.length,
    ...sumTrade(periodDays),
  }));
  const maxAmount = Math.max(...periods.flatMap(({ sales, collections }) => [sales, collections]));
  return { ...sumTrade(days), interval, periods, maxAmount };
}
