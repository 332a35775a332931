import type { IsoDate } from '../../domain/date';
import { type Entry, isCheque, isVoid } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { Thousandths, Unit } from '../../domain/quantity';
import type { SaleLine } from '../../domain/sale-total';
import { type AuditRecord, listAuditRecords } from '../audit/audit-records';
import type { ReadContext } from '../context';
import { type DisputeDetails, listEntryDisputes } from '../disputes/dispute-queries';
import { getEntry } from '../entries/entry-queries';
import { attachEntrySummaries, type EntrySummary, listEntrySummaries } from '../entries/entry-summary';
import { getAuditEntity } from '../entries/entry-writes';
import { listSaleLines } from '../sales/sale-lines';

export interface AllocationDetails {
  id: number;
  amount: Money;
  /** The date on which a bounce ended the allocation. */
  endDate: IsoDate | null;
  /** The other side of the allocation. */
  entry: EntrySummary;
}

interface ReturnedItem {
  name: string;
  unit: Unit;
  quantityThousandths: Thousandths;
}

export interface EntryDetails {
  entry: Entry & EntrySummary;
  lines: SaleLine[];
  returnedItem: ReturnedItem | null;
  allocations: AllocationDetails[];
  /** The parent, the children (void ones too), and the other presentations of a cheque. */
  linkedEntries: EntrySummary[];
  isPresentedAgain: boolean;
  disputes: DisputeDetails[];
  /** Newest first, with that of its tied entries and disputes. */
  history: AuditRecord[];
}

// The allocation between an entry and its own bounce or reversal only cancels the two, so it is excluded.
const ALLOCATIONS = `
  SELECT id, amount, endDate, iif(debitId = ?, creditId, debitId) AS entryId
  FROM allocation WHERE (debitId = ? OR creditId = ?)
    AND NOT EXISTS (SELECT 1 FROM entry WHERE id IN (debitId, creditId) AND kind IN ('bounce', 'reversal'))
  ORDER BY startDate, id`;

const RETURNED_ITEM = `
  SELECT name, unit, returnedThousandths AS quantityThousandths
  FROM entry JOIN item ON item.id = returnedItemId WHERE entry.id = ?`;

const TIED_ENTRY_CLAUSES = `
  WHERE entry.id IN (
    SELECT parentId FROM entry WHERE id = ?
    UNION ALL SELECT presentedFromId FROM entry WHERE id = ?
    UNION ALL SELECT id FROM entry WHERE parentId = ?)
  ORDER BY entry.id`;

const HISTORY_CLAUSES = `
  WHERE id IN (
    SELECT id FROM audit WHERE entity = ? AND entityId = ?
    UNION ALL SELECT id FROM audit WHERE entity = 'adjustment' AND entityId IN (SELECT id FROM entry WHERE parentId = ?)
    UNION ALL SELECT id FROM audit WHERE entity = 'dispute' AND entityId IN (SELECT id FROM dispute WHERE entryId = ?))
  ORDER BY id DESC`;

async function listAllocations(context: ReadContext, entryId: number): Promise<AllocationDetails[]> {
  type Row = Omit<AllocationDetails, 'entry'> & { entryId: number };
  return attachEntrySummaries(context, await context.driver.query<Row>(ALLOCATIONS, [entryId, entryId, entryId]));
}

export async function getEntryDetails(context: ReadContext, entryId: number): Promise<EntryDetails> {
  const entry = await getEntry(context, entryId);
  const [summary] = await listEntrySummaries(context, 'WHERE entry.id = ?', [entryId]);
  const [returnedItem = null] =
    entry.kind === 'return' ? await context.driver.query<ReturnedItem>(RETURNED_ITEM, [entryId]) : [];
  const tiedEntries = await listEntrySummaries(context, TIED_ENTRY_CLAUSES, [entryId, entryId, entryId]);
  const presentations = isCheque(entry)
    ? await listEntrySummaries(context, 'WHERE entry.presentedFromId = ?', [entryId])
    : [];
  return {
    entry: Object.assign(entry, summary),
    lines: entry.kind === 'sale' ? await listSaleLines(context, entryId) : [],
    returnedItem,
    allocations: await listAllocations(context, entryId),
    linkedEntries: [...tiedEntries, ...presentations],
    isPresentedAgain: presentations.some((payment) => !isVoid(payment)),
    disputes: await listEntryDisputes(context, entryId),
    history: await listAuditRecords(context, HISTORY_CLAUSES, [getAuditEntity(entry.kind), entryId, entryId, entryId]),
  };
}
