import { screen } from '@testing-library/react-native';
import { setOpeningBalance } from '../../src/books/adjustments/opening-balance';
import { raiseDispute } from '../../src/books/disputes/dispute-commands';
import { createOfficeApp } from '../office/office-app';
import { fillField, pressControl } from '../support/render-app';
import { TODAY } from '../support/test-books';

let app: Awaited<ReturnType<typeof createOfficeApp>>;
let customerId: number, saleId: number;

beforeEach(async () => {
  app = await createOfficeApp();
  customerId = app.customerId;
  saleId = await app.addSale(customerId, TODAY, 1000);
});

/** Returns the row that says what balance a correction leaves. */
function findBalanceRow(label: string) {
  return screen.findByRole('status', { name: new RegExp(label) });
}

describe('editing a payment', () => {
  let entryId: number;

  beforeEach(async () => {
    entryId = await app.addPayment(customerId, TODAY, 950, { waivedAmount: 50_00 });
  });

  async function moveToHotel() {
    const hotelId = await app.addCustomer('Tara Hotel');
    await app.addSale(hotelId, TODAY, 5000);
    await app.openRoute('EditPayment', { entryId });
    await pressControl(/^Customer: /);
    await pressControl(/Tara Hotel/);
    await pressControl('Save changes');
    return hotelId;
  }

  test('a move stores the balance that it showed', async () => {
    const hotelId = await moveToHotel();
    await pressControl('Void', 'radio');
    await screen.findByText('₹4,050');
    await pressControl('Confirm changes');
    expect(await app.getBalance(hotelId)).toBe(4050);
  });

  test('a move cannot be confirmed while its question is open', async () => {
    await moveToHotel();
    expect(await screen.findByRole('button', { name: 'Confirm changes' })).toBeDisabled();
  });

  test('the reason is suggested from what changed', async () => {
    await moveToHotel();
    expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('Wrong customer');
  });

  test('Save with no change leaves without a question', async () => {
    await app.openRoute('EditPayment', { entryId });
    await pressControl('Save changes');
    expect(screen.queryByText(/Edit receipt|Check the changes/)).toBeNull();
  });

  test('an invalid amount is reported on the form, before any review', async () => {
    await app.openRoute('EditPayment', { entryId });
    await fillField('Amount received', '0');
    await pressControl('Save changes');
    expect(screen.getByText('This must be more than 0.')).toBeOnTheScreen();
  });

  test('closing the review keeps what was typed', async () => {
    await app.openRoute('EditPayment', { entryId });
    await fillField('Amount received', '900');
    await pressControl('Save changes');
    await pressControl('Close');
    expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('900');
  });
});

describe('voiding a bill that had 500 paid now', () => {
  beforeEach(async () => {
    await app.addPayment(customerId, TODAY, 500, { paidWithSaleId: saleId });
    await app.openRoute('Entry', { entryId: saleId });
    await pressControl('Void');
  });

  test('names the payment and its amount', async () => {
    expect(await screen.findByText('Receipt 1 · Cash · ₹500 · 10 Apr 2026')).toBeOnTheScreen();
  });

  test('shows the advance that keeping the payment leaves', async () => {
    await pressControl('Yes, keep it', 'radio');
    expect(await findBalanceRow('will have an advance')).toHaveTextContent(/₹500$/);
  });

  test('can void the payment too', async () => {
    await pressControl('No, void it too', 'radio');
    await pressControl('Entered twice', 'radio');
    await pressControl('Void');
    expect(await app.getBalance(customerId)).toBe(0);
  });
});

test('a changed opening balance stores the balance that its review showed', async () => {
  const hotelId = await app.addCustomer('Tara Hotel');
  await app.books.write(setOpeningBalance, { customerId: hotelId, date: TODAY, amount: 8000_00 });
  await app.addPayment(hotelId, TODAY, 500);
  await app.openRoute('CustomerForm', { customerId: hotelId });
  await fillField('Opening balance', '800');
  await pressControl('Save customer');
  expect(await findBalanceRow('will owe')).toHaveTextContent(/₹300$/);
  await pressControl('Confirm changes');
  expect(await app.getBalance(hotelId)).toBe(300);
});

test('a bounce shows the bill that reopens', async () => {
  await app.openRoute('Entry', { entryId: await app.addCheque(customerId, TODAY, 1000) });
  await pressControl('Mark bounced');
  expect(await screen.findByText('Reopens with ₹1,000 to pay')).toBeOnTheScreen();
});

test('a return from a discounted bill shows the balance that its share leaves', async () => {
  await app.openRoute('Entry', { entryId: await app.addSale(customerId, TODAY, 1000, { discount: 200_00 }) });
  await pressControl(/^Return/);
  await fillField('Quantity', '0.8');
  expect(await findBalanceRow('will owe')).toHaveTextContent(/Now ₹1,800₹1,160$/);
});

describe('accepting a dispute on a transfer of 1,000', () => {
  beforeEach(async () => {
    const entryId = await app.addPayment(customerId, TODAY, 1000, { method: 'transfer' });
    await app.books.write(raiseDispute, { entryId, reason: 'Not in the bank' });
    await app.openRoute('Entry', { entryId });
    await pressControl('Decide the dispute');
    await fillField('Amount', '1000');
  });

  test('requires a direction', async () => {
    await pressControl('Accept dispute');
    expect(screen.getByText('Choose whether the customer owes less or more.')).toBeOnTheScreen();
  });

  test('shows the resulting balance', async () => {
    await pressControl('Owes more', 'radio');
    expect(await findBalanceRow('will owe')).toHaveTextContent(/₹1,000$/);
  });
});
