// What a bill comes to and when it is due. The commands and the forms' previews both call these.

import type { Business } from './business';
import { getCurrency } from './currency';
import { addDays, countDaysBetween, type IsoDate } from './date';
import type { Sale } from './entry';
import { convertToMinorUnits, type Money } from './money';
import { planPayment } from './payment-plan';
import { calculateSaleTotals, recalculateSaleTotals } from './sale-total';

export type SaleAmounts = Pick<Sale, 'amount' | 'subtotal' | 'discount' | 'roundOff' | 'roundingStep'>;

export type RoundingSettings = Pick<Business, 'rounding' | 'currencyCode'>;

/** `editedSale` keeps its own rounding step. */
export function calculateSaleAmounts(
  { lines, discount }: { lines: readonly { amount: Money }[]; discount: Money },
  { rounding, currencyCode }: RoundingSettings,
  editedSale: Sale | null = null,
): SaleAmounts {
  const roundingStep = editedSale?.roundingStep ?? convertToMinorUnits(rounding, getCurrency(currencyCode));
  const { total, ...parts } = editedSale
    ? recalculateSaleTotals(editedSale, lines, discount)
    : calculateSaleTotals(lines, discount, roundingStep);
  return { amount: total, ...parts, roundingStep };
}

/** `editedSale` keeps its own credit days, unless it moves to another customer. */
export function calculateDueDate(
  date: IsoDate,
  customer: { id: number; creditDays: number },
  editedSale: Sale | null = null,
): IsoDate {
  const keepsTerms = editedSale?.customerId === customer.id;
  return addDays(date, keepsTerms ? countDaysBetween(editedSale.date, editedSale.dueDate) : customer.creditDays);
}

export const COUNTER_METHODS = ['cash', 'transfer'] as const;
export type CounterMethod = (typeof COUNTER_METHODS)[number];

/** Money taken with a bill. */
export interface PaidNow {
  method: CounterMethod;
  amount: Money;
  /** Whether it pays this bill before older ones. By default it is allocated oldest first. */
  isForThisBill?: boolean;
}

export interface CounterOutcome {
  balance: Money;
  /** The part of the payment that takes back an earlier write-off. */
  recovery: Money;
}

/** Returns an account's balance after a bill of `total` with which `paidAmount` is paid. */
export function calculateCounterOutcome(
  account: { balance: Money; writtenOffAmount: Money },
  total: Money,
  paidAmount: Money,
): CounterOutcome {
  const plan = planPayment({ ...account, balance: account.balance + total, debits: [] }, paidAmount, {});
  return { balance: plan.newBalance, recovery: plan.recoveredAmount };
}
