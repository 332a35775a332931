import type { ReadContext, Transaction } from './context';
import { defineDeviceSetting } from './device-settings';

export interface SheetDrafts {
  /** What the screen needs to open its sheets again, by the name given to `useSheetState`. */
  states: Record<string, unknown>;
  /** Unsaved input, by the key given to `useSheetDraft`. */
  drafts: Record<string, object | undefined>;
}

/** A screen of the navigation stack, with the unsaved input of its form and its sheets if there is any. */
export interface DraftScreen {
  route: { key: string; name: string; params?: object };
  draft?: object;
  sheets?: SheetDrafts;
}

/** Increase it in a release that changes the shape of a draft or a route, so that older drafts are not read. */
const DRAFT_FORMAT_VERSION = 1;

const DRAFTS = defineDeviceSetting('drafts', { version: DRAFT_FORMAT_VERSION, screens: [] as DraftScreen[] });

export function saveDraftScreens(tx: Transaction, screens: DraftScreen[]): Promise<void> {
  return DRAFTS.setValue(tx, { version: DRAFT_FORMAT_VERSION, screens });
}

async function hasDeletedCustomer({ driver }: ReadContext, values: object = {}): Promise<boolean> {
  if (!('customerId' in values) || typeof values.customerId !== 'number') return false;
  return (await driver.query('SELECT 1 FROM customer WHERE id = ?', [values.customerId])).length === 0;
}

/** Returns `screens` up to the last one that has a draft, or a sheet with one. */
export function trimToLastDraft(screens: DraftScreen[]): DraftScreen[] {
  return screens.slice(0, screens.findLastIndex(({ draft, sheets }) => (draft ?? sheets) !== undefined) + 1);
}

/** Returns the stack to reopen. It omits a screen whose parameters or draft have the `customerId` of no customer. */
export async function listDraftScreens(context: ReadContext): Promise<DraftScreen[]> {
  const { version, screens } = await DRAFTS.getValue(context);
  if (version !== DRAFT_FORMAT_VERSION) return [];
  const validScreens: DraftScreen[] = [];
  for (const screen of screens) {
    const isOrphaned =
      (await hasDeletedCustomer(context, screen.route.params)) || (await hasDeletedCustomer(context, screen.draft));
    if (!isOrphaned) validScreens.push(screen);
  }
  return trimToLastDraft(validScreens);
}
