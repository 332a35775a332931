import { NotificationFeedbackType } from 'expo-haptics';
import { SecurityLevel } from 'expo-local-authentication';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { createBackButton, createHaptics, createLifecycle, createNetwork } from '../../src/phone/device';
import { createKeepAwake } from '../../src/phone/keep-awake';
import { createAppSwitcher } from '../../src/phone/security/app-switcher';
import { createBiometrics } from '../../src/phone/security/biometrics';

const NO_ACTIVITY = new Error('The current activity is no longer available');

/** Returns what a port's listener receives while its library emits `events`. */
function collectEvents(createPort, events: unknown[]) {
  const received = [];
  const port = createPort((listener) => DeviceEventEmitter.addListener('testEvent', listener));
  const unsubscribe = port.subscribe((event) => received.push(event));
  for (const event of events) DeviceEventEmitter.emit('testEvent', event);
  unsubscribe();
  expect(DeviceEventEmitter.listenerCount('testEvent')).toBe(0);
  return received;
}

afterEach(() => jest.restoreAllMocks());

test("the lifecycle ignores iOS's inactive state", () => {
  const createPort = (addListener) => createLifecycle({ addEventListener: (_, listener) => addListener(listener) });
  expect(collectEvents(createPort, ['inactive', 'background', 'active'])).toEqual(['background', 'active']);
});

describe('the network', () => {
  const LOST = { type: 'NONE', isConnected: false, isInternetReachable: false };
  const UNVALIDATED = { type: 'WIFI', isConnected: true, isInternetReachable: false };
  const VALIDATED = { type: 'WIFI', isConnected: true, isInternetReachable: true };

  test('reports one reconnection, once Android has validated the connection', () => {
    const createPort = (addNetworkStateListener) => createNetwork({ addNetworkStateListener });
    expect(collectEvents(createPort, [LOST, UNVALIDATED, VALIDATED, VALIDATED])).toEqual([false, true]);
  });

  test('is offline on Wi-Fi without internet', async () => {
    expect(await createNetwork({ getNetworkStateAsync: async () => UNVALIDATED }).isOnline()).toBe(false);
  });
});

test('a back press goes to the newest handler only, if that consumes it', () => {
  const handlers = [jest.fn(() => true), jest.fn(() => true)];
  const unsubscribers = handlers.map(createBackButton(BackHandler).subscribe);
  DeviceEventEmitter.emit('hardwareBackPress');
  for (const unsubscribe of unsubscribers) unsubscribe();
  expect(handlers.map(({ mock }) => mock.calls.length)).toEqual([0, 1]);
});

test('feedback on a phone without a vibrator raises no error', async () => {
  const notificationAsync = jest.fn().mockRejectedValue(new Error('A haptics engine is not available on this device'));
  await createHaptics({ notificationAsync, NotificationFeedbackType }).playFeedback('success');
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

describe('keeping the screen on', () => {
  function createLibrary() {
    const tags = new Set();
    return {
      isScreenKeptOn: () => tags.size > 0,
      activateKeepAwakeAsync: async (tag) => void tags.add(tag),
      deactivateKeepAwake: jest.fn(async (tag) => void tags.delete(tag)),
    };
  }

  test('lasts until the last of two locks is released', () => {
    const library = createLibrary();
    const keepAwake = createKeepAwake(library);
    const states = [keepAwake.acquireLock(), keepAwake.acquireLock()].map((releaseLock) => {
      releaseLock();
      return library.isScreenKeptOn();
    });
    expect(states).toEqual([true, false]);
  });

  test('ends with the next lock after a release has failed', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const library = createLibrary();
    library.deactivateKeepAwake.mockRejectedValueOnce(NO_ACTIVITY);
    const keepAwake = createKeepAwake(library);
    await keepAwake.acquireLock()();
    await keepAwake.acquireLock()();
    expect(library.isScreenKeptOn()).toBe(false);
  });
});

describe('biometrics', () => {
  const PROMPT = { message: 'Unlock', cancelLabel: 'Use PIN' };

  test.each([
    ['BIOMETRIC_STRONG', true],
    ['BIOMETRIC_WEAK', false],
    ['SECRET', false],
  ])('with the enrolled level %s have isAvailable %s', async (level, isAvailable) => {
    const biometrics = createBiometrics({ SecurityLevel, getEnrolledLevelAsync: async () => SecurityLevel[level] });
    expect(await biometrics.isAvailable()).toBe(isAvailable);
  });

  test("accept neither the phone's passcode nor a weak face unlock", async () => {
    const authenticateAsync = jest.fn(async () => ({ success: true }));
    expect(await createBiometrics({ authenticateAsync }).authenticate(PROMPT)).toBe(true);
    expect(authenticateAsync.mock.lastCall).toMatchObject([
      { disableDeviceFallback: true, biometricsSecurityLevel: 'strong' },
    ]);
  });

  test.each(['user_cancel', 'lockout', 'missing_usage_description'])('refuse after %s', async (error) => {
    const biometrics = createBiometrics({ authenticateAsync: async () => ({ success: false, error }) });
    expect(await biometrics.authenticate(PROMPT)).toBe(false);
  });

  test('refuse when the prompt cannot open', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const biometrics = createBiometrics({ authenticateAsync: () => Promise.reject(NO_ACTIVITY) });
    expect(await biometrics.authenticate(PROMPT)).toBe(false);
  });
});

test.each([
  [true, ['enableAppSwitcherProtectionAsync', 'disableAppSwitcherProtectionAsync']],
  [false, ['preventScreenCaptureAsync', 'allowScreenCaptureAsync']],
])('with isIos %s, the preview is hidden and shown through %j', (isIos, functionNames) => {
  const calls = [];
  const library = Object.fromEntries(functionNames.map((name) => [name, async () => void calls.push(name)]));
  for (const isHidden of [true, false]) createAppSwitcher(library, isIos).setPreviewHidden(isHidden);
  expect(calls).toEqual(functionNames);
});
