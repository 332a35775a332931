import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { editCustomer } from '../../src/books/customers/customer-store';
import { getEntry } from '../../src/books/entries/entry-queries';
import { recordCounterSale } from '../../src/books/sales/counter-sale';
import { listSaleLines } from '../../src/books/sales/sale-lines';
import { fillField, pressControl, pressHardwareBack, renderApp } from '../support/render-app';
import { buildSale, type TestBooks, TODAY, toPaise } from '../support/test-books';
import { createTestPhone, openPhoneBooks, type TestPhone } from '../support/test-phone';

const OPENING_RUPEES = 200;
let phone: TestPhone, fixture: TestBooks;
let customerId: number, firstSaleId: number;

beforeEach(async () => {
  phone = createTestPhone();
  fixture = await openPhoneBooks(phone);
  customerId = await fixture.addCustomer('Neela');
  firstSaleId = await fixture.addSale(customerId, '2026-04-09', OPENING_RUPEES);
});

async function startSale(quantity: string) {
  await renderApp(phone).navigateTo('CustomerPicker', { target: 'NewSale' });
  await pressControl(/Neela/);
  await pressControl('Sardine', 'radio');
  await fillField('Quantity', quantity);
}

async function saveSale() {
  await pressControl('Save sale');
  await screen.findByText(/Bill \d+ saved/);
}

const getBalanceChange = async () => (await fixture.getBalance(customerId)) - OPENING_RUPEES;

test('a fish chip fills in the last rate with its age', async () => {
  await startSale('2');
  expect(screen.getByLabelText('Rate')).toHaveDisplayValue('200');
  expect(screen.getByText('Rate · yesterday')).toBeOnTheScreen();
});

test('the keypad types weighings, and its first digit replaces the last rate', async () => {
  await startSale('');
  for (const key of ['3', 'Times', '5', 'Plus', '1', 'Next field', '5', '0']) await pressControl(key);
  await saveSale();
  expect(await getBalanceChange()).toBe(16 * 50);
});

test('a weighing that ends in + continues after a visit to another field', async () => {
  await startSale('');
  for (const key of ['3', 'Plus', 'Next field', 'Next field', '5']) await pressControl(key);
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('3+5');
});

test('a hidden keypad returns when an amount field gets focus', async () => {
  await startSale('2');
  await pressControl('Hide keypad');
  expect(screen.queryByRole('button', { name: '7' })).toBeNull();
  fireEvent(screen.getByLabelText('Rate'), 'focus');
  await pressControl('7');
  expect(screen.getByLabelText('Rate')).toHaveDisplayValue('7');
});

test('the operator keys are disabled outside the quantity', async () => {
  await startSale('2');
  await pressControl('Next field');
  expect(screen.getByRole('button', { name: 'Plus' })).toBeDisabled();
});

test('a field gives up native focus when the keypad moves on, so that a tap can activate it again', async () => {
  await startSale('2');
  const blurInput = jest.spyOn(TextInput.prototype, 'blur').mockClear();
  await pressControl('Next field');
  expect(blurInput.mock.contexts.map((input) => input.props['aria-label'])).toEqual(['Quantity']);
});

test.each([
  ['Today', '2026-04-11'],
  ['Yesterday', '2026-04-09'],
])('a form dated "%s" and left open overnight is saved on %s', async (dateLabel, expectedDate) => {
  await startSale('2');
  await pressControl('Date: Today');
  await pressControl(dateLabel, 'radio');
  phone.clock.setTime('2026-04-11T04:00:00');
  await act(async () => phone.lifecycle.emitState('active'));
  await saveSale();
  expect(await fixture.books.read(getEntry, firstSaleId + 1)).toMatchObject({ date: expectedDate });
});

test('ice is an amount-only line', async () => {
  await startSale('2');
  await pressControl('Add line');
  await pressControl('Choose fish');
  await fillField('Fish name', 'Ice');
  await act(async () => fireEvent(screen.getByLabelText('Fish name'), 'submitEditing'));
  await fillField('Amount', '60');
  await saveSale();
  expect(await fixture.books.read(listSaleLines, firstSaleId + 1)).toMatchObject([
    { item: 'Sardine', amount: toPaise(400) },
    { item: 'preset:ice', unit: null, amount: toPaise(60) },
  ]);
});

test('an incomplete second line blocks the save instead of being dropped', async () => {
  await startSale('2');
  await pressControl('Add line');
  await pressControl('Sardine', 'radio');
  await pressControl('Save sale');
  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  expect(await getBalanceChange()).toBe(0);
});

test('a discount as large as the subtotal shows an error beside it', async () => {
  await startSale('2');
  await pressControl('Discount');
  await fillField('Discount', '400');
  await pressControl('Save sale');
  expect(await screen.findByText('The discount must be less than the subtotal.')).toBeOnTheScreen();
});

test('a second tap on Save makes no second bill', async () => {
  await startSale('2');
  const button = screen.getByRole('button', { name: 'Save sale' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByText(/Bill 2 saved/);
  expect(await getBalanceChange()).toBe(400);
});

test('a failed save says so and keeps the form', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await fixture.driver.query(
    `CREATE TRIGGER fail BEFORE INSERT ON saleLine BEGIN SELECT raise(ABORT, 'disk full'); END`,
  );
  await startSale('2');
  await pressControl('Save sale');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
  logError.mockRestore();
});

test('"Paid now" pays this bill before older ones', async () => {
  await startSale('2');
  await pressControl('Paid now');
  await saveSale();
  expect([await fixture.getOpenAmount(firstSaleId), await fixture.getOpenAmount(firstSaleId + 1)]).toEqual([200, 0]);
});

test('Undo takes back the bill and its "Paid now"', async () => {
  await startSale('2');
  await pressControl('Paid now');
  await fillField('Paid now', '150');
  await saveSale();
  await pressControl('Undo');

  await screen.findByText('Bill 2 undone');
  const voided = await fixture.driver.query(
    `SELECT kind FROM entry WHERE voidReason = 'preset:undoneAfterSaving' ORDER BY id`,
  );
  expect(voided).toEqual([{ kind: 'sale' }, { kind: 'payment' }]);
});

test('the credit limit warns, mentions uncleared cheques, and does not block', async () => {
  await fixture.books.write(editCustomer, customerId, { creditLimit: toPaise(300) });
  await fixture.addCheque(customerId, TODAY, 100);
  await startSale('2');
  expect(
    screen.getByText('Will owe ₹500, over the credit limit of ₹300. Cheques for ₹100 have not cleared yet.'),
  ).toBeOnTheScreen();
  await saveSale();
});

test('an unusual quantity warns and does not block', async () => {
  await fixture.addSale(customerId, TODAY, 200);
  await fixture.addSale(customerId, TODAY, 200);
  await startSale('10');
  expect(await screen.findByText('Check the quantity: usually about 1 kg.')).toBeOnTheScreen();
  await saveSale();
});

test('a sale on a closed day can be saved after reopening it from the form', async () => {
  await fixture.closeDate(TODAY);
  await startSale('2');
  await pressControl('Save sale');
  await pressControl('Reopen the day');
  await pressControl('Missed an entry', 'radio');
  await pressControl('Reopen');
  await saveSale();
  expect(await getBalanceChange()).toBe(400);
});

test('system back asks before discarding a half-written sale', async () => {
  await startSale('2');
  await pressHardwareBack();
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
});

describe('editing', () => {
  test('requires a reason', async () => {
    await renderApp(phone).navigateTo('EditSale', { entryId: firstSaleId });
    await fillField('Rate', '250');
    await pressControl('Save changes');
    expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
  });

  test('can move the sale to another customer', async () => {
    const otherId = await fixture.addCustomer('Tara');
    await renderApp(phone).navigateTo('EditSale', { entryId: firstSaleId });
    await pressControl('Customer: Neela');
    await pressControl(/Tara/);
    await pressControl('Wrong customer', 'radio');
    await pressControl('Save changes');
    expect([await fixture.getBalance(customerId), await fixture.getBalance(otherId)]).toEqual([0, 200]);
  });

  test('warns that a "Paid now" payment does not move with its bill', async () => {
    await fixture.addCustomer('Tara');
    await fixture.books.write(recordCounterSale, buildSale(customerId, TODAY, 500), { method: 'cash', amount: null });
    await renderApp(phone).navigateTo('EditSale', { entryId: firstSaleId + 1 });
    await pressControl('Customer: Neela');
    await pressControl(/Tara/);
    expect(await screen.findByText(/The ₹500 paid with this bill does not move/)).toBeOnTheScreen();
  });

  async function editMiddleLine() {
    const lines = ['Rohu', 'Katla', 'Squid'].map((item) => ({
      item,
      unit: 'kg',
      quantityThousandths: 1000,
      rate: 100,
    }));
    const entryId = await fixture.addSale(customerId, TODAY, 0, { lines });
    await renderApp(phone).navigateTo('EditSale', { entryId });
    await pressControl(/^Katla/);
    return entryId;
  }

  test('keeps the order of the lines when an earlier one is removed', async () => {
    const entryId = await editMiddleLine();
    await pressControl('Remove Rohu');
    await pressControl('Wrong weight', 'radio');
    await pressControl('Save changes');
    expect(await fixture.books.read(listSaleLines, entryId)).toMatchObject([{ item: 'Katla' }, { item: 'Squid' }]);
  });

  test('keeps the order of the lines', async () => {
    const entryId = await editMiddleLine();
    await fillField('Quantity', '5');
    await pressControl('Wrong weight', 'radio');
    await pressControl('Save changes');
    expect(await fixture.books.read(listSaleLines, entryId)).toMatchObject([
      { item: 'Rohu' },
      { item: 'Katla', quantityThousandths: 5000 },
      { item: 'Squid' },
    ]);
  });
});
