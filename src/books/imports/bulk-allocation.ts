import { allocateCredits, type AllocationPreference, type NewAllocation, type OpenItem } from '../../domain/allocation';
import { getLaterDate, type IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import type { ReadContext, Transaction } from '../context';
import { buildAvailableFromSql } from '../entries/allocations';
import { queryJson } from '../sql/query-rows';

export interface AllocatedItem extends OpenItem {
  /** The latest start date among its allocations; '' while it has none. */
  lastStartDate: IsoDate;
}

export interface BulkAllocation {
  allocations: NewAllocation[];
  /** The debits that received an allocation, with their new state. */
  debits: AllocatedItem[];
}

// One JSON value crosses from SQLite to JavaScript far faster than a row for each debit.
const OPEN_DEBITS = `
  SELECT json_group_array(json_array(id, openAmount,
      ${buildAvailableFromSql('debitId')},
      iif(openAmount = amount, '', (SELECT max(startDate) FROM allocation WHERE debitId = entry.id AND endDate IS NULL))
    ) ORDER BY date, id) AS json
  FROM entry INDEXED BY entry_open WHERE customerId = ? AND openAmount <> 0 AND dueDate IS NOT NULL`;

async function listOpenDebits(context: ReadContext, customerId: number): Promise<AllocatedItem[]> {
  const rows = await queryJson<[number, Money, IsoDate, IsoDate][]>(context, OPEN_DEBITS, [customerId]);
  return rows.map(([id, remaining, availableFrom, lastStartDate]) => ({ id, remaining, availableFrom, lastStartDate }));
}

function applyAllocation(item: AllocatedItem | undefined, { amount, startDate }: NewAllocation): void {
  if (!item) return;
  item.remaining -= amount;
  item.lastStartDate = getLaterDate(item.lastStartDate, startDate);
}

/**
 * Allocates one customer's credits before they are inserted, and updates their state in place. `settleAccount` would
 * give the same result, but only by writing each credit twice. `credits` must be in date order.
 */
export async function allocateNewCredits(
  context: ReadContext,
  customerId: number,
  credits: AllocatedItem[],
  preferences: AllocationPreference[],
): Promise<BulkAllocation> {
  const debits = await listOpenDebits(context, customerId);
  const allocations = allocateCredits(credits, debits, preferences);
  const itemsById = new Map([...credits, ...debits].map((item) => [item.id, item]));
  for (const allocation of allocations) {
    applyAllocation(itemsById.get(allocation.creditId), allocation);
    applyAllocation(itemsById.get(allocation.debitId), allocation);
  }
  return { allocations, debits: debits.filter((debit) => debit.lastStartDate !== '') };
}

export function getSettledOn({ remaining, lastStartDate }: AllocatedItem): IsoDate | null {
  return remaining === 0 ? lastStartDate : null;
}

export async function updateDebits({ driver }: Transaction, debits: AllocatedItem[]): Promise<void> {
  await driver.query(
    `UPDATE entry SET openAmount = value ->> 1, settledOn = value ->> 2 FROM json_each(?) WHERE entry.id = value ->> 0`,
    [JSON.stringify(debits.map((debit) => [debit.id, debit.remaining, getSettledOn(debit)]))],
  );
}
