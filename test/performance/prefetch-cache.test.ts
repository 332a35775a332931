import { createPrefetchCache } from '../../src/screens/common/prefetch-cache';

const CALL = { queryFunction: 'account', args: [7], today: '2026-01-20' };

async function createFilledCache() {
  const cache = createPrefetchCache();
  await cache.prefetchResult(CALL, async () => 'account 7');
  return cache;
}

test('a result is found for the same call', async () => {
  expect((await createFilledCache()).findResult({ ...CALL, args: [7] })).toBe('account 7');
});

test.each([{ queryFunction: 'ledger' }, { args: [8] }, { today: '2026-01-21' }])(
  'no result is found for %j',
  async (change) => {
    expect((await createFilledCache()).findResult({ ...CALL, ...change })).toBeUndefined();
  },
);

test('a cached call is not read again', async () => {
  const read = jest.fn();
  await (await createFilledCache()).prefetchResult(CALL, read);
  expect(read).not.toHaveBeenCalled();
});

test('a read that ends after clearResults is not cached', async () => {
  const cache = createPrefetchCache();
  const completion = cache.prefetchResult(CALL, async () => 'account 7');
  cache.clearResults();
  await completion;
  expect(cache.findResult(CALL)).toBeUndefined();
});

test('a failed prefetch resolves without a result', async () => {
  const cache = createPrefetchCache();
  await cache.prefetchResult(CALL, () => Promise.reject(new Error('disk I/O error')));
  expect(cache.findResult(CALL)).toBeUndefined();
});

test.each([
  ['account', 'refreshed'],
  ['report', undefined],
])(
  'recordRead for the query "%s" leaves %s in a cache that has prefetched "account"',
  async (queryFunction, expected) => {
    const cache = await createFilledCache();
    const read = Promise.resolve('refreshed');
    cache.recordRead({ ...CALL, queryFunction }, read);
    await read;
    expect(cache.findResult({ ...CALL, queryFunction })).toBe(expected);
  },
);
