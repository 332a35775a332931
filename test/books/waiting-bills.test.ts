import { listAuditHistory } from '../../src/books/audit/audit-records';
import { saveBusiness } from '../../src/books/business/business';
import { reopenDay } from '../../src/books/closing/close-commands';
import { getDayTotals } from '../../src/books/closing/day-totals';
import { deleteCustomer } from '../../src/books/customers/customer-store';
import { getHomeSummary } from '../../src/books/home/home-summary';
import { getSlip } from '../../src/books/ledger/slip';
import { getPaymentContext } from '../../src/books/payments/payment-queries';
import { recordCashSale } from '../../src/books/sales/counter-sale';
import { listItemSuggestions } from '../../src/books/sales/item-suggestions';
import { listLots, selectLotTotal } from '../../src/books/sales/lots';
import { editSale } from '../../src/books/sales/sale-commands';
import { listSaleLines } from '../../src/books/sales/sale-lines';
import { listWaitingBills } from '../../src/books/sales/waiting-bills';
import {
  dropWaitingBill,
  editWaitingBill,
  recordWaitingBill,
  restoreWaitingBills,
  setWaitingRates,
} from '../../src/books/sales/waiting-commands';
import { COUNTER_METHODS } from '../../src/domain/sale-terms';
import { expectViolation } from '../support/expect-violation';
import { buildUnpricedLine, TODAY, toPaise } from '../support/test-books';
import { type AccountFixture, createAccountFixture, REASON } from './account-fixture';

const YESTERDAY = '2026-04-09';
const ICE = { item: 'Ice', unit: null, amount: 150_00 };
let fixture: AccountFixture;
let customerId: number;

beforeEach(async () => {
  fixture = await createAccountFixture();
  customerId = fixture.customerId;
});

afterEach(() => fixture.expectConsistentBooks());

async function addWaitingBill(overrides = {}, paidRupees?: number) {
  const request = { customerId, date: YESTERDAY, lines: [buildUnpricedLine('Seer', 20)], ...overrides };
  const paidNow = paidRupees === undefined ? null : ({ method: 'cash', amount: toPaise(paidRupees) } as const);
  return (await fixture.books.write(recordWaitingBill, request, paidNow)).bill;
}

function setRate(billId: number, rupees: number, lineIndex = 0) {
  return fixture.books.write(setWaitingRates, [{ billId, lineIndex, rate: toPaise(rupees) }]);
}

const readWaitingBills = () => fixture.books.read(listWaitingBills);

describe('a waiting bill', () => {
  test('is in no balance or sales figure, even with a priced line', async () => {
    await addWaitingBill({ date: TODAY, lines: [buildUnpricedLine('Seer', 20), ICE] });
    expect(await fixture.books.read(getHomeSummary)).toMatchObject({ sales: 0, billCount: 0, outstanding: 0 });
  });

  test('takes no bill number', async () => {
    await addWaitingBill();
    expect(await fixture.getEntry(await fixture.addSale(customerId, TODAY, 100))).toMatchObject({ number: '1' });
  });

  test('does not block the close of its day', async () => {
    await addWaitingBill();
    await fixture.closeDate(YESTERDAY);
    expect(await readWaitingBills()).toMatchObject([{ isDayClosed: true }]);
  });

  test('can be changed, also after its day is closed', async () => {
    const bill = await addWaitingBill();
    await fixture.closeDate(YESTERDAY);
    await fixture.books.write(editWaitingBill, bill.id, { ...bill, lines: [buildUnpricedLine('Seer', 22)] });
    expect(await readWaitingBills()).toMatchObject([{ lines: [{ quantityThousandths: 22_000 }] }]);
  });

  test('is dropped only with a reason', async () => {
    const { id } = await addWaitingBill();
    await expectViolation(fixture.books.write(dropWaitingBill, id, { reason: '' }), 'reasonRequired', 'reason');
    await fixture.books.write(dropWaitingBill, id, { reason: REASON });
    expect(await readWaitingBills()).toEqual([]);
  });

  test('has each change in the audit log, but no unchanged edit', async () => {
    const bill = await addWaitingBill();
    await fixture.books.write(editWaitingBill, bill.id, bill);
    await fixture.books.write(editWaitingBill, bill.id, { ...bill, discount: 50_00 });
    await fixture.books.write(dropWaitingBill, bill.id, { reason: REASON });
    expect(await fixture.books.read(listAuditHistory, 'waitingBill', bill.id)).toMatchObject([
      { action: 'drop', reason: REASON, subject: 'Neela Fish Stall' },
      { action: 'edit', after: { discount: 50_00 } },
      { action: 'create' },
    ]);
  });

  test('keeps its customer from being deleted', async () => {
    await addWaitingBill();
    await expectViolation(fixture.books.write(deleteCustomer, customerId), 'customerHasEntries');
  });

  test('keeps the currency from changing its decimals', async () => {
    await addWaitingBill({ lines: [buildUnpricedLine('Seer', 20), ICE] });
    await expectViolation(fixture.books.write(saveBusiness, { currencyCode: 'KWD' }), 'currencyDecimalsDiffer');
  });

  test('offers its fish to the next buyer', async () => {
    await addWaitingBill();
    const items = await fixture.books.read(listItemSuggestions, await fixture.addCustomer('Tara'), TODAY);
    expect(items).toMatchObject([{ name: 'Seer', latest: null }]);
  });

  test("counts in the day's total of its fish, beside sales and each cash sale", async () => {
    const lines = [{ item: 'Seer', unit: 'kg', quantityThousandths: 5000, rate: 800_00 } as const];
    await addWaitingBill({ date: TODAY });
    await fixture.addSale(customerId, TODAY, 0, { lines });
    await fixture.addSale(customerId, YESTERDAY, 0, { lines });
    for (const method of COUNTER_METHODS) await fixture.books.write(recordCashSale, { date: TODAY, lines }, method);
    expect(selectLotTotal(await fixture.books.read(listLots, TODAY), lines[0])).toEqual({
      quantityThousandths: 35_000,
      buyerCount: 3,
    });
  });
});

describe('setting rates', () => {
  test('makes an ordinary sale on its own date', async () => {
    const [sale] = await setRate((await addWaitingBill()).id, 880);
    expect(sale).toMatchObject({
      number: '1',
      date: YESTERDAY,
      dueDate: '2026-04-16',
      amount: 17_600_00,
      takenOn: null,
    });
    expect([await fixture.getBalance(customerId), await readWaitingBills()]).toEqual([17_600, []]);
  });

  test('dates the sale today if its day is closed, and records when the fish was taken', async () => {
    const { id } = await addWaitingBill();
    await fixture.closeDate(YESTERDAY);
    expect(await setRate(id, 880)).toMatchObject([{ date: TODAY, dueDate: '2026-04-17', takenOn: YESTERDAY }]);
  });

  test('is refused while today is closed too', async () => {
    const { id } = await addWaitingBill({ date: TODAY });
    await fixture.closeDate(TODAY);
    await expectViolation(setRate(id, 880), 'dayClosed');
  });

  test('leaves a bill waiting until its last line has a rate', async () => {
    const lines = [buildUnpricedLine('Seer', 20), buildUnpricedLine('Prawn', 5), ICE];
    const { id } = await addWaitingBill({ lines, discount: 50_00 });
    expect(await setRate(id, 880)).toEqual([]);
    expect(await setRate(id, 400, 1)).toMatchObject([{ amount: toPaise(17_600 + 2000 + 150 - 50) }]);
  });

  test('prices all of its bills or none', async () => {
    const bills = [await addWaitingBill(), await addWaitingBill({ discount: 500_00 })];
    const rates = bills.map(({ id }) => ({ billId: id, lineIndex: 0, rate: 10_00 }));
    await expectViolation(fixture.books.write(setWaitingRates, rates), 'discountTooLarge');
    expect(await readWaitingBills()).toEqual(bills);
  });

  test('cannot make a second sale of one bill', async () => {
    const { id } = await addWaitingBill();
    await setRate(id, 880);
    await expectViolation(setRate(id, 880), 'notWaiting');
  });

  test('can be undone, which leaves the bill waiting and its payment standing', async () => {
    const bill = await addWaitingBill({}, 500);
    await setRate(bill.id, 88);
    await fixture.books.write(restoreWaitingBills, [bill], { reason: REASON });
    expect([await fixture.getBalance(customerId), await readWaitingBills()]).toEqual([-500, [bill]]);
  });
});

describe('money paid with a waiting bill', () => {
  test('is an ordinary payment at once', async () => {
    const oldSaleId = await fixture.addSale(customerId, '2026-04-01', 800);
    await addWaitingBill({}, 500);
    expect(await fixture.getOpenAmount(oldSaleId)).toBe(300);
    expect(await fixture.books.read(getDayTotals, YESTERDAY)).toMatchObject({ cashOffice: 500_00 });
  });

  test("does not change Quick pay's default place", async () => {
    await fixture.addPayment(customerId, YESTERDAY, 100, { place: 'field' });
    await addWaitingBill({}, 500);
    expect(await fixture.books.read(getPaymentContext, customerId, null)).toMatchObject({ lastPlace: 'field' });
  });

  test.each([
    ['keep', -500],
    ['void', 0],
  ] as const)('is asked about when the bill is dropped: "%s" leaves %d', async (decision, expectedBalance) => {
    const { id, paymentId } = await addWaitingBill({}, 500);
    await expectViolation(fixture.books.write(dropWaitingBill, id, { reason: REASON }), 'decisionRequired');
    await fixture.books.write(dropWaitingBill, id, { reason: REASON, decisions: { [Number(paymentId)]: decision } });
    expect(await fixture.getBalance(customerId)).toBe(expectedBalance);
  });

  test('is asked about when the bill moves to another customer', async () => {
    const otherId = await fixture.addCustomer('Tara');
    const bill = await addWaitingBill({}, 500);
    const request = { ...bill, customerId: otherId };
    await expectViolation(fixture.books.write(editWaitingBill, bill.id, request), 'decisionRequired');
    await fixture.books.write(editWaitingBill, bill.id, {
      ...request,
      decisions: { [Number(bill.paymentId)]: 'move' },
    });
    expect([await fixture.getBalance(customerId), await fixture.getBalance(otherId)]).toEqual([0, -500]);
  });

  test('is asked about when the resulting sale is voided', async () => {
    const [sale] = await setRate((await addWaitingBill({}, 500)).id, 880);
    await expectViolation(fixture.voidEntry(sale.id), 'decisionRequired');
  });

  test("counts once on the resulting sale's slip", async () => {
    const [sale] = await setRate((await addWaitingBill({}, 500)).id, 880);
    expect(await fixture.books.read(getSlip, sale.id)).toMatchObject({ oldBalance: -500_00, newBalance: 17_100_00 });
  });
});

describe('a bill with 500 paid that is priced after its day is closed', () => {
  let saleId: number, paymentId: number;

  beforeEach(async () => {
    const bill = await addWaitingBill({}, 500);
    await fixture.closeDate(YESTERDAY);
    [{ id: saleId }] = await setRate(bill.id, 880);
    paymentId = Number(bill.paymentId);
  });

  test("adds no weight to today's lot", async () => {
    const lot = selectLotTotal(await fixture.books.read(listLots, TODAY), { item: 'Seer', unit: 'kg' });
    expect(lot).toEqual({ quantityThousandths: 0, buyerCount: 0 });
  });

  test('asks about the payment when it is voided', async () => {
    await expectViolation(fixture.voidEntry(saleId), 'decisionRequired');
  });

  test("moves the payment to another customer, and leaves it in its own day's cash", async () => {
    const otherId = await fixture.addCustomer('Tara');
    const lines = await fixture.books.read(listSaleLines, saleId);
    await fixture.books.write(reopenDay, { date: YESTERDAY, reason: REASON });
    const request = { customerId: otherId, date: TODAY, lines, reason: REASON };
    await fixture.books.write(editSale, saleId, { ...request, decisions: { [paymentId]: 'move' } });
    expect(await fixture.getBalance(otherId)).toBe(17_100);
    expect(await fixture.books.read(getDayTotals, YESTERDAY)).toMatchObject({ cashOffice: 500_00 });
  });
});
