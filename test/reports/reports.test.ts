import { recordAdjustment } from '../../src/books/adjustments/adjustment-commands';
import { bounceCheque, revertCheque } from '../../src/books/bank/cheque-commands';
import { voidEntry } from '../../src/books/corrections/void-entry';
import { recordExpense, voidExpense } from '../../src/books/expenses/expense-commands';
import { REPORT_BUILDERS, type ReportName } from '../../src/reports/catalog';
import { createTestBooks, toPaise } from '../support/test-books';
import { t } from '../support/translator';
import { readFigures, readRows, readTotals } from './read-report';
import { APRIL, MARCH, MIXED_LINES } from './report-books';

async function createFixture(business = {}) {
  const testBooks = await createTestBooks({ business });
  const buildReport = (name: ReportName, range = MARCH) => testBooks.books.read(REPORT_BUILDERS[name], t, range);
  return { ...testBooks, buildReport, customerId: await testBooks.addCustomer('Neela') };
}

describe('sales', () => {
  test('the average rate is weighted by quantity', async () => {
    const { addSale, customerId, buildReport } = await createFixture();
    for (const [kilograms, rate] of [
      [10, 200],
      [20, 100],
    ]) {
      const lines = [{ item: 'Sardine', unit: 'kg', quantityThousandths: kilograms * 1000, rate: toPaise(rate) }];
      await addSale(customerId, '2026-03-02', 0, { lines });
    }
    expect(readRows(await buildReport('salesByItem'))).toEqual([['Sardine', 30, 133.33, 4000]]);
  });

  test('an amount-only line stays out of the quantities', async () => {
    const { addSale, customerId, buildReport } = await createFixture();
    await addSale(customerId, '2026-03-02', 0, { lines: MIXED_LINES.filter((line) => line.unit !== 'crate') });
    const report = await buildReport('salesByItem');
    expect(readRows(report).at(-1)).toEqual(['Ice', null, null, 40]);
    expect(readTotals(report)).toEqual([['Total', 12.5, null, 2815]]);
  });

  test('kilograms and crates are not added together', async () => {
    const { addSale, customerId, buildReport } = await createFixture();
    await addSale(customerId, '2026-03-02', 0, { lines: MIXED_LINES });
    const report = await buildReport('salesByItem');
    expect(readTotals(report)).toEqual([['Total', null, null, 6415]]);
    expect(readFigures(report)).toMatchObject({ 'Sold by weight': 12.5, 'Sold by the crate': 2 });
  });

  test('the figures of sales by fish add up to the sales', async () => {
    const { addSale, customerId, buildReport } = await createFixture({ rounding: 10 });
    await addSale(customerId, '2026-03-02', 0, { lines: MIXED_LINES, discount: toPaise(18) });
    expect(readFigures(await buildReport('salesByItem'))).toMatchObject({
      Fish: 6375,
      'Other charges': 40,
      Discount: -18,
      'Round-off': 3,
      Sales: 6400,
    });
  });

  test('a void bill keeps its number in the register and counts for nothing', async () => {
    const { books, addSale, customerId, buildReport } = await createFixture();
    await books.write(voidEntry, { entryId: await addSale(customerId, '2026-03-02', 500), reason: 'Typed twice' });
    const report = await buildReport('billRegister');
    expect(readRows(report)).toEqual([['2026-03-02', '1 (void)', 'Neela', null, null, null, null, null]]);
    expect(readFigures(report)).toEqual({ Sales: 0, Bills: 0 });
  });
});

describe('collections', () => {
  test('the register names the cheque of a bounce', async () => {
    const { books, addCheque, customerId, buildReport } = await createFixture();
    const paymentId = await addCheque(customerId, '2026-03-02', 500, { bank: 'Canara' });
    await books.write(bounceCheque, { paymentId, date: '2026-04-03' });
    expect(readRows(await buildReport('receiptRegister', APRIL))).toEqual([
      ['2026-04-03', '1', 'Neela', 'Bounced cheque', '004417 · Canara', null, -500],
    ]);
  });

  test('a bounce that was put back is not listed', async () => {
    const { books, addCheque, customerId, buildReport } = await createFixture();
    const paymentId = await addCheque(customerId, '2026-03-02', 500);
    await books.write(bounceCheque, { paymentId, date: '2026-04-03' });
    await books.write(revertCheque, { paymentId, reason: 'Wrong cheque' });
    expect(readRows(await buildReport('receiptRegister', APRIL))).toEqual([]);
  });

  test.each(['collectionsByMethod', 'receiptRegister'])(
    '%s counts neither a void payment nor a refund',
    async (name) => {
      const { books, addPayment, customerId, buildReport } = await createFixture();
      await addPayment(customerId, '2026-03-02', 500);
      await books.write(voidEntry, { entryId: await addPayment(customerId, '2026-03-02', 70), reason: 'Typed twice' });
      await books.write(recordAdjustment, { kind: 'refund', customerId, date: '2026-03-03', amount: toPaise(200) });
      expect(readFigures(await buildReport(name))['Net collections']).toBe(500);
    },
  );
});

describe('discounts', () => {
  test('a waiver is taken back on the date that its cheque bounces', async () => {
    const { books, addSale, addCheque, customerId, buildReport } = await createFixture();
    await addSale(customerId, '2026-03-02', 5000);
    const paymentId = await addCheque(customerId, '2026-03-10', 4950, { waivedAmount: toPaise(50) });
    await books.write(bounceCheque, { paymentId, date: '2026-04-03' });
    expect(readFigures(await buildReport('discounts', MARCH)).Waived).toBe(50);
    expect(readFigures(await buildReport('discounts', APRIL)).Waived).toBe(-50);
  });

  test('a recovery takes back a write-off, and neither is a discount', async () => {
    const { books, addSale, addPayment, customerId, buildReport } = await createFixture();
    await addSale(customerId, '2026-03-02', 20_000);
    await books.write(recordAdjustment, { kind: 'writeOff', customerId, date: '2026-03-20', amount: toPaise(20_000) });
    await addPayment(customerId, '2026-03-25', 8000);
    expect(readFigures(await buildReport('discounts'))).toMatchObject({
      Discounts: 0,
      'Written off, less recovered': 12_000,
    });
  });

  test('round-off is not a discount', async () => {
    const { addSale, customerId, buildReport } = await createFixture({ rounding: 10 });
    await addSale(customerId, '2026-03-02', 1024, { discount: toPaise(20) });
    expect(readFigures(await buildReport('discounts'))).toMatchObject({
      Discounts: 20,
      'On bills': 20,
      'Round-off': -4,
    });
  });
});

describe('receivables', () => {
  test.each(['aging', 'balances'])('%s shows advances beside the total outstanding', async (name) => {
    const { addCustomer, addSale, addPayment, customerId, buildReport } = await createFixture();
    await addSale(customerId, '2026-03-02', 500);
    await addPayment(await addCustomer('Usha'), '2026-03-02', 200);
    expect(readFigures(await buildReport(name))).toMatchObject({ 'Total outstanding': 500, 'Advances held': 200 });
  });

  test('aging lists the oldest debt first', async () => {
    const { addCustomer, addSale, customerId, buildReport } = await createFixture();
    await addSale(customerId, '2026-03-20', 9000);
    await addSale(await addCustomer('Usha'), '2026-01-02', 100);
    expect(readRows(await buildReport('aging')).map(([name]) => name)).toEqual(['Usha', 'Neela']);
  });

  test('balances list those who owe or traded, and nobody else', async () => {
    const { addCustomer, addSale, addPayment, customerId, buildReport } = await createFixture();
    await addCustomer('Idle');
    await addSale(await addCustomer('Dormant'), '2026-01-02', 100);
    await addSale(customerId, '2026-03-02', 500);
    await addPayment(customerId, '2026-03-03', 500);
    expect(readRows(await buildReport('balances'))).toEqual([
      ['Dormant', 100, 0, 0, 0, 100],
      ['Neela', 0, 500, 500, 0, 0],
    ]);
  });
});

test('expenses are grouped by category in any letter case, without void ones', async () => {
  const { books, buildReport } = await createFixture();
  const expense = { date: '2026-03-02', category: 'Ice', amount: toPaise(300), paidBy: 'cash' };
  await books.write(recordExpense, expense);
  await books.write(recordExpense, { ...expense, category: 'ice', paidBy: 'bank' });
  await books.write(voidExpense, { expenseId: await books.write(recordExpense, expense), reason: 'Typed twice' });
  expect(readRows(await buildReport('expensesByCategory'))).toEqual([['Ice', 2, 300, 300, 600]]);
});
