import { voidEntry } from '../../src/books/corrections/void-entry';
import { type CustomerOrder, listCustomers, listPickerCustomers } from '../../src/books/customers/customer-list';
import { createTestBooks, type TestBooks, TODAY } from '../support/test-books';

let fixture: TestBooks;
let ids: Record<string, number>;

beforeEach(async () => {
  fixture = await createTestBooks();
  ids = {};
  for (const name of ['Tara', 'Neela', 'Usha', 'Anil']) ids[name] = await fixture.addCustomer(name);
  await fixture.addSale(ids.Usha, '2026-02-01', 100);
  await fixture.addPayment(ids.Usha, '2026-02-02', 150);
  await fixture.addSale(ids.Tara, '2026-03-01', 200);
  await fixture.addSale(ids.Neela, '2026-04-01', 900);
});

async function listNames(order: CustomerOrder) {
  return (await fixture.books.read(listCustomers, order)).map((customer) => customer.name);
}

test.each([
  ['name', ['Anil', 'Neela', 'Tara', 'Usha']],
  ['owesMost', ['Neela', 'Tara', 'Anil', 'Usha']],
  ['longestOverdue', ['Tara', 'Neela', 'Anil', 'Usha']],
  ['stoppedBuying', ['Usha', 'Tara', 'Neela', 'Anil']],
] as const)('the order %s', async (order, expectedNames) => {
  expect(await listNames(order)).toEqual(expectedNames);
});

test('a void bill does not count as buying', async () => {
  await fixture.books.write(voidEntry, { entryId: await fixture.addSale(ids.Usha, TODAY, 100), reason: 'Mistake' });
  expect((await listNames('stoppedBuying'))[0]).toBe('Usha');
});

test("today's bills mark the picker's rows without moving them", async () => {
  await fixture.addSale(ids.Neela, TODAY, 100);
  await fixture.addSale(ids.Anil, TODAY, 100);
  expect(await fixture.books.read(listPickerCustomers)).toMatchObject([
    { name: 'Tara', isRegular: 0, isBilledToday: 0 },
    { name: 'Neela', isRegular: 1, isBilledToday: 1 },
    { name: 'Usha', isRegular: 0, isBilledToday: 0 },
    { name: 'Anil', isRegular: 0, isBilledToday: 1 },
  ]);
});
