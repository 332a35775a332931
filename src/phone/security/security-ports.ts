import * as ExpoLocalAuthentication from 'expo-local-authentication';
import * as ExpoScreenCapture from 'expo-screen-capture';
import type { SecurityPorts } from '../../ports/security';
import { createAppSwitcher } from './app-switcher';
import { createBiometrics } from './biometrics';

export function createSecurityPorts(isIos: boolean): SecurityPorts {
  const publicKey = process.env.EXPO_PUBLIC_LICENCE_PUBLIC_KEY ?? '';
  return {
    biometrics: createBiometrics(ExpoLocalAuthentication),
    appSwitcher: createAppSwitcher(ExpoScreenCapture, isIos),
    licencePublicKey: publicKey === '' ? null : publicKey,
    licenceProvider: null,
  };
}
