import type { BusinessUse, Rounding, ThemePreference } from '../domain/business';
import type { Currency } from '../domain/currency';

export const BUSINESS_USE_LABELS: Record<BusinessUse, string> = {
  wholesale: 'Wholesale',
  distribution: 'Distribution',
  retailCredit: 'Retail credit',
};
export const ROUNDING_LABELS: Record<Rounding, string> = { 0: 'None', 5: 'Nearest 5', 10: 'Nearest 10' };
export const THEME_LABELS: Record<ThemePreference, string> = { light: 'Light', dark: 'Dark', system: 'System' };

export const BUSINESS_TEXT = {
  title: 'Business details',
  name: 'Business name',
  address: 'Address',
  taxNumber: 'Tax number',
  upiId: 'UPI id',
  upiHint: 'Shown as a QR code for customers to scan.',
  useFor: 'Use for',
  currency: 'Currency',
  units: 'Units',
  logo: 'Logo',
  logoHint: 'Optional. Printed on statements.',
  addLogo: 'Add logo',
  removeLogo: 'Remove logo',
  logoFailed: 'That picture could not be opened. Try another.',
  describeCurrency: ({ name, symbol }: Currency): string => `${name} (${symbol})`,
};

export const ONBOARDING_TEXT = {
  title: 'Set up your books',
  subtitle: 'No account needed. Works offline.',
  start: 'Start',
  restoreTitle: 'Moving from another phone?',
  restoreFromDrive: 'Restore from Drive',
  restoreFromFile: 'Restore from a file',
};

export const SETTINGS_TEXT = {
  title: 'Settings',
  lock: 'Lock',
  lockHint: 'PIN or fingerprint',
  rounding: 'Rounding',
  roundingHint: 'For new sales. Old bills stay as they are.',
  theme: 'Theme',
  numbering: 'Bill and receipt numbers',
  numberingHint: 'A number can only be raised, so that none is used twice.',
  nextBillNumber: 'Next bill number',
  nextReceiptNumber: 'Next receipt number',
  changeCurrency: 'Change currency',
  describeNumbers: (bill: number, receipt: number): string => `Next: bill ${bill}, receipt ${receipt}`,
  describeCurrencyChange: (before: string, after: string): string =>
    `Amounts are not converted: ${before} will read ${after}.`,
};
