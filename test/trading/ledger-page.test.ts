import { voidEntry } from '../../src/books/corrections/void-entry';
import { getLedgerPage } from '../../src/books/ledger/ledger-page';
import { createTestBooks, TODAY, toPaise } from '../support/test-books';

test('the running balance continues across pages', async () => {
  const { books, addCustomer, addSale } = await createTestBooks();
  const filter = { customerId: await addCustomer(), includesVoid: true };
  for (let count = 0; count < 60; count++) await addSale(filter.customerId, TODAY, 10);

  const firstPage = await books.read(getLedgerPage, filter);
  const secondPage = await books.read(getLedgerPage, filter, firstPage.nextCursor);

  const balances = [...firstPage.rows, ...secondPage.rows].map((row) => row.balance);
  expect(balances).toEqual(Array.from({ length: 60 }, (_, index) => toPaise(600 - 10 * index)));
  expect(secondPage.nextCursor).toBeNull();
});

test('a back-dated entry takes its position by date', async () => {
  const { books, addCustomer, addSale, addPayment } = await createTestBooks();
  const customerId = await addCustomer();
  await addSale(customerId, TODAY, 500);
  await addPayment(customerId, '2026-04-01', 200);

  const { rows } = await books.read(getLedgerPage, { customerId, includesVoid: true });
  expect(rows.map((row) => row.balance)).toEqual([toPaise(300), toPaise(-200)]);
});

test.each([
  [true, [500, 500]],
  [false, [500]],
])('with includesVoid %s, a void entry does not move the running balance', async (includesVoid, expected) => {
  const { books, addCustomer, addSale } = await createTestBooks();
  const customerId = await addCustomer();
  await addSale(customerId, TODAY, 500);
  await books.write(voidEntry, { entryId: await addSale(customerId, TODAY, 900), reason: 'Entered twice' });

  const { rows } = await books.read(getLedgerPage, { customerId, includesVoid });
  expect(rows.map((row) => row.balance)).toEqual(expected.map(toPaise));
});
