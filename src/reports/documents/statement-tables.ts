import type { StatementDispute, StatementEntry, StatementRecords } from '../../books/reporting/statement-records';
import type { IsoDate } from '../../domain/date';
import type { Money } from '../../domain/money';
import type { SaleLine } from '../../domain/sale-total';
import { getCustomerEntryTitle } from '../../text/entries';
import { formatDate } from '../../text/format-date';
import { joinDetails } from '../../text/format-text';
import type { Translator } from '../../text/translator';
import { buildTable } from '../build-table';
import { defineDateColumn, getEntryLink, getLineQuantity } from '../common-columns';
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

function describeEntry(t: Translator, entry: StatementEntry): string {
  const { kind, date, dueDate, number, transferReference } = entry;
  return joinDetails(
    getCustomerEntryTitle(t, entry),
    transferReference,
    kind === 'payment' && t('document.receipt', { number: number ?? '' }),
    dueDate !== null && dueDate !== date && t('document.dueDate', { date: formatDate(t, dueDate) }),
  );
}

function listBillDetails(
  t: Translator,
  { discount, roundOff }: StatementEntry,
  saleLines: SaleLine[],
): StatementLine[] {
  const items = saleLines.map((line) => ({
    particulars: describeLineItem(t, line),
    quantity: getLineQuantity(line),
    rate: line.rate,
    lineAmount: line.amount,
  }));
  const changes = [
    { particulars: t('reportLabels.discount'), lineAmount: -(discount ?? 0) },
    { particulars: t('reportLabels.roundOff'), lineAmount: roundOff ?? 0 },
  ];
  return [...items, ...changes.filter((change) => change.lineAmount !== 0)];
}

export function buildEntryTable(t: Translator, records: StatementRecords, startDate: IsoDate): Table {
  let balance = records.broughtForward;
  const lines: StatementLine[] = [{ date: startDate, particulars: t('reportLabels.broughtForward'), balance }];
  for (const entry of records.entries) {
    balance += entry.amount;
    lines.push({
      date: entry.date,
      particulars: describeEntry(t, entry),
      debit: entry.amount > 0 ? entry.amount : null,
      credit: entry.amount < 0 ? -entry.amount : null,
      balance,
      details: listBillDetails(t, entry, records.linesBySaleId.get(entry.id) ?? []),
      link: getEntryLink(entry),
    });
  }
  return buildTable(t, lines, {
    title: t('reportTitles.statement'),
    columns: [
      defineDateColumn(t),
      { label: t('reportLabels.particulars'), kind: 'text', role: 'title', getValue: (line) => line.particulars },
      {
        label: t('reportLabels.quantity'),
        kind: 'quantity',
        role: 'caption',
        total: null,
        getValue: (line) => line.quantity,
      },
      { label: t('reportLabels.rate'), kind: 'money', total: null, getValue: (line) => line.rate },
      {
        label: t('reportLabels.amount'),
        kind: 'money',
        role: 'value',
        total: null,
        getValue: (line) => line.lineAmount,
      },
      { label: t('reportLabels.charged'), kind: 'money', role: 'value', getValue: (line) => line.debit },
      { label: t('reportLabels.credited'), kind: 'money', role: 'deduction', getValue: (line) => line.credit },
      {
        label: t('reportLabels.balance'),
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

export function buildDisputeTable(t: Translator, disputes: StatementDispute[]): Table {
  const table = buildTable(t, disputes, {
    title: t('reportTitles.disputes'),
    columns: [
      {
        label: t('reportLabels.particulars'),
        kind: 'text',
        role: 'title',
        getValue: (row) => getCustomerEntryTitle(t, row),
      },
      { label: t('reportLabels.raised'), kind: 'date', getValue: (dispute) => dispute.openedOn },
      {
        label: t('reportLabels.status'),
        kind: 'text',
        role: 'value',
        getValue: ({ status }) => t(`disputes.statuses.${status}`),
      },
      { label: t('reportLabels.decided'), kind: 'date', getValue: (dispute) => dispute.closedOn },
      { label: t('reportLabels.adjustment'), kind: 'money', getValue: (dispute) => dispute.adjustmentAmount },
    ],
    getLink: getEntryLink,
  });
  return { ...table, totals: [] };
}
