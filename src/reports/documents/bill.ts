import type { ReadContext } from '../../books/context';
import { getCustomer } from '../../books/customers/customer-store';
import { getEntry } from '../../books/entries/entry-queries';
import { listSaleLines } from '../../books/sales/sale-lines';
import { isVoid, type Sale } from '../../domain/entry';
import type { SaleLine } from '../../domain/sale-total';
import { formatCustomerName, getEntryTitle } from '../../text/entries';
import { formatDate } from '../../text/format-date';
import { joinDetails } from '../../text/format-text';
import { formatLabel } from '../../text/presets';
import type { Translator } from '../../text/translator';
import { buildTable } from '../build-table';
import { getLineQuantity } from '../common-columns';
import { createMoneyFigure, omitZeroFigures } from '../figures';
import { describeRecipient } from '../letterhead';
import type { Report, Table } from '../report';

/** "Sardine", or "Sardine (12.5+13.2)" with its weighings. */
export function describeLineItem(t: Translator, { item, weighings }: SaleLine): string {
  const name = formatLabel(t, item);
  return weighings === null ? name : `${name} (${weighings})`;
}

function buildLineTable(t: Translator, sale: Sale, lines: SaleLine[]): Table {
  const table = buildTable(t, lines, {
    title: t('reportTitles.items'),
    columns: [
      { label: t('reportLabels.item'), kind: 'text', getValue: (line) => describeLineItem(t, line) },
      { label: t('reportLabels.quantity'), kind: 'quantity', getValue: getLineQuantity },
      { label: t('reportLabels.rate'), kind: 'money', getValue: (line) => line.rate },
      { label: t('reportLabels.amount'), kind: 'money', getValue: (line) => line.amount },
    ],
  });
  const changes = omitZeroFigures([
    createMoneyFigure(t('reportLabels.discount'), -sale.discount),
    createMoneyFigure(t('reportLabels.roundOff'), sale.roundOff),
  ]);
  const subtotal = changes.length === 0 ? [] : [createMoneyFigure(t('reportLabels.subtotal'), sale.subtotal)];
  const totals = [...subtotal, ...changes, createMoneyFigure(t('reportLabels.total'), sale.amount)];
  return { ...table, totals: totals.map(({ label, cell }) => [{ kind: 'text', value: label }, null, null, cell]) };
}

/** One bill, with what is left of it today. A void bill is marked so in its title and asks for no payment. */
export async function buildBill(context: ReadContext, t: Translator, saleId: number): Promise<Report> {
  const sale = await getEntry(context, saleId);
  if (sale.kind !== 'sale') throw new Error(`Entry ${saleId} has kind "${sale.kind}", expected "sale"`);
  const customer = await getCustomer(context, sale.customerId);
  const name = formatCustomerName(t, { customerId: customer.id, customerName: customer.name });
  const content = {
    period: joinDetails(
      formatDate(t, sale.date),
      sale.takenOn !== null && t('billLines.takenOn', { date: formatDate(t, sale.takenOn) }),
    ),
    subject: { name, details: describeRecipient(t, customer) },
    tables: [buildLineTable(t, sale, await listSaleLines(context, saleId))],
  };
  if (isVoid(sale))
    return { ...content, title: t('document.markVoid', { title: getEntryTitle(t, sale) }), figures: [] };
  return {
    ...content,
    title: getEntryTitle(t, sale),
    headline: createMoneyFigure(t('reportLabels.billTotal'), sale.amount),
    figures: [
      { label: t('reportLabels.dueDate'), cell: { kind: 'date', value: sale.dueDate } },
      createMoneyFigure(t('reportLabels.settled'), sale.amount - sale.openAmount),
      createMoneyFigure(t('reportLabels.leftToPay'), sale.openAmount),
    ],
    payableAmount: sale.openAmount,
  };
}
