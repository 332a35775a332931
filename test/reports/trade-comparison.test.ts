import { setOpeningBalance } from '../../src/books/adjustments/opening-balance';
import { bounceCheque } from '../../src/books/bank/cheque-commands';
import { voidEntry } from '../../src/books/corrections/void-entry';
import { compareTrade } from '../../src/reports/trade-comparison';
import { createTestBooks, TODAY, toPaise } from '../support/test-books';
import { APRIL } from './report-books';

const PREVIOUS_RANGE = { from: '2026-03-01', to: '2026-03-10' };

let fixture, customerId;
beforeEach(async () => {
  fixture = await createTestBooks();
  customerId = await fixture.addCustomer();
});

const getComparison = () => fixture.books.read(compareTrade, APRIL, PREVIOUS_RANGE);

describe('with trade in both ranges', () => {
  beforeEach(async () => {
    await fixture.addSale(customerId, '2026-03-01', 1000);
    await fixture.addPayment(customerId, '2026-03-10', 900);
    await fixture.addSale(customerId, '2026-03-11', 7000);
    await fixture.addSale(customerId, '2026-04-01', 1200);
    await fixture.addPayment(customerId, '2026-04-10', 600);
  });

  test('higher sales are better', async () => {
    expect((await getComparison()).sales).toEqual({ current: 1200_00, previous: 1000_00, trend: 'better' });
  });

  test('the change in sales is a percentage of the previous sales', async () => {
    expect((await getComparison()).salesChangePercent).toBe(20);
  });

  test('a lower share collected is worse', async () => {
    expect((await getComparison()).collectedPercent).toEqual({ current: 50, previous: 90, trend: 'worse' });
  });

  test('a larger rise in balances is worse', async () => {
    expect((await getComparison()).balanceChange).toEqual({ current: 600_00, previous: 100_00, trend: 'worse' });
  });

  test('a void sale changes nothing', async () => {
    const expected = await getComparison();
    const entryId = await fixture.addSale(customerId, TODAY, 777);
    await fixture.books.write(voidEntry, { entryId, reason: 'Typed twice' });
    expect(await getComparison()).toEqual(expected);
  });
});

test('an empty previous range gives no previous value or trend', async () => {
  await fixture.addSale(customerId, TODAY, 500);
  expect(await getComparison()).toMatchObject({
    salesChangePercent: null,
    sales: { current: 500_00, previous: null, trend: null },
    collectedPercent: { current: 0, previous: null, trend: null },
    balanceChange: { current: 500_00, previous: null, trend: null },
  });
});

test('a range without sales has no share collected', async () => {
  await fixture.addSale(customerId, '2026-03-01', 1000);
  await fixture.addPayment(customerId, TODAY, 1000);
  expect((await getComparison()).collectedPercent).toEqual({ current: null, previous: 0, trend: null });
});

test('the share collected is 0 when more bounced than was received', async () => {
  const paymentId = await fixture.addCheque(customerId, '2026-03-20', 9000);
  await fixture.books.write(bounceCheque, { paymentId, date: TODAY });
  await fixture.addSale(customerId, TODAY, 500);
  expect((await getComparison()).collectedPercent.current).toBe(0);
});

test('an opening balance is no change in what is owed', async () => {
  await fixture.books.write(setOpeningBalance, { customerId, amount: toPaise(9000), date: TODAY });
  expect((await getComparison()).balanceChange.current).toBe(0);
});

test.each([
  ['2026-03-01', null],
  ['2026-03-06', '2026-03-06'],
  ['2026-03-11', null],
])('after a first sale on %s, partialSince is %s', async (date, expected) => {
  await fixture.addSale(customerId, date, 500);
  expect((await getComparison()).partialSince).toBe(expected);
});
