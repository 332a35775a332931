import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LAYOUT, Row } from '../layout';
import { Caption, Text } from '../text';
import { SPACING, useColors } from '../theme';
import { Touchable } from '../touchable';
import { useTranslator } from '../use-translator';
import { FieldFrame, type FieldMessages } from './field-frame';

interface SelectFieldProps extends FieldMessages {
  label: string;
  value: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function SelectField({
  label,
  value,
  icon: Icon = ChevronDown,
  onPress,
  ...messages
}: SelectFieldProps): ReactNode {
  const t = useTranslator();
  const colors = useColors();
  return (
    <FieldFrame {...messages}>
      <Touchable aria-label={t('common.labelledValue', { label, value })} onPress={onPress} style={styles.target}>
        <Caption>{label}</Caption>
        <Row style={styles.value}>
          <Text variant="strong" style={LAYOUT.grow}>
            {value}
          </Text>
          <Icon size={20} color={colors.muted} />
        </Row>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: { paddingHorizontal: SPACING.md, paddingVertical: 6 },
  value: { minHeight: 26 },
});
