import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactNode, useState, useSyncExternalStore } from 'react';
import type { WaitingBill } from '../../books/sales/waiting-bills';
import type { RecordedWaitingBill } from '../../books/sales/waiting-commands';
import type { Payment, Sale } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { BillLine } from '../../domain/waiting-bill';
import type { Unsubscribe } from '../../ports/device';
import { useRequiredContext } from '../../ui/use-required-context';

export interface SavedEntry {
  entries: [Sale] | [Payment] | [Sale, Payment];
  customerName: string;
  balance: Money;
  /** Of a sale. */
  lines?: BillLine[];
}

/** Waiting bills that were given rates, and the sales that some of them became. */
export interface PricedBills {
  sales: Sale[];
  previousBills: WaitingBill[];
}

export type SavedWork = SavedEntry | RecordedWaitingBill | PricedBills;

type SetSavedEntry = (savedEntry: SavedWork | null) => void;

interface SavedState {
  work: SavedWork;
  /** Differs for each save. */
  key: string;
}

interface SavedEntryStore {
  getState: () => SavedState | null;
  setSavedEntry: SetSavedEntry;
  subscribe: (listener: () => void) => Unsubscribe;
}

function createSavedEntryStore(): SavedEntryStore {
  const listeners = new Set<() => void>();
  let state: SavedState | null = null;
  let saveCount = 0;
  return {
    getState: () => state,
    setSavedEntry(work) {
      state = work && { work, key: String(++saveCount) };
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const SavedEntryContext = createContext<SavedEntryStore | null>(null);

/** Carries the entry that a form has just saved to the screen that the form returns to. */
export function SavedEntryProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createSavedEntryStore);
  return <SavedEntryContext value={store}>{children}</SavedEntryContext>;
}

const subscribeToNothing = (): Unsubscribe => () => {};

/** A hidden screen does not render for a change. It reads the state again when it regains focus. */
function useSavedState(): SavedState | null {
  const { subscribe, getState } = useRequiredContext(SavedEntryContext, 'SavedEntryProvider');
  const isFocused = useIsFocused();
  const state = useSyncExternalStore(isFocused ? subscribe : subscribeToNothing, getState);
  const [shownState, setShownState] = useState<SavedState | null>(null);
  if (isFocused && state !== shownState) setShownState(state);
  return isFocused ? state : shownState;
}

export function useSavedEntry(): SavedWork | null {
  return useSavedState()?.work ?? null;
}

/** Returns a value that changes with each save, and undefined once the confirmation has gone. */
export function useSavedEntryKey(): string | undefined {
  return useSavedState()?.key;
}

export function useSetSavedEntry(): SetSavedEntry {
  return useRequiredContext(SavedEntryContext, 'SavedEntryProvider').setSavedEntry;
}
