import { type ReactNode, useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { createAuthenticator } from '../../lock/authenticator';
import { subscribeToBackgroundTimeout } from '../../lock/background-timeout';
import type { Lock } from '../../lock/lock-settings';
import { useTranslator } from '../../ui/use-translator';
import { useBooks, usePorts } from '../common/services';
import { LockContext } from './lock-context';
import { OwnerPrompt } from './owner-prompt';
import { ScreenCover } from './screen-cover';

type GateStatus = 'lockedAtLaunch' | 'locked' | 'unlocked';

/** Mounts `children` on the first unlock, and covers them during later locks and owner confirmations. */
export function LockGate({ lock, children }: { lock: Lock | null; children: ReactNode }): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const ports = usePorts();
  const hasLock = lock !== null;
  const authenticator = useMemo(() => createAuthenticator(books, ports), [books, ports]);
  const [status, setStatus] = useState<GateStatus>(hasLock ? 'lockedAtLaunch' : 'unlocked');
  const [timeoutCount, setTimeoutCount] = useState(0);
  const [confirmation, setConfirmation] = useState<{ resolve: (isOwner: boolean) => void } | null>(null);

  const confirmOwner = useCallback(async () => {
    if (!hasLock) return true;
    Keyboard.dismiss();
    const isOwner = await new Promise<boolean>((resolve) => setConfirmation({ resolve }));
    setConfirmation(null);
    return isOwner;
  }, [hasLock]);

  const handleTimeout = useEffectEvent(() => {
    if (!hasLock) return;
    Keyboard.dismiss();
    confirmation?.resolve(false);
    setTimeoutCount(timeoutCount + 1);
    if (status === 'unlocked') setStatus('locked');
  });
  useEffect(() => subscribeToBackgroundTimeout(ports.lifecycle, ports.clock, () => handleTimeout()), [ports]);

  function renderPrompt(): ReactNode {
    if (!lock) return null;
    if (status !== 'unlocked') {
      return (
        <OwnerPrompt
          // The key discards a PIN reset that was abandoned after its recovery code was accepted.
          key={timeoutCount}
          lock={lock}
          title={t('pinPrompt.lockedTitle')}
          onAccepted={() => setStatus('unlocked')}
        />
      );
    }
    if (!confirmation) return null;
    return (
      <OwnerPrompt
        lock={lock}
        title={t('pinPrompt.confirmTitle')}
        onAccepted={() => confirmation.resolve(true)}
        onCancel={() => confirmation.resolve(false)}
      />
    );
  }

  const lockState = useMemo(() => ({ lock, authenticator, confirmOwner }), [lock, authenticator, confirmOwner]);
  return (
    <LockContext value={lockState}>
      <ScreenCover cover={renderPrompt()} hidesInBackground={hasLock}>
        {status !== 'lockedAtLaunch' && children}
      </ScreenCover>
    </LockContext>
  );
}
