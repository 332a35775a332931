import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../layout';
import { ScrollIntoView } from '../scroll-area';
import { Caption } from '../text';
import { RADIUS, useColors } from '../theme';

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
  children: ReactNode;
}

/** The border and messages that all fields share. It scrolls into view when it becomes active or gets an error. */
export function FieldFrame({ error, hint, isActive = false, scrollTrigger, children }: FieldFrameProps): ReactNode {
  const colors = useColors();
  const validColor = isActive ? colors.primary : colors.fieldBorder;
  const borderColor = error === undefined ? validColor : colors.danger;
  return (
    <ScrollIntoView
      edge="bottom"
      isEnabled={isActive || error !== undefined}
      trigger={`${isActive} ${error} ${scrollTrigger}`}
    >
      <Column gap="xs">
        <View style={[styles.frame, isActive && styles.active, { borderColor, backgroundColor: colors.card }]}>
          {children}
        </View>
        {error !== undefined && <ErrorCaption error={error} />}
        {error === undefined && hint !== undefined && <Caption>{hint}</Caption>}
      </Column>
    </ScrollIntoView>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.control, borderWidth: 1, padding: 1 },
  active: { borderWidth: 2, padding: 0 },
});
