import type { Clock, Haptics, KeepAwake } from '../src/ports/device';
import {
  createFakeBackButton,
  createFakeKeepAwake,
  createFakeLifecycle,
  createFakeNetwork,
  type FakeBackButton,
  type FakeLifecycle,
  type FakeNetwork,
} from '../test/fakes/device';
import { createStoredValue } from './phone-storage';

/** Real time plus an offset that survives a reload. */
interface DevClock extends Clock {
  /** Lets time pass: both clocks move. */
  advanceTime(durationMs: number): void;
  /** Changes the wall clock only, as the phone's date setting does. */
  shiftWallClock(deltaMs: number): void;
}

export interface DevDevice {
  clock: DevClock;
  lifecycle: FakeLifecycle;
  network: FakeNetwork;
  backButton: FakeBackButton;
  haptics: Haptics;
  keepAwake: KeepAwake;
}

export const storedIsOnline = createStoredValue('phone', 'isOnline', true);

function createDevClock(): DevClock {
  const storedOffset = createStoredValue('world', 'clockOffsetMs', 0);
  let wallOffsetMs = storedOffset.getValue();
  let monotonicOffsetMs = 0;

  function shiftWallClock(deltaMs: number): void {
    wallOffsetMs += deltaMs;
    storedOffset.setValue(wallOffsetMs);
  }

  return {
    getTime: () => Date.now() + wallOffsetMs,
    getMonotonicTime: () => performance.now() + monotonicOffsetMs,
    shiftWallClock,
    advanceTime(durationMs) {
      monotonicOffsetMs += durationMs;
      shiftWallClock(durationMs);
    },
  };
}

export function createDevDevice(): DevDevice {
  const lifecycle = createFakeLifecycle();
  document.addEventListener('visibilitychange', () => lifecycle.emitState(document.hidden ? 'background' : 'active'));
  const network = createFakeNetwork(storedIsOnline.getValue());
  network.subscribe(storedIsOnline.setValue);
  return {
    clock: createDevClock(),
    lifecycle,
    network,
    backButton: createFakeBackButton(),
    haptics: { playFeedback() {} },
    keepAwake: createFakeKeepAwake(),
  };
}
