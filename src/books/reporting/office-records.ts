import type { DateRange } from '../../domain/date';
import type { Money } from '../../domain/money';
import { getLabelKey } from '../../domain/presets';
import { groupBy } from '../../lib/collections';
import type { ReadContext } from '../context';
import type { DayClose, Expense } from '../tables';

export interface CategoryExpenses extends Record<Expense['paidBy'] | 'amount', Money> {
  category: string;
  expenseCount: number;
}

const EXPENSES_BY_CATEGORY = `
  SELECT category, count(*) AS expenseCount, sum(amount) AS amount,
    sum(iif(paidBy = 'cash', amount, 0)) AS cash, sum(iif(paidBy = 'bank', amount, 0)) AS bank
  FROM expense WHERE date BETWEEN ? AND ? AND voidReason IS NULL
  GROUP BY category ORDER BY category`;

/** Largest amount first. The spellings of a category, and its preset, total together. */
export async function listExpensesByCategory(
  { driver }: ReadContext,
  { from, to }: DateRange,
): Promise<CategoryExpenses[]> {
  const rows = await driver.query<CategoryExpenses>(EXPENSES_BY_CATEGORY, [from, to]);
  return [...groupBy(rows, (row) => getLabelKey(row.category)).values()]
    .map((spellings) =>
      spellings.reduce((total, row) => ({
        category: total.category,
        expenseCount: total.expenseCount + row.expenseCount,
        amount: total.amount + row.amount,
        cash: total.cash + row.cash,
        bank: total.bank + row.bank,
      })),
    )
    .sort((first, second) => second.amount - first.amount);
}

export function listActiveExpenses({ driver }: ReadContext, { from, to }: DateRange): Promise<Expense[]> {
  return driver.query('SELECT * FROM expense WHERE date BETWEEN ? AND ? AND voidReason IS NULL ORDER BY date, id', [
    from,
    to,
  ]);
}

export function listActiveCloses({ driver }: ReadContext, { from, to }: DateRange): Promise<DayClose[]> {
  return driver.query('SELECT * FROM dayClose WHERE date BETWEEN ? AND ? AND reopenedAt IS NULL ORDER BY date', [
    from,
    to,
  ]);
}
