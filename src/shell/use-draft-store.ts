import { useEffect, useLayoutEffect, useState } from 'react';
import { type DraftScreen, listDraftScreens } from '../books/drafts';
import { createDraftStore, type DraftStore } from '../screens/common/draft-store';
import { useBooks, usePorts } from '../screens/common/services';

interface LoadedDrafts {
  store: DraftStore;
  /** The stack that was open when the process ended. It is empty if no form had unsaved input. */
  routes: DraftScreen['route'][];
}

/** Loads the drafts once, and writes them when the app leaves the foreground. Returns null until they are loaded. */
export function useDraftStore(): LoadedDrafts | null {
  const books = useBooks();
  const { lifecycle } = usePorts();
  const [drafts, setDrafts] = useState<LoadedDrafts | null>(null);
  const store = drafts?.store;

  useEffect(() => {
    void books
      .read(listDraftScreens)
      // An unreadable draft must not keep the owner out of the books.
      .catch(() => [])
      .then((screens) =>
        setDrafts({ store: createDraftStore(books, screens), routes: screens.map(({ route }) => route) }),
      );
  }, [books]);
  useEffect(() => lifecycle.subscribe((state) => state === 'background' && store?.flushChanges()), [lifecycle, store]);
  // A layout effect is cleaned up before the effects in which sheets delete their drafts.
  useLayoutEffect(() => store?.enableWrites(), [store]);

  return drafts;
}
