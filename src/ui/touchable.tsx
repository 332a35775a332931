import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  /** Called as soon as a finger lands on the control. The touch can still become a scroll. */
  onTouchDown?: () => void;
}

/** The base of every control: a thumb-sized target that shows when it is pressed or disabled. */
export function Touchable({ style, onPress, onTouchDown, role = 'button', ...props }: TouchableProps): ReactNode {
  function observeTouch(): boolean {
    onTouchDown?.();
    return false;
  }

  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      onStartShouldSetResponderCapture={onTouchDown && observeTouch}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, props.disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
