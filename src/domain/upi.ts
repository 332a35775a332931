import type { Business } from './business';
import { splitDecimal } from './decimal';
import type { Money } from './money';

type Payee = Pick<Business, 'name' | 'upiId' | 'currencyCode'>;

/** Returns null unless the business has a UPI id and trades in INR, the only currency that UPI carries. */
export function getActiveUpiId(payee: Payee): string | null {
  return payee.currencyCode === 'INR' ? payee.upiId : null;
}

/** The usual limit of one UPI payment. */
const MAX_UPI_AMOUNT: Money = 100_000_00;

/**
 * Returns the content of a UPI QR code. The payer cannot change an amount that is in it, so pass `amount` only when that
 * sum is agreed. Without one, or above the limit of one payment, the payer types it.
 */
export function buildUpiUri(payee: Payee, amount: Money = 0): string | null {
  const upiId = getActiveUpiId(payee);
  if (upiId === null) return null;
  const { whole, fraction } = splitDecimal(amount, 2);
  const amountParameter = amount > 0 && amount <= MAX_UPI_AMOUNT ? `&am=${whole}.${fraction}` : '';
  // UPI apps expect %20 for a space, where URLSearchParams writes "+". parseUpiId admits only URL-safe characters.
  return `upi://pay?pa=${upiId}&pn=${encodeURIComponent(payee.name)}${amountParameter}&cu=INR`;
}
