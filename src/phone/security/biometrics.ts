import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Biometrics } from '../../ports/security';
import { PIN_PROMPT_TEXT } from '../../text/lock';

function reportFailure(error: unknown): false {
  console.error(error);
  return false;
}

export const biometrics: Biometrics = {
  // isEnrolledAsync also counts Android's weak face unlock, which the prompt does not accept.
  isAvailable: () => getEnrolledLevelAsync().then((level) => level === SecurityLevel.BIOMETRIC_STRONG, reportFailure),
  authenticate: () =>
    authenticateAsync({
      promptMessage: PIN_PROMPT_TEXT.fingerprintPrompt,
      cancelLabel: PIN_PROMPT_TEXT.usePin,
      biometricsSecurityLevel: 'strong',
      disableDeviceFallback: true,
      // An empty label hides the passcode button on iOS.
      fallbackLabel: '',
    }).then(({ success }) => success, reportFailure),
};
