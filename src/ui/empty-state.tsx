import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Column } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon: Icon, title, message, action }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <Column gap="md" style={styles.container}>
      <View style={[styles.icon, { backgroundColor: colors.primarySoft }]}>
        <Icon size={32} color={colors.primary} />
      </View>
      <Text variant="strong" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" align="center">
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: SPACING.lg, paddingVertical: 2 * SPACING.xl },
  icon: { borderRadius: RADIUS.round, padding: SPACING.lg },
});
