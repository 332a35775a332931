import { normalizeDigits } from './digits';
import { RuleError } from './violation';

const PLAIN_NUMBER = /^(\d*)(?:\.(\d*))?$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}(?:\.\d*)?$/;

/**
 * Parses an unsigned decimal into an integer scaled by 10^decimals, without floating-point arithmetic.
 * A comma is a group separator where it can be one ("1,25,000"), and otherwise the decimal mark ("12,5").
 */
export function parseDecimal(text: string, decimals: number, field: string): number {
  const trimmed = normalizeDigits(text).trim();
  if (trimmed === '') throw new RuleError({ code: 'required' }, field);

  const plain = GROUPED_NUMBER.test(trimmed) ? trimmed.replaceAll(',', '') : trimmed.replace(',', '.');
  const [, whole = '', fraction = ''] = PLAIN_NUMBER.exec(plain) ?? [];
  if (whole === '' && fraction === '') throw new RuleError({ code: 'invalidNumber' }, field);
  if (/[1-9]/.test(fraction.slice(decimals))) {
    throw new RuleError({ code: 'tooManyDecimals', maxDecimals: decimals }, field);
  }

  const scaled = Number(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
  if (!Number.isSafeInteger(scaled)) throw new RuleError({ code: 'tooLarge' }, field);
  return scaled;
}

/** Returns the digits of |scaled| before and after the decimal point. */
export function splitDecimal(scaled: number, decimals: number): { whole: string; fraction: string } {
  const digits = String(Math.abs(scaled)).padStart(decimals + 1, '0');
  const pointIndex = digits.length - decimals;
  return { whole: digits.slice(0, pointIndex), fraction: digits.slice(pointIndex) };
}

/** The inverse of `parseDecimal`: no sign, no grouping and no trailing zeros. */
export function formatDecimal(scaled: number, decimals: number): string {
  const { whole, fraction } = splitDecimal(scaled, decimals);
  const significantFraction = fraction.replace(/0+$/, '');
  return significantFraction === '' ? whole : `${whole}.${significantFraction}`;
}

export function requireIntegerInRange(value: number, range: { min: number; max: number }, field: string): number {
  if (!Number.isInteger(value) || value < range.min || value > range.max) {
    throw new RuleError({ code: 'outOfRange', ...range }, field);
  }
  return value;
}
