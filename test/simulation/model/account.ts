import type { AgingTotals } from '../../../src/domain/aging';
import {
  type Allocation,
  listChildren,
  listEntries,
  type Model,
  type ModelEntry,
  shiftDate,
  sumAmounts,
} from './state';

export const MAX_DATE = '9999-12-31';

export function getBalance(model: Model, customerId: number, asOf = MAX_DATE): number {
  return sumAmounts(listEntries(model, (entry) => entry.customerId === customerId && entry.date <= asOf));
}

function isAllocationOf({ creditId, debitId }: Allocation, entry: ModelEntry): boolean {
  return creditId === entry.id || debitId === entry.id;
}

/** Returns the allocations of `entry` that have not ended. */
export function listAllocations(model: Model, entry: ModelEntry): Allocation[] {
  return model.allocations.filter((allocation) => isAllocationOf(allocation, entry) && !allocation.isEnded);
}

/** Returns the unallocated part of `entry`, unsigned. */
export function getRemaining(model: Model, entry: ModelEntry): number {
  return entry.voidReason === null ? Math.abs(entry.amount) - sumAmounts(listAllocations(model, entry)) : 0;
}

/** Returns the customer's entries that are not fully allocated, by date and then order of entry. */
export function listOpenEntries(model: Model, customerId: number): ModelEntry[] {
  const entries = listEntries(model, (entry) => entry.customerId === customerId && getRemaining(model, entry) > 0);
  return entries.sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}

/** Removes and returns every allocation of `entry`, ended ones included. */
export function removeAllocations(model: Model, entry: ModelEntry): Allocation[] {
  const removed = model.allocations.filter((allocation) => isAllocationOf(allocation, entry));
  model.allocations = model.allocations.filter((allocation) => !removed.includes(allocation));
  return removed;
}

/** Allocates spare credit to the sale that it is tied to, then as `preferred`, then oldest first. */
export function applySpareCredit(model: Model, customerId: number, preferred: Allocation[] = []): void {
  const openEntries = listOpenEntries(model, customerId);
  const credits = openEntries.filter((entry) => entry.amount < 0);
  const debits = openEntries.filter((entry) => entry.amount > 0);
  const candidates = [
    ...credits.map((credit) => ({ creditId: credit.id, debitId: credit.parentId, amount: Infinity })),
    ...preferred,
    ...credits.flatMap((credit) =>
      debits.map((debit) => ({ creditId: credit.id, debitId: debit.id, amount: Infinity })),
    ),
  ];
  for (const candidate of candidates) {
    const credit = credits.find(({ id }) => id === candidate.creditId);
    const debit = debits.find(({ id }) => id === candidate.debitId);
    if (!credit || !debit) continue;
    const amount = Math.min(candidate.amount, getRemaining(model, credit), getRemaining(model, debit));
    if (amount > 0) model.allocations.push({ creditId: credit.id, debitId: debit.id, amount });
  }
}

/** Returns the customer's entries of `kind` that no bounce has reversed. */
export function listUnreversed(model: Model, customerId: number, kind: 'writeOff' | 'recovery'): ModelEntry[] {
  return listEntries(
    model,
    (entry) => entry.customerId === customerId && entry.kind === kind && listChildren(model, entry).length === 0,
  );
}

export function getUnrecoveredAmount(model: Model, customerId: number): number {
  const writtenOff = -sumAmounts(listUnreversed(model, customerId, 'writeOff'));
  return writtenOff - sumAmounts(listUnreversed(model, customerId, 'recovery'));
}

/** Ages the current open amounts, so `asOf` must not precede any entry. */
export function getAging(model: Model, customerId: number, asOf: string): AgingTotals {
  const openEntries = listOpenEntries(model, customerId);
  function sumDueBefore(date: string): number {
    const debits = openEntries.filter(({ dueDate }) => dueDate !== null && dueDate < date);
    return debits.reduce((total, debit) => total + getRemaining(model, debit), 0);
  }
  const [over0 = 0, over7 = 0, over30 = 0, over60 = 0] = [0, 7, 30, 60].map((dayCount) =>
    sumDueBefore(shiftDate(asOf, -dayCount)),
  );
  return {
    notYetDue: sumDueBefore(MAX_DATE) - over0,
    upTo7: over0 - over7,
    upTo30: over7 - over30,
    upTo60: over30 - over60,
    over60,
  };
}
