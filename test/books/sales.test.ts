import { saveBusiness } from '../../src/books/business/business';
import { raiseNextNumber } from '../../src/books/business/sequences';
import { getAccount } from '../../src/books/customers/account';
import { editCustomer } from '../../src/books/customers/customer-store';
import { recordCounterSale } from '../../src/books/sales/counter-sale';
import { buildSalesByItem } from '../../src/reports/builders/sales';
import { expectViolation } from '../support/expect-violation';
import { buildSale, TODAY } from '../support/test-books';
import { t } from '../support/translator';
import { type AccountFixture, createAccountFixture } from './account-fixture';

let fixture: AccountFixture;
let customerId: number;

beforeEach(async () => {
  fixture = await createAccountFixture({ business: { rounding: 10 } });
  customerId = fixture.customerId;
});

afterEach(() => fixture.expectConsistentBooks());

async function addAndGetSale(date = TODAY, rupees = 500) {
  return fixture.getEntry(await fixture.addSale(customerId, date, rupees));
}

describe('a new sale', () => {
  test('is rounded to the step in whole rupees', async () => {
    expect(await addAndGetSale(TODAY, 999)).toMatchObject({ amount: 1000_00, roundOff: 1_00 });
  });

  test("is due after the customer's credit days", async () => {
    fixture.clock.setTime('2026-04-01T04:30:00');
    expect(await addAndGetSale('2026-04-01')).toMatchObject({ dueDate: '2026-04-08' });
  });

  test('keeps an amount beyond 32 bits', async () => {
    expect(await addAndGetSale(TODAY, 30_000_000)).toMatchObject({ amount: 30_000_000_00 });
  });

  test('is saved above the credit limit', async () => {
    await fixture.books.write(editCustomer, customerId, { creditLimit: 100_00 });
    await addAndGetSale();
    expect(await fixture.getBalance(customerId)).toBe(500);
  });

  test('cannot be dated tomorrow', async () => {
    fixture.clock.setTime('2026-04-10T23:59:59');
    await expectViolation(addAndGetSale('2026-04-11'), 'futureDate', 'date');
  });

  test('can have the new date from local midnight', async () => {
    fixture.clock.setTime('2026-04-11T00:00:00');
    expect(await addAndGetSale('2026-04-11')).toMatchObject({ date: '2026-04-11' });
  });
});

describe('an existing sale', () => {
  let saleId: number;

  beforeEach(async () => {
    saleId = await fixture.addSale(customerId, '2026-03-01', 500);
  });

  test('keeps its rounding step after the setting changes', async () => {
    await fixture.books.write(saveBusiness, { rounding: 0 });
    await fixture.editSale(saleId, 985);
    expect(await fixture.getBalance(customerId)).toBe(990);
  });

  test("keeps its credit days after the customer's terms change", async () => {
    await fixture.books.write(editCustomer, customerId, { creditDays: 30 });
    await fixture.editSale(saleId, 500, { date: '2026-03-03' });
    expect(await fixture.getEntry(saleId)).toMatchObject({ dueDate: '2026-03-10' });
  });

  test("takes the new customer's credit days when it moves", async () => {
    await fixture.editSale(saleId, 500, { customerId: await fixture.addCustomer('Tara Hotel', { creditDays: 30 }) });
    expect(await fixture.getEntry(saleId)).toMatchObject({ dueDate: '2026-03-31' });
  });

  test('leaves its payment behind when it moves to another customer', async () => {
    const otherId = await fixture.addCustomer('Tara Hotel');
    await fixture.addPayment(customerId, '2026-03-02', 200);
    await fixture.editSale(saleId, 500, { customerId: otherId });
    expect(await Promise.all([customerId, otherId].map(fixture.getBalance))).toEqual([-200, 500]);
  });

  test('cannot be edited without a reason', async () => {
    await expectViolation(fixture.editSale(saleId, 600, { reason: ' ' }), 'reasonRequired', 'reason');
  });

  test('cannot be voided without a reason', async () => {
    await expectViolation(fixture.voidEntry(saleId, { reason: '' }), 'reasonRequired', 'reason');
  });

  test('cannot be voided twice', async () => {
    await fixture.voidEntry(saleId);
    await expectViolation(fixture.voidEntry(saleId), 'alreadyVoid');
  });
});

test("a vendor who pays yesterday's bill with each morning's is never overdue", async () => {
  await fixture.books.write(editCustomer, customerId, { creditDays: 1 });
  await fixture.addSale(customerId, '2026-04-05', 500);
  for (const date of ['2026-04-06', '2026-04-07', '2026-04-08', '2026-04-09', TODAY]) {
    await fixture.books.write(recordCounterSale, buildSale(customerId, date, 500), { method: 'cash', amount: 500_00 });
  }
  expect(await fixture.books.read(getAccount, customerId)).toMatchObject({
    balance: 500_00,
    overdueAmount: 0,
    oldestDueDate: '2026-04-11',
  });
});

test('a lump sum counts as its fish, and stays out of its average rate', async () => {
  await fixture.addSale(customerId, TODAY, 200);
  await fixture.addSale(customerId, TODAY, 0, { lines: [{ item: 'Sardine', unit: 'kg', amount: 5000_00 }] });
  const report = await fixture.books.read(buildSalesByItem, t, { from: TODAY, to: TODAY });
  const values = report.tables[0].rows.map(({ cells }) => cells.map((cell) => cell?.value));
  expect(values).toEqual([['Sardine', { thousandths: 1000, unit: 'kg' }, 200_00, 5200_00]]);
});

describe('numbers', () => {
  test('bills and receipts have separate consecutive numbers', async () => {
    const firstSale = await addAndGetSale();
    const payment = await fixture.getEntry(await fixture.addPayment(customerId, TODAY, 100));
    const secondSale = await addAndGetSale();
    expect([firstSale.number, payment.number, secondSale.number]).toEqual(['1', '1', '2']);
  });

  test('a void keeps its number, which is not reused', async () => {
    const { id } = await addAndGetSale();
    await fixture.voidEntry(id);
    expect([(await fixture.getEntry(id)).number, (await addAndGetSale()).number]).toEqual(['1', '2']);
  });

  test('the next number can be raised', async () => {
    await fixture.books.write(raiseNextNumber, 'bill', 5000);
    expect(await addAndGetSale()).toMatchObject({ number: '5000' });
  });

  test('the next number cannot be lowered', async () => {
    await addAndGetSale();
    await expectViolation(fixture.books.write(raiseNextNumber, 'bill', 1), 'outOfRange');
  });
});

describe('the currency', () => {
  test('sets the size of the rounding step in minor units', async () => {
    await fixture.books.write(saveBusiness, { currencyCode: 'KWD' });
    expect(await addAndGetSale()).toMatchObject({ roundingStep: 10_000 });
  });

  test('cannot change its decimals once a sale is stored', async () => {
    await addAndGetSale();
    await expectViolation(fixture.books.write(saveBusiness, { currencyCode: 'KWD' }), 'currencyDecimalsDiffer');
  });

  test('cannot change its decimals once a credit limit is stored', async () => {
    await fixture.books.write(editCustomer, customerId, { creditLimit: 100_00 });
    await expectViolation(fixture.books.write(saveBusiness, { currencyCode: 'JPY' }), 'currencyDecimalsDiffer');
  });

  test('changes to one with the same decimals without converting amounts', async () => {
    await addAndGetSale();
    await fixture.books.write(saveBusiness, { currencyCode: 'LKR' });
    expect(await fixture.getBalance(customerId)).toBe(500);
  });
});
