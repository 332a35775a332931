import { getTradeTotals } from '../../src/books/entries/trade-totals';
import { getEntryDetails } from '../../src/books/ledger/entry-details';
import { getSaleStatus } from '../../src/domain/entry';
import { expectViolation } from '../support/expect-violation';
import { TODAY } from '../support/test-books';
import { type AccountFixture, createAccountFixture } from './account-fixture';

let fixture: AccountFixture;
let customerId: number, saleId: number;

beforeEach(async () => {
  fixture = await createAccountFixture();
  customerId = fixture.customerId;
  saleId = await fixture.addSale(customerId, '2026-03-02', 5000);
});

afterEach(() => fixture.expectConsistentBooks());

test('no adjustment counts as a sale or a collection', async () => {
  await fixture.addReturn(saleId, TODAY, 100);
  for (const kind of ['charge', 'waiver', 'writeOff'] as const) await fixture.addAdjustment(kind, TODAY, 100);
  expect(await fixture.books.read(getTradeTotals, { from: TODAY, to: TODAY })).toMatchObject({
    sales: 0,
    collections: 0,
  });
});

test.each(['waiver', 'writeOff', 'charge'] as const)('the audit log has the reason for a %s', async (kind) => {
  const entryId = await fixture.addAdjustment(kind, TODAY, 100, { note: 'Shop closed' });
  expect((await fixture.books.read(getEntryDetails, entryId)).history).toMatchObject([{ reason: 'Shop closed' }]);
});

test("a return is in its bill's history, with its reason", async () => {
  await fixture.addReturn(saleId, TODAY, 100, { note: 'Spoiled' });
  expect((await fixture.books.read(getEntryDetails, saleId)).history).toMatchObject([
    { action: 'create', entry: { kind: 'return' }, reason: 'Spoiled' },
    { action: 'create', entry: { kind: 'sale' } },
  ]);
});

test.each([
  ['paid', () => fixture.addPayment(customerId, TODAY, 4950, { waivedAmount: 50_00 })],
  ['writtenOff', () => fixture.addAdjustment('writeOff', TODAY, 5000)],
  ['settled', () => fixture.addReturn(saleId, TODAY, 5000)],
])('a bill with nothing left can have the status "%s"', async (expected, settleBill) => {
  await settleBill();
  expect(getSaleStatus((await fixture.books.read(getEntryDetails, saleId)).entry)).toBe(expected);
});

test('a charge is due on its own date', async () => {
  const chargeId = await fixture.addAdjustment('charge', '2026-03-20', 100);
  expect(await fixture.getEntry(chargeId)).toMatchObject({ dueDate: '2026-03-20' });
});

describe('a refund', () => {
  beforeEach(() => fixture.addPayment(customerId, '2026-03-03', 5200));

  test('pays back an advance', async () => {
    await fixture.addAdjustment('refund', TODAY, 200);
    expect(await fixture.getBalance(customerId)).toBe(0);
  });

  test('cannot be dated before the advance', () =>
    expectViolation(fixture.addAdjustment('refund', '2026-03-02', 200), 'exceedsPastAdvance', 'date'));

  test('is at most the advance', () =>
    expectViolation(fixture.addAdjustment('refund', TODAY, 200.01), 'exceedsAdvance'));
});

describe('a return of 600', () => {
  let returnId: number;

  beforeEach(async () => {
    returnId = await fixture.addReturn(saleId, '2026-03-03', 600);
  });

  test("limits further credits to the rest of the sale's total", async () => {
    await expectViolation(fixture.addReturn(saleId, TODAY, 4400.01), 'exceedsSaleTotal');
  });

  test('is voided with its sale', async () => {
    await fixture.voidEntry(saleId);
    expect(await fixture.getBalance(customerId)).toBe(0);
  });

  test('moves to another customer with its sale', async () => {
    const otherId = await fixture.addCustomer('Tara Hotel');
    await fixture.editSale(saleId, 5000, { customerId: otherId });
    expect(await Promise.all([customerId, otherId].map(fixture.getBalance))).toEqual([0, 4400]);
  });

  test('keeps its sale from being dated after it', async () => {
    await expectViolation(fixture.editSale(saleId, 5000, { date: '2026-03-04' }), 'dateTooLate');
  });

  test("requires a decision when the sale's amount changes", async () => {
    await expectViolation(fixture.editSale(saleId, 6000), 'decisionRequired');
  });

  test.each([
    ['keep', 3800],
    ['void', 4400],
  ])('with the decision "%s" leaves %i of a sale edited to 4,400', async (decision, expected) => {
    await fixture.editSale(saleId, 4400, { decisions: { [returnId]: decision } });
    expect(await fixture.getBalance(customerId)).toBe(expected);
  });

  test('cannot be kept on a sale edited to less than 600', async () => {
    await expectViolation(fixture.editSale(saleId, 599, { decisions: { [returnId]: 'keep' } }), 'exceedsSaleTotal');
  });
});

describe('a waiver tied to a cheque', () => {
  let chequeId: number;

  beforeEach(async () => {
    chequeId = await fixture.addCheque(customerId, '2026-03-10', 4950, { waivedAmount: 50_00 });
  });

  test('settles the rest of the sale', async () => {
    expect(await fixture.getOpenAmount(saleId)).toBe(0);
  });

  test('is voided with the cheque', async () => {
    await fixture.voidEntry(chequeId);
    expect(await fixture.getOpenAmount(saleId)).toBe(5000);
  });

  test('is reversed when the cheque bounces', async () => {
    await fixture.bounceCheque(chequeId, TODAY);
    expect(await fixture.getOpenAmount(saleId)).toBe(5000);
  });

  test('is restored when the bounce is reverted', async () => {
    await fixture.bounceCheque(chequeId, TODAY);
    await fixture.revertCheque(chequeId);
    expect(await fixture.getOpenAmount(saleId)).toBe(0);
  });

  test("follows the cheque's date", async () => {
    await fixture.editPayment(chequeId, 4950, { date: '2026-03-12' });
    expect(await fixture.listChildEntries(chequeId)).toMatchObject([{ kind: 'waiver', date: '2026-03-12' }]);
  });

  test("requires a decision when the cheque's amount changes", async () => {
    await expectViolation(fixture.editPayment(chequeId, 4900), 'decisionRequired');
  });
});
