import { CASH_ACCOUNT_ID } from '../../domain/cash-sale';
import { areDayTotalsEqual, calculateCashDifference } from '../../domain/day-close';
import { getDayTotals } from '../closing/day-totals';
import type { ReadContext } from '../context';
import { CRATE_RECOUNT } from '../entries/crate-counts';
import { queryOneRow } from '../sql/query-rows';
import type { DayClose } from '../tables';

/** Each query selects the rows that break one invariant. */
const VIOLATION_QUERIES = {
  databaseFile: `SELECT 1 FROM pragma_quick_check WHERE quick_check <> 'ok'`,

  references: `SELECT 1 FROM pragma_foreign_key_check`,

  customers: `
    SELECT 1 FROM customer
    WHERE (customerNumber IS NULL) <> (id = ${CASH_ACCOUNT_ID}) OR id IN (SELECT id FROM mergedCustomer)
      OR (SELECT count(*) FROM entry WHERE customerId = customer.id AND kind = 'opening' AND voidReason IS NULL)
        > 1 + (SELECT count(*) FROM mergedCustomer WHERE customerId = customer.id)`,

  saleTotals: `
    SELECT 1 FROM entry
    WHERE kind = 'sale' AND subtotal IS NOT (SELECT sum(amount) FROM saleLine WHERE saleId = entry.id)`,

  balances: `
    SELECT 1 FROM customer LEFT JOIN (
      SELECT customerId, sum(amount) AS total, min(dueDate) FILTER (WHERE openAmount > 0) AS dueDate
      FROM entry NOT INDEXED WHERE voidReason IS NULL GROUP BY customerId) ON customerId = customer.id
    WHERE balance <> ifnull(total, 0) OR oldestDueDate IS NOT dueDate`,

  openAmounts: `
    SELECT 1 FROM entry WHERE (abs(openAmount), settledOn) IS NOT (
      SELECT iif(entry.voidReason IS NULL, abs(entry.amount), 0) - ifnull(sum(allocation.amount), 0),
        iif(entry.openAmount = 0, max(startDate), NULL)
      FROM allocation WHERE (debitId = entry.id OR creditId = entry.id) AND endDate IS NULL)`,

  allocations: `
    SELECT 1 FROM allocation
    JOIN entry credit ON credit.id = creditId JOIN entry debit ON debit.id = debitId
    WHERE credit.amount > 0 OR debit.amount < 0 OR credit.customerId <> debit.customerId
      OR startDate < max(credit.date, debit.date) OR coalesce(credit.voidReason, debit.voidReason) IS NOT NULL`,

  // Without an ended allocation, an entry's allocated sum only grows with time, and openAmounts covers its peak.
  overAllocation: `
    WITH side AS (
      SELECT debitId AS entryId, amount, startDate, endDate FROM allocation
      WHERE debitId IN (SELECT debitId FROM allocation WHERE endDate IS NOT NULL)
      UNION ALL SELECT creditId, amount, startDate, endDate FROM allocation
      WHERE creditId IN (SELECT creditId FROM allocation WHERE endDate IS NOT NULL)),
    delta AS (
      SELECT entryId, startDate AS date, amount FROM side
      UNION ALL SELECT entryId, endDate, -amount FROM side WHERE endDate IS NOT NULL)
    SELECT DISTINCT entryId FROM (
      SELECT entryId, sum(sum(amount)) OVER (PARTITION BY entryId ORDER BY date) AS allocated
      FROM delta GROUP BY entryId, date)
    WHERE allocated > (SELECT abs(amount) FROM entry WHERE id = entryId)`,

  unappliedCredit: `
    SELECT 1 FROM entry WHERE openAmount <> 0 GROUP BY customerId HAVING min(openAmount) < 0 AND max(openAmount) > 0`,

  tiedEntries: `
    SELECT 1 FROM entry child JOIN entry parent ON parent.id = child.parentId
    WHERE child.parentId IS NOT NULL AND child.voidReason IS NULL GROUP BY child.parentId
    HAVING parent.voidReason IS NOT NULL OR max(child.customerId <> parent.customerId)
      OR (parent.kind = 'sale' AND sum(max(-child.amount, 0)) > parent.amount)`,

  paidNowLinks: `
    SELECT 1 FROM entry payment JOIN entry sale ON sale.id = payment.paidWithSaleId
    WHERE payment.paidWithSaleId IS NOT NULL AND sale.kind <> 'sale'`,

  cashSales: `SELECT 1 FROM entry WHERE customerId = ${CASH_ACCOUNT_ID} AND openAmount <> 0`,

  waitingBills: `
    SELECT 1 FROM waitingBill WHERE dropReason IS NULL AND iif(saleId IS NULL,
      NOT EXISTS (SELECT 1 FROM waitingLine WHERE waitingBillId = waitingBill.id AND amount IS NULL),
      NOT EXISTS (SELECT 1 FROM entry WHERE id = saleId AND kind = 'sale'))`,

  crateCounts: `SELECT 1 FROM customer WHERE crateCount <> ${CRATE_RECOUNT}`,

  // A round's stops are numbered without a gap, and only a saved round has standing records.
  rounds: `
    SELECT 1 FROM collectionRound
    WHERE (SELECT count(*) IS NOT max(stopNumber) FROM roundStop WHERE roundId = collectionRound.id)
      OR (handedCash IS NULL AND EXISTS (
        SELECT 1 FROM entry WHERE roundId = collectionRound.id AND voidReason IS NULL
        UNION ALL SELECT 1 FROM expense WHERE roundId = collectionRound.id AND voidReason IS NULL
        UNION ALL SELECT 1 FROM crateMove WHERE roundId = collectionRound.id AND voidReason IS NULL))`,

  openedMessages: `
    SELECT 1 FROM openedMessage JOIN entry ON entry.id = entryId WHERE entry.kind NOT IN ('sale', 'payment')`,

  chequeStatuses: `
    SELECT 1 FROM entry cheque WHERE chequeStatus IS NOT NULL AND voidReason IS NULL
      AND (chequeStatus = 'bounced') <> (
        SELECT count(*) FROM entry WHERE parentId = cheque.id AND kind = 'bounce' AND voidReason IS NULL)`,

  bankMatches: `
    SELECT 1 FROM bankMatch JOIN entry ON entry.id = paymentId WHERE confirmedOn IS NULL AND chequeStatus IS NOT 'bounced'`,

  auditTrail: `
    SELECT 1 FROM entry WHERE importId IS NULL AND NOT EXISTS (
      SELECT 1 FROM audit WHERE entity = iif(kind IN ('sale', 'payment'), kind, 'adjustment') AND entityId = entry.id)`,
};

export type CheckName = keyof typeof VIOLATION_QUERIES | 'closedDays';

export const CHECK_NAMES = [...Object.keys(VIOLATION_QUERIES), 'closedDays'] as readonly CheckName[];

export interface CheckFailure {
  check: CheckName;
  rowCount: number;
}

async function countChangedCloses(context: ReadContext): Promise<number> {
  const closes = await context.driver.query<DayClose>('SELECT * FROM dayClose WHERE reopenedAt IS NULL');
  let changedCount = 0;
  for (const close of closes) {
    const isDifferenceCorrect = close.difference === calculateCashDifference(close, close.countedCash);
    if (!isDifferenceCorrect || !areDayTotalsEqual(close, await getDayTotals(context, close.date))) changedCount++;
  }
  return changedCount;
}

/** Each check is self-contained, so other reads and writes can run between two of them. */
export async function countViolations(context: ReadContext, check: CheckName): Promise<number> {
  if (check === 'closedDays') return countChangedCloses(context);
  const row = await queryOneRow<{ rowCount: number }>(
    context,
    `SELECT count(*) AS rowCount FROM (${VIOLATION_QUERIES[check]})`,
  );
  return row.rowCount;
}

/** Recounts every stored figure from the entries. Returns an empty array when the books are consistent. */
export async function checkBooks(
  context: ReadContext,
  onProgress?: (fraction: number) => void,
): Promise<CheckFailure[]> {
  const failures: CheckFailure[] = [];
  for (const [index, check] of CHECK_NAMES.entries()) {
    const rowCount = await countViolations(context, check);
    if (rowCount > 0) failures.push({ check, rowCount });
    onProgress?.((index + 1) / CHECK_NAMES.length);
  }
  return failures;
}
