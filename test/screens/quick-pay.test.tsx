import { screen } from '@testing-library/react-native';
import { recordAdjustment } from '../../src/books/adjustments/adjustment-commands';
import { saveBusiness } from '../../src/books/business/business';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { type TestBooks, TODAY, toPaise } from '../support/test-books';
import { createTestPhone, openPhoneBooks, type TestPhone } from '../support/test-phone';

let phone: TestPhone, fixture: TestBooks;
let customerId: number, saleIds: number[];

beforeEach(async () => {
  phone = createTestPhone();
  fixture = await openPhoneBooks(phone);
  customerId = await fixture.addCustomer('Neela');
  saleIds = [await fixture.addSale(customerId, '2026-03-01', 5000), await fixture.addSale(customerId, TODAY, 700)];
});

async function openQuickPay() {
  await renderApp(phone).navigateTo('Ledger', { customerId });
  await pressControl('Receive payment');
}

const getOpenAmounts = () => Promise.all(saleIds.map(fixture.getOpenAmount));

async function savePayment() {
  await pressControl('Save payment');
  await screen.findByText(/Receipt \d+ saved/);
}

test('the amount starts as what is overdue', async () => {
  await openQuickPay();
  expect(await screen.findByLabelText('Amount received')).toHaveDisplayValue('5,000');
});

test('choosing a bill sets the suggested amount and pays that bill', async () => {
  await openQuickPay();
  await pressControl('Choose');
  await pressControl(/Bill 2/, 'checkbox');
  await pressControl('Done');
  await savePayment();
  expect(await getOpenAmounts()).toEqual([5000, 0]);
});

test('the first digit replaces the amount suggested by a chosen bill', async () => {
  await openQuickPay();
  await pressControl('Choose');
  await pressControl(/Bill 2/, 'checkbox');
  await pressControl('Done');
  await pressControl('9');
  expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('9');
});

test('choosing a bill leaves a typed amount alone', async () => {
  await openQuickPay();
  await fillField('Amount received', '1000');
  await pressControl('Choose');
  await pressControl(/Bill 2/, 'checkbox');
  await pressControl('Done');
  await savePayment();
  expect(await getOpenAmounts()).toEqual([4700, 0]);
});

test('waiving the rest settles the bill', async () => {
  await openQuickPay();
  await fillField('Amount received', '4950');
  await pressControl(/Waive the rest: ₹50/, 'checkbox');
  await savePayment();
  expect(await getOpenAmounts()).toEqual([0, 700]);
});

test('changing the amount withdraws the waiver', async () => {
  await openQuickPay();
  await fillField('Amount received', '4950');
  await pressControl(/Waive the rest/, 'checkbox');
  await fillField('Amount received', '4000');
  await savePayment();
  expect(await getOpenAmounts()).toEqual([1000, 700]);
});

test('a payment after a write-off recovers it by default', async () => {
  await fixture.books.write(recordAdjustment, { kind: 'writeOff', customerId, date: TODAY, amount: toPaise(5700) });
  await openQuickPay();
  await fillField('Amount received', '800');
  expect(screen.getByRole('checkbox', { name: /Recover ₹800/ })).toBeChecked();
  await savePayment();
  expect(await fixture.getBalance(customerId)).toBe(0);
});

test('a cheque needs its number', async () => {
  await openQuickPay();
  await pressControl('Cheque', 'radio');
  await pressControl('Save payment');
  expect(await screen.findByText('Type the cheque number.')).toBeOnTheScreen();
});

test.each([
  ['Cheque', 'Cheque number', '004417', { method: 'cheque', chequeNumber: '004417' }],
  ['UPI / transfer', 'Reference', 'utr77', { method: 'transfer', transferReference: 'UTR77' }],
] as const)('%s: a reused reference gets a warning', async (method, label, text, earlierPayment) => {
  await fixture.addPayment(await fixture.addCustomer('Tara'), '2026-04-01', 900, earlierPayment);
  await openQuickPay();
  await pressControl(method, 'radio');
  await fillField(label, text);
  expect(await screen.findByText('Used before: Tara, ₹900, 1 Apr 2026.')).toBeOnTheScreen();
});

describe('after 1,50,000 in cash today', () => {
  beforeEach(() => fixture.addPayment(customerId, TODAY, 150_000));

  test('the warning starts at exactly 2,00,000', async () => {
    await openQuickPay();
    await fillField('Amount received', '50000');
    await screen.findByText(/That makes ₹2,00,000 in cash/);
    await fillField('Amount received', '49999.99');
    expect(screen.queryByText(/Tax law/)).toBeNull();
  });

  test('another currency has no warning', async () => {
    await fixture.books.write(saveBusiness, { currencyCode: 'LKR' });
    await openQuickPay();
    await fillField('Amount received', '250000');
    expect(screen.queryByText(/Tax law/)).toBeNull();
  });
});

test('lowering a payment asks about its waiver', async () => {
  const entryId = await fixture.addPayment(customerId, TODAY, 4950, { waivedAmount: toPaise(50) });
  await renderApp(phone).navigateTo('EditPayment', { entryId });
  await fillField('Amount received', '4000');
  await pressControl('Save changes');
  await pressControl('Void', 'radio');
  await pressControl('Confirm changes');
  expect(await getOpenAmounts()).toEqual([1000, 700]);
});

test('moving a payment to another customer drops the bills chosen for it', async () => {
  const otherId = await fixture.addCustomer('Tara');
  const entryId = await fixture.addPayment(customerId, TODAY, 700);
  await renderApp(phone).navigateTo('EditPayment', { entryId });
  await pressControl('Choose');
  await pressControl(/Bill 2/, 'checkbox');
  await pressControl('Done');
  await pressControl('Customer: Neela');
  await pressControl(/Tara/);
  await pressControl('Save changes');
  await pressControl('Confirm changes');
  expect(await fixture.getBalance(otherId)).toBe(-700);
});
