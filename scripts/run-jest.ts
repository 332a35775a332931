// Runs Jest without its worker pool, which force-exits a worker that takes over 500 ms to free its heap.
import concurrently from 'concurrently';

const SCREEN_TESTS = '--selectProjects=android';
const OTHER_TESTS = '--ignoreProjects=android';

/**
 * A process keeps memory from each test file that it has run, so there are more shards than processes. Only one shard
 * of screen tests starts at first, so that it alone fills Babel's cache.
 */
const SHARDS = [
  `${SCREEN_TESTS} --shard=1/3`,
  `${OTHER_TESTS} --shard=1/2`,
  `${OTHER_TESTS} --shard=2/2`,
  `${SCREEN_TESTS} --shard=2/3`,
  `${SCREEN_TESTS} --shard=3/3`,
];

const commands = SHARDS.map((flags) => `jest --runInBand ${flags}`);
concurrently(commands, { maxProcesses: 3 }).result.catch(() => (process.exitCode = 1));
