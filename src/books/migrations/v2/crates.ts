export const CRATE_STEPS = [
  'ALTER TABLE business ADD COLUMN tracksCrates INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE customer ADD COLUMN crateCount INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE entry ADD COLUMN cratesOut INTEGER CHECK (cratesOut > 0)',
  'ALTER TABLE entry ADD COLUMN cratesBack INTEGER CHECK (cratesBack > 0)',
  `CREATE INDEX entry_crates ON entry (customerId, date, cratesOut, cratesBack, voidReason)
    WHERE cratesOut IS NOT NULL OR cratesBack IS NOT NULL`,
  'ALTER TABLE waitingBill ADD COLUMN cratesOut INTEGER CHECK (cratesOut > 0)',
  'ALTER TABLE waitingBill ADD COLUMN cratesBack INTEGER CHECK (cratesBack > 0)',

  `CREATE TABLE crateMove (
    id INTEGER PRIMARY KEY,
    customerId INTEGER NOT NULL REFERENCES customer,
    kind TEXT NOT NULL CHECK (kind IN ('opening', 'exchange', 'loss')),
    date TEXT NOT NULL,
    cratesOut INTEGER CHECK (cratesOut IS NULL OR (cratesOut > 0 AND kind <> 'loss')),
    cratesBack INTEGER CHECK (cratesBack IS NULL OR (cratesBack > 0 AND kind <> 'opening')),
    chargeId INTEGER REFERENCES entry,
    roundId INTEGER REFERENCES collectionRound,
    voidReason TEXT,
    createdAt INTEGER NOT NULL,
    CHECK (cratesOut IS NOT NULL OR cratesBack IS NOT NULL)
  ) STRICT`,
  'CREATE INDEX crateMove_customer ON crateMove (customerId, date)',
  'CREATE INDEX crateMove_charge ON crateMove (chargeId) WHERE chargeId IS NOT NULL',
  'CREATE INDEX crateMove_round ON crateMove (roundId) WHERE roundId IS NOT NULL',
];
