import { NavigationContext } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { TapGuard, useTapGuard } from '../../src/ui/tap-guard';

const FIRST_TAP = { pageX: 100, pageY: 600, timestamp: 5000 };

function Step({ title }) {
  useTapGuard(title);
  return null;
}

function buildStep(title: string) {
  return (
    <TapGuard>
      <Step title={title} />
    </TapGuard>
  );
}

/** Returns whether the guard takes the touch from its target. */
function startTouch(changes = {}) {
  const nativeEvent = { ...FIRST_TAP, ...changes };
  return screen.getByTestId('tap-guard').props.onStartShouldSetResponderCapture({ nativeEvent });
}

function hasShield() {
  return screen.getByTestId('tap-shield').props.style !== null;
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  render(buildStep('First'));
  startTouch();
});

afterEach(() => jest.useRealTimers());

test('a repeated tap counts while the screen stays the same', () => {
  screen.rerender(buildStep('First'));
  expect(hasShield()).toBe(false);
  expect(startTouch({ timestamp: 5100 })).toBe(false);
});

test('a shield covers the point of the tap that changed the screen', () => {
  screen.rerender(buildStep('Second'));
  expect(screen.getByTestId('tap-shield')).toHaveStyle({ left: 100, top: 600 });
});

test('the shield ends 400 ms after the tap', () => {
  advanceTime(100);
  screen.rerender(buildStep('Second'));
  advanceTime(299);
  expect(hasShield()).toBe(true);
  advanceTime(1);
  expect(hasShield()).toBe(false);
});

test('a screen that appears late is still shielded briefly', () => {
  advanceTime(900);
  screen.rerender(buildStep('Second'));
  advanceTime(100);
  expect(hasShield()).toBe(true);
});

test.each([
  ['is ignored nearby and soon', { pageX: 120, timestamp: 5200 }, true],
  ['counts elsewhere', { pageY: 500, timestamp: 5200 }, false],
  ['counts after 400 ms', { timestamp: 5400 }, false],
])('after a screen change, a second touch %s', (_description, secondTouch, expectedCapture) => {
  screen.rerender(buildStep('Second'));
  expect(startTouch(secondTouch)).toBe(expectedCapture);
});

test('the time of a long press counts from its release', () => {
  screen.getByTestId('tap-guard').props.onTouchEnd({ nativeEvent: { ...FIRST_TAP, timestamp: 5600 } });
  screen.rerender(buildStep('Second'));
  expect(startTouch({ timestamp: 5700 })).toBe(true);
});

test('a change of a hidden screen raises no shield', () => {
  const navigation = { isFocused: () => false, addListener: () => () => {} };
  render(<NavigationContext value={navigation}>{buildStep('First')}</NavigationContext>);
  startTouch();
  screen.rerender(<NavigationContext value={navigation}>{buildStep('Second')}</NavigationContext>);
  expect(hasShield()).toBe(false);
});
