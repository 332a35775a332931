import type { IsoDate, Timestamp } from './date';
import type { Money } from './money';
import { findUsualValue } from './outliers';

/** The rates of one fish on one day, each with the number of buyers who paid it. */
type DayRates = { rate: Money; buyerCount: number }[];

/** What one buyer paid for a fish, and what everyone paid that day. */
interface RateComparison {
  rate: Money;
  dayRates: DayRates;
}

export interface PaidRate {
  rate: Money;
  date: IsoDate;
  createdAt: Timestamp;
}

/** The rates of one fish, as they concern one customer. */
export interface RateHistory {
  /** The customer's last rate. Null if they are new to the fish. */
  own: PaidRate | null;
  /** The last rate to anyone. */
  latest: (PaidRate & RateComparison & { customerId: number; customerName: string }) | null;
  /** The customer's last purchase on a day when the fish had other buyers too. */
  ownComparison: RateComparison | null;
  /** The same for the buyer of `latest`, if nobody else bought the fish that day. */
  soleBuyerComparison: RateComparison | null;
  /** From the latest lines on any customer's bills. */
  recentRates: Money[];
}

/** Returns the rate that the most buyers paid, or null for a tie. */
function findGoingRate(dayRates: DayRates): Money | null {
  const [first, second] = [...dayRates].sort((left, right) => right.buyerCount - left.buyerCount);
  return first && first.buyerCount !== second?.buyerCount ? first.rate : null;
}

function differsFromGoingRate(comparison: RateComparison | null): boolean {
  return comparison !== null && comparison.rate !== findGoingRate(comparison.dayRates);
}

/**
 * Returns the rate to fill in on a bill dated `date`: the customer's own from that day or else, if they are new to the
 * fish or paid the going rate last time, the going rate of its latest day. Returns null where there is doubt.
 */
export function suggestRate(history: RateHistory, date: IsoDate): Pick<PaidRate, 'rate' | 'date'> | null {
  const { own, latest } = history;
  if (own?.date === date) return { rate: own.rate, date };
  if (!latest || differsFromGoingRate(history.ownComparison)) return null;

  // A day's only rate says nothing about the market if its buyer has a rate of their own, or if it looks mistyped.
  if (differsFromGoingRate(history.soleBuyerComparison)) return null;
  const rate = findGoingRate(latest.dayRates);
  const isUsable = rate !== null && findUsualValue('rate', rate, history.recentRates) === null;
  return isUsable ? { rate, date: latest.date } : null;
}
