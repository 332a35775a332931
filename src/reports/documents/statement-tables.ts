import type { StatementDispute, StatementEntry, StatementRecords } from '../../books/reporting/statement-records';
import type { IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import type { SaleLine } from '../../domain/sale-total';
import { DISPUTE_STATUS_LABELS } from '../../text/disputes';
import { DOCUMENT_TEXT } from '../../text/documents';
import { getEntryTitle } from '../../text/entries';
import { joinDetails } from '../../text/format-text';
import { LABELS, TITLES } from '../../text/report-labels';
import { buildTable } from '../build-table';
import { DATE_COLUMN, getEntryLink, getLineQuantity } from '../common-columns';
import type { Quantity, RowLink, Table } from '../report';
import { describeLineItem } from './bill';

interface StatementLine {
  particulars: string;
  date?: IsoDate;
  quantity?: Quantity | null;
  rate?: Money | null;
  lineAmount?: Money;
  debit?: Money | null;
  credit?: Money | null;
  balance?: Money;
  details?: StatementLine[];
  link?: RowLink;
}

function describeEntry(entry: StatementEntry): string {
  const { kind, date, dueDate, number, transferReference } = entry;
  return joinDetails(
    getEntryTitle(entry),
    transferReference,
    kind === 'payment' && DOCUMENT_TEXT.describeReceipt(number),
    dueDate !== null && dueDate !== date && DOCUMENT_TEXT.describeDueDate(dueDate),
  );
}

function listBillDetails({ discount, roundOff }: StatementEntry, saleLines: SaleLine[]): StatementLine[] {
  const items = saleLines.map((line) => ({
    particulars: describeLineItem(line),
    quantity: getLineQuantity(line),
    rate: line.rate,
    lineAmount: line.amount,
  }));
  const changes = [
    { particulars: LABELS.discount, lineAmount: -(discount ?? 0) },
    { particulars: LABELS.roundOff, lineAmount: roundOff ?? 0 },
  ];
  return [...items, ...changes.filter((change) => change.lineAmount !== 0)];
}

export function buildEntryTable(records: StatementRecords, startDate: IsoDate): Table {
  let balance = records.broughtForward;
  const lines: StatementLine[] = [{ date: startDate, particulars: LABELS.broughtForward, balance }];
  for (const entry of records.entries) {
    balance += entry.amount;
    lines.push({
      date: entry.date,
      particulars: describeEntry(entry),
      debit: entry.amount > 0 ? entry.amount : null,
      credit: entry.amount < 0 ? -entry.amount : null,
      balance,
      details: listBillDetails(entry, records.linesBySaleId.get(entry.id) ?? []),
      link: getEntryLink(entry),
    });
  }
  return buildTable(lines, {
    title: TITLES.statement,
    columns: [
      DATE_COLUMN,
      { label: LABELS.particulars, kind: 'text', role: 'title', getValue: (line) => line.particulars },
      { label: LABELS.quantity, kind: 'quantity', role: 'caption', total: null, getValue: (line) => line.quantity },
      { label: LABELS.rate, kind: 'money', total: null, getValue: (line) => line.rate },
      { label: LABELS.amount, kind: 'money', role: 'value', total: null, getValue: (line) => line.lineAmount },
      { label: LABELS.charged, kind: 'money', role: 'value', getValue: (line) => line.debit },
      { label: LABELS.credited, kind: 'money', role: 'deduction', getValue: (line) => line.credit },
      {
        label: LABELS.balance,
        kind: 'balance',
        role: 'valueCaption',
        total: { kind: 'balance', value: balance },
        getValue: (line) => line.balance,
      },
    ],
    getDetails: (line) => line.details,
    getLink: (line) => line.link,
  });
}

export function buildDisputeTable(disputes: StatementDispute[]): Table {
  const table = buildTable(disputes, {
    title: TITLES.disputes,
    columns: [
      { label: LABELS.particulars, kind: 'text', role: 'title', getValue: getEntryTitle },
      { label: LABELS.raised, kind: 'date', getValue: (dispute) => dispute.openedOn },
      { label: LABELS.status, kind: 'text', role: 'value', getValue: ({ status }) => DISPUTE_STATUS_LABELS[status] },
      { label: LABELS.decided, kind: 'date', getValue: (dispute) => dispute.closedOn },
      { label: LABELS.adjustment, kind: 'money', getValue: (dispute) => dispute.adjustmentAmount },
    ],
    getLink: getEntryLink,
  });
  return { ...table, totals: [] };
}
