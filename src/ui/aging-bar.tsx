import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AGING_BUCKETS, type AgingTotals } from '../domain/aging';
import { RADIUS, useColors } from './theme';

/** Decorative: the figures that it illustrates must be shown as text too. */
export function AgingBar({ aging }: { aging: AgingTotals }): ReactNode {
  const colors = useColors();
  const buckets = AGING_BUCKETS.filter((bucket) => aging[bucket] > 0);
  return (
    <View aria-hidden style={[styles.bar, buckets.length === 0 && { backgroundColor: colors.line }]}>
      {buckets.map((bucket) => (
        <View key={bucket} style={{ flexGrow: aging[bucket], minWidth: 4, backgroundColor: colors.aging[bucket] }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 12, borderRadius: RADIUS.round, overflow: 'hidden' },
});
