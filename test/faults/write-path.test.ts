import { checkBooks } from '../../src/books/check/check-books';
import { getEntry } from '../../src/books/entries/entry-queries';
import { insertEntry, updateEntry } from '../../src/books/entries/entry-writes';
import { recordSale } from '../../src/books/sales/sale-commands';
import { buildSale, createTestBooks, type TestBooks, TODAY } from '../support/test-books';
import { createFaultyDriver, FAULT_MESSAGE } from './faulty-driver';

let database: ReturnType<typeof createFaultyDriver>;
let fixture: TestBooks;
let customerId: number;

beforeEach(async () => {
  database = createFaultyDriver();
  fixture = await createTestBooks({ driver: database.driver });
  customerId = await fixture.addCustomer();
});

afterEach(() => jest.restoreAllMocks());

function addSale() {
  return fixture.addSale(customerId, TODAY, 500);
}

test('a read that is started during a write sees all of that write', async () => {
  const [, balance] = await Promise.all([addSale(), fixture.getBalance(customerId)]);
  expect(balance).toBe(500);
});

test('a failed write does not roll back the write queued behind it', async () => {
  database.injectFault({ statementIndexes: [5] });
  await Promise.allSettled([addSale(), fixture.addSale(customerId, TODAY, 700)]);
  expect(await fixture.getBalance(customerId)).toBe(700);
});

test('a failed write notifies no listener', async () => {
  const listener = jest.fn();
  fixture.books.subscribe(listener);
  database.injectFault({ statementIndexes: [5] });
  await expect(addSale()).rejects.toThrow(FAULT_MESSAGE);
  expect(listener).not.toHaveBeenCalled();
});

test("a listener's error does not reject a committed write", async () => {
  jest.spyOn(console, 'error').mockImplementation();
  fixture.books.subscribe(() => {
    throw new Error('Listener failed');
  });
  await expect(addSale()).resolves.toBe(1);
});

test('writes recover after a failed ROLLBACK leaves a transaction open', async () => {
  database.injectFault({ statementIndexes: [6, 7] });
  await Promise.allSettled([addSale(), addSale()]);
  expect(database.listStatements()[7]).toBe('ROLLBACK');

  await addSale();
  expect(await fixture.getBalance(customerId)).toBe(500);
});

test('a command that does not settle its account still commits the right balance', async () => {
  await addSale();
  await fixture.books.write(insertEntry, { kind: 'waiver', customerId, date: TODAY, amount: -200_00 });
  expect(await fixture.getBalance(customerId)).toBe(300);
});

test('a command that only updates an entry still commits consistent books', async () => {
  const saleId = await addSale();
  await fixture.addPayment(customerId, TODAY, 200);
  const changes = { customerId: await fixture.addCustomer('Tara Hotel') };
  await fixture.books.write(updateEntry, {
    action: 'edit',
    before: await fixture.books.read(getEntry, saleId),
    changes,
  });
  expect(await fixture.books.read(checkBooks)).toEqual([]);
});

test('a read cannot write', async () => {
  await expect(fixture.books.read(recordSale, buildSale(customerId, TODAY, 500))).rejects.toThrow('only SELECT');
});

test('a preview returns the balances that its command would store', async () => {
  const { balances } = await fixture.books.preview(recordSale, buildSale(customerId, TODAY, 500));
  expect(balances).toEqual({ [customerId]: 500_00 });
});

test('a preview stores nothing', async () => {
  const expectedDump = await database.dumpDatabase();
  await fixture.books.preview(recordSale, buildSale(customerId, TODAY, 500));
  expect(await database.dumpDatabase()).toEqual(expectedDump);
});
