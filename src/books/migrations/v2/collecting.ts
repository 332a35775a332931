export const COLLECTING_STEPS = [
  'ALTER TABLE customer ADD COLUMN promisedAmount INTEGER CHECK (promisedAmount >= 0)',
  'ALTER TABLE customer ADD COLUMN promisedAfterEntryId INTEGER',
  // Version 1 counted a promise as kept by any payment on or after its date. Such a promise gets no amount.
  `UPDATE customer SET
     promisedAfterEntryId = (SELECT max(id) FROM entry),
     promisedAmount = (
       SELECT sum(openAmount) FROM entry WHERE customerId = customer.id AND openAmount <> 0 AND dueDate <= promisedDate)
   WHERE promisedDate >= oldestDueDate AND NOT EXISTS (
     SELECT 1 FROM entry WHERE customerId = customer.id AND date >= promisedDate
       AND kind = 'payment' AND voidReason IS NULL AND chequeStatus IS NOT 'bounced')`,

  'ALTER TABLE entry ADD COLUMN returnedLineIndex INTEGER',
  // Version 1 stored only the item, and credited the weight at its line's rate.
  `UPDATE entry SET returnedLineIndex = (
     SELECT ifnull(min(lineIndex) FILTER (WHERE (rate * returnedThousandths + 500) / 1000 = -entry.amount), min(lineIndex))
     FROM saleLine WHERE saleId = entry.parentId AND itemId = entry.returnedItemId)
   WHERE parentId IS NOT NULL AND returnedItemId IS NOT NULL`,
];
