import type { BankLine } from '../../books/imports/bank-matches';
import { MAX_NAME_LENGTH } from '../../domain/strings';
import { normalizeReference } from '../cells/text';

/** How the money moved, as far as the bank says. */
type Channel = 'cheque' | 'transfer' | 'cash' | 'interest' | 'unknown';

/** What the narration and the reference cells of a line say. */
export interface LineText extends Pick<BankLine, 'narration' | 'chequeNumber' | 'fingerprint'> {
  channel: Channel;
  /** Whether it speaks of a return, rejection or reversal, and not of the bank's fee for one. */
  isReturn: boolean;
  /** As the bank wrote them, the likeliest first. */
  references: string[];
  /** Each token that could be a payment's reference or cheque number, normalized. */
  keys: string[];
}

// These are matched against lower-case words with one space between them. The first channel that fits is taken.
const CHANNEL_WORDS: [Channel, RegExp][] = [
  ['transfer', /\b(upi|upiab|upiin|neft|rtgs|imps|mmt|inft|tpt|gpay|phonepe|paytm|bhim)\b/],
  ['cash', /\b(cash ?dep[a-z]*|csh ?dep|by cash|cash (receipt|self)|cdm|bna)\b|^cash\b/],
  ['interest', /\b(interest|sbint|intt? ?(pd|paid|cr|credit))\b/],
  ['cheque', /\b(chq[a-z]*|cheques?|(ow)?clg[a-z]*|clng|clearing|cts|micr)\b/],
];
const RETURN_WORDS =
  /\b((chq|(ow)?clg)?(ret|retd|retn|rtn|rtnd|return|returned)|rej|reject(ed)?|bounced?|dishonou?r(ed)?|unpaid|insuff[a-z]*|rev|rvsl|reversal|reversed)\b/;
const FEE_WORDS = /\b(charges?|chgs?|chrgs?|fees?|[cis]?gst|penalty)\b/;

/** Shorter runs of digits in a narration are dates, branch codes and the like. */
const NARRATION_REFERENCE = /\b[a-z]{0,6}\d{9,}\b/gi;
const CHEQUE_NUMBER_LENGTH = 6;
/** Six digits anywhere, or fewer where the bank drops leading zeros: alone in a cell, or after a word for it. */
const CHEQUE_NUMBER_PATTERNS = [
  /(?:^|\b(?:inst|chq|cheque|no|reject)\W*)0*(\d{1,6})(?=$|[^\d./-]|.\D)/i,
  /\b0*(\d{6})\b/,
];
/** A UPI address often holds the payer's phone number, which is on each of their payments. */
const MOBILE_NUMBER = /^(91)?[6-9]\d{9}$/;
const MAX_FINGERPRINT_LENGTH = 200;

export function isMobileNumber(key: string): boolean {
  return MOBILE_NUMBER.test(key);
}

function listKeys(cells: string[], narration: string): string[] {
  const text = [...cells, narration].join(' ');
  const tokens = [/\s+/, /[^a-z\d]+/i, /\D+/].flatMap((separator) => text.split(separator));
  const keys = [...new Set([...cells, ...tokens.filter((token) => /\d{4}/.test(token))])].map(normalizeReference);
  return [...new Set(keys)].filter((key) => /[1-9]/.test(key));
}

function findChequeNumber(texts: string[]): string | null {
  const numbers = texts.flatMap((text) => CHEQUE_NUMBER_PATTERNS.map((pattern) => pattern.exec(text)?.[1] ?? ''));
  const number = numbers.find((digits) => /[1-9]/.test(digits));
  return number === undefined ? null : number.padStart(CHEQUE_NUMBER_LENGTH, '0');
}

/** `referenceCell` and `chequeCell` are '' where the line has none. */
export function parseLineText(narration: string, referenceCell: string, chequeCell: string): LineText {
  const words = `${narration} ${referenceCell}`
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .trim();
  const channel = CHANNEL_WORDS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'unknown';
  const isReturn = RETURN_WORDS.test(words) && !FEE_WORDS.test(words);
  const speaksOfCheque = channel === 'cheque' || (channel === 'unknown' && isReturn);
  const chequeTexts = speaksOfCheque ? [chequeCell, referenceCell, narration] : [chequeCell];
  const chequeNumber = speaksOfCheque || channel === 'unknown' ? findChequeNumber(chequeTexts) : null;

  const cells = [referenceCell, chequeCell].filter((cell) => cell !== '');
  const isLong = (text: string): boolean => /\d{9}/.test(text);
  const narrationReferences = (narration.match(NARRATION_REFERENCE) ?? []).filter((text) => !isMobileNumber(text));
  return {
    narration,
    channel,
    isReturn,
    chequeNumber,
    // The payer knows the UTR, which is long, and not the bank's own short number.
    references: [...cells.filter(isLong), ...narrationReferences, ...cells.filter((cell) => !isLong(cell))].map(
      (text) => text.slice(0, MAX_NAME_LENGTH),
    ),
    keys: listKeys([...cells, chequeNumber ?? ''], narration),
    fingerprint: [...cells, narration].map(normalizeReference).join('').slice(0, MAX_FINGERPRINT_LENGTH),
  };
}

export function canBeCheque({ channel }: LineText): boolean {
  return channel === 'cheque' || channel === 'unknown';
}

export function isChequeLine({ channel, chequeNumber }: LineText): boolean {
  return channel === 'cheque' || chequeNumber !== null;
}

/** Returns a function that tells whether only one of `lines` has a key. */
export function createUniqueKeyTest(lines: readonly LineText[]): (key: string) => boolean {
  const lineCounts = new Map<string, number>();
  for (const { keys } of lines) {
    for (const key of keys) lineCounts.set(key, (lineCounts.get(key) ?? 0) + 1);
  }
  return (key) => lineCounts.get(key) === 1;
}
