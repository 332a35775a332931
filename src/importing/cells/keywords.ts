import type { CollectionPlace, PaymentMethod } from '../../domain/entry';
import type { Unit } from '../../domain/quantity';
import type { Cell } from '../sheet';
import { foldText } from './text';

/** For each value, the pattern of its spellings in folded text without full stops. */
export type Vocabulary<Value extends string> = Record<Value, RegExp>;

export type Side = 'debit' | 'credit';

const CASH = /\b(cash|csh)\b/;
const CHEQUE = /\b(cheques?|check|chq|chk|cq|pdc|dd|draft)(\b|\d)/;
const TRANSFER =
  /\b(transfer|trf|upi|g ?-?pay|google ?pay|phone ?pe|phone ?pay|paytm|bhim|neft|rtgs|imps|online|net ?banking|card|qr|wire|remittance)\b|^(by )?(a\/c|account)( deposit)?$/;
const BANK_NAME = /\b(bank|sbi|hdfc|icici|axis|federal|canara|kotak|pnb|iob|idbi|idfc)\b/;

export const METHOD_WORDS: Vocabulary<PaymentMethod> = {
  cash: CASH,
  cheque: CHEQUE,
  // Billing programs give the bank account as the method, but "SBI cheque" is a cheque.
  transfer: new RegExp(`${TRANSFER.source}|^(?!.*(${CASH.source}|${CHEQUE.source})).*${BANK_NAME.source}`),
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
export const VOUCHER_WORDS: Vocabulary<'sales' | 'payments' | 'expenses' | 'inOrOut' | 'other'> = {
  sales: /^((credit|cash|gst) )?sales?( invoice)?$|^(tax )?invoice$/,
  payments: /^((cash |bank )?receipts?|rcpt|payment[ -]?(in|received)|customer payment)$/,
  expenses: /^(expenses?|payment[ -]?out)$/,
  // Money paid out in Tally, but money received in other programs.
  inOrOut: /^((cash |bank )?payments?|pymt)$/,
  other:
    /\b(returns?|credit note|debit note|purchases?|contra|journal|estimate|quotation|order|proforma|challan|refund|balance)\b/,
};

/** Returns null unless `cell` spells exactly one value. */
export function parseKeyword<Value extends string>(cell: Cell, vocabulary: Vocabulary<Value>): Value | null {
  const text = foldText(cell).replaceAll('.', '');
  const [value, ...others] = (Object.keys(vocabulary) as Value[]).filter((key) => vocabulary[key].test(text));
  return others.length === 0 ? (value ?? null) : null;
}
