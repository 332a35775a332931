import type { Currency } from './currency';
import { parseDecimal } from './decimal';
import { RuleError } from './violation';

/** An integer count of the currency's minor units (paise for INR). */
export type Money = number;

/** The limit for one entry. It keeps all arithmetic on entries within the safe integer range. */
export const MAX_AMOUNT: Money = 10 ** 12;

export function parseMoney(text: string, currency: Currency, field: string): Money {
  return parseDecimal(text, currency.decimals, field);
}

/** Returns null for blank text. */
export function parseOptionalMoney(text: string, currency: Currency, field: string): Money | null {
  return text.trim() === '' ? null : parseMoney(text, currency, field);
}

export function convertToMinorUnits(majorUnits: number, currency: Currency): Money {
  return majorUnits * 10 ** currency.decimals;
}

export function requireNonNegativeAmount(amount: Money, field: string): Money {
  if (!Number.isInteger(amount)) throw new RuleError({ code: 'invalidNumber' }, field);
  if (amount < 0) throw new RuleError({ code: 'negative' }, field);
  if (amount > MAX_AMOUNT) throw new RuleError({ code: 'tooLarge' }, field);
  return amount;
}

export function requirePositiveAmount(amount: Money, field: string): Money {
  if (amount <= 0) throw new RuleError({ code: 'notPositive' }, field);
  return requireNonNegativeAmount(amount, field);
}

/** Rounds a non-negative integer half up to a multiple of `step`. */
export function roundToMultiple(value: number, step: number): number {
  const remainder = value % step;
  return remainder * 2 >= step ? value - remainder + step : value - remainder;
}
