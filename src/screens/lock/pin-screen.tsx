import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';
import { normalizeDigits } from '../../domain/digits';
import { Keypad, type KeypadLayout } from '../../ui/keypad';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { usePorts } from '../common/services';

const PIN_LAYOUT: KeypadLayout = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [null, '0', 'backspace'],
];

function PinDots({ filledCount, totalCount }: { filledCount: number; totalCount: number }): ReactNode {
  const t = useTranslator();
  const { primary } = useColors();
  return (
    <Row gap="lg" accessible role="img" aria-label={t('pinPrompt.digitCount', { count: filledCount })}>
      {Array.from({ length: totalCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, { borderColor: primary }, index < filledCount && { backgroundColor: primary }]}
        />
      ))}
    </Row>
  );
}

interface PinScreenProps {
  title: string;
  instruction: string;
  value: string;
  onChange: (value: string) => void;
  minLength: number;
  maxLength: number;
  error?: string;
  disabled?: boolean;
  /** Without it, the screen has no back button. */
  onBack?: () => void;
  /** Buttons, under the keypad. */
  children: ReactNode;
}

export function PinScreen(props: PinScreenProps): ReactNode {
  const { title, instruction, value, onChange, minLength, maxLength, error, disabled = false, onBack } = props;
  const t = useTranslator();
  const colors = useColors();
  const { haptics } = usePorts();

  function handleText(text: string): void {
    if (!disabled) onChange(normalizeDigits(text).replace(/\D/g, '').slice(0, maxLength));
  }

  function handleKeyPress(key: string): void {
    haptics.playFeedback('keyPress');
    handleText(key === 'backspace' ? value.slice(0, -1) : value + key);
  }

  return (
    <Screen title={title} leading={onBack ? undefined : null} onBack={onBack} scrolls={false}>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
        <Column style={styles.prompt}>
          <View style={[styles.icon, { backgroundColor: colors.primarySoft }]}>
            <LockKeyhole size={28} color={colors.primary} />
          </View>
          <Text variant="strong" align="center">
            {instruction}
          </Text>
          <View style={styles.field}>
            <PinDots filledCount={value.length} totalCount={Math.max(minLength, value.length)} />
            {/* Receives the digits of a hardware keyboard. */}
            <TextInput
              autoFocus
              secureTextEntry
              contextMenuHidden
              aria-label={t('pinPrompt.pin')}
              autoComplete="off"
              inputMode="none"
              value={value}
              onChangeText={handleText}
              style={[StyleSheet.absoluteFill, styles.input]}
            />
          </View>
          {/* React Native maps `aria-live` on a View, but not on a Text. */}
          <View role="alert" aria-live="polite" style={styles.error}>
            <Text tone="danger" align="center">
              {error}
            </Text>
          </View>
        </Column>
        <Keypad layout={PIN_LAYOUT} disabled={disabled} onKeyPress={handleKeyPress} />
        <Row wraps style={styles.buttons}>
          {props.children}
        </Row>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  icon: { borderRadius: RADIUS.round, padding: SPACING.lg },
  field: { padding: SPACING.lg },
  dot: { width: 16, height: 16, borderWidth: 2, borderRadius: RADIUS.round },
  input: { opacity: 0 },
  // Reserves one line, so that the dots do not move when an error appears.
  error: { minHeight: SPACING.xl },
  buttons: { justifyContent: 'space-around' },
});
