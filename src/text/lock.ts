import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../lock/lock-settings';
import { RECOVERY_CODE_LENGTH } from '../lock/recovery-code';
import { formatCount } from './format-text';

export const PIN_PROMPT_TEXT = {
  lockedTitle: 'Fish Ledger is locked',
  confirmTitle: 'Owner only',
  instruction: 'Enter your PIN',
  pin: 'PIN',
  useFingerprint: 'Use fingerprint',
  fingerprintPrompt: 'Confirm that you are the owner',
  usePin: 'Use PIN',
  forgotPin: 'Forgot PIN?',
  rejections: { pin: 'Wrong PIN. Try again.', recoveryCode: 'That is not the recovery code. Check each digit.' },
  checkFailed: 'This could not be checked. Free some space on the phone, then try again.',
  describeLockout: (seconds: number): string => `Too many wrong tries. Wait ${formatCount(seconds, 'second')}.`,
  describeDigitCount: (digitCount: number): string => `${formatCount(digitCount, 'digit')} entered`,
};

export const PIN_SETUP_TEXT = {
  title: 'New PIN',
  choose: `Choose a PIN of ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`,
  repeat: 'Enter the same PIN again',
  save: 'Save PIN',
  mismatch: 'The two PINs were different. Start again.',
};

export const RECOVERY_TEXT = {
  code: 'Recovery code',
  writeDown: 'Write this code on paper and keep it away from the phone.',
  purpose: 'If you forget your PIN, this code lets you choose a new one. It needs no internet, and nothing is lost.',
  shownOnce: 'It is shown only this once, and replaces any earlier code.',
  confirmWritten: 'I have written it down',
  forgotTitle: 'Forgot PIN',
  instruction: 'Enter the code that you wrote down when you set the PIN. Your books stay as they are.',
  wrongLength: `The code has ${RECOVERY_CODE_LENGTH} digits.`,
};

export const LOCK_SETTINGS_TEXT = {
  title: 'Lock',
  offTitle: 'No lock is set',
  offMessage:
    'Anyone who holds this phone can open your books. Set a PIN first, then add your fingerprint if you like.',
  onTitle: 'The lock is on',
  onMessage: 'The app asks for your PIN when it starts, and after a minute away from it.',
  setPin: 'Set a PIN',
  changePin: 'Change PIN',
  changePinHint: 'Also gives a new recovery code',
  fingerprint: 'Unlock with fingerprint',
  fingerprintHint: 'Any finger or face saved on this phone will work',
  fingerprintUnavailable: 'Not available. Add one in the phone’s settings, and allow this app to use it.',
  removeLock: 'Remove lock',
};

export const CUSTOMER_VIEW_TEXT = {
  leave: 'Leave customer view',
  holdToLeave: 'To leave, press and hold the lock at the top.',
  empty: 'No bills or payments yet.',
  unavailable: 'This account cannot be shown. Hand the phone back to the owner.',
  describeBillDates: (date: string, dueDate: string): string => `${date} · due ${dueDate}`,
};
