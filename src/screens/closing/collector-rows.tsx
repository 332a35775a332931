import type { ReactNode } from 'react';
import type { RoundTally } from '../../books/collect/round-queries';
import type { Money } from '../../domain/money';
import { describeCashDifference } from '../../text/format-money';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTranslator } from '../../ui/use-translator';
import { getDifferenceTone } from '../common/difference-tone';
import { useCurrency } from '../common/services';
import { splitDifference } from './day-summary-wording';

/** Whose the day's cash difference is. It renders nothing without a round. `difference` is null before the count. */
export function CollectorRows({ rounds, difference }: { rounds: RoundTally[]; difference: Money | null }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  return (
    <Section title={t('rounds.byCollector')}>
      {splitDifference(t, rounds, difference, currency).map((part, index) => (
        <ListRow
          key={index}
          title={part.name}
          subtitle={part.details}
          value={describeCashDifference(t, part.difference, currency)}
          valueTone={getDifferenceTone(part.difference)}
        />
      ))}
    </Section>
  );
}
