export const PAID_NOW_STEPS = [
  `ALTER TABLE entry ADD COLUMN paidWithSaleId INTEGER REFERENCES entry
    CHECK (paidWithSaleId IS NULL OR kind = 'payment')`,
  // Version 1 inserted a "Paid now" payment right after its sale, in one transaction and so with one timestamp.
  `UPDATE entry SET paidWithSaleId = id - 1
   WHERE kind = 'payment' AND importId IS NULL AND EXISTS (
     SELECT 1 FROM entry sale
     WHERE sale.id = entry.id - 1 AND sale.kind = 'sale' AND sale.importId IS NULL AND sale.createdAt = entry.createdAt)`,
  `CREATE UNIQUE INDEX entry_paid_with_sale ON entry (paidWithSaleId) WHERE paidWithSaleId IS NOT NULL`,
];
