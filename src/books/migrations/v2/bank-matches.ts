/** A row of `bankMatch` is the statement line that confirmed a payment or, from this version on, bounced it. */
export const BANK_MATCH_STEPS = [
  'ALTER TABLE bankMatch ADD COLUMN fingerprint TEXT',
  'ALTER TABLE bankMatch ADD COLUMN isAdded INTEGER NOT NULL DEFAULT 0 CHECK (isAdded = 0 OR isAdded = 1)',
  // Version 1 kept the match of a payment that was put back to unconfirmed, and ignored it.
  'DELETE FROM bankMatch WHERE (SELECT confirmedOn FROM entry WHERE id = paymentId) IS NULL',
  // Otherwise a payment that is unticked and ticked again by hand would claim its old line again.
  `CREATE TRIGGER entry_unconfirmed AFTER UPDATE OF confirmedOn, chequeStatus ON entry
   WHEN new.confirmedOn IS NULL AND new.chequeStatus IS NOT 'bounced'
   BEGIN DELETE FROM bankMatch WHERE paymentId = new.id; END`,
];
