import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../layout';
import { Caption } from '../text';
import { RADIUS, useColors } from '../theme';

export interface FieldMessages {
  error?: string;
  /** Shown when there is no error. */
  hint?: string;
}

export function FieldError({ error }: Pick<FieldMessages, 'error'>): ReactNode {
  if (error === undefined) return null;
  return (
    <Caption role="alert" aria-live="polite" tone="danger">
      {error}
    </Caption>
  );
}

/** The border and messages that all fields share. */
export function FieldFrame(props: FieldMessages & { isActive?: boolean; children: ReactNode }): ReactNode {
  const { error, hint, isActive = false, children } = props;
  const colors = useColors();
  const validColor = isActive ? colors.primary : colors.fieldBorder;
  const borderColor = error === undefined ? validColor : colors.danger;
  return (
    <Column gap="xs">
      <View style={[styles.frame, isActive && styles.active, { borderColor, backgroundColor: colors.card }]}>
        {children}
      </View>
      <FieldError error={error} />
      {error === undefined && hint !== undefined && <Caption>{hint}</Caption>}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.control, borderWidth: 1, padding: 1 },
  active: { borderWidth: 2, padding: 0 },
});
