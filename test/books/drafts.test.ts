import { deleteCustomer } from '../../src/books/customers/customer-store';
import { listDraftScreens } from '../../src/books/drafts';
import { getBooksVersion } from '../../src/books/dump/books-summary';
import { recordSale } from '../../src/books/sales/sale-commands';
import { createDraftStore, type DraftStore } from '../../src/screens/common/draft-store';
import { createFaultyDriver, FAULT_MESSAGE } from '../faults/faulty-driver';
import { buildSale, createTestBooks, type TestBooks, TODAY } from '../support/test-books';

const HOME_ROUTE = { key: 'home', name: 'Tabs' };
const DRAFT = { quantity: '12.5' };
let database: ReturnType<typeof createFaultyDriver>, fixture: TestBooks, store: DraftStore, customerId: number;

beforeEach(async () => {
  database = createFaultyDriver();
  fixture = await createTestBooks({ driver: database.driver });
  customerId = await fixture.addCustomer();
  store = createDraftStore(fixture.books, []);
  store.setRoutes([HOME_ROUTE, { key: 'sale', name: 'NewSale', params: { customerId } }]);
  store.setDraft('sale', DRAFT);
});

afterEach(() => {
  store.cancelPendingWrite();
  jest.useRealTimers();
});

async function listStoredDrafts() {
  return (await fixture.books.read(listDraftScreens)).flatMap(({ draft }) => draft ?? []);
}

function submitSale() {
  return store.submitDraft('sale', (tx) => recordSale(tx, buildSale(customerId, TODAY, 500)));
}

test('a burst of changes is written once, with its last value', async () => {
  store.cancelPendingWrite();
  jest.useFakeTimers();
  const writeSilently = jest.spyOn(fixture.books, 'writeSilently');
  for (const quantity of ['1', '12', '125']) store.setDraft('sale', { quantity });
  jest.runAllTimers();
  expect(await listStoredDrafts()).toEqual([{ quantity: '125' }]);
  expect(writeSilently).toHaveBeenCalledTimes(1);
});

test('writing a draft notifies no listener and leaves the revision', async () => {
  const listener = jest.fn();
  fixture.books.subscribe(listener);
  const expectedVersion = await fixture.books.read(getBooksVersion);
  store.flushChanges();
  expect(await listStoredDrafts()).toEqual([DRAFT]);
  expect(await fixture.books.read(getBooksVersion)).toEqual(expectedVersion);
  expect(listener).not.toHaveBeenCalled();
});

test('a save deletes the draft in its own transaction', async () => {
  store.flushChanges();
  await listStoredDrafts();
  database.injectFault({ statementIndexes: [] });
  await submitSale();
  expect(database.listStatements().filter((statement) => statement === 'COMMIT')).toHaveLength(1);
  expect(await listStoredDrafts()).toEqual([]);
});

test('a draft write that is due during a save does not revive the draft', async () => {
  const saving = submitSale();
  store.flushChanges();
  await saving;
  expect(await listStoredDrafts()).toEqual([]);
});

test('a failed save keeps the draft', async () => {
  database.injectFault({ statementIndexes: [5] });
  await expect(submitSale()).rejects.toThrow(FAULT_MESSAGE);
  store.flushChanges();
  expect(await listStoredDrafts()).toEqual([DRAFT]);
});

test('a failed draft write is repeated by the next flush', async () => {
  database.injectFault({ statementIndexes: [1] });
  store.flushChanges();
  expect(await listStoredDrafts()).toEqual([]);
  store.flushChanges();
  expect(await listStoredDrafts()).toEqual([DRAFT]);
});

test('a save keeps the draft of a screen below it', async () => {
  store.setRoutes([HOME_ROUTE, { key: 'close', name: 'EndOfDay' }, { key: 'sale', name: 'NewSale' }]);
  store.setDraft('close', { countedCash: '900' });
  await submitSale();
  expect(await listStoredDrafts()).toEqual([{ countedCash: '900' }]);
});

test("a deleted customer's screen is not reopened", async () => {
  store.flushChanges();
  await fixture.books.write(deleteCustomer, customerId);
  expect(await fixture.books.read(listDraftScreens)).toEqual([]);
});

test('a draft that names a deleted customer is not reopened', async () => {
  const otherCustomerId = await fixture.addCustomer('Tara Hotel');
  store.setDraft('sale', { customerId: otherCustomerId });
  store.flushChanges();
  await fixture.books.write(deleteCustomer, otherCustomerId);
  expect(await listStoredDrafts()).toEqual([]);
});

describe('a sheet', () => {
  const SHEET_DRAFT = { reason: 'Missed a bill' };

  beforeEach(() => {
    store.setSheetState('sale', 'reopen', true);
    store.setDraft('sale', SHEET_DRAFT, 'reopen');
    store.flushChanges();
  });

  async function listStoredSheets() {
    return (await fixture.books.read(listDraftScreens)).flatMap(({ sheets }) => sheets ?? []);
  }

  test("deletes its draft in its save's transaction, and keeps that of its screen", async () => {
    const screens = await store.submitDraft('sale', listDraftScreens, 'reopen');
    expect(screens.at(-1)).toEqual({ route: expect.objectContaining({ key: 'sale' }), draft: DRAFT });
  });

  test('keeps its draft after a failed save', async () => {
    const saving = store.submitDraft('sale', () => Promise.reject(new Error(FAULT_MESSAGE)), 'reopen');
    await expect(saving).rejects.toThrow(FAULT_MESSAGE);
    store.flushChanges();
    expect(await listStoredSheets()).toEqual([{ states: { reopen: true }, drafts: { reopen: SHEET_DRAFT } }]);
  });
});
