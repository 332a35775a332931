import type { Money } from '../../domain/money';
import { listOpenRounds, type RoundTally } from '../collect/round-queries';
import { listWorklist, type WorklistRow } from '../collect/worklist';
import type { ReadContext } from '../context';
import { getTradeTotals } from '../entries/trade-totals';
import { readAll } from '../read-all';

export interface CollectOverview {
  rows: WorklistRow[];
  /** The same figure as on Home. */
  collectedToday: Money;
  openRounds: RoundTally[];
}

export async function getCollectOverview(context: ReadContext): Promise<CollectOverview> {
  const [{ collections }, openRounds, rows] = await readAll([
    getTradeTotals(context, { from: context.today, to: context.today }),
    listOpenRounds(context),
    listWorklist(context),
  ]);
  return { rows, collectedToday: collections, openRounds };
}
