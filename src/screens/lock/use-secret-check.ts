import { useQuery } from '@tanstack/react-query';
import type { SecretKind } from '../../lock/lock-settings';
import { useTranslator } from '../../ui/use-translator';
import { ExpectedError } from '../common/failures';
import { useAction } from '../common/use-action';
import { useLockState } from './lock-context';

const COUNTDOWN_INTERVAL_MS = 250;
const MS_PER_SECOND = 1000;

interface SecretCheck {
  submitSecret: (secret: string) => void;
  /** True during a check or a lockout. */
  isDisabled: boolean;
  error: string | undefined;
}

/** `onChecked` is called after every attempt, whatever its result. */
export function useSecretCheck(kind: SecretKind, onAccepted: () => void, onChecked?: () => void): SecretCheck {
  const t = useTranslator();
  const { authenticator } = useLockState();

  const { data: lockoutSeconds = 0 } = useQuery({
    queryKey: ['lockoutSeconds'],
    queryFn: async () => Math.ceil((await authenticator.getRemainingLockoutMs()) / MS_PER_SECOND),
    refetchInterval: ({ state }) => (state.data === 0 ? false : COUNTDOWN_INTERVAL_MS),
  });

  const {
    run: submitSecret,
    isRunning: isChecking,
    failure,
  } = useAction({
    kind: 'unlock',
    async execute(secret: string) {
      const result = await authenticator.verifySecret(kind, secret).finally(onChecked);
      if (result === 'rejected') throw new ExpectedError(result, (t) => t(`pinPrompt.rejections.${kind}`));
      if (result === 'accepted') onAccepted();
    },
  });

  // An attempt in progress already counts as failed, but may yet be accepted.
  const isLockedOut = lockoutSeconds > 0 && !isChecking;
  return {
    submitSecret,
    isDisabled: isChecking || isLockedOut,
    error: isLockedOut ? t('pinPrompt.lockout', { count: lockoutSeconds }) : failure?.message,
  };
}
