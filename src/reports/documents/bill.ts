import type { ReadContext } from '../../books/context';
import { getCustomer } from '../../books/customers/customer-store';
import { getEntry } from '../../books/entries/entry-queries';
import { listSaleLines } from '../../books/sales/sale-lines';
import { isVoid, type Sale } from '../../domain/entry';
import type { SaleLine } from '../../domain/sale-total';
import { DOCUMENT_TEXT } from '../../text/documents';
import { getEntryTitle } from '../../text/entries';
import { formatDate } from '../../text/format-date';
import { LABELS, TITLES } from '../../text/report-labels';
import { buildTable } from '../build-table';
import { getLineQuantity } from '../common-columns';
import { createMoneyFigure, omitZeroFigures } from '../figures';
import { describeContact } from '../letterhead';
import type { Report, Table } from '../report';

/** "Sardine", or "Sardine (12.5+13.2)" with its weighings. */
export function describeLineItem({ item, weighings }: SaleLine): string {
  return weighings === null ? item : `${item} (${weighings})`;
}

function buildLineTable(sale: Sale, lines: SaleLine[]): Table {
  const table = buildTable(lines, {
    title: TITLES.items,
    columns: [
      { label: LABELS.item, kind: 'text', getValue: describeLineItem },
      { label: LABELS.quantity, kind: 'quantity', getValue: getLineQuantity },
      { label: LABELS.rate, kind: 'money', getValue: (line) => line.rate },
      { label: LABELS.amount, kind: 'money', getValue: (line) => line.amount },
    ],
  });
  const changes = omitZeroFigures([
    createMoneyFigure(LABELS.discount, -sale.discount),
    createMoneyFigure(LABELS.roundOff, sale.roundOff),
  ]);
  const subtotal = changes.length === 0 ? [] : [createMoneyFigure(LABELS.subtotal, sale.subtotal)];
  const totals = [...subtotal, ...changes, createMoneyFigure(LABELS.total, sale.amount)];
  return { ...table, totals: totals.map(({ label, cell }) => [{ kind: 'text', value: label }, null, null, cell]) };
}

/** One bill, with what is left of it today. A void bill is marked so in its title and asks for no payment. */
export async function buildBill(context: ReadContext, saleId: number): Promise<Report> {
  const sale = await getEntry(context, saleId);
  if (sale.kind !== 'sale') throw new Error(`Entry ${saleId} has kind "${sale.kind}", expected "sale"`);
  const customer = await getCustomer(context, sale.customerId);
  const content = {
    period: formatDate(sale.date),
    subject: { name: customer.name, details: describeContact(customer) },
    tables: [buildLineTable(sale, await listSaleLines(context, saleId))],
  };
  if (isVoid(sale)) return { ...content, title: DOCUMENT_TEXT.markVoid(getEntryTitle(sale)), figures: [] };
  return {
    ...content,
    title: getEntryTitle(sale),
    headline: createMoneyFigure(LABELS.billTotal, sale.amount),
    figures: [
      { label: LABELS.dueDate, cell: { kind: 'date', value: sale.dueDate } },
      createMoneyFigure(LABELS.settled, sale.amount - sale.openAmount),
      createMoneyFigure(LABELS.leftToPay, sale.openAmount),
    ],
    payableAmount: sale.openAmount,
  };
}
