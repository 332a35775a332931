import type { ReadContext } from '../../books/context';
import {
  getSalesBreakdown,
  type ItemSales,
  listSalesByCustomer,
  listSalesByDay,
  listSalesByItem,
  type SalesTotal,
} from '../../books/reporting/sales-totals';
import type { DateRange } from '../../domain/date';
import type { Money } from '../../domain/money';
import { UNITS } from '../../domain/quantity';
import { sumBy } from '../../lib/collections';
import { formatDateRange } from '../../text/documents';
import { LABELS, QUANTITY_SOLD_LABELS, TITLES } from '../../text/report-labels';
import { buildTable } from '../build-table';
import { CUSTOMER_COLUMN, DATE_COLUMN, getCustomerLink, getLineQuantity } from '../common-columns';
import { createCountFigure, createMoneyFigure } from '../figures';
import type { Figure, Report, Table } from '../report';

export function createSalesReport(range: DateRange, totals: SalesTotal[], table: Table): Report {
  const amount = sumBy(totals, (total) => total.amount);
  const billCount = sumBy(totals, (total) => total.billCount);
  return {
    title: table.title,
    period: formatDateRange(range),
    headline: createMoneyFigure(LABELS.sales, amount),
    figures: [createCountFigure(LABELS.bills, billCount)],
    tables: [table],
  };
}

export async function buildSalesByDay(context: ReadContext, range: DateRange): Promise<Report> {
  const days = await listSalesByDay(context, range);
  const table = buildTable(days, {
    title: TITLES.salesByDay,
    columns: [
      { ...DATE_COLUMN, role: 'title' },
      { label: LABELS.bills, kind: 'count', getValue: (day) => day.billCount },
      { label: LABELS.discount, kind: 'money', getValue: (day) => day.discount },
      { label: LABELS.sales, kind: 'money', role: 'value', getValue: (day) => day.amount },
    ],
    getLink: ({ date }) => ({ kind: 'day', date, filter: 'sale' }),
  });
  return createSalesReport(range, days, table);
}

export async function buildSalesByCustomer(context: ReadContext, range: DateRange): Promise<Report> {
  const customers = await listSalesByCustomer(context, range);
  const table = buildTable(customers, {
    title: TITLES.salesByCustomer,
    columns: [
      CUSTOMER_COLUMN,
      { label: LABELS.bills, kind: 'count', getValue: (customer) => customer.billCount },
      { label: LABELS.sales, kind: 'money', role: 'value', getValue: (customer) => customer.amount },
    ],
    getLink: getCustomerLink,
  });
  return createSalesReport(range, customers, table);
}

/** Weighted by quantity, and rounded half up to a minor unit. */
function calculateAverageRate(item: ItemSales): Money | null {
  return item.unit === null ? null : Math.round((item.amount * 1000) / item.quantityThousandths);
}

function listQuantityFigures(items: ItemSales[]): Figure[] {
  return UNITS.flatMap((unit): Figure[] => {
    const thousandths = sumBy(items, (item) => (item.unit === unit ? item.quantityThousandths : 0));
    if (thousandths === 0) return [];
    return [{ label: QUANTITY_SOLD_LABELS[unit], cell: { kind: 'quantity', value: { thousandths, unit } } }];
  });
}

export async function buildSalesByItem(context: ReadContext, range: DateRange): Promise<Report> {
  const items = await listSalesByItem(context, range);
  const { discount, roundOff, amount } = await getSalesBreakdown(context, range);
  const fishAmount = sumBy(items, (item) => (item.unit === null ? 0 : item.amount));
  const otherAmount = sumBy(items, (item) => (item.unit === null ? item.amount : 0));
  const table = buildTable(items, {
    title: TITLES.salesByItem,
    columns: [
      { label: LABELS.item, kind: 'text', role: 'title', getValue: ({ item }) => item },
      { label: LABELS.quantity, kind: 'quantity', role: 'caption', getValue: getLineQuantity },
      { label: LABELS.averageRate, kind: 'money', total: null, getValue: calculateAverageRate },
      { label: LABELS.amount, kind: 'money', role: 'value', getValue: (item) => item.amount },
    ],
  });
  return {
    title: table.title,
    period: formatDateRange(range),
    headline: createMoneyFigure(LABELS.sales, amount),
    figures: [
      createMoneyFigure(LABELS.fish, fishAmount),
      createMoneyFigure(LABELS.otherCharges, otherAmount),
      createMoneyFigure(LABELS.discount, -discount),
      createMoneyFigure(LABELS.roundOff, roundOff),
      ...listQuantityFigures(items),
    ],
    tables: [table],
  };
}
