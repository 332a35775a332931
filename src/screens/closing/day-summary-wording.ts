import type { ClosedDay } from '../../books/closing/close-queries';
import type { DaySummary } from '../../books/closing/day-summary';
import { calculateRoundDifference, type RoundTally } from '../../books/collect/round-queries';
import type { Currency } from '../../domain/currency';
import type { Money } from '../../domain/money';
import { sumBy } from '../../lib/collections';
import { formatDateRange } from '../../text/format-date';
import { describeCashDifference, formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { describeRoundCash } from '../../text/rounds';
import type { Translator } from '../../text/translator';

export interface SummaryFigure {
  label: string;
  value: string;
}

function getCreditChangeLabel(t: Translator, creditChange: Money): string {
  if (creditChange === 0) return t('daySummary.creditChange');
  return t(creditChange > 0 ? 'daySummary.creditUp' : 'daySummary.creditDown');
}

/** The figures as both the screen and the message state them. */
export function describeDaySummary(
  t: Translator,
  { sales, collections, creditChange }: DaySummary,
  currency: Currency,
): Record<keyof DaySummary, SummaryFigure> {
  return {
    sales: { label: t('daySummary.sold'), value: formatMoney(sales, currency) },
    collections: { label: t('daySummary.collected'), value: formatMoney(collections, currency) },
    creditChange: {
      label: getCreditChangeLabel(t, creditChange),
      value: formatMoney(Math.abs(creditChange), currency),
    },
  };
}

interface DifferencePart {
  name: string;
  details: string;
  difference: Money;
}

/** Splits a count's `difference` among its rounds, and gives the rest to the office. Null leaves the office out. */
export function splitDifference(
  t: Translator,
  rounds: RoundTally[],
  difference: Money | null,
  currency: Currency,
): DifferencePart[] {
  const parts = rounds.map((round) => ({
    name: round.collector,
    details: describeRoundCash(t, round, currency),
    difference: calculateRoundDifference(round),
  }));
  if (difference === null || parts.length === 0) return parts;
  return [
    ...parts,
    { name: t('places.office'), details: '', difference: difference - sumBy(rounds, calculateRoundDifference) },
  ];
}

export function buildDayMessage(
  t: Translator,
  { count, summary, rounds }: ClosedDay,
  businessName: string,
  currency: Currency,
): string {
  const figures = [
    ...Object.values(describeDaySummary(t, summary, currency)),
    { label: t('closing.countedCash'), value: formatMoney(count.countedCash, currency) },
    { label: t('closing.difference'), value: describeCashDifference(t, count.difference, currency) },
    ...splitDifference(t, rounds, count.difference, currency).map(({ name, details, difference }) => ({
      label: name,
      value: joinDetails(details, describeCashDifference(t, difference, currency)),
    })),
    ...(count.note === null ? [] : [{ label: t('common.note'), value: count.note }]),
  ];
  const figureLines = figures.map(({ label, value }) => t('common.labelledValue', { label, value }));
  return [businessName, formatDateRange(t, count.range), '', ...figureLines].join('\n');
}
