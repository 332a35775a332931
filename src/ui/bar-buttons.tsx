// Buttons for the fixed header and footer, whose text grows only a little with the phone's text size.

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { memoizeControl } from './memoize-control';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './touchable';

interface BarButtonProps {
  label: string;
  onPress: () => void;
}

function BarLinkView({
  label,
  accessibilityLabel,
  onPress,
}: BarButtonProps & { accessibilityLabel?: string }): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.link}>
      <Text variant="barAction" tone="primary">
        {label}
      </Text>
    </Touchable>
  );
}

export const BarLink = memoizeControl(BarLinkView);

/** Narrower than a `Button`, so that three fit on one line. */
function CompactButtonView({ label, onPress }: BarButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable onPress={onPress} style={[styles.compact, { backgroundColor: colors.primarySoft }]}>
      <Text variant="barCaption" tone="primary" align="center" style={styles.compactLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

export const CompactButton = memoizeControl(CompactButtonView);

const styles = StyleSheet.create({
  link: { paddingHorizontal: SPACING.sm },
  compact: { flexGrow: 1, maxWidth: '100%', padding: SPACING.xs, borderRadius: RADIUS.control },
  compactLabel: { fontWeight: '500' },
});
