import type { CollectionPlace, PaymentMethod } from '../../domain/entry';
import type { Unit } from '../../domain/quantity';
import type { Cell } from '../file/sheet';
import { foldText } from './text';

/** For each value, the pattern of its spellings in folded text without full stops. */
export type Vocabulary<Value extends string> = Record<Value, RegExp>;

export type Side = 'debit' | 'credit';

export const METHOD_WORDS: Vocabulary<PaymentMethod> = {
  cash: /\b(cash|csh)\b/,
  cheque: /\b(cheques?|check|chq|chk|cq|pdc|dd|draft)(\b|\d)/,
  transfer:
    /\b(transfer|trf|upi|g ?-?pay|google ?pay|phone ?pe|phone ?pay|paytm|bhim|neft|rtgs|imps|online|net ?banking|card|qr|wire|remittance)\b|^(by )?(bank|a\/c|account)( deposit| account)?$/,
};

export const PLACE_WORDS: Vocabulary<CollectionPlace> = {
  field: /\b(field|route|line|outside)\b/,
  office: /\b(office|shop|counter)\b/,
};

export const UNIT_WORDS: Vocabulary<Unit> = {
  kg: /\b(kgs?|kilos?|kilograms?)\b/,
  crate: /\b(crates?|crts?|box|boxes|bx|baskets?|trays?)\b/,
  piece: /\b(pieces?|pcs?|nos?|numbers?|each|ea)\b/,
};

export const SIDE_WORDS: Vocabulary<Side> = {
  debit: /^(d|dr|db|debit|withdrawal|owes|due|receivable|to receive|to collect)$/,
  credit: /^(c|cr|credit|deposit|advance|adv|payable|to pay)$/,
};

/** The kinds of row in a day book that mixes them. */
export const VOUCHER_WORDS: Vocabulary<'sales' | 'payments' | 'expenses' | 'other'> = {
  sales: /^((credit|cash|gst) )?sales?( invoice)?$|^(tax )?invoice$/,
  payments: /^(receipts?|rcpt|payment[ -]?in)$/,
  expenses: /^(expenses?|payment[ -]?out)$/,
  other: /\b(returns?|credit note|debit note|purchases?|contra|estimate|quotation|order)\b/,
};

/** Returns null unless `cell` spells exactly one value. */
export function parseKeyword<Value extends string>(cell: Cell, vocabulary: Vocabulary<Value>): Value | null {
  const text = foldText(cell).replaceAll('.', '');
  const [value, ...others] = (Object.keys(vocabulary) as Value[]).filter((key) => vocabulary[key].test(text));
  return others.length === 0 ? (value ?? null) : null;
}
