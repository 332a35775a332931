import type { ReactNode } from 'react';
import { calculateRoundDifference, isRoundOpen, type RoundTally } from '../../books/collect/round-queries';
import { formatRelativeDate } from '../../text/format-date';
import { describeCashDifference } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { describeRoundCash } from '../../text/rounds';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { getDifferenceTone } from '../common/difference-tone';
import { useCurrency, useToday } from '../common/services';
import { useAppNavigation } from '../routes';

/** A round in a list, with the collector's tally once it is saved. */
export function RoundRow({ round }: { round: RoundTally }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const today = useToday();
  const isOpen = isRoundOpen(round);
  const difference = calculateRoundDifference(round);
  return (
    <ListRow
      title={t('rounds.name', { collector: round.collector })}
      subtitle={joinDetails(
        formatRelativeDate(t, round.date, today),
        isOpen ? t('rounds.stopCount', { count: round.stopCount }) : describeRoundCash(t, round, currency),
      )}
      value={isOpen ? t('rounds.notEntered') : describeCashDifference(t, difference, currency)}
      valueTone={isOpen ? 'warning' : getDifferenceTone(difference)}
      onPress={() => navigation.navigate('Round', { roundId: round.id })}
    />
  );
}
