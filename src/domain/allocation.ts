import { indexById } from '../lib/collections';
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

function copyItem({ id, remaining, availableFrom }: OpenItem): OpenItem {
  return { id, remaining, availableFrom };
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
  const openCredits = credits.map(copyItem);
  const openDebits = debits.map(copyItem);
  const allocations: NewAllocation[] = [];

  function allocatePair(credit: OpenItem, debit: OpenItem, maxAmount = Infinity): void {
    const amount = Math.min(credit.remaining, debit.remaining, maxAmount);
    if (amount === 0) return;
    credit.remaining -= amount;
    debit.remaining -= amount;
    const startDate = getLaterDate(credit.availableFrom, debit.availableFrom);
    allocations.push({ creditId: credit.id, debitId: debit.id, amount, startDate });
  }

  if (preferences.length > 0) {
    const [creditsById, debitsById] = [indexById(openCredits), indexById(openDebits)];
    for (const { creditId, debitId, amount } of preferences) {
      const credit = creditsById.get(creditId);
      const debit = debitsById.get(debitId);
      if (credit && debit) allocatePair(credit, debit, amount);
    }
  }

  let debitIndex = 0;
  let debit = openDebits[debitIndex];
  for (const credit of openCredits) {
    while (debit && credit.remaining > 0) {
      allocatePair(credit, debit);
      if (debit.remaining === 0) debit = openDebits[++debitIndex];
    }
  }
  return allocations;
}
