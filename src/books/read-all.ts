/**
 * `Promise.all` for independent reads, so that SQLite's thread does not wait for JavaScript between them. It rejects
 * only once all have ended, so none outlives its turn. Never pass a write: it would still run after another statement's
 * failure had ended the transaction.
 */
export async function readAll<Reads extends readonly unknown[] | []>(
  reads: Reads,
): Promise<{ -readonly [Index in keyof Reads]: Awaited<Reads[Index]> }> {
  await Promise.allSettled(reads);
  return Promise.all(reads);
}
