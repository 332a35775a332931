// Runs Jest without its worker pool, which force-exits a worker that takes over 500 ms to free its heap.
import concurrently from 'concurrently';

/** A process keeps memory from each test file that it has run, so a group runs as consecutive shards. */
const GROUPS = [
  { name: 'rules', projectFlag: '--ignoreProjects=android', shardCount: 2 },
  { name: 'screens', projectFlag: '--selectProjects=android', shardCount: 3 },
];

const commands = GROUPS.map(({ name, projectFlag, shardCount }) => ({
  name,
  command: Array.from(
    { length: shardCount },
    (_, index) => `jest --runInBand ${projectFlag} --shard=${index + 1}/${shardCount}`,
  ).join(' && '),
}));

concurrently(commands).result.catch(() => (process.exitCode = 1));
