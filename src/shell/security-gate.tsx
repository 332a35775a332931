import type { ReactNode } from 'react';
import type { ReadContext } from '../books/context';
import { readAll } from '../books/read-all';
import { findLock, type Lock, SHOWN_CUSTOMER_SETTING } from '../lock/lock-settings';
import { CustomerViewGate, type RenderOwnerScreens } from '../screens/customer-view/customer-view-gate';
import { LockGate } from '../screens/lock/lock-gate';
import { useBooksQuery } from '../screens/common/use-books-query';
import { BlankScreen } from '../ui/blank-screen';

function getSecurityState(context: ReadContext): Promise<[lock: Lock | null, shownCustomerId: number | null]> {
  return readAll([findLock(context), SHOWN_CUSTOMER_SETTING.getValue(context)]);
}

/** Chooses between the lock, show-to-customer mode and the owner's screens, and renders none until it knows which. */
export function SecurityGate({ children }: { children: RenderOwnerScreens }): ReactNode {
  const state = useBooksQuery(getSecurityState);
  if (!state) return <BlankScreen />;

  const [lock, shownCustomerId] = state;
  return (
    <LockGate lock={lock}>
      <CustomerViewGate initialCustomerId={shownCustomerId}>{children}</CustomerViewGate>
    </LockGate>
  );
}
