export const WAITING_BILL_STEPS = [
  `ALTER TABLE entry ADD COLUMN takenOn TEXT`,

  `CREATE TABLE waitingBill (
    id INTEGER PRIMARY KEY,
    customerId INTEGER NOT NULL REFERENCES customer,
    date TEXT NOT NULL,
    discount INTEGER NOT NULL CHECK (discount >= 0),
    paymentId INTEGER REFERENCES entry,
    saleId INTEGER REFERENCES entry,
    dropReason TEXT CHECK (dropReason IS NULL OR saleId IS NULL),
    createdAt INTEGER NOT NULL
  ) STRICT`,
  `CREATE INDEX waitingBill_open ON waitingBill (customerId) WHERE saleId IS NULL AND dropReason IS NULL`,
  `CREATE UNIQUE INDEX waitingBill_payment ON waitingBill (paymentId) WHERE paymentId IS NOT NULL`,
  `CREATE UNIQUE INDEX waitingBill_sale ON waitingBill (saleId) WHERE saleId IS NOT NULL`,

  `CREATE TABLE waitingLine (
    waitingBillId INTEGER NOT NULL REFERENCES waitingBill,
    lineIndex INTEGER NOT NULL,
    itemId INTEGER NOT NULL REFERENCES item,
    quantityThousandths INTEGER CHECK (quantityThousandths > 0),
    rate INTEGER CHECK ((rate IS NULL) = (quantityThousandths IS NULL OR amount IS NULL)),
    weighings TEXT,
    amount INTEGER CHECK (amount > 0),
    CHECK (quantityThousandths IS NOT NULL OR amount IS NOT NULL),
    PRIMARY KEY (waitingBillId, lineIndex)
  ) STRICT, WITHOUT ROWID`,
];
