import type { ReadContext, Transaction } from '../context';
import { defineDeviceSetting } from '../device-settings';
import type { CollectionRound } from '../market-tables';
import { listOpenRounds } from './round-queries';

const ROUND_DRAFTS = defineDeviceSetting<{ key: string; draft: object }[]>('roundDrafts', []);

/** After a restore, another round can have the same id. */
function getDraftKey({ id, createdAt }: CollectionRound): string {
  return `${id} ${createdAt}`;
}

/** Unlike the draft of a form, this is kept while its round is open: a sheet is often interrupted by a sale. */
export async function saveRoundDraft(tx: Transaction, round: CollectionRound, draft: object): Promise<void> {
  const key = getDraftKey(round);
  const openKeys = new Set((await listOpenRounds(tx)).map(getDraftKey));
  const others = (await ROUND_DRAFTS.getValue(tx)).filter((stored) => stored.key !== key && openKeys.has(stored.key));
  await ROUND_DRAFTS.setValue(tx, [{ key, draft }, ...others]);
}

export async function findRoundDraft(context: ReadContext, round: CollectionRound): Promise<object | null> {
  return (await ROUND_DRAFTS.getValue(context)).find(({ key }) => key === getDraftKey(round))?.draft ?? null;
}
