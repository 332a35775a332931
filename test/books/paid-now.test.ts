import { getDayTotals } from '../../src/books/closing/day-totals';
import { expectViolation } from '../support/expect-violation';
import { TODAY } from '../support/test-books';
import { type AccountFixture, createAccountFixture } from './account-fixture';

const YESTERDAY = '2026-04-09';

let fixture: AccountFixture;
let customerId: number, otherId: number, saleId: number, paymentId: number;

beforeEach(async () => {
  fixture = await createAccountFixture();
  customerId = fixture.customerId;
  otherId = await fixture.addCustomer('Tara Hotel');
  saleId = await fixture.addSale(customerId, TODAY, 2000);
  paymentId = await fixture.addPayment(customerId, TODAY, 500, { place: 'office', paidWithSaleId: saleId });
});

afterEach(() => fixture.expectConsistentBooks());

async function getOfficeCash(date: string) {
  return (await fixture.books.read(getDayTotals, date)).cashOffice / 100;
}

test.each([
  ['voided', 'paymentOfVoidSale', () => fixture.voidEntry(saleId)],
  ['moved to another customer', 'paymentOfMovedSale', () => fixture.editSale(saleId, 2000, { customerId: otherId })],
  ['moved to another day', 'paymentOfMovedSale', () => fixture.editSale(saleId, 2000, { date: YESTERDAY })],
])('a bill that is %s asks about the money paid with it', async (_description, topic, runCommand) => {
  const questions = [{ topic, entry: { id: paymentId, amount: -500_00 } }];
  await expect(runCommand()).rejects.toMatchObject({ violation: { code: 'decisionRequired', questions } });
});

test.each([
  ['void', { balance: 0, cash: 0 }],
  ['keep', { balance: -500, cash: 500 }],
])('voiding the bill with the answer "%s" leaves %j', async (decision, expected) => {
  await fixture.voidEntry(saleId, { decisions: { [paymentId]: decision } });
  expect({ balance: await fixture.getBalance(customerId), cash: await getOfficeCash(TODAY) }).toEqual(expected);
});

test.each([
  ['move', [0, 1500]],
  ['keep', [-500, 2000]],
])('moving the bill with the answer "%s" leaves balances of %j', async (decision, expected) => {
  await fixture.editSale(saleId, 2000, { customerId: otherId, decisions: { [paymentId]: decision } });
  expect([await fixture.getBalance(customerId), await fixture.getBalance(otherId)]).toEqual(expected);
});

test('a payment that moves with its bill still pays that bill', async () => {
  await fixture.addSale(otherId, '2026-03-01', 9000);
  await fixture.editSale(saleId, 2000, { customerId: otherId, decisions: { [paymentId]: 'move' } });
  expect(await fixture.getOpenAmount(saleId)).toBe(1500);
});

test("a payment that moves to another day counts in that day's cash", async () => {
  await fixture.editSale(saleId, 2000, { date: YESTERDAY, decisions: { [paymentId]: 'move' } });
  expect([await getOfficeCash(YESTERDAY), await getOfficeCash(TODAY)]).toEqual([500, 0]);
});

test('an answer that the question does not offer counts as none', async () => {
  await expectViolation(fixture.voidEntry(saleId, { decisions: { [paymentId]: 'move' } }), 'decisionRequired');
});

test('a new total asks nothing about the payment', async () => {
  await fixture.editSale(saleId, 1800);
  expect(await fixture.getBalance(customerId)).toBe(1300);
});
