import type { ReadContext, Transaction } from '../context';
import { defineDeviceSetting } from '../device-settings';
import type { CollectionRound } from '../market-tables';

/** The input of a saved round is kept too, so that it can be corrected after an undo. */
const MAX_DRAFT_COUNT = 12;

/** The most recently changed comes first. */
const ROUND_DRAFTS = defineDeviceSetting<{ key: string; draft: object }[]>('roundDrafts', []);

/** After a restore, another round can have the same id. */
function getDraftKey({ id, createdAt }: CollectionRound): string {
  return `${id} ${createdAt}`;
}

/** Unlike the draft of a form, this outlives its screen: a sheet is often interrupted by a sale. */
export async function saveRoundDraft(tx: Transaction, round: CollectionRound, draft: object): Promise<void> {
  const key = getDraftKey(round);
  const others = (await ROUND_DRAFTS.getValue(tx)).filter((stored) => stored.key !== key);
  await ROUND_DRAFTS.setValue(tx, [{ key, draft }, ...others].slice(0, MAX_DRAFT_COUNT));
}

export async function findRoundDraft(context: ReadContext, round: CollectionRound): Promise<object | null> {
  return (await ROUND_DRAFTS.getValue(context)).find(({ key }) => key === getDraftKey(round))?.draft ?? null;
}
