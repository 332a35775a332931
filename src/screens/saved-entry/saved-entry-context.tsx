import { createContext, type ReactNode, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import type { WaitingBill } from '../../books/sales/waiting-bills';
import type { RecordedWaitingBill } from '../../books/sales/waiting-commands';
import type { Payment, Sale } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { BillLine } from '../../domain/waiting-bill';
import { createEmitter } from '../../lib/emitter';
import type { Unsubscribe } from '../../ports/device';
import { useRequiredContext } from '../../ui/use-required-context';
import { useRouteKey } from '../../ui/use-route-state';
import { useAppNavigation } from '../routes';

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

interface SavedState {
  work: SavedWork;
  /** The screen that confirms it. */
  routeKey: string | undefined;
  /** Differs for each save. */
  key: string;
}

interface SavedEntryStore {
  getState: () => SavedState | null;
  setSavedEntry: (work: SavedWork | null, routeKey?: string) => void;
  subscribe: (listener: () => void) => Unsubscribe;
}

function createSavedEntryStore(): SavedEntryStore {
  const { subscribe, notifyListeners } = createEmitter();
  let state: SavedState | null = null;
  let saveCount = 0;
  return {
    getState: () => state,
    setSavedEntry(work, routeKey) {
      state = work && { work, routeKey, key: String(++saveCount) };
      notifyListeners();
    },
    subscribe,
  };
}

const SavedEntryContext = createContext<SavedEntryStore | null>(null);

/** Carries the entry that a form has just saved to the screen that the form returns to. */
export function SavedEntryProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createSavedEntryStore);
  return <SavedEntryContext value={store}>{children}</SavedEntryContext>;
}

function useSavedEntryStore(): SavedEntryStore {
  return useRequiredContext(SavedEntryContext, 'SavedEntryProvider');
}

function useSavedState(): SavedState | null {
  const { subscribe, getState } = useSavedEntryStore();
  const routeKey = useRouteKey();
  return useSyncExternalStore(subscribe, () => (getState()?.routeKey === routeKey ? getState() : null));
}

export function useSavedEntry(): SavedWork | null {
  return useSavedState()?.work ?? null;
}

/** Returns a value that changes with each save, and undefined once the confirmation has gone. */
export function useSavedEntryKey(): string | undefined {
  return useSavedState()?.key;
}

export function useSetSavedEntry(): SavedEntryStore['setSavedEntry'] {
  return useSavedEntryStore().setSavedEntry;
}

/** Clears the saved entry when the screen regains focus without a newer one. Clearing it on blur would delay the next form. */
export function useSavedEntryExpiry(): void {
  const { getState, setSavedEntry } = useSavedEntryStore();
  const navigation = useAppNavigation();
  const expiredStateRef = useRef<SavedState>(null);
  useEffect(() => navigation.addListener('blur', () => (expiredStateRef.current = getState())), [navigation, getState]);
  useEffect(
    () => navigation.addListener('focus', () => getState() === expiredStateRef.current && setSavedEntry(null)),
    [navigation, getState, setSavedEntry],
  );
}
