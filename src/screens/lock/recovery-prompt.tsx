import { type ReactNode, useState } from 'react';
import { parseRecoveryCode, RECOVERY_CODE_LENGTH } from '../../lock/recovery-code';
import { Button } from '../../ui/button';
import { TextField } from '../../ui/fields/text-field';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { useSecretCheck } from './use-secret-check';
import { useSystemBack } from './use-system-back';

export function RecoveryPrompt({ onAccepted, onCancel }: { onAccepted: () => void; onCancel: () => void }): ReactNode {
  const t = useTranslator();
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
      title={t('recoveryCode.forgotTitle')}
      onBack={onCancel}
      footer={<Button label={t('common.continue')} disabled={isDisabled} onPress={submitCode} />}
    >
      <Text>{t('recoveryCode.instruction')}</Text>
      <TextField
        autoFocus
        label={t('recoveryCode.code')}
        variant="figure"
        inputMode="numeric"
        value={text}
        onChangeText={setText}
        error={hasWrongLength ? t('recoveryCode.wrongLength', { count: RECOVERY_CODE_LENGTH }) : error}
      />
    </Screen>
  );
}
