import { addDays } from '../../src/domain/date';
import { REPORT_BUILDERS } from '../../src/reports/catalog';
import { buildStatement } from '../../src/reports/documents/statement';
import { createTestBooks } from '../support/test-books';
import { t } from '../support/translator';
import { readFigures, readRows } from './read-report';
import { addFullBooks, addWorkedMonth, APRIL, BOTH_MONTHS, MARCH } from './report-books';

async function createBouncedBooks() {
  const testBooks = await createTestBooks();
  const { customerId, bounceOnApril3 } = await addWorkedMonth(testBooks);
  await bounceOnApril3();
  return { books: testBooks.books, customerId };
}

test.each(Object.entries(REPORT_BUILDERS))(
  'a bounce in April leaves %s for March unchanged',
  async (_, buildReport) => {
    const testBooks = await createTestBooks();
    const { bounceOnApril3 } = await addWorkedMonth(testBooks);
    const before = await testBooks.books.read(buildReport, t, MARCH);
    await bounceOnApril3();
    expect(await testBooks.books.read(buildReport, t, MARCH)).toEqual(before);
  },
);

test.each([
  ['2026-03-31', [2000, 8000, 400, 0, 0, 10_400, 0]],
  ['2026-04-03', [2000, 8000, 4400, 5000, 0, 19_400, 0]],
])('aging as of %s', async (to, expected) => {
  const { books } = await createBouncedBooks();
  const report = await books.read(REPORT_BUILDERS.aging, t, { from: MARCH.from, to });
  expect(readRows(report)).toEqual([['Neela Fish Stall', ...expected]]);
});

test('March collections are split by method and place', async () => {
  const { books } = await createBouncedBooks();
  const report = await books.read(REPORT_BUILDERS.collectionsByMethod, t, MARCH);
  expect(readFigures(report)).toMatchObject({ 'Net collections': 13_950, Received: 13_950, Bounced: 0 });
  expect(readRows(report)).toEqual([
    ['Cash', 4950, 0, 0, 4950],
    ['Transfer', 0, 0, 0, 0],
    ['Cheque', 0, 9000, 0, 9000],
  ]);
});

test.each(['collectionsByMethod', 'collectionsByDay', 'receiptRegister'])(
  '%s counts the bounce in April',
  async (name) => {
    const { books } = await createBouncedBooks();
    const report = await books.read(REPORT_BUILDERS[name], t, APRIL);
    expect(readFigures(report)).toMatchObject({ 'Net collections': -9000, Received: 0, Bounced: -9000 });
  },
);

test.each(['salesByDay', 'salesByCustomer', 'salesByItem', 'billRegister'])(
  '%s counts no adjustment as a sale',
  async (name) => {
    const { books } = await createBouncedBooks();
    expect(readFigures(await books.read(REPORT_BUILDERS[name], t, BOTH_MONTHS)).Sales).toBe(15_000);
  },
);

test.each([
  ['March', MARCH, [0, 15_000, 13_950, 9350, 10_400]],
  ['April', APRIL, [10_400, 0, -9000, 0, 19_400]],
])('opening + billed - paid + adjustments = closing in %s', async (_, range, expected) => {
  const { books } = await createBouncedBooks();
  expect(readRows(await books.read(REPORT_BUILDERS.balances, t, range))).toEqual([['Neela Fish Stall', ...expected]]);
});

test('the waiver is a discount and the return has its own line', async () => {
  const { books } = await createBouncedBooks();
  const report = await books.read(REPORT_BUILDERS.discounts, t, MARCH);
  expect(readFigures(report)).toMatchObject({ Discounts: 50, Waived: 50, Returns: 600 });
});

test('the statement runs the balance through every entry', async () => {
  const { books, customerId } = await createBouncedBooks();
  const balances = readRows(await books.read(buildStatement, t, customerId, BOTH_MONTHS)).map((row) => row.at(-1));
  expect(balances).toEqual([0, 10_000, 15_000, 14_400, 9450, 9400, 17_400, 8400, 10_400, 19_400]);
});

test("on every day, aging less advances = the sum of balances = the statements' last lines", async () => {
  const testBooks = await createTestBooks();
  await addFullBooks(testBooks);
  const { books } = testBooks;
  for (let date = BOTH_MONTHS.from; date <= BOTH_MONTHS.to; date = addDays(date, 1)) {
    const range = { from: date, to: date };
    let expected = 0;
    for (const customerId of [1, 2, 3])
      expected += readRows(await books.read(buildStatement, t, customerId, range))
        .at(-1)
        .at(-1);
    const aging = readFigures(await books.read(REPORT_BUILDERS.aging, t, range));
    expect(aging['Total outstanding'] - aging['Advances held']).toBe(expected);
    expect(readFigures(await books.read(REPORT_BUILDERS.balances, t, range))['Closing, less advances']).toBe(expected);
  }
});
