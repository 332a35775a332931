import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, type TextInput, type TextInputProps, View } from 'react-native';
import { memoizeContainer } from '../memoize-container';
import { MAX_FONT_SCALES, Text, type TextTone, type TextVariant } from '../text';
import { MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY, useColors } from '../theme';
import { ControlledInput } from './controlled-input';
import { FieldFrame, type FieldMessages } from './field-frame';

export interface FieldHandle {
  focus: () => void;
}

interface InputFrameOptions extends FieldMessages {
  label: string;
  /** Appended to the visible label only, so that the field's accessible name stays constant. */
  labelDetail?: string;
  labelTone?: TextTone;
  /** For a field whose row names it. */
  hidesLabel?: boolean;
  /** Fixed text before the value, such as a currency symbol. */
  prefix?: string;
  variant?: TextVariant;
  /** A control at the end of the field. */
  trailing?: ReactNode;
  /** Whether the app's keypad writes to this field. It overrides focus as the condition for the highlighted border. */
  isActive?: boolean;
}

interface InputFrameProps extends InputFrameOptions {
  /** See `FieldFrame`. */
  scrollTrigger: string | undefined;
  onPress: () => void;
  children: ReactNode;
}

function InputFrameView(props: InputFrameProps): ReactNode {
  const { label, labelDetail, labelTone, hidesLabel = false, prefix, variant, trailing, onPress, children } = props;
  const { error, hint, isActive, scrollTrigger } = props;
  const content = (
    <>
      <Pressable accessible={false} focusable={false} onPress={onPress} style={styles.target}>
        {!hidesLabel && (
          <Text
            variant={variant === 'strong' ? 'caption' : 'barCaption'}
            aria-hidden={labelDetail === undefined}
            tone={labelTone ?? 'muted'}
            style={labelTone !== undefined && styles.markedLabel}
          >
            {labelDetail === undefined ? label : `${label} · ${labelDetail}`}
          </Text>
        )}
        <View style={styles.line}>
          {prefix !== undefined && <Text variant={variant}>{prefix}</Text>}
          {children}
        </View>
      </Pressable>
      {trailing}
    </>
  );
  return (
    <FieldFrame error={error} hint={hint} isActive={isActive} scrollTrigger={scrollTrigger} style={styles.line}>
      {content}
    </FieldFrame>
  );
}

const InputFrame = memoizeContainer(InputFrameView, ['children', 'trailing']);

export interface TextFieldProps extends InputFrameOptions, Omit<TextInputProps, 'style'> {
  ref?: Ref<FieldHandle>;
}

export function TextField({ labelTone, hidesLabel, ...props }: TextFieldProps): ReactNode {
  const { label, labelDetail, prefix, variant = 'strong', trailing, isActive, error, hint, ref, ...inputProps } = props;
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }), []);
  // On a phone a button takes no focus, and an input that still has it fires no `onFocus` when it is tapped again.
  useEffect(() => {
    if (isActive === false) inputRef.current?.blur();
  }, [isActive]);

  return (
    <InputFrame
      {...{ label, labelDetail, labelTone, hidesLabel, prefix, variant, trailing, error, hint }}
      isActive={isActive ?? isFocused}
      scrollTrigger={isActive ? props.value : undefined}
      onPress={() => inputRef.current?.focus()}
    >
      <ControlledInput
        ref={inputRef}
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
        placeholderTextColor={colors.muted}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          inputProps.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          inputProps.onBlur?.(event);
        }}
        style={[TYPOGRAPHY[variant], INPUT_STYLES.bare, { color: colors.text }]}
      />
    </InputFrame>
  );
}

/** For a `TextInput` whose container draws the border and the focus indicator. */
export const INPUT_STYLES = StyleSheet.create({
  bare: { flex: 1, minWidth: 0, minHeight: 26, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  markedLabel: { fontWeight: '700' },
  target: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE - 4,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
});
