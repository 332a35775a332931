import type { Entry } from './entry';
import type { Money } from './money';

/** Returns the customer's balance once `amount` is added to it, replacing `editedEntry` if that is theirs. */
export function previewBalance(customer: { id: number; balance: Money }, amount: Money, editedEntry?: Entry): Money {
  return customer.balance + amount - (editedEntry?.customerId === customer.id ? editedEntry.amount : 0);
}
