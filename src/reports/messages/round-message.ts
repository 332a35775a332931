import type { RoundDetails } from '../../books/collect/round-queries';
import { getAmountToCollect, omitRepeatedStops, type RoundStop } from '../../books/collect/round-stops';
import type { Business } from '../../domain/business';
import { getCurrency } from '../../domain/currency';
import { sumBy } from '../../lib/collections';
import { formatDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { groupStops } from '../../text/rounds';
import type { Translator } from '../../text/translator';
import { joinParagraphs } from './paragraphs';

/** The round's sheet as text for the collector, with the same numbers as on paper. */
export function buildRoundMessage(t: Translator, details: RoundDetails, business: Business): string {
  const { round } = details;
  const stops = omitRepeatedStops(details.stops);
  const currency = getCurrency(business.currencyCode);
  const describeStop = (stop: RoundStop): string =>
    joinDetails(
      t('rounds.messageLine', {
        number: String(stop.stopNumber),
        name: stop.name,
        amount: formatMoney(getAmountToCollect(stop), currency),
      }),
      stop.paidSinceAmount > 0 && t('rounds.paidSince', { amount: formatMoney(stop.paidSinceAmount, currency) }),
      business.tracksCrates && stop.crateCount !== 0 && t('crates.held', { count: stop.crateCount }),
    );
  return joinParagraphs([
    [
      business.name,
      t('rounds.name', { collector: round.collector }),
      joinDetails(t('rounds.number', { number: String(round.id) }), formatDate(t, round.date)),
    ],
    ...groupStops(t, stops).map(([heading, group]) => [heading !== '' && heading, ...group.map(describeStop)]),
    [t('rounds.messageTotal', { amount: formatMoney(sumBy(stops, getAmountToCollect), currency) })],
  ]);
}
