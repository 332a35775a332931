import type { CloseRequest } from '../../../src/books/closing/close-commands';
import type { ExpenseInput } from '../../../src/books/expenses/expense-commands';
import type { DayTotals } from '../../../src/domain/day-close';
import { checkNotClosed, checkNotVoid, checkPositive, checkReason, checkTradeDate, listClosedDates } from './rules';
import { addViolationIf, getRow, listEntries, type Model, sumAmounts } from './state';

export function recordExpense(model: Model, { date, amount, paidBy }: ExpenseInput): void {
  checkPositive(model, amount);
  checkTradeDate(model, date);
  model.expenses.push({ id: model.expenses.length + 1, date, amount, paidBy, voidReason: null });
}

function updateExpense(
  model: Model,
  expenseId: number,
  changes: Partial<Model['expenses'][number]>,
  reason: string,
): void {
  const expense = getRow(model.expenses, expenseId);
  checkReason(model, reason);
  checkNotVoid(model, expense);
  checkNotClosed(model, expense.date);
  Object.assign(expense, changes);
}

export function editExpense(model: Model, expenseId: number, request: ExpenseInput & { reason: string }): void {
  const { date, amount, paidBy, reason } = request;
  checkPositive(model, amount);
  checkTradeDate(model, date);
  updateExpense(model, expenseId, { date, amount, paidBy }, reason);
}

export function voidExpense(model: Model, { expenseId, reason }: { expenseId: number; reason: string }): void {
  updateExpense(model, expenseId, { voidReason: reason }, reason);
}

export function getDayTotals(model: Model, date: string): DayTotals {
  function sumEntries(kind: string, method: string, place: string | null): number {
    const entries = listEntries(model, (entry) => entry.date === date && entry.kind === kind);
    return Math.abs(sumAmounts(entries.filter((entry) => entry.method === method && entry.place === place)));
  }
  const expenses = model.expenses.filter((expense) => expense.date === date && expense.voidReason === null);
  return {
    cashField: sumEntries('payment', 'cash', 'field'),
    cashOffice: sumEntries('payment', 'cash', 'office'),
    chequeField: sumEntries('payment', 'cheque', 'field'),
    chequeOffice: sumEntries('payment', 'cheque', 'office'),
    transferField: sumEntries('payment', 'transfer', 'field'),
    transferOffice: sumEntries('payment', 'transfer', 'office'),
    cashExpenses: sumAmounts(expenses.filter(({ paidBy }) => paidBy === 'cash')),
    cashRefunds: sumEntries('refund', 'cash', null),
  };
}

export function closeDay(model: Model, request: CloseRequest): void {
  const { date, countedCash, openingCash = 0, bankedCash = 0, retainedCash = 0, earlierDays = [] } = request;
  addViolationIf(model, date > model.today, 'futureDate');
  addViolationIf(model, retainedCash > countedCash, 'exceedsCount');

  let expectedCash = openingCash - bankedCash;
  for (const day of [...earlierDays, { date, totals: request.confirmedTotals }]) {
    const totals = getDayTotals(model, day.date);
    addViolationIf(model, listClosedDates(model).includes(day.date), 'dayAlreadyClosed');
    addViolationIf(model, JSON.stringify(totals) !== JSON.stringify(day.totals), 'dayTotalsChanged');
    expectedCash += totals.cashField + totals.cashOffice - totals.cashExpenses - totals.cashRefunds;
    const difference = day.date === date ? countedCash - expectedCash : 0;
    model.closes.push({ date: day.date, difference, reopenReason: null, countDate: date });
  }
}

export function reopenDay(model: Model, { date, reason }: { date: string; reason: string }): void {
  const activeCloses = model.closes.filter((close) => close.reopenReason === null);
  const countDate = activeCloses.find((close) => close.date === date)?.countDate;
  checkReason(model, reason);
  addViolationIf(model, countDate === undefined, 'dayNotClosed');
  for (const close of activeCloses) if (close.countDate === countDate) close.reopenReason = reason;
}
