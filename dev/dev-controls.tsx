import type { NavigationContainerRef } from '@react-navigation/native';
import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { MS_PER_DAY } from '../src/domain/date';
import type { Routes } from '../src/screens/routes';
import { type DevDevice, storedIsOnline } from './dev-device';
import { setLargeText } from './large-text';
import { requestReset } from './phone-storage';

const CLOCK_STEPS = {
  '−1 day': -MS_PER_DAY,
  '+1 hour': MS_PER_DAY / 24,
  '+1 day': MS_PER_DAY,
  '+7 days': 7 * MS_PER_DAY,
};

const WIDE_WINDOW = matchMedia('(min-width: 760px)');

function subscribeToWindowWidth(onChange: () => void): () => void {
  WIDE_WINDOW.addEventListener('change', onChange);
  return () => WIDE_WINDOW.removeEventListener('change', onChange);
}

function ClockControls({ device: { clock, lifecycle } }: { device: DevDevice }): ReactNode {
  const [time, setTime] = useState(() => clock.getTime());

  function shiftClock(deltaMs: number): void {
    clock.shiftWallClock(deltaMs);
    lifecycle.emitState('active');
    setTime(clock.getTime());
  }

  return (
    <fieldset>
      <legend>Clock</legend>
      <output>Set to {new Date(time).toLocaleString('en-IN', { dateStyle: 'medium', timeStyle: 'short' })}</output>
      {Object.entries(CLOCK_STEPS).map(([label, deltaMs]) => (
        <button key={label} onClick={() => shiftClock(deltaMs)}>
          {label}
        </button>
      ))}
      <button onClick={() => shiftClock(Date.now() - clock.getTime())}>Real time</button>
    </fieldset>
  );
}

interface DevControlsProps {
  device: DevDevice;
  navigationRef: NavigationContainerRef<Routes>;
  onPseudoLanguageChange: (isEnabled: boolean) => void;
  children: ReactNode;
}

export function DevControls({ device, navigationRef, onPseudoLanguageChange, children }: DevControlsProps): ReactNode {
  const isWide = useSyncExternalStore(subscribeToWindowWidth, () => WIDE_WINDOW.matches);

  /** Follows Android's order: the app's handlers, then the navigator. */
  function pressSystemBack(): void {
    if (!device.backButton.emitPress() && navigationRef.isReady() && navigationRef.canGoBack()) navigationRef.goBack();
  }

  return (
    <details open={isWide}>
      <summary>Dev controls</summary>
      <fieldset>
        <legend>Books (both erase this phone)</legend>
        <button onClick={() => requestReset('sampleBooks')}>Load sample books</button>
        <button onClick={() => requestReset('newPhone')}>Start as a new phone</button>
      </fieldset>
      <ClockControls device={device} />
      <fieldset>
        <legend>Phone</legend>
        <label>
          <input
            type="checkbox"
            defaultChecked={!storedIsOnline.getValue()}
            onChange={(event) => device.network.setOnline(!event.target.checked)}
          />
          Offline
        </label>
        <label>
          <input type="checkbox" onChange={(event) => setLargeText(event.target.checked)} />
          Large text
        </label>
        <label>
          <input type="checkbox" onChange={(event) => onPseudoLanguageChange(event.target.checked)} />
          Pseudo-language
        </label>
        <button onClick={pressSystemBack}>Press system back</button>
      </fieldset>
      {children}
    </details>
  );
}
