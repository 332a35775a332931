import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DaySummary } from '../../books/closing/day-summary';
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

export function DaySummaryHero({ summary }: { summary: DaySummary }): ReactNode {
  const t = useTranslator();
  const { sales, collections, creditChange } = describeDaySummary(t, summary, useCurrency());
  return (
    <Hero>
      <HeroFigure {...sales} />
      <Row wraps gap="md">
        <SecondaryFigure {...collections} />
        <SecondaryFigure {...creditChange} />
      </Row>
    </Hero>
  );
}
