import { type AccountAging, listAccountAging } from '../../books/aging/account-aging';
import type { ReadContext } from '../../books/context';
import { listCustomerNames } from '../../books/reporting/customer-names';
import { listCustomerMovements, type Movements } from '../../books/reporting/movements';
import { AGING_BUCKETS, type AgingBucket, type AgingTotals } from '../../domain/aging';
import type { DateRange } from '../../domain/date';
import type { Money } from '../../domain/money';
import { sumBy } from '../../lib/collections';
import { DOCUMENT_TEXT, formatDateRange } from '../../text/documents';
import { AGING_LABELS, LABELS, TITLES } from '../../text/report-labels';
import { buildTable, type ColumnDefinition } from '../build-table';
import { CUSTOMER_COLUMN, getCustomerLink } from '../common-columns';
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

function defineBucketColumn(bucket: AgingBucket): ColumnDefinition<AccountAging> {
  return {
    label: AGING_LABELS[bucket],
    kind: 'money',
    role: 'breakdown',
    getValue: (account) => account.aging[bucket],
  };
}

export async function buildAging(context: ReadContext, { to }: DateRange): Promise<Report> {
  const accountsById = indexByCustomer(await listAccountAging(context, to));
  const accounts = (await listCustomerNames(context)).flatMap(({ customerId, customerName }) => {
    const account = accountsById.get(customerId);
    return account ? { ...account, customerName } : [];
  });
  const aging = sumAging(accounts);
  const table = buildTable(accounts.sort(compareAging), {
    title: TITLES.agingByCustomer,
    columns: [
      CUSTOMER_COLUMN,
      ...AGING_BUCKETS.map(defineBucketColumn),
      { label: LABELS.outstanding, kind: 'money', role: 'value', getValue: getOutstanding },
      { label: LABELS.advance, kind: 'money', role: 'breakdown', getValue: getAdvance },
    ],
    getLink: getCustomerLink,
  });
  return {
    title: TITLES.aging,
    period: DOCUMENT_TEXT.describeAsOf(to),
    headline: createMoneyFigure(LABELS.totalOutstanding, sumBy(accounts, getOutstanding)),
    figures: [
      ...AGING_BUCKETS.map((bucket) => ({ ...createMoneyFigure(AGING_LABELS[bucket], aging[bucket]), bucket })),
      createMoneyFigure(LABELS.advancesHeld, sumBy(accounts, getAdvance)),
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

export async function buildBalances(context: ReadContext, range: DateRange): Promise<Report> {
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
  const table = buildTable(rows, {
    title: TITLES.balancesByCustomer,
    columns: [
      CUSTOMER_COLUMN,
      { label: LABELS.opening, kind: 'balance', role: 'breakdown', getValue: (row) => row.opening },
      { label: LABELS.billed, kind: 'money', role: 'breakdown', getValue: (row) => row.billed },
      { label: LABELS.paid, kind: 'money', role: 'breakdown', getValue: (row) => row.paid },
      { label: LABELS.adjustments, kind: 'money', role: 'breakdown', getValue: (row) => row.adjusted },
      { label: LABELS.closing, kind: 'balance', role: 'value', getValue: (row) => row.closing },
    ],
    getLink: getCustomerLink,
  });
  return {
    title: TITLES.balances,
    period: formatDateRange(range),
    headline: createMoneyFigure(LABELS.totalOutstanding, sumBy(accounts, getOutstanding)),
    figures: [
      createBalanceFigure(LABELS.opening, sumColumn('opening')),
      createMoneyFigure(LABELS.billed, sumColumn('billed')),
      createMoneyFigure(LABELS.netPaid, sumColumn('paid')),
      createMoneyFigure(LABELS.adjustments, sumColumn('adjusted')),
      createBalanceFigure(LABELS.netClosing, sumColumn('closing')),
      createMoneyFigure(LABELS.advancesHeld, sumBy(accounts, getAdvance)),
    ],
    tables: [table],
  };
}
