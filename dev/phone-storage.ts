import { removeDatabaseFiles } from './database-files';

const PHONE_KEY_PREFIX = 'phone:';
const PENDING_RESET_KEY = 'pendingReset';
const TAB_LOCK_NOTICE_DELAY_MS = 2000;

type Reset = 'newPhone' | 'sampleBooks';

export interface StoredValue<Value> {
  getValue: () => Value;
  setValue: (value: Value) => void;
}

/** A JSON value that survives a reload. Scope "phone" is erased by a reset; scope "world" is not. */
export function createStoredValue<Value>(
  scope: 'phone' | 'world',
  name: string,
  defaultValue: Value,
): StoredValue<Value> {
  const key = `${scope}:${name}`;
  return {
    getValue: () => (JSON.parse(localStorage.getItem(key) ?? 'null') as Value | null) ?? defaultValue,
    setValue: (value) => localStorage.setItem(key, JSON.stringify(value)),
  };
}

/**
 * SQLite on OPFS allows one tab. The lock is held until this page unloads. The wait has no timeout, because a busy
 * browser releases a reloaded page's lock late; `onDelay` is called if it lasts.
 */
export function acquireTabLock(onDelay: () => void): Promise<void> {
  const timeout = setTimeout(onDelay, TAB_LOCK_NOTICE_DELAY_MS);
  return new Promise((resolve) => {
    void navigator.locks.request('fish-ledger', () => {
      clearTimeout(timeout);
      resolve();
      return new Promise(() => {});
    });
  });
}

/** The database worker holds its files open, so they are erased on the next page load, before it starts. */
export function requestReset(reset: Reset): void {
  sessionStorage.setItem(PENDING_RESET_KEY, reset);
  location.reload();
}

export async function applyPendingReset(): Promise<Reset | null> {
  const reset = sessionStorage.getItem(PENDING_RESET_KEY) as Reset | null;
  if (reset === null) return null;
  await removeDatabaseFiles();
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(PHONE_KEY_PREFIX)) localStorage.removeItem(key);
  }
  sessionStorage.removeItem(PENDING_RESET_KEY);
  return reset;
}
