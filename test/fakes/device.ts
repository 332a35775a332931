import type {
  BackButton,
  Clock,
  KeepAwake,
  Lifecycle,
  LifecycleState,
  Network,
  Unsubscribe,
} from '../../src/ports/device';

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export interface FakeClock extends Clock {
  /** Lets time pass: both clocks move, and the timers that are due fire. */
  advanceTime(durationMs: number): void;
  /** Changes the wall clock only. A string without an offset is local time. */
  setTime(time: string | number): void;
  startTimer(delayMs: number, callback: () => void): Unsubscribe;
}

export function createFakeClock(startTime: string | number): FakeClock {
  let wallTime = new Date(startTime).getTime();
  let monotonicTime = 0;
  const timers = new Set<{ firesAt: number; callback: () => void }>();
  return {
    getTime: () => wallTime,
    getMonotonicTime: () => monotonicTime,
    advanceTime(durationMs) {
      wallTime += durationMs;
      monotonicTime += durationMs;
      for (const timer of [...timers].filter(({ firesAt }) => firesAt <= monotonicTime)) {
        timers.delete(timer);
        timer.callback();
      }
    },
    startTimer: (delayMs, callback) => addListener(timers, { firesAt: monotonicTime + delayMs, callback }),
    setTime(time) {
      wallTime = new Date(time).getTime();
    },
  };
}

export interface FakeLifecycle extends Lifecycle {
  emitState(state: LifecycleState): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<(state: LifecycleState) => void>();
  return {
    subscribe: (listener) => addListener(listeners, listener),
    emitState: (state) => [...listeners].forEach((listener) => listener(state)),
  };
}

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(isInitiallyOnline = true): FakeNetwork {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    isOnline: async () => isOnline,
    subscribe: (listener) => addListener(listeners, listener),
    setOnline(value) {
      isOnline = value;
      [...listeners].forEach((listener) => listener(value));
    },
  };
}

export interface FakeBackButton extends BackButton {
  /** Returns whether a handler consumed the press. */
  emitPress(): boolean;
}

export function createFakeBackButton(): FakeBackButton {
  const handlers = new Set<() => boolean>();
  return {
    subscribe: (handler) => addListener(handlers, handler),
    emitPress: () => [...handlers].reverse().some((handler) => handler()),
  };
}

export interface FakeKeepAwake extends KeepAwake {
  isScreenKeptOn(): boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const locks = new Set<symbol>();
  return { acquireLock: () => addListener(locks, Symbol()), isScreenKeptOn: () => locks.size > 0 };
}
