import type { CollectionPlace, PaymentMethod } from '../../domain/entry';
import type { Unit } from '../../domain/quantity';
import type { Cell } from '../sheet';
import type { Concept } from './lexicon';
import { foldText } from './text';
import { hasConcept, hasOnlyConcepts, parsePhrase, type Phrase, splitWords } from './words';

/** Returns null unless `phrase` has the concepts of exactly one value. */
function findOnlyValue<Value extends string>(phrase: Phrase, conceptsByValue: Record<Value, Concept[]>): Value | null {
  const values = (Object.keys(conceptsByValue) as Value[]).filter((key) => hasConcept(phrase, ...conceptsByValue[key]));
  return values.length === 1 ? (values[0] ?? null) : null;
}

export function parseMethod(cell: Cell): PaymentMethod | null {
  const phrase = parsePhrase(cell);
  if (hasConcept(phrase, 'cash', 'cheque', 'transfer')) {
    return findOnlyValue(phrase, { cash: ['cash'], cheque: ['cheque'], transfer: ['transfer'] });
  }
  // Billing programs give the bank account as the method.
  return hasConcept(phrase, 'bank') || hasOnlyConcepts(phrase, 'account', 'deposit', 'by') ? 'transfer' : null;
}

export function parsePlace(cell: Cell): CollectionPlace | null {
  if (splitWords(cell).includes('route')) return 'field';
  const phrase = parsePhrase(cell);
  return hasOnlyConcepts(phrase, 'shop')
    ? 'office'
    : findOnlyValue(phrase, { field: ['field', 'line'], office: ['office'] });
}

export function findUnit(phrase: Phrase): Unit | null {
  return findOnlyValue(phrase, { kg: ['weight'], crate: ['crate'], piece: ['piece'] });
}

export function parseUnit(cell: Cell): Unit | null {
  const phrase = parsePhrase(cell);
  return findUnit(phrase) ?? (hasOnlyConcepts(phrase, 'no', 'number') ? 'piece' : null);
}

export type Side = 'debit' | 'credit';

const SIDE_LETTERS = new Map<string, Side>([
  ['d', 'debit'],
  ['c', 'credit'],
]);

export function parseSide(cell: Cell): Side | null {
  const phrase = parsePhrase(cell);
  if (phrase.unknownWords.length > 0) return SIDE_LETTERS.get(splitWords(cell).join()) ?? null;
  return findOnlyValue(phrase, {
    debit: ['debit', 'withdrawal', 'udhar', 'given', 'pending', 'due', 'balance'],
    credit: ['credit', 'deposit', 'paid', 'advance', 'payable'],
  });
}

/** `inOrOut` is "Payment": money paid out in Tally, but money received in other programs. */
export type VoucherType = 'sale' | 'cashSale' | 'receipt' | 'expense' | 'inOrOut' | 'other';

/** Reads the kind of a row in a day book that mixes them. */
export function parseVoucherType(cell: Cell): VoucherType | null {
  const phrase = parsePhrase(cell);
  if (hasConcept(phrase, 'returned', 'purchase', 'otherEntry', 'balance', 'discount')) return 'other';
  if (hasConcept(phrase, 'expense')) return 'expense';
  if (hasConcept(phrase, 'receipt', 'paid')) return 'receipt';
  if (hasConcept(phrase, 'payment')) {
    if (hasConcept(phrase, 'withdrawal')) return 'expense';
    return hasConcept(phrase, 'customer') || splitWords(cell).includes('in') ? 'receipt' : 'inOrOut';
  }
  if (!hasConcept(phrase, 'sale', 'bill', 'udhar', 'given')) return null;
  return hasConcept(phrase, 'cash') ? 'cashSale' : 'sale';
}

/** Of a bill, whether it is paid. Of a cheque or transfer, whether the bank has credited it. */
export type Status = 'settled' | 'open' | 'partial' | 'reversed';

const STATUS_MODIFIERS: Concept[] = ['bill', 'sale', 'amount', 'payment', 'by', 'date', 'bank', 'account'];
const METHOD_CONCEPTS: Concept[] = ['cash', 'cheque', 'transfer', 'bank'];
const SETTLED_CONCEPTS: Concept[] = ['paid', 'yes', ...METHOD_CONCEPTS];
const OPEN_CONCEPTS: Concept[] = ['pending', 'due', 'balance', 'waiting', 'credit', 'udhar'];

/** Returns null if any word is unknown or the words conflict, as in "will be paid" and "no dues". */
export function parseStatus(cell: Cell): Status | null {
  const phrase = parsePhrase(cell);
  if (hasConcept(phrase, 'cancelled', 'returned', 'failed')) return 'reversed';
  if (!hasOnlyConcepts(phrase, ...STATUS_MODIFIERS, ...SETTLED_CONCEPTS, ...OPEN_CONCEPTS, 'no', 'partial'))
    return null;
  if (hasConcept(phrase, 'partial')) return 'partial';
  if (hasConcept(phrase, 'no')) return hasConcept(phrase, 'pending', 'due', 'balance') ? null : 'open';
  if (hasConcept(phrase, ...OPEN_CONCEPTS)) return hasConcept(phrase, 'paid', 'cash', 'transfer') ? null : 'open';
  return hasConcept(phrase, ...SETTLED_CONCEPTS) ? 'settled' : null;
}

const FLAG_STATUSES = new Map<string, Status>([
  ['1', 'settled'],
  ['0', 'open'],
]);
const NUMERIC_DATE = /\b\d{1,2}[/-]\d{1,2}([/-]\d{2,4})?\b/g;

function hasFigure(cell: Cell): boolean {
  return /\d/.test(foldText(cell).replace(NUMERIC_DATE, ''));
}

/** Reads a cell of a bill's status column. With a figure, as in "Paid 2000", the words may cover only part of the bill. */
export function parseBillStatus(cell: Cell): Status | null {
  return FLAG_STATUSES.get(String(cell)) ?? (hasFigure(cell) ? 'partial' : parseStatus(cell));
}

/** Whether a remark on a bill can mean that some of it is paid, as "by GPay", "Settled" and "bal 2000" do. */
export function mentionsPayment(note: string): boolean {
  const phrase = parsePhrase(note);
  if (hasConcept(phrase, 'paid', 'cash', 'transfer', 'advance') || parseStatus(note) === 'settled') return true;
  return hasConcept(phrase, 'balance', 'pending') && hasFigure(note);
}

const PAYMENT_CONCEPTS: Concept[] = ['paid', 'payment', 'receipt', ...METHOD_CONCEPTS];

/** Whether `phrase` describes nothing but a payment, as "Cash received" does. */
export function isPaymentDescription(phrase: Phrase): boolean {
  const modifiers: Concept[] = ['by', 'amount', 'rupee', 'account', 'no', 'partial'];
  return hasConcept(phrase, ...PAYMENT_CONCEPTS) && hasOnlyConcepts(phrase, ...PAYMENT_CONCEPTS, ...modifiers);
}

/** Whether `name` stands for whoever paid at the counter, as "Cash" and "Counter sales" do. */
export function isCashParty(name: string): boolean {
  const phrase = parsePhrase(name);
  const isCounterSale = hasConcept(phrase, 'office') && hasConcept(phrase, 'sale');
  const isPlain = hasOnlyConcepts(phrase, 'cash', 'office', 'sale', 'bill', 'customer', 'account');
  return isPlain && (hasConcept(phrase, 'cash') || isCounterSale);
}

/** Reads the label of a bill's row that is no item or charge, as "Less: discount" and "Cash paid" are. */
export function parseLineLabel(cell: Cell): 'discount' | 'roundOff' | 'payment' | null {
  const phrase = parsePhrase(cell);
  if (hasConcept(phrase, 'roundOff')) return 'roundOff';
  if (hasConcept(phrase, 'discount', 'returned')) return 'discount';
  if (hasConcept(phrase, 'charge', 'species')) return hasConcept(phrase, 'less') ? 'discount' : null;
  if (hasConcept(phrase, 'paid', 'advance') || isPaymentDescription(phrase)) return 'payment';
  return hasConcept(phrase, 'less') ? 'discount' : null;
}

/** Whether `cell` describes an entry, as "Seer 10 kg" and "By cash" do, and so is no customer's name. */
export function isEntryDescription(cell: Cell): boolean {
  const phrase = parsePhrase(cell);
  if (hasConcept(phrase, 'species', 'weight')) return true;
  return phrase.unknownWords.length === 0 && phrase.concepts.length > 0 && !hasConcept(phrase, 'shop', 'area');
}
