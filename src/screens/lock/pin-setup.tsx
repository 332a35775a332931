import { type ReactNode, useState } from 'react';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../lock/lock-settings';
import { COMMON_TEXT } from '../../text/common';
import { PIN_SETUP_TEXT } from '../../text/lock';
import { Button } from '../../ui/button';
import { PinScreen } from './pin-screen';
import { RecoveryCodeScreen } from './recovery-code-screen';
import { useSystemBack } from './use-system-back';

type Step = { name: 'choose'; error?: string } | { name: 'repeat' | 'recoveryCode'; pin: string };

/** Takes a new PIN twice, then shows its recovery code. */
export function PinSetup({ onSaved, onCancel }: { onSaved: () => void; onCancel: () => void }): ReactNode {
  const [step, setStep] = useState<Step>({ name: 'choose' });
  const [value, setValue] = useState('');
  useSystemBack(onCancel);

  function submitValue(): void {
    if (step.name === 'choose') setStep({ name: 'repeat', pin: value });
    else if (value === step.pin) setStep({ name: 'recoveryCode', pin: value });
    else setStep({ name: 'choose', error: PIN_SETUP_TEXT.mismatch });
    setValue('');
  }

  if (step.name === 'recoveryCode') return <RecoveryCodeScreen pin={step.pin} onSaved={onSaved} onCancel={onCancel} />;
  return (
    <PinScreen
      key={step.name}
      title={PIN_SETUP_TEXT.title}
      instruction={PIN_SETUP_TEXT[step.name]}
      value={value}
      onChange={setValue}
      minLength={MIN_PIN_LENGTH}
      maxLength={MAX_PIN_LENGTH}
      error={step.name === 'choose' ? step.error : undefined}
      onBack={onCancel}
    >
      <Button label={COMMON_TEXT.continue} disabled={value.length < MIN_PIN_LENGTH} onPress={submitValue} />
    </PinScreen>
  );
}
