import { type ReactNode, useState } from 'react';
import { PinPrompt, type PinPromptProps } from './pin-prompt';
import { PinSetup } from './pin-setup';
import { RecoveryPrompt } from './recovery-prompt';

/** Verifies the owner by PIN or fingerprint, or by the recovery code followed by a new PIN. */
export function OwnerPrompt(props: PinPromptProps): ReactNode {
  const [step, setStep] = useState<'pin' | 'recoveryCode' | 'newPin'>('pin');
  switch (step) {
    case 'pin':
      return <PinPrompt {...props} onForgotPin={() => setStep('recoveryCode')} />;
    case 'recoveryCode':
      return <RecoveryPrompt onAccepted={() => setStep('newPin')} onCancel={() => setStep('pin')} />;
    case 'newPin':
      return <PinSetup onSaved={props.onAccepted} onCancel={() => setStep('pin')} />;
  }
}
