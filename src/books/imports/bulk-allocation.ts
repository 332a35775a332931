import { allocateCredits, type AllocationPreference, type NewAllocation, type OpenItem } from '../../domain/allocation';
import { getLaterDate, type IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import { indexById } from '../../lib/collections';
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
  SELECT json_group_array(json_array(id, openAmount, availableFrom, lastStartDate)) AS json FROM (
    SELECT id, openAmount, ${buildAvailableFromSql('debitId')} AS availableFrom,
      iif(openAmount = amount, '', (SELECT max(startDate) FROM allocation WHERE debitId = entry.id AND endDate IS NULL))
        AS lastStartDate
    FROM entry INDEXED BY entry_open WHERE customerId = ? AND openAmount <> 0 AND dueDate IS NOT NULL ORDER BY date, id)`;

async function listOpenDebits(context: ReadContext, customerId: number): Promise<AllocatedItem[]> {
  const rows = await queryJson<[number, Money, IsoDate, IsoDate][]>(context, OPEN_DEBITS, [customerId]);
  return rows.map((row) => ({ id: row[0], remaining: row[1], availableFrom: row[2], lastStartDate: row[3] }));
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
  const itemsById = indexById(credits.concat(debits));
  for (const allocation of allocations) {
    applyAllocation(itemsById.get(allocation.creditId), allocation);
    applyAllocation(itemsById.get(allocation.debitId), allocation);
  }
  return { allocations, debits: debits.filter((debit) => debit.lastStartDate !== '') };
}

export function getSettledOn({ remaining, lastStartDate }: AllocatedItem): IsoDate | null {
  return remaining === 0 ? lastStartDate : null;
}

// By id, the date on which a debit was settled or else its open amount. A flat object spares SQLite a parse for each row.
const UPDATE_DEBITS = `
  UPDATE entry SET openAmount = iif(type = 'text', 0, atom), settledOn = iif(type = 'text', atom, NULL)
  FROM json_each(?) WHERE entry.id = key`;

export async function updateDebits({ driver }: Transaction, debits: AllocatedItem[]): Promise<void> {
  const properties = debits.map((debit) => `"${debit.id}":${JSON.stringify(getSettledOn(debit) ?? debit.remaining)}`);
  await driver.query(UPDATE_DEBITS, [`{${properties.join()}}`]);
}
