import { listAccountAging } from '../src/books/aging/account-aging';
import type { ReadContext } from '../src/books/context';
import { queryOneRow } from '../src/books/sql/query-rows';
import { countDaysOverdue, sumOverdue } from '../src/domain/aging';
import type { IsoDate } from '../src/domain/date';
import { sumBy } from '../src/lib/collections';

const COUNTS = `
  SELECT (SELECT count(*) FROM customer) AS customers,
    count(*) FILTER (WHERE kind = 'sale') AS bills,
    (SELECT count(*) FROM saleLine) AS saleLines,
    count(*) FILTER (WHERE kind = 'payment') AS payments,
    (SELECT count(*) FROM expense) AS expenses
  FROM entry`;

const SUMS = `
  SELECT ifnull(sum(amount) FILTER (WHERE kind = 'sale'), 0) AS salesPaise,
    ifnull(sum(discount), 0) AS discountsPaise,
    ifnull(sum(-amount) FILTER (WHERE kind = 'payment'), 0) AS paymentsPaise,
    (SELECT ifnull(sum(amount), 0) FROM expense) AS expensesPaise
  FROM entry`;

// The balance is made up of the newest open debits: credit that was unallocated on that day offsets the oldest.
const OLDEST_DUE_DATE = `
  SELECT min(dueDate) AS dueDate FROM (
    SELECT dueDate, sum(remaining) OVER (ORDER BY date DESC, id DESC) - remaining AS newerTotal FROM (
      SELECT id, date, dueDate,
        amount - (SELECT total(amount) FROM allocation WHERE debitId = entry.id AND startDate <= ?) AS remaining
      FROM entry WHERE customerId = ? AND amount > 0 AND date <= ?)
    WHERE remaining > 0)
  WHERE newerTotal < ?`;

/** Returns the counts and sums of everything in the books, and what was owed at the end of `asOf`. */
export async function summarizeBooks(context: ReadContext, asOf: IsoDate): Promise<object> {
  const customers = await context.driver.query<{ id: number; name: string }>(
    'SELECT id, name FROM customer ORDER BY id',
  );
  const names = new Map(customers.map(({ id, name }) => [id, name]));
  const accounts = await listAccountAging(context, asOf);
  const balances = new Map(accounts.map(({ customerId, balance }) => [customerId, balance]));
  const worklist = [];
  for (const { customerId, aging, balance } of accounts.filter((account) => sumOverdue(account.aging) > 0)) {
    const { dueDate } = await queryOneRow<{ dueDate: IsoDate }>(context, OLDEST_DUE_DATE, [
      asOf,
      customerId,
      asOf,
      balance,
    ]);
    const customer = names.get(customerId) ?? '';
    worklist.push({ customer, maxDaysOverdue: countDaysOverdue(dueDate, asOf), overduePaise: sumOverdue(aging) });
  }
  // The sort is stable, so the last key is the primary one.
  worklist
    .sort((first, second) => (first.customer < second.customer ? -1 : 1))
    .sort((first, second) => second.overduePaise - first.overduePaise)
    .sort((first, second) => second.maxDaysOverdue - first.maxDaysOverdue);

  return {
    counts: await queryOneRow(context, COUNTS),
    ...(await queryOneRow<object>(context, SUMS)),
    totalOutstandingPaise: sumBy(accounts, ({ balance }) => Math.max(balance, 0)),
    totalAdvancesPaise: sumBy(accounts, ({ balance }) => Math.max(-balance, 0)),
    netBalancePaise: sumBy(accounts, ({ balance }) => balance),
    overdueTotalPaise: sumBy(worklist, (row) => row.overduePaise),
    balancesPaise: Object.fromEntries(customers.map(({ id, name }) => [name, balances.get(id) ?? 0])),
    worklist,
  };
}
