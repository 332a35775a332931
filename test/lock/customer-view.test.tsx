import { act, fireEvent, screen } from '@testing-library/react-native';
import { recordAdjustment } from '../../src/books/adjustments/adjustment-commands';
import { voidEntry } from '../../src/books/corrections/void-entry';
import { raiseDispute } from '../../src/books/disputes/dispute-commands';
import { removeLock, SHOWN_CUSTOMER_SETTING } from '../../src/lock/lock-settings';
import { pressControl, pressHardwareBack, renderApp } from '../support/render-app';
import { TODAY, toPaise } from '../support/test-books';
import { enterPin, simulateBackground } from './lock-actions';
import { createLockedPhone, PIN, WRONG_PIN } from './locked-phone';

const LEAVE_LABEL = 'Leave customer view';
const OTHER_CUSTOMER = /Rupa/;

/** Searches hidden elements too. */
function expectNotRendered(pattern: RegExp) {
  const options = { includeHiddenElements: true };
  expect([...screen.queryAllByText(pattern, options), ...screen.queryAllByLabelText(pattern, options)].length).toBe(0);
}

async function createPhoneWithCustomers() {
  const lockedPhone = await createLockedPhone();
  const { addCustomer, addSale } = lockedPhone;
  const customerId = await addCustomer('Neela Fish Stall', { notes: 'Private note', creditLimit: toPaise(77_000) });
  const saleId = await addSale(customerId, TODAY, 500, { note: 'Private sale note' });
  await addSale(await addCustomer('Rupa Cold Store'), TODAY, 900);
  return { ...lockedPhone, customerId, saleId };
}

async function openCustomerView({ phone, books, customerId }, { hasLock = true } = {}) {
  if (!hasLock) await books.write(removeLock);
  await books.write(SHOWN_CUSTOMER_SETTING.setValue, customerId);
  const app = renderApp(phone);
  if (hasLock) await enterPin(PIN);
  await screen.findByText('Bill 1');
  return app;
}

async function longPressLeaveButton() {
  await act(async () => fireEvent(screen.getByLabelText(LEAVE_LABEL), 'longPress'));
}

afterEach(() => jest.restoreAllMocks());

describe('with a lock', () => {
  test('acceptance 11: system back asks for the PIN, and no other customer is rendered', async () => {
    const { navigateTo } = renderApp((await createPhoneWithCustomers()).phone);
    await enterPin(PIN);
    await navigateTo('Tabs', { screen: 'Customers' });
    await screen.findByText(OTHER_CUSTOMER);
    await pressControl(/Neela Fish Stall/);
    await pressControl('Show to customer');
    await pressHardwareBack();

    expect(await screen.findByText('Enter your PIN')).toBeVisible();
    expectNotRendered(OTHER_CUSTOMER);
  });

  test('a long press asks for the PIN too', async () => {
    await openCustomerView(await createPhoneWithCustomers());
    await longPressLeaveButton();

    expect(await screen.findByText('Enter your PIN')).toBeVisible();
  });

  test('a wrong PIN and system back return to the view', async () => {
    await openCustomerView(await createPhoneWithCustomers());
    await pressControl(LEAVE_LABEL);
    await enterPin(WRONG_PIN);
    await pressHardwareBack();

    expect(await screen.findByLabelText(LEAVE_LABEL)).toBeVisible();
  });

  test('the PIN returns the owner to the ledger of that customer', async () => {
    await openCustomerView(await createPhoneWithCustomers());
    await pressControl(LEAVE_LABEL);
    await enterPin(PIN);

    expect(await screen.findByText('Receive payment')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Neela Fish Stall' })).toBeVisible();
  });

  test('unlocking does not end the mode', async () => {
    const fixture = await createPhoneWithCustomers();
    await openCustomerView(fixture);
    await simulateBackground(fixture.phone, 60);
    await enterPin(PIN);

    expect(screen.getByLabelText(LEAVE_LABEL)).toBeVisible();
  });
});

describe('without a lock', () => {
  test('system back only explains how to leave', async () => {
    await openCustomerView(await createPhoneWithCustomers(), { hasLock: false });
    await pressHardwareBack();

    expect(screen.getByText(/press and hold/)).toBeVisible();
    expectNotRendered(OTHER_CUSTOMER);
  });

  test('a long press ends the mode', async () => {
    const fixture = await createPhoneWithCustomers();
    await openCustomerView(fixture, { hasLock: false });
    await longPressLeaveButton();

    expect(await screen.findByText('Receive payment')).toBeVisible();
    expect(await fixture.books.read(SHOWN_CUSTOMER_SETTING.getValue)).toBeNull();
  });

  test('the leave button remains if the ledger cannot be read', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { phone, books } = await createLockedPhone();
    await books.write(removeLock);
    await books.write(SHOWN_CUSTOMER_SETTING.setValue, 404);
    renderApp(phone);
    await screen.findByText(/This account cannot be shown/);

    expect(screen.getByLabelText(LEAVE_LABEL)).toBeVisible();
  });
});

describe('content', () => {
  test('a tap on a bill shows its lines', async () => {
    await openCustomerView(await createPhoneWithCustomers());
    await pressControl(/Bill 1/);

    expect(await screen.findByText('1 kg × ₹500')).toBeVisible();
  });

  test('notes, the credit limit and typed reasons are not rendered', async () => {
    const fixture = await createPhoneWithCustomers();
    await fixture.books.write(raiseDispute, { entryId: fixture.saleId, reason: 'Private reason' });
    await openCustomerView(fixture);
    await pressControl(/Disputed 10 Apr/);
    await screen.findByText('1 kg × ₹500');

    expectNotRendered(/Private|77,000/);
  });

  test('a voided bill is not rendered', async () => {
    const fixture = await createPhoneWithCustomers();
    const entryId = await fixture.addSale(fixture.customerId, TODAY, 321);
    await fixture.books.write(voidEntry, { entryId, reason: 'Wrong customer' });
    await openCustomerView(fixture);

    expectNotRendered(/321/);
  });
});

test('the view says nothing of a write-off, or of where money was collected', async () => {
  const app = await createPhoneWithCustomers();
  const { books, customerId, addPayment } = app;
  await books.write(recordAdjustment, { kind: 'writeOff', customerId, date: TODAY, amount: toPaise(500) });
  await addPayment(customerId, TODAY, 200);
  await openCustomerView(app);

  expectNotRendered(/writ.*off|Field|Office|^Paid$/i);
});
