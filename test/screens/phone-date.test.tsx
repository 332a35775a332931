import { screen } from '@testing-library/react-native';
import { getExpense } from '../../src/books/expenses/expense-commands';
import { simulateBackground } from '../lock/lock-actions';
import { createOfficeApp } from '../office/office-app';
import { fillField, pressControl } from '../support/render-app';
import { NOW, TODAY } from '../support/test-books';

async function saveExpenseInWrongYear() {
  const app = await createOfficeApp();
  app.clock.setTime('2027-04-10T10:00:00');
  await app.openRoute('ExpenseForm');
  await fillField('Amount', '200');
  await fillField('Category', 'Salt');
  await pressControl('Save expense');
  await screen.findByText('Is today 10 Apr 2027?');
  return app;
}

test("confirming the phone's date saves the entry", async () => {
  const { books } = await saveExpenseInWrongYear();
  await pressControl('Yes, save');
  await screen.findByText('Total outstanding');
  expect(await books.read(getExpense, 1)).toMatchObject({ date: '2027-04-10' });
});

test("after the phone's date is corrected, the same form saves on the right day", async () => {
  const { books, phone } = await saveExpenseInWrongYear();
  await pressControl('No, the date is wrong');
  phone.clock.setTime(NOW);
  await simulateBackground(phone, 20);
  await pressControl('Save expense');
  await screen.findByText('Total outstanding');
  expect(await books.read(getExpense, 1)).toMatchObject({ date: TODAY, amount: 200_00 });
});
