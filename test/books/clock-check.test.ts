import { saveBusiness } from '../../src/books/business/business';
import { addClockCheck, confirmPhoneDate, UnconfirmedDateError } from '../../src/books/clock-check';
import { recordExpense } from '../../src/books/expenses/expense-commands';
import { createBookHelpers, createTestBooks, TODAY } from '../support/test-books';

/** The last entry was made on 10 April 2026. */
async function openBooksOn(phoneDate: string) {
  const fixture = await createTestBooks();
  const customerId = await fixture.addCustomer();
  await fixture.addSale(customerId, TODAY, 500);
  fixture.clock.setTime(`${phoneDate}T05:00:00`);
  const books = addClockCheck(fixture.books);
  const helpers = createBookHelpers(books);
  return { ...fixture, ...helpers, books, customerId, sellFish: () => helpers.addSale(customerId, phoneDate, 100) };
}

test.each(['2026-04-10', '2026-05-10'])('a sale on %s needs no confirmation', async (phoneDate) => {
  await expect((await openBooksOn(phoneDate)).sellFish()).resolves.toBe(2);
});

test.each(['2026-04-09', '2026-05-11', '2025-04-10'])('a sale on %s is not saved unconfirmed', async (phoneDate) => {
  const { sellFish, getBalance, customerId } = await openBooksOn(phoneDate);
  await expect(sellFish()).rejects.toMatchObject({ phoneDate, lastEntryDate: TODAY });
  expect(await getBalance(customerId)).toBe(500);
});

test('payments, expenses and closes are checked too', async () => {
  const date = '2027-04-10';
  const { books, customerId, addPayment, closeDate } = await openBooksOn(date);
  const expense = { date, category: 'Ice', amount: 100, paidBy: 'cash' } as const;
  await expect(addPayment(customerId, date, 100)).rejects.toThrow(UnconfirmedDateError);
  await expect(books.write(recordExpense, expense)).rejects.toThrow(UnconfirmedDateError);
  await expect(closeDate(date)).rejects.toThrow(UnconfirmedDateError);
});

test('one confirmation serves that day and the next', async () => {
  const { books, clock, sellFish, getBalance, customerId } = await openBooksOn('2026-06-01');
  await books.write(confirmPhoneDate, '2026-06-01');
  await sellFish();
  clock.setTime('2026-06-02T05:00:00');
  await sellFish();
  expect(await getBalance(customerId)).toBe(700);
});

test('a confirmation does not cover another wrong date', async () => {
  const { books, sellFish } = await openBooksOn('2027-04-10');
  await books.write(confirmPhoneDate, '2026-06-01');
  await expect(sellFish()).rejects.toThrow(UnconfirmedDateError);
});

test('a setting is saved unasked, and does not silence the question', async () => {
  const { books, sellFish } = await openBooksOn('2027-04-10');
  await books.write(saveBusiness, { theme: 'dark' });
  await expect(sellFish()).rejects.toThrow(UnconfirmedDateError);
});
