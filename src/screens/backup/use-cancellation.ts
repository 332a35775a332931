import { useEffect, useRef } from 'react';

interface Cancellation {
  /** Returns the signal for a new run. */
  createSignal: () => AbortSignal;
  cancel: () => void;
}

/** Unmounting cancels too, so that nothing which the owner has left happens later, unannounced. */
export function useCancellation(): Cancellation {
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return {
    createSignal() {
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    cancel: () => controllerRef.current?.abort(),
  };
}
