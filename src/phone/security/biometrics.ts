import type * as ExpoLocalAuthentication from 'expo-local-authentication';
import type { Biometrics } from '../../ports/security';

function reportFailure(error: unknown): false {
  console.error(error);
  return false;
}

export function createBiometrics(
  library: Pick<typeof ExpoLocalAuthentication, 'authenticateAsync' | 'getEnrolledLevelAsync' | 'SecurityLevel'>,
): Biometrics {
  const { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } = library;
  return {
    // isEnrolledAsync also counts Android's weak face unlock, which the prompt does not accept.
    isAvailable: () => getEnrolledLevelAsync().then((level) => level === SecurityLevel.BIOMETRIC_STRONG, reportFailure),
    authenticate: ({ message, cancelLabel }) =>
      authenticateAsync({
        promptMessage: message,
        cancelLabel,
        biometricsSecurityLevel: 'strong',
        disableDeviceFallback: true,
        // An empty label hides the passcode button on iOS.
        fallbackLabel: '',
      }).then(({ success }) => success, reportFailure),
  };
}
