import { CONFIRMED_AFTER_DAYS } from '../../books/imports/import-content';
import { addDays, getLaterDate, requirePastOrToday } from '../../domain/date';
import { PAYMENT_METHODS, type PaymentMethod } from '../../domain/entry';
import { type Money, requirePositiveAmount } from '../../domain/money';
import { parsePayment } from '../../domain/payment';
import { sumBy } from '../../lib/collections';
import { memoize } from '../../lib/memoize';
import { parseMethod, parsePlace, parseStatus } from '../cells/keywords';
import { foldText, normalizeReference } from '../cells/text';
import type { Field } from '../headers/headers';
import type { Cell, SheetRow } from '../sheet';
import {
  createDateReader,
  createIdentifierReader,
  createKeywordReader,
  createMoneyReader,
  createNoteReader,
  createTextReader,
  listMoneyReaders,
} from '../table/columns';
import { createCellGetter, getHeader, hasColumn } from '../table/layout';
import { createMarkFinder } from '../table/row-checks';
import { CellError } from '../table/row-error';
import type { ResolveDoubt } from './doubts';
import type { PaymentRecord, SaleRecord } from './record';
import type { EntryHeading } from './sales';
import { applyDefault, type Source } from './source';

/** The last part of the fingerprint of a payment that a bill's pending amount or status implies. */
const IMPLIED_IDENTITY = 'implied';

export function isImpliedPayment({ fingerprint }: { fingerprint: string }): boolean {
  return fingerprint.endsWith(`|${IMPLIED_IDENTITY}`);
}

/** One sum of money in a row. */
export interface PaidPart {
  row: SheetRow;
  amount: Money;
  /** Null unless the amount's column says it. */
  method: PaymentMethod | null;
  /** Whether the sheet only says that the bill is paid, and not when. */
  isImplied?: boolean;
}

/** Reads each filled payment column. They must add up to the row's total paid, if it has one. */
export function createPaidPartsReader(source: Source): (row: SheetRow) => PaidPart[] {
  const readTotal = createMoneyReader(source, 'paidTotal', 'credit');
  const columns = [null, ...PAYMENT_METHODS].flatMap((method) => {
    const field: Field = method === null ? 'paid' : `${method}Amount`;
    return listMoneyReaders(source, field, 'credit').map((readAmount) => ({ method, field, readAmount }));
  });
  return (row) => {
    const parts: PaidPart[] = [];
    for (const { method, field, readAmount } of columns) {
      const amount = readAmount(row) ?? 0;
      if (amount !== 0) parts.push({ row, amount: requirePositiveAmount(amount, field), method });
    }
    const total = readTotal(row) ?? 0;
    if (total === 0) return parts;
    if (parts.length === 0) return [{ row, amount: total, method: null }];
    if (total !== sumBy(parts, ({ amount }) => amount)) throw new CellError('partsMismatch', 'paidTotal');
    return parts;
  };
}

export type PaymentBuilder = (
  heading: EntryHeading,
  part: PaidPart,
  resolveDoubt: ResolveDoubt,
  paidSale?: SaleRecord,
) => PaymentRecord;

export function createPaymentBuilder(source: Source): PaymentBuilder {
  const readPaymentDate = createDateReader(source, 'paymentDate');
  const readMethod = createKeywordReader(source, 'method', parseMethod);
  const getMethodCell = createCellGetter(source, 'method');
  const readStatusText = createTextReader(source, 'status');
  const readPlace = createKeywordReader(source, 'place', parsePlace);
  const readChequeNumber = createIdentifierReader(source, 'chequeNumber');
  const readBank = createTextReader(source, 'bank');
  const readChequeDate = createDateReader(source, 'chequeDate');
  const readClearedDate = createDateReader(source, 'clearedDate');
  const readReference = createIdentifierReader(source, 'reference');
  const readNote = createNoteReader(source);
  const readItem = createTextReader(source, 'item');
  const findMethod = memoize((text: string | null) => (text === null ? null : parseMethod(text)));
  const findStatus = memoize((text: string | null) => (text === null ? null : parseStatus(text)));
  const findMark = createMarkFinder(source);
  // A sheet that tracks each bill says which one a payment is for. In a running account it goes to the oldest.
  const isPaidBillByBill = !hasColumn(source, 'balance', 'oldBalance');
  const oldestPendingDate = addDays(source.today, -CONFIRMED_AFTER_DAYS);
  // A plain "Ref no" can be the number of a cash receipt.
  const isBankReference = /utr|upi|txn|trans|bank/i.test(getHeader(source, 'reference'));

  function readStatedMethod(row: SheetRow): PaymentMethod | null {
    const method = readMethod(row) ?? findMethod(readStatusText(row));
    if (method !== null) return method;
    if (/[1-9]/.test(readChequeNumber(row) ?? '')) return 'cheque';
    return isBankReference && readReference(row) !== null ? 'transfer' : null;
  }

  /** Cheque numbers and references often share one column, or follow the method, as in "Chq 004417". */
  function readInstrumentNumber(row: SheetRow, method: PaymentMethod, methodText: Cell): string | null {
    if (method === 'cash') return null;
    const number =
      method === 'cheque'
        ? (readChequeNumber(row) ?? readReference(row))
        : (readReference(row) ?? readChequeNumber(row));
    return number ?? /\d{4,}/.exec(foldText(methodText))?.[0] ?? null;
  }

  /** Takes the method from the row's details. A cheque without its number is still money in the bank. */
  function inferInstrument(row: SheetRow): { method: PaymentMethod; number: string | null } {
    const details = [readNote(row), readItem(row)].find((text) => findMethod(text) !== null) ?? null;
    const method = findMethod(details) ?? applyDefault(source, 'method');
    const number = readInstrumentNumber(row, method, method === 'cheque' ? (details ?? '') : '');
    return { method: details !== null && method === 'cheque' && number === null ? 'transfer' : method, number };
  }

  /** Returns whether the sheet says that the money has arrived, or null if it does not say. */
  function readIsSettled(row: SheetRow, method: PaymentMethod, resolveDoubt: ResolveDoubt): boolean | null {
    if (readClearedDate(row) !== null) return true;
    const text = readStatusText(row);
    if (text === null && method === 'cheque' && hasColumn(source, 'clearedDate')) return false;
    const status = findStatus(text) ?? (method === 'cash' ? null : findStatus(readNote(row)));
    if (text === null) return status === null || status === 'settled' ? null : false;
    if (method === 'cash' && (status === null || status === 'open')) resolveDoubt({ code: 'marked', text });
    else if (status === null) return resolveDoubt({ code: 'unknownStatus', text }) === 'alternative';
    // A method is no word on whether the bank has credited it.
    return status === 'settled' && findMethod(text) !== null ? null : status === 'settled';
  }

  return ({ rows, date: entryDate, party }, part, resolveDoubt, paidSale) => {
    const { row, amount } = part;
    const paymentDate = readPaymentDate(row);
    const date = paymentDate === null ? entryDate : requirePastOrToday(paymentDate, source.today, 'paymentDate');
    const statedMethod = part.method ?? readStatedMethod(row);
    const { method, number } =
      statedMethod === null
        ? inferInstrument(row)
        : { method: statedMethod, number: readInstrumentNumber(row, statedMethod, getMethodCell(row)) };
    const fields = parsePayment({
      date,
      amount,
      method,
      place: readPlace(row) ?? applyDefault(source, 'place'),
      chequeNumber: number,
      bank: readBank(row),
      chequeDate: readChequeDate(row),
      transferReference: number,
      note: readNote(row),
    });

    const effectiveDate = getLaterDate(getLaterDate(date, fields.chequeDate ?? date), readClearedDate(row) ?? date);
    // In a bill's row, the status is the bill's.
    const isSettled = (paidSale ? null : readIsSettled(row, method, resolveDoubt)) ?? effectiveDate < oldestPendingDate;
    // A row marked as bounced stays pending, because only a pending cheque can be bounced.
    const isConfirmed = method !== 'cash' && isSettled && effectiveDate <= source.today && findMark(row) === null;
    const isMethodStated = statedMethod !== null;
    const statedIdentity = isMethodStated ? (number === null ? method : normalizeReference(number)) : '';
    const fingerprint = [party.key, amount, part.isImplied ? IMPLIED_IDENTITY : statedIdentity].join('|');
    const confirmedOn = isConfirmed ? effectiveDate : null;
    const preferredSale = paidSale && isPaidBillByBill ? paidSale : null;
    return {
      kind: 'payment',
      rows,
      date,
      amount,
      fingerprint,
      party,
      fields,
      isMethodStated,
      confirmedOn,
      preferredSale,
    };
  };
}

/** Zoho repeats a payment, with its whole amount, on one row for each bill that it settles. */
export function createRepeatedPaymentFilter(source: Source): (records: PaymentRecord[]) => PaymentRecord[] {
  if (!hasColumn(source, 'paymentId')) return (records) => records;
  const readPaymentId = createIdentifierReader(source, 'paymentId');
  const firstRowNumbers = new Map<string, number>();
  function isFirstOccurrence({ rows: [row], date, fingerprint }: PaymentRecord): boolean {
    const paymentId = readPaymentId(row);
    if (paymentId === null) return true;
    const key = `${paymentId}|${date}|${fingerprint}`;
    if (!firstRowNumbers.has(key)) firstRowNumbers.set(key, row.rowNumber);
    return firstRowNumbers.get(key) === row.rowNumber;
  }
  return (records) => records.filter(isFirstOccurrence);
}
