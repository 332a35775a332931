import { type ComponentProps, type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import { Keypad } from '../../ui/keypad';

/** Shorter than the time in `TapGuard`, because Next is also tapped in deliberate runs, once for each blank row. */
const DOUBLE_TAP_MS = 200;

/**
 * A `Keypad` whose Next key moves to another customer's row. A double tap on it moves one row, since a skipped row would
 * shift every later amount to the wrong customer. It compares touch timestamps, which a slow render does not delay.
 */
export function RowKeypad({ onKeyPress, ...props }: ComponentProps<typeof Keypad>): ReactNode {
  // Null for a press without a touch, as by a screen reader.
  const touchTimestampRef = useRef<number | null>(null);
  // Null unless the last accepted key was Next.
  const nextTimestampRef = useRef<number | null>(null);

  function recordTouchStart({ nativeEvent }: GestureResponderEvent): boolean {
    touchTimestampRef.current = nativeEvent.timestamp;
    return false;
  }

  function pressKey(key: string): void {
    const timestamp = key === 'next' ? touchTimestampRef.current : null;
    const previousTimestamp = nextTimestampRef.current;
    touchTimestampRef.current = null;
    if (timestamp !== null && previousTimestamp !== null && timestamp - previousTimestamp < DOUBLE_TAP_MS) return;
    nextTimestampRef.current = timestamp;
    onKeyPress(key);
  }

  return (
    <View testID="row-keypad" collapsable={false} onStartShouldSetResponderCapture={recordTouchStart}>
      <Keypad {...props} onKeyPress={pressKey} />
    </View>
  );
}
