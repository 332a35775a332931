import { setPin, setUsesBiometrics } from '../../src/lock/lock-settings';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';

export const PIN = '0123';
export const WRONG_PIN = '9999';
export const RECOVERY_CODE = '111122223333';

export async function createLockedPhone({ usesBiometrics = false } = {}) {
  const phone = createTestPhone();
  const testBooks = await openPhoneBooks(phone);
  await testBooks.books.write(setPin, phone.crypto, { pin: PIN, recoveryCode: RECOVERY_CODE });
  await testBooks.books.write(setUsesBiometrics, usesBiometrics);
  return { phone, ...testBooks };
}
