import { addDays, getLaterDate } from '../../domain/date';
import type { PaymentMethod } from '../../domain/entry';
import { parsePayment } from '../../domain/payment';
import { METHOD_WORDS, PLACE_WORDS } from '../cells/keywords';
import { normalizeReference } from '../cells/text';
import type { SheetRow } from '../file/sheet';
import {
  createDateReader,
  createIdentifierReader,
  createKeywordReader,
  createMoneyReader,
  createTextReader,
} from '../table/columns';
import { createMarkFinder } from '../table/row-checks';
import { requireValue } from '../table/row-error';
import { getCell, getHeader } from '../table/table';
import { createPartyReader } from './party';
import type { PaymentRecord } from './record';
import { applyDefault, createEntryDateReader, type Source } from './source';

/** Cheques and transfers older than this are imported as cleared and reconciled. */
export const CONFIRMED_AFTER_DAYS = 30;

export function createPaymentParser(source: Source): (row: SheetRow) => PaymentRecord {
  const readDate = createEntryDateReader(source);
  const readParty = createPartyReader(source);
  const readAmount = createMoneyReader(source, 'amount', 'credit');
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

  return (row) => {
    const date = readDate(row);
    const party = readParty(row);
    const amount = requireValue(readAmount(row), 'amount');
    const statedMethod = readMethod(row) ?? inferMethod(row);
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
  };
}
