import { type AccountAging, listAccountAging } from '../../books/aging/account-aging';
import type { ReadContext } from '../../books/context';
import { listCustomerNames } from '../../books/reporting/customer-names';
import { listCustomerMovements, type Movements } from '../../books/reporting/movements';
import { AGING_BUCKETS, type AgingBucket, type AgingTotals } from '../../domain/aging';
import type { DateRange } from '../../domain/date';
import type { Money } from '../../domain/money';
import { sumBy } from '../../lib/collections';
import { formatDate, formatDateRange } from '../../text/format-date';
import type { Translator } from '../../text/translator';
import { buildTable, type ColumnDefinition } from '../build-table';
import { defineCustomerColumn, getCustomerLink } from '../common-columns';
import { createBalanceFigure, createMoneyFigure } from '../figures';
import type { Report } from '../report';

type RollForward = Record<'opening' | 'billed' | 'paid' | 'adjusted' | 'closing', Money>;

const NO_MOVEMENTS: Movements = { billed: 0, received: 0, bounced: 0, adjusted: 0 };

function indexByCustomer<Item extends { customerId: number }>(items: Item[]): Map<number, Item> {
  return new Map(items.map((item) => [item.customerId, item]));
}

function getOutstanding({ balance }: AccountAging): Money {
  return Math.max(balance, 0);
}

function getAdvance({ balance }: AccountAging): Money {
  return Math.max(-balance, 0);
}

/** Orders by the amount in the oldest bucket, then by that in the next. */
function compareAging(first: AccountAging, second: AccountAging): number {
  const bucket = AGING_BUCKETS.findLast((name) => first.aging[name] !== second.aging[name]);
  return bucket === undefined ? 0 : second.aging[bucket] - first.aging[bucket];
}

function sumAging(accounts: AccountAging[]): AgingTotals {
  const totals = AGING_BUCKETS.map((bucket) => [bucket, sumBy(accounts, (account) => account.aging[bucket])]);
  return Object.fromEntries(totals) as AgingTotals;
}

function defineBucketColumn(t: Translator, bucket: AgingBucket): ColumnDefinition<AccountAging> {
  return {
    label: t(`agingBuckets.${bucket}`),
    kind: 'money',
    role: 'breakdown',
    getValue: (account) => account.aging[bucket],
  };
}

export async function buildAging(context: ReadContext, t: Translator, { to }: DateRange): Promise<Report> {
  const accountsById = indexByCustomer(await listAccountAging(context, to));
  const accounts = (await listCustomerNames(context)).flatMap(({ customerId, customerName }) => {
    const account = accountsById.get(customerId);
    return account ? { ...account, customerName } : [];
  });
  const aging = sumAging(accounts);
  const table = buildTable(t, accounts.sort(compareAging), {
    title: t('reportTitles.agingByCustomer'),
    columns: [
      defineCustomerColumn(t),
      ...AGING_BUCKETS.map((bucket) => defineBucketColumn(t, bucket)),
      { label: t('reportLabels.outstanding'), kind: 'money', role: 'value', getValue: getOutstanding },
      { label: t('reportLabels.advance'), kind: 'money', role: 'breakdown', getValue: getAdvance },
    ],
    getLink: getCustomerLink,
  });
  return {
    title: t('reportTitles.aging'),
    period: t('document.asOf', { date: formatDate(t, to) }),
    headline: createMoneyFigure(t('reportLabels.totalOutstanding'), sumBy(accounts, getOutstanding)),
    figures: [
      ...AGING_BUCKETS.map((bucket) => ({ ...createMoneyFigure(t(`agingBuckets.${bucket}`), aging[bucket]), bucket })),
      createMoneyFigure(t('reportLabels.advancesHeld'), sumBy(accounts, getAdvance)),
    ],
    aging,
    tables: [table],
  };
}

/** The opening balance is derived from the closing one, so that no entry before the range is read. */
function calculateRollForward(closing: Money, { billed, received, bounced, adjusted }: Movements): RollForward {
  const paid = received - bounced;
  return { opening: closing - billed + paid - adjusted, billed, paid, adjusted, closing };
}

export async function buildBalances(context: ReadContext, t: Translator, range: DateRange): Promise<Report> {
  const accounts = await listAccountAging(context, range.to);
  const accountsById = indexByCustomer(accounts);
  const movementsById = indexByCustomer(await listCustomerMovements(context, range));
  const rows = (await listCustomerNames(context))
    .filter(({ customerId }) => accountsById.has(customerId) || movementsById.has(customerId))
    .map((customer) => {
      const closing = accountsById.get(customer.customerId)?.balance ?? 0;
      return { ...customer, ...calculateRollForward(closing, movementsById.get(customer.customerId) ?? NO_MOVEMENTS) };
    });
  const sumColumn = (key: keyof RollForward): Money => sumBy(rows, (row) => row[key]);
  const table = buildTable(t, rows, {
    title: t('reportTitles.balancesByCustomer'),
    columns: [
      defineCustomerColumn(t),
      { label: t('reportLabels.opening'), kind: 'balance', role: 'breakdown', getValue: (row) => row.opening },
      { label: t('reportLabels.billed'), kind: 'money', role: 'breakdown', getValue: (row) => row.billed },
      { label: t('reportLabels.paid'), kind: 'money', role: 'breakdown', getValue: (row) => row.paid },
      { label: t('reportLabels.adjustments'), kind: 'money', role: 'breakdown', getValue: (row) => row.adjusted },
      { label: t('reportLabels.closing'), kind: 'balance', role: 'value', getValue: (row) => row.closing },
    ],
    getLink: getCustomerLink,
  });
  return {
    title: t('reportTitles.balances'),
    period: formatDateRange(t, range),
    headline: createMoneyFigure(t('reportLabels.totalOutstanding'), sumBy(accounts, getOutstanding)),
    figures: [
      createBalanceFigure(t('reportLabels.opening'), sumColumn('opening')),
      createMoneyFigure(t('reportLabels.billed'), sumColumn('billed')),
      createMoneyFigure(t('reportLabels.netPaid'), sumColumn('paid')),
      createMoneyFigure(t('reportLabels.adjustments'), sumColumn('adjusted')),
      createBalanceFigure(t('reportLabels.netClosing'), sumColumn('closing')),
      createMoneyFigure(t('reportLabels.advancesHeld'), sumBy(accounts, getAdvance)),
    ],
    tables: [table],
  };
}
