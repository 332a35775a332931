export const ACCOUNT_SCHEMA = [
  // AUTOINCREMENT keeps a new customer from inheriting the id, and so the audit history, of a deleted one.
  `CREATE TABLE customer (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    phone TEXT,
    area TEXT,
    creditDays INTEGER NOT NULL CHECK (creditDays BETWEEN 0 AND 180),
    creditLimit INTEGER CHECK (creditLimit >= 0),
    notes TEXT,
    promisedDate TEXT,
    archivedAt INTEGER,
    importId INTEGER REFERENCES importBatch,
    createdAt INTEGER NOT NULL,
    balance INTEGER NOT NULL DEFAULT 0,
    oldestDueDate TEXT
  ) STRICT`,
  `CREATE INDEX customer_name ON customer (nameKey)`,

  // The enumerations use OR because SQLite builds a temporary table per statement for an IN list of 3 or more.
  `CREATE TABLE entry (
    id INTEGER PRIMARY KEY,
    customerId INTEGER NOT NULL REFERENCES customer,
    kind TEXT NOT NULL,
    date TEXT NOT NULL,
    amount INTEGER NOT NULL CHECK (abs(amount) BETWEEN 1 AND 1000000000000),
    openAmount INTEGER NOT NULL CHECK (openAmount BETWEEN min(amount, 0) AND max(amount, 0)),
    dueDate TEXT CHECK ((dueDate IS NOT NULL) = (amount > 0)),
    settledOn TEXT,
    number TEXT,
    parentId INTEGER REFERENCES entry,
    note TEXT,
    voidReason TEXT,
    importId INTEGER REFERENCES importBatch,
    createdAt INTEGER NOT NULL,
    subtotal INTEGER,
    discount INTEGER,
    roundOff INTEGER,
    roundingStep INTEGER,
    method TEXT CHECK (method = 'cash' OR method = 'cheque' OR method = 'transfer'),
    place TEXT CHECK (place = 'field' OR place = 'office'),
    chequeNumber TEXT,
    bank TEXT,
    chequeDate TEXT,
    chequeStatus TEXT CHECK (chequeStatus = 'pending' OR chequeStatus = 'cleared' OR chequeStatus = 'bounced'),
    presentedFromId INTEGER REFERENCES entry,
    transferReference TEXT,
    confirmedOn TEXT,
    bankReference TEXT,
    returnedItemId INTEGER REFERENCES item,
    returnedThousandths INTEGER,
    CONSTRAINT kind_columns CHECK (CASE kind
      WHEN 'sale' THEN amount > 0 AND number IS NOT NULL AND amount IS subtotal - discount + roundOff
      WHEN 'payment' THEN amount < 0 AND number IS NOT NULL AND method IS NOT NULL AND place IS NOT NULL
        AND (method = 'cheque') = (chequeNumber IS NOT NULL AND chequeDate IS NOT NULL AND chequeStatus IS NOT NULL)
      WHEN 'bounce' THEN amount > 0 AND parentId IS NOT NULL
      WHEN 'reversal' THEN parentId IS NOT NULL
      WHEN 'opening' THEN parentId IS NULL
      WHEN 'dispute' THEN parentId IS NOT NULL
      WHEN 'return' THEN amount < 0 AND parentId IS NOT NULL
      WHEN 'waiver' THEN amount < 0
      WHEN 'writeOff' THEN amount < 0 AND parentId IS NULL
      WHEN 'charge' THEN amount > 0 AND parentId IS NULL
      WHEN 'recovery' THEN amount > 0 AND parentId IS NOT NULL
      WHEN 'refund' THEN amount > 0 AND parentId IS NULL AND method IS NOT NULL
      ELSE 0 END)
  ) STRICT`,
  `CREATE INDEX entry_customer ON entry (customerId, date)`,
  `CREATE INDEX entry_date ON entry (date, kind, voidReason, customerId, amount)`,
  // A query uses a partial index only if it repeats the index's condition with literals, not bound parameters.
  `CREATE INDEX entry_open ON entry (customerId, dueDate, openAmount) WHERE openAmount <> 0`,
  `CREATE INDEX entry_settled ON entry (settledOn, date) WHERE settledOn > date`,
  `CREATE INDEX entry_parent ON entry (parentId) WHERE parentId IS NOT NULL`,
  `CREATE INDEX entry_presented_from ON entry (presentedFromId) WHERE presentedFromId IS NOT NULL`,
  `CREATE INDEX entry_cheque_status ON entry (chequeStatus, customerId) WHERE chequeStatus IS NOT NULL`,
  `CREATE INDEX entry_cheque_date ON entry (chequeStatus, chequeDate) WHERE chequeStatus IS NOT NULL`,
  `CREATE INDEX entry_cheque_number ON entry (chequeNumber) WHERE chequeNumber IS NOT NULL`,
  `CREATE INDEX entry_transfer_reference ON entry (transferReference COLLATE NOCASE)
    WHERE transferReference IS NOT NULL`,
  `CREATE INDEX entry_bank_reference ON entry (bankReference COLLATE NOCASE) WHERE bankReference IS NOT NULL`,
  `CREATE INDEX entry_unreconciled ON entry (date)
    WHERE kind = 'payment' AND method = 'transfer' AND confirmedOn IS NULL AND voidReason IS NULL`,
  `CREATE INDEX entry_write_off ON entry (customerId) WHERE kind IN ('writeOff', 'recovery')`,
  `CREATE UNIQUE INDEX entry_opening ON entry (customerId) WHERE kind = 'opening' AND voidReason IS NULL`,

  `CREATE TABLE item (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    unit TEXT CHECK (unit IN ('kg', 'crate', 'piece'))
  ) STRICT`,
  `CREATE UNIQUE INDEX item_name ON item (nameKey, ifnull(unit, ''))`,

  `CREATE TABLE saleLine (
    saleId INTEGER NOT NULL REFERENCES entry,
    lineIndex INTEGER NOT NULL,
    itemId INTEGER NOT NULL REFERENCES item,
    quantityThousandths INTEGER CHECK (quantityThousandths > 0),
    rate INTEGER CHECK ((rate IS NULL) = (quantityThousandths IS NULL)),
    weighings TEXT,
    amount INTEGER NOT NULL CHECK (amount > 0),
    PRIMARY KEY (saleId, lineIndex)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX saleLine_item ON saleLine (itemId)`,

  `CREATE TABLE allocation (
    id INTEGER PRIMARY KEY,
    creditId INTEGER NOT NULL REFERENCES entry,
    debitId INTEGER NOT NULL REFERENCES entry,
    amount INTEGER NOT NULL CHECK (amount > 0),
    startDate TEXT NOT NULL,
    endDate TEXT CHECK (endDate >= startDate)
  ) STRICT`,
  `CREATE INDEX allocation_credit ON allocation (creditId)`,
  `CREATE INDEX allocation_debit ON allocation (debitId)`,

  `CREATE TABLE dispute (
    id INTEGER PRIMARY KEY,
    entryId INTEGER NOT NULL REFERENCES entry,
    reason TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('open', 'accepted', 'rejected', 'bounced')),
    resolution TEXT,
    adjustmentId INTEGER REFERENCES entry CHECK ((adjustmentId IS NOT NULL) = (status = 'accepted')),
    openedOn TEXT NOT NULL,
    closedOn TEXT CHECK ((closedOn IS NULL) = (status = 'open'))
  ) STRICT`,
  `CREATE INDEX dispute_entry ON dispute (entryId)`,
  `CREATE UNIQUE INDEX dispute_open ON dispute (entryId) WHERE closedOn IS NULL`,
];
