import { useLockState } from './lock-context';

/**
 * Returns a function that asks for the PIN or fingerprint. It resolves to false on a cancel, and to true at once
 * when no lock is set. The prompt unmounts the children of an open `Sheet`, so keep the caller's state outside it.
 */
export function useOwnerConfirmation(): () => Promise<boolean> {
  return useLockState().confirmOwner;
}
