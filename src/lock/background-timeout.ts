import type { Clock, Lifecycle, Unsubscribe } from '../ports/device';

const BACKGROUND_TIMEOUT_MS = 60_000;

/**
 * Calls `onTimeout` when the app resumes after `BACKGROUND_TIMEOUT_MS` on either clock, or after time ran backwards.
 * Neither clock is enough alone: the user can change the wall clock, and the monotonic one stops during deep sleep.
 */
export function subscribeToBackgroundTimeout(lifecycle: Lifecycle, clock: Clock, onTimeout: () => void): Unsubscribe {
  let backgroundStart: { wallTime: number; monotonicTime: number } | null = null;

  return lifecycle.subscribe((state) => {
    const now = { wallTime: clock.getTime(), monotonicTime: clock.getMonotonicTime() };
    if (state === 'background') {
      backgroundStart ??= now;
    } else if (backgroundStart) {
      const durationsMs = [now.wallTime - backgroundStart.wallTime, now.monotonicTime - backgroundStart.monotonicTime];
      backgroundStart = null;
      if (durationsMs.some((durationMs) => durationMs < 0 || durationMs >= BACKGROUND_TIMEOUT_MS)) onTimeout();
    }
  });
}
