import type { ReadContext } from '../../books/context';
import { getDayClose, listActiveExpenses } from '../../books/reporting/office-records';
import { listRegisterReceipts } from '../../books/reporting/registers';
import type { DayClose } from '../../books/tables';
import type { IsoDate } from '../../domain/date';
import { buildHandover, calculateExpectedCash, type Handover } from '../../domain/day-close';
import { PAYMENT_METHODS } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { CLOSING_TEXT } from '../../text/closing';
import { DOCUMENT_TEXT } from '../../text/documents';
import { METHOD_LABELS, PLACE_LABELS } from '../../text/entries';
import { formatDate } from '../../text/format-date';
import { LABELS, TITLES } from '../../text/report-labels';
import { buildTable } from '../build-table';
import { buildExpenseTable } from '../builders/expenses';
import { buildReceiptTable } from '../builders/registers';
import { createMoneyFigure, omitZeroFigures } from '../figures';
import type { Figure, Report, Table } from '../report';

/** The terms of the expected cash, with their signs. Opening cash has no total over several days. */
export const CASH_FLOW_LINES: { label: string; total?: null; getValue: (close: DayClose) => Money }[] = [
  { label: CLOSING_TEXT.openingCash, total: null, getValue: (close) => close.openingCash },
  { label: CLOSING_TEXT.cashReceived, getValue: (close) => buildHandover(close).cash.total },
  { label: CLOSING_TEXT.cashExpenses, getValue: (close) => -close.cashExpenses },
  { label: CLOSING_TEXT.cashRefunds, getValue: (close) => -close.cashRefunds },
  { label: CLOSING_TEXT.bankedCash, getValue: (close) => -close.bankedCash },
];

function buildHandoverTable(handover: Handover): Table {
  return buildTable(PAYMENT_METHODS, {
    title: CLOSING_TEXT.handover,
    columns: [
      { label: LABELS.method, kind: 'text', getValue: (method) => METHOD_LABELS[method] },
      { label: PLACE_LABELS.field, kind: 'money', getValue: (method) => handover[method].field },
      { label: PLACE_LABELS.office, kind: 'money', getValue: (method) => handover[method].office },
      { label: LABELS.total, kind: 'money', getValue: (method) => handover[method].total },
    ],
  });
}

function buildCashTable(close: DayClose): Table {
  return buildTable(CASH_FLOW_LINES, {
    title: TITLES.cashCount,
    totalLabel: CLOSING_TEXT.expectedCash,
    columns: [
      { label: LABELS.particulars, kind: 'text', getValue: (line) => line.label },
      { label: LABELS.amount, kind: 'money', getValue: (line) => line.getValue(close) },
    ],
  });
}

function createDifferenceFigure(difference: Money): Figure {
  if (difference === 0) return createMoneyFigure(CLOSING_TEXT.difference, 0);
  return createMoneyFigure(difference < 0 ? LABELS.cashShort : LABELS.cashOver, Math.abs(difference));
}

async function buildEntryTables(context: ReadContext, date: IsoDate): Promise<Table[]> {
  const range = { from: date, to: date };
  const payments = (await listRegisterReceipts(context, range)).filter((receipt) => receipt.kind === 'payment');
  const tables = [buildReceiptTable(payments), buildExpenseTable(await listActiveExpenses(context, range))];
  return tables.filter((table) => table.rows.length > 0);
}

/** A reopened close shows its stored totals only, because the entries of its day may have changed since. */
export async function buildClosingSheet(context: ReadContext, closeId: number): Promise<Report> {
  const close = await getDayClose(context, closeId);
  const isReopened = close.reopenedAt !== null;
  const entryTables = isReopened ? [] : await buildEntryTables(context, close.date);
  const handover = buildHandover(close);
  return {
    title: isReopened ? DOCUMENT_TEXT.markReopened(TITLES.closingSheet) : TITLES.closingSheet,
    period: formatDate(close.date),
    headline: createMoneyFigure(LABELS.handoverTotal, handover.total.total),
    figures: [
      createMoneyFigure(CLOSING_TEXT.expectedCash, calculateExpectedCash(close)),
      createMoneyFigure(CLOSING_TEXT.countedCash, close.countedCash),
      createDifferenceFigure(close.difference),
      ...omitZeroFigures([createMoneyFigure(CLOSING_TEXT.retainedCash, close.retainedCash)]),
    ],
    tables: [buildHandoverTable(handover), buildCashTable(close), ...entryTables],
    signatureLabels: DOCUMENT_TEXT.closingSignatures,
  };
}
