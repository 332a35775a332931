export const IMPORT_SCHEMA = [
  `CREATE TABLE importBatch (
    id INTEGER PRIMARY KEY,
    fileName TEXT NOT NULL,
    importedAt INTEGER NOT NULL
  ) STRICT`,
];
