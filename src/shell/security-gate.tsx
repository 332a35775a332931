import type { ReactNode } from 'react';
import { findLock, SHOWN_CUSTOMER_SETTING } from '../lock/lock-settings';
import { CustomerViewGate, type RenderOwnerScreens } from '../screens/customer-view/customer-view-gate';
import { LockGate } from '../screens/lock/lock-gate';
import { useBooksQuery } from '../screens/common/use-books-query';
import { BlankScreen } from '../ui/blank-screen';

/** Chooses between the lock, show-to-customer mode and the owner's screens, and renders none until it knows which. */
export function SecurityGate({ children }: { children: RenderOwnerScreens }): ReactNode {
  const lock = useBooksQuery(findLock);
  const shownCustomerId = useBooksQuery(SHOWN_CUSTOMER_SETTING.getValue);

  if (lock === undefined || shownCustomerId === undefined) return <BlankScreen />;
  return (
    <LockGate lock={lock}>
      <CustomerViewGate initialCustomerId={shownCustomerId}>{children}</CustomerViewGate>
    </LockGate>
  );
}
