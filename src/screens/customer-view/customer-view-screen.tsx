import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { Screen, Toolbar } from '../../ui/screen';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useTranslator } from '../../ui/use-translator';
import { BusinessLogo } from '../common/business-logo';
import { useBusiness } from '../common/services';
import { useLockState } from '../lock/lock-context';
import { useSystemBack } from '../lock/use-system-back';
import { CustomerLedger } from './customer-ledger';

const LONG_PRESS_MS = 1000;

export function CustomerViewScreen({ customerId, onLeave }: { customerId: number; onLeave: () => void }): ReactNode {
  const t = useTranslator();
  const { lock, confirmOwner } = useLockState();
  const business = useBusiness();
  const colors = useColors();
  const [showsHint, setShowsHint] = useState(false);

  async function confirmAndLeave(): Promise<void> {
    if (await confirmOwner()) onLeave();
  }

  function requestLeave(): void {
    if (lock) void confirmAndLeave();
    else setShowsHint(true);
  }

  useSystemBack(requestLeave);

  const leaveButton = (
    <Touchable
      aria-label={t('customerView.leave')}
      delayLongPress={LONG_PRESS_MS}
      onPress={requestLeave}
      onLongPress={() => void confirmAndLeave()}
      style={styles.leaveButton}
    >
      <Lock size={22} color={colors.text} />
    </Touchable>
  );

  return (
    <Screen title={business.name} leading={<BusinessLogo />} actions={leaveButton} scrolls={false}>
      {showsHint && (
        <Toolbar>
          <Banner tone="primary" message={t('customerView.holdToLeave')} />
        </Toolbar>
      )}
      {/* The mode survives a restart, so an error in the ledger must not remove the leave button. */}
      <ErrorBoundary fallback={<EmptyState icon={Lock} title={t('customerView.unavailable')} />}>
        <CustomerLedger customerId={customerId} />
      </ErrorBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ leaveButton: { alignItems: 'center' } });
