import type { Currency } from '../../domain/currency';
import type { Cell } from '../sheet';
import { type Concept, LEXICON } from './lexicon';
import { foldText } from './text';
import { hasConcept, parsePhrase } from './words';

export type DecimalMark = '.' | ',';

export interface NumberFormat {
  decimalMark: DecimalMark;
  /** The result is scaled by 10^decimals. */
  decimals: number;
  /** Without it, the words for any currency stay in the label. */
  currency?: Currency;
}

export interface ParsedNumber {
  /** Signed, and rounded half away from zero. */
  scaled: number;
  /** Whether rounding removed more than floating-point noise. */
  isRounded: boolean;
  /** The lower-case text beside the number, other than the currency: "kg", "dr", "%" or ''. */
  label: string;
}

const MAX_TEXT_LENGTH = 60;
/** A double holds 15 decimal digits exactly. Anything beyond them is noise, as in 274.65999999999997. */
const SIGNIFICANT_DIGITS = 15;
const PLAIN_NUMBER = /^\d+(\.\d+)?$/;
const NUMBER_PARTS = /^((?:[a-z\u0900-\u0d7f]\.|[^\d.,])*)([.,]?\d(?:[\d.,'’ ]*\d)?)(e[+-]?\d+)?(\D*)$/;
const GROUPED_DIGITS = /^(\d*|[1-9]\d{0,2}(_\d{2,3})*_\d{3})$/;
const RUPEE_WORDS = [...LEXICON.rupee.split(' '), 'rupees'];

function splitNumberText(cell: string): { digits: string; exponent: string; affixes: string } | null {
  if (cell.length > MAX_TEXT_LENGTH) return null;
  const [, prefix, digits, exponent = '', suffix = ''] = NUMBER_PARTS.exec(foldText(cell)) ?? [];
  return digits === undefined ? null : { digits, exponent, affixes: `${prefix} ${suffix.replace(/[/.,] ?[-=]+/, '')}` };
}

/** Returns the decimal mark that `cell` proves, 'either' for a value such as "1,005", or null if it has no mark. */
export function detectDecimalMark(cell: Cell): DecimalMark | 'either' | null {
  if (typeof cell === 'number') return null;
  const digits = PLAIN_NUMBER.test(cell) ? cell : (splitNumberText(cell)?.digits ?? '');
  const lastIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (lastIndex < 0) return null;
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return 'either';
  const lastMark = digits[lastIndex] === '.' ? '.' : ',';
  const otherMark = lastMark === '.' ? ',' : '.';
  return digits.indexOf(lastMark) === lastIndex ? lastMark : otherMark;
}

function scaleNumber(value: number, decimals: number, label: string): ParsedNumber | null {
  if (!Number.isFinite(value)) return null;
  const product = Math.abs(value) * 10 ** decimals;
  const exact =
    Math.abs(product - Math.round(product)) < 1e-6 ? product : Number(product.toPrecision(SIGNIFICANT_DIGITS));
  const magnitude = Math.round(exact);
  return { scaled: value < 0 ? 0 - magnitude : magnitude, isRounded: Math.abs(exact - magnitude) > 1e-4, label };
}

function listCurrencyWords({ code, symbol, name }: Currency): string[] {
  const rupeeWords = /rupee/i.test(name) ? RUPEE_WORDS : [];
  return [code.toLowerCase(), foldText(symbol), symbol.replace(/[a-z]/gi, ''), 'only', ...rupeeWords];
}

function extractLabel(affixes: string, currency: Currency | undefined): string {
  const currencyWords = currency ? listCurrencyWords(currency) : [];
  const words = affixes.split(/[\s.()+@/-]+/);
  return words.filter((word) => word !== '' && !currencyWords.includes(word)).join(' ');
}

/** Returns null unless `cell` holds exactly one number, correctly grouped for `format.decimalMark`. */
export function parseNumber(cell: Cell, { decimalMark, decimals, currency }: NumberFormat): ParsedNumber | null {
  if (typeof cell === 'number') return scaleNumber(cell, decimals, '');
  if (decimalMark === '.' && PLAIN_NUMBER.test(cell)) return scaleNumber(Number(cell), decimals, '');

  const parts = splitNumberText(cell);
  if (!parts) return null;
  const [whole = '', fraction = '0', ...surplus] = parts.digits.split(decimalMark);
  if (surplus.length > 0 || /\D/.test(fraction) || !GROUPED_DIGITS.test(whole.replace(/\D/g, '_'))) return null;
  const magnitude = Number(`${whole.replace(/\D/g, '')}.${fraction}${parts.exponent}`);
  const isNegative = /[-(]/.test(parts.affixes.replace(/\([a-z₹.]+\)/, ''));
  return scaleNumber(isNegative ? -magnitude : magnitude, decimals, extractLabel(parts.affixes, currency));
}

const LABEL_CONCEPTS: Concept[] = ['rupee', 'weight', 'crate', 'piece', 'per', 'percent', 'debit', 'credit', 'advance'];

/** Whether `cell` is a number, alone or with a unit, a side or a currency. "Seer 10 kg" is not. */
export function isNumberCell(cell: Cell): boolean {
  const label = (
    parseNumber(cell, { decimalMark: '.', decimals: 0 }) ?? parseNumber(cell, { decimalMark: ',', decimals: 0 })
  )?.label;
  if (label === undefined || label === '') return label === '';
  const { concepts, unknownWords } = parsePhrase(label);
  // A unit follows its number: "Wt 2" is a header.
  if (hasConcept(parsePhrase(foldText(cell).replace(/\d.*/, '')), 'weight', 'crate', 'piece')) return false;
  return (
    unknownWords.every((word) => word.length === 3) && concepts.every((concept) => LABEL_CONCEPTS.includes(concept))
  );
}

/** Under "Disc %" a cell is a percentage, but under "GST 5%" it is the amount. */
export function isPercentage(header: string, cell: Cell): boolean {
  return String(cell).endsWith('%') || (/%|percent/i.test(header) && !/\d/.test(header));
}
