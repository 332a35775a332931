import { addDays, getLaterDate, type IsoDate } from '../../domain/date';
import { PAYMENT_METHODS, type PaymentMethod } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { parsePayment } from '../../domain/payment';
import { sumBy } from '../../lib/collections';
import { METHOD_WORDS, PLACE_WORDS } from '../cells/keywords';
import { normalizeReference } from '../cells/text';
import type { SheetRow } from '../sheet';
import {
  createDateReader,
  createIdentifierReader,
  createKeywordReader,
  createMoneyReader,
  createPartReader,
  createTextReader,
} from '../table/columns';
import { listExtraTransferColumns } from '../table/part-columns';
import { createMarkFinder } from '../table/row-checks';
import { CellError, requireValue } from '../table/row-error';
import { getCell, getHeader } from '../table/table';
import { createPartyReader, type Party } from './party';
import type { PaymentRecord } from './record';
import { applyDefault, createEntryDateReader, type Source } from './source';

/** Cheques and transfers older than this are imported as cleared and reconciled. */
export const CONFIRMED_AFTER_DAYS = 30;

/** `method` is null unless the amount's column implies it. */
interface MethodAmount {
  method: PaymentMethod | null;
  amount: Money;
}

/** Reads a row's one amount, or one for each filled method column, which must add up to the row's amount. */
function createMethodAmountReader(source: Source): (row: SheetRow) => MethodAmount[] {
  const readTotal = createMoneyReader(source, 'amount', 'credit');
  const columns = PAYMENT_METHODS.filter((method) => `${method}Amount` in source.mapping).map((method) => ({
    method,
    readAmount: createMoneyReader(source, `${method}Amount`, 'credit'),
  }));
  for (const columnIndex of listExtraTransferColumns(source)) {
    columns.push({ method: 'transfer', readAmount: createPartReader(source, 'transferAmount', columnIndex, 'credit') });
  }
  return (row) => {
    const parts = columns
      .map(({ method, readAmount }) => ({ method, amount: readAmount(row) ?? 0 }))
      .filter(({ amount }) => amount !== 0);
    const total = readTotal(row);
    if (parts.length === 0) return [{ method: null, amount: requireValue(total, 'amount') }];
    if (total !== null && total !== sumBy(parts, ({ amount }) => amount))
      throw new CellError('partsMismatch', 'amount');
    return parts;
  };
}

export function createPaymentParser(source: Source): (row: SheetRow) => PaymentRecord[] {
  const readDate = createEntryDateReader(source);
  const readParty = createPartyReader(source);
  const readPaymentId = createIdentifierReader(source, 'paymentId');
  const readMethodAmounts = createMethodAmountReader(source);
  const readMethod = createKeywordReader(source, 'method', METHOD_WORDS);
  const readPlace = createKeywordReader(source, 'place', PLACE_WORDS);
  const readChequeNumber = createIdentifierReader(source, 'chequeNumber');
  const readBank = createTextReader(source, 'bank');
  const readChequeDate = createDateReader(source, 'chequeDate');
  const readReference = createIdentifierReader(source, 'reference');
  const readNote = createTextReader(source, 'note');
  const findMark = createMarkFinder(source);
  const oldestPendingDate = addDays(source.today, -CONFIRMED_AFTER_DAYS);
  // A plain "Ref no" can be the number of a cash receipt.
  const isBankReference = /utr|upi|txn|trans|bank/i.test(getHeader(source, 'reference'));

  function inferMethod(row: SheetRow): PaymentMethod | null {
    if (/[1-9]/.test(readChequeNumber(row) ?? '')) return 'cheque';
    return isBankReference && readReference(row) !== null ? 'transfer' : null;
  }

  /** Cheque numbers and references often share one column, or follow the method, as in "Chq 004417". */
  function readInstrumentNumber(row: SheetRow, method: PaymentMethod): string | null {
    if (method === 'cash') return null;
    const number =
      method === 'cheque'
        ? (readChequeNumber(row) ?? readReference(row))
        : (readReference(row) ?? readChequeNumber(row));
    return number ?? /\d{4,}/.exec(String(getCell(source, row, 'method')))?.[0] ?? null;
  }

  function buildRecord(row: SheetRow, date: IsoDate, party: Party, part: MethodAmount): PaymentRecord {
    const { amount } = part;
    const statedMethod = part.method ?? readMethod(row) ?? inferMethod(row);
    const method = statedMethod ?? applyDefault(source, 'method');
    const number = readInstrumentNumber(row, method);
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

    const effectiveDate = getLaterDate(date, fields.chequeDate ?? date);
    // A row marked as bounced stays pending, because only a pending cheque can be bounced.
    const isConfirmed = method !== 'cash' && effectiveDate < oldestPendingDate && findMark(row) === null;
    const isMethodStated = statedMethod !== null;
    const identity = number === null ? method : normalizeReference(number);
    const fingerprint = `${party.key}|${amount}|${isMethodStated ? identity : ''}`;
    const confirmedOn = isConfirmed ? effectiveDate : null;
    return { kind: 'payment', rows: [row], date, amount, fingerprint, party, fields, isMethodStated, confirmedOn };
  }

  // Zoho repeats a payment, with its whole amount, on one row for each bill that it settles.
  const seenKeys = new Set<string>();
  function isFirstOccurrence({ rows, date, fingerprint }: PaymentRecord): boolean {
    const paymentId = readPaymentId(rows[0]);
    if (paymentId === null) return true;
    const key = `${paymentId}|${date}|${fingerprint}`;
    const isFirst = !seenKeys.has(key);
    seenKeys.add(key);
    return isFirst;
  }

  return (row) => {
    const date = readDate(row);
    const party = readParty(row);
    return readMethodAmounts(row)
      .map((part) => buildRecord(row, date, party, part))
      .filter(isFirstOccurrence);
  };
}
