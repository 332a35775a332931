import { useEffect } from 'react';
import { usePorts } from './services';

/** Keeps the screen on while `isActive` is true. Use it for any work that can take more than a few seconds. */
export function useKeepAwake(isActive: boolean): void {
  const { keepAwake } = usePorts();
  useEffect(() => (isActive ? keepAwake.acquireLock() : undefined), [keepAwake, isActive]);
}
