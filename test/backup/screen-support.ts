import { screen } from '@testing-library/react-native';
import { openPhoneBooks } from '../support/test-phone';
import { createBackupPhone } from './backup-phone';

export async function createOnboardedPhone(drive?) {
  const phone = createBackupPhone(drive);
  return { phone, drive: phone.backup.drive, ...(await openPhoneBooks(phone)) };
}

export async function expectVisibleText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
