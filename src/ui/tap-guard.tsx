import { NavigationContext } from '@react-navigation/native';
import { createContext, type ReactNode, useContext, useEffect, useLayoutEffect, useState } from 'react';
import { type GestureResponderEvent, type NativeTouchEvent, StyleSheet, View } from 'react-native';
import { LAYOUT } from './layout';

/** A touch this soon after a tap, and this near it, is the second half of a double tap. */
const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_RADIUS = 40;
/** Nobody reacts to a new screen this quickly, however long it took to appear. */
const MIN_SHIELD_MS = 150;

type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

interface Shield {
  touch: Touch;
  durationMs: number;
}

interface TouchTracker {
  /** Returns true to take the touch from its target. */
  captureTouchStart: (event: GestureResponderEvent) => boolean;
  recordTouchEnd: (event: GestureResponderEvent) => void;
  guardLastTouch: () => void;
}

function isDoubleTap(first: Touch, second: Touch): boolean {
  const distance = Math.max(Math.abs(second.pageX - first.pageX), Math.abs(second.pageY - first.pageY));
  return distance <= DOUBLE_TAP_RADIUS && second.timestamp - first.timestamp < DOUBLE_TAP_MS;
}

function createTouchTracker(showShield: (shield: Shield) => void): TouchTracker {
  // `timestamp` is on the platform's clock, so it is compared only with another touch's.
  let lastTouch: (Touch & { handledAt: number }) | null = null;
  let guardedTouch: Touch | null = null;
  let isCaptured = false;

  function recordTouch({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): void {
    if (!isCaptured) lastTouch = { pageX, pageY, timestamp, handledAt: performance.now() };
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
      guardedTouch = lastTouch;
      const remainingMs = lastTouch.handledAt + DOUBLE_TAP_MS - performance.now();
      showShield({ touch: lastTouch, durationMs: Math.max(remainingMs, MIN_SHIELD_MS) });
    },
  };
}

const GuardContext = createContext<() => void>(() => {});

/**
 * Keeps the second half of a double tap from acting on the screen that the first half opened. A transparent shield
 * covers the point, because text inputs and switches react natively, whoever is the responder. A touch that began while
 * JavaScript was still rendering has the old screen as its target, so the root captures that one.
 */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  const [shield, setShield] = useState<Shield | null>(null);
  const [tracker] = useState(() => createTouchTracker(setShield));
  useEffect(() => {
    if (!shield) return;
    const timeout = setTimeout(() => setShield(null), shield.durationMs);
    return () => clearTimeout(timeout);
  }, [shield]);

  return (
    <View
      testID="tap-guard"
      onStartShouldSetResponderCapture={tracker.captureTouchStart}
      onTouchEnd={tracker.recordTouchEnd}
      style={LAYOUT.fill}
    >
      <GuardContext value={tracker.guardLastTouch}>{children}</GuardContext>
      <View
        testID="tap-shield"
        collapsable={false}
        style={shield && [styles.shield, { left: shield.touch.pageX, top: shield.touch.pageY }]}
      />
    </View>
  );
}

/**
 * Guards the last tap when the caller mounts, unmounts or gains focus, and when `step` changes. `Screen` and `Sheet`
 * call it with their title, so only a step that keeps the title needs a call of its own.
 */
export function useTapGuard(step?: unknown): void {
  const guardLastTouch = useContext(GuardContext);
  const navigation = useContext(NavigationContext);
  useLayoutEffect(() => {
    guardLastTouch();
    return guardLastTouch;
  }, [guardLastTouch, step]);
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
