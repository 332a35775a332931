import type { ReadContext } from '../../books/context';
import {
  type CategoryExpenses,
  listActiveExpenses,
  listExpensesByCategory,
} from '../../books/reporting/office-records';
import type { Expense } from '../../books/tables';
import type { DateRange } from '../../domain/date';
import { sumBy } from '../../lib/collections';
import { formatDateRange } from '../../text/documents';
import { EXPENSE_TEXT } from '../../text/expenses';
import { LABELS, TITLES } from '../../text/report-labels';
import { buildTable } from '../build-table';
import { DATE_COLUMN } from '../common-columns';
import { createMoneyFigure } from '../figures';
import type { Report, Table } from '../report';
import { requireListableRange } from '../row-limits';

function createExpensesReport(range: DateRange, categories: CategoryExpenses[], table: Table): Report {
  const cash = sumBy(categories, (category) => category.cash);
  const bank = sumBy(categories, (category) => category.bank);
  return {
    title: table.title,
    period: formatDateRange(range),
    headline: createMoneyFigure(LABELS.expenses, cash + bank),
    figures: [
      createMoneyFigure(EXPENSE_TEXT.paidByLabels.cash, cash),
      createMoneyFigure(EXPENSE_TEXT.paidByLabels.bank, bank),
    ],
    tables: [table],
  };
}

export async function buildExpensesByCategory(context: ReadContext, range: DateRange): Promise<Report> {
  const categories = await listExpensesByCategory(context, range);
  const table = buildTable(categories, {
    title: TITLES.expensesByCategory,
    columns: [
      { label: LABELS.category, kind: 'text', role: 'title', getValue: (row) => row.category },
      { label: LABELS.entries, kind: 'count', getValue: (row) => row.expenseCount },
      { label: EXPENSE_TEXT.paidByLabels.cash, kind: 'money', getValue: (row) => row.cash },
      { label: EXPENSE_TEXT.paidByLabels.bank, kind: 'money', getValue: (row) => row.bank },
      { label: LABELS.total, kind: 'money', role: 'value', getValue: (row) => row.amount },
    ],
  });
  return createExpensesReport(range, categories, table);
}

export function buildExpenseTable(expenses: Expense[]): Table {
  return buildTable(expenses, {
    title: TITLES.expenseRegister,
    columns: [
      DATE_COLUMN,
      { label: LABELS.category, kind: 'text', role: 'title', getValue: (expense) => expense.category },
      {
        label: LABELS.paidBy,
        kind: 'text',
        role: 'caption',
        getValue: (expense) => EXPENSE_TEXT.paidByLabels[expense.paidBy],
      },
      { label: LABELS.note, kind: 'text', role: 'caption', getValue: (expense) => expense.note },
      { label: LABELS.amount, kind: 'money', role: 'value', getValue: (expense) => expense.amount },
    ],
    getLink: ({ id }) => ({ kind: 'expense', expenseId: id }),
  });
}

export async function buildExpenseRegister(context: ReadContext, range: DateRange): Promise<Report> {
  await requireListableRange(context, range);
  const table = buildExpenseTable(await listActiveExpenses(context, range));
  return createExpensesReport(range, await listExpensesByCategory(context, range), table);
}
