import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactNode, useState } from 'react';
import type { Command } from '../../books/context';
import { type Lock, removeLock, setUsesBiometrics } from '../../lock/lock-settings';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SwitchRow } from '../../ui/toggle-row';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { useBooks } from '../common/services';
import { useAction } from '../common/use-action';
import { useLockState, useOwnerConfirmation } from './lock-context';
import { PinSetup } from './pin-setup';
import { useBiometricsAvailable } from './use-biometrics-available';

function FingerprintRow({ value, onChange }: { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  const t = useTranslator();
  const isUnavailable = useBiometricsAvailable() === false;
  const labels = {
    title: t('lockSettings.fingerprint'),
    subtitle: isUnavailable ? t('lockSettings.fingerprintUnavailable') : t('lockSettings.fingerprintHint'),
  };
  return isUnavailable && !value ? (
    <ListRow {...labels} />
  ) : (
    <SwitchRow {...labels} value={value} onChange={onChange} />
  );
}

function LockOptionsScreen({ lock, onChangePin }: { lock: Lock; onChangePin: () => void }): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const confirmOwner = useOwnerConfirmation();
  const action = useAction({ execute: (change: Command<[], void>) => books.write(change) });

  async function requestChange(change: Command<[], void>): Promise<void> {
    if (await confirmOwner()) action.run(change);
  }

  async function requestNewPin(): Promise<void> {
    if (await confirmOwner()) onChangePin();
  }

  return (
    <Screen title={t('lockSettings.title')} footer={<FailureNotice failure={action.failure} />}>
      <Banner tone="success" title={t('lockSettings.onTitle')} message={t('lockSettings.onMessage')} />
      <RowGroup>
        <FingerprintRow
          value={lock.usesBiometrics}
          onChange={(value) => void requestChange((tx) => setUsesBiometrics(tx, value))}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={KeyRound}
          title={t('lockSettings.changePin')}
          subtitle={t('lockSettings.changePinHint')}
          onPress={() => void requestNewPin()}
        />
        <ListRow
          icon={LockOpen}
          iconTone="danger"
          title={t('lockSettings.removeLock')}
          onPress={() => void requestChange(removeLock)}
        />
      </RowGroup>
    </Screen>
  );
}

export function LockSettingsScreen(): ReactNode {
  const t = useTranslator();
  const { lock } = useLockState();
  const [isSettingPin, setIsSettingPin] = useState(false);
  const openSetup = (): void => setIsSettingPin(true);
  const closeSetup = (): void => setIsSettingPin(false);

  if (isSettingPin) return <PinSetup onSaved={closeSetup} onCancel={closeSetup} />;
  if (lock) return <LockOptionsScreen lock={lock} onChangePin={openSetup} />;
  return (
    <Screen title={t('lockSettings.title')} footer={<Button label={t('lockSettings.setPin')} onPress={openSetup} />}>
      <EmptyState icon={LockOpen} title={t('lockSettings.offTitle')} message={t('lockSettings.offMessage')} />
    </Screen>
  );
}
