import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';

export const LAYOUT = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  hidden: { display: 'none' },
});

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

export function Column({ gap = 'sm', style, ...props }: StackProps): ReactNode {
  return <View style={[{ gap: SPACING[gap] }, style]} {...props} />;
}

/** With `wraps`, children that do not fit move to the next line, as large text requires. */
export function Row({ gap = 'sm', wraps = false, style, ...props }: StackProps & { wraps?: boolean }): ReactNode {
  return <View style={[styles.row, wraps && styles.wrap, { gap: SPACING[gap] }, style]} {...props} />;
}

export function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: useColors().line }]} />;
}

/** A padded surface. */
export function Card({ style, ...props }: StackProps): ReactNode {
  return <Column style={[styles.card, styles.padded, { backgroundColor: useColors().card }, style]} {...props} />;
}

/** A surface for rows that bring their own padding, with dividers between them. Renders nothing without rows. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="label" tone="muted" style={styles.sectionTitle}>
      {children}
    </Text>
  );
}

/** A titled `RowGroup`. Renders nothing without rows. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  if (Children.toArray(children).length === 0) return null;
  return (
    <Column>
      <SectionTitle>{title}</SectionTitle>
      <RowGroup>{children}</RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, marginHorizontal: SPACING.lg },
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  sectionTitle: { marginTop: SPACING.xs },
});
