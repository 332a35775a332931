export const IMPORT_SCHEMA = [
  `CREATE TABLE importBatch (
    id INTEGER PRIMARY KEY,
    fileName TEXT NOT NULL,
    sheetType TEXT NOT NULL CHECK (sheetType IN ('customers', 'sales', 'payments', 'expenses')),
    recordCount INTEGER NOT NULL,
    amount INTEGER NOT NULL,
    importedAt INTEGER NOT NULL,
    undoneAt INTEGER
  ) STRICT`,

  `CREATE TABLE importedDay (
    importId INTEGER NOT NULL REFERENCES importBatch,
    date TEXT NOT NULL,
    records TEXT NOT NULL,
    PRIMARY KEY (date, importId)
  ) STRICT`,

  `CREATE TABLE importedParty (
    importId INTEGER NOT NULL REFERENCES importBatch,
    partyKey TEXT NOT NULL,
    customerId INTEGER NOT NULL REFERENCES customer ON DELETE CASCADE,
    filledFields TEXT,
    PRIMARY KEY (customerId, partyKey, importId)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE bankMatch (
    paymentId INTEGER PRIMARY KEY REFERENCES entry ON DELETE CASCADE,
    creditDate TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX bankMatch_credit_date ON bankMatch (creditDate)`,
];
