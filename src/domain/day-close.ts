import type { Money } from './money';

/** The six gross handover totals, and the cash paid out. */
export const DAY_TOTAL_KEYS = [
  'cashField',
  'cashOffice',
  'chequeField',
  'chequeOffice',
  'transferField',
  'transferOffice',
  'cashExpenses',
  'cashRefunds',
] as const;
export type DayTotals = Record<(typeof DAY_TOTAL_KEYS)[number], Money>;

export function areDayTotalsEqual(first: DayTotals, second: DayTotals): boolean {
  return DAY_TOTAL_KEYS.every((key) => first[key] === second[key]);
}

export function calculateExpectedCash(day: DayTotals & { openingCash: Money; bankedCash: Money }): Money {
  return day.openingCash + day.cashField + day.cashOffice - day.cashExpenses - day.cashRefunds - day.bankedCash;
}
