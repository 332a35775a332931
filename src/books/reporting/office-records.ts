import type { DateRange } from '../../domain/date';
import type { Money } from '../../domain/money';
import type { ReadContext } from '../books';
import type { DayClose, Expense } from '../tables';

export interface CategoryExpenses extends Record<Expense['paidBy'] | 'amount', Money> {
  category: string;
  expenseCount: number;
}

const EXPENSES_BY_CATEGORY = `
  SELECT min(category) AS category, count(*) AS expenseCount, sum(amount) AS amount,
    sum(iif(paidBy = 'cash', amount, 0)) AS cash, sum(iif(paidBy = 'bank', amount, 0)) AS bank
  FROM expense WHERE date BETWEEN ? AND ? AND voidReason IS NULL
  GROUP BY category COLLATE NOCASE ORDER BY sum(amount) DESC, category`;

export function listExpensesByCategory({ driver }: ReadContext, { from, to }: DateRange): Promise<CategoryExpenses[]> {
  return driver.query(EXPENSES_BY_CATEGORY, [from, to]);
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

export function getDayClose({ db }: ReadContext, closeId: number): Promise<DayClose> {
  return db.selectFrom('dayClose').selectAll().where('id', '=', closeId).executeTakeFirstOrThrow();
}
