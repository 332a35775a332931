export const OFFICE_SCHEMA = [
  `CREATE TABLE expense (
    id INTEGER PRIMARY KEY,
    date TEXT NOT NULL,
    category TEXT NOT NULL,
    amount INTEGER NOT NULL CHECK (amount BETWEEN 1 AND 1000000000000),
    paidBy TEXT NOT NULL CHECK (paidBy IN ('cash', 'bank')),
    note TEXT,
    voidReason TEXT,
    importId INTEGER REFERENCES importBatch,
    createdAt INTEGER NOT NULL
  ) STRICT`,
  `CREATE INDEX expense_date ON expense (date)`,

  `CREATE TABLE dayClose (
    id INTEGER PRIMARY KEY,
    date TEXT NOT NULL,
    cashField INTEGER NOT NULL,
    cashOffice INTEGER NOT NULL,
    chequeField INTEGER NOT NULL,
    chequeOffice INTEGER NOT NULL,
    transferField INTEGER NOT NULL,
    transferOffice INTEGER NOT NULL,
    cashExpenses INTEGER NOT NULL,
    cashRefunds INTEGER NOT NULL,
    openingCash INTEGER NOT NULL,
    bankedCash INTEGER NOT NULL,
    countedCash INTEGER NOT NULL,
    difference INTEGER NOT NULL,
    retainedCash INTEGER NOT NULL,
    note TEXT,
    closedAt INTEGER NOT NULL,
    reopenedAt INTEGER,
    reopenReason TEXT CHECK ((reopenReason IS NULL) = (reopenedAt IS NULL))
  ) STRICT`,
  `CREATE INDEX dayClose_date ON dayClose (date)`,
  `CREATE UNIQUE INDEX dayClose_active ON dayClose (date) WHERE reopenedAt IS NULL`,

  `CREATE TABLE audit (
    id INTEGER PRIMARY KEY,
    at INTEGER NOT NULL,
    entity TEXT NOT NULL,
    entityId INTEGER,
    action TEXT NOT NULL,
    before TEXT,
    after TEXT,
    reason TEXT
  ) STRICT`,
  `CREATE INDEX audit_entity ON audit (entity, entityId)`,
  `CREATE INDEX audit_at ON audit (at, entity)`,
  `CREATE TRIGGER audit_immutable BEFORE UPDATE ON audit BEGIN SELECT RAISE(ABORT, 'Audit entries are immutable'); END`,
  `CREATE TRIGGER audit_permanent BEFORE DELETE ON audit BEGIN SELECT RAISE(ABORT, 'Audit entries are permanent'); END`,
];
