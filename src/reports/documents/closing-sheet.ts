import { type CashCount, getCashCount } from '../../books/closing/cash-count';
import { listSavedRounds } from '../../books/collect/round-queries';
import type { ReadContext } from '../../books/context';
import type { EntrySummary } from '../../books/entries/entry-summary';
import { listActiveExpenses } from '../../books/reporting/office-records';
import { listRegisterAdjustments, listRegisterReceipts } from '../../books/reporting/registers';
import type { DayClose } from '../../books/tables';
import type { IsoDate } from '../../domain/date';
import { buildHandover, calculateExpectedCash, type Handover } from '../../domain/day-close';
import { PAYMENT_METHODS } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { formatDateRange } from '../../text/format-date';
import type { Translator } from '../../text/translator';
import { buildTable } from '../build-table';
import { buildCollectorTable } from '../builders/collectors';
import { buildExpenseTable } from '../builders/expenses';
import { buildReceiptTable } from '../builders/registers';
import { defineCustomerColumn, defineDateColumn } from '../common-columns';
import { createMoneyFigure, omitZeroFigures } from '../figures';
import type { Figure, Report, Table } from '../report';

/** The terms of the expected cash, with their signs. Opening cash has no total over several days. */
export function defineCashFlowLines(
  t: Translator,
): { label: string; total?: null; getValue: (close: DayClose) => Money }[] {
  return [
    { label: t('closing.openingCash'), total: null, getValue: (close) => close.openingCash },
    { label: t('closing.cashReceived'), getValue: (close) => buildHandover(close).cash.total },
    { label: t('closing.cashExpenses'), getValue: (close) => -close.cashExpenses },
    { label: t('closing.cashRefunds'), getValue: (close) => -close.cashRefunds },
    { label: t('closing.bankedCash'), getValue: (close) => -close.bankedCash },
  ];
}

function buildHandoverTable(t: Translator, handover: Handover): Table {
  return buildTable(t, PAYMENT_METHODS, {
    title: t('closing.handover'),
    columns: [
      { label: t('reportLabels.method'), kind: 'text', getValue: (method) => t(`methods.${method}`) },
      { label: t('places.field'), kind: 'money', getValue: (method) => handover[method].field },
      { label: t('places.office'), kind: 'money', getValue: (method) => handover[method].office },
      { label: t('reportLabels.total'), kind: 'money', getValue: (method) => handover[method].total },
    ],
  });
}

function buildCashTable(t: Translator, close: DayClose): Table {
  return buildTable(t, defineCashFlowLines(t), {
    title: t('reportTitles.cashCount'),
    totalLabel: t('closing.expectedCash'),
    columns: [
      { label: t('reportLabels.particulars'), kind: 'text', getValue: (line) => line.label },
      { label: t('reportLabels.amount'), kind: 'money', getValue: (line) => line.getValue(close) },
    ],
  });
}

function createDifferenceFigure(t: Translator, difference: Money): Figure {
  if (difference === 0) return createMoneyFigure(t('closing.difference'), 0);
  return createMoneyFigure(
    difference < 0 ? t('reportLabels.cashShort') : t('reportLabels.cashOver'),
    Math.abs(difference),
  );
}

function buildRefundTable(t: Translator, refunds: EntrySummary[]): Table {
  return buildTable(t, refunds, {
    title: t('closing.cashRefunds'),
    columns: [
      defineDateColumn(t),
      defineCustomerColumn(t),
      { label: t('reportLabels.amount'), kind: 'money', getValue: (refund) => refund.amount },
    ],
  });
}

async function buildEntryTables(context: ReadContext, t: Translator, { range, closes }: CashCount): Promise<Table[]> {
  const isCounted = (row: { date: IsoDate }): boolean => closes.some(({ date }) => date === row.date);
  const receipts = (await listRegisterReceipts(context, range)).filter(isCounted);
  const adjustments = (await listRegisterAdjustments(context, range)).filter(isCounted);
  const expenses = (await listActiveExpenses(context, range)).filter(isCounted);
  const payments = receipts.filter(({ kind }) => kind === 'payment');
  const refunds = adjustments.filter(({ kind, method }) => kind === 'refund' && method === 'cash');
  const collectorTable = buildCollectorTable(t, await listSavedRounds(context, range));
  const tables = [
    collectorTable,
    buildReceiptTable(t, payments),
    buildExpenseTable(t, expenses),
    buildRefundTable(t, refunds),
  ];
  return tables.filter((table) => table.rows.length > 0).map((table) => ({ ...table, isAppendix: true }));
}

/** A reopened close shows its stored totals only, because the entries of its day may have changed since. */
export async function buildClosingSheet(context: ReadContext, t: Translator, closeId: number): Promise<Report> {
  const close = await getCashCount(context, closeId);
  const isReopened = close.reopenedAt !== null;
  const entryTables = isReopened ? [] : await buildEntryTables(context, t, close);
  const handover = buildHandover(close);
  return {
    title: isReopened
      ? t('document.markReopened', { title: t('reportTitles.closingSheet') })
      : t('reportTitles.closingSheet'),
    period: formatDateRange(t, close.range),
    headline: createMoneyFigure(t('reportLabels.handoverTotal'), handover.total.total),
    figures: [
      createMoneyFigure(t('closing.expectedCash'), calculateExpectedCash(close)),
      createMoneyFigure(t('closing.countedCash'), close.countedCash),
      createDifferenceFigure(t, close.difference),
      ...omitZeroFigures([createMoneyFigure(t('closing.retainedCash'), close.retainedCash)]),
    ],
    note: close.note,
    tables: [buildHandoverTable(t, handover), buildCashTable(t, close), ...entryTables],
    signatureLabels: [t('document.handedOverBy'), t('document.receivedBy')],
  };
}
