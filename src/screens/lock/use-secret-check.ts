import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { SecretKind } from '../../lock/lock-settings';
import { PIN_PROMPT_TEXT } from '../../text/lock';
import { usePorts } from '../common/services';
import { useLockState } from './lock-context';

const COUNTDOWN_INTERVAL_MS = 250;
const MS_PER_SECOND = 1000;

interface SecretCheck {
  submitSecret: (secret: string) => Promise<void>;
  /** True during a check or a lockout. */
  isDisabled: boolean;
  error: string | undefined;
}

export function useSecretCheck(kind: SecretKind, onAccepted: () => void): SecretCheck {
  const { authenticator } = useLockState();
  const { haptics } = usePorts();
  const [isChecking, setIsChecking] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string>();
  const { data: lockoutSeconds = 0 } = useQuery({
    queryKey: ['lockoutSeconds'],
    queryFn: async () => Math.ceil((await authenticator.getRemainingLockoutMs()) / MS_PER_SECOND),
    refetchInterval: ({ state }) => (state.data === 0 ? false : COUNTDOWN_INTERVAL_MS),
  });

  async function submitSecret(secret: string): Promise<void> {
    setIsChecking(true);
    setFailureMessage(undefined);
    try {
      const result = await authenticator.verifySecret(kind, secret);
      if (result === 'accepted') onAccepted();
      if (result === 'rejected') {
        haptics.playFeedback('error');
        setFailureMessage(PIN_PROMPT_TEXT.rejections[kind]);
      }
    } catch (error) {
      console.error(error);
      setFailureMessage(PIN_PROMPT_TEXT.checkFailed);
    }
    setIsChecking(false);
  }

  // An attempt in progress already counts as failed, but may yet be accepted.
  const isLockedOut = lockoutSeconds > 0 && !isChecking;
  return {
    submitSecret,
    isDisabled: isChecking || isLockedOut,
    error: isLockedOut ? PIN_PROMPT_TEXT.describeLockout(lockoutSeconds) : failureMessage,
  };
}
