import { recordAdjustment } from '../../src/books/adjustments/adjustment-commands';
import { clearCheque } from '../../src/books/bank/cheque-commands';
import { voidEntry } from '../../src/books/corrections/void-entry';
import { acceptDispute, raiseDispute } from '../../src/books/disputes/dispute-commands';
import { MS_PER_DAY } from '../../src/domain/date';
import { buildStatement, getDefaultStatementRange } from '../../src/reports/documents/statement';
import { preparePdf } from '../../src/reports/export-report';
import { createTestBooks, TODAY, toPaise } from '../support/test-books';
import { t } from '../support/translator';
import { readCell, readFigures, readRows } from './read-report';
import { addWorkedMonth, APRIL, BOTH_MONTHS, MARCH, MIXED_LINES } from './report-books';

async function createFixture(business = {}) {
  const testBooks = await createTestBooks({ business });
  return { ...testBooks, ...(await addWorkedMonth(testBooks)) };
}

test('the summary explains the balance and what is overdue', async () => {
  const { books, customerId } = await createFixture();
  const statement = await books.read(buildStatement, t, customerId, { from: '2026-03-02', to: '2026-03-31' });
  expect(readFigures(statement)).toEqual({
    'Brought forward': 10_000,
    Billed: 15_000,
    Paid: 13_950,
    Adjustments: -650,
    'Balance on 31 Mar 2026': 10_400,
    'To pay today, 10 Apr 2026': 10_400,
    Overdue: 8400,
    'Overdue 0–7 days': 8000,
    'Overdue 8–30 days': 400,
    'Cheques not yet cleared': 9000,
  });
});

test('a past statement gives its own balance, then what is owed today', async () => {
  const { books, customerId, addPayment } = await createFixture();
  await addPayment(customerId, TODAY, 1000);
  const statement = await books.read(buildStatement, t, customerId, MARCH);
  expect(readFigures(statement)).toMatchObject({ 'Balance on 31 Mar 2026': 10_400, 'To pay today, 10 Apr 2026': 9400 });
  expect(statement.payableAmount).toBe(toPaise(9400));
});

test('the opening balance has its own line', async () => {
  const { books, customerId } = await createFixture();
  const statement = await books.read(buildStatement, t, customerId, MARCH);
  expect(readFigures(statement)).toMatchObject({ 'Opening balance': 10_000, Adjustments: -650 });
});

test('a bill shows its lines, discount and round-off', async () => {
  const { books, addSale, customerId } = await createFixture({ rounding: 10 });
  await addSale(customerId, TODAY, 0, { lines: MIXED_LINES, discount: toPaise(18) });
  const { details } = (await books.read(buildStatement, t, customerId, APRIL)).tables[0].rows[1];
  expect(details.map((cells) => cells.slice(1, 5).map(readCell))).toEqual([
    ['Mackerel (6+6.5)', 12.5, 222, 2775],
    ['Anchovy', 2, 1800, 3600],
    ['Ice', null, null, 40],
    ['Discount', null, null, -18],
    ['Round-off', null, null, 3],
  ]);
});

test.each([
  ['a bounce', ({ bounceOnApril3 }) => bounceOnApril3()],
  ['a clearing', ({ books, chequeId }) => books.write(clearCheque, { paymentId: chequeId, date: '2026-04-02' })],
  ['a dispute', ({ books, saleId }) => books.write(raiseDispute, { entryId: saleId, reason: 'Short weight' })],
  ['a sale', ({ addSale, customerId }) => addSale(customerId, TODAY, 100)],
])('%s in April leaves the March figures unchanged', async (_, applyEvent) => {
  const fixture = await createFixture();
  const { headline, figures, tables } = await fixture.books.read(buildStatement, t, fixture.customerId, MARCH);
  await applyEvent(fixture);
  expect(await fixture.books.read(buildStatement, t, fixture.customerId, MARCH)).toMatchObject({
    headline,
    figures,
    tables,
  });
});

test.each([
  [TODAY, ['Bill 1', TODAY, 'Open', null, null]],
  ['2026-04-11', ['Bill 1', TODAY, 'Accepted', '2026-04-11', -200]],
])('a dispute on an earlier bill shows as it stood on %s', async (to, expected) => {
  const { books, clock, customerId, saleId } = await createFixture();
  const disputeId = await books.write(raiseDispute, { entryId: saleId, reason: 'Short weight' });
  clock.advanceTime(MS_PER_DAY);
  await books.write(acceptDispute, { disputeId, amount: toPaise(-200) });
  expect(readRows(await books.read(buildStatement, t, customerId, { from: APRIL.from, to }), 1)).toEqual([expected]);
});

test('a statement says nothing of a write-off, or of where money was collected', async () => {
  const { books, addCustomer, addSale, addPayment } = await createTestBooks();
  const customerId = await addCustomer();
  await addSale(customerId, TODAY, 500);
  await books.write(recordAdjustment, { kind: 'writeOff', customerId, date: TODAY, amount: toPaise(500) });
  await addPayment(customerId, TODAY, 200);

  const statement = await books.read(buildStatement, t, customerId);
  const text = JSON.stringify([readFigures(statement), readRows(statement)]);
  expect(text).toContain('Earlier dues');
  expect(text).not.toMatch(/writ.*off|Field|Office/i);
});

test('notes, the credit limit, void entries and typed reasons are left out', async () => {
  const { books, addCustomer, addSale, addPayment } = await createTestBooks();
  const customerId = await addCustomer('Neela', { notes: 'private', creditLimit: toPaise(31_337) });
  const saleId = await addSale(customerId, TODAY, 500, { note: 'private' });
  await addPayment(customerId, TODAY, 100, { note: 'private' });
  await books.write(voidEntry, { entryId: await addSale(customerId, TODAY, 31_337), reason: 'private' });
  await books.write(recordAdjustment, { kind: 'charge', customerId, date: TODAY, amount: 100, note: 'private' });
  const disputeId = await books.write(raiseDispute, { entryId: saleId, reason: 'private' });
  await books.write(acceptDispute, { disputeId, amount: -100, resolution: 'private' });
  const statement = await books.read(buildStatement, t, customerId);
  expect(readRows(statement)).toHaveLength(5);
  expect(JSON.stringify(statement)).not.toMatch(/private|31337|Bill 2/);
});

describe('the default range', () => {
  test('starts with the month of the oldest unpaid bill', async () => {
    const { books, addCustomer, addSale, addPayment } = await createTestBooks();
    const customerId = await addCustomer();
    for (const date of ['2026-01-15', '2026-02-15', '2026-03-15']) await addSale(customerId, date, 500);
    await addPayment(customerId, TODAY, 500);
    expect(await books.read(getDefaultStatementRange, customerId)).toEqual({ from: '2026-02-01', to: TODAY });
  });

  test('of a settled account reaches back to its latest entry', async () => {
    const { books, addCustomer, addSale, addPayment } = await createTestBooks();
    const customerId = await addCustomer();
    await addSale(customerId, '2026-01-15', 500);
    await addPayment(customerId, '2026-01-20', 500);
    expect(await books.read(getDefaultStatementRange, customerId)).toEqual({ from: '2026-01-01', to: TODAY });
  });

  test('of a new customer is this month', async () => {
    const { books, addCustomer } = await createTestBooks();
    expect(await books.read(getDefaultStatementRange, await addCustomer())).toEqual(APRIL);
  });
});

describe('the UPI QR code', () => {
  test.each([
    [{ upiId: 'harbour@okbank' }, true],
    [{ upiId: 'harbour@okbank', currencyCode: 'USD' }, false],
    [{}, false],
  ])('with business %j is printed: %s', async (business, expected) => {
    const { books, customerId } = await createFixture(business);
    const { html } = await preparePdf(books, t, buildStatement, customerId, BOTH_MONTHS);
    expect(html.includes('UPI QR code')).toBe(expected);
  });

  test('is left off a past statement whose balance has been paid since', async () => {
    const { books, addPayment, customerId } = await createFixture({ upiId: 'harbour@okbank' });
    await addPayment(customerId, TODAY, 10_400);
    expect((await preparePdf(books, t, buildStatement, customerId, MARCH)).html).not.toContain('UPI QR code');
  });
});
