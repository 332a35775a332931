import { calculateRoundDifference, listSavedRounds, type RoundTally } from '../../books/collect/round-queries';
import type { ReadContext } from '../../books/context';
import type { DateRange } from '../../domain/date';
import { PAYMENT_METHODS, type PaymentMethod } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { groupBy, sumBy } from '../../lib/collections';
import { formatDateRange } from '../../text/format-date';
import type { Translator } from '../../text/translator';
import { buildTable, type ColumnDefinition } from '../build-table';
import { createMoneyFigure } from '../figures';
import type { Report, Table } from '../report';

interface CollectorSums extends Record<PaymentMethod, Money> {
  name: string;
  expenseAmount: Money;
  shortAmount: Money;
  overAmount: Money;
}

function mapMethods(getAmount: (method: PaymentMethod) => Money): Record<PaymentMethod, Money> {
  return { cash: getAmount('cash'), transfer: getAmount('transfer'), cheque: getAmount('cheque') };
}

function sumReceived(sums: Record<PaymentMethod, Money>): Money {
  return sumBy(PAYMENT_METHODS, (method) => sums[method]);
}

/** One round's surplus does not hide another's shortfall. */
function sumRounds(name: string, rounds: RoundTally[]): CollectorSums {
  const differences = rounds.map(calculateRoundDifference);
  return {
    ...mapMethods((method) => sumBy(rounds, (round) => round[method])),
    name,
    expenseAmount: sumBy(rounds, (round) => round.expenseAmount),
    shortAmount: sumBy(differences, (difference) => Math.max(-difference, 0)),
    overAmount: sumBy(differences, (difference) => Math.max(difference, 0)),
  };
}

export function buildCollectorTable(t: Translator, savedRounds: RoundTally[]): Table {
  const roundsByCollector = groupBy(savedRounds, (round) => round.collector);
  const rows = [...roundsByCollector].map(([name, rounds]) => sumRounds(name, rounds));
  rows.sort((first, second) => sumReceived(second) - sumReceived(first));
  const defineBreakdown = (
    label: string,
    key: Exclude<keyof CollectorSums, 'name'>,
  ): ColumnDefinition<CollectorSums> => ({
    label,
    kind: 'money',
    role: 'breakdown',
    getValue: (row) => row[key],
  });
  return buildTable(t, rows, {
    title: t('reportTitles.collectionsByCollector'),
    columns: [
      { label: t('rounds.collector'), kind: 'text', role: 'title', getValue: (row) => row.name },
      ...PAYMENT_METHODS.map((method) => defineBreakdown(t(`methods.${method}`), method)),
      { label: t('rounds.collected'), kind: 'money', role: 'value', getValue: sumReceived },
      defineBreakdown(t('rounds.expenses'), 'expenseAmount'),
      defineBreakdown(t('reportLabels.cashShort'), 'shortAmount'),
      defineBreakdown(t('reportLabels.cashOver'), 'overAmount'),
    ],
  });
}

export async function buildCollectionsByCollector(
  context: ReadContext,
  t: Translator,
  range: DateRange,
): Promise<Report> {
  const rounds = await listSavedRounds(context, range);
  const table = buildCollectorTable(t, rounds);
  return {
    title: table.title,
    period: formatDateRange(t, range),
    headline: createMoneyFigure(t('rounds.collectedOnRounds'), sumBy(rounds, sumReceived)),
    figures: [],
    tables: [table],
  };
}
