import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../button';
import { MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY, useColors } from '../theme';
import { useTranslator } from '../use-translator';
import { ControlledInput } from './controlled-input';
import { FieldFrame } from './field-frame';
import { INPUT_STYLES } from './text-field';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
  onFocus?: () => void;
  autoFocus?: boolean;
}

export function SearchField({ label, onFocus, ...inputProps }: SearchFieldProps): ReactNode {
  const t = useTranslator();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame isActive={isFocused} style={styles.row}>
      <Search size={20} color={colors.muted} />
      <ControlledInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCorrect={false}
        autoComplete="off"
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        style={[TYPOGRAPHY.body, INPUT_STYLES.bare, styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton icon={X} label={t('common.clearSearch')} onPress={() => inputProps.onChangeText('')} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.md },
  input: { minHeight: MIN_TOUCH_SIZE },
});
