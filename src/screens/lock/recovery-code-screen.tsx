import { type ReactNode, useState } from 'react';
import { setPin } from '../../lock/lock-settings';
import { formatRecoveryCode, generateRecoveryCode } from '../../lock/recovery-code';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, RowGroup } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CheckRow } from '../../ui/toggle-row';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, usePorts } from '../common/services';
import { useAction } from '../common/use-action';

interface RecoveryCodeScreenProps {
  pin: string;
  onSaved: () => void;
  onCancel: () => void;
}

/** Saves `pin` only when the owner confirms, so that no PIN is ever set with a recovery code that nobody saw. */
export function RecoveryCodeScreen({ pin, onSaved, onCancel }: RecoveryCodeScreenProps): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const { crypto } = usePorts();
  const [recoveryCode] = useState(() => generateRecoveryCode(crypto));
  // Without the checkbox, a double tap on the previous step's button would skip the code.
  const [isWrittenDown, setIsWrittenDown] = useState(false);
  const action = useAction({ execute: () => books.write(setPin, crypto, { pin, recoveryCode }), onSuccess: onSaved });
  const footer = (
    <>
      <FailureNotice failure={action.failure} />
      <Button label={t('pinSetup.save')} disabled={!isWrittenDown || action.isRunning} onPress={action.run} />
    </>
  );

  return (
    <Screen title={t('recoveryCode.code')} onBack={onCancel} footer={footer}>
      <Text variant="strong">{t('recoveryCode.writeDown')}</Text>
      <Card>
        <Text variant="display" align="center">
          {formatRecoveryCode(recoveryCode)}
        </Text>
      </Card>
      <RowGroup>
        <CheckRow title={t('recoveryCode.confirmWritten')} value={isWrittenDown} onChange={setIsWrittenDown} />
      </RowGroup>
      <Text>{t('recoveryCode.purpose')}</Text>
      <Banner tone="warning" message={t('recoveryCode.shownOnce')} />
    </Screen>
  );
}
