export const ROUND_STEPS = [
  `CREATE TABLE collectionRound (
    id INTEGER PRIMARY KEY,
    date TEXT NOT NULL,
    collector TEXT NOT NULL,
    lastEntryId INTEGER NOT NULL,
    handedCash INTEGER CHECK (handedCash >= 0),
    dropReason TEXT CHECK (dropReason IS NULL OR handedCash IS NULL),
    createdAt INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX collectionRound_date ON collectionRound (date)',
  'CREATE INDEX collectionRound_open ON collectionRound (date) WHERE handedCash IS NULL AND dropReason IS NULL',

  `CREATE TABLE roundStop (
    roundId INTEGER NOT NULL REFERENCES collectionRound,
    stopNumber INTEGER NOT NULL CHECK (stopNumber > 0),
    customerId INTEGER NOT NULL REFERENCES customer,
    area TEXT,
    isAdded INTEGER NOT NULL CHECK (isAdded BETWEEN 0 AND 1),
    overdueAmount INTEGER NOT NULL CHECK (overdueAmount >= 0),
    dueAmount INTEGER NOT NULL CHECK (dueAmount >= overdueAmount),
    balance INTEGER NOT NULL,
    PRIMARY KEY (roundId, stopNumber)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX roundStop_customer ON roundStop (customerId)',

  'ALTER TABLE entry ADD COLUMN roundId INTEGER REFERENCES collectionRound',
  'CREATE INDEX entry_round ON entry (roundId) WHERE roundId IS NOT NULL',
  'ALTER TABLE expense ADD COLUMN roundId INTEGER REFERENCES collectionRound',
  'CREATE INDEX expense_round ON expense (roundId) WHERE roundId IS NOT NULL',
];
