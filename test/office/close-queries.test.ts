import { setOpeningBalance } from '../../src/books/adjustments/opening-balance';
import { reopenDay } from '../../src/books/closing/close-commands';
import { getClosePage, getCloseState } from '../../src/books/closing/close-queries';
import { PAGE_SIZE } from '../../src/books/page';
import { addDays } from '../../src/domain/date';
import { createAccountFixture } from '../books/account-fixture';
import { createTestBooks, TODAY } from '../support/test-books';
import { readAllPages } from './read-all-pages';

const YESTERDAY = addDays(TODAY, -1);

test('the first close starts with an empty drawer', async () => {
  const { books } = await createTestBooks();
  expect((await books.read(getCloseState, TODAY)).defaults).toMatchObject({
    openingCash: 0,
    retainedCash: 0,
    countedCash: null,
  });
});

test('the first close offers only the day before, and does not include it unasked', async () => {
  const { books, customerId, addPayment } = await createAccountFixture();
  for (const date of ['2026-04-01', YESTERDAY]) await addPayment(customerId, date, 500);

  expect(await books.read(getCloseState, TODAY)).toMatchObject({
    earlierDays: [{ date: YESTERDAY }],
    defaults: { includesEarlierDays: false },
  });
});

test('a close starts from the cash retained by the latest earlier close', async () => {
  const { books, closeDate } = await createTestBooks();
  await closeDate('2026-04-05', { countedCash: 900, bankedCash: 50, retainedCash: 200 });
  await closeDate('2026-04-01', { countedCash: 900, retainedCash: 100 });
  await closeDate(TODAY, { countedCash: 900, retainedCash: 300 });

  const { defaults } = await books.read(getCloseState, YESTERDAY);
  expect(defaults).toMatchObject({ openingCash: 200, bankedCash: 0, retainedCash: 200 });
});

test('a reopened day starts from its last count and note', async () => {
  const { books, closeDate } = await createTestBooks();
  await closeDate(YESTERDAY, { countedCash: 900, retainedCash: 500 });
  const typedValues = { openingCash: 10, bankedCash: 20, retainedCash: 30, countedCash: 900, note: 'Torn note' };
  await closeDate(TODAY, typedValues);
  await books.write(reopenDay, { date: TODAY, reason: 'Missed an entry' });

  expect((await books.read(getCloseState, TODAY)).defaults).toMatchObject(typedValues);
});

test('a reopened day follows the float of an earlier day that was closed since', async () => {
  const { books, closeDate } = await createTestBooks();
  await closeDate(TODAY, { openingCash: 1000, countedCash: 900, note: 'Torn note' });
  await books.write(reopenDay, { date: TODAY, reason: 'Missed an entry' });
  await closeDate(YESTERDAY, { countedCash: 5000, retainedCash: 2000 });

  expect((await books.read(getCloseState, TODAY)).defaults).toMatchObject({ openingCash: 2000, note: 'Torn note' });
});

test('a reopened day that was counted alone is counted alone again', async () => {
  const { books, addCustomer, addPayment, closeDate } = await createTestBooks();
  await closeDate('2026-04-01');
  await addPayment(await addCustomer(), YESTERDAY, 500);
  await closeDate(TODAY);
  await books.write(reopenDay, { date: TODAY, reason: 'Missed an entry' });

  expect((await books.read(getCloseState, TODAY)).defaults.includesEarlierDays).toBe(false);
});

test('the change in credit counts returns, and no opening balance', async () => {
  const { books, customerId, addSale, addPayment, addReturn, closeDate } = await createAccountFixture();
  await books.write(setOpeningBalance, { customerId, date: TODAY, amount: 8000_00 });
  await addReturn(await addSale(customerId, TODAY, 5000), TODAY, 600);
  await addPayment(customerId, TODAY, 3000);
  await closeDate(TODAY);

  const { closedDay } = await books.read(getCloseState, TODAY);
  expect(closedDay?.summary).toEqual({ sales: 5000_00, collections: 3000_00, creditChange: 1400_00 });
});

test('closes are paged newest first', async () => {
  const { books, closeDate } = await createTestBooks();
  const dates = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => addDays(TODAY, -index));
  for (const date of dates) await closeDate(date);

  expect((await readAllPages(books, getClosePage, null)).map((close) => close.date)).toEqual(dates);
});
