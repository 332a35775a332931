import type * as ExpoSecureStore from 'expo-secure-store';

const DEVICE_ID_KEY = 'backup.deviceId';

type SecureStoreLibrary = Pick<
  typeof ExpoSecureStore,
  'getItemAsync' | 'setItemAsync' | 'deleteItemAsync' | 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY'
>;

export interface Keychain {
  getValue(key: string): Promise<string | null>;
  /** Null deletes the value. */
  setValue(key: string, value: string | null): Promise<void>;
}

/** Its values stay readable if the screen locks during a backup, and are never transferred to another phone. */
export function createKeychain(library: SecureStoreLibrary): Keychain {
  const options = { keychainAccessible: library.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getValue: (key) => library.getItemAsync(key),
    setValue: (key, value) =>
      value === null ? library.deleteItemAsync(key) : library.setItemAsync(key, value, options),
  };
}

export async function getDeviceId(keychain: Keychain, generateId: () => string): Promise<string> {
  const storedId = await keychain.getValue(DEVICE_ID_KEY);
  if (storedId !== null) return storedId;
  const deviceId = generateId();
  await keychain.setValue(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
