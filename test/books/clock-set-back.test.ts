import { reconcileTransfer } from '../../src/books/bank/transfer-commands';
import { acceptDispute, rejectDispute } from '../../src/books/disputes/dispute-commands';
import { editExpense, getExpense, recordExpense, voidExpense } from '../../src/books/expenses/expense-commands';
import { expectViolation } from '../support/expect-violation';
import { TODAY } from '../support/test-books';
import { type AccountFixture, createAccountFixture, REASON } from './account-fixture';

const LATER_DATE = TODAY;
const EARLIER_DATE = '2026-04-05';
const EXPENSE = { date: LATER_DATE, category: 'Ice', amount: 800_00, paidBy: 'cash' } as const;
let fixture: AccountFixture;
let customerId: number, saleId: number;

beforeEach(async () => {
  fixture = await createAccountFixture();
  customerId = fixture.customerId;
  saleId = await fixture.addSale(customerId, LATER_DATE, 500);
});

afterEach(() => fixture.expectConsistentBooks());

function setClockBack() {
  fixture.clock.setTime(`${EARLIER_DATE}T10:00:00`);
}

test("a sale's date can be corrected", async () => {
  setClockBack();
  await fixture.editSale(saleId, 500, { date: EARLIER_DATE });
  expect(await fixture.getEntry(saleId)).toMatchObject({ date: EARLIER_DATE });
});

test("an expense's date can be corrected", async () => {
  const expenseId = await fixture.books.write(recordExpense, EXPENSE);
  setClockBack();
  await fixture.books.write(editExpense, expenseId, { ...EXPENSE, date: EARLIER_DATE, reason: REASON });
  expect(await fixture.books.read(getExpense, expenseId)).toMatchObject({ date: EARLIER_DATE });
});

test('an expense can be voided', async () => {
  const expenseId = await fixture.books.write(recordExpense, EXPENSE);
  setClockBack();
  await fixture.books.write(voidExpense, { expenseId, reason: REASON });
  expect(await fixture.books.read(getExpense, expenseId)).toMatchObject({ voidReason: REASON });
});

test('a dispute cannot be accepted on a date before its sale', async () => {
  const disputeId = await fixture.addDispute(saleId);
  setClockBack();
  await expectViolation(fixture.books.write(acceptDispute, { disputeId, amount: -200_00 }), 'clockBehind');
});

test('a rejected dispute does not close before it opened', async () => {
  const disputeId = await fixture.addDispute(saleId);
  setClockBack();
  await fixture.books.write(rejectDispute, { disputeId });
  expect(await fixture.driver.query('SELECT closedOn FROM dispute')).toEqual([{ closedOn: LATER_DATE }]);
});

test('a transfer is not reconciled before it was received', async () => {
  const paymentId = await fixture.addPayment(customerId, LATER_DATE, 500, { method: 'transfer' });
  setClockBack();
  await fixture.books.write(reconcileTransfer, { paymentId });
  expect(await fixture.getEntry(paymentId)).toMatchObject({ confirmedOn: LATER_DATE });
});

test.each([
  ['a return', (earlierSaleId: number) => fixture.addReturn(earlierSaleId, EARLIER_DATE, 100)],
  ['a dispute adjustment', (earlierSaleId: number) => fixture.addAcceptedDispute(earlierSaleId, -100)],
])('%s cannot enter a closed day that a later close has followed', async (_description, runCommand) => {
  const earlierSaleId = await fixture.addSale(customerId, EARLIER_DATE, 500);
  await fixture.closeDate(EARLIER_DATE);
  await fixture.closeDate(LATER_DATE);
  setClockBack();
  await expectViolation(runCommand(earlierSaleId), 'dayClosed');
});
