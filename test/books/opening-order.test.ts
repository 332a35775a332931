import { setOpeningBalance } from '../../src/books/adjustments/opening-balance';
import { mergeCustomers } from '../../src/books/customers/merge-customers';
import { getSlip } from '../../src/books/ledger/slip';
import { recordCounterSale } from '../../src/books/sales/counter-sale';
import type { Decisions } from '../../src/domain/decisions';
import { expectViolation } from '../support/expect-violation';
import { buildSale, TODAY } from '../support/test-books';
import { type AccountFixture, createAccountFixture, REASON } from './account-fixture';

const EARLIER_DATE = '2026-04-08';

let fixture: AccountFixture;
let customerId: number;

beforeEach(async () => {
  fixture = await createAccountFixture();
  customerId = fixture.customerId;
});

afterEach(() => fixture.expectConsistentBooks());

function addOpeningBalance(decisions?: Decisions) {
  return fixture.books.write(setOpeningBalance, { customerId, date: TODAY, amount: 8000_00, decisions });
}

async function getOldBalance(entryId: number) {
  return (await fixture.books.read(getSlip, entryId)).oldBalance / 100;
}

describe('after an opening balance of 8,000', () => {
  const INCLUDED = { decisions: { 1: 'keep' } } as const;
  const NOT_INCLUDED = { decisions: { 1: 'move' } } as const;

  beforeEach(() => addOpeningBalance());

  describe.each([
    ['an earlier bill', (overrides?: object) => fixture.addSale(customerId, EARLIER_DATE, 500, overrides)],
    ['an earlier payment', (overrides?: object) => fixture.addPayment(customerId, EARLIER_DATE, 500, overrides)],
    [
      'a bill that is edited to an earlier date',
      async (overrides?: object) => {
        const saleId = await fixture.addSale(customerId, TODAY, 500);
        await fixture.editSale(saleId, 500, { date: EARLIER_DATE, ...overrides });
        return saleId;
      },
    ],
  ])('%s', (_description, saveEntry) => {
    test('asks whether the balance includes it', () => expectViolation(saveEntry(), 'decisionRequired'));

    test('is refused if it does', () => expectViolation(saveEntry(INCLUDED), 'insideOpeningBalance'));

    test('otherwise has 8,000 as its old balance', async () => {
      expect(await getOldBalance(await saveEntry(NOT_INCLUDED))).toBe(8000);
    });
  });

  test('an earlier charge asks too', () =>
    expectViolation(fixture.addAdjustment('charge', EARLIER_DATE, 50), 'decisionRequired'));

  test('one answer covers a bill and its Paid now', async () => {
    const request = { ...buildSale(customerId, EARLIER_DATE, 500), ...NOT_INCLUDED };
    await fixture.books.write(recordCounterSale, request, { method: 'cash', amount: 200_00 });
    expect(await fixture.getBalance(customerId)).toBe(8300);
  });

  test('the moved balance keeps its due date', async () => {
    await fixture.addSale(customerId, EARLIER_DATE, 500, NOT_INCLUDED);
    expect(await fixture.getEntry(1)).toMatchObject({ date: EARLIER_DATE, dueDate: TODAY });
  });
});

describe('an opening balance that is entered after a bill of the same day', () => {
  let saleId: number;

  beforeEach(async () => {
    saleId = await fixture.addSale(customerId, TODAY, 500);
  });

  test('asks whether it includes the bill', () => expectViolation(addOpeningBalance(), 'decisionRequired'));

  test("otherwise becomes that bill's old balance", async () => {
    await addOpeningBalance({ [saleId + 1]: 'move' });
    expect(await getOldBalance(saleId)).toBe(8000);
  });
});

test("a payment that moves a merged opening balance before the account's bill pays that balance first", async () => {
  await addOpeningBalance();
  const mergedId = await fixture.addCustomer('Tara');
  await fixture.addSale(mergedId, '2026-04-09', 500);
  await fixture.books.write(mergeCustomers, { keptId: customerId, mergedId, reason: REASON });
  await fixture.addPayment(customerId, EARLIER_DATE, 500, { decisions: { 1: 'move' } });
  expect(await fixture.getEntry(1)).toMatchObject({ date: EARLIER_DATE, openAmount: 7500_00 });
});
