import { type ReactNode, useState } from 'react';
import { Banner } from '../../ui/banner';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useAction } from '../common/use-action';
import { useBackupService } from './backup-services';

interface SignInState {
  signIn: () => void;
  isSigningIn: boolean;
  /** A banner about the last attempt, or null. */
  signInNotice: ReactNode;
}

export function useSignIn(confirmOwner: () => Promise<boolean>): SignInState {
  const t = useTranslator();
  const service = useBackupService();
  const [isCancelled, setIsCancelled] = useState(false);
  const action = useAction({
    kind: 'backup',
    async execute() {
      setIsCancelled(false);
      if (await confirmOwner()) setIsCancelled((await service.connectDrive()) === 'cancelled');
    },
  });
  return {
    signIn: action.run,
    isSigningIn: action.isRunning,
    // A cancellation gets a message too, because Android reports a misconfigured build as one.
    signInNotice: isCancelled ? (
      <Banner tone="muted" message={t('backup.signInCancelled')} onDismiss={() => setIsCancelled(false)} />
    ) : (
      <FailureNotice failure={action.failure} />
    ),
  };
}
