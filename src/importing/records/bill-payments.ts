// What a bill's own rows say has been paid on it: an amount, what is left, or only a status.

import type { Money } from '../../domain/money';
import type { CounterMethod } from '../../domain/sale-terms';
import { sumBy } from '../../lib/collections';
import { memoize } from '../../lib/memoize';
import { mentionsPayment, parseBillStatus, parseMethod } from '../cells/keywords';
import { cleanText } from '../cells/text';
import { PAID_FIELDS } from '../headers/headers';
import { isFilled, type SheetRow } from '../sheet';
import { createMoneyReader, createNoteReader, createTextReader } from '../table/columns';
import { getCell, hasColumn, listColumns } from '../table/layout';
import { CellError } from '../table/row-error';
import { listDistinctCells } from '../table/table';
import { isRepeated } from './calculate-bill';
import type { ResolveDoubt } from './doubts';
import { mapRows } from './parse-groups';
import { createPaidPartsReader, type PaidPart } from './payments';
import type { RowGroup, SaleRecord } from './record';
import { isRoundingOf } from './sale-rows';
import type { Source } from './source';

type BillPaymentReader = (sale: SaleRecord, isPaidAtOnce: boolean, resolveDoubt: ResolveDoubt) => PaidPart[];

const PAID_DATE_FIELDS = ['paymentDate', 'clearedDate'] as const;

function sumParts(parts: PaidPart[]): Money {
  return sumBy(parts, ({ amount }) => amount);
}

/** Throws `CellError` unless `parts` is one payment of the whole bill. */
export function getCashMethod(source: Source, sale: SaleRecord, parts: PaidPart[]): CounterMethod {
  const [part] = parts;
  if (parts.length > 1 || part?.amount !== sale.amount) throw new CellError('cashParty', 'customer');
  const method =
    part.method ?? parseMethod(getCell(source, part.row, 'method')) ?? parseMethod(getCell(source, part.row, 'status'));
  return method === null || method === 'cash' ? 'cash' : 'transfer';
}

/** Returns a function that tells whether words mark a bill as paid in full, where its rows have no figure for that. */
function createPaidWordsTest(source: Source): (row: SheetRow, resolveDoubt: ResolveDoubt) => boolean {
  const readStatusText = createTextReader(source, 'status');
  const readMethodText = createTextReader(source, 'method');
  const readNote = createNoteReader(source);
  const getStatus = memoize(parseBillStatus);
  const findPaymentNote = memoize((note: string | null) => (note !== null && mentionsPayment(note) ? note : null));
  const hasPaidColumn = hasColumn(source, ...PAID_FIELDS);
  const statuses = listColumns(source, 'status').flatMap((index) => listDistinctCells(source, index).map(getStatus));
  const marksOnlyUnpaid = statuses.length > 0 && statuses.every((status) => status === 'open');

  return (row, resolveDoubt) => {
    const isPaid = (text: string | null): boolean =>
      text !== null && resolveDoubt({ code: 'entryKind', text, kinds: ['bill', 'paidBill'] }) === 'paidBill';
    const statusText = readStatusText(row);
    if (statusText !== null) {
      const status = getStatus(statusText);
      if (hasPaidColumn) return status === 'settled' && parseMethod(statusText) === null && isPaid(statusText);
      return status === 'settled' || ((status === null || status === 'partial') && isPaid(statusText));
    }
    // A running balance already shows whether the blank is right.
    if (hasPaidColumn) return !hasColumn(source, 'balance') && isPaid(findPaymentNote(readNote(row)));
    if (PAID_DATE_FIELDS.some((field) => cleanText(getCell(source, row, field)) !== '')) return true;
    if (marksOnlyUnpaid) return resolveDoubt({ code: 'blankCell', field: 'status' }) === 'paidBill';
    return isPaid(readMethodText(row) ?? findPaymentNote(readNote(row)));
  };
}

export function createBillPaymentReader(source: Source): BillPaymentReader {
  if (
    !hasColumn(
      source,
      ...PAID_FIELDS,
      'paidTotal',
      'pending',
      'status',
      'method',
      ...PAID_DATE_FIELDS,
      'note',
      'voucherType',
    )
  )
    return () => [];
  const readParts = createPaidPartsReader(source);
  const readPending = createMoneyReader(source, 'pending', 'debit');
  const isPaidByWords = createPaidWordsTest(source);
  const hasPaidColumn = hasColumn(source, ...PAID_FIELDS);

  /** A figure on every line of a bill is the whole bill's if the total is too. Otherwise the owner is asked. */
  function isWholeBillFigure(rows: RowGroup, amounts: Money[], resolveDoubt: ResolveDoubt): boolean {
    const [total, ...otherTotals] = new Set(rows.map((row) => getCell(source, row, 'total')));
    if (total !== '' && otherTotals.length === 0) return true;
    return (
      resolveDoubt({ code: 'repeatedPayment', total: amounts[0] ?? 0, alternativeTotal: sumBy(amounts, Number) }) ===
      'import'
    );
  }

  return ({ rows, amount: total }, isPaidAtOnce, resolveDoubt) => {
    const [firstRow] = rows;
    const imply = (amount: Money): PaidPart[] =>
      amount > 0 ? [{ row: firstRow, amount, method: null, isImplied: true }] : [];
    const partsByRow = mapRows(rows, readParts);
    const paidAmounts = partsByRow.map(sumParts);
    const isPaidOnce = isRepeated(paidAmounts) && isWholeBillFigure(rows, paidAmounts, resolveDoubt);
    const parts = partsByRow.slice(0, isPaidOnce ? 1 : undefined).flat();

    // A dash is 0, but a blank says nothing.
    const pendingAmounts = mapRows(
      rows.filter((row) => isFilled(getCell(source, row, 'pending'))),
      (row) => readPending(row) ?? 0,
    );
    if (pendingAmounts.length === 0) {
      if (parts.length > 0) return parts;
      const isOpenQuestion =
        hasColumn(source, 'pending') && !hasPaidColumn && !isFilled(getCell(source, firstRow, 'status'));
      const isPaid =
        isPaidAtOnce ||
        (isOpenQuestion
          ? resolveDoubt({ code: 'blankCell', field: 'pending' }) === 'paidBill'
          : isPaidByWords(firstRow, resolveDoubt));
      return imply(isPaid ? total : 0);
    }

    const isPendingOnce =
      isRepeated(pendingAmounts) &&
      (hasPaidColumn
        ? pendingAmounts[0] === total - sumParts(parts)
        : isWholeBillFigure(rows, pendingAmounts, resolveDoubt));
    const pending = sumBy(pendingAmounts.slice(0, isPendingOnce ? 1 : undefined), Number);
    if (isRoundingOf(pending + sumParts(parts), total, source.currency)) return parts;
    if (!hasPaidColumn && pending >= 0 && pending < total) return imply(total - pending);
    resolveDoubt({ code: 'figureMismatch', field: 'pending', stated: pending, calculated: total - sumParts(parts) });
    return parts;
  };
}
