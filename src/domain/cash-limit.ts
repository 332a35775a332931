import type { Currency } from './currency';
import type { Money } from './money';

/** Indian income tax law bars receiving ₹2,00,000 or more in cash from one person in one day. */
export const INR_DAILY_CASH_LIMIT: Money = 200_000_00;

export function reachesDailyCashLimit(cashReceived: Money, currency: Currency): boolean {
  return currency.code === 'INR' && cashReceived >= INR_DAILY_CASH_LIMIT;
}
