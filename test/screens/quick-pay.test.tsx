import { act, fireEvent, screen } from '@testing-library/react-native';
import { recordAdjustment } from '../../src/books/adjustments/adjustment-commands';
import { setOpeningBalance } from '../../src/books/adjustments/opening-balance';
import { saveBusiness } from '../../src/books/business/business';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { restartApp } from '../support/restart-app';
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

async function chooseBill(name: RegExp) {
  await pressControl('Choose');
  await pressControl(name, 'checkbox');
  await pressControl('Done');
}

test('the amount starts as what is overdue', async () => {
  await openQuickPay();
  expect(await screen.findByLabelText('Amount received')).toHaveDisplayValue('5,000');
});

test('choosing a bill sets the suggested amount and pays that bill', async () => {
  await openQuickPay();
  await chooseBill(/Bill 2/);
  await savePayment();
  expect(await getOpenAmounts()).toEqual([5000, 0]);
});

test('the first digit replaces the amount suggested by a chosen bill', async () => {
  await openQuickPay();
  await chooseBill(/Bill 2/);
  await pressControl('9');
  expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('9');
});

test('choosing a bill leaves a typed amount alone', async () => {
  await openQuickPay();
  await fillField('Amount received', '1000');
  await chooseBill(/Bill 2/);
  await savePayment();
  expect(await getOpenAmounts()).toEqual([4700, 0]);
});

test('choosing a bill leaves a typed amount alone when it equals the suggested one', async () => {
  await openQuickPay();
  for (const key of '5000') await pressControl(key);
  await chooseBill(/Bill 2/);
  await savePayment();
  expect(await getOpenAmounts()).toEqual([700, 0]);
});

test('a smaller amount typed after choosing a bill can have its rest waived', async () => {
  await openQuickPay();
  await chooseBill(/Bill 2/);
  await fillField('Amount received', '680');
  await pressControl(/Waive the rest: ₹20/, 'checkbox');
  await savePayment();
  expect(await getOpenAmounts()).toEqual([5000, 0]);
});

test('deleting every digit does not bring the suggestion back', async () => {
  await openQuickPay();
  for (let count = 0; count < 4; count++) await pressControl('Delete last digit');
  expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('');
});

test.each([
  [/With today’s/, '5,379.50'],
  [/Everything/, '6,079.50'],
])('the chip %s fills in %s', async (name, expected) => {
  await fixture.addSale(customerId, '2026-04-03', 379.5);
  await openQuickPay();
  await pressControl(name, 'radio');
  expect(screen.getByLabelText('Amount received')).toHaveDisplayValue(expected);
});

test('the amount starts blank when nothing is due', async () => {
  await fixture.addPayment(customerId, TODAY, 5000);
  await openQuickPay();
  expect(await screen.findByLabelText('Amount received')).toHaveDisplayValue('');
});

test('a payment above what is owed shows the advance', async () => {
  await openQuickPay();
  await fillField('Amount received', '20000');
  expect(screen.getByRole('status', { name: /Advance will be/ })).toHaveTextContent(/₹14,300$/);
});

test('a closed day is reported before anything is typed', async () => {
  await fixture.closeDate(TODAY);
  await openQuickPay();
  expect(await screen.findByText('10 Apr 2026 is closed.')).toBeOnTheScreen();
});

test('a payment dated before the opening balance is saved once the owner says that it is not counted', async () => {
  customerId = await fixture.addCustomer('Tara');
  await fixture.books.write(setOpeningBalance, { customerId, date: TODAY, amount: toPaise(8000) });
  await openQuickPay();
  await fillField('Amount received', '500');
  await pressControl('Date: Today');
  await pressControl('Yesterday', 'radio');
  await pressControl('Save payment');
  await pressControl('No, add it', 'radio');
  await pressControl('Continue');
  expect(await fixture.getBalance(customerId)).toBe(7500);
});

describe('for someone who last paid by UPI', () => {
  beforeEach(async () => {
    await fixture.books.write(saveBusiness, { upiId: 'example@bank' });
    await fixture.addPayment(customerId, TODAY, 100, { method: 'transfer' });
    await openQuickPay();
    await screen.findByLabelText('UPI QR code');
  });

  test("the QR code has the keypad's place", () => {
    expect(screen.queryByLabelText('Delete last digit')).toBeNull();
  });

  test('the QR code is one tap away after typing an amount', async () => {
    await act(async () => fireEvent(screen.getByLabelText('Amount received'), 'focus'));
    await pressControl('9');
    await pressControl('Show QR code');
    expect(screen.getByText('₹9')).toBeOnTheScreen();
  });
});

describe('a half-entered cheque, after the process has ended', () => {
  beforeEach(async () => {
    await openQuickPay();
    await fillField('Amount received', '680');
    await pressControl('Cheque', 'radio');
    await fillField('Cheque number', '004417');
    await chooseBill(/Bill 2/);
    await pressControl(/Waive the rest/, 'checkbox');
    await restartApp(phone);
    await screen.findByDisplayValue('004417');
    await savePayment();
  });

  test('is saved with its amount, bill and waiver', async () => {
    expect(await getOpenAmounts()).toEqual([5000, 0]);
  });

  test('does not come back once it is saved', async () => {
    await restartApp(phone);
    await screen.findByText('Total outstanding');
    expect(screen.queryByText('Save payment')).toBeNull();
  });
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
  await chooseBill(/Bill 2/);
  await pressControl('Customer: Neela');
  await pressControl(/Tara/);
  await pressControl('Save changes');
  await pressControl('Confirm changes');
  expect(await fixture.getBalance(otherId)).toBe(-700);
});
