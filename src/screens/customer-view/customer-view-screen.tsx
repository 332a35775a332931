import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { CUSTOMER_VIEW_TEXT } from '../../text/lock';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { Screen, Toolbar } from '../../ui/screen';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useLockState } from '../lock/lock-context';
import { useSystemBack } from '../lock/use-system-back';
import { BusinessLogo } from '../common/business-logo';
import { useBusiness } from '../common/services';
import { CustomerLedger } from './customer-ledger';

const LONG_PRESS_MS = 1000;

export function CustomerViewScreen({ customerId, onLeave }: { customerId: number; onLeave: () => void }): ReactNode {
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
      aria-label={CUSTOMER_VIEW_TEXT.leave}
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
          <Banner tone="primary" message={CUSTOMER_VIEW_TEXT.holdToLeave} />
        </Toolbar>
      )}
      {/* The mode survives a restart, so an error in the ledger must not remove the leave button. */}
      <ErrorBoundary fallback={<EmptyState icon={Lock} title={CUSTOMER_VIEW_TEXT.unavailable} />}>
        <CustomerLedger customerId={customerId} />
      </ErrorBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ leaveButton: { alignItems: 'center' } });
