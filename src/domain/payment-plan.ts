import { groupBy, sumBy } from '../lib/collections';
import { allocateCredits } from './allocation';
import type { Entry } from './entry';
import type { Money } from './money';
import { calculateRecovery } from './payment';

/** The part of a payment that goes to one debit. */
export interface AllocationChoice {
  debitId: number;
  amount: Money;
}

type Debit = Pick<Entry, 'id' | 'date' | 'openAmount'>;

/** The account that a payment goes into, as it stands without the payment. */
export interface PayerAccount {
  balance: Money;
  writtenOffAmount: Money;
  /** The open ones, oldest first. */
  debits: readonly Debit[];
}

export interface PaymentOptions {
  /** In order of precedence: later ones shrink if the payment is smaller. What is not chosen goes oldest first. */
  choices?: readonly AllocationChoice[];
  /** "Waive the rest": recorded as a waiver tied to the payment. */
  waivedAmount?: Money;
  /** Whether an excess recovers earlier write-offs instead of becoming an advance. Defaults to true. */
  recoversWriteOff?: boolean;
}

export interface PaymentPlan {
  paidParts: AllocationChoice[];
  waivedParts: AllocationChoice[];
  /** What the payment leaves open on the debits that it pays, if that is less than the payment. Otherwise 0. */
  waivableAmount: Money;
  recoverableAmount: Money;
  recoveredAmount: Money;
  newBalance: Money;
}

const PAYMENT_ID = 1;
const WAIVER_ID = 2;

export function allocatePayment(
  debits: readonly Debit[],
  amount: Money,
  { choices = [], waivedAmount = 0 }: PaymentOptions,
): Pick<PaymentPlan, 'paidParts' | 'waivedParts'> {
  const allocations = allocateCredits(
    [
      { id: PAYMENT_ID, remaining: amount, availableFrom: '' },
      { id: WAIVER_ID, remaining: waivedAmount, availableFrom: '' },
    ],
    debits.map(({ id, date, openAmount }) => ({ id, remaining: openAmount, availableFrom: date })),
    [
      ...choices.map((choice) => ({ ...choice, creditId: PAYMENT_ID })),
      ...choices.map(({ debitId }) => ({ debitId, creditId: WAIVER_ID, amount: waivedAmount })),
    ],
  );
  function listParts(creditId: number): AllocationChoice[] {
    const parts = allocations.filter((allocation) => allocation.creditId === creditId);
    return [...groupBy(parts, (part) => part.debitId)].map(([debitId, group]) => ({
      debitId,
      amount: sumBy(group, (part) => part.amount),
    }));
  }
  return { paidParts: listParts(PAYMENT_ID), waivedParts: listParts(WAIVER_ID) };
}

/** Works out all that a payment of `amount` does. Quick pay shows the plan, and `recordPayment` stores it. */
export function planPayment(account: PayerAccount, amount: Money, options: PaymentOptions): PaymentPlan {
  const { balance, debits, writtenOffAmount } = account;
  const { choices, waivedAmount = 0, recoversWriteOff = true } = options;
  const unwaived = allocatePayment(debits, amount, { choices });
  const paidIds = new Set(unwaived.paidParts.map(({ debitId }) => debitId));
  const shortfall = Math.max(sumBy(debits, (debit) => (paidIds.has(debit.id) ? debit.openAmount : 0)) - amount, 0);
  const recoverableAmount = calculateRecovery(amount, balance, writtenOffAmount);
  const recoveredAmount = recoversWriteOff ? recoverableAmount : 0;
  return {
    ...(waivedAmount === 0 ? unwaived : allocatePayment(debits, amount, options)),
    waivableAmount: shortfall < amount ? shortfall : 0,
    recoverableAmount,
    recoveredAmount,
    newBalance: balance - amount - waivedAmount + recoveredAmount,
  };
}
