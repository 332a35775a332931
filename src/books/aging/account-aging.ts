import { type AgingTotals, calculateAging } from '../../domain/aging';
import type { IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import { groupBy, sumBy } from '../../lib/collections';
import type { ReadContext } from '../context';

export interface AccountAging {
  customerId: number;
  /** Negative for an advance, in which case every bucket is 0. */
  balance: Money;
  aging: AgingTotals;
}

interface OpenRow {
  customerId: number;
  dueDate: IsoDate | null;
  openAmount: Money;
}

// Only entries that are open now, or were settled after the date, can have been open on it.
const buildOpenEntriesQuery = (customerFilter: string): string => `
  WITH candidate AS (
    SELECT id, customerId, date, dueDate, amount FROM entry INDEXED BY entry_open
    WHERE openAmount <> 0 AND date <= ? ${customerFilter}
    UNION ALL
    SELECT id, customerId, date, dueDate, amount FROM entry INDEXED BY entry_settled
    WHERE settledOn > date AND settledOn > ? AND date <= ? ${customerFilter})
  SELECT customerId, dueDate, amount - sign(amount) * (
    SELECT ifnull(sum(allocation.amount), 0) FROM allocation
    WHERE (debitId = candidate.id OR creditId = candidate.id)
      AND startDate <= ? AND (endDate IS NULL OR endDate > ?)) AS openAmount
  FROM candidate ORDER BY date, id`;

/**
 * A back-dated credit can be unallocated on a past day while a bill was open, because allocations stay where they
 * were made. Such credit counts against the oldest bills, so that nobody has both on any day.
 */
function offsetUnallocatedCredit(rows: OpenRow[]): { dueDate: IsoDate; openAmount: Money }[] {
  let credit = sumBy(rows, (row) => Math.max(-row.openAmount, 0));
  const debits = [];
  for (const { dueDate, openAmount } of rows) {
    if (dueDate === null) continue;
    const offset = Math.min(credit, openAmount);
    credit -= offset;
    debits.push({ dueDate, openAmount: openAmount - offset });
  }
  return debits;
}

/**
 * Returns the balance and aging at the end of `asOf` of each customer whose balance was not 0. `onlyCustomerId`
 * restricts the result to one customer.
 */
export async function listAccountAging(
  { driver }: ReadContext,
  asOf: IsoDate,
  onlyCustomerId?: number,
): Promise<AccountAging[]> {
  const filter =
    onlyCustomerId === undefined ? { sql: '', values: [] } : { sql: 'AND customerId = ?', values: [onlyCustomerId] };
  const parameters = [asOf, ...filter.values, asOf, asOf, ...filter.values, asOf, asOf];
  const rows = await driver.query<OpenRow>(buildOpenEntriesQuery(filter.sql), parameters);
  return [...groupBy(rows, (row) => row.customerId)]
    .map(([customerId, accountRows]) => ({
      customerId,
      balance: sumBy(accountRows, (row) => row.openAmount),
      aging: calculateAging(offsetUnallocatedCredit(accountRows), asOf),
    }))
    .filter((account) => account.balance !== 0);
}
