import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Delete from 'lucide-react-native/icons/delete';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EnglishCatalog } from '../text/translator';
import { IconButton } from './button';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './touchable';
import { useTranslator } from './use-translator';

/** Rows of keys. A key is a character, "backspace" or "next"; null leaves a gap. */
export type KeypadLayout = readonly (readonly (string | null)[])[];

const KEY_ICONS: Record<string, typeof Delete> = { backspace: Delete, next: ArrowRightToLine };
const KEY_NAMES: Record<string, keyof EnglishCatalog['common']['keys']> = {
  backspace: 'backspace',
  '.': 'point',
  '+': 'plus',
  '×': 'times',
  next: 'next',
};

interface KeypadProps {
  layout: KeypadLayout;
  onKeyPress: (key: string) => void;
  disabled?: boolean;
  disabledKeys?: readonly string[];
}

export const Keypad = memo(function Keypad({
  layout,
  onKeyPress,
  disabled = false,
  disabledKeys = [],
}: KeypadProps): ReactNode {
  const t = useTranslator();
  const colors = useColors();

  function renderKey(key: string | null, index: number): ReactNode {
    if (key === null) return <View key={`gap${index}`} style={styles.key} />;
    const Icon = KEY_ICONS[key];
    const name = KEY_NAMES[key];
    return (
      <Touchable
        key={key}
        aria-label={name === undefined ? undefined : t(`common.keys.${name}`)}
        disabled={disabled || disabledKeys.includes(key)}
        onPress={() => onKeyPress(key)}
        style={[styles.key, { backgroundColor: /[\d.]/.test(key) ? colors.card : colors.primarySoft }]}
      >
        {Icon ? (
          <Icon size={24} color={colors.text} />
        ) : (
          <Text variant="figure" style={styles.character}>
            {key}
          </Text>
        )}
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
    <View style={styles.hideButton}>
      <IconButton icon={KeyboardOff} tone="muted" label={t('common.hideKeypad')} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: 5 },
  row: { flexDirection: 'row', gap: 5 },
  key: { flex: 1, alignItems: 'center', borderRadius: RADIUS.control },
  hideButton: { marginVertical: -6, marginHorizontal: -SPACING.sm },
  character: { fontWeight: '400' },
});
