import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Delete from 'lucide-react-native/icons/delete';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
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

interface KeyProps {
  name: string;
  /** Replaces the key's character. */
  label: string | undefined;
  disabled: boolean;
  onKeyPress: (key: string) => void;
}

function renderFace({ name, label }: Pick<KeyProps, 'name' | 'label'>, iconColor: string): ReactNode {
  const isLong = label !== undefined && label.length > MAX_LABEL_LENGTH;
  const Icon = isLong && name === 'next' ? ArrowRight : KEY_ICONS[name];
  if (Icon) return <Icon size={24} color={iconColor} />;
  if (label !== undefined) {
    return (
      <Text variant={isLong ? 'barCaption' : 'barAction'} tone="primary" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    );
  }
  return (
    <Text variant="figure" tone={OPERATOR_KEYS.includes(name) ? 'primary' : 'text'} style={styles.character}>
      {name}
    </Text>
  );
}

const Key = memo(function Key({ name, label, disabled, onKeyPress }: KeyProps): ReactNode {
  const t = useTranslator();
  const colors = useColors();
  const spokenName = KEY_NAMES[name];
  return (
    <Touchable
      aria-label={spokenName === undefined ? undefined : t(`common.keys.${spokenName}`)}
      disabled={disabled}
      onPress={() => onKeyPress(name)}
      style={[styles.key, { backgroundColor: /[\d.]/.test(name) ? colors.card : colors.primarySoft }]}
    >
      {renderFace({ name, label }, colors.primary)}
    </Touchable>
  );
});

interface KeypadProps {
  layout: KeypadLayout;
  onKeyPress: (key: string) => void;
  disabled?: boolean;
  disabledKeys?: readonly string[];
  /** The text on each key that a screen adds to `layout`. */
  keyLabels?: Record<string, string>;
}

export function Keypad({ layout, onKeyPress, disabled = false, disabledKeys = [], keyLabels }: KeypadProps): ReactNode {
  const t = useTranslator();
  const pressKey = useLatestCallback(onKeyPress);

  function renderKey(key: string | null, index: number): ReactNode {
    if (key === null) return <View key={index} style={styles.key} />;
    const label = key === 'next' || key === 'clear' ? t(`common.keyLabels.${key}`) : keyLabels?.[key];
    return (
      <Key
        key={index}
        name={key}
        label={label}
        disabled={disabled || disabledKeys.includes(key)}
        onKeyPress={pressKey}
      />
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
}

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
