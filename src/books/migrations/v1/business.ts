export const BUSINESS_SCHEMA = [
  `CREATE TABLE business (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    name TEXT NOT NULL,
    phone TEXT,
    country TEXT NOT NULL,
    address TEXT,
    taxNumber TEXT,
    upiId TEXT,
    useFor TEXT NOT NULL,
    currencyCode TEXT NOT NULL,
    units TEXT NOT NULL,
    rounding INTEGER NOT NULL CHECK (rounding IN (0, 5, 10)),
    theme TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE logo (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    pngBase64 TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE licence (id INTEGER PRIMARY KEY CHECK (id = 1), fileBase64 TEXT NOT NULL) STRICT`,

  `CREATE TABLE sequence (name TEXT PRIMARY KEY, nextNumber INTEGER NOT NULL) STRICT, WITHOUT ROWID`,
  `INSERT INTO sequence VALUES ('bill', 1), ('receipt', 1)`,

  `CREATE TABLE deviceSetting (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT, WITHOUT ROWID`,
];
