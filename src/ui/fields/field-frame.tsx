import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ScrollIntoView } from '../scroll-area';
import { Caption } from '../text';
import { RADIUS, SPACING, useColors } from '../theme';

export interface FieldMessages {
  error?: string;
  /** Shown when there is no error. */
  hint?: string;
}

function ErrorCaption({ error }: { error: string }): ReactNode {
  return (
    <View role="alert" aria-live="polite">
      <Caption tone="danger">{error}</Caption>
    </View>
  );
}

/** The error of a control without a `FieldFrame`. It scrolls into view. */
export function FieldError({ error }: Pick<FieldMessages, 'error'>): ReactNode {
  if (error === undefined) return null;
  return (
    <ScrollIntoView trigger={error}>
      <ErrorCaption error={error} />
    </ScrollIntoView>
  );
}

interface FieldFrameProps extends FieldMessages {
  isActive?: boolean;
  /** A change of this value scrolls an active field into view again. */
  scrollTrigger?: string;
  /** Lays out `children` inside the border. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The border and messages that all fields share. It scrolls into view when it becomes active or gets an error. */
export function FieldFrame({
  error,
  hint,
  isActive = false,
  scrollTrigger,
  style,
  children,
}: FieldFrameProps): ReactNode {
  const colors = useColors();
  const validColor = isActive ? colors.primary : colors.fieldBorder;
  const borderColor = error === undefined ? validColor : colors.danger;
  return (
    <ScrollIntoView
      edge="bottom"
      isEnabled={isActive || error !== undefined}
      trigger={`${isActive} ${error} ${scrollTrigger}`}
      style={styles.field}
    >
      <View style={[styles.frame, style, isActive && styles.active, { borderColor, backgroundColor: colors.card }]}>
        {children}
      </View>
      {error !== undefined && <ErrorCaption error={error} />}
      {error === undefined && hint !== undefined && <Caption>{hint}</Caption>}
    </ScrollIntoView>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  frame: { borderRadius: RADIUS.control, borderWidth: 1, padding: 1 },
  active: { borderWidth: 2, padding: 0 },
});
