import type { Currency } from '../domain/currency';
import type { Money } from '../domain/money';
import { groupBy } from '../lib/collections';
import { formatMoney } from './format-money';
import { joinDetails } from './format-text';
import type { Translator } from './translator';

/** Groups the rows of a round under their headings, in order. A round with no area at all has one empty heading. */
export function groupStops<Stop extends { area: string | null; isAdded: 0 | 1 }>(
  t: Translator,
  stops: readonly Stop[],
): [heading: string, stops: Stop[]][] {
  const noAreaHeading = stops.some(({ area, isAdded }) => area !== null && isAdded === 0) ? t('rounds.noArea') : '';
  return [...groupBy(stops, ({ area, isAdded }) => (isAdded === 1 ? t('rounds.added') : (area ?? noAreaHeading)))];
}

/** "Sheet ₹31,500 · Spent ₹120" */
export function describeRoundCash(
  t: Translator,
  { cash, expenseAmount }: { cash: Money; expenseAmount: Money },
  currency: Currency,
): string {
  return joinDetails(
    t('rounds.sheetCash', { amount: formatMoney(cash, currency) }),
    expenseAmount > 0 && t('rounds.spent', { amount: formatMoney(expenseAmount, currency) }),
  );
}
