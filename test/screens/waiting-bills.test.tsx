import { screen, within } from '@testing-library/react-native';
import { setOpeningBalance } from '../../src/books/adjustments/opening-balance';
import { countWaitingBills, listWaitingBills } from '../../src/books/sales/waiting-bills';
import { recordWaitingBill } from '../../src/books/sales/waiting-commands';
import type { UnpricedLine } from '../../src/domain/waiting-bill';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { restartApp } from '../support/restart-app';
import { buildUnpricedLine, type TestBooks, TODAY } from '../support/test-books';
import { createTestPhone, openPhoneBooks, type TestPhone } from '../support/test-phone';

let phone: TestPhone, fixture: TestBooks;
let hotelId: number, vendorId: number;

beforeEach(async () => {
  phone = createTestPhone();
  fixture = await openPhoneBooks(phone);
  hotelId = await fixture.addCustomer('Hotel Sea Queen');
  vendorId = await fixture.addCustomer('Lakshmi');
});

async function addWaitingBill(customerId: number, ...lines: UnpricedLine[]) {
  return (await fixture.books.write(recordWaitingBill, { customerId, date: TODAY, lines }, null)).bill.id;
}

const readBalances = () => Promise.all([hotelId, vendorId].map(fixture.getBalance));

describe('"Rate later" on the sale form', () => {
  beforeEach(async () => {
    await fixture.addSale(vendorId, TODAY, 200);
    await renderApp(phone).navigateTo('CustomerPicker', { target: 'NewSale' });
    await pressControl(/Hotel Sea Queen/);
    await pressControl('Sardine', 'radio');
    await fillField('Quantity', '20');
    await pressControl('Rate later', 'radio');
    await pressControl('Paid now');
    await fillField('Paid now', '500');
    await pressControl('Save sale');
    await screen.findByText('Saved, rate to follow');
  });

  test('saves a waiting bill and its payment', async () => {
    expect(await fixture.books.read(listWaitingBills)).toMatchObject([{ lines: [buildUnpricedLine('Sardine', 20)] }]);
    expect(await fixture.getBalance(hotelId)).toBe(-500);
  });

  test('is undone with its payment', async () => {
    await pressControl('Undo');
    await screen.findByText('Bill undone');
    expect([await fixture.books.read(countWaitingBills), await fixture.getBalance(hotelId)]).toEqual([0, 0]);
  });
});

describe('Set rates', () => {
  beforeEach(async () => {
    await addWaitingBill(hotelId, buildUnpricedLine('Seer', 29.5));
    await addWaitingBill(vendorId, buildUnpricedLine('Seer', 12));
    await addWaitingBill(
      await fixture.addCustomer('Neela'),
      buildUnpricedLine('Seer', 15),
      buildUnpricedLine('Prawn', 4),
    );
    await renderApp(phone).navigateTo('SetRates');
  });

  test('prices a lot with one rate for all and one that differs', async () => {
    for (const key of ['8', '8', '0', 'Next field', '9', '5', '0']) await pressControl(key);
    expect(screen.getByText('₹38,585')).toBeOnTheScreen();
    await pressControl('Save 2 bills');
    expect(await screen.findByText('2 bills saved · ₹38,585')).toBeOnTheScreen();
    expect(await screen.findByText('1 bill is waiting')).toBeOnTheScreen();
    expect(await readBalances()).toEqual([29.5 * 950, 12 * 880]);
  });

  test("keeps one fish's rates while another's are typed, and saves both", async () => {
    await fillField('Rate for all', '880');
    await pressControl('Prawn · 1', 'radio');
    await fillField('Rate for all', '400');
    await pressControl('Save 3 bills');
    expect(await screen.findByText('Every bill has its rates.')).toBeOnTheScreen();
  });

  test('leaves a row without a rate waiting', async () => {
    await fillField('Rate for Lakshmi', '820');
    await pressControl('Save 1 bill');
    expect(await readBalances()).toEqual([0, 12 * 820]);
  });

  test('shows a bad rate beside its field, and keeps the others', async () => {
    await fillField('Rate for all', '880');
    await fillField('Rate for Lakshmi', '0');
    await pressControl('Save rates');
    expect(await screen.findByText('This must be more than 0.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rate for all')).toHaveDisplayValue('880');
    expect(await readBalances()).toEqual([0, 0]);
  });

  test('is undone in one tap', async () => {
    const bills = await fixture.books.read(listWaitingBills);
    await fillField('Rate for all', '88');
    await pressControl('Save 2 bills');
    await pressControl('Undo');
    await screen.findByText('Rates undone');
    expect([await readBalances(), await fixture.books.read(listWaitingBills)]).toEqual([[0, 0], bills]);
  });

  test('confirms a rate that is saved again after Undo', async () => {
    await fillField('Rate for Neela', '88');
    await pressControl('Save rates');
    await pressControl('Undo');
    await screen.findByText('Rates undone');
    await fillField('Rate for Neela', '880');
    await pressControl('Save rates');
    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('brings typed rates back after the process ends', async () => {
    await fillField('Rate for Lakshmi', '820');
    await restartApp(phone);
    expect(await screen.findByLabelText('Rate for Lakshmi')).toHaveDisplayValue('820');
  });

  test('opens a bill, which becomes a sale when its rate is typed in the form', async () => {
    await pressControl(/^Lakshmi/);
    await pressControl('Change or set the rate');
    await pressControl('12 kg, rate to follow');
    await fillField('Rate', '820');
    await pressControl('Save changes');
    expect(await screen.findByText('Bill 1 saved · ₹9,840')).toBeOnTheScreen();
  });

  test('drops a bill with a reason', async () => {
    await pressControl(/^Lakshmi/);
    await pressControl('Drop');
    await pressControl('Entered twice', 'radio');
    await pressControl('Drop the bill');
    expect(await screen.findByText('2 bills are waiting')).toBeOnTheScreen();
  });
});

test('a lot is saved after one answer about each opening balance that it precedes, by name', async () => {
  for (const customerId of [hotelId, vendorId]) {
    const request = { customerId, date: '2026-04-09', lines: [buildUnpricedLine('Seer', 1)] };
    await fixture.books.write(setOpeningBalance, { customerId, date: TODAY, amount: 100_00 });
    await fixture.books.write(recordWaitingBill, request, null);
  }
  await renderApp(phone).navigateTo('SetRates');
  await fillField('Rate for all', '800');
  await pressControl('Save 2 bills');
  for (const name of ['Hotel Sea Queen', 'Lakshmi']) {
    expect(await within(await screen.findByLabelText('Before this is saved')).findByText(name)).toBeOnTheScreen();
    await pressControl('No, add it', 'radio');
    await pressControl('Continue');
  }
  expect(await readBalances()).toEqual([900, 900]);
});
