import type { Books } from '../../books/books';
import type { Command } from '../../books/context';
import { type DraftScreen, saveDraftScreens, trimToLastDraft } from '../../books/drafts';

/** Typing causes at most one write in this time. */
const WRITE_DELAY_MS = 400;

/** Holds each open form's unsaved input by route key, and copies it to the database in the background. */
export interface DraftStore {
  getDraft(routeKey: string): object | undefined;
  /** Undefined deletes the draft. */
  setDraft(routeKey: string, draft: object | undefined): void;
  /** Follows the navigation stack. The draft of a screen that has left it is deleted. */
  setRoutes(routes: readonly DraftScreen['route'][]): void;
  /** Runs `command` and deletes the draft in one transaction. */
  submitDraft<Result>(routeKey: string, command: Command<[], Result>): Promise<Result>;
  flushChanges(): void;
  cancelPendingWrite(): void;
}

export function createDraftStore(books: Books, initialScreens: DraftScreen[]): DraftStore {
  const drafts = new Map(initialScreens.map(({ route, draft }) => [route.key, draft]));
  let routes: readonly DraftScreen['route'][] = initialScreens.map(({ route }) => route);
  /** What the database will hold once the queued writes have run, or null after one has failed. */
  let storedJson: string | null = JSON.stringify(initialScreens);
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function listScreens(): DraftScreen[] {
    return trimToLastDraft(routes.map((route) => ({ route, draft: drafts.get(route.key) })));
  }

  function cancelPendingWrite(): void {
    clearTimeout(timeout);
    timeout = undefined;
  }

  function flushChanges(): void {
    cancelPendingWrite();
    const screens = listScreens();
    const json = JSON.stringify(screens);
    if (json === storedJson) return;
    storedJson = json;
    // The form still holds its input, and Save reports a full disk.
    books.writeSilently(saveDraftScreens, screens).catch(() => (storedJson = null));
  }

  function setDraft(routeKey: string, draft: object | undefined): void {
    if (draft === drafts.get(routeKey)) return;
    drafts.set(routeKey, draft);
    timeout ??= setTimeout(flushChanges, WRITE_DELAY_MS);
  }

  return {
    getDraft: (routeKey) => drafts.get(routeKey),
    setDraft,
    setRoutes(newRoutes) {
      routes = newRoutes;
      for (const routeKey of drafts.keys()) if (!routes.some(({ key }) => key === routeKey)) drafts.delete(routeKey);
      flushChanges();
    },
    async submitDraft(routeKey, command) {
      // Writes run in the order of their calls, so none that is queued after this one contains the draft.
      const draft = drafts.get(routeKey);
      drafts.delete(routeKey);
      const screens = listScreens();
      storedJson = JSON.stringify(screens);
      try {
        return await books.write(async (tx) => {
          await saveDraftScreens(tx, screens);
          return command(tx);
        });
      } catch (error) {
        storedJson = null;
        setDraft(routeKey, draft);
        throw error;
      }
    },
    flushChanges,
    cancelPendingWrite,
  };
}
