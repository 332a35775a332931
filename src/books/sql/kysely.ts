// Kysely's ES module build contains a dynamic import() that Hermes cannot compile. Its CommonJS build does not.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const kysely = require('kysely') as typeof import('kysely');

export const { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } = kysely;
