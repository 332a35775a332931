export interface Emitter {
  /** Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
  /** Logs a listener's error instead of throwing it, because the change that it reports has already happened. */
  notifyListeners: () => void;
}

export function createEmitter(): Emitter {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    notifyListeners() {
      for (const listener of listeners) {
        try {
          listener();
        } catch (error) {
          console.error(error);
        }
      }
    },
  };
}
