import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { LAYOUT, Row } from './layout';
import { memoizeControl } from './memoize-control';
import { Text, type TextTone } from './text';
import { type Colors, RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'danger' | 'link';

const VARIANT_COLORS: Record<ButtonVariant, { tone: TextTone; background?: Exclude<keyof Colors, 'aging'> }> = {
  primary: { tone: 'onPrimary', background: 'primary' },
  secondary: { tone: 'primary', background: 'primarySoft' },
  outline: { tone: 'primary', background: 'primarySoft' },
  danger: { tone: 'danger', background: 'dangerSoft' },
  link: { tone: 'primary' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** See `Touchable`. */
  onTouchDown?: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
}

function ButtonView({ label, variant = 'primary', icon: Icon, accessibilityLabel, ...props }: ButtonProps): ReactNode {
  const colors = useColors();
  const { tone, background } = VARIANT_COLORS[variant];
  const backgroundColor = background === undefined ? undefined : colors[background];
  return (
    <Touchable aria-label={accessibilityLabel} style={[styles.button, styles[variant], { backgroundColor }]} {...props}>
      {Icon && <Icon size={20} color={colors[tone]} />}
      <Text variant="strong" tone={tone} align="center" style={LAYOUT.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

export const Button = memoizeControl(ButtonView);

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wraps style={styles.row}>
      {children}
    </Row>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: TextTone;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function IconButtonView({ icon: Icon, label, tone = 'text', style, ...props }: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...props}>
      <Icon size={22} color={colors[tone]} />
    </Touchable>
  );
}

export const IconButton = memoizeControl(IconButtonView);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  primary: { flexGrow: 1, minHeight: 52 },
  secondary: { flexGrow: 1 },
  outline: { flexGrow: 1 },
  danger: { flexGrow: 1 },
  link: { paddingHorizontal: SPACING.sm },
  row: { alignItems: 'stretch' },
  iconButton: { alignItems: 'center' },
});
