import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { getDayTotals } from '../../src/books/closing/day-totals';
import { editCustomer } from '../../src/books/customers/customer-store';
import { getEntry } from '../../src/books/entries/entry-queries';
import { listSaleLines } from '../../src/books/sales/sale-lines';
import { CASH_ACCOUNT_ID } from '../../src/domain/cash-sale';
import { LIGHT_COLORS } from '../../src/ui/theme';
import { fillField, pressControl, pressHardwareBack, renderApp } from '../support/render-app';
import { restartApp } from '../support/restart-app';
import { type TestBooks, TODAY, toPaise } from '../support/test-books';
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

const readNewLines = () => fixture.books.read(listSaleLines, firstSaleId + 1);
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

test('a tap on the total puts the keypad away, and a tap on a line brings it back', async () => {
  await startSale('2');
  await pressControl(/^Total/);
  expect(screen.queryByText('7')).toBeNull();
  await pressControl(/^2 kg/);
  await pressControl('7');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('7');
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
  ['Today', '2026-04-11', 'Date: Today'],
  ['Yesterday', '2026-04-09', /^Date: .*9 Apr/],
])('a form dated "%s" and left open overnight is saved on %s', async (dateLabel, expectedDate, morningLabel) => {
  await startSale('2');
  await pressControl('Date: Today');
  await pressControl(dateLabel, 'radio');
  phone.clock.setTime('2026-04-11T04:00:00');
  await act(async () => phone.lifecycle.emitState('active'));
  await screen.findByRole('button', { name: morningLabel });
  await saveSale();
  expect(await fixture.books.read(getEntry, firstSaleId + 1)).toMatchObject({ date: expectedDate });
});

test('choosing ice keeps the typed line and adds an amount-only one', async () => {
  await startSale('2');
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
  await pressControl('Sardine', 'radio');
  await pressControl('Save sale');
  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  expect(await getBalanceChange()).toBe(0);
});

test('a discount as large as the subtotal shows an error beside it', async () => {
  await startSale('2');
  await pressControl('More for this bill');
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

test('tare is typed with the minus key, and kept as typed', async () => {
  await startSale('');
  for (const key of ['3', '2', 'Minus', '2', 'Decimal point', '5']) await pressControl(key);
  expect(screen.getByText('Quantity · 29.5 kg')).toBeOnTheScreen();
  await saveSale();
  expect(await readNewLines()).toMatchObject([{ weighings: '32−2.5', amount: toPaise(29.5 * 200) }]);
});

test('tare as large as the weight shows an error and keeps the text', async () => {
  await startSale('2.5−32');
  await pressControl('Save sale');
  expect(await screen.findByText('What you take off must be less than the weight.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2.5−32');
});

test('a fish can be sold for a lump sum', async () => {
  await startSale('');
  await pressControl('More for this bill');
  await pressControl(/^Lump sum/);
  await fillField('Amount', '750');
  await saveSale();
  expect(await readNewLines()).toMatchObject([{ item: 'Sardine', unit: 'kg', rate: null, amount: 750_00 }]);
});

test('a doubtful rate stays blank, and the chips offer both rates with whose and when', async () => {
  const otherId = await fixture.addCustomer('Tara');
  await fixture.addSale(otherId, '2026-04-09', 180);
  await fixture.addSale(otherId, TODAY, 190);
  await startSale('2');
  expect(screen.getByLabelText('Rate')).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: '10:00 am, Tara' })).toHaveTextContent(/^₹190/);
  await pressControl('Theirs, 9 Apr');
  await saveSale();
  expect(await getBalanceChange()).toBe(400);
});

test('"Same again" repeats the last order\'s fish and quantity at today\'s rate', async () => {
  await fixture.addSale(await fixture.addCustomer('Tara'), TODAY, 220);
  await renderApp(phone).navigateTo('CustomerPicker', { target: 'NewSale' });
  await pressControl(/Neela/);
  await pressControl('Same again');
  await saveSale();
  expect(await getBalanceChange()).toBe(220);
});

test('"Keep fish" shows the day\'s weight, and opens the next bill with the fish and its rate', async () => {
  const otherId = await fixture.addCustomer('Tara');
  await startSale('2');
  await saveSale();
  await pressControl('Sardine today: 2 kg to 1 buyer', 'checkbox');
  await pressControl(/Tara/);
  await pressControl('3');
  await saveSale();
  expect(await screen.findByText('Sardine today: 5 kg to 2 buyers')).toBeOnTheScreen();
  expect(await fixture.getBalance(otherId)).toBe(600);
});

test('a cash sale needs no customer, and is paid by the button that saves it', async () => {
  await renderApp(phone).navigateTo('CustomerPicker', { target: 'NewSale' });
  await pressControl('Cash sale');
  await pressControl('Sardine', 'radio');
  await fillField('Quantity', '2');
  expect([screen.queryByText('Rate later'), screen.queryByText('Paid now')]).toEqual([null, null]);
  await pressControl('Save as UPI');
  await screen.findByText('Bill 2 saved · ₹400');
  expect(await fixture.books.read(getDayTotals, TODAY)).toMatchObject({ transferOffice: 400_00, cashOffice: 0 });
});

test('a cash sale warns at the daily cash limit', async () => {
  await renderApp(phone).navigateTo('NewSale', { customerId: CASH_ACCOUNT_ID });
  await pressControl('Sardine', 'radio');
  await fillField('Quantity', '1000');
  expect(screen.getByText(/Tax law bars ₹2,00,000/)).toBeOnTheScreen();
});

test('the header gives the overdue amount and days in red, and the due date stands by the total', async () => {
  await fixture.addSale(customerId, '2026-01-05', 47_720);
  await startSale('2');
  expect(screen.getByText('₹47,720 overdue, 88 days')).toHaveStyle({ color: LIGHT_COLORS.danger });
  expect(screen.getByText('Total · due 17 Apr')).toBeOnTheScreen();
});

test("a sale started from a past day's book is dated that day", async () => {
  await renderApp(phone).navigateTo('DayBook', { date: '2026-04-05', filter: 'all' });
  await pressControl('New sale');
  await pressControl(/Neela/);
  await pressControl('Sardine', 'radio');
  await fillField('Quantity', '2');
  await fillField('Rate', '150');
  await saveSale();
  expect(await fixture.books.read(getEntry, firstSaleId + 1)).toMatchObject({ date: '2026-04-05' });
});

describe('after the process ends', () => {
  test('a half-written bill comes back', async () => {
    await startSale('12.5+');
    await restartApp(phone);
    await pressControl('3');
    await saveSale();
    expect(await getBalanceChange()).toBe(15.5 * 200);
  });

  test('a saved bill does not come back', async () => {
    await startSale('2');
    await saveSale();
    await restartApp(phone);
    await screen.findByText('Total outstanding');
    expect(screen.queryByText('Save sale')).toBeNull();
  });
});

describe('"Paid now"', () => {
  const readOpenAmounts = () => Promise.all([firstSaleId, firstSaleId + 1].map(fixture.getOpenAmount));

  beforeEach(async () => {
    await startSale('2');
    await pressControl('Paid now');
  });

  test.each([
    ['Old balance', [0, 400]],
    ['This bill', [200, 0]],
    ['Everything', [0, 0]],
  ])('"%s" leaves %j open on the old and the new bill', async (chip, expected) => {
    await pressControl(chip, 'radio');
    await saveSale();
    expect(await readOpenAmounts()).toEqual(expected);
  });

  test('a typed amount pays the oldest bill first, even if it equals this bill', async () => {
    await fillField('Paid now', '400');
    await saveSale();
    expect(await readOpenAmounts()).toEqual([0, 200]);
  });

  test('a blank amount is asked for, and saves nothing', async () => {
    await pressControl('Save sale');
    expect(await screen.findByText(/^Type or choose the amount/)).toBeOnTheScreen();
    expect(await getBalanceChange()).toBe(0);
  });

  test('an amount above what is owed shows the advance that it makes', async () => {
    await fillField('Paid now', '4000');
    expect(screen.getByText(/₹3,400 stays as an advance/)).toBeOnTheScreen();
    await saveSale();
    expect(await fixture.getBalance(customerId)).toBe(-3400);
  });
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

test('the form says at once that the day is closed, and the day can be reopened from there', async () => {
  await fixture.closeDate(TODAY);
  await startSale('2');
  expect(await screen.findByText(/10 Apr 2026 is closed/)).toBeOnTheScreen();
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
