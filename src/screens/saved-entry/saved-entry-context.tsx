import { useIsFocused } from '@react-navigation/native';
import { createContext, type ReactNode, useContext, useReducer, useState } from 'react';
import type { WaitingBill } from '../../books/sales/waiting-bills';
import type { RecordedWaitingBill } from '../../books/sales/waiting-commands';
import type { Payment, Sale } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { BillLine } from '../../domain/waiting-bill';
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
  work: SavedWork | null;
  changeCount: number;
}

const NOTHING_SAVED: SavedState = { work: null, changeCount: 0 };

function replaceWork(state: SavedState, work: SavedWork | null): SavedState {
  return work === state.work ? state : { work, changeCount: state.changeCount + 1 };
}

const SavedEntryContext = createContext(NOTHING_SAVED);
const SetSavedEntryContext = createContext<SetSavedEntry | null>(null);

/** Carries the entry that a form has just saved to the screen that the form returns to. */
export function SavedEntryProvider({ children }: { children: ReactNode }): ReactNode {
  const [savedEntry, setSavedEntry] = useReducer(replaceWork, NOTHING_SAVED);
  return (
    <SetSavedEntryContext value={setSavedEntry}>
      <SavedEntryContext value={savedEntry}>{children}</SavedEntryContext>
    </SetSavedEntryContext>
  );
}

/** A hidden screen keeps the state that it last showed, so that the next confirmation reuses the views of the last. */
function useShownState(): SavedState {
  const state = useContext(SavedEntryContext);
  const isFocused = useIsFocused();
  const [shownState, setShownState] = useState(NOTHING_SAVED);
  if (isFocused && state !== shownState) setShownState(state);
  return isFocused ? state : shownState;
}

export function useSavedEntry(): SavedWork | null {
  return useShownState().work;
}

/** Returns a value that changes with each save, and undefined once the confirmation has gone. */
export function useSavedEntryKey(): string | undefined {
  const { work, changeCount } = useShownState();
  return work ? String(changeCount) : undefined;
}

export function useSetSavedEntry(): SetSavedEntry {
  return useRequiredContext(SetSavedEntryContext, 'SetSavedEntryContext');
}
