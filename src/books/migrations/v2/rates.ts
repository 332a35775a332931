export const RATE_STEPS = [
  // With `id` in the key, one seek finds a day's first or last bill.
  'DROP INDEX entry_date',
  'CREATE INDEX entry_date ON entry (date, kind, voidReason, id, customerId, amount)',
];
