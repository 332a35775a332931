import { bounceCheque } from '../../src/books/bank/cheque-commands';
import { checkBooks } from '../../src/books/check/check-books';
import { voidEntry } from '../../src/books/corrections/void-entry';
import { acceptDispute, raiseDispute } from '../../src/books/disputes/dispute-commands';
import { getEntry } from '../../src/books/entries/entry-queries';
import { editPayment } from '../../src/books/payments/payment-commands';
import { editSale } from '../../src/books/sales/sale-commands';
import { expectViolation } from '../support/expect-violation';
import { buildPayment, buildSale, createTestBooks, type TestBooks, toPaise } from '../support/test-books';

const PAYMENT_DATE = '2026-03-06';
let fixture: TestBooks;
let customerId: number, olderSaleId: number, newerSaleId: number;

beforeEach(async () => {
  fixture = await createTestBooks();
  customerId = await fixture.addCustomer();
  olderSaleId = await fixture.addSale(customerId, '2026-03-01', 500);
  newerSaleId = await fixture.addSale(customerId, '2026-03-05', 500);
});

afterEach(async () => expect(await fixture.books.read(checkBooks)).toEqual([]));

function getOpenAmounts() {
  return Promise.all([olderSaleId, newerSaleId].map(fixture.getOpenAmount));
}

function chooseNewerSale(rupees: number) {
  return { choices: [{ debitId: newerSaleId, amount: toPaise(rupees) }] };
}

test('a payment goes to the oldest sale first', async () => {
  await fixture.addPayment(customerId, PAYMENT_DATE, 700);
  expect(await getOpenAmounts()).toEqual([0, 300]);
  expect(await fixture.getBalance(customerId)).toBe(300);
});

test('a chosen sale is paid first and the rest goes oldest first', async () => {
  await fixture.addPayment(customerId, PAYMENT_DATE, 700, chooseNewerSale(500));
  expect(await getOpenAmounts()).toEqual([300, 0]);
});

test('choosing more than is open on a sale is rejected', async () => {
  await expectViolation(fixture.addPayment(customerId, PAYMENT_DATE, 700, chooseNewerSale(600)), 'exceedsOpenAmount');
});

test('a choice larger than the payment shrinks to fit it', async () => {
  await fixture.addPayment(customerId, PAYMENT_DATE, 100, chooseNewerSale(200));
  expect(await getOpenAmounts()).toEqual([500, 400]);
});

test('a bounce reopens only the sale that the cheque paid, with its old due date', async () => {
  const paymentId = await fixture.addCheque(customerId, PAYMENT_DATE, 500);
  await fixture.addPayment(customerId, PAYMENT_DATE, 500);
  await fixture.books.write(bounceCheque, { paymentId, date: '2026-03-20' });

  expect(await getOpenAmounts()).toEqual([500, 0]);
  expect(await fixture.books.read(getEntry, olderSaleId)).toMatchObject({ dueDate: '2026-03-08' });
});

test('voiding a paid sale moves its payment to the next sale, and the rest becomes an advance', async () => {
  await fixture.addPayment(customerId, PAYMENT_DATE, 700);
  await fixture.books.write(voidEntry, { entryId: olderSaleId, reason: 'Entered twice' });

  expect(await getOpenAmounts()).toEqual([0, 0]);
  expect(await fixture.getBalance(customerId)).toBe(-200);
});

test('lowering a chosen sale keeps it paid and frees the excess', async () => {
  await fixture.addPayment(customerId, PAYMENT_DATE, 500, chooseNewerSale(500));
  await fixture.books.write(editSale, newerSaleId, {
    ...buildSale(customerId, '2026-03-05', 300),
    reason: 'Wrong rate',
  });
  expect(await getOpenAmounts()).toEqual([300, 0]);
});

test('editing a payment keeps the sale that was chosen for it', async () => {
  const paymentId = await fixture.addPayment(customerId, PAYMENT_DATE, 500, chooseNewerSale(500));
  await fixture.books.write(editPayment, paymentId, {
    ...buildPayment(customerId, PAYMENT_DATE, 600),
    reason: 'Recount',
  });
  expect(await getOpenAmounts()).toEqual([400, 0]);
});

test('an advance pays later sales in order', async () => {
  const otherId = await fixture.addCustomer('Tara Hotel');
  await fixture.addPayment(otherId, '2026-03-01', 1000);
  const saleIds = [
    await fixture.addSale(otherId, '2026-03-02', 600),
    await fixture.addSale(otherId, '2026-03-03', 700),
  ];
  expect(await Promise.all(saleIds.map(fixture.getOpenAmount))).toEqual([0, 300]);
});

describe('a dispute on the newer sale accepted at 200 less', () => {
  beforeEach(async () => {
    const disputeId = await fixture.books.write(raiseDispute, { entryId: newerSaleId, reason: 'Short weight' });
    await fixture.books.write(acceptDispute, { disputeId, amount: toPaise(-200) });
  });

  test('is allocated to that sale', async () => {
    expect(await getOpenAmounts()).toEqual([500, 300]);
  });

  test('is voided with that sale', async () => {
    await fixture.books.write(voidEntry, { entryId: newerSaleId, reason: 'Wrong customer' });
    expect(await fixture.getBalance(customerId)).toBe(500);
  });
});
