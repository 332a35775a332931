import { screen } from '@testing-library/react-native';
import { findOpeningBalance } from '../../src/books/adjustments/opening-balance';
import { listCustomers } from '../../src/books/customers/customer-list';
import { getCustomer, setCustomerArchived } from '../../src/books/customers/customer-store';
import { enterPin, simulateBackground } from '../lock/lock-actions';
import { createLockedPhone, PIN } from '../lock/locked-phone';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { type TestBooks, TODAY, toPaise } from '../support/test-books';
import { createTestPhone, openPhoneBooks, type TestPhone } from '../support/test-phone';

let phone: TestPhone, fixture: TestBooks;

beforeEach(async () => {
  phone = createTestPhone();
  fixture = await openPhoneBooks(phone);
});

const listStored = () => fixture.books.read(listCustomers);

test.each([
  ['Customers', 'Add your first customer.'],
  ['Collect', 'No one is due today.'],
] as const)('the empty %s tab says "%s"', async (tab, message) => {
  await renderApp(phone).navigateTo('Tabs', { screen: tab });
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a customer is saved with an opening advance', async () => {
  await renderApp(phone).navigateTo('CustomerForm');
  await fillField('Name', 'Neela');
  await fillField('Phone', '090000 12345');
  await pressControl('Opening balance');
  await fillField('Opening balance', '6,400');
  await pressControl('Advance', 'radio');
  await pressControl('Save customer');
  expect(await listStored()).toMatchObject([{ name: 'Neela', phone: '+919000012345', balance: toPaise(-6400) }]);
});

test('"Owing since" follows an opening balance that is dated earlier', async () => {
  await renderApp(phone).navigateTo('CustomerForm');
  await fillField('Name', 'Neela');
  await pressControl('Opening balance');
  await fillField('Opening balance', '6400');
  await pressControl('Already due', 'radio');
  await pressControl('Balance as on: Today');
  await pressControl('1 Apr 2026', 'radio');
  await pressControl('Save customer');
  expect(await fixture.books.read(findOpeningBalance, 1)).toMatchObject({ date: '2026-04-01', dueDate: '2026-04-01' });
});

test('credit days above 180 show an error and save nothing', async () => {
  await renderApp(phone).navigateTo('CustomerForm');
  await fillField('Name', 'Neela');
  await fillField('Credit days', '181');
  await pressControl('Save customer');
  expect(await screen.findByText('Type a whole number from 0 to 180.')).toBeOnTheScreen();
  expect(await listStored()).toEqual([]);
});

test('a customer added while selling goes straight to the sale form', async () => {
  await renderApp(phone).navigateTo('CustomerPicker', { target: 'NewSale' });
  await fillField('Name, area or phone', 'Tara Hotel');
  await pressControl('New customer');
  await pressControl('Save customer');
  await screen.findByText('Save sale');
  expect(screen.getByRole('heading', { name: 'Tara Hotel' })).toBeOnTheScreen();
});

test('an opening balance typed in the sheet stays unfolded after the lock', async () => {
  const { phone: lockedPhone } = await createLockedPhone();
  const { navigateTo } = renderApp(lockedPhone);
  await enterPin(PIN);
  await navigateTo('CustomerPicker', { target: 'NewSale' });
  await pressControl('New customer');
  await pressControl('Opening balance');
  await fillField('Opening balance', '6400');
  await simulateBackground(lockedPhone, 60);
  await enterPin(PIN);
  expect(await screen.findByLabelText('Opening balance')).toHaveDisplayValue('6400');
});

test('a customer without entries is deleted', async () => {
  const customerId = await fixture.addCustomer();
  await renderApp(phone).navigateTo('CustomerForm', { customerId });
  await pressControl('Delete customer');
  await pressControl('Delete');
  await screen.findByText('Total outstanding');
  expect(await listStored()).toEqual([]);
});

test('a customer with entries is archived instead', async () => {
  const customerId = await fixture.addCustomer();
  await fixture.addSale(customerId, TODAY, 500);
  await renderApp(phone).navigateTo('CustomerForm', { customerId });
  await pressControl('Archive customer');
  await pressControl('Archive');
  expect(await listStored()).toMatchObject([{ archivedAt: phone.clock.getTime() }]);
});

test('an archived customer is unarchived from the ledger', async () => {
  const customerId = await fixture.addCustomer();
  await fixture.books.write(setCustomerArchived, customerId, true);
  await renderApp(phone).navigateTo('Ledger', { customerId });
  await pressControl('Unarchive');
  expect(await listStored()).toMatchObject([{ archivedAt: null }]);
});

test('archiving saves a note that was just typed', async () => {
  const customerId = await fixture.addCustomer();
  await fixture.addSale(customerId, TODAY, 500);
  await renderApp(phone).navigateTo('CustomerForm', { customerId });
  await fillField('Notes', 'Shop closed');
  await pressControl('Archive customer');
  await pressControl('Archive');
  await screen.findByText('Total outstanding');
  expect(await fixture.books.read(getCustomer, customerId)).toMatchObject({ notes: 'Shop closed' });
});

test.each([
  ['Name', 'Nila Fish Stal', 'No. 1, Neela Fish Stall, has a name like this one.'],
  ['Phone', '090000 12345', 'No. 1, Neela Fish Stall, already has this phone number.'],
])('a repeated %s is pointed out', async (label, text, expectedWarning) => {
  await fixture.addCustomer('Neela Fish Stall', { phone: '9000012345' });
  await renderApp(phone).navigateTo('CustomerForm');
  await fillField(label, text);
  expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
});

test("a number typed on the picker's keypad opens that customer's bill", async () => {
  await fixture.addCustomer('Neela', { customerNumber: 120 });
  await fixture.addCustomer('Tara Hotel', { customerNumber: 12 });
  await renderApp(phone).navigateTo('CustomerPicker', { target: 'NewSale' });
  for (const name of ['Type a customer number', '1', '2', 'Next field']) await pressControl(name);
  await screen.findByText('Save sale');
  expect(screen.getByRole('heading', { name: 'Tara Hotel' })).toBeOnTheScreen();
});

test('a phone number that found nobody becomes the phone of a new customer', async () => {
  await renderApp(phone).navigateTo('CustomerPicker', { target: 'NewSale' });
  await fillField('Name, area or phone', '98471 11222');
  await pressControl('New customer');
  expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('98471 11222');
});
