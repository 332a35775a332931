import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { ListRow } from './list-row';
import { SPACING, useColors } from './theme';
import { Touchable } from './touchable';

interface ToggleRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function CheckRow({ title, subtitle, value, onChange }: ToggleRowProps): ReactNode {
  const colors = useColors();
  const Icon = value ? SquareCheck : Square;
  const box = (
    <View style={styles.control}>
      <Icon size={26} color={colors.primary} />
    </View>
  );
  return (
    <Touchable role="checkbox" aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow title={title} subtitle={subtitle} actions={box} />
    </Touchable>
  );
}

export function SwitchRow({ title, subtitle, value, onChange }: ToggleRowProps): ReactNode {
  const colors = useColors();
  const control = (
    <Switch
      accessibilityLabel={title}
      value={value}
      onValueChange={onChange}
      hitSlop={SPACING.md}
      trackColor={{ false: colors.fieldBorder, true: colors.primary }}
      thumbColor={colors.background}
      style={styles.control}
    />
  );
  return <ListRow title={title} subtitle={subtitle} actions={control} />;
}

const styles = StyleSheet.create({ control: { marginHorizontal: SPACING.md } });
