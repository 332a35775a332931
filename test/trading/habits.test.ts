import { voidEntry } from '../../src/books/corrections/void-entry';
import { getPaymentContext } from '../../src/books/payments/payment-queries';
import { recordCounterSale } from '../../src/books/sales/counter-sale';
import { listItemSuggestions } from '../../src/books/sales/item-suggestions';
import { buildSale, createTestBooks, type TestBooks, TODAY, toPaise } from '../support/test-books';

const YESTERDAY = '2026-04-09';
let fixture: TestBooks;
let customerId: number, otherId: number;

beforeEach(async () => {
  fixture = await createTestBooks();
  customerId = await fixture.addCustomer('Neela');
  otherId = await fixture.addCustomer('Tara');
});

function sellFish(buyerId: number, item: string, rupees: number) {
  return fixture.addSale(buyerId, YESTERDAY, 0, {
    lines: [{ item, unit: 'kg', quantityThousandths: 1000, rate: toPaise(rupees) }],
  });
}

async function listLastRates() {
  const items = await fixture.books.read(listItemSuggestions, customerId, TODAY);
  return items.map(({ name, latest }) => [name, latest && latest.rate / 100]);
}

test("the customer's usual fish comes first, with the last rate charged to anyone", async () => {
  await sellFish(customerId, 'Prawns', 400);
  await sellFish(otherId, 'prawns ', 420);
  await sellFish(otherId, 'Rohu', 170);
  expect(await listLastRates()).toEqual([
    ['Prawns', 420],
    ['Rohu', 170],
  ]);
});

test('a void bill leaves no rate or fish behind', async () => {
  await sellFish(customerId, 'Prawns', 400);
  for (const entryId of [await sellFish(customerId, 'Prawns', 4000), await sellFish(customerId, 'Prwns', 400)]) {
    await fixture.books.write(voidEntry, { entryId, reason: 'Mistyped' });
  }
  expect(await listLastRates()).toEqual([['Prawns', 400]]);
});

test("the method is the customer's last, and the place is the owner's last", async () => {
  await fixture.addPayment(customerId, YESTERDAY, 100, { method: 'transfer', place: 'office' });
  await fixture.addPayment(otherId, TODAY, 100, { method: 'cash', place: 'field' });
  expect(await fixture.books.read(getPaymentContext, customerId, null)).toMatchObject({
    lastMethod: 'transfer',
    lastPlace: 'field',
  });
});

test('"paid now" does not change the default place', async () => {
  await fixture.addPayment(otherId, YESTERDAY, 100, { place: 'field' });
  await fixture.books.write(recordCounterSale, buildSale(otherId, TODAY, 500), { method: 'cash', amount: 500_00 });
  expect(await fixture.books.read(getPaymentContext, customerId, null)).toMatchObject({ lastPlace: 'field' });
});
