import type * as ExpoHaptics from 'expo-haptics';
import type * as ExpoNetwork from 'expo-network';
import type { AppState, BackHandler } from 'react-native';
import type { BackButton, Clock, Haptics, Lifecycle, Network, Unsubscribe } from '../ports/device';

function createUnsubscribe(subscription: { remove: () => void }): Unsubscribe {
  return () => subscription.remove();
}

function isReachable(state: ExpoNetwork.NetworkState): boolean {
  return state.isInternetReachable !== false;
}

export const clock: Clock = { getTime: () => Date.now(), getMonotonicTime: () => performance.now() };

export function createLifecycle(appState: Pick<typeof AppState, 'addEventListener'>): Lifecycle {
  return {
    subscribe: (listener) =>
      createUnsubscribe(
        // iOS also reports "inactive", for example during a Face ID prompt, which is not time away from the app.
        appState.addEventListener('change', (state) => {
          if (state === 'active' || state === 'background') listener(state);
        }),
      ),
  };
}

export function createNetwork(
  library: Pick<typeof ExpoNetwork, 'addNetworkStateListener' | 'getNetworkStateAsync'>,
): Network {
  return {
    isOnline: async () => isReachable(await library.getNetworkStateAsync()),
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return createUnsubscribe(
        // Android also emits for each change of the network's capabilities, while reachability stays the same.
        library.addNetworkStateListener((state) => {
          const isOnline = isReachable(state);
          if (isOnline !== wasOnline) listener(isOnline);
          wasOnline = isOnline;
        }),
      );
    },
  };
}

export function createBackButton(backHandler: Pick<typeof BackHandler, 'addEventListener'>): BackButton {
  return { subscribe: (handler) => createUnsubscribe(backHandler.addEventListener('hardwareBackPress', handler)) };
}

export function createHaptics(
  library: Pick<typeof ExpoHaptics, 'selectionAsync' | 'notificationAsync' | 'NotificationFeedbackType'>,
): Haptics {
  const effects = {
    keyPress: () => library.selectionAsync(),
    success: () => library.notificationAsync(library.NotificationFeedbackType.Success),
    error: () => library.notificationAsync(library.NotificationFeedbackType.Error),
  };
  // Feedback is optional: a phone without a vibrator must not surface an error.
  return { playFeedback: (kind) => void effects[kind]().catch(() => {}) };
}
