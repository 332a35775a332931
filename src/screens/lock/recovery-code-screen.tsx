import { type ReactNode, useState } from 'react';
import { setPin } from '../../lock/lock-settings';
import { formatRecoveryCode, generateRecoveryCode } from '../../lock/recovery-code';
import { PIN_SETUP_TEXT, RECOVERY_TEXT } from '../../text/lock';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, RowGroup } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CheckRow } from '../../ui/toggle-row';
import { FailureNotice } from '../common/failure-notice';
import { useBooks, usePorts } from '../common/services';
import { useCommand } from '../common/use-command';

interface RecoveryCodeScreenProps {
  pin: string;
  onSaved: () => void;
  onCancel: () => void;
}

/** Saves `pin` only when the owner confirms, so that no PIN is ever set with a recovery code that nobody saw. */
export function RecoveryCodeScreen({ pin, onSaved, onCancel }: RecoveryCodeScreenProps): ReactNode {
  const books = useBooks();
  const { crypto } = usePorts();
  const [recoveryCode] = useState(() => generateRecoveryCode(crypto));
  // Without the checkbox, a double tap on the previous step's button would skip the code.
  const [isWrittenDown, setIsWrittenDown] = useState(false);
  const command = useCommand({ execute: () => books.write(setPin, crypto, { pin, recoveryCode }), onSuccess: onSaved });
  const footer = (
    <>
      <FailureNotice failure={command.failure} />
      <Button label={PIN_SETUP_TEXT.save} disabled={!isWrittenDown || command.isRunning} onPress={command.run} />
    </>
  );

  return (
    <Screen title={RECOVERY_TEXT.code} onBack={onCancel} footer={footer}>
      <Text variant="strong">{RECOVERY_TEXT.writeDown}</Text>
      <Card>
        <Text variant="display" align="center">
          {formatRecoveryCode(recoveryCode)}
        </Text>
      </Card>
      <RowGroup>
        <CheckRow title={RECOVERY_TEXT.confirmWritten} value={isWrittenDown} onChange={setIsWrittenDown} />
      </RowGroup>
      <Text>{RECOVERY_TEXT.purpose}</Text>
      <Banner tone="warning" message={RECOVERY_TEXT.shownOnce} />
    </Screen>
  );
}
