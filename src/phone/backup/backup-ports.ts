import { ANDROID_DATABASE_PATH, IOS_LIBRARY_PATH } from '@op-engineering/op-sqlite';
import * as ExpoAuthSession from 'expo-auth-session';
import * as ExpoFileSystem from 'expo-file-system';
import * as ExpoSecureStore from 'expo-secure-store';
import { randomUUID } from 'react-native-quick-crypto';
import type { BackupPorts, GoogleAuth } from '../../ports/backup';
import { createAndroidGoogleAuth, type GoogleSignInLibrary } from './android-google-auth';
import { createIosGoogleAuth } from './ios-google-auth';
import { createKeychain, getDeviceId, type Keychain } from './keychain';
import { createPrivateFiles, createQuarantine } from './private-files';
import { sleep, startTimer } from './timers';

/** package.json leaves the library's native code out of the iOS build, where loading it would throw. */
function loadAndroidSignIn(): GoogleSignInLibrary {
  // oxlint-disable-next-line typescript/no-require-imports
  return (require('react-native-nitro-google-signin') as typeof import('react-native-nitro-google-signin'))
    .GoogleOneTapSignIn;
}

function createGoogleAuth(isIos: boolean, keychain: Keychain): GoogleAuth | null {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? '';
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? '';
  if (isIos) return iosClientId === '' ? null : createIosGoogleAuth(ExpoAuthSession, keychain, iosClientId);
  return webClientId === '' ? null : createAndroidGoogleAuth(loadAndroidSignIn(), webClientId);
}

export function createBackupPorts(isIos: boolean): BackupPorts {
  const keychain = createKeychain(ExpoSecureStore);
  return {
    googleAuth: createGoogleAuth(isIos, keychain),
    fetch: (url, init) => fetch(url, init),
    sleep,
    startTimer,
    getDeviceId: () => getDeviceId(keychain, randomUUID),
    files: createPrivateFiles(ExpoFileSystem),
    quarantine: createQuarantine(ExpoFileSystem, isIos ? IOS_LIBRARY_PATH : ANDROID_DATABASE_PATH),
  };
}
