import { createTestBooks, TODAY, type TestBooks } from '../support/test-books';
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
