import { act, screen } from '@testing-library/react-native';
import { findActiveClose, reopenDay } from '../../src/books/closing/close-commands';
import { recordExpense } from '../../src/books/expenses/expense-commands';
import { fillField, pressControl } from '../support/render-app';
import { TODAY, toPaise } from '../support/test-books';
import { createOfficeApp } from './office-app';

test('the difference follows the typed amounts', async () => {
  const { books, customerId, addPayment, openRoute } = await createOfficeApp();
  await addPayment(customerId, TODAY, 20000);
  await books.write(recordExpense, { date: TODAY, category: 'Ice', amount: toPaise(800), paidBy: 'cash' });
  await openRoute('EndOfDay', { date: TODAY });
  await fillField('Cash at start', '2000');
  await fillField('Banked or taken out', '10000');
  await fillField('Counted cash', '11150');

  expect(screen.getByText('₹11,200')).toBeOnTheScreen();
  expect(screen.getByText('₹50 short')).toBeOnTheScreen();
});

test('a blank count is rejected', async () => {
  const { books, openRoute } = await createOfficeApp();
  await openRoute('EndOfDay', { date: TODAY });
  await pressControl('Close the day');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  expect(await books.read(findActiveClose, TODAY)).toBeNull();
});

test('the note counter fills the counted cash', async () => {
  await (await createOfficeApp()).openRoute('EndOfDay', { date: TODAY });
  await pressControl('Count notes');
  await fillField('₹500 notes', '21');
  await fillField('₹20 notes', '3');
  await fillField('Coins and other', '7.5');
  await pressControl('Use this count');

  expect(screen.getByLabelText('Counted cash')).toHaveDisplayValue('10567.5');
});

test('the note counter rejects a fractional count', async () => {
  await (await createOfficeApp()).openRoute('EndOfDay', { date: TODAY });
  await pressControl('Count notes');
  await fillField('₹500 notes', '2.5');
  await pressControl('Use this count');

  expect(await screen.findByText('Type a whole number.')).toBeOnTheScreen();
});

test('other currencies have no note counter', async () => {
  await (await createOfficeApp({ currencyCode: 'KWD' })).openRoute('EndOfDay', { date: TODAY });

  await screen.findByLabelText('Counted cash');
  expect(screen.queryByText('Count notes')).toBeNull();
});

test('the screen keeps its date past midnight', async () => {
  const { books, phone, openRoute } = await createOfficeApp();
  await openRoute('EndOfDay', { date: TODAY });
  await fillField('Counted cash', '10');
  phone.clock.setTime('2026-04-11T00:05:00');
  await act(async () => phone.lifecycle.emitState('active'));
  await pressControl('Close the day');

  await screen.findByText('This day is closed');
  expect(await books.read(findActiveClose, TODAY)).toMatchObject({ countedCash: toPaise(10) });
});

test('a missed expense is dated on the day being closed and updates the difference', async () => {
  const { customerId, addPayment, openRoute } = await createOfficeApp();
  await addPayment(customerId, '2026-04-09', 1000);
  await openRoute('EndOfDay', { date: '2026-04-09' });
  await fillField('Counted cash', '900');
  await pressControl('Add a missed expense');
  await fillField('Amount', '100');
  await pressControl('Ice', 'radio');
  await pressControl('Save expense');

  expect(await screen.findByText('Exact')).toBeOnTheScreen();
});

test('a reopened day can be closed again', async () => {
  const { books, closeDate, openRoute } = await createOfficeApp();
  await closeDate(TODAY);
  await openRoute('EndOfDay', { date: TODAY });
  await pressControl('Reopen the day');
  await pressControl('Cash recounted', 'radio');
  await pressControl('Reopen');
  await fillField('Counted cash', '20');
  await pressControl('Close the day');

  await screen.findByText('This day is closed');
  expect(await books.read(findActiveClose, TODAY)).toMatchObject({ countedCash: toPaise(20) });
});

test('past closes include a reopened close', async () => {
  const { books, closeDate, openRoute } = await createOfficeApp();
  await closeDate(TODAY);
  await books.write(reopenDay, { date: TODAY, reason: 'Cash recounted' });
  await openRoute('PastCloses');

  expect(await screen.findByRole('button', { name: /Cash counted/ })).toHaveTextContent(/Reopened.*Cash recounted/);
});
