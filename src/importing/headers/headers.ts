import type { Cell } from '../sheet';
import { HEADER_LISTS } from './header-lists';

export const HEADER_SEARCH_ROW_COUNT = 100;
const MAX_HEADER_LENGTH = 60;
/** The Arabic and Indian scripts, with their joiners. */
const NATIVE_SCRIPT = /[\u0600-\u0dff]|\u200c|\u200d/g;

export type SheetType = keyof typeof HEADER_LISTS;
export type Field = { [Type in SheetType]: keyof (typeof HEADER_LISTS)[Type] }[SheetType];

const WORD_SYNONYMS = new Map(
  Object.entries({
    number: 'no',
    num: 'no',
    amt: 'amount',
    qty: 'quantity',
    chq: 'cheque',
    bal: 'balance',
    reference: 'ref',
  }),
);

function foldHeader(text: string): string {
  const words = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\((dr|cr)\.?\)/, ' $1')
    .replace(/(.)[([].*[)\]]/, '$1')
    .replace(/(.) as (on|of|at) .*\d.*/, '$1')
    .replace(/(.)\b(in )?(rs|inr|rupees)\b/, '$1')
    .replace(/['’]s\b|\bthe\b/g, '')
    .replace('#', ' no')
    .split(/[\s!-/:-@[-`₹’]+/);
  return words.map((word) => WORD_SYNONYMS.get(word) ?? word).join('');
}

export function listFields(sheetType: SheetType): Field[] {
  return Object.keys(HEADER_LISTS[sheetType]) as Field[];
}

function splitHeaderList(list: string): string[] {
  return list.replace(/\s/g, '').split(',');
}

/** Returns normalized headers, best first. */
export function listHeaderKeys(sheetType: SheetType, field: Field): string[] {
  const lists: Partial<Record<Field, string>> = HEADER_LISTS[sheetType];
  return splitHeaderList(lists[field] ?? '');
}

const KNOWN_HEADER_KEYS = new Set(
  Object.values(HEADER_LISTS).flatMap((lists) => Object.values(lists).flatMap(splitHeaderList)),
);

/** Returns the key by which headers are compared. "Amt. (in Rs.)", "AMOUNT" and "തുക (Amount)" have the same key. */
export function normalizeHeader(cell: Cell): string {
  const text = String(cell).slice(0, MAX_HEADER_LENGTH);
  const englishText = text.replace(NATIVE_SCRIPT, '');
  if (englishText === text) return foldHeader(text);
  const englishKey = foldHeader(englishText.trim());
  return KNOWN_HEADER_KEYS.has(englishKey) ? englishKey : foldHeader(text);
}

export function isKnownHeader(cell: Cell): boolean {
  return KNOWN_HEADER_KEYS.has(normalizeHeader(cell));
}
