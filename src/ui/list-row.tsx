import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from './badge';
import { LAYOUT } from './layout';
import { Caption, Text, type TextTone } from './text';
import { SPACING, useColors } from './theme';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  subtitleTone?: TextTone;
  icon?: LucideIcon;
  iconTone?: TextTone;
  leading?: ReactNode;
  /** Shown beside the title. */
  badge?: BadgeProps | null;
  value?: string;
  valueTone?: TextTone;
  isStruckOut?: boolean;
  /** Shown under the value. */
  detail?: ReactNode;
  /** Controls at the end of the row, outside its own touch target. */
  actions?: ReactNode;
  onPress?: () => void;
  /** See `Touchable`. */
  onTouchDown?: () => void;
}

function renderLabels({ title, subtitle, subtitleTone, badge }: ListRowProps): ReactNode {
  const hasSubtitle = (subtitle ?? '') !== '';
  const isAlone = !hasSubtitle && !badge;
  const titleText = (
    <Text variant="strong" style={isAlone ? styles.labels : LAYOUT.shrink}>
      {title}
    </Text>
  );
  if (isAlone) return titleText;
  return (
    <View style={styles.labels}>
      {badge ? (
        <View style={styles.titleLine}>
          {titleText}
          <Badge {...badge} />
        </View>
      ) : (
        titleText
      )}
      {hasSubtitle && <Caption tone={subtitleTone}>{subtitle}</Caption>}
    </View>
  );
}

function renderValue({ value, valueTone, isStruckOut, detail }: ListRowProps): ReactNode {
  const isAlone = (detail ?? false) === false;
  const valueText = (
    <Text
      variant="strong"
      tone={valueTone}
      align="right"
      style={[isAlone && LAYOUT.grow, isStruckOut && styles.struckOut]}
    >
      {value}
    </Text>
  );
  if (isAlone) return valueText;
  return (
    <View style={styles.values}>
      {valueText}
      {typeof detail === 'string' ? <Caption align="right">{detail}</Caption> : detail}
    </View>
  );
}

/** A pressable row without a value or actions shows a chevron. */
export function ListRow(props: ListRowProps): ReactNode {
  const { icon: Icon, iconTone = 'primary', value, actions, onPress } = props;
  const colors = useColors();
  const hasActions = actions !== undefined;
  const style = [styles.row, hasActions && styles.rowBeforeActions];
  const content = (
    <>
      {Icon ? <Icon size={22} color={colors[iconTone]} /> : props.leading}
      <View style={styles.body}>
        {renderLabels(props)}
        {value !== undefined && renderValue(props)}
      </View>
      {onPress && value === undefined && !hasActions && <ChevronRight size={20} color={colors.muted} />}
    </>
  );
  const row = onPress ? (
    <Touchable onPress={onPress} onTouchDown={props.onTouchDown} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
  if (!hasActions) return row;
  return (
    <View style={styles.container}>
      {row}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  tone?: TextTone;
  isTotal?: boolean;
}

/** A compact label and figure, for breakdowns inside a `RowGroup`. */
export function ValueRow({ label, value, tone, isTotal = false }: ValueRowProps): ReactNode {
  const variant = isTotal ? 'strong' : 'body';
  return (
    <View accessible style={styles.valueRow}>
      <Text variant={variant} style={LAYOUT.shrink}>
        {label}
      </Text>
      <Text variant={variant} tone={tone} align="right" style={LAYOUT.grow}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  rowBeforeActions: { flex: 1, paddingRight: 0 },
  // The value moves under the labels when both do not fit.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  labels: { flexGrow: 1000, flexBasis: '50%', minWidth: 0, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  values: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-end', gap: 2 },
  struckOut: { textDecorationLine: 'line-through' },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
