import { sumBy } from '../lib/collections';
import type { IsoDate } from './date';
import type { CollectionPlace, PaymentMethod } from './entry';
import type { Money } from './money';

/** The six gross handover totals, and the cash paid out. */
const DAY_TOTAL_KEYS = [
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

export interface DatedTotals {
  date: IsoDate;
  totals: DayTotals;
}

export function sumDayTotals(days: readonly DayTotals[]): DayTotals {
  return Object.fromEntries(DAY_TOTAL_KEYS.map((key) => [key, sumBy(days, (day) => day[key])])) as DayTotals;
}

export interface CashMovements extends DayTotals {
  openingCash: Money;
  bankedCash: Money;
}

export function calculateExpectedCash(day: CashMovements): Money {
  return day.openingCash + day.cashField + day.cashOffice - day.cashExpenses - day.cashRefunds - day.bankedCash;
}

/** Negative when cash is short. */
export function calculateCashDifference(day: CashMovements, countedCash: Money): Money {
  return countedCash - calculateExpectedCash(day);
}

export type Handover = Record<PaymentMethod | 'total', Record<CollectionPlace | 'total', Money>>;

/** Arranges the six handover totals by method and place, with the sum of each row and column. */
export function buildHandover(totals: DayTotals): Handover {
  const buildRow = (field: Money, office: Money): Handover['total'] => ({ field, office, total: field + office });
  const cash = buildRow(totals.cashField, totals.cashOffice);
  const cheque = buildRow(totals.chequeField, totals.chequeOffice);
  const transfer = buildRow(totals.transferField, totals.transferOffice);
  const total = buildRow(cash.field + cheque.field + transfer.field, cash.office + cheque.office + transfer.office);
  return { cash, cheque, transfer, total };
}

/** The rupee notes in daily use, in paise. */
export const RUPEE_DENOMINATIONS: readonly Money[] = [500_00, 200_00, 100_00, 50_00, 20_00, 10_00];

export interface BanknoteCount {
  denomination: Money;
  count: number;
}

export function sumCash(banknotes: readonly BanknoteCount[], coinAmount: Money = 0): Money {
  return sumBy(banknotes, ({ denomination, count }) => denomination * count) + coinAmount;
}
