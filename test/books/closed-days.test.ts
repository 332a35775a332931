import { clearCheque } from '../../src/books/bank/cheque-commands';
import { reconcileTransfer } from '../../src/books/bank/transfer-commands';
import { editExpense, recordExpense, voidExpense } from '../../src/books/expenses/expense-commands';
import { expectViolation } from '../support/expect-violation';
import { TODAY } from '../support/test-books';
import { type AccountFixture, createAccountFixture, REASON } from './account-fixture';

const CLOSED_DATE = TODAY;
const OPEN_DATE = '2026-04-01';
const EXPENSE = { date: CLOSED_DATE, category: 'Ice', amount: 800_00, paidBy: 'cash', reason: REASON } as const;
let fixture: AccountFixture;
let customerId: number, saleId: number, chequeId: number, transferId: number, chargeId: number, expenseId: number;
let earlierSaleId: number, earlierChequeId: number;

beforeEach(async () => {
  fixture = await createAccountFixture();
  customerId = fixture.customerId;
  earlierSaleId = await fixture.addSale(customerId, OPEN_DATE, 300);
  earlierChequeId = await fixture.addCheque(customerId, OPEN_DATE, 100);
  saleId = await fixture.addSale(customerId, CLOSED_DATE, 5000);
  chequeId = await fixture.addCheque(customerId, CLOSED_DATE, 100);
  transferId = await fixture.addPayment(customerId, CLOSED_DATE, 100, { method: 'transfer' });
  chargeId = await fixture.addAdjustment('charge', CLOSED_DATE, 50);
  expenseId = await fixture.books.write(recordExpense, EXPENSE);
  await fixture.closeDate(CLOSED_DATE);
});

afterEach(() => fixture.expectConsistentBooks());

async function addRefund() {
  await fixture.addPayment(customerId, OPEN_DATE, 9000);
  await fixture.addAdjustment('refund', CLOSED_DATE, 100);
}

test.each([
  ['adding a sale', () => fixture.addSale(customerId, CLOSED_DATE, 100)],
  ['editing a sale', () => fixture.editSale(saleId, 6000)],
  ['voiding a sale', () => fixture.voidEntry(saleId)],
  ['moving a sale out of it', () => fixture.editSale(saleId, 5000, { date: OPEN_DATE })],
  ['moving a sale into it', () => fixture.editSale(earlierSaleId, 300, { date: CLOSED_DATE })],
  ['adding a payment', () => fixture.addPayment(customerId, CLOSED_DATE, 100)],
  ['editing a payment', () => fixture.editPayment(transferId, 200)],
  ['voiding a payment', () => fixture.voidEntry(transferId)],
  ['adding an expense', () => fixture.books.write(recordExpense, EXPENSE)],
  ['moving an expense out of it', () => fixture.books.write(editExpense, expenseId, { ...EXPENSE, date: OPEN_DATE })],
  ['voiding an expense', () => fixture.books.write(voidExpense, { expenseId, reason: REASON })],
  ['adding a refund', addRefund],
  ['voiding a charge', () => fixture.voidEntry(chargeId)],
])('a closed day rejects %s', (_description, runCommand) => expectViolation(runCommand(), 'dayClosed'));

const DATED_EVENTS: [string, () => Promise<unknown>][] = [
  ['clearing', () => fixture.books.write(clearCheque, { paymentId: chequeId, date: CLOSED_DATE })],
  ['a bounce', () => fixture.bounceCheque(chequeId, CLOSED_DATE, { charge: 50_00 })],
  ['a return', () => fixture.addReturn(saleId, CLOSED_DATE, 100)],
  ['a waiver', () => fixture.addAdjustment('waiver', CLOSED_DATE, 100)],
];

test.each([
  ...DATED_EVENTS,
  ['reconciling', () => fixture.books.write(reconcileTransfer, { paymentId: transferId })],
  ['a dispute', () => fixture.addAcceptedDispute(saleId, -100)],
])("%s is allowed after today's close", async (_description, runCommand) => {
  await expect(runCommand()).resolves.not.toThrow();
});

test.each(DATED_EVENTS)('%s cannot be dated into an earlier closed day', async (_description, runCommand) => {
  fixture.clock.setTime('2026-04-11T00:00:00');
  await expectViolation(runCommand(), 'dayClosed');
});

test('a sale in a closed day takes a payment from another day', async () => {
  await fixture.addPayment(customerId, OPEN_DATE, 1000);
  expect(await fixture.getOpenAmount(saleId)).toBe(4000);
});

test('a return in a closed day blocks the void of its sale, and is named', async () => {
  const returnId = await fixture.addReturn(earlierSaleId, CLOSED_DATE, 100);
  await expect(fixture.voidEntry(earlierSaleId)).rejects.toMatchObject({
    violation: { code: 'dayClosed', date: CLOSED_DATE, blockingEntry: { id: returnId } },
  });
});

test('a return in a closed day blocks the move of its sale', async () => {
  await fixture.addReturn(earlierSaleId, CLOSED_DATE, 100);
  await expectViolation(fixture.editSale(earlierSaleId, 300, { customerId: await fixture.addCustomer() }), 'dayClosed');
});

test('a bounce in a closed day blocks reverting its cheque, and is named', async () => {
  await fixture.bounceCheque(earlierChequeId, CLOSED_DATE);
  await expect(fixture.revertCheque(earlierChequeId)).rejects.toMatchObject({
    violation: { code: 'dayClosed', date: CLOSED_DATE, blockingEntry: { kind: 'bounce' } },
  });
});
