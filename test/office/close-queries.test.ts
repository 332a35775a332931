import { reopenDay } from '../../src/books/closing/close-commands';
import { getClosePage, getCloseState, listDatesToClose } from '../../src/books/closing/close-queries';
import { PAGE_SIZE } from '../../src/books/page';
import { addDays } from '../../src/domain/date';
import { createTestBooks, TODAY } from '../support/test-books';
import { readAllPages } from './read-all-pages';

const YESTERDAY = addDays(TODAY, -1);

test('the first close starts with an empty drawer', async () => {
  const { books } = await createTestBooks();
  expect((await books.read(getCloseState, TODAY)).defaults).toEqual({ openingCash: 0, bankedCash: 0, retainedCash: 0 });
});

test('a close starts from the cash retained by the latest earlier close', async () => {
  const { books, closeDate } = await createTestBooks();
  await closeDate('2026-04-05', { countedCash: 900, bankedCash: 50, retainedCash: 200 });
  await closeDate('2026-04-01', { countedCash: 900, retainedCash: 100 });
  await closeDate(TODAY, { countedCash: 900, retainedCash: 300 });

  const { defaults } = await books.read(getCloseState, YESTERDAY);
  expect(defaults).toEqual({ openingCash: 200, bankedCash: 0, retainedCash: 200 });
});

test('a reopened day starts from its own last close', async () => {
  const { books, closeDate } = await createTestBooks();
  const typedAmounts = { openingCash: 10, bankedCash: 20, retainedCash: 30 };
  await closeDate(TODAY, { ...typedAmounts, countedCash: 900 });
  await books.write(reopenDay, { date: TODAY, reason: 'Missed an entry' });

  expect((await books.read(getCloseState, TODAY)).defaults).toEqual(typedAmounts);
});

test('closes are paged newest first', async () => {
  const { books, closeDate } = await createTestBooks();
  const dates = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => addDays(TODAY, -index));
  for (const date of dates) await closeDate(date);

  expect((await readAllPages(books, getClosePage, null)).map((close) => close.date)).toEqual(dates);
});

describe('listDatesToClose', () => {
  async function createBooksWithSale(date: string) {
    const fixture = await createTestBooks();
    await fixture.addSale(await fixture.addCustomer(), date, 500);
    return fixture;
  }

  test('includes yesterday if it had trade', async () => {
    const { books } = await createBooksWithSale(YESTERDAY);
    expect(await books.read(listDatesToClose)).toEqual([YESTERDAY]);
  });

  test('excludes yesterday if it had no trade', async () => {
    const { books } = await createBooksWithSale(TODAY);
    expect(await books.read(listDatesToClose)).toEqual([]);
  });

  test('excludes yesterday once it is closed', async () => {
    const { books, closeDate } = await createBooksWithSale(YESTERDAY);
    await closeDate(YESTERDAY);
    expect(await books.read(listDatesToClose)).toEqual([]);
  });

  test('includes an older day that was reopened', async () => {
    const { books, closeDate } = await createTestBooks();
    await closeDate('2026-03-01');
    await books.write(reopenDay, { date: '2026-03-01', reason: 'Wrong entry' });
    expect(await books.read(listDatesToClose)).toEqual(['2026-03-01']);
  });
});
