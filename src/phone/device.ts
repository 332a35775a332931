import * as ExpoHaptics from 'expo-haptics';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, BackHandler } from 'react-native';
import type { BackButton, Clock, Haptics, Lifecycle, Network, Unsubscribe } from '../ports/device';

function createUnsubscribe(subscription: { remove: () => void }): Unsubscribe {
  return () => subscription.remove();
}

function isReachable(state: NetworkState): boolean {
  return state.isInternetReachable !== false;
}

export const clock: Clock = { getTime: () => Date.now(), getMonotonicTime: () => performance.now() };

export const lifecycle: Lifecycle = {
  subscribe: (listener) =>
    createUnsubscribe(
      // iOS also reports "inactive", for example during a Face ID prompt, which is not time away from the app.
      AppState.addEventListener('change', (state) => {
        if (state === 'active' || state === 'background') listener(state);
      }),
    ),
};

export const network: Network = {
  isOnline: async () => isReachable(await getNetworkStateAsync()),
  subscribe(listener) {
    let wasOnline: boolean | undefined;
    return createUnsubscribe(
      // Android also emits for each change of the network's capabilities, while reachability stays the same.
      addNetworkStateListener((state) => {
        const isOnline = isReachable(state);
        if (isOnline !== wasOnline) listener(isOnline);
        wasOnline = isOnline;
      }),
    );
  },
};

export const backButton: BackButton = {
  subscribe: (handler) => createUnsubscribe(BackHandler.addEventListener('hardwareBackPress', handler)),
};

const HAPTIC_EFFECTS = {
  keyPress: () => ExpoHaptics.selectionAsync(),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  // Feedback is optional: a phone without a vibrator must not surface an error.
  playFeedback: (kind) => void HAPTIC_EFFECTS[kind]().catch(() => {}),
};
