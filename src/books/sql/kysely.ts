/** Evaluates Kysely's modules on the first call. */
export function loadKysely(): typeof import('kysely') {
  // Kysely's ES module build contains a dynamic import() that Hermes cannot compile. Its CommonJS build does not.
  // oxlint-disable-next-line typescript/no-require-imports
  return require('kysely') as typeof import('kysely');
}
