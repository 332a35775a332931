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
import { DOCUMENT_TEXT, formatDateRange } from '../../text/documents';
import { ENTRY_KIND_LABELS, getEntryTitle, METHOD_LABELS, PLACE_LABELS } from '../../text/entries';
import { joinDetails } from '../../text/format-text';
import { LABELS, TITLES } from '../../text/report-labels';
import { buildTable } from '../build-table';
import { CUSTOMER_COLUMN, DATE_COLUMN, getEntryLink } from '../common-columns';
import { createMoneyFigure } from '../figures';
import type { Report, Table } from '../report';
import { requireListableRange } from '../row-limits';
import { createCollectionsReport } from './collections';
import { createSalesReport } from './sales';

function describeNumber(entry: RegisterEntry): string {
  return isVoid(entry) ? DOCUMENT_TEXT.markVoid(entry.number) : entry.number;
}

function omitIfVoid<Value>(entry: RegisterEntry, value: Value): Value | null {
  return isVoid(entry) ? null : value;
}

export async function buildBillRegister(context: ReadContext, range: DateRange): Promise<Report> {
  await requireListableRange(context, range);
  const bills = await listRegisterBills(context, range);
  const table = buildTable(bills, {
    title: TITLES.billRegister,
    columns: [
      DATE_COLUMN,
      { label: LABELS.billNumber, kind: 'text', getValue: describeNumber },
      CUSTOMER_COLUMN,
      { label: LABELS.due, kind: 'date', role: 'hidden', getValue: (bill) => omitIfVoid(bill, bill.dueDate) },
      { label: LABELS.subtotal, kind: 'money', role: 'hidden', getValue: (bill) => omitIfVoid(bill, bill.subtotal) },
      { label: LABELS.discount, kind: 'money', getValue: (bill) => omitIfVoid(bill, bill.discount) },
      { label: LABELS.roundOff, kind: 'money', getValue: (bill) => omitIfVoid(bill, bill.roundOff) },
      { label: LABELS.total, kind: 'money', role: 'value', getValue: (bill) => omitIfVoid(bill, bill.amount) },
    ],
    getLink: getEntryLink,
  });
  const activeBills = bills.filter((bill) => !isVoid(bill));
  const total = { billCount: activeBills.length, amount: sumBy(activeBills, (bill) => bill.amount) };
  return createSalesReport(range, [total], table);
}

function describeMethod({ kind, method }: RegisterReceipt): string {
  return kind === 'bounce' ? ENTRY_KIND_LABELS.bounce : METHOD_LABELS[method];
}

function describePlace({ place }: RegisterReceipt): string | null {
  return place === null ? null : PLACE_LABELS[place];
}

function describeReference({ chequeNumber, bank, transferReference }: RegisterReceipt): string | null {
  return chequeNumber === null ? transferReference : joinDetails(chequeNumber, bank);
}

export function buildReceiptTable(receipts: RegisterReceipt[]): Table {
  return buildTable(receipts, {
    title: TITLES.receiptRegister,
    columns: [
      DATE_COLUMN,
      { label: LABELS.receiptNumber, kind: 'text', getValue: describeNumber },
      CUSTOMER_COLUMN,
      { label: LABELS.method, kind: 'text', role: 'caption', getValue: describeMethod },
      { label: LABELS.reference, kind: 'text', role: 'caption', getValue: describeReference },
      { label: LABELS.place, kind: 'text', role: 'caption', getValue: describePlace },
      { label: LABELS.amount, kind: 'money', role: 'value', getValue: (entry) => omitIfVoid(entry, entry.amount) },
    ],
    getLink: getEntryLink,
  });
}

export async function buildReceiptRegister(context: ReadContext, range: DateRange): Promise<Report> {
  await requireListableRange(context, range);
  const receipts = await listRegisterReceipts(context, range);
  const activeReceipts = receipts.filter((receipt) => !isVoid(receipt));
  return createCollectionsReport(range, activeReceipts, buildReceiptTable(receipts));
}

export async function buildAdjustmentRegister(context: ReadContext, range: DateRange): Promise<Report> {
  await requireListableRange(context, range);
  const entries = await listRegisterAdjustments(context, range);
  const debitTotal = sumBy(entries, (entry) => Math.max(entry.amount, 0));
  const creditTotal = sumBy(entries, (entry) => Math.max(-entry.amount, 0));
  const table = buildTable(entries, {
    title: TITLES.adjustmentRegister,
    columns: [
      DATE_COLUMN,
      CUSTOMER_COLUMN,
      { label: LABELS.particulars, kind: 'text', role: 'caption', getValue: getEntryTitle },
      { label: LABELS.amount, kind: 'money', role: 'value', getValue: (entry) => entry.amount },
    ],
    getLink: getEntryLink,
  });
  return {
    title: table.title,
    period: formatDateRange(range),
    headline: createMoneyFigure(LABELS.netAdjustments, debitTotal - creditTotal),
    figures: [createMoneyFigure(LABELS.owesMore, debitTotal), createMoneyFigure(LABELS.owesLess, creditTotal)],
    tables: [table],
  };
}
