import { sumBy } from '../lib/collections';
import { allocateCredits } from './allocation';
import type { Entry } from './entry';
import type { Money } from './money';
import { calculateRecovery } from './payment';

/** Returns the customer's balance once `amount` is added to it, replacing `editedEntry` if that is theirs. */
export function previewBalance(customer: { id: number; balance: Money }, amount: Money, editedEntry?: Entry): Money {
  return customer.balance + amount - (editedEntry?.customerId === customer.id ? editedEntry.amount : 0);
}

type Debit = Pick<Entry, 'id' | 'date' | 'openAmount'>;

interface PaymentDraft<OpenDebit> {
  amount: Money;
  balance: Money;
  writtenOffAmount: Money;
  /** Oldest first. */
  debits: readonly OpenDebit[];
  choices: readonly { debitId: number; amount: Money }[];
}

export interface PaymentPreview<OpenDebit> {
  paidDebits: OpenDebit[];
  /** What the payment leaves open on the bills that it pays, if that is less than the payment. Otherwise 0. */
  waivableAmount: Money;
  recoverableAmount: Money;
}

export function previewPayment<OpenDebit extends Debit>(draft: PaymentDraft<OpenDebit>): PaymentPreview<OpenDebit> {
  const { amount, debits } = draft;
  const credit = { id: 0, remaining: amount, availableFrom: '' };
  const allocations = allocateCredits(
    [credit],
    debits.map(({ id, date, openAmount }) => ({ id, remaining: openAmount, availableFrom: date })),
    draft.choices.map((choice) => ({ ...choice, creditId: credit.id })),
  );
  const paidIds = new Set(allocations.map(({ debitId }) => debitId));
  const paidDebits = debits.filter(({ id }) => paidIds.has(id));
  const shortfall = Math.max(sumBy(paidDebits, (debit) => debit.openAmount) - amount, 0);
  return {
    paidDebits,
    waivableAmount: shortfall < amount ? shortfall : 0,
    recoverableAmount: calculateRecovery(amount, draft.balance, draft.writtenOffAmount),
  };
}
