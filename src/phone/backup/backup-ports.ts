import { Platform } from 'react-native';
import type { BackupPorts, GoogleAuth } from '../../ports/backup';
import { createAndroidGoogleAuth } from './android-google-auth';
import { createIosGoogleAuth } from './ios-google-auth';
import { privateFiles, quarantine } from './private-files';
import { getDeviceId } from './secure-store';

function createGoogleAuth(): GoogleAuth | null {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? '';
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? '';
  if (Platform.OS === 'ios') return iosClientId === '' ? null : createIosGoogleAuth(iosClientId);
  return webClientId === '' ? null : createAndroidGoogleAuth(webClientId);
}

export function createBackupPorts(): BackupPorts {
  return {
    googleAuth: createGoogleAuth(),
    fetch: (url, init) => fetch(url, init),
    sleep: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
    getDeviceId,
    files: privateFiles,
    quarantine,
  };
}
