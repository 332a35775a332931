import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, LAYOUT, Row } from './layout';
import { Caption, Text } from './text';
import { ColorsContext, HERO_COLORS, SPACING, useColors } from './theme';

/** Continues the header of a `Screen` with `hasHero`, and scrolls with the content. Its children use `HERO_COLORS`. */
export function Hero({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <Column style={[styles.hero, { backgroundColor: colors.hero }]}>
      <ColorsContext value={HERO_COLORS}>{children}</ColorsContext>
    </Column>
  );
}

interface HeroFigureProps {
  label: string;
  value: string;
  /** A badge or a control beside the figure. */
  trailing?: ReactNode;
}

/** The one figure that a screen leads with. */
export function HeroFigure({ label, value, trailing }: HeroFigureProps): ReactNode {
  return (
    <Row wraps>
      <View accessible style={LAYOUT.grow}>
        <Caption>{label}</Caption>
        <Text variant="display">{value}</Text>
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the padding of the screen's content.
  hero: { marginHorizontal: -SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
