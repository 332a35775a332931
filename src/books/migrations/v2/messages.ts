export const MESSAGE_STEPS = [
  'ALTER TABLE business ADD COLUMN customerLanguage TEXT',
  'ALTER TABLE business ADD COLUMN reminderLine TEXT',
  'ALTER TABLE customer ADD COLUMN language TEXT',
  `ALTER TABLE customer ADD COLUMN channel TEXT CHECK (channel = 'whatsapp' OR channel = 'sms')`,
  // Version 1 was in English whatever the phone's language, and an upgrade must not change that unasked.
  `INSERT INTO deviceSetting SELECT 'language', '"en"' FROM business`,

  `CREATE TABLE openedMessage (
    id INTEGER PRIMARY KEY,
    customerId INTEGER NOT NULL REFERENCES customer ON DELETE CASCADE,
    kind TEXT NOT NULL,
    date TEXT NOT NULL,
    entryId INTEGER REFERENCES entry ON DELETE CASCADE,
    waitingBillId INTEGER REFERENCES waitingBill,
    openedAt INTEGER NOT NULL,
    CHECK ((kind = 'slip') = (entryId IS NOT NULL OR waitingBillId IS NOT NULL))
  ) STRICT`,
  'CREATE INDEX openedMessage_customer ON openedMessage (customerId, kind, date)',
  'CREATE INDEX openedMessage_entry ON openedMessage (entryId) WHERE entryId IS NOT NULL',
  'CREATE INDEX openedMessage_bill ON openedMessage (waitingBillId) WHERE waitingBillId IS NOT NULL',
];
