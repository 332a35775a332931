import type { AllocationPreference, NewAllocation } from '../../domain/allocation';
import type { IsoDate } from '../../domain/date';
import { markAccountsChanged, type Transaction } from '../context';
import { insertRows } from '../sql/insert-rows';

interface StoredAllocation extends NewAllocation {
  id: number;
  endDate: IsoDate | null;
}

const REFRESH_OPEN_AMOUNTS = `
  UPDATE entry SET (openAmount, settledOn) = (
    SELECT
      iif(entry.voidReason IS NULL, entry.amount - sign(entry.amount) * ifnull(sum(allocation.amount), 0), 0),
      iif(sum(allocation.amount) = abs(entry.amount), max(allocation.startDate), NULL)
    FROM allocation
    WHERE (debitId = entry.id OR creditId = entry.id) AND endDate IS NULL)
  WHERE id IN (SELECT value FROM json_each(?))
  RETURNING customerId`;

export type AllocationColumn = 'creditId' | 'debitId';

/** Returns the SQL expression for `OpenItem.availableFrom` of the current `entry` row. */
export function buildAvailableFromSql(allocationColumn: AllocationColumn): string {
  return `ifnull((SELECT max(endDate) FROM allocation WHERE ${allocationColumn} = entry.id), date)`;
}

function collectEntryIds(allocations: readonly AllocationPreference[]): number[] {
  return allocations.flatMap(({ creditId, debitId }) => [creditId, debitId]);
}

export async function refreshOpenAmounts(tx: Transaction, entryIds: number[]): Promise<void> {
  if (entryIds.length === 0) return;
  const entries = await tx.driver.query<{ customerId: number }>(REFRESH_OPEN_AMOUNTS, [JSON.stringify(entryIds)]);
  markAccountsChanged(tx, entries);
}

export async function insertAllocations(tx: Transaction, allocations: readonly NewAllocation[]): Promise<void> {
  await insertRows(tx, 'allocation', allocations);
  await refreshOpenAmounts(tx, collectEntryIds(allocations));
}

/** Deletes an entry's allocations, as a correction does, and returns them in the order in which they were made. */
export async function releaseAllocations(tx: Transaction, entryId: number): Promise<StoredAllocation[]> {
  const released = await tx.driver.query<StoredAllocation>(
    'DELETE FROM allocation WHERE debitId = ? OR creditId = ? RETURNING *',
    [entryId, entryId],
  );
  await refreshOpenAmounts(tx, [entryId, ...collectEntryIds(released)]);
  return released.sort((first, second) => first.id - second.id);
}

/**
 * Ends an entry's allocations on `date`, leaving earlier days as they were. That includes one which another bounce
 * ended on a later date. One that starts after `date` is kept with zero length, so that whatever replaces it cannot
 * start earlier than it did.
 */
export async function endAllocations(tx: Transaction, entryId: number, date: IsoDate): Promise<void> {
  const ended = await tx.driver.query<StoredAllocation>(
    `UPDATE allocation SET endDate = max(startDate, ?)
     WHERE (debitId = ? OR creditId = ?) AND (endDate IS NULL OR endDate > ?) RETURNING *`,
    [date, entryId, entryId, date],
  );
  await refreshOpenAmounts(tx, collectEntryIds(ended));
}

/** Releases an entry's allocations, and returns those that no bounce had ended. */
export async function releaseAsPreferences(tx: Transaction, entryId: number): Promise<AllocationPreference[]> {
  return (await releaseAllocations(tx, entryId)).filter((allocation) => allocation.endDate === null);
}
