import { memoize } from '../../lib/memoize';
import type { Concept } from '../cells/lexicon';
import { parseHeader, type Phrase } from '../cells/words';
import type { Cell } from '../sheet';
import { HEADER_RULES, type HeaderRule } from './header-rules';

export const HEADER_SEARCH_ROW_COUNT = 100;
const MAX_HEADER_LENGTH = 60;
/** A figure, an identifier, or a line that was split at the wrong delimiter. */
const NOT_A_HEADER = /^\d|\d{5}|[;\t|]|,.*,/;

export type SheetType = keyof typeof HEADER_RULES;
export type Field = { [Type in SheetType]: keyof (typeof HEADER_RULES)[Type] }[SheetType];

export const DATE_FIELDS: readonly Field[] = ['date', 'dueDate', 'paymentDate', 'chequeDate', 'clearedDate'];
export const QUANTITY_FIELDS: readonly Field[] = ['quantity', 'grossQuantity', 'tare', 'otherQuantity'];
export const METHOD_AMOUNT_FIELDS: readonly Field[] = ['cashAmount', 'transferAmount', 'chequeAmount'];
export const PAID_FIELDS: readonly Field[] = ['paid', ...METHOD_AMOUNT_FIELDS];
export const NUMBER_FIELDS: readonly Field[] = [
  ...QUANTITY_FIELDS,
  ...PAID_FIELDS,
  ...(['rate', 'amount', 'charge', 'discount', 'roundOff', 'total', 'paidTotal', 'categoryAmount'] as const),
  ...(['oldBalance', 'pending', 'balance', 'advance', 'credit', 'debit', 'creditLimit', 'creditDays'] as const),
];
export const UNREAD_FIELDS: readonly Field[] = ['calculated', 'ignored', 'skipReason'];

const MULTI_COLUMN_FIELDS: readonly Field[] = [
  ...PAID_FIELDS,
  ...UNREAD_FIELDS,
  ...(['tare', 'otherQuantity', 'charge', 'discount', 'categoryAmount'] as const),
];

export function allowsManyColumns(field: Field): boolean {
  return MULTI_COLUMN_FIELDS.includes(field);
}

export function listFields(sheetType: SheetType): Field[] {
  return Object.keys(HEADER_RULES[sheetType]) as Field[];
}

export interface HeaderMatch {
  field: Field;
  /** `partial`: the header has further words, which may change its meaning. */
  quality: 'exact' | 'ambiguous' | 'partial';
  /** Lower is better, among matches of one field and quality. */
  rank: number;
}

const parsePatterns = memoize((patterns: string): Concept[][] =>
  patterns === '' ? [] : patterns.split(',').map((pattern) => pattern.trim().split(/\s+/) as Concept[]),
);

function matchRule({ concepts, unknownWords }: Phrase, field: Field, rule: HeaderRule): HeaderMatch | undefined {
  if (!concepts.some((concept) => rule.patterns.includes(concept) || rule.ambiguous?.includes(concept)))
    return undefined;
  const exactPatterns = parsePatterns(rule.patterns);
  const [modifiers = []] = parsePatterns(rule.modifiers ?? '');
  const matches = [...exactPatterns, ...parsePatterns(rule.ambiguous ?? '')].flatMap(
    (pattern, index): HeaderMatch[] => {
      if (!pattern.every((concept) => concepts.includes(concept))) return [];
      const extras = concepts.filter((concept) => !pattern.includes(concept));
      const isCovered = unknownWords.length === 0 && extras.every((concept) => modifiers.includes(concept));
      const patternQuality = index < exactPatterns.length ? 'exact' : 'ambiguous';
      const rank = index + (extras.length + unknownWords.length) / 100;
      return [{ field, quality: isCovered ? patternQuality : 'partial', rank }];
    },
  );
  return matches.find(({ quality }) => quality !== 'partial') ?? matches[0];
}

/** Returns the fields that a header can name, in the order of `listFields`. */
export function matchHeader(sheetType: SheetType, header: Phrase): HeaderMatch[] {
  const rules = Object.entries(HEADER_RULES[sheetType]) as [Field, HeaderRule][];
  return rules.flatMap(([field, rule]) => matchRule(header, field, rule) ?? []);
}

/** Whether every word of `cell` is known, and together they name a field of some sheet type. */
export function isKnownHeader(cell: Cell): boolean {
  if (typeof cell === 'number' || cell.length > MAX_HEADER_LENGTH || NOT_A_HEADER.test(cell)) return false;
  const header = parseHeader(cell);
  if (header.unknownWords.length > 0 || header.concepts.length === 0) return false;
  const sheetTypes = Object.keys(HEADER_RULES) as SheetType[];
  return sheetTypes.some((sheetType) => matchHeader(sheetType, header).some(({ quality }) => quality !== 'partial'));
}
