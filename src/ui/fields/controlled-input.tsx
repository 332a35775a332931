import { type ReactNode, type Ref, useLayoutEffect, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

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

  // eslint-disable-next-line react-hooks/set-state-in-effect -- It must commit together with the overlay's update.
  useLayoutEffect(() => setTypedText(null), [typedText]);

  function handleChangeText(text: string): void {
    setTypedText(text);
    onChangeText?.(text);
  }

  return <TextInput {...props} value={typedText ?? value} onChangeText={handleChangeText} />;
}
