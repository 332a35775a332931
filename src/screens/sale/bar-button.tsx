import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { memoizeControl } from '../../ui/memoize-control';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface BarButtonProps {
  label?: string;
  detail?: string;
  icon?: LucideIcon;
  accessibilityLabel?: string;
  isPrimary?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A button that grows little with large text, so that the form above it keeps its room. */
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
});
