import { getLaterDate, type IsoDate } from './date';
import type { Money } from './money';

/** A debit or credit that is not fully allocated. */
export interface OpenItem {
  id: number;
  /** The unallocated amount, positive for credits too. */
  remaining: Money;
  /** The first date on which all of `remaining` is free: the entry's date, or that of a later bounce. */
  availableFrom: IsoDate;
}

/** Asks for up to `amount` of a credit to go to a specific debit. */
export interface AllocationPreference {
  creditId: number;
  debitId: number;
  amount: Money;
}

export interface NewAllocation extends AllocationPreference {
  startDate: IsoDate;
}

/**
 * Matches credits to debits until one side is exhausted: `preferences` first, then oldest first.
 * `credits` and `debits` must be sorted oldest first. A preference for an item that is not open is ignored.
 */
export function allocateCredits(
  credits: readonly OpenItem[],
  debits: readonly OpenItem[],
  preferences: readonly AllocationPreference[] = [],
): NewAllocation[] {
  const openCredits = new Map(credits.map((credit) => [credit.id, { ...credit }]));
  const openDebits = new Map(debits.map((debit) => [debit.id, { ...debit }]));
  const allocations: NewAllocation[] = [];

  function allocatePair(credit: OpenItem, debit: OpenItem, maxAmount = Infinity): void {
    const amount = Math.min(credit.remaining, debit.remaining, maxAmount);
    if (amount === 0) return;
    credit.remaining -= amount;
    debit.remaining -= amount;
    const startDate = getLaterDate(credit.availableFrom, debit.availableFrom);
    allocations.push({ creditId: credit.id, debitId: debit.id, amount, startDate });
  }

  for (const { creditId, debitId, amount } of preferences) {
    const credit = openCredits.get(creditId);
    const debit = openDebits.get(debitId);
    if (credit && debit) allocatePair(credit, debit, amount);
  }

  const debitIterator = openDebits.values();
  let debit = debitIterator.next().value;
  for (const credit of openCredits.values()) {
    while (debit && credit.remaining > 0) {
      allocatePair(credit, debit);
      if (debit.remaining === 0) debit = debitIterator.next().value;
    }
  }
  return allocations;
}
