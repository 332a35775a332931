import type { Books } from '../../books/books';
import type { Command } from '../../books/context';
import { type DraftScreen, saveDraftScreens, type SheetDrafts, trimToLastDraft } from '../../books/drafts';

/** Typing causes at most one write in this time. */
const WRITE_DELAY_MS = 400;

const NO_SHEETS: SheetDrafts = { states: {}, drafts: {} };

/**
 * Holds each open form's unsaved input by route key, and copies it to the database in the background. `sheetKey` selects
 * the draft of one of the screen's sheets instead of the screen's own.
 */
export interface DraftStore {
  getDraft(routeKey: string, sheetKey?: string): object | undefined;
  /** Undefined deletes the draft. */
  setDraft(routeKey: string, draft: object | undefined, sheetKey?: string): void;
  getSheetState(routeKey: string, name: string): unknown;
  /** The states of a screen are stored only while one of its sheets has a draft. */
  setSheetState(routeKey: string, name: string, state: unknown): void;
  /** Follows the navigation stack. The draft of a screen that has left it is deleted. */
  setRoutes(routes: readonly DraftScreen['route'][]): void;
  /** Runs `command` and deletes the draft in one transaction. */
  submitDraft<Result>(routeKey: string, command: Command<[], Result>, sheetKey?: string): Promise<Result>;
  flushChanges(): void;
  cancelPendingWrite(): void;
  /** Returns a function that stops background writes, so that sheets which unmount with the app keep their drafts. */
  enableWrites(): () => void;
}

export function createDraftStore(books: Books, initialScreens: DraftScreen[]): DraftStore {
  const drafts = new Map(initialScreens.map(({ route, draft }) => [route.key, draft]));
  const sheets = new Map(initialScreens.map((screen) => [screen.route.key, screen.sheets]));
  let routes: readonly DraftScreen['route'][] = initialScreens.map(({ route }) => route);
  /** What the database will hold once the queued writes have run, or null after one has failed. */
  let storedJson: string | null = JSON.stringify(initialScreens);
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let areWritesEnabled = true;

  function getSheets(routeKey: string): SheetDrafts {
    return sheets.get(routeKey) ?? NO_SHEETS;
  }

  function buildScreen(route: DraftScreen['route']): DraftScreen {
    const hasSheetDraft = Object.values(getSheets(route.key).drafts).some((draft) => draft !== undefined);
    return { route, draft: drafts.get(route.key), sheets: hasSheetDraft ? getSheets(route.key) : undefined };
  }

  function listScreens(): DraftScreen[] {
    return trimToLastDraft(routes.map(buildScreen));
  }

  function cancelPendingWrite(): void {
    clearTimeout(timeout);
    timeout = undefined;
  }

  function flushChanges(): void {
    cancelPendingWrite();
    if (!areWritesEnabled) return;
    const screens = listScreens();
    const json = JSON.stringify(screens);
    if (json === storedJson) return;
    storedJson = json;
    // The form still holds its input, and Save reports a full disk.
    books.writeSilently(saveDraftScreens, screens).catch(() => (storedJson = null));
  }

  function scheduleWrite(): void {
    if (areWritesEnabled) timeout ??= setTimeout(flushChanges, WRITE_DELAY_MS);
  }

  function updateSheets(routeKey: string, changes: Partial<SheetDrafts>): void {
    const current = getSheets(routeKey);
    sheets.set(routeKey, {
      states: { ...current.states, ...changes.states },
      drafts: { ...current.drafts, ...changes.drafts },
    });
  }

  function getDraft(routeKey: string, sheetKey?: string): object | undefined {
    return sheetKey === undefined ? drafts.get(routeKey) : getSheets(routeKey).drafts[sheetKey];
  }

  function setDraft(routeKey: string, draft: object | undefined, sheetKey?: string): void {
    if (draft === getDraft(routeKey, sheetKey)) return;
    if (sheetKey === undefined) drafts.set(routeKey, draft);
    else updateSheets(routeKey, { drafts: { [sheetKey]: draft } });
    scheduleWrite();
  }

  return {
    getDraft,
    setDraft,
    getSheetState: (routeKey, name) => getSheets(routeKey).states[name],
    setSheetState(routeKey, name, state) {
      updateSheets(routeKey, { states: { [name]: state } });
      scheduleWrite();
    },
    setRoutes(newRoutes) {
      routes = newRoutes;
      for (const map of [drafts, sheets]) {
        for (const routeKey of map.keys()) if (!routes.some(({ key }) => key === routeKey)) map.delete(routeKey);
      }
      flushChanges();
    },
    async submitDraft(routeKey, command, sheetKey) {
      // Writes run in the order of their calls, so none that is queued after this one contains the draft.
      const draft = getDraft(routeKey, sheetKey);
      setDraft(routeKey, undefined, sheetKey);
      cancelPendingWrite();
      const screens = listScreens();
      storedJson = JSON.stringify(screens);
      try {
        return await books.write(async (tx) => {
          await saveDraftScreens(tx, screens);
          return command(tx);
        });
      } catch (error) {
        storedJson = null;
        setDraft(routeKey, draft, sheetKey);
        scheduleWrite();
        throw error;
      }
    },
    flushChanges,
    cancelPendingWrite,
    enableWrites() {
      areWritesEnabled = true;
      return () => {
        areWritesEnabled = false;
        cancelPendingWrite();
      };
    },
  };
}
