import { readInBatch } from '../../src/books/sql/json-batch';
import type { SqlValue } from '../../src/ports/sql';
import { openNodeSqlite } from '../support/node-sqlite';
import { createStatementLog } from './statement-log';

function createReader() {
  const log = createStatementLog();
  const driver = log.wrapDriver(openNodeSqlite());
  const readJson = (statement: string, ...parameters: SqlValue[]) => readInBatch(driver, { statement, parameters });
  return { log, readJson };
}

test('concurrent reads run as one statement', async () => {
  const { log, readJson } = createReader();
  await Promise.all([readJson(`SELECT '1'`), readJson(`SELECT '2'`)]);
  expect(log.statements).toHaveLength(1);
});

test('each read gets its own parameters, numbered or not', async () => {
  const { readJson } = createReader();
  const results = await Promise.all([
    readJson('SELECT json_array(?, ?)', 'a', 'b'),
    readJson('SELECT json_array(?2, ?1, ?, ?2)', 'c', 'd', 'e'),
    readJson('SELECT json_array(?)', 'f?'),
  ]);
  expect(results).toEqual(['["a","b"]', '["d","c","e","d"]', '["f?"]']);
});

test('a read without a row returns null, and leaves the others their results', async () => {
  const { readJson } = createReader();
  expect(await Promise.all([readJson(`SELECT '1' WHERE false`), readJson(`SELECT '2'`)])).toEqual([null, '2']);
});

test('a failure does not affect the next batch', async () => {
  const { readJson } = createReader();
  await expect(readJson('SELECT json FROM missing')).rejects.toThrow('no such table');
  expect(await readJson(`SELECT '1'`)).toBe('1');
});
