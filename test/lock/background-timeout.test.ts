import { subscribeToBackgroundTimeout } from '../../src/lock/background-timeout';
import { createFakeClock, createFakeLifecycle } from '../fakes/device';

const START_TIME = 1_000_000;

function createSubscription() {
  const clock = createFakeClock(START_TIME);
  const lifecycle = createFakeLifecycle();
  const onTimeout = jest.fn();
  subscribeToBackgroundTimeout(lifecycle, clock, onTimeout);
  return { clock, lifecycle, onTimeout };
}

test.each([
  { wallMs: 59_999, monotonicMs: 59_999, timeoutCount: 0 },
  { wallMs: 60_000, monotonicMs: 0, timeoutCount: 1 },
  { wallMs: 0, monotonicMs: 60_000, timeoutCount: 1 },
  { wallMs: -1, monotonicMs: 1000, timeoutCount: 1 },
])('$wallMs ms of wall time and $monotonicMs ms of monotonic time give $timeoutCount timeouts', (example) => {
  const { clock, lifecycle, onTimeout } = createSubscription();
  lifecycle.emitState('background');
  clock.advanceTime(example.monotonicMs);
  clock.setTime(START_TIME + example.wallMs);
  lifecycle.emitState('active');

  expect(onTimeout).toHaveBeenCalledTimes(example.timeoutCount);
});

test('a repeated background event does not restart the timeout', () => {
  const { clock, lifecycle, onTimeout } = createSubscription();
  lifecycle.emitState('background');
  clock.advanceTime(60_000);
  lifecycle.emitState('background');
  lifecycle.emitState('active');

  expect(onTimeout).toHaveBeenCalledTimes(1);
});

test('time in the foreground does not count', () => {
  const { clock, lifecycle, onTimeout } = createSubscription();
  lifecycle.emitState('background');
  lifecycle.emitState('active');
  clock.advanceTime(60_000);
  lifecycle.emitState('active');

  expect(onTimeout).not.toHaveBeenCalled();
});
