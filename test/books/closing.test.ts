import { reopenDay } from '../../src/books/closing/close-commands';
import { getDayTotals } from '../../src/books/closing/day-totals';
import { recordExpense } from '../../src/books/expenses/expense-commands';
import { expectViolation } from '../support/expect-violation';
import { TODAY } from '../support/test-books';
import { type AccountFixture, createAccountFixture, REASON } from './account-fixture';

let fixture: AccountFixture;
let customerId: number;

beforeEach(async () => {
  fixture = await createAccountFixture();
  customerId = fixture.customerId;
});

afterEach(() => fixture.expectConsistentBooks());

test('the totals are split by method and place', async () => {
  await fixture.addPayment(customerId, TODAY, 100);
  await fixture.addPayment(customerId, TODAY, 200, { place: 'office' });
  await fixture.addCheque(customerId, TODAY, 300);
  await fixture.addCheque(customerId, TODAY, 400, { place: 'office' });
  await fixture.addPayment(customerId, TODAY, 500, { method: 'transfer' });
  await fixture.addPayment(customerId, TODAY, 600, { method: 'transfer', place: 'office' });
  expect(await fixture.closeDate(TODAY)).toMatchObject({
    cashField: 100_00,
    cashOffice: 200_00,
    chequeField: 300_00,
    chequeOffice: 400_00,
    transferField: 500_00,
    transferOffice: 600_00,
  });
});

test('a bounced cheque stays in the totals of the day that it was received', async () => {
  await fixture.bounceCheque(await fixture.addCheque(customerId, TODAY, 300), TODAY);
  expect(await fixture.closeDate(TODAY)).toMatchObject({ chequeField: 300_00 });
});

describe('with 2,000 at the start, 20,000 received, 800 spent, 10,000 banked and 11,150 counted', () => {
  const CASH = { openingCash: 2000_00, bankedCash: 10_000_00, countedCash: 11_150_00 };
  const EXPENSE = { date: TODAY, category: 'Ice', amount: 800_00, paidBy: 'cash' } as const;

  beforeEach(async () => {
    await fixture.addPayment(customerId, TODAY, 20_000);
    await fixture.books.write(recordExpense, EXPENSE);
  });

  test('the day closes 50 short, and the cash received stays gross', async () => {
    expect(await fixture.closeDate(TODAY, CASH)).toMatchObject({ difference: -50_00, cashField: 20_000_00 });
  });

  test('a cash refund lowers the expected cash', async () => {
    await fixture.addAdjustment('refund', TODAY, 50);
    expect(await fixture.closeDate(TODAY, CASH)).toMatchObject({ difference: 0 });
  });

  test.each([
    ['an expense paid by bank', () => fixture.books.write(recordExpense, { ...EXPENSE, paidBy: 'bank' })],
    ['a refund by transfer', () => fixture.addAdjustment('refund', TODAY, 50, { method: 'transfer' })],
    ['a void payment', async () => fixture.voidEntry(await fixture.addPayment(customerId, TODAY, 50))],
  ])('%s does not change the expected cash', async (_description, runCommand) => {
    await runCommand();
    expect(await fixture.closeDate(TODAY, CASH)).toMatchObject({ difference: -50_00 });
  });
});

test('a close is rejected if the totals changed after they were shown', async () => {
  const confirmedTotals = await fixture.books.read(getDayTotals, TODAY);
  await fixture.addPayment(customerId, TODAY, 100);
  await expectViolation(fixture.closeDate(TODAY, { confirmedTotals }), 'dayTotalsChanged');
});

test('the cash retained is at most the cash counted', async () => {
  await expectViolation(fixture.closeDate(TODAY, { countedCash: 100, retainedCash: 101 }), 'exceedsCount');
});

test('a future day cannot be closed', () => expectViolation(fixture.closeDate('2026-04-11'), 'futureDate'));

describe('a closed day', () => {
  beforeEach(() => fixture.closeDate(TODAY));

  test('cannot be closed twice', () => expectViolation(fixture.closeDate(TODAY), 'dayAlreadyClosed'));

  test('cannot be reopened without a reason', async () => {
    await expectViolation(fixture.books.write(reopenDay, { date: TODAY, reason: '' }), 'reasonRequired');
  });

  test('keeps both closes when it is reopened and closed again', async () => {
    await fixture.books.write(reopenDay, { date: TODAY, reason: REASON });
    await fixture.addPayment(customerId, TODAY, 100);
    await fixture.closeDate(TODAY);
    expect(await fixture.driver.query('SELECT cashField, reopenReason FROM dayClose ORDER BY id')).toEqual([
      { cashField: 0, reopenReason: REASON },
      { cashField: 100_00, reopenReason: null },
    ]);
  });
});
