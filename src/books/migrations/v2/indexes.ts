export const INDEX_STEPS = [
  // With `id` in the key, one seek finds a day's first or last bill.
  'DROP INDEX entry_date',
  'CREATE INDEX entry_date ON entry (date, kind, voidReason, id, customerId, amount)',
  `CREATE INDEX entry_reconciled ON entry (date)
    WHERE kind = 'payment' AND method = 'transfer' AND confirmedOn IS NOT NULL AND voidReason IS NULL`,
];
