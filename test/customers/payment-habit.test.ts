import { getUsualPaymentDays } from '../../src/books/customers/payment-habit';
import { type AccountFixture, createAccountFixture } from '../books/account-fixture';
import { TODAY } from '../support/test-books';

let fixture: AccountFixture;

beforeEach(async () => {
  fixture = await createAccountFixture();
});

const getDays = () => fixture.books.read(getUsualPaymentDays, fixture.customerId);

/** Bills of 100 on 1 March, each paid on 11 March. */
async function addPaidBills(billCount: number) {
  for (let index = 0; index < billCount; index++) await fixture.addSale(fixture.customerId, '2026-03-01', 100);
  await fixture.addPayment(fixture.customerId, '2026-03-11', 100 * billCount);
}

test.each([
  [4, null],
  [5, 10],
])('%i bills, each paid after 10 days, give %s', async (billCount, expectedDays) => {
  await addPaidBills(billCount);
  expect(await getDays()).toBe(expectedDays);
});

test('the mean is weighted by amount', async () => {
  await addPaidBills(4);
  await fixture.addSale(fixture.customerId, '2026-03-12', 3600);
  await fixture.addPayment(fixture.customerId, '2026-04-01', 3600);
  expect(await getDays()).toBe(19);
});

test('an open bill counts at its present age', async () => {
  await addPaidBills(4);
  await fixture.addSale(fixture.customerId, '2026-03-11', 400);
  expect(await getDays()).toBe(20);
});

test('a forgiven amount is left out', async () => {
  await addPaidBills(5);
  await fixture.addSale(fixture.customerId, '2026-03-11', 9000);
  await fixture.addAdjustment('writeOff', TODAY, 9000);
  expect(await getDays()).toBe(10);
});

test('a bounced cheque has paid nothing', async () => {
  await addPaidBills(4);
  await fixture.addSale(fixture.customerId, '2026-03-11', 400);
  await fixture.bounceCheque(await fixture.addCheque(fixture.customerId, '2026-03-11', 400), '2026-03-15');
  expect(await getDays()).toBe(20);
});

test('a bill that an advance pays takes no time', async () => {
  await fixture.addPayment(fixture.customerId, '2026-03-01', 500);
  for (let index = 0; index < 5; index++) await fixture.addSale(fixture.customerId, '2026-03-20', 100);
  expect(await getDays()).toBe(0);
});

test('a bill from over 90 days ago is left out', async () => {
  await fixture.addSale(fixture.customerId, '2026-01-01', 9000);
  await fixture.addPayment(fixture.customerId, '2026-02-28', 9000);
  await addPaidBills(5);
  expect(await getDays()).toBe(10);
});
