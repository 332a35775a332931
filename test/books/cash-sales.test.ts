import { recordReturn } from '../../src/books/adjustments/record-return';
import { listAccountAging } from '../../src/books/aging/account-aging';
import { reconcileTransfer } from '../../src/books/bank/transfer-commands';
import { getDayTotals } from '../../src/books/closing/day-totals';
import { undoEntries } from '../../src/books/corrections/void-entry';
import { listCustomers } from '../../src/books/customers/customer-list';
import { getCustomer } from '../../src/books/customers/customer-store';
import { getBooksSummary } from '../../src/books/dump/books-summary';
import { getHomeSummary } from '../../src/books/home/home-summary';
import { recordCashSale } from '../../src/books/sales/counter-sale';
import { editSale } from '../../src/books/sales/sale-commands';
import { CASH_ACCOUNT_ID } from '../../src/domain/cash-sale';
import type { Payment, Sale } from '../../src/domain/entry';
import { expectViolation } from '../support/expect-violation';
import { TODAY } from '../support/test-books';
import { type AccountFixture, createAccountFixture, REASON } from './account-fixture';

let fixture: AccountFixture;
let sale: Sale, payment: Payment;

function buildCashSale(kilograms: number, date = TODAY) {
  const line = { item: 'Sardine', unit: 'kg', quantityThousandths: kilograms * 1000, rate: 100_00 } as const;
  return { customerId: CASH_ACCOUNT_ID, date, lines: [line] };
}

beforeEach(async () => {
  fixture = await createAccountFixture();
  [sale, payment] = (await fixture.books.write(recordCashSale, buildCashSale(5), 'cash')).entries;
});

afterEach(() => fixture.expectConsistentBooks());

function editCashSale(changes: object) {
  return fixture.books.write(editSale, sale.id, { ...buildCashSale(5), reason: REASON, ...changes });
}

function returnTwoKilograms(overrides = {}) {
  const request = { saleId: sale.id, date: TODAY, lineIndex: 0, quantityThousandths: 2000, ...overrides };
  return fixture.books.write(recordReturn, request);
}

const readDayTotals = (date = TODAY) => fixture.books.read(getDayTotals, date);

test("a cash sale counts in sales and the day's money", async () => {
  await fixture.books.write(recordCashSale, buildCashSale(3), 'transfer');
  expect(await fixture.books.read(getHomeSummary)).toMatchObject({ sales: 800_00, billCount: 2, outstanding: 0 });
  expect(await readDayTotals()).toMatchObject({ cashOffice: 500_00, transferOffice: 300_00 });
});

test('it adds nobody to Customers, Collect or aging', async () => {
  expect(await fixture.books.read(listCustomers)).toMatchObject([{ id: fixture.customerId }]);
  expect(await fixture.books.read(getBooksSummary)).toMatchObject({ customerCount: 1 });
  expect(await fixture.books.read(listAccountAging, TODAY)).toEqual([]);
});

test('the next customer gets the next id and number', async () => {
  const customer = await fixture.books.read(getCustomer, await fixture.addCustomer('Tara'));
  expect(customer).toMatchObject({ id: 2, customerNumber: 2 });
});

describe('its payment', () => {
  test.each([3, 8])('follows an edit to %d kg', async (kilograms) => {
    await editCashSale(buildCashSale(kilograms));
    expect(await fixture.getEntry(payment.id)).toMatchObject({ amount: -kilograms * 100_00, openAmount: 0 });
  });

  test('follows a change of date', async () => {
    await editCashSale({ date: '2026-04-09' });
    expect([(await readDayTotals('2026-04-09')).cashOffice, (await readDayTotals()).cashOffice]).toEqual([500_00, 0]);
  });

  test('can change to UPI', async () => {
    await editCashSale({ cashMethod: 'transfer' });
    expect(await readDayTotals()).toMatchObject({ cashOffice: 0, transferOffice: 500_00 });
  });

  test("loses the bank's confirmation when its amount changes", async () => {
    await editCashSale({ cashMethod: 'transfer' });
    await fixture.books.write(reconcileTransfer, { paymentId: payment.id });
    await editCashSale(buildCashSale(3));
    expect(await fixture.getEntry(payment.id)).toMatchObject({ method: 'transfer', confirmedOn: null });
  });

  test('is voided with the bill', async () => {
    await fixture.voidEntry(sale.id);
    expect(await fixture.getEntry(payment.id)).toMatchObject({ voidReason: REASON });
  });

  test('cannot be voided alone', async () => {
    await expectViolation(fixture.voidEntry(payment.id), 'cashSaleOnly');
  });

  test('cannot be edited alone', async () => {
    await expectViolation(fixture.editPayment(payment.id, 400), 'cashSaleOnly');
  });

  test('is undone with the bill', async () => {
    await fixture.books.write(undoEntries, [sale.id, payment.id], { reason: REASON });
    expect(await readDayTotals()).toMatchObject({ cashOffice: 0 });
  });
});

describe('a return', () => {
  test('is refunded the way the bill was paid', async () => {
    await returnTwoKilograms();
    expect(await readDayTotals()).toMatchObject({ cashOffice: 500_00, cashRefunds: 200_00 });
  });

  test('can be refunded the other way', async () => {
    await returnTwoKilograms({ refundMethod: 'transfer' });
    expect(await readDayTotals()).toMatchObject({ cashOffice: 500_00, cashRefunds: 0 });
  });

  test('needs an open day, because money leaves the drawer', async () => {
    await fixture.closeDate(TODAY);
    await expectViolation(returnTwoKilograms(), 'dayClosed');
  });

  test('takes its refund with it when it is voided', async () => {
    await fixture.voidEntry(await returnTwoKilograms());
    expect(await readDayTotals()).toMatchObject({ cashOffice: 500_00, cashRefunds: 0 });
  });

  test('and its refund go when the bill is voided', async () => {
    await returnTwoKilograms();
    await fixture.voidEntry(sale.id);
    expect(await readDayTotals()).toMatchObject({ cashOffice: 0, cashRefunds: 0 });
  });

  test.each([
    ['keep', 200_00],
    ['void', 0],
  ])('that the owner chooses to %s in an edit leaves refunds of %d', async (decision, cashRefunds) => {
    const returnId = await returnTwoKilograms();
    await editCashSale({ ...buildCashSale(4), decisions: { [returnId]: decision } });
    expect(await readDayTotals()).toMatchObject({ cashOffice: 400_00, cashRefunds });
  });
});

test.each<[string, () => Promise<unknown>]>([
  ['an unpaid bill', () => fixture.addSale(CASH_ACCOUNT_ID, TODAY, 100)],
  ['a payment without a bill', () => fixture.addPayment(CASH_ACCOUNT_ID, TODAY, 100)],
  ['a dispute', () => fixture.addDispute(sale.id)],
  ['a move to a customer', () => editCashSale({ customerId: fixture.customerId })],
])('the cash account refuses %s', async (_name, runCommand) => {
  await expectViolation(runCommand(), 'cashSaleOnly');
});
