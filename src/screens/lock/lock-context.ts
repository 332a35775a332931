import { createContext } from 'react';
import type { Authenticator } from '../../lock/authenticator';
import type { Lock } from '../../lock/lock-settings';
import { useRequiredContext } from '../common/services';

interface LockState {
  /** Null when no PIN is set. */
  lock: Lock | null;
  authenticator: Authenticator;
  confirmOwner: () => Promise<boolean>;
}

export const LockContext = createContext<LockState | null>(null);

export function useLockState(): LockState {
  return useRequiredContext(LockContext, 'LockContext');
}
