import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findLock } from '../../src/lock/lock-settings';
import { fillField, pressControl, pressHardwareBack, renderApp } from '../support/render-app';
import { createTestPhone, openPhoneBooks, type TestPhone } from '../support/test-phone';
import { completePinSetup, enterPin, simulateBackground, submitNewPin } from './lock-actions';
import { createLockedPhone, PIN } from './locked-phone';

async function startPinSetup() {
  const phone = createTestPhone();
  const { books } = await openPhoneBooks(phone);
  await renderApp(phone).navigateTo('LockSettings');
  await pressControl('Set a PIN');
  return { phone, books };
}

async function openLockSettings(phone: TestPhone) {
  const app = renderApp(phone);
  await enterPin(PIN);
  await app.navigateTo('LockSettings');
}

test('a new PIN unlocks the app', async () => {
  const { phone } = await startPinSetup();
  await completePinSetup('004417');
  await screen.findByText('The lock is on');
  await simulateBackground(phone, 60);
  await enterPin('004417');

  expect(screen.getByText('The lock is on')).toBeVisible();
});

test('the recovery code that the setup shows is accepted as written', async () => {
  const { phone } = await startPinSetup();
  const recoveryCode = await completePinSetup(PIN);
  await screen.findByText('The lock is on');
  await simulateBackground(phone, 60);
  await pressControl('Forgot PIN?');
  await fillField('Recovery code', recoveryCode);
  await pressControl('Continue');

  expect(await screen.findByText('New PIN')).toBeVisible();
});

test('a PIN of three digits cannot be submitted', async () => {
  await startPinSetup();
  await fillField('PIN', '123');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a different second PIN restarts the setup', async () => {
  await startPinSetup();
  await submitNewPin('1234');
  await submitNewPin('1235');

  expect(screen.getByText('The two PINs were different. Start again.')).toBeVisible();
});

test('the PIN cannot be saved until the recovery code is acknowledged', async () => {
  await startPinSetup();
  await submitNewPin(PIN);
  await submitNewPin(PIN);

  expect(screen.getByRole('button', { name: 'Save PIN' })).toBeDisabled();
});

test('no lock is set if the setup is cancelled at the recovery code', async () => {
  const { books } = await startPinSetup();
  await submitNewPin(PIN);
  await submitNewPin(PIN);
  await pressHardwareBack();

  expect(screen.getByText('No lock is set')).toBeVisible();
  expect(await books.read(findLock)).toBeNull();
});

test('a changed PIN replaces the old one', async () => {
  const { phone } = await createLockedPhone();
  await openLockSettings(phone);
  await pressControl(/Change PIN/);
  await enterPin(PIN);
  await completePinSetup('4567');
  await simulateBackground(phone, 60);
  await enterPin(PIN);

  expect(screen.getByText('Wrong PIN. Try again.')).toBeVisible();
});

test('the PIN removes the lock', async () => {
  const { phone } = await createLockedPhone();
  await openLockSettings(phone);
  await pressControl('Remove lock');
  await enterPin(PIN);

  expect(await screen.findByText('No lock is set')).toBeVisible();
  expect(phone.security.appSwitcher.isPreviewHidden).toBe(false);
});

test('cancelling the prompt keeps the lock', async () => {
  const { phone, books } = await createLockedPhone();
  await openLockSettings(phone);
  await pressControl('Remove lock');
  await screen.findByText('Owner only');
  await pressHardwareBack();

  expect(await screen.findByText('The lock is on')).toBeVisible();
  expect(await books.read(findLock)).not.toBeNull();
});

test('unlocking does not confirm a change that was pending when the app locked', async () => {
  const { phone, books } = await createLockedPhone();
  await openLockSettings(phone);
  await pressControl('Remove lock');
  await simulateBackground(phone, 60);
  await enterPin(PIN);

  expect(await screen.findByText('The lock is on')).toBeVisible();
  expect(await books.read(findLock)).not.toBeNull();
});

test('enabling the fingerprint requires the PIN', async () => {
  const { phone, books } = await createLockedPhone();
  phone.security.biometrics.response = 'accept';
  await openLockSettings(phone);
  await act(async () => fireEvent(screen.getByLabelText('Unlock with fingerprint'), 'valueChange', true));
  await enterPin(PIN);

  await waitFor(async () => expect(await books.read(findLock)).toMatchObject({ usesBiometrics: true }));
  expect(phone.security.biometrics.promptCount).toBe(0);
});

test('a phone without biometrics has no fingerprint switch', async () => {
  await openLockSettings((await createLockedPhone()).phone);

  expect(await screen.findByText(/^Not available/)).toBeVisible();
  expect(screen.queryByLabelText('Unlock with fingerprint')).toBeNull();
});
