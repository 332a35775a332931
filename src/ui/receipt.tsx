import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { LAYOUT } from './layout';
import { Caption, Text, type TextTone } from './text';
import { RADIUS, SPACING, useColors } from './theme';

const TOOTH_WIDTH = 12;
const TOOTH_HEIGHT = 6;
/** Enough teeth for a tablet. The `Svg` clips the rest. */
const TORN_EDGE_PATH = `M0 0${`l${TOOTH_WIDTH / 2} ${TOOTH_HEIGHT}l${TOOTH_WIDTH / 2} ${-TOOTH_HEIGHT}`.repeat(120)}z`;

/** A surface that looks like a slip torn off a roll. */
export function Receipt({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View>
      <View style={[styles.paper, { backgroundColor: colors.card }]}>{children}</View>
      <Svg aria-hidden width="100%" height={TOOTH_HEIGHT}>
        <Path d={TORN_EDGE_PATH} fill={colors.card} />
      </Svg>
    </View>
  );
}

export function ReceiptRule(): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width="100%" height={SPACING.xs}>
      <Line x1={0} x2="100%" y1={2} y2={2} stroke={colors.fieldBorder} strokeDasharray="4 4" />
    </Svg>
  );
}

export interface ReceiptLineProps {
  label: string;
  /** Shown under the label. */
  detail?: string;
  value: string;
  variant?: 'body' | 'strong' | 'figure';
  tone?: TextTone;
  isStruckOut?: boolean;
}

export function ReceiptLine({
  label,
  detail = '',
  value,
  variant = 'body',
  tone,
  isStruckOut,
}: ReceiptLineProps): ReactNode {
  return (
    <View accessible style={styles.line}>
      <Text
        variant={variant === 'body' ? 'body' : 'strong'}
        tone={tone ?? (variant === 'body' ? 'muted' : 'text')}
        style={LAYOUT.shrink}
      >
        {label}
      </Text>
      <Text variant={variant} tone={tone} align="right" style={[LAYOUT.grow, isStruckOut && styles.struckOut]}>
        {value}
      </Text>
      {detail !== '' && <Caption style={styles.detail}>{detail}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { gap: SPACING.sm, padding: SPACING.lg, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  detail: { width: '100%' },
  struckOut: { textDecorationLine: 'line-through' },
});
