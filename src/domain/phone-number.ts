import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { normalizeDigits } from './digits';
import { RuleError } from './violation';

export type { CountryCode };

/** Returns the number in E.164 form, or null for blank text. `country` applies when `text` has no calling code. */
export function parsePhoneNumber(text: string, country: CountryCode, field = 'phone'): string | null {
  if (text.trim() === '') return null;
  const phoneNumber = parsePhoneNumberFromString(normalizeDigits(text), country);
  if (!phoneNumber?.isPossible()) throw new RuleError({ code: 'invalidPhone' }, field);
  return phoneNumber.number;
}

/** A phone number as its form field holds it. */
export interface PhoneInput {
  country: CountryCode;
  nationalNumber: string;
}

export function splitPhoneNumber(e164: string | null, defaultCountry: CountryCode): PhoneInput {
  const phoneNumber = parsePhoneNumberFromString(e164 ?? '');
  return phoneNumber?.country === undefined
    ? { country: defaultCountry, nationalNumber: e164 ?? '' }
    : { country: phoneNumber.country, nationalNumber: phoneNumber.nationalNumber };
}

export function formatPhoneNumber(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
