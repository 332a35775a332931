import type { SecurityPorts } from '../../ports/security';
import { appSwitcher } from './app-switcher';
import { biometrics } from './biometrics';

export function createSecurityPorts(): SecurityPorts {
  const publicKey = process.env.EXPO_PUBLIC_LICENCE_PUBLIC_KEY ?? '';
  return { biometrics, appSwitcher, licencePublicKey: publicKey === '' ? null : publicKey, licenceProvider: null };
}
