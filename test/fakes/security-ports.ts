import type { AppSwitcher, Biometrics, SecurityPorts } from '../../src/ports/security';

export type BiometricsResponse = 'accept' | 'reject' | 'unavailable';

interface FakeBiometrics extends Biometrics {
  response: BiometricsResponse;
  promptCount: number;
}

interface FakeSecurityPorts extends SecurityPorts {
  biometrics: FakeBiometrics;
  appSwitcher: AppSwitcher & { isPreviewHidden: boolean };
}

/** A phone without a fingerprint sensor, in a build without a licence key or a store. */
export function createFakeSecurityPorts(): FakeSecurityPorts {
  const biometrics: FakeBiometrics = {
    response: 'unavailable',
    promptCount: 0,
    isAvailable: async () => biometrics.response !== 'unavailable',
    async authenticate() {
      biometrics.promptCount++;
      return biometrics.response === 'accept';
    },
  };
  const appSwitcher: FakeSecurityPorts['appSwitcher'] = {
    isPreviewHidden: false,
    setPreviewHidden(isHidden) {
      appSwitcher.isPreviewHidden = isHidden;
    },
  };
  return { biometrics, appSwitcher, licencePublicKey: null, licenceProvider: null };
}
