import type { ReadContext } from '../books/context';
import { findFirstSaleDate, getNetTrade, type NetTrade } from '../books/reporting/net-trade';
import type { DateRange, IsoDate } from '../domain/date';

export const METRICS = ['sales', 'collectedPercent', 'balanceChange'] as const;
export type Metric = (typeof METRICS)[number];

export type Trend = 'better' | 'worse' | 'same';

/** A share of no sales is null, and so is every value of a previous range without entries. */
export interface MetricComparison {
  current: number | null;
  previous: number | null;
  /** Null unless both values are set. */
  trend: Trend | null;
}

export interface TradeComparison extends Record<Metric, MetricComparison> {
  previousRange: DateRange;
  /** Rounded to an integer. Null if `previousRange` has no sales. */
  salesChangePercent: number | null;
  /** The date of the first sale, if the books cover only a part of `previousRange`. */
  partialSince: IsoDate | null;
}

/** Above 100 when older bills were paid too, and 0 when more bounced than was received. */
function calculateCollectedPercent({ sales, collections }: NetTrade): number | null {
  return sales === 0 ? null : Math.round((Math.max(collections, 0) / sales) * 100);
}

function compareValues(current: number | null, previous: number | null, goal: 'higher' | 'lower'): MetricComparison {
  if (current === null || previous === null) return { current, previous, trend: null };
  if (current === previous) return { current, previous, trend: 'same' };
  const direction = current > previous ? 'higher' : 'lower';
  return { current, previous, trend: direction === goal ? 'better' : 'worse' };
}

export async function compareTrade(
  context: ReadContext,
  range: DateRange,
  previousRange: DateRange,
): Promise<TradeComparison> {
  const current = await getNetTrade(context, range);
  const previousTotals = await getNetTrade(context, previousRange);
  const previous = previousTotals.entryCount === 0 ? null : previousTotals;
  const firstSaleDate = await findFirstSaleDate(context);
  const isPartial = firstSaleDate !== null && firstSaleDate > previousRange.from && firstSaleDate <= previousRange.to;
  const salesChange = current.sales - previousTotals.sales;
  return {
    previousRange,
    salesChangePercent: previousTotals.sales === 0 ? null : Math.round((salesChange / previousTotals.sales) * 100),
    partialSince: isPartial ? firstSaleDate : null,
    sales: compareValues(current.sales, previous?.sales ?? null, 'higher'),
    collectedPercent: compareValues(
      calculateCollectedPercent(current),
      calculateCollectedPercent(previousTotals),
      'higher',
    ),
    balanceChange: compareValues(current.balanceChange, previous?.balanceChange ?? null, 'lower'),
  };
}
