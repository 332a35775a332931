import type { ReadContext } from '../../books/context';
import {
  listRegisterAdjustments,
  listRegisterBills,
  listRegisterReceipts,
  type RegisterEntry,
  type RegisterReceipt,
} from '../../books/reporting/registers';
import type { DateRange } from '../../domain/date';
import { isVoid } from '../../domain/entry';
import { sumBy } from '../../lib/collections';
import { getEntryTitle } from '../../text/entries';
import { formatDateRange } from '../../text/format-date';
import { joinDetails } from '../../text/format-text';
import type { Translator } from '../../text/translator';
import { buildTable } from '../build-table';
import { defineCustomerColumn, defineDateColumn, getEntryLink } from '../common-columns';
import { createMoneyFigure } from '../figures';
import type { Report, Table } from '../report';
import { requireListableRange } from '../row-limits';
import { createCollectionsReport } from './collections';
import { createSalesReport } from './sales';

function describeNumber(t: Translator, entry: RegisterEntry): string {
  return isVoid(entry) ? t('document.markVoid', { title: entry.number }) : entry.number;
}

function omitIfVoid<Value>(entry: RegisterEntry, value: Value): Value | null {
  return isVoid(entry) ? null : value;
}

export async function buildBillRegister(context: ReadContext, t: Translator, range: DateRange): Promise<Report> {
  await requireListableRange(context, range);
  const bills = await listRegisterBills(context, range);
  const table = buildTable(t, bills, {
    title: t('reportTitles.billRegister'),
    columns: [
      defineDateColumn(t),
      { label: t('reportLabels.billNumber'), kind: 'text', getValue: (row) => describeNumber(t, row) },
      defineCustomerColumn(t),
      {
        label: t('reportLabels.due'),
        kind: 'date',
        role: 'hidden',
        getValue: (bill) => omitIfVoid(bill, bill.dueDate),
      },
      {
        label: t('reportLabels.subtotal'),
        kind: 'money',
        role: 'hidden',
        getValue: (bill) => omitIfVoid(bill, bill.subtotal),
      },
      { label: t('reportLabels.discount'), kind: 'money', getValue: (bill) => omitIfVoid(bill, bill.discount) },
      {
        label: t('reportLabels.roundOff'),
        kind: 'money',
        role: 'hidden',
        getValue: (bill) => omitIfVoid(bill, bill.roundOff),
      },
      {
        label: t('reportLabels.total'),
        kind: 'money',
        role: 'value',
        getValue: (bill) => omitIfVoid(bill, bill.amount),
      },
    ],
    getLink: getEntryLink,
  });
  const activeBills = bills.filter((bill) => !isVoid(bill));
  const total = { billCount: activeBills.length, amount: sumBy(activeBills, (bill) => bill.amount) };
  return createSalesReport(t, range, [total], table);
}

function describeMethod(t: Translator, { kind, method }: RegisterReceipt): string {
  return kind === 'bounce' ? t('entryKinds.bounce') : t(`methods.${method}`);
}

function describePlace(t: Translator, { place }: RegisterReceipt): string | null {
  return place === null ? null : t(`places.${place}`);
}

function describeReference({ chequeNumber, bank, transferReference }: RegisterReceipt): string | null {
  return chequeNumber === null ? transferReference : joinDetails(chequeNumber, bank);
}

export function buildReceiptTable(t: Translator, receipts: RegisterReceipt[]): Table {
  return buildTable(t, receipts, {
    title: t('reportTitles.receiptRegister'),
    columns: [
      defineDateColumn(t),
      { label: t('reportLabels.receiptNumber'), kind: 'text', getValue: (row) => describeNumber(t, row) },
      defineCustomerColumn(t),
      { label: t('reportLabels.method'), kind: 'text', role: 'caption', getValue: (row) => describeMethod(t, row) },
      { label: t('reportLabels.reference'), kind: 'text', role: 'caption', getValue: describeReference },
      { label: t('reportLabels.place'), kind: 'text', role: 'caption', getValue: (row) => describePlace(t, row) },
      {
        label: t('reportLabels.amount'),
        kind: 'money',
        role: 'value',
        getValue: (entry) => omitIfVoid(entry, entry.amount),
      },
    ],
    getLink: getEntryLink,
  });
}

export async function buildReceiptRegister(context: ReadContext, t: Translator, range: DateRange): Promise<Report> {
  await requireListableRange(context, range);
  const receipts = await listRegisterReceipts(context, range);
  const activeReceipts = receipts.filter((receipt) => !isVoid(receipt));
  return createCollectionsReport(t, range, activeReceipts, buildReceiptTable(t, receipts));
}

export async function buildAdjustmentRegister(context: ReadContext, t: Translator, range: DateRange): Promise<Report> {
  await requireListableRange(context, range);
  const entries = await listRegisterAdjustments(context, range);
  const debitTotal = sumBy(entries, (entry) => Math.max(entry.amount, 0));
  const creditTotal = sumBy(entries, (entry) => Math.max(-entry.amount, 0));
  const table = buildTable(t, entries, {
    title: t('reportTitles.adjustmentRegister'),
    columns: [
      defineDateColumn(t),
      defineCustomerColumn(t),
      { label: t('reportLabels.particulars'), kind: 'text', role: 'caption', getValue: (row) => getEntryTitle(t, row) },
      { label: t('reportLabels.amount'), kind: 'money', role: 'value', getValue: (entry) => entry.amount },
    ],
    getLink: getEntryLink,
  });
  return {
    title: table.title,
    period: formatDateRange(t, range),
    headline: createMoneyFigure(t('reportLabels.netAdjustments'), debitTotal - creditTotal),
    figures: [
      createMoneyFigure(t('reportLabels.owesMore'), debitTotal),
      createMoneyFigure(t('reportLabels.owesLess'), creditTotal),
    ],
    tables: [table],
  };
}
