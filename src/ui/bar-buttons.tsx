// Buttons for the fixed header and footer, whose text grows only a little with the phone's text size.

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { memoizeControl } from './memoize-control';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './touchable';

interface LabelledButtonProps {
  label: string;
  onPress: () => void;
}

function BarLinkView({
  label,
  accessibilityLabel,
  onPress,
}: LabelledButtonProps & { accessibilityLabel?: string }): ReactNode {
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
function CompactButtonView({ label, onPress }: LabelledButtonProps): ReactNode {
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

interface BarButtonProps {
  label?: string;
  detail?: string;
  icon?: LucideIcon;
  accessibilityLabel?: string;
  isPrimary?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

function BarButtonView({
  label,
  detail,
  icon: Icon,
  accessibilityLabel,
  isPrimary = false,
  style,
  onPress,
}: BarButtonProps): ReactNode {
  const colors = useColors();
  const tone = isPrimary ? 'onPrimary' : 'primary';
  const backgroundColor = isPrimary ? colors.primary : colors.primarySoft;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.button, { backgroundColor }, style]}>
      {Icon && <Icon size={22} color={colors[tone]} />}
      {label !== undefined && (
        <Text variant="barAction" tone={tone} align="center">
          {label}
        </Text>
      )}
      {detail !== undefined && (
        <Text variant="barCaption" tone={tone} align="center">
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

export const BarButton = memoizeControl(BarButtonView);

const styles = StyleSheet.create({
  button: { alignItems: 'center', paddingHorizontal: SPACING.md, borderRadius: RADIUS.control },
  link: { paddingHorizontal: SPACING.sm },
  compact: { flexGrow: 1, maxWidth: '100%', padding: SPACING.xs, borderRadius: RADIUS.control },
  compactLabel: { fontWeight: '500' },
});
