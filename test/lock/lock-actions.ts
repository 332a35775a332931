import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '../support/render-app';
import type { TestPhone } from '../support/test-phone';

/** Enters `pin` at a prompt, and waits until it has been checked. */
export async function enterPin(pin: string) {
  await screen.findByText('Enter your PIN');
  await waitFor(() => expect(screen.getByRole('button', { name: '0' })).toBeEnabled());
  await fillField('PIN', pin);
  await waitFor(() => expect(screen.queryAllByLabelText(`${pin.length} digits entered`).length).toBe(0));
}

export async function submitNewPin(pin: string) {
  await screen.findByText('New PIN');
  await fillField('PIN', pin);
  await pressControl('Continue');
}

/** Completes the PIN setup, and returns the recovery code that it showed. */
export async function completePinSetup(pin: string): Promise<string> {
  await submitNewPin(pin);
  await submitNewPin(pin);
  const recoveryCode = (await screen.findByText(/^\d{4} \d{4} \d{4}$/)).props.children;
  await pressControl('I have written it down', 'checkbox');
  await pressControl('Save PIN');
  await waitFor(() => expect(screen.queryAllByText(recoveryCode).length).toBe(0));
  return recoveryCode;
}

export async function simulateBackground({ lifecycle, clock }: TestPhone, seconds: number) {
  await act(async () => lifecycle.emitState('background'));
  clock.advanceTime(seconds * 1000);
  await act(async () => lifecycle.emitState('active'));
}
