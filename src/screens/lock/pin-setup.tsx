import { type ReactNode, useState } from 'react';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../lock/lock-settings';
import { Button } from '../../ui/button';
import { useTranslator } from '../../ui/use-translator';
import { PinScreen } from './pin-screen';
import { RecoveryCodeScreen } from './recovery-code-screen';
import { useSystemBack } from './use-system-back';

type Step = { name: 'choose'; error?: string } | { name: 'repeat' | 'recoveryCode'; pin: string };

/** Takes a new PIN twice, then shows its recovery code. */
export function PinSetup({ onSaved, onCancel }: { onSaved: () => void; onCancel: () => void }): ReactNode {
  const t = useTranslator();
  const [step, setStep] = useState<Step>({ name: 'choose' });
  const [value, setValue] = useState('');
  useSystemBack(onCancel);

  function submitValue(): void {
    if (step.name === 'choose') setStep({ name: 'repeat', pin: value });
    else if (value === step.pin) setStep({ name: 'recoveryCode', pin: value });
    else setStep({ name: 'choose', error: t('pinSetup.mismatch') });
    setValue('');
  }

  if (step.name === 'recoveryCode') return <RecoveryCodeScreen pin={step.pin} onSaved={onSaved} onCancel={onCancel} />;
  return (
    <PinScreen
      key={step.name}
      title={t('pinSetup.title')}
      instruction={
        step.name === 'choose'
          ? t('pinSetup.choose', { min: String(MIN_PIN_LENGTH), max: String(MAX_PIN_LENGTH) })
          : t('pinSetup.repeat')
      }
      value={value}
      onChange={setValue}
      minLength={MIN_PIN_LENGTH}
      maxLength={MAX_PIN_LENGTH}
      error={step.name === 'choose' ? step.error : undefined}
      onBack={onCancel}
    >
      <Button label={t('common.continue')} disabled={value.length < MIN_PIN_LENGTH} onPress={submitValue} />
    </PinScreen>
  );
}
