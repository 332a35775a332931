import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { App } from '../../src/shell/app';
import { fillField, pressControl, pressHardwareBack, renderApp } from '../support/render-app';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';
import { t } from '../support/translator';
import { completePinSetup, enterPin, simulateBackground } from './lock-actions';
import { createLockedPhone, PIN, RECOVERY_CODE, WRONG_PIN } from './locked-phone';

const LOCKED_TITLE = 'Fish Ledger is locked';
const HOME_TEXT = 'Total outstanding';

async function renderUnlockedApp() {
  const lockedPhone = await createLockedPhone();
  const customerId = await lockedPhone.addCustomer('Neela Fish Stall');
  const app = renderApp(lockedPhone.phone);
  await enterPin(PIN);
  await screen.findByText(HOME_TEXT);
  return { ...lockedPhone, ...app, customerId };
}

async function renderWithBiometrics(response) {
  const { phone } = await createLockedPhone({ usesBiometrics: true });
  phone.security.biometrics.response = response;
  renderApp(phone);
  return phone;
}

afterEach(() => jest.restoreAllMocks());

describe('at launch', () => {
  test('the navigator is never mounted before the unlock', async () => {
    const { phone } = await createLockedPhone();
    const onNavigatorMount = jest.fn();
    const metrics = {
      frame: { x: 0, y: 0, width: 360, height: 740 },
      insets: { top: 0, right: 0, bottom: 0, left: 0 },
    };
    render(<App ports={phone} translator={t} navigationRef={onNavigatorMount} initialMetrics={metrics} />);
    await screen.findByText(LOCKED_TITLE);
    expect(onNavigatorMount).not.toHaveBeenCalled();

    await enterPin(PIN);
    await screen.findByText(HOME_TEXT);
    expect(onNavigatorMount).toHaveBeenCalled();
  });

  test('the keypad enters a PIN that starts with zero', async () => {
    renderApp((await createLockedPhone()).phone);
    for (const key of ['0', '1', '5', 'Delete last digit', '2', '3']) await pressControl(key);

    expect(await screen.findByText(HOME_TEXT)).toBeVisible();
  });

  test('five wrong PINs disable the keypad for 30 seconds', async () => {
    const { phone } = await createLockedPhone();
    renderApp(phone);
    for (let attempt = 0; attempt < 5; attempt++) await enterPin(WRONG_PIN);
    await screen.findByText('Too many wrong tries. Wait 30 seconds.');
    expect(screen.getByRole('button', { name: '0' })).toBeDisabled();

    phone.clock.advanceTime(30_000);
    await enterPin(PIN);
    expect(await screen.findByText(HOME_TEXT)).toBeVisible();
  });

  test('the recovery code replaces a forgotten PIN', async () => {
    const { phone } = await createLockedPhone();
    renderApp(phone);
    await pressControl('Forgot PIN?');
    await fillField('Recovery code', RECOVERY_CODE);
    await pressControl('Continue');
    await completePinSetup('56789');
    await screen.findByText(HOME_TEXT);
    await simulateBackground(phone, 60);
    await enterPin('56789');

    expect(screen.getByText(HOME_TEXT)).toBeVisible();
  });

  test('an abandoned PIN reset returns to the lock', async () => {
    const { phone } = await createLockedPhone();
    renderApp(phone);
    await pressControl('Forgot PIN?');
    await fillField('Recovery code', RECOVERY_CODE);
    await pressControl('Continue');
    await screen.findByText('New PIN');
    await simulateBackground(phone, 60);

    expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
  });
});

describe('biometrics', () => {
  test('a fingerprint unlocks without a tap', async () => {
    await renderWithBiometrics('accept');

    expect(await screen.findByText(HOME_TEXT)).toBeVisible();
  });

  test.each(['reject', 'unavailable'])('the response "%s" falls back to the PIN', async (response) => {
    await renderWithBiometrics(response);
    await enterPin(PIN);

    expect(await screen.findByText(HOME_TEXT)).toBeVisible();
  });

  test('a system prompt that pauses the app does not reopen itself', async () => {
    const phone = await renderWithBiometrics('reject');
    await waitFor(() => expect(phone.security.biometrics.promptCount).toBe(1));
    await simulateBackground(phone, 2);
    await enterPin(PIN);

    expect(phone.security.biometrics.promptCount).toBe(1);
  });
});

describe('in the background', () => {
  test.each([
    [59, HOME_TEXT],
    [60, LOCKED_TITLE],
  ])('after %i seconds the app shows "%s"', async (seconds, expectedText) => {
    const { phone } = await renderUnlockedApp();
    await simulateBackground(phone, seconds);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('an app without a lock stays open', async () => {
    const phone = createTestPhone();
    await openPhoneBooks(phone);
    renderApp(phone);
    await screen.findByText(HOME_TEXT);
    await simulateBackground(phone, 60);

    expect(screen.getByText(HOME_TEXT)).toBeVisible();
  });

  test('the books are hidden before the app resumes', async () => {
    const { phone } = await renderUnlockedApp();
    await act(async () => phone.lifecycle.emitState('background'));

    expect(screen.getByText(HOME_TEXT)).not.toBeVisible();
    expect(phone.security.appSwitcher.isPreviewHidden).toBe(true);
  });
});

describe('while locked', () => {
  test('neither a screen nor its open sheet is accessible', async () => {
    const { phone, navigateTo, customerId } = await renderUnlockedApp();
    await navigateTo('NewSale', { customerId });
    await pressControl('Choose fish');
    await screen.findByLabelText('Fish name');
    await simulateBackground(phone, 60);

    expect(screen.queryByText('Neela Fish Stall')).toBeNull();
    expect(screen.queryByLabelText('Fish name')).toBeNull();
    expect(screen.getByLabelText('Fish name', { includeHiddenElements: true })).not.toBeVisible();
  });

  test('a sheet keeps its typed text', async () => {
    const { phone, navigateTo, customerId } = await renderUnlockedApp();
    await navigateTo('NewSale', { customerId });
    await pressControl('Choose fish');
    await fillField('Fish name', 'Pomf');
    await simulateBackground(phone, 60);
    await pressHardwareBack();
    await enterPin(PIN);

    expect(screen.getByLabelText('Fish name')).toHaveDisplayValue('Pomf');
  });

  test('the keyboard is dismissed', async () => {
    const { phone } = await renderUnlockedApp();
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
    await simulateBackground(phone, 60);

    expect(dismissSpy).toHaveBeenCalled();
  });

  test('system back does not reach the covered screen', async () => {
    const { phone, navigateTo, customerId } = await renderUnlockedApp();
    await navigateTo('Ledger', { customerId });
    await simulateBackground(phone, 60);
    await pressHardwareBack();
    await enterPin(PIN);

    expect(await screen.findByText('Receive payment')).toBeVisible();
  });

  test('an unsaved sale keeps its input', async () => {
    const { phone, navigateTo, customerId } = await renderUnlockedApp();
    await navigateTo('NewSale', { customerId });
    await fillField('Quantity', '12.5');
    await simulateBackground(phone, 60);
    await enterPin(PIN);

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('12.5');
  });
});
