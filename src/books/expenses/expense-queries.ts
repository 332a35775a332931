import type { Money } from '../../domain/money';
import { getLabelKey } from '../../domain/presets';
import { groupBy } from '../../lib/collections';
import type { ReadContext } from '../context';
import { buildPage, type DateCursor, MAX_DATE_CURSOR, type Page, PAGE_SIZE } from '../page';
import { queryOneRow } from '../sql/query-rows';
import type { Expense } from '../tables';

/** Categories are learned from this many of the latest expenses, so that disused ones drop out. */
const CATEGORY_SAMPLE_SIZE = 500;

export interface ExpenseListItem extends Expense {
  /** The total of the expense's date, including rows on other pages. */
  dayTotal: Money;
}

/** Returns one page, void expenses included, newest first. */
export async function getExpensePage(
  { driver }: ReadContext,
  _filter: null,
  cursor: DateCursor | null = null,
): Promise<Page<ExpenseListItem, DateCursor>> {
  const expenses = await driver.query<ExpenseListItem>(
    `SELECT *,
       (SELECT ifnull(sum(amount), 0) FROM expense other WHERE date = expense.date AND voidReason IS NULL) AS dayTotal
     FROM expense WHERE (date, id) < (?, ?) ORDER BY date DESC, id DESC LIMIT ${PAGE_SIZE}`,
    cursor ?? MAX_DATE_CURSOR,
  );
  return buildPage(expenses, (expense) => [expense.date, expense.id]);
}

export async function sumCurrentMonthExpenses(context: ReadContext): Promise<Money> {
  const row = await queryOneRow<{ amount: Money }>(
    context,
    `SELECT ifnull(sum(amount), 0) AS amount FROM expense
     WHERE date BETWEEN date(?, 'start of month') AND ? AND voidReason IS NULL`,
    [context.today, context.today],
  );
  return row.amount;
}

/** Returns the recent categories, most used first, then those of `defaultCategories` that are not among them. */
export async function listExpenseCategories({ driver }: ReadContext, defaultCategories: string[]): Promise<string[]> {
  const rows = await driver.query<{ category: string }>(
    `SELECT category FROM (
       SELECT id, category FROM expense WHERE voidReason IS NULL ORDER BY date DESC LIMIT ${CATEGORY_SAMPLE_SIZE})
     GROUP BY category ORDER BY count(*) DESC, max(id) DESC`,
  );
  const categories = [...rows.map((row) => row.category), ...defaultCategories];
  return [...groupBy(categories, getLabelKey).values()].flatMap((spellings) => spellings.slice(0, 1));
}
