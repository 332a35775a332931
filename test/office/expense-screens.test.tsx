import { screen } from '@testing-library/react-native';
import { getExpense, recordExpense } from '../../src/books/expenses/expense-commands';
import { fillField, pressControl } from '../support/render-app';
import { TODAY, toPaise } from '../support/test-books';
import { createOfficeApp } from './office-app';

async function createAppWithExpense() {
  const app = await createOfficeApp();
  const expense = { date: TODAY, category: 'Salt', amount: toPaise(800), paidBy: 'cash' } as const;
  return { ...app, expenseId: await app.books.write(recordExpense, expense) };
}

test('a new expense takes the known spelling of its category', async () => {
  const { books, expenseId, openRoute } = await createAppWithExpense();
  await openRoute('Expenses');
  await pressControl('New expense');
  await fillField('Amount', '200');
  await fillField('Category', ' salt');
  await pressControl('Save expense');

  await screen.findByText('₹1,000 this month');
  expect(await books.read(getExpense, expenseId + 1)).toMatchObject({ category: 'Salt' });
});

test('an edit requires a reason', async () => {
  const { expenseId, openRoute } = await createAppWithExpense();
  await openRoute('ExpenseForm', { expenseId });
  await fillField('Amount', '750');
  await pressControl('Save expense');

  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
});

test('an edit updates the list', async () => {
  await (await createAppWithExpense()).openRoute('Expenses');
  await pressControl(/Salt/);
  await fillField('Amount', '750');
  await pressControl('Wrong amount', 'radio');
  await pressControl('Save expense');

  expect(await screen.findByText('Today · ₹750')).toBeOnTheScreen();
});

test('a voided expense becomes read-only', async () => {
  const { expenseId, openRoute } = await createAppWithExpense();
  await openRoute('ExpenseForm', { expenseId });
  await pressControl('Void');
  await pressControl('Entered twice', 'radio');
  await pressControl('Void');

  expect(await screen.findByText('Void: it no longer counts')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Amount')).toBeNull();
});

test('an expense in a closed day is read-only', async () => {
  const { expenseId, closeDate, openRoute } = await createAppWithExpense();
  await closeDate(TODAY);
  await openRoute('ExpenseForm', { expenseId });

  expect(await screen.findByRole('button', { name: 'Reopen the day' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Amount')).toBeNull();
});

test('the notice of a closed day goes when another date is chosen', async () => {
  const { closeDate, openRoute } = await createOfficeApp();
  await closeDate(TODAY);
  await openRoute('ExpenseForm');
  await fillField('Amount', '200');
  await fillField('Category', 'Salt');
  await pressControl('Save expense');
  await screen.findByText('10 Apr 2026 is closed.');
  await pressControl('Date: Today');
  await pressControl('Yesterday', 'radio');

  expect(screen.queryByText('10 Apr 2026 is closed.')).toBeNull();
});
