import type { ReadContext, Transaction } from '../books/context';
import { defineDeviceSetting } from '../books/device-settings';
import type { WebCrypto } from '../ports/device';
import { hashSecret, type SecretHash } from './secret-hash';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
const PIN_PATTERN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);

export type SecretKind = 'pin' | 'recoveryCode';

export interface Lock {
  hashes: Record<SecretKind, SecretHash>;
  /** Lets a prompt submit on the last digit. */
  pinLength: number;
  usesBiometrics: boolean;
}

const LOCK_SETTING = defineDeviceSetting<Lock | null>('lock', null);

/** The customer of show-to-customer mode, or null outside that mode. */
export const SHOWN_CUSTOMER_SETTING = defineDeviceSetting<number | null>('shownCustomerId', null);

export const findLock = LOCK_SETTING.getValue;

export async function getLock(context: ReadContext): Promise<Lock> {
  const lock = await findLock(context);
  if (!lock) throw new Error('Device setting "lock" is null: no PIN is set');
  return lock;
}

/** Sets or replaces the PIN and its recovery code, and keeps `usesBiometrics`. */
export async function setPin(tx: Transaction, crypto: WebCrypto, secrets: Record<SecretKind, string>): Promise<void> {
  const { pin, recoveryCode } = secrets;
  if (!PIN_PATTERN.test(pin)) throw new Error(`pin must have ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`);
  await LOCK_SETTING.setValue(tx, {
    hashes: { pin: await hashSecret(crypto, pin), recoveryCode: await hashSecret(crypto, recoveryCode) },
    pinLength: pin.length,
    usesBiometrics: (await findLock(tx))?.usesBiometrics ?? false,
  });
}

export async function setUsesBiometrics(tx: Transaction, usesBiometrics: boolean): Promise<void> {
  await LOCK_SETTING.setValue(tx, { ...(await getLock(tx)), usesBiometrics });
}

export function removeLock(tx: Transaction): Promise<void> {
  return LOCK_SETTING.setValue(tx, null);
}
