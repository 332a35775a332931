import { createContext, type ReactNode, useCallback, useState } from 'react';
import { SHOWN_CUSTOMER_SETTING } from '../../lock/lock-settings';
import { OverlayHost } from '../../ui/overlay';
import { useRequiredContext } from '../../ui/use-required-context';
import { useBooks, usePorts } from '../common/services';
import { CustomerViewScreen } from './customer-view-screen';

/** `lastCustomerId` is the customer whose view the owner has just left, or null at launch. */
export type RenderOwnerScreens = (lastCustomerId: number | null) => ReactNode;

interface CustomerViewGateProps {
  initialCustomerId: number | null;
  children: RenderOwnerScreens;
}

/** Unmounts the owner's screens for as long as a customer's ledger is shown. */
export function CustomerViewGate({ initialCustomerId, children }: CustomerViewGateProps): ReactNode {
  const books = useBooks();
  const { backButton } = usePorts();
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

  if (shownCustomerId !== null) {
    return (
      <OverlayHost backButton={backButton}>
        <CustomerViewScreen customerId={shownCustomerId} onLeave={leaveView} />
      </OverlayHost>
    );
  }
  return <CustomerViewContext value={showCustomer}>{children(lastCustomerId)}</CustomerViewContext>;
}

type ShowCustomer = (customerId: number) => void;

const CustomerViewContext = createContext<ShowCustomer | null>(null);

/** Returns a function that replaces the owner's screens with one customer's ledger. */
export function useCustomerView(): ShowCustomer {
  return useRequiredContext(CustomerViewContext, 'CustomerViewContext');
}
