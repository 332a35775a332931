import type { Timestamp } from '../domain/date';

export type Unsubscribe = () => void;

export interface Clock {
  /** Wall-clock time, which the user can change. */
  getTime(): Timestamp;
  /** Milliseconds from an arbitrary origin. It never decreases within one run of the app. */
  getMonotonicTime(): number;
}

export type LifecycleState = 'active' | 'background';

export interface Lifecycle {
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

/** A hint only: a request can still fail while this reports online. */
export interface Network {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** Android's system back. Handlers run newest first, until one returns true. */
export interface BackButton {
  subscribe(handler: () => boolean): Unsubscribe;
}

export interface Haptics {
  playFeedback(kind: 'keyPress' | 'success' | 'error'): void;
}

/** Android runs no timers while the screen is off, which stalls any work that yields between its slices. */
export interface KeepAwake {
  /** Keeps the screen on, and returns a function to call once to release the lock. Locks may overlap. */
  acquireLock(): () => void;
}

/** The subset of WebCrypto that the phone, browsers and Node all provide. */
export interface WebCrypto {
  subtle: SubtleCrypto;
  getRandomValues(bytes: Uint8Array<ArrayBuffer>): Uint8Array<ArrayBuffer>;
}
