import type { ReadContext } from '../../books/context';
import { type Collection, listCollectionTotals } from '../../books/reporting/collection-totals';
import type { DateRange } from '../../domain/date';
import { type CollectionPlace, PAYMENT_METHODS, type PaymentMethod } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { groupBy } from '../../lib/collections';
import { formatDateRange } from '../../text/documents';
import { METHOD_LABELS, PLACE_LABELS } from '../../text/entries';
import { LABELS, TITLES } from '../../text/report-labels';
import { buildTable, type ColumnDefinition } from '../build-table';
import { DATE_COLUMN } from '../common-columns';
import { createMoneyFigure } from '../figures';
import type { Report, Table } from '../report';

/** Methods and places are gross, and `bounced` is negative. */
type CollectionSums = Record<PaymentMethod | CollectionPlace | 'bounced' | 'net', Money>;

const NET_COLUMNS: ColumnDefinition<CollectionSums>[] = [
  { label: LABELS.bounced, kind: 'money', role: 'breakdown', getValue: (sums) => sums.bounced },
  { label: LABELS.net, kind: 'money', role: 'value', getValue: (sums) => sums.net },
];

function sumCollections(collections: Collection[]): CollectionSums {
  const sums = { cash: 0, transfer: 0, cheque: 0, field: 0, office: 0, bounced: 0, net: 0 };
  for (const { kind, method, place, amount } of collections) {
    sums[kind === 'bounce' ? 'bounced' : method] += amount;
    if (place !== null) sums[place] += amount;
    sums.net += amount;
  }
  return sums;
}

export function createCollectionsReport(range: DateRange, collections: Collection[], table: Table): Report {
  const { field, office, bounced, net } = sumCollections(collections);
  return {
    title: table.title,
    period: formatDateRange(range),
    headline: createMoneyFigure(LABELS.netCollections, net),
    figures: [
      createMoneyFigure(LABELS.receivedInField, field),
      createMoneyFigure(LABELS.receivedInOffice, office),
      createMoneyFigure(LABELS.received, field + office),
      createMoneyFigure(LABELS.bounced, bounced),
    ],
    tables: [table],
  };
}

export async function buildCollectionsByMethod(context: ReadContext, range: DateRange): Promise<Report> {
  const collections = await listCollectionTotals(context, range);
  const methods = PAYMENT_METHODS.map((method) => ({
    method,
    ...sumCollections(collections.filter((collection) => collection.method === method)),
  }));
  const table = buildTable(methods, {
    title: TITLES.collectionsByMethod,
    columns: [
      { label: LABELS.method, kind: 'text', role: 'title', getValue: ({ method }) => METHOD_LABELS[method] },
      { label: PLACE_LABELS.field, kind: 'money', role: 'breakdown', getValue: (sums) => sums.field },
      { label: PLACE_LABELS.office, kind: 'money', role: 'breakdown', getValue: (sums) => sums.office },
      ...NET_COLUMNS,
    ],
  });
  return createCollectionsReport(range, collections, table);
}

export async function buildCollectionsByDay(context: ReadContext, range: DateRange): Promise<Report> {
  const collections = await listCollectionTotals(context, range);
  const collectionsByDate = groupBy(collections, (collection) => collection.date);
  const days = [...collectionsByDate].map(([date, group]) => ({ date, ...sumCollections(group) }));
  const table = buildTable(days, {
    title: TITLES.collectionsByDay,
    columns: [
      { ...DATE_COLUMN, role: 'title' },
      { label: METHOD_LABELS.cash, kind: 'money', role: 'breakdown', getValue: (day) => day.cash },
      { label: METHOD_LABELS.transfer, kind: 'money', role: 'breakdown', getValue: (day) => day.transfer },
      { label: METHOD_LABELS.cheque, kind: 'money', role: 'breakdown', getValue: (day) => day.cheque },
      ...NET_COLUMNS,
    ],
    // The day book lists a bounce only when it is unfiltered.
    getLink: ({ date, bounced }) => ({ kind: 'day', date, filter: bounced === 0 ? 'payment' : 'all' }),
  });
  return createCollectionsReport(range, collections, table);
}
