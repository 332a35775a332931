import type { ReadContext } from '../../books/context';
import { type Collection, listCollectionTotals } from '../../books/reporting/collection-totals';
import type { DateRange } from '../../domain/date';
import { type CollectionPlace, PAYMENT_METHODS, type PaymentMethod } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { groupBy } from '../../lib/collections';
import { formatDateRange } from '../../text/format-date';
import type { Translator } from '../../text/translator';
import { buildTable, type ColumnDefinition } from '../build-table';
import { defineDateColumn } from '../common-columns';
import { createMoneyFigure } from '../figures';
import type { Report, Table } from '../report';

/** Methods and places are gross, and `bounced` is negative. */
type CollectionSums = Record<PaymentMethod | CollectionPlace | 'bounced' | 'net', Money>;

function defineNetColumns(t: Translator): ColumnDefinition<CollectionSums>[] {
  return [
    { label: t('reportLabels.bounced'), kind: 'money', role: 'breakdown', getValue: (sums) => sums.bounced },
    { label: t('reportLabels.net'), kind: 'money', role: 'value', getValue: (sums) => sums.net },
  ];
}

function sumCollections(collections: Collection[]): CollectionSums {
  const sums = { cash: 0, transfer: 0, cheque: 0, field: 0, office: 0, bounced: 0, net: 0 };
  for (const { kind, method, place, amount } of collections) {
    sums[kind === 'bounce' ? 'bounced' : method] += amount;
    if (place !== null) sums[place] += amount;
    sums.net += amount;
  }
  return sums;
}

export function createCollectionsReport(
  t: Translator,
  range: DateRange,
  collections: Collection[],
  table: Table,
): Report {
  const { field, office, bounced, net } = sumCollections(collections);
  return {
    title: table.title,
    period: formatDateRange(t, range),
    headline: createMoneyFigure(t('reportLabels.netCollections'), net),
    figures: [
      createMoneyFigure(t('reportLabels.receivedInField'), field),
      createMoneyFigure(t('reportLabels.receivedInOffice'), office),
      createMoneyFigure(t('reportLabels.received'), field + office),
      createMoneyFigure(t('reportLabels.bounced'), bounced),
    ],
    tables: [table],
  };
}

export async function buildCollectionsByMethod(context: ReadContext, t: Translator, range: DateRange): Promise<Report> {
  const collections = await listCollectionTotals(context, range);
  const methods = PAYMENT_METHODS.map((method) => ({
    method,
    ...sumCollections(collections.filter((collection) => collection.method === method)),
  }));
  const table = buildTable(t, methods, {
    title: t('reportTitles.collectionsByMethod'),
    columns: [
      {
        label: t('reportLabels.method'),
        kind: 'text',
        role: 'title',
        getValue: ({ method }) => t(`methods.${method}`),
      },
      { label: t('places.field'), kind: 'money', role: 'breakdown', getValue: (sums) => sums.field },
      { label: t('places.office'), kind: 'money', role: 'breakdown', getValue: (sums) => sums.office },
      ...defineNetColumns(t),
    ],
  });
  return createCollectionsReport(t, range, collections, table);
}

export async function buildCollectionsByDay(context: ReadContext, t: Translator, range: DateRange): Promise<Report> {
  const collections = await listCollectionTotals(context, range);
  const collectionsByDate = groupBy(collections, (collection) => collection.date);
  const days = [...collectionsByDate].map(([date, group]) => ({ date, ...sumCollections(group) }));
  const table = buildTable(t, days, {
    title: t('reportTitles.collectionsByDay'),
    columns: [
      { ...defineDateColumn(t), role: 'title' },
      { label: t('methods.cash'), kind: 'money', role: 'breakdown', getValue: (day) => day.cash },
      { label: t('methods.transfer'), kind: 'money', role: 'breakdown', getValue: (day) => day.transfer },
      { label: t('methods.cheque'), kind: 'money', role: 'breakdown', getValue: (day) => day.cheque },
      ...defineNetColumns(t),
    ],
    // The day book lists a bounce only when it is unfiltered.
    getLink: ({ date, bounced }) => ({ kind: 'day', date, filter: bounced === 0 ? 'payment' : 'all' }),
  });
  return createCollectionsReport(t, range, collections, table);
}
