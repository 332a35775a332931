import { act, screen } from '@testing-library/react-native';
import { setMessageSettings } from '../../src/books/customers/customer-store';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { restartApp } from '../support/restart-app';
import { type TestBooks, TODAY } from '../support/test-books';
import { createTestPhone, openPhoneBooks, type TestPhone } from '../support/test-phone';

let phone: TestPhone;
let fixture: TestBooks;

beforeEach(async () => {
  phone = createTestPhone();
  fixture = await openPhoneBooks(phone);
  await fixture.addSale(await fixture.addCustomer('Usha', { phone: '9000012345' }), '2026-02-01', 200);
  await fixture.addSale(await fixture.addCustomer('Neela'), '2026-03-20', 500);
});

function openQueue() {
  return renderApp(phone).navigateTo('Sending', { kind: 'reminder' });
}

test('the queue stays on a message until the owner is back', async () => {
  await openQueue();
  await pressControl('Send on WhatsApp');
  await screen.findByText('Open again');
  expect(screen.getByText(/^Dear Usha/)).toBeOnTheScreen();
});

test('the queue moves on when the owner is back', async () => {
  await openQueue();
  await pressControl('Send on WhatsApp');
  await act(async () => phone.lifecycle.emitState('active'));
  expect(await screen.findByText(/^2 of 2/)).toBeOnTheScreen();
});

test('an SMS counts as opened if the process ends before the owner is back', async () => {
  await fixture.books.write(setMessageSettings, 1, { phone: '9000012345', channel: 'sms', language: null });
  phone.sharing.composeSms = () => new Promise(() => {});
  await openQueue();
  await pressControl('Send by SMS');
  await restartApp(phone);
  expect(await screen.findByText(/^Dear Neela/)).toBeOnTheScreen();
});

test('a message that fails to open stays pending', async () => {
  phone.sharing.result = 'sharingFailed';
  await openQueue();
  await pressControl('Send on WhatsApp');
  await screen.findByText(/could not share or open/);
  expect(await fixture.driver.query('SELECT * FROM openedMessage')).toEqual([]);
});

test('a missing number is asked for in the queue', async () => {
  await openQueue();
  await pressControl('Skip');
  await pressControl('Add phone number');
  await fillField('Phone', '9000054321');
  await pressControl('Save');
  await pressControl('Send on WhatsApp');
  expect(phone.sharing.urls).toEqual([expect.stringContaining('wa.me/919000054321')]);
});

test('a number that is looked up in another app is saved for the selected customer', async () => {
  await openQueue();
  await pressControl(/Neela/);
  await pressControl('Add phone number');
  await act(async () => phone.lifecycle.emitState('active'));
  await fillField('Phone', '9000054321');
  await pressControl('Save');
  await screen.findByText('Send on WhatsApp');
  expect(await fixture.driver.query('SELECT name, phone FROM customer ORDER BY id')).toEqual([
    { name: 'Usha', phone: '+919000012345' },
    { name: 'Neela', phone: '+919000054321' },
  ]);
});

describe('when midnight passes', () => {
  async function passMidnight() {
    phone.clock.setTime('2026-04-11T00:05:00');
    await act(async () => phone.lifecycle.emitState('active'));
  }

  test('the reminders keep their position', async () => {
    await openQueue();
    await pressControl('Send on WhatsApp');
    await passMidnight();
    expect(await screen.findByText('2 of 2 · Yesterday')).toBeOnTheScreen();
  });

  test('a reminder that is opened afterwards counts in the same queue', async () => {
    await openQueue();
    await passMidnight();
    await pressControl('Send on WhatsApp');
    expect(await screen.findByText('Open again')).toBeOnTheScreen();
  });

  test("the day's slips stay in the queue, through a restart too", async () => {
    await fixture.addSale(1, TODAY, 300);
    await renderApp(phone).navigateTo('Sending', { kind: 'slip' });
    await passMidnight();
    await restartApp(phone);
    expect(await screen.findByText('1 of 1 · Yesterday')).toBeOnTheScreen();
  });
});
