import { isCashAccount } from '../../domain/cash-sale';
import { parseReason } from '../../domain/strings';
import { markAccountsChanged, type Transaction } from '../context';
import { recordAudit } from '../record-audit';
import { insertRows } from '../sql/insert-rows';
import { mergeRows } from '../sql/references';
import type { Customer } from '../tables';
import { getCustomer } from './customer-store';

export interface MergeRequest {
  keptId: number;
  mergedId: number;
  reason: string;
}

/** The kept customer takes these from the merged one where its own are blank. */
const FILLED_COLUMNS = ['phone', 'area', 'address', 'taxNumber', 'creditLimit', 'language', 'channel'] as const;

/** A promise stays stored after it is paid, so the one for the later date is the one that can still be open. */
function selectLaterPromise(kept: Customer, merged: Customer): Partial<Customer> {
  const { promisedDate, promisedAmount, promisedAfterEntryId } =
    (merged.promisedDate ?? '') > (kept.promisedDate ?? '') ? merged : kept;
  return { promisedDate, promisedAmount, promisedAfterEntryId };
}

function combineDetails(kept: Customer, merged: Customer): Partial<Customer> {
  const notes = [...new Set([kept.notes, merged.notes])].filter((note) => note !== null);
  return {
    ...Object.fromEntries(FILLED_COLUMNS.map((column) => [column, kept[column] ?? merged[column]])),
    ...selectLaterPromise(kept, merged),
    notes: notes.length === 0 ? null : notes.join('\n'),
    crateCount: kept.crateCount + merged.crateCount,
    archivedAt: merged.archivedAt === null ? null : kept.archivedAt,
  };
}

async function prepareImportLinks({ driver }: Transaction, { keptId, mergedId }: MergeRequest): Promise<void> {
  await driver.query(
    `DELETE FROM importedParty WHERE customerId = ?
       AND (partyKey, importId) IN (SELECT partyKey, importId FROM importedParty WHERE customerId = ?)`,
    [mergedId, keptId],
  );
  // Otherwise undoing that import would blank fields that the kept customer had before it.
  await driver.query('UPDATE importedParty SET filledFields = NULL WHERE customerId = ?', [mergedId]);
}

/**
 * Moves everything of one customer to another, and deletes the first, whose name stays as an alias. No entry changes in
 * amount or date, so closed days and open disputes do not block it.
 */
export async function mergeCustomers(tx: Transaction, request: MergeRequest): Promise<void> {
  const { keptId, mergedId } = request;
  if (keptId === mergedId || isCashAccount(keptId) || isCashAccount(mergedId)) {
    throw new Error(`keptId ${keptId} and mergedId ${mergedId} must be two different customers`);
  }
  const reason = parseReason(request.reason);
  const kept = await getCustomer(tx, keptId);
  const merged = await getCustomer(tx, mergedId);
  const details = combineDetails(kept, merged);

  await prepareImportLinks(tx, request);
  await mergeRows(tx, 'customer', request);
  await insertRows(tx, 'mergedCustomer', [
    { id: mergedId, customerId: keptId, name: merged.name, phone: merged.phone },
  ]);
  await tx.db.updateTable('customer').set(details).where('id', '=', keptId).execute();
  tx.changedAccounts.delete(mergedId);
  markAccountsChanged(tx, [{ customerId: keptId }]);

  const mergedValues = { mergedName: `${merged.name} #${merged.customerNumber}`, mergedBalance: merged.balance };
  const after = { ...kept, ...details, ...mergedValues };
  await recordAudit(tx, { entity: 'customer', entityId: keptId, action: 'merge', before: kept, after, reason });
}
