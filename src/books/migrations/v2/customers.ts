export const CUSTOMER_STEPS = [
  'ALTER TABLE customer ADD COLUMN customerNumber INTEGER CHECK (customerNumber > 0)',
  `UPDATE customer SET customerNumber = numbered.rowNumber
   FROM (SELECT id, row_number() OVER (ORDER BY archivedAt IS NOT NULL, id) AS rowNumber FROM customer) AS numbered
   WHERE numbered.id = customer.id`,
  'CREATE UNIQUE INDEX customer_number ON customer (customerNumber)',
  'ALTER TABLE customer ADD COLUMN address TEXT',
  'ALTER TABLE customer ADD COLUMN taxNumber TEXT',

  `CREATE TABLE mergedCustomer (
    id INTEGER PRIMARY KEY,
    customerId INTEGER NOT NULL REFERENCES customer ON DELETE CASCADE,
    name TEXT NOT NULL,
    phone TEXT
  ) STRICT`,
  'CREATE INDEX mergedCustomer_customer ON mergedCustomer (customerId)',
  // No longer unique: a merged account keeps the opening balance of each of its parts.
  'DROP INDEX entry_opening',
  `CREATE INDEX entry_opening ON entry (customerId, date) WHERE kind = 'opening' AND voidReason IS NULL`,

  'ALTER TABLE item ADD COLUMN hiddenAt INTEGER',
  'CREATE INDEX entry_returned_item ON entry (returnedItemId) WHERE returnedItemId IS NOT NULL',
];
