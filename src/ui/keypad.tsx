import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Delete from 'lucide-react-native/icons/delete';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EnglishCatalog } from '../text/translator';
import { IconButton } from './button';
import { OPERATOR_KEYS } from './keypad-input';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './touchable';
import { useTranslator } from './use-translator';

/** Rows of keys. A key is a character, "backspace", "clear", "next" or "previous"; null leaves a gap. */
export type KeypadLayout = readonly (readonly (string | null)[])[];

/** A longer label, as Tamil and Malayalam have, does not fit a key at full size. */
const MAX_LABEL_LENGTH = 5;

const KEY_ICONS: Record<string, typeof Delete> = { backspace: Delete, previous: ArrowUp };
const KEY_NAMES: Record<string, keyof EnglishCatalog['common']['keys']> = {
  backspace: 'backspace',
  '.': 'point',
  '+': 'plus',
  '−': 'minus',
  '×': 'times',
  next: 'next',
  previous: 'previous',
  clear: 'clear',
};

interface KeypadProps {
  layout: KeypadLayout;
  onKeyPress: (key: string) => void;
  disabled?: boolean;
  disabledKeys?: readonly string[];
  /** The text on each key that a screen adds to `layout`. */
  keyLabels?: Record<string, string>;
}

export const Keypad = memo(function Keypad({
  layout,
  onKeyPress,
  disabled = false,
  disabledKeys = [],
  keyLabels,
}: KeypadProps): ReactNode {
  const t = useTranslator();
  const colors = useColors();

  function renderFace(key: string): ReactNode {
    const Icon = KEY_ICONS[key];
    if (Icon) return <Icon size={24} color={colors.primary} />;
    const label = key === 'next' || key === 'clear' ? t(`common.keyLabels.${key}`) : keyLabels?.[key];
    const isLong = label !== undefined && label.length > MAX_LABEL_LENGTH;
    if (isLong && key === 'next') return <ArrowRight size={24} color={colors.primary} />;
    if (label !== undefined) {
      return (
        <Text variant={isLong ? 'barCaption' : 'barAction'} tone="primary" numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Text>
      );
    }
    return (
      <Text variant="figure" tone={OPERATOR_KEYS.includes(key) ? 'primary' : 'text'} style={styles.character}>
        {key}
      </Text>
    );
  }

  function renderKey(key: string | null, index: number): ReactNode {
    if (key === null) return <View key={`gap${index}`} style={styles.key} />;
    const name = KEY_NAMES[key];
    return (
      <Touchable
        key={key}
        aria-label={name === undefined ? undefined : t(`common.keys.${name}`)}
        disabled={disabled || disabledKeys.includes(key)}
        onPress={() => onKeyPress(key)}
        style={[styles.key, { backgroundColor: /[\d.]/.test(key) ? colors.card : colors.primarySoft }]}
      >
        {renderFace(key)}
      </Touchable>
    );
  }

  return (
    <View style={styles.keypad}>
      {layout.map((keys, index) => (
        <View key={index} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
});

/** On a small screen, the keypad and the warnings above it can leave no room for the form. */
export function HideKeypadButton({ onPress }: { onPress: () => void }): ReactNode {
  const t = useTranslator();
  return (
    <IconButton
      icon={KeyboardOff}
      tone="muted"
      label={t('common.hideKeypad')}
      onPress={onPress}
      style={styles.hideButton}
    />
  );
}

const styles = StyleSheet.create({
  keypad: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs },
  key: { flex: 1, alignItems: 'center', borderRadius: RADIUS.control },
  hideButton: { marginVertical: -6, marginHorizontal: -SPACING.sm },
  character: { fontWeight: '400' },
});
