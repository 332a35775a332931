import { type ReactNode, useState } from 'react';
import { parseRecoveryCode } from '../../lock/recovery-code';
import { COMMON_TEXT } from '../../text/common';
import { RECOVERY_TEXT } from '../../text/lock';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/fields/text-field';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useSecretCheck } from './use-secret-check';
import { useSystemBack } from './use-system-back';

export function RecoveryPrompt({ onAccepted, onCancel }: { onAccepted: () => void; onCancel: () => void }): ReactNode {
  const { submitSecret, isDisabled, error } = useSecretCheck('recoveryCode', onAccepted);
  const [text, setText] = useState('');
  const [hasWrongLength, setHasWrongLength] = useState(false);
  useSystemBack(onCancel);

  function submitCode(): void {
    const code = parseRecoveryCode(text);
    setHasWrongLength(code === null);
    if (code !== null) void submitSecret(code);
  }

  return (
    <Screen
      title={RECOVERY_TEXT.forgotTitle}
      onBack={onCancel}
      footer={<Button label={COMMON_TEXT.continue} disabled={isDisabled} onPress={submitCode} />}
    >
      <Text>{RECOVERY_TEXT.instruction}</Text>
      <TextField
        autoFocus
        label={RECOVERY_TEXT.code}
        variant="figure"
        inputMode="numeric"
        value={text}
        onChangeText={setText}
        error={hasWrongLength ? RECOVERY_TEXT.wrongLength : error}
      />
    </Screen>
  );
}
