import { useRoute } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { Books } from '../../books/books';
import { useRequiredContext } from '../../ui/use-required-context';
import { useRouteKey, useRouteState } from '../../ui/use-route-state';
import type { DraftStore } from './draft-store';

export const DraftStoreContext = createContext<DraftStore | null>(null);

export interface Draft {
  /** `Books.write` that also deletes the draft. After a success, no draft is kept until the form has been clean. */
  write: Books['write'];
}

interface DraftWriter extends Draft {
  /** The draft that the store held when the form mounted. */
  restoredValue: object | undefined;
  /** Undefined stands for a clean form. */
  setValue: (value: object | undefined) => void;
  discardValue: () => void;
}

function createDraftWriter(store: DraftStore, routeKey: string, sheetKey?: string): DraftWriter {
  let isSubmitted = false;
  return {
    restoredValue: store.getDraft(routeKey, sheetKey),
    setValue(value) {
      if (value === undefined) isSubmitted = false;
      if (!isSubmitted) store.setDraft(routeKey, value, sheetKey);
    },
    discardValue() {
      store.setDraft(routeKey, undefined, sheetKey);
      store.flushChanges();
    },
    write(command, ...args) {
      isSubmitted = true;
      return store
        .submitDraft(routeKey, (tx) => command(tx, ...args), sheetKey)
        .catch((error: unknown) => {
          isSubmitted = false;
          throw error;
        });
    },
  };
}

function useDraftWriter(sheetKey?: string): DraftWriter {
  const store = useRequiredContext(DraftStoreContext, 'DraftStoreContext');
  const { key } = useRoute();
  const [writer] = useRouteState(() => createDraftWriter(store, key, sheetKey));
  return writer;
}

/** Returns the value that this screen last passed to `useDraft` before the process ended, for its initial state. */
export function useRestoredDraft<Value extends object>(): Value | undefined {
  return useDraftWriter().restoredValue as Value | undefined;
}

/**
 * Keeps `value`, which must be JSON, while `isDirty`. If the process ends, the next launch reopens the screen. Leaving
 * the screen deletes the draft. A screen of the stack can have one draft.
 */
export function useDraft(value: object, isDirty: boolean): Draft {
  const writer = useDraftWriter();
  useEffect(() => writer.setValue(isDirty ? value : undefined), [writer, value, isDirty]);
  return writer;
}

/** Returns undefined if none of `values` differs from its default. */
export function pickChangedValues(values: FieldValues, defaultValues: FieldValues = {}): FieldValues | undefined {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[name]),
  );
  return changedEntries.length === 0 ? undefined : Object.fromEntries(changedEntries);
}

function useFormWriter<Values extends FieldValues>(form: UseFormReturn<Values>, sheetKey?: string): DraftWriter {
  const writer = useDraftWriter(sheetKey);
  const { getValues, reset, subscribe } = form;
  useEffect(() => {
    if (writer.restoredValue) reset({ ...getValues(), ...writer.restoredValue }, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback: ({ values, defaultValues }) => writer.setValue(pickChangedValues(values, defaultValues)),
    });
  }, [getValues, reset, subscribe, writer]);
  return writer;
}

/**
 * `useDraft` and `useRestoredDraft` for a form, without a render. Only changed fields are kept, so a date that was left
 * at today is today's date when it comes back.
 */
export function useFormDraft<Values extends FieldValues>(form: UseFormReturn<Values>): Draft {
  return useFormWriter(form);
}

/**
 * `useFormDraft` for a sheet. Closing the sheet deletes the draft. `draftKey` identifies the sheet and its subject within
 * the screen, because a sheet that `useSheetState` does not reopen gets its input when it is next opened.
 */
export function useSheetDraft<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  draftKey: string,
): Draft & { isRestored: boolean } {
  const writer = useFormWriter(form, draftKey);
  useEffect(() => writer.discardValue, [writer]);
  return { write: writer.write, isRestored: writer.restoredValue !== undefined };
}

/**
 * `useState` for the JSON value that opens a sheet, which starts as `closedState`. If the process ends while the sheet has
 * a draft, the next launch starts with that value. `name` must be unique within the screen. Outside the owner's
 * navigator nothing is kept.
 */
export function useSheetState<State>(name: string, closedState: State): [State, (state: State) => void] {
  const store = useContext(DraftStoreContext);
  const routeKey = useRouteKey() ?? '';
  const [state, setState] = useRouteState(() => (store?.getSheetState(routeKey, name) ?? closedState) as State);
  useEffect(() => {
    if (!store || state === closedState) return;
    store.setSheetState(routeKey, name, state);
    return () => store.setSheetState(routeKey, name, undefined);
  }, [store, routeKey, name, state, closedState]);
  return [state, setState];
}
