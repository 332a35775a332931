import * as SecureStore from 'expo-secure-store';
import { randomUUID } from 'react-native-quick-crypto';

const DEVICE_ID_KEY = 'backup.deviceId';

/** Readable if the screen locks during a backup, and never transferred to another phone. */
export const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function getDeviceId(): Promise<string> {
  const storedId = await SecureStore.getItemAsync(DEVICE_ID_KEY);
  if (storedId !== null) return storedId;
  const deviceId = randomUUID();
  await SecureStore.setItemAsync(DEVICE_ID_KEY, deviceId, THIS_DEVICE_ONLY);
  return deviceId;
}
