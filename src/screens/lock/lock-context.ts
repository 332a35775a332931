import { createContext } from 'react';
import type { Authenticator } from '../../lock/authenticator';
import type { Lock } from '../../lock/lock-settings';
import { useRequiredContext } from '../../ui/use-required-context';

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

/**
 * Returns a function that asks for the PIN or fingerprint. It resolves to false on a cancel, and to true at once
 * when no lock is set.
 */
export function useOwnerConfirmation(): () => Promise<boolean> {
  return useLockState().confirmOwner;
}
