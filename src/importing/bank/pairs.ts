import type { BankPayment } from '../../books/imports/bank-matches';
import { addDays, countDaysBetween, getLaterDate, type IsoDate } from '../../domain/date';
import { groupBy } from '../../lib/collections';
import { memoize } from '../../lib/memoize';
import { normalizeReference } from '../cells/text';
import type { BankCredit } from './read-statement';

/** A credit and a payment of the same amount that could be the same money. */
export interface Pair {
  credit: BankCredit;
  payment: BankPayment;
  basis: 'reference' | 'amount';
}

/** Covers a weekend next to a bank holiday. */
const MAX_DAYS_APART = 4;
const CASH_DEPOSIT = /\b(cash dep|by cash\b)/i;

function getExpectedDate({ date, chequeDate }: BankPayment): IsoDate {
  return getLaterDate(date, chequeDate ?? date);
}

function sortByDistance(pairs: Pair[]): Pair[] {
  const getDistance = ({ credit, payment }: Pair): number =>
    Math.abs(countDaysBetween(getExpectedDate(payment), credit.date));
  return pairs.sort((first, second) => getDistance(first) - getDistance(second));
}

/** A note such as "GPay" in the reference field has no digits, and identifies nothing. */
function listReferences({ chequeNumber, transferReference, bankReference }: BankPayment): string[] {
  return [chequeNumber, transferReference, bankReference].flatMap((text) =>
    text !== null && /[1-9]/.test(text) ? [text] : [],
  );
}

/** Returns each reference whole and its long runs of digits: "UTR 6070 1111 0002" also gives "607011110002". */
function listPaymentKeys(payment: BankPayment): string[] {
  const references = listReferences(payment).flatMap((text) => [
    text,
    ...(text.replace(/\s/g, '').match(/\d{9,}/g) ?? []),
    ...(/^\D*(\d{4,})\D*$/.exec(text)?.slice(1) ?? []),
  ]);
  return [...new Set(references.map(normalizeReference))];
}

function listCreditKeys({ reference, searchText }: BankCredit): string[] {
  const tokens = [
    reference ?? '',
    ...searchText.split(/\s+/),
    ...searchText.split(/[^a-z\d]+/i),
    ...searchText.split(/\D+/),
  ];
  return [...new Set(tokens.map(normalizeReference))].filter((key) => /\d/.test(key));
}

/** Returns the pairs in which the credit quotes the payment's reference or cheque number, closest in date first. */
export function listPairsByReference(credits: readonly BankCredit[], payments: readonly BankPayment[]): Pair[] {
  const keyedPayments = payments.flatMap((payment) => listPaymentKeys(payment).map((key) => ({ payment, key })));
  const paymentsByKey = groupBy(keyedPayments, ({ payment, key }) => `${payment.amount} ${key}`);
  const pairs = credits.flatMap((credit) =>
    listCreditKeys(credit)
      .flatMap((key) => paymentsByKey.get(`${credit.amount} ${key}`) ?? [])
      .map(({ payment }): Pair => ({ credit, payment, basis: 'reference' })),
  );
  return sortByDistance(pairs);
}

function canPairByDate({ credit, payment }: Pair): boolean {
  if (payment.creditDate !== null)
    return payment.creditDate === credit.date && payment.bankReference === credit.reference;
  if (CASH_DEPOSIT.test(credit.narration)) return false;
  const haveDifferentReferences = credit.reference !== null && listReferences(payment).length > 0;
  const isChequeForTransfer = credit.chequeNumber !== null && payment.method === 'transfer';
  return !haveDifferentReferences && !isChequeForTransfer && credit.date >= (payment.chequeDate ?? credit.date);
}

/** Returns the pairs that are a few days apart at most and have no conflicting references, closest first. */
export function listPairsByDate(credits: readonly BankCredit[], payments: readonly BankPayment[]): Pair[] {
  const paymentsByDay = groupBy(
    payments,
    (payment) => `${payment.amount} ${payment.creditDate ?? getExpectedDate(payment)}`,
  );
  const listNearbyDates = memoize((date: IsoDate) =>
    Array.from({ length: 2 * MAX_DAYS_APART + 1 }, (_, index) => addDays(date, index - MAX_DAYS_APART)),
  );
  const pairs = credits.flatMap((credit) =>
    listNearbyDates(credit.date)
      .flatMap((date) => paymentsByDay.get(`${credit.amount} ${date}`) ?? [])
      .map((payment): Pair => ({ credit, payment, basis: 'amount' })),
  );
  return sortByDistance(pairs.filter(canPairByDate));
}
