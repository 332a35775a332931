import { normalizeDigits } from '../../domain/digits';
import type { Cell } from '../sheet';

/** Zero-width space, direction marks and the byte-order mark. Joiners stay: Indian scripts need them. */
const INVISIBLE_CHARACTER = /[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
/** Printable ASCII that ends in a digit, as most numbers, dates and bill numbers are. It needs no cleaning. */
const CLEAN_TEXT = /^[\w.,/-]*\d$/;
const PLAIN_ASCII = /^[ -&(-~]*$/;
const PUNCTUATION = /[\s!-/:-@]/g;
const ZERO_PADDING = /^0+/;
const BLANK_PLACEHOLDER = /^([-–—.]+|nil|n\/a|n\.?a\.?|null|none)$/i;

export function endsInDigit(text: string): boolean {
  const code = text.charCodeAt(text.length - 1);
  return code >= 0x30 && code <= 0x39;
}

/** Returns a cell as one line of text. A placeholder such as "-" is blank, and `="007"` is unwrapped. */
export function cleanText(cell: Cell): string {
  if (typeof cell === 'number' || CLEAN_TEXT.test(cell)) return String(cell);
  const text = cell
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTER, '')
    .replace(/[\s\0-\x1f]+/g, ' ')
    .replace(/^="(.*)"$/, '$1')
    .trim();
  return BLANK_PLACEHOLDER.test(text) ? '' : text;
}

function convertToAscii(text: string): string {
  if (PLAIN_ASCII.test(text)) return text;
  return normalizeDigits(text.normalize('NFKC')).replace(/[−–—]/g, '-').replace(/^'/, '');
}

/** Returns the form in which numbers, dates and keywords are parsed: lower case, with ASCII digits and hyphens. */
export function foldText(cell: Cell): string {
  return convertToAscii(cleanText(cell)).toLowerCase();
}

/**
 * Returns a phone, bill, cheque or reference number as text, with its leading zeros.
 * Returns null for exponent notation that has lost digits, such as 9.19E+11.
 */
export function parseIdentifier(cell: Cell): string | null {
  const text = convertToAscii(cleanText(cell));
  const [, whole, fraction = '', exponent] = /^(\d)(?:[.,](\d+))?e\+(\d+)$/i.exec(text) ?? [];
  if (whole === undefined) return text.replace(/^(\d+)\.0+$/, '$1');
  const digitCount = Number(exponent) + 1;
  // A spreadsheet abbreviates long numbers only, so a short one with few digits ends in real zeros.
  const isExact = fraction.length + 1 >= digitCount || digitCount < 8;
  return isExact ? (whole + fraction).padEnd(digitCount, '0').slice(0, digitCount) : null;
}

/** Returns the key by which bill numbers and references are compared: without case, punctuation or zero padding. */
export function normalizeReference(text: string): string {
  return text.toLowerCase().replace(PUNCTUATION, '').replace(ZERO_PADDING, '');
}
