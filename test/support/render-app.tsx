import { createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import type { BackButton } from '../../src/ports/device';
import type { Ports } from '../../src/ports/ports';
import type { Routes } from '../../src/screens/routes';
import { App } from '../../src/shell/app';

const METRICS = { frame: { x: 0, y: 0, width: 360, height: 740 }, insets: { top: 24, right: 0, bottom: 24, left: 0 } };

const hardwareBackButton: BackButton = {
  subscribe: (handler) => BackHandler.addEventListener('hardwareBackPress', handler).remove,
};

/** Renders the whole app on `ports`. `navigateTo` jumps straight to a route. */
export function renderApp(ports: Ports) {
  const navigationRef = createNavigationContainerRef<Routes>();
  const appPorts = { ...ports, backButton: hardwareBackButton };
  const { unmount } = render(<App ports={appPorts} navigationRef={navigationRef} initialMetrics={METRICS} />);

  async function navigateTo<Name extends keyof Routes>(name: Name, params?: Routes[Name]) {
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
    await act(async () => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
  }
  return { navigateTo, navigationRef, unmount };
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
