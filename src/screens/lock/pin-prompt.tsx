import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import type { Lock } from '../../lock/lock-settings';
import { Button } from '../../ui/button';
import { useTranslator } from '../../ui/use-translator';
import { useLockState } from './lock-context';
import { PinScreen } from './pin-screen';
import { useBiometricsAvailable } from './use-biometrics-available';
import { useSecretCheck } from './use-secret-check';
import { useSystemBack } from './use-system-back';

export interface PinPromptProps {
  lock: Lock;
  title: string;
  onAccepted: () => void;
  /** Without it, the prompt cannot be dismissed. */
  onCancel?: () => void;
}

export function PinPrompt(props: PinPromptProps & { onForgotPin: () => void }): ReactNode {
  const { lock, title, onAccepted, onCancel, onForgotPin } = props;
  const t = useTranslator();
  const { authenticator } = useLockState();
  const [pin, setPin] = useState('');
  const { submitSecret, isDisabled, error } = useSecretCheck('pin', onAccepted, () => setPin(''));
  const offersBiometrics = useBiometricsAvailable() === true && lock.usesBiometrics;

  useSystemBack(onCancel);

  async function requestBiometrics(): Promise<void> {
    if (await authenticator.verifyBiometrics(t)) onAccepted();
  }

  const handleBiometricsOffered = useEffectEvent(requestBiometrics);
  useEffect(() => {
    if (offersBiometrics) void handleBiometricsOffered();
  }, [offersBiometrics]);

  function handleChange(value: string): void {
    setPin(value);
    if (value.length === lock.pinLength) submitSecret(value);
  }

  return (
    <PinScreen
      title={title}
      instruction={t('pinPrompt.instruction')}
      value={pin}
      onChange={handleChange}
      minLength={lock.pinLength}
      maxLength={lock.pinLength}
      error={error}
      disabled={isDisabled}
      onBack={onCancel}
    >
      {offersBiometrics && (
        <Button
          variant="link"
          icon={FingerprintPattern}
          label={t('pinPrompt.useFingerprint')}
          onPress={() => void requestBiometrics()}
        />
      )}
      <Button variant="link" label={t('pinPrompt.forgotPin')} onPress={onForgotPin} />
    </PinScreen>
  );
}
