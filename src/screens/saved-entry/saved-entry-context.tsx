import { createContext, type ReactNode, useContext, useState } from 'react';
import type { Payment, Sale } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { useRequiredContext } from '../../ui/use-required-context';

export interface SavedEntry {
  entries: [Sale] | [Payment] | [Sale, Payment];
  customerName: string;
  balance: Money;
}

type SetSavedEntry = (savedEntry: SavedEntry | null) => void;

const SavedEntryContext = createContext<SavedEntry | null>(null);
const SetSavedEntryContext = createContext<SetSavedEntry | null>(null);

/** Carries the entry that a form has just saved to the screen that the form returns to. */
export function SavedEntryProvider({ children }: { children: ReactNode }): ReactNode {
  const [savedEntry, setSavedEntry] = useState<SavedEntry | null>(null);
  return (
    <SetSavedEntryContext value={setSavedEntry}>
      <SavedEntryContext value={savedEntry}>{children}</SavedEntryContext>
    </SetSavedEntryContext>
  );
}

export function useSavedEntry(): SavedEntry | null {
  return useContext(SavedEntryContext);
}

export function useSetSavedEntry(): SetSavedEntry {
  return useRequiredContext(SetSavedEntryContext, 'SetSavedEntryContext');
}
