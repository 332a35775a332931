import type { Language } from './languages';
import type { CountryCode } from './phone-number';
import type { Unit } from './quantity';
import { parseOptionalText } from './strings';
import { RuleError } from './violation';

export const BUSINESS_USES = ['wholesale', 'distribution', 'retailCredit'] as const;
export type BusinessUse = (typeof BUSINESS_USES)[number];

/** In major units. 0 disables rounding. */
export const ROUNDING_OPTIONS = [0, 5, 10] as const;
type Rounding = (typeof ROUNDING_OPTIONS)[number];

export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Business {
  name: string;
  /** E.164. */
  phone: string | null;
  country: CountryCode;
  address: string | null;
  taxNumber: string | null;
  upiId: string | null;
  useFor: BusinessUse;
  /** ISO 4217. */
  currencyCode: string;
  /** Never empty. The first is the default. */
  units: Unit[];
  rounding: Rounding;
  theme: ThemePreference;
  tracksCrates: boolean;
  /** For customers without a language of their own. Null follows the owner's. */
  customerLanguage: Language | null;
  /** The owner's own last line of a reminder. */
  reminderLine: string | null;
}

export interface Logo {
  pngBase64: string;
  width: number;
  height: number;
}

/** The longest side of a stored logo. */
export const MAX_LOGO_PIXELS = 256;

export function getLogoDataUri(logo: Logo): string {
  return `data:image/png;base64,${logo.pngBase64}`;
}

export function parseUpiId(text: string | null): string | null {
  const upiId = parseOptionalText(text, 'upiId');
  if (upiId !== null && !/^[\w.-]+@[a-z][a-z\d.]*$/i.test(upiId)) {
    throw new RuleError({ code: 'invalidUpiId' }, 'upiId');
  }
  return upiId;
}
