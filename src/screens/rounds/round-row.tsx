import type { ReactNode } from 'react';
import { calculateRoundDifference, isRoundOpen, type RoundTally } from '../../books/collect/round-queries';
import type { Money } from '../../domain/money';
import { formatRelativeDate } from '../../text/format-date';
import { describeCashDifference, formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { ListRow } from '../../ui/list-row';
import type { Tone } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency, useToday } from '../common/services';
import { useAppNavigation } from '../routes';

export function getDifferenceTone(difference: Money): Tone {
  if (difference === 0) return 'success';
  return difference < 0 ? 'danger' : 'warning';
}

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
        isOpen
          ? t('rounds.stopCount', { count: round.stopCount })
          : t('rounds.sheetCash', { amount: formatMoney(round.cash, currency) }),
        round.expenseAmount > 0 && t('rounds.spent', { amount: formatMoney(round.expenseAmount, currency) }),
      )}
      value={isOpen ? t('rounds.notEntered') : describeCashDifference(t, difference, currency)}
      valueTone={isOpen ? 'warning' : getDifferenceTone(difference)}
      onPress={() => navigation.navigate('Round', { roundId: round.id })}
    />
  );
}
