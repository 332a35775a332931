import { countDaysBetween, type IsoDate } from './date';
import type { Money } from './money';

export const AGING_BUCKETS = ['notYetDue', 'upTo7', 'upTo30', 'upTo60', 'over60'] as const;
export type AgingBucket = (typeof AGING_BUCKETS)[number];
export type AgingTotals = Record<AgingBucket, Money>;

/** Returns 0 up to and including `dueDate`, and when there is no due date. */
export function countDaysOverdue(dueDate: IsoDate | null, asOf: IsoDate): number {
  return dueDate === null || dueDate >= asOf ? 0 : countDaysBetween(dueDate, asOf);
}

export function getAgingBucket(daysOverdue: number): AgingBucket {
  if (daysOverdue === 0) return 'notYetDue';
  if (daysOverdue <= 7) return 'upTo7';
  if (daysOverdue <= 30) return 'upTo30';
  return daysOverdue <= 60 ? 'upTo60' : 'over60';
}

export function calculateAging(debits: readonly { dueDate: IsoDate; openAmount: Money }[], asOf: IsoDate): AgingTotals {
  const totals: AgingTotals = { notYetDue: 0, upTo7: 0, upTo30: 0, upTo60: 0, over60: 0 };
  for (const { dueDate, openAmount } of debits) {
    totals[getAgingBucket(countDaysOverdue(dueDate, asOf))] += openAmount;
  }
  return totals;
}

export function sumOverdue(totals: AgingTotals): Money {
  return totals.upTo7 + totals.upTo30 + totals.upTo60 + totals.over60;
}
