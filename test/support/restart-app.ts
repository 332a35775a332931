import { act, screen } from '@testing-library/react-native';
import { renderApp } from './render-app';
import type { TestPhone } from './test-phone';

/** Ends the rendered app in the background, as Android does, and launches it again. */
export async function restartApp(phone: TestPhone) {
  await act(async () => phone.lifecycle.emitState('background'));
  await screen.unmountAsync();
  return renderApp(phone);
}
