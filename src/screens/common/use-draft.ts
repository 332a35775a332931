import { useRoute } from '@react-navigation/native';
import { createContext, useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { Books } from '../../books/books';
import { useRequiredContext } from '../../ui/use-required-context';
import type { DraftStore } from './draft-store';

export const DraftStoreContext = createContext<DraftStore | null>(null);

export interface Draft {
  /** `Books.write` that also deletes the draft. After a success, no draft is kept until the form has been clean. */
  write: Books['write'];
}

interface DraftWriter extends Draft {
  /** Undefined stands for a clean form. */
  setValue: (value: object | undefined) => void;
}

function createDraftWriter(store: DraftStore, routeKey: string): DraftWriter {
  let isSubmitted = false;
  return {
    setValue(value) {
      if (value === undefined) isSubmitted = false;
      if (!isSubmitted) store.setDraft(routeKey, value);
    },
    write(command, ...args) {
      isSubmitted = true;
      return store
        .submitDraft(routeKey, (tx) => command(tx, ...args))
        .catch((error: unknown) => {
          isSubmitted = false;
          throw error;
        });
    },
  };
}

function useDraftWriter(): DraftWriter {
  const store = useRequiredContext(DraftStoreContext, 'DraftStoreContext');
  const { key } = useRoute();
  const [writer] = useState(() => createDraftWriter(store, key));
  return writer;
}

/** Returns the value that this screen last passed to `useDraft` before the process ended, for its initial state. */
export function useRestoredDraft<Value extends object>(): Value | undefined {
  const store = useRequiredContext(DraftStoreContext, 'DraftStoreContext');
  const { key } = useRoute();
  const [draft] = useState(() => store.getDraft(key));
  return draft as Value | undefined;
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

function pickChangedValues(values: FieldValues, defaultValues: FieldValues = {}): FieldValues | undefined {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(defaultValues[name]),
  );
  return changedEntries.length === 0 ? undefined : Object.fromEntries(changedEntries);
}

/**
 * `useDraft` and `useRestoredDraft` for a form, without a render. Only changed fields are kept, so a date that was left
 * at today is today's date when it comes back.
 */
export function useFormDraft<Values extends FieldValues>(form: UseFormReturn<Values>): Draft {
  const writer = useDraftWriter();
  const restoredValues = useRestoredDraft<Partial<Values>>();
  const { getValues, reset, subscribe } = form;
  useEffect(() => {
    if (restoredValues) reset({ ...getValues(), ...restoredValues }, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback: ({ values, defaultValues }) => writer.setValue(pickChangedValues(values, defaultValues)),
    });
  }, [getValues, reset, subscribe, writer, restoredValues]);
  return writer;
}
