import type { ReadContext } from '../../books/context';
import {
  type CategoryExpenses,
  listActiveExpenses,
  listExpensesByCategory,
} from '../../books/reporting/office-records';
import type { Expense } from '../../books/tables';
import type { DateRange } from '../../domain/date';
import { sumBy } from '../../lib/collections';
import { formatDateRange } from '../../text/format-date';
import { formatLabel } from '../../text/presets';
import type { Translator } from '../../text/translator';
import { buildTable } from '../build-table';
import { defineDateColumn } from '../common-columns';
import { createMoneyFigure } from '../figures';
import type { Report, Table } from '../report';
import { requireListableRange } from '../row-limits';

function createExpensesReport(t: Translator, range: DateRange, categories: CategoryExpenses[], table: Table): Report {
  const cash = sumBy(categories, (category) => category.cash);
  const bank = sumBy(categories, (category) => category.bank);
  return {
    title: table.title,
    period: formatDateRange(t, range),
    headline: createMoneyFigure(t('reportLabels.expenses'), cash + bank),
    figures: [
      createMoneyFigure(t('expenses.paidByLabels.cash'), cash),
      createMoneyFigure(t('expenses.paidByLabels.bank'), bank),
    ],
    tables: [table],
  };
}

export async function buildExpensesByCategory(context: ReadContext, t: Translator, range: DateRange): Promise<Report> {
  const categories = await listExpensesByCategory(context, range);
  const table = buildTable(t, categories, {
    title: t('reportTitles.expensesByCategory'),
    columns: [
      {
        label: t('reportLabels.category'),
        kind: 'text',
        role: 'title',
        getValue: (row) => formatLabel(t, row.category),
      },
      { label: t('reportLabels.entries'), kind: 'count', getValue: (row) => row.expenseCount },
      { label: t('expenses.paidByLabels.cash'), kind: 'money', getValue: (row) => row.cash },
      { label: t('expenses.paidByLabels.bank'), kind: 'money', getValue: (row) => row.bank },
      { label: t('reportLabels.total'), kind: 'money', role: 'value', getValue: (row) => row.amount },
    ],
  });
  return createExpensesReport(t, range, categories, table);
}

export function buildExpenseTable(t: Translator, expenses: Expense[]): Table {
  return buildTable(t, expenses, {
    title: t('reportTitles.expenseRegister'),
    columns: [
      defineDateColumn(t),
      {
        label: t('reportLabels.category'),
        kind: 'text',
        role: 'title',
        getValue: (expense) => formatLabel(t, expense.category),
      },
      {
        label: t('reportLabels.paidBy'),
        kind: 'text',
        role: 'caption',
        getValue: (expense) => t(`expenses.paidByLabels.${expense.paidBy}`),
      },
      { label: t('reportLabels.note'), kind: 'text', role: 'caption', getValue: (expense) => expense.note },
      { label: t('reportLabels.amount'), kind: 'money', role: 'value', getValue: (expense) => expense.amount },
    ],
    getLink: ({ id }) => ({ kind: 'expense', expenseId: id }),
  });
}

export async function buildExpenseRegister(context: ReadContext, t: Translator, range: DateRange): Promise<Report> {
  await requireListableRange(context, range);
  const table = buildExpenseTable(t, await listActiveExpenses(context, range));
  return createExpensesReport(t, range, await listExpensesByCategory(context, range), table);
}
