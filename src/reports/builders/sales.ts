import type { ReadContext } from '../../books/context';
import {
  getSalesBreakdown,
  type LineTotals,
  listItemSalesByBuyer,
  listSalesByCustomer,
  listSalesByDay,
  listSalesByItem,
  type SalesTotal,
} from '../../books/reporting/sales-totals';
import type { DateRange } from '../../domain/date';
import type { Money } from '../../domain/money';
import { UNITS } from '../../domain/quantity';
import { sumBy } from '../../lib/collections';
import { formatDateRange } from '../../text/format-date';
import { formatLabel } from '../../text/presets';
import type { Translator } from '../../text/translator';
import { buildTable, type ColumnDefinition } from '../build-table';
import { defineCustomerColumn, defineDateColumn, getCustomerLink, getLineQuantity } from '../common-columns';
import { createCountFigure, createMoneyFigure, omitZeroFigures } from '../figures';
import type { Figure, Report, Table } from '../report';

export function createSalesReport(t: Translator, range: DateRange, totals: SalesTotal[], table: Table): Report {
  const amount = sumBy(totals, (total) => total.amount);
  const billCount = sumBy(totals, (total) => total.billCount);
  return {
    title: table.title,
    period: formatDateRange(t, range),
    headline: createMoneyFigure(t('reportLabels.sales'), amount),
    figures: [createCountFigure(t('reportLabels.bills'), billCount)],
    tables: [table],
  };
}

export async function buildSalesByDay(context: ReadContext, t: Translator, range: DateRange): Promise<Report> {
  const days = await listSalesByDay(context, range);
  const table = buildTable(t, days, {
    title: t('reportTitles.salesByDay'),
    columns: [
      { ...defineDateColumn(t), role: 'title' },
      { label: t('reportLabels.bills'), kind: 'count', getValue: (day) => day.billCount },
      { label: t('reportLabels.discount'), kind: 'money', getValue: (day) => day.discount },
      { label: t('reportLabels.sales'), kind: 'money', role: 'value', getValue: (day) => day.amount },
    ],
    getLink: ({ date }) => ({ kind: 'day', date, filter: 'sale' }),
  });
  return createSalesReport(t, range, days, table);
}

export async function buildSalesByCustomer(context: ReadContext, t: Translator, range: DateRange): Promise<Report> {
  const customers = await listSalesByCustomer(context, range);
  const table = buildTable(t, customers, {
    title: t('reportTitles.salesByCustomer'),
    columns: [
      defineCustomerColumn(t),
      { label: t('reportLabels.bills'), kind: 'count', getValue: (customer) => customer.billCount },
      { label: t('reportLabels.sales'), kind: 'money', role: 'value', getValue: (customer) => customer.amount },
    ],
    getLink: getCustomerLink,
  });
  return createSalesReport(t, range, customers, table);
}

/** Weighted by quantity, and rounded half up to a minor unit. Lump sums stay out of it. */
function calculateAverageRate({ quantityThousandths, measuredAmount }: LineTotals): Money | null {
  return quantityThousandths === null ? null : Math.round((measuredAmount * 1000) / quantityThousandths);
}

function defineLineTotalColumns(t: Translator): ColumnDefinition<LineTotals>[] {
  return [
    { label: t('reportLabels.quantity'), kind: 'quantity', role: 'caption', getValue: getLineQuantity },
    { label: t('reportLabels.averageRate'), kind: 'money', total: null, getValue: calculateAverageRate },
    { label: t('reportLabels.amount'), kind: 'money', role: 'value', getValue: (totals) => totals.amount },
  ];
}

function listQuantityFigures(t: Translator, items: LineTotals[]): Figure[] {
  return UNITS.flatMap((unit): Figure[] => {
    const thousandths = sumBy(items, (item) => (item.unit === unit ? (item.quantityThousandths ?? 0) : 0));
    if (thousandths === 0) return [];
    return [{ label: t(`quantitySold.${unit}`), cell: { kind: 'quantity', value: { thousandths, unit } } }];
  });
}

export async function buildSalesByItem(context: ReadContext, t: Translator, range: DateRange): Promise<Report> {
  const items = await listSalesByItem(context, range);
  const { discount, roundOff, amount } = await getSalesBreakdown(context, range);
  const fishAmount = sumBy(items, (item) => (item.unit === null ? 0 : item.amount));
  const otherAmount = sumBy(items, (item) => (item.unit === null ? item.amount : 0));
  const table = buildTable(t, items, {
    title: t('reportTitles.salesByItem'),
    columns: [
      { label: t('reportLabels.item'), kind: 'text', role: 'title', getValue: ({ item }) => formatLabel(t, item) },
      ...defineLineTotalColumns(t),
    ],
    getLink: ({ itemId, item }) => ({ kind: 'item', itemId, name: formatLabel(t, item) }),
  });
  return {
    title: table.title,
    period: formatDateRange(t, range),
    headline: createMoneyFigure(t('reportLabels.sales'), amount),
    figures: [
      createMoneyFigure(t('reportLabels.fish'), fishAmount),
      createMoneyFigure(t('reportLabels.otherCharges'), otherAmount),
      createMoneyFigure(t('reportLabels.discount'), -discount),
      createMoneyFigure(t('reportLabels.roundOff'), roundOff),
      ...listQuantityFigures(t, items),
    ],
    tables: [table],
  };
}

/** One row of `buildSalesByItem`, split by customer. All cash sales share a row. */
export async function buildItemBuyers(
  context: ReadContext,
  t: Translator,
  itemId: number,
  range: DateRange,
): Promise<Report> {
  const buyers = await listItemSalesByBuyer(context, itemId, range);
  const amount = sumBy(buyers, (buyer) => buyer.amount);
  const lumpSumAmount = sumBy(buyers, (buyer) => (buyer.unit === null ? 0 : buyer.amount - buyer.measuredAmount));
  const table = buildTable(t, buyers, {
    title: t('reportTitles.itemBuyers'),
    columns: [defineCustomerColumn(t), ...defineLineTotalColumns(t)],
    getLink: getCustomerLink,
  });
  return {
    title: table.title,
    period: formatDateRange(t, range),
    headline: createMoneyFigure(t('reportLabels.sales'), amount),
    figures: [
      ...listQuantityFigures(t, buyers),
      ...omitZeroFigures([createMoneyFigure(t('reportLabels.lumpSums'), lumpSumAmount)]),
    ],
    tables: [table],
  };
}
