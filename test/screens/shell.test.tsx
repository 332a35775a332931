import { act, screen } from '@testing-library/react-native';
import { getBusiness } from '../../src/books/business/business';
import { fillField, pressControl, renderApp } from '../support/render-app';
import type { TestBooks } from '../support/test-books';
import { createTestPhone, openPhoneBooks, type TestPhone } from '../support/test-phone';

let phone: TestPhone, fixture: TestBooks;

beforeEach(async () => {
  phone = createTestPhone();
  fixture = await openPhoneBooks(phone);
  await fixture.addSale(await fixture.addCustomer(), '2026-04-03', 500);
});

async function selectCurrency(name: string) {
  await renderApp(phone).navigateTo('Settings');
  await pressControl(/^Currency: /);
  await fillField('Search', name);
  await pressControl(new RegExp(name));
}

test('a bill becomes overdue when the app resumes on the next day', async () => {
  renderApp(phone);
  await screen.findByText('Nothing overdue');
  phone.clock.setTime('2026-04-11T04:00:00');
  await act(async () => phone.lifecycle.emitState('active'));
  expect(await screen.findByText('₹500 overdue')).toBeOnTheScreen();
});

test('the date changes at midnight while the app is open', async () => {
  phone.clock.setTime('2026-04-10T23:59:59.950');
  renderApp(phone);
  await screen.findByText('Friday 10 April');
  phone.clock.advanceTime(50);
  expect(await screen.findByText('Saturday 11 April')).toBeOnTheScreen();
});

test('an unexpected error shows a recovery screen that leads back', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp(phone).navigateTo('Ledger', { customerId: 999 });
  await screen.findByText('Something went wrong');
  await pressControl('Go back');
  expect(await screen.findByText('Total outstanding')).toBeOnTheScreen();
  logError.mockRestore();
});

test('a change of currency warns that amounts are not converted', async () => {
  await selectCurrency('Sri Lankan Rupee');
  await screen.findByText(/Amounts are not converted/);
  await pressControl('Change currency');
  expect(await fixture.books.read(getBusiness)).toMatchObject({ currencyCode: 'LKR' });
});

test('a currency with other decimals is refused once amounts are stored', async () => {
  await selectCurrency('Kuwaiti Dinar');
  expect(await screen.findByText(/same number of decimals/)).toBeOnTheScreen();
});

test('the next bill number cannot be lowered', async () => {
  await renderApp(phone).navigateTo('Settings');
  await pressControl(/Bill and receipt numbers/);
  await fillField('Next bill number', '1');
  await pressControl('Save');
  expect(await screen.findByText(/Type a whole number from 2 /)).toBeOnTheScreen();
});

test('a saved change gives the success vibration', async () => {
  const playFeedback = jest.spyOn(phone.haptics, 'playFeedback');
  await renderApp(phone).navigateTo('Settings');
  await pressControl('Dark', 'radio');
  expect(playFeedback.mock.calls).toEqual([['success']]);
});

test('a command that saves nothing gives no vibration', async () => {
  const playFeedback = jest.spyOn(phone.haptics, 'playFeedback');
  await renderApp(phone).navigateTo('Entry', { entryId: 1 });
  await pressControl('Edit');
  await screen.findByText('Edit bill 1');
  expect(playFeedback).not.toHaveBeenCalled();
});
