import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ControlledInput } from '../../ui/fields/controlled-input';
import { FieldError, FieldFrame } from '../../ui/fields/field-frame';
import { INPUT_STYLES } from '../../ui/fields/text-field';
import { type FormFieldProps, useFormField } from '../../ui/fields/use-form-field';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY, useColors } from '../../ui/theme';

interface InputRowProps<Values extends FieldValues> extends FormFieldProps<Values> {
  label: string;
  /** Shown under the label. */
  detail?: string;
  /** Fixed text before the value. */
  prefix: string;
  inputMode: 'decimal' | 'numeric';
}

/** A `ValueRow` whose figure is typed. Blank stands for 0. */
export function InputRow<Values extends FieldValues>(props: InputRowProps<Values>): ReactNode {
  const { form, name, label, detail, prefix, inputMode } = props;
  const colors = useColors();
  const { ref, value, onChange, error } = useFormField<Values, string>({ form, name });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs" style={styles.container}>
      <Row wraps>
        <View style={styles.labels}>
          <Text aria-hidden>{label}</Text>
          {detail !== undefined && <Caption>{detail}</Caption>}
        </View>
        <View style={styles.field}>
          <FieldFrame isActive={isFocused}>
            <Row gap="xs" style={styles.inputLine}>
              <Text tone="muted">{prefix}</Text>
              <ControlledInput
                ref={ref}
                aria-label={label}
                inputMode={inputMode}
                autoComplete="off"
                placeholder="0"
                placeholderTextColor={colors.muted}
                value={value}
                onChangeText={onChange}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[TYPOGRAPHY.strong, INPUT_STYLES.bare, styles.input, { color: colors.text }]}
              />
            </Row>
          </FieldFrame>
        </View>
      </Row>
      <FieldError error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.xs },
  labels: { flexGrow: 1000, flexShrink: 1 },
  field: { flexGrow: 1, flexBasis: 120 },
  inputLine: { paddingHorizontal: SPACING.sm },
  input: { minHeight: MIN_TOUCH_SIZE - SPACING.xs, textAlign: 'right' },
});
