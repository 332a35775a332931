import { type ReactNode, type Ref, useLayoutEffect, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { normalizeDigits } from '../../domain/digits';

/** These also hold numbers that are stored as text, such as a cheque's, so their digits are converted when typed. */
const NUMERIC_INPUT_MODES: TextInputProps['inputMode'][] = ['decimal', 'numeric', 'tel', 'none'];

/**
 * A `TextInput` that shows typed text until its owner's next commit. In an `Overlay`, a new `value` arrives one commit
 * late, and React Native would first write the old one back, which moves the cursor and ends a keyboard's composition.
 */
export function ControlledInput({
  value,
  onChangeText,
  ...props
}: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const [typedText, setTypedText] = useState<string | null>(null);

  // oxlint-disable-next-line react/set-state-in-effect -- It must commit together with the overlay's update.
  useLayoutEffect(() => setTypedText(null), [typedText]);

  function handleChangeText(rawText: string): void {
    const text = NUMERIC_INPUT_MODES.includes(props.inputMode) ? normalizeDigits(rawText) : rawText;
    setTypedText(text);
    onChangeText?.(text);
  }

  return <TextInput {...props} value={typedText ?? value} onChangeText={handleChangeText} />;
}
