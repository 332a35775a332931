// What speaks for and against a line and a payment of the same amount being the same money.

import type { CustomerListItem } from '../../books/customers/customer-list';
import type { BankPayment } from '../../books/imports/bank-matches';
import { normalizeReference } from '../cells/text';
import { isChequeLine, isMobileNumber } from './line-text';
import type { StatementLine } from './read-statement';

export type Payer = Pick<CustomerListItem, 'id' | 'name'>;

export interface NamedLine extends StatementLine {
  /** The customers whom the narration can name. */
  payers: Payer[];
}

const MIN_IDENTIFYING_LENGTH = 6;
const MIN_SUFFIX_LENGTH = 4;

/** A note such as "GPay" in the reference field has no digits, and identifies nothing. */
function listTypedReferences({ chequeNumber, transferReference, bankReference }: BankPayment): string[] {
  const texts = chequeNumber === null ? [transferReference, bankReference] : [chequeNumber];
  return texts.flatMap((text) => (text !== null && /[1-9]/.test(text) ? [text] : []));
}

/** Returns each reference whole and its long runs of digits: "UTR 6070 1111 0002" also gives "607011110002". */
export function listPaymentKeys(payment: BankPayment): string[] {
  const references = listTypedReferences(payment).flatMap((text) => [
    text,
    ...(text.replace(/\s/g, '').match(/\d{9,}/g) ?? []),
    ...(/^\D*(\d{4,})\D*$/.exec(text)?.slice(1) ?? []),
  ]);
  return [...new Set(references.map(normalizeReference))];
}

/** Whether `key` is long enough to stand for one transfer. */
export function isIdentifyingKey(key: string): boolean {
  return key.length >= MIN_IDENTIFYING_LENGTH && !isMobileNumber(key);
}

/** Whether the line has the payment's reference, or a number that ends in it, as when only four digits were typed. */
export function quotesReference(line: StatementLine, payment: BankPayment): boolean {
  const suffixes = listTypedReferences(payment)
    .map((text) => text.replace(/\D/g, ''))
    .filter((digits) => digits.length >= MIN_SUFFIX_LENGTH);
  const paymentKeys = listPaymentKeys(payment);
  return line.keys.some((key) => paymentKeys.includes(key) || suffixes.some((suffix) => key.endsWith(suffix)));
}

export function hasOtherReference(line: StatementLine, payment: BankPayment): boolean {
  const lineHasOne = payment.method === 'cheque' ? line.chequeNumber !== null : line.references.length > 0;
  return lineHasOne && listTypedReferences(payment).length > 0 && !quotesReference(line, payment);
}

export function fitsMethod(line: StatementLine, payment: BankPayment): boolean {
  return (payment.method === 'cheque') === isChequeLine(line);
}

export function namesCustomer({ payers }: NamedLine, payment: BankPayment): boolean {
  return payers.some(({ id }) => id === payment.customerId);
}

export function namesOtherCustomer(line: NamedLine, payment: BankPayment): boolean {
  return line.payers.length > 0 && !namesCustomer(line, payment);
}

/** Returns the one customer whom the narration names, if there is exactly one. */
export function findSolePayer({ payers }: NamedLine): Payer | undefined {
  return payers.length === 1 ? payers[0] : undefined;
}

export function isUnconfirmed({ confirmedOn, chequeStatus }: BankPayment): boolean {
  return confirmedOn === null && chequeStatus !== 'bounced';
}
