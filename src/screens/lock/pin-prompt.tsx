import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import type { Lock } from '../../lock/lock-settings';
import { PIN_PROMPT_TEXT } from '../../text/lock';
import { Button } from '../../ui/button';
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
  const { authenticator } = useLockState();
  const { submitSecret, isDisabled, error } = useSecretCheck('pin', onAccepted);
  const offersBiometrics = useBiometricsAvailable() === true && lock.usesBiometrics;
  const [pin, setPin] = useState('');
  useSystemBack(onCancel);

  async function requestBiometrics(): Promise<void> {
    if (await authenticator.verifyBiometrics()) onAccepted();
  }

  const handleBiometricsOffered = useEffectEvent(requestBiometrics);
  useEffect(() => {
    if (offersBiometrics) void handleBiometricsOffered();
  }, [offersBiometrics]);

  async function handleChange(value: string): Promise<void> {
    setPin(value);
    if (value.length < lock.pinLength) return;
    await submitSecret(value);
    setPin('');
  }

  return (
    <PinScreen
      title={title}
      instruction={PIN_PROMPT_TEXT.instruction}
      value={pin}
      onChange={(value) => void handleChange(value)}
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
          label={PIN_PROMPT_TEXT.useFingerprint}
          onPress={() => void requestBiometrics()}
        />
      )}
      <Button variant="link" label={PIN_PROMPT_TEXT.forgotPin} onPress={onForgotPin} />
    </PinScreen>
  );
}
