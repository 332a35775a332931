import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactNode, useState } from 'react';
import type { Command } from '../../books/context';
import { type Lock, removeLock, setUsesBiometrics } from '../../lock/lock-settings';
import { LOCK_SETTINGS_TEXT } from '../../text/lock';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SwitchRow } from '../../ui/toggle-row';
import { FailureNotice } from '../common/failure-notice';
import { useBooks } from '../common/services';
import { useCommand } from '../common/use-command';
import { useLockState } from './lock-context';
import { PinSetup } from './pin-setup';
import { useBiometricsAvailable } from './use-biometrics-available';
import { useOwnerConfirmation } from './use-owner-confirmation';

function FingerprintRow({ value, onChange }: { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  const isUnavailable = useBiometricsAvailable() === false;
  const labels = {
    title: LOCK_SETTINGS_TEXT.fingerprint,
    subtitle: isUnavailable ? LOCK_SETTINGS_TEXT.fingerprintUnavailable : LOCK_SETTINGS_TEXT.fingerprintHint,
  };
  return isUnavailable && !value ? (
    <ListRow {...labels} />
  ) : (
    <SwitchRow {...labels} value={value} onChange={onChange} />
  );
}

function LockOptionsScreen({ lock, onChangePin }: { lock: Lock; onChangePin: () => void }): ReactNode {
  const books = useBooks();
  const confirmOwner = useOwnerConfirmation();
  const command = useCommand({ execute: (change: Command<[], void>) => books.write(change) });

  async function requestChange(change: Command<[], void>): Promise<void> {
    if (await confirmOwner()) command.run(change);
  }

  async function requestNewPin(): Promise<void> {
    if (await confirmOwner()) onChangePin();
  }

  return (
    <Screen title={LOCK_SETTINGS_TEXT.title} footer={<FailureNotice failure={command.failure} />}>
      <Banner tone="success" title={LOCK_SETTINGS_TEXT.onTitle} message={LOCK_SETTINGS_TEXT.onMessage} />
      <RowGroup>
        <FingerprintRow
          value={lock.usesBiometrics}
          onChange={(value) => void requestChange((tx) => setUsesBiometrics(tx, value))}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={KeyRound}
          title={LOCK_SETTINGS_TEXT.changePin}
          subtitle={LOCK_SETTINGS_TEXT.changePinHint}
          onPress={() => void requestNewPin()}
        />
        <ListRow
          icon={LockOpen}
          iconTone="danger"
          title={LOCK_SETTINGS_TEXT.removeLock}
          onPress={() => void requestChange(removeLock)}
        />
      </RowGroup>
    </Screen>
  );
}

export function LockSettingsScreen(): ReactNode {
  const { lock } = useLockState();
  const [isSettingPin, setIsSettingPin] = useState(false);
  const openSetup = (): void => setIsSettingPin(true);
  const closeSetup = (): void => setIsSettingPin(false);

  if (isSettingPin) return <PinSetup onSaved={closeSetup} onCancel={closeSetup} />;
  if (lock) return <LockOptionsScreen lock={lock} onChangePin={openSetup} />;
  return (
    <Screen title={LOCK_SETTINGS_TEXT.title} footer={<Button label={LOCK_SETTINGS_TEXT.setPin} onPress={openSetup} />}>
      <EmptyState icon={LockOpen} title={LOCK_SETTINGS_TEXT.offTitle} message={LOCK_SETTINGS_TEXT.offMessage} />
    </Screen>
  );
}
