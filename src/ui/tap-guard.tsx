import { NavigationContext } from '@react-navigation/native';
import { createContext, type ReactNode, useContext, useEffect, useLayoutEffect, useState } from 'react';
import { type GestureResponderEvent, type NativeTouchEvent, StyleSheet, View, type ViewProps } from 'react-native';
import { LAYOUT } from './layout';
import { memoizeContainer } from './memoize-container';

/** A touch this soon after a tap, and this near it, is the second half of a double tap. */
const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_RADIUS = 40;
/** Nobody reacts to a new screen this quickly, however long it took to appear. */
const MIN_SHIELD_MS = 150;

type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

interface TouchTracker {
  /** Returns true to take the touch from its target. */
  captureTouchStart: (event: GestureResponderEvent) => boolean;
  recordTouchEnd: (event: GestureResponderEvent) => void;
  guardLastTouch: () => void;
  hideShield: () => void;
}

function isDoubleTap(first: Touch, second: Touch): boolean {
  const distance = Math.max(Math.abs(second.pageX - first.pageX), Math.abs(second.pageY - first.pageY));
  return distance <= DOUBLE_TAP_RADIUS && second.timestamp - first.timestamp < DOUBLE_TAP_MS;
}

function createTouchTracker(setShieldedTouch: (touch: Touch | null) => void): TouchTracker {
  // `timestamp` is on the platform's clock, so it is compared only with another touch's.
  let lastTouch: (Touch & { handledAt: number }) | null = null;
  let guardedTouch: Touch | null = null;
  let isCaptured = false;
  let shieldTimeout: ReturnType<typeof setTimeout> | undefined;

  function recordTouch({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): void {
    if (!isCaptured) lastTouch = { pageX, pageY, timestamp, handledAt: performance.now() };
  }

  function hideShield(): void {
    clearTimeout(shieldTimeout);
    shieldTimeout = undefined;
    setShieldedTouch(null);
  }

  return {
    captureTouchStart(event) {
      isCaptured = guardedTouch !== null && isDoubleTap(guardedTouch, event.nativeEvent);
      recordTouch(event);
      return isCaptured;
    },
    recordTouchEnd: recordTouch,
    guardLastTouch() {
      if (!lastTouch) return;
      // Repeating the call for the same touch only extends the time, and renders nothing.
      if (shieldTimeout === undefined || guardedTouch !== lastTouch) setShieldedTouch(lastTouch);
      guardedTouch = lastTouch;
      const remainingMs = lastTouch.handledAt + DOUBLE_TAP_MS - performance.now();
      clearTimeout(shieldTimeout);
      shieldTimeout = setTimeout(hideShield, Math.max(remainingMs, MIN_SHIELD_MS));
    },
    hideShield,
  };
}

const GuardView = memoizeContainer<ViewProps>(View, ['children']);
const GuardContext = createContext<() => void>(() => {});

/**
 * Keeps the second half of a double tap from acting on the screen that the first half opened. A transparent shield
 * covers the point, because text inputs and switches react natively, whoever is the responder. A touch that began while
 * JavaScript was still rendering has the old screen as its target, so the root captures that one.
 */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  const [shieldedTouch, setShieldedTouch] = useState<Touch | null>(null);
  const [tracker] = useState(() => createTouchTracker(setShieldedTouch));
  useEffect(() => tracker.hideShield, [tracker]);

  return (
    <GuardView
      testID="tap-guard"
      onStartShouldSetResponderCapture={tracker.captureTouchStart}
      onTouchEnd={tracker.recordTouchEnd}
      style={LAYOUT.fill}
    >
      <GuardContext value={tracker.guardLastTouch}>{children}</GuardContext>
      <View
        testID="tap-shield"
        collapsable={false}
        style={shieldedTouch && [styles.shield, { left: shieldedTouch.pageX, top: shieldedTouch.pageY }]}
      />
    </GuardView>
  );
}

/** Returns a function to call just before a navigation, so that one commit has both the screen and the shield. */
export function useGuardLastTouch(): () => void {
  return useContext(GuardContext);
}

/**
 * Guards the last tap when the caller mounts, unmounts or gains focus, and when `step` changes. `Screen` and `Sheet`
 * call it with their title, so only a step that keeps the title needs a call of its own.
 */
export function useTapGuard(step?: unknown): void {
  const guardLastTouch = useGuardLastTouch();
  const navigation = useContext(NavigationContext);
  // A hidden screen can change while a finger is down, and a shield would then cover the pressed control.
  useLayoutEffect(() => {
    if (navigation?.isFocused() ?? true) guardLastTouch();
  }, [navigation, guardLastTouch, step]);
  useLayoutEffect(() => guardLastTouch, [guardLastTouch]);
  useEffect(() => navigation?.addListener('focus', guardLastTouch), [navigation, guardLastTouch]);
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_RADIUS,
    height: 2 * DOUBLE_TAP_RADIUS,
    margin: -DOUBLE_TAP_RADIUS,
  },
});
