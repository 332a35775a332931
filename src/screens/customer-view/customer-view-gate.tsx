import { type ReactNode, useCallback, useState } from 'react';
import { SHOWN_CUSTOMER_SETTING } from '../../lock/lock-settings';
import { useBooks } from '../common/services';
import { CustomerViewScreen } from './customer-view-screen';
import { CustomerViewContext } from './use-customer-view';

/** `lastCustomerId` is the customer whose view the owner has just left, or null at launch. */
export type RenderOwnerScreens = (lastCustomerId: number | null) => ReactNode;

interface CustomerViewGateProps {
  initialCustomerId: number | null;
  children: RenderOwnerScreens;
}

/** Unmounts the owner's screens for as long as a customer's ledger is shown. */
export function CustomerViewGate({ initialCustomerId, children }: CustomerViewGateProps): ReactNode {
  const books = useBooks();
  const [shownCustomerId, setShownCustomerId] = useState(initialCustomerId);
  const [lastCustomerId, setLastCustomerId] = useState<number | null>(null);

  const showCustomer = useCallback(
    (customerId: number | null) => {
      // The state does not wait for the write, so that a full disk cannot keep the owner in this mode.
      setShownCustomerId(customerId);
      books.write(SHOWN_CUSTOMER_SETTING.setValue, customerId).catch(console.error);
    },
    [books],
  );

  function leaveView(): void {
    setLastCustomerId(shownCustomerId);
    showCustomer(null);
  }

  if (shownCustomerId !== null) return <CustomerViewScreen customerId={shownCustomerId} onLeave={leaveView} />;
  return <CustomerViewContext value={showCustomer}>{children(lastCustomerId)}</CustomerViewContext>;
}
