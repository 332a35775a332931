import { listAccountAging } from '../../books/aging/account-aging';
import { getBusiness } from '../../books/business/business';
import type { ReadContext } from '../../books/context';
import { getCustomer } from '../../books/customers/customer-store';
import {
  getOldestRelevantDate,
  getStatementRecords,
  type StatementEntry,
} from '../../books/reporting/statement-records';
import { AGING_BUCKETS, type AgingTotals, calculateAging, sumOverdue } from '../../domain/aging';
import type { DateRange, IsoDate } from '../../domain/date';
import { ADJUSTMENT_KINDS, type EntryKind } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { sumBy } from '../../lib/collections';
import { formatDate, formatDateRange } from '../../text/format-date';
import type { Translator } from '../../text/translator';
import { getMonthStart } from '../date-ranges';
import { createBalanceFigure, createCountFigure, createMoneyFigure, omitZeroFigures } from '../figures';
import { describeRecipient } from '../letterhead';
import type { Figure, Report } from '../report';
import { buildDisputeTable, buildEntryTable } from './statement-tables';

/** Runs up to today from the month of the oldest unpaid bill, so that every bill behind the balance is listed. */
export async function getDefaultStatementRange(context: ReadContext, customerId: number): Promise<DateRange> {
  const oldestDate = await getOldestRelevantDate(context, customerId);
  return { from: getMonthStart(oldestDate < context.today ? oldestDate : context.today), to: context.today };
}

function listMovementFigures(t: Translator, entries: StatementEntry[]): Figure[] {
  const sumKinds = (...kinds: EntryKind[]): Money =>
    sumBy(entries, (entry) => (kinds.includes(entry.kind) ? entry.amount : 0));
  return [
    ...omitZeroFigures([createBalanceFigure(t('entryKinds.opening'), sumKinds('opening'))]),
    createMoneyFigure(t('reportLabels.billed'), sumKinds('sale')),
    createMoneyFigure(t('reportLabels.paid'), Math.abs(sumKinds('payment'))),
    ...omitZeroFigures([
      createMoneyFigure(t('reportLabels.chequesBounced'), sumKinds('bounce')),
      createMoneyFigure(t('reportLabels.adjustments'), sumKinds('reversal', ...ADJUSTMENT_KINDS) - sumKinds('opening')),
    ]),
  ];
}

function listOverdueFigures(t: Translator, aging: AgingTotals): Figure[] {
  const buckets = AGING_BUCKETS.filter((bucket) => bucket !== 'notYetDue').map((bucket) =>
    createMoneyFigure(t('document.overdueBucket', { bucketLabel: t(`agingBuckets.${bucket}`) }), aging[bucket]),
  );
  return [createMoneyFigure(t('reportLabels.overdue'), sumOverdue(aging)), ...omitZeroFigures(buckets)];
}

function createPastBalanceFigure(t: Translator, balance: Money, date: IsoDate): Figure {
  const label = t(balance < 0 ? 'document.advanceOn' : 'document.balanceOn', { date: formatDate(t, date) });
  return createMoneyFigure(label, Math.abs(balance));
}

function createTodayFigure(t: Translator, balance: Money, today: IsoDate): Figure {
  const label = t(balance < 0 ? 'document.advanceToday' : 'document.owedToday', { date: formatDate(t, today) });
  return createMoneyFigure(label, Math.abs(balance));
}

/** A customer's account as it stood at the end of `range`, which defaults to `getDefaultStatementRange`. */
export async function buildStatement(
  context: ReadContext,
  t: Translator,
  customerId: number,
  range?: DateRange,
): Promise<Report> {
  const { from, to } = range ?? (await getDefaultStatementRange(context, customerId));
  const customer = await getCustomer(context, customerId);
  const records = await getStatementRecords(context, customerId, { from, to });
  const { broughtForward, entries, disputes, unclearedAmount } = records;
  const [account] = await listAccountAging(context, to, customerId);
  const balance = broughtForward + sumBy(entries, (entry) => entry.amount);
  const { tracksCrates } = await getBusiness(context);
  const isPast = to < context.today;
  const entryTable = buildEntryTable(t, records, from);
  return {
    title: entryTable.title,
    period: formatDateRange(t, { from, to }),
    subject: { name: customer.name, details: describeRecipient(t, customer) },
    headline: isPast
      ? createPastBalanceFigure(t, balance, to)
      : createMoneyFigure(balance < 0 ? t('reportLabels.advance') : t('reportLabels.balanceDue'), Math.abs(balance)),
    subheadline: isPast ? createTodayFigure(t, customer.balance, context.today) : undefined,
    figures: [
      createBalanceFigure(t('reportLabels.broughtForward'), broughtForward),
      ...listMovementFigures(t, entries),
      ...listOverdueFigures(t, account?.aging ?? calculateAging([], to)),
      ...omitZeroFigures([createMoneyFigure(t('reportLabels.uncleared'), unclearedAmount)]),
      ...omitZeroFigures([createCountFigure(t('document.cratesHeld'), tracksCrates ? customer.crateCount : 0)]),
    ],
    tables: disputes.length === 0 ? [entryTable] : [entryTable, buildDisputeTable(t, disputes)],
    payableAmount: customer.balance,
    acceptsPartPayment: true,
  };
}
