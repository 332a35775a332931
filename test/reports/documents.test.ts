import { reopenDay } from '../../src/books/closing/close-commands';
import { voidEntry } from '../../src/books/corrections/void-entry';
import { recordExpense } from '../../src/books/expenses/expense-commands';
import { buildAccountsWorkbook } from '../../src/reports/documents/accounts-workbook';
import { buildBill } from '../../src/reports/documents/bill';
import { buildClosingSheet } from '../../src/reports/documents/closing-sheet';
import { createTestBooks, TODAY, toPaise } from '../support/test-books';
import { t } from '../support/translator';
import { exportWorkbook, parseWorkbook, readFigures, readRows, readSheetRows, readTotals } from './read-report';
import { addFullBooks, MARCH, MIXED_LINES } from './report-books';

describe('a bill', () => {
  async function createFixture() {
    const { books, addCustomer, addSale, addPayment } = await createTestBooks({ business: { rounding: 10 } });
    const customerId = await addCustomer();
    const saleId = await addSale(customerId, TODAY, 0, { lines: MIXED_LINES, discount: toPaise(18), note: 'private' });
    await addPayment(customerId, TODAY, 400);
    return { books, saleId };
  }

  test('adds up from its subtotal to its total', async () => {
    const { books, saleId } = await createFixture();
    expect(readTotals(await books.read(buildBill, t, saleId))).toEqual([
      ['Subtotal', null, null, 6415],
      ['Discount', null, null, -18],
      ['Round-off', null, null, 3],
      ['Total', null, null, 6400],
    ]);
  });

  test('asks for what is left to pay', async () => {
    const { books, saleId } = await createFixture();
    const bill = await books.read(buildBill, t, saleId);
    expect(readFigures(bill)).toMatchObject({ 'Due date': '2026-04-17', 'Left to pay': 6000 });
    expect(bill.payableAmount).toBe(toPaise(6000));
  });

  test('leaves out its note', async () => {
    const { books, saleId } = await createFixture();
    expect(JSON.stringify(await books.read(buildBill, t, saleId))).not.toContain('private');
  });

  test('once void says so and asks for nothing', async () => {
    const { books, saleId } = await createFixture();
    await books.write(voidEntry, { entryId: saleId, reason: 'Typed twice' });
    const { title, payableAmount } = await books.read(buildBill, t, saleId);
    expect([title, payableAmount]).toEqual(['Bill 1 (void)', undefined]);
  });
});

describe('a closing sheet', () => {
  async function createFixture() {
    const { books, addCustomer, addPayment, addCheque, closeDate } = await createTestBooks();
    const customerId = await addCustomer();
    await addPayment(customerId, TODAY, 20_000);
    await addCheque(customerId, TODAY, 3000, { place: 'office' });
    await books.write(recordExpense, { date: TODAY, category: 'Ice', amount: toPaise(800), paidBy: 'cash' });
    const cash = { openingCash: toPaise(2000), bankedCash: toPaise(10_000), countedCash: toPaise(11_150) };
    return { books, closeId: (await closeDate(TODAY, cash)).id };
  }

  test('splits the handover by method and place', async () => {
    const { books, closeId } = await createFixture();
    expect(readRows(await books.read(buildClosingSheet, t, closeId))).toEqual([
      ['Cash', 20_000, 0, 20_000],
      ['Transfer', 0, 0, 0],
      ['Cheque', 0, 3000, 3000],
    ]);
  });

  test('works from the expected cash to the shortage', async () => {
    const { books, closeId } = await createFixture();
    const sheet = await books.read(buildClosingSheet, t, closeId);
    expect(readTotals(sheet, 1)).toEqual([['Expected cash', 11_200]]);
    expect(readFigures(sheet)).toMatchObject({ 'Expected cash': 11_200, 'Counted cash': 11_150, 'Cash short': 50 });
  });

  test('of a reopened day says so and lists no entries', async () => {
    const { books, closeId } = await createFixture();
    await books.write(reopenDay, { date: TODAY, reason: 'Missed an entry' });
    const { title, tables } = await books.read(buildClosingSheet, t, closeId);
    expect([title, ...tables.map((table) => table.title)]).toEqual([
      'Closing sheet (reopened)',
      'Handover',
      'Cash count',
    ]);
  });
});

describe("the accountant's workbook", () => {
  async function createWorkbook() {
    const testBooks = await createTestBooks();
    await addFullBooks(testBooks);
    await testBooks.closeDate('2026-03-10', { countedCash: toPaise(4100) });
    return parseWorkbook((await exportWorkbook(testBooks.books, buildAccountsWorkbook, MARCH)).bytes);
  }

  test('has a sheet for every report', async () => {
    expect((await createWorkbook()).SheetNames).toEqual([
      'Summary',
      'Sales by day',
      'Sales by customer',
      'Sales by fish',
      'Bill register',
      'Collections by method and place',
      'Collections by day',
      'Receipt register',
      'Aging by customer',
      'Balances by customer',
      'Discounts by customer',
      'Adjustment register',
      'Expenses by category',
      'Expense register',
      'Day closes',
      'Vouchers',
    ]);
  });

  test('opens on the totals', async () => {
    expect(readSheetRows((await createWorkbook()).Sheets.Summary, 3)).toEqual(
      expect.arrayContaining([
        ['Sales by day', 'Sales', 21_400.5],
        ['Collections by method and place', 'Net collections', 15_150],
        ['Receivables aging', 'Total outstanding', 16_400.5],
        ['Adjustment register', 'Net adjustments', 8950],
        ['Expenses by category', 'Expenses', 5800],
      ]),
    );
  });

  test('lists the day closes', async () => {
    const rows = readSheetRows((await createWorkbook()).Sheets['Day closes'], 9);
    expect(rows).toContainEqual(['2026-03-10', 0, 4950, -800, 0, 0, 4150, 4100, -50]);
  });
});
