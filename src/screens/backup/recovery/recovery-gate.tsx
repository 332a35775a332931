import { type ReactNode, useState } from 'react';
import { Button } from '../../../ui/button';
import { useTranslator } from '../../../ui/use-translator';
import { useBusinessState, usePorts } from '../../common/services';
import { RecoveryScreen } from './recovery-screen';

/** The lock was in the quarantined database. A fresh Google sign-in or the file's password takes its place. */
async function skipOwnerConfirmation(): Promise<boolean> {
  return true;
}

/** Offers Restore in place of onboarding while the books are empty because their database was quarantined. */
export function RecoveryGate({ children }: { children: ReactNode }): ReactNode {
  const t = useTranslator();
  const { quarantine } = usePorts().backup;
  const { isOnboarded } = useBusinessState();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isOnboarded || isDismissed || !quarantine.hasDatabase()) return children;

  return (
    <RecoveryScreen notice="quarantined" confirmOwner={skipOwnerConfirmation}>
      <Button variant="link" label={t('recovery.startNew')} onPress={() => setIsDismissed(true)} />
    </RecoveryScreen>
  );
}
