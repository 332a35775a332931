import { presentChequeAgain } from '../../src/books/bank/cheque-commands';
import { listWorklist } from '../../src/books/collect/worklist';
import type { NewPaymentRequest } from '../../src/books/payments/payment-commands';
import { getPaymentContext } from '../../src/books/payments/payment-queries';
import { TODAY, toPaise } from '../support/test-books';
import { type AccountFixture, createAccountFixture } from './account-fixture';

let fixture: AccountFixture;
let customerId: number, olderId: number, newerId: number;

beforeEach(async () => {
  fixture = await createAccountFixture();
  customerId = fixture.customerId;
  olderId = await fixture.addSale(customerId, '2026-03-01', 500);
  newerId = await fixture.addSale(customerId, '2026-03-05', 600);
});

afterEach(() => fixture.expectConsistentBooks());

async function addBouncedCheque(rupees: number, overrides?: Partial<NewPaymentRequest>) {
  const chequeId = await fixture.addCheque(customerId, '2026-04-01', rupees, overrides);
  await fixture.bounceCheque(chequeId, '2026-04-03');
  return chequeId;
}

const presentAgain = (paymentId: number) => fixture.books.write(presentChequeAgain, { paymentId, date: TODAY });
const chooseNewerBill = (rupees: number) => ({ choices: [{ debitId: newerId, amount: toPaise(rupees) }] });
const getOpenAmounts = () => Promise.all([olderId, newerId].map(fixture.getOpenAmount));

test('it pays the bill that was chosen the first time', async () => {
  await presentAgain(await addBouncedCheque(600, chooseNewerBill(600)));
  expect(await getOpenAmounts()).toEqual([500, 0]);
});

test('what has been paid of the chosen bill since goes to the oldest', async () => {
  const chequeId = await addBouncedCheque(600, chooseNewerBill(600));
  await fixture.addPayment(customerId, TODAY, 200, chooseNewerBill(200));
  await presentAgain(chequeId);
  expect(await getOpenAmounts()).toEqual([300, 0]);
});

test('it repeats the waiver', async () => {
  await presentAgain(await addBouncedCheque(550, { ...chooseNewerBill(550), waivedAmount: 50_00 }));
  expect(await getOpenAmounts()).toEqual([500, 0]);
});

test('the waiver shrinks to what is still short on its bill', async () => {
  const chequeId = await addBouncedCheque(550, { ...chooseNewerBill(550), waivedAmount: 50_00 });
  await fixture.addPayment(customerId, TODAY, 30, chooseNewerBill(30));
  const { payment } = await presentAgain(chequeId);
  expect(await fixture.listChildEntries(payment.id)).toMatchObject([{ kind: 'waiver', amount: -20_00 }]);
});

test.each([
  [true, 0],
  [false, -800],
])('after a write-off, with recoversWriteOff %s, it leaves a balance of %i', async (recoversWriteOff, expected) => {
  await fixture.addAdjustment('writeOff', '2026-03-20', 1100);
  await presentAgain(await addBouncedCheque(800, { recoversWriteOff }));
  expect(await fixture.getBalance(customerId)).toBe(expected);
});

test('Collect no longer says that the cheque bounced', async () => {
  await presentAgain(await addBouncedCheque(600));
  expect(await fixture.books.read(listWorklist)).toMatchObject([{ hasBouncedCheque: false }]);
});

test('the next payment starts with the same method and place as before', async () => {
  const chequeId = await addBouncedCheque(600, { place: 'office' });
  await fixture.addPayment(customerId, TODAY, 100, { method: 'cash', place: 'field' });
  await presentAgain(chequeId);
  const context = await fixture.books.read(getPaymentContext, customerId, null);
  expect(context).toMatchObject({ lastMethod: 'cash', lastPlace: 'field' });
});
