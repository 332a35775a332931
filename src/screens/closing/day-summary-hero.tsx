import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ClosedDay } from '../../books/closing/close-queries';
import { formatDateRange } from '../../text/format-date';
import { Hero, HeroFigure } from '../../ui/hero';
import { LAYOUT, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';
import { describeDaySummary, type SummaryFigure } from './day-summary-wording';

function SecondaryFigure({ label, value }: SummaryFigure): ReactNode {
  return (
    <View accessible style={LAYOUT.grow}>
      <Caption>{label}</Caption>
      <Text variant="figure">{value}</Text>
    </View>
  );
}

export function DaySummaryHero({ closedDay: { count, summary } }: { closedDay: ClosedDay }): ReactNode {
  const t = useTranslator();
  const { sales, collections, creditChange } = describeDaySummary(t, summary, useCurrency());
  return (
    <Hero>
      {count.closes.length > 1 && <Text variant="strong">{formatDateRange(t, count.range)}</Text>}
      <HeroFigure {...sales} />
      <Row wraps gap="md">
        <SecondaryFigure {...collections} />
        <SecondaryFigure {...creditChange} />
      </Row>
    </Hero>
  );
}
