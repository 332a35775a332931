import type { DisputeSummary } from '../../domain/entry';
import type { ReadContext } from '../context';
import { attachEntrySummaries, type EntrySummary } from '../entries/entry-summary';
import { buildPage, type Page, PAGE_SIZE } from '../page';
import { queryOneRow } from '../sql/query-rows';
import type { Dispute } from '../tables';

export type DisputeDetails = Dispute & DisputeSummary;
export type DisputeListItem = DisputeDetails & { entry: EntrySummary };
export type DisputeFilter = 'open' | 'decided';

const SELECT_DISPUTES = `
  SELECT *, (SELECT amount FROM entry WHERE id = adjustmentId AND voidReason IS NULL) AS adjustmentAmount
  FROM dispute`;

const FILTER_CLAUSES: Record<DisputeFilter, string> = {
  open: 'INDEXED BY dispute_open WHERE closedOn IS NULL',
  decided: 'WHERE closedOn IS NOT NULL',
};

export function listEntryDisputes({ driver }: ReadContext, entryId: number): Promise<DisputeDetails[]> {
  return driver.query(`${SELECT_DISPUTES} WHERE entryId = ? ORDER BY id DESC`, [entryId]);
}

/** Returns one page, newest first. The cursor is a dispute id. */
export async function getDisputePage(
  context: ReadContext,
  filter: DisputeFilter,
  cursor: number | null = null,
): Promise<Page<DisputeListItem, number>> {
  const disputes = await context.driver.query<DisputeDetails>(
    `${SELECT_DISPUTES} ${FILTER_CLAUSES[filter]} AND id < ? ORDER BY id DESC LIMIT ${PAGE_SIZE}`,
    [cursor ?? Number.MAX_SAFE_INTEGER],
  );
  return buildPage(await attachEntrySummaries(context, disputes), (dispute) => dispute.id);
}

export async function countOpenDisputes(context: ReadContext): Promise<number> {
  const statement = `SELECT count(*) AS disputeCount FROM dispute ${FILTER_CLAUSES.open}`;
  return (await queryOneRow<{ disputeCount: number }>(context, statement)).disputeCount;
}
