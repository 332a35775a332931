import { parseArgs } from 'node:util';
import { runBackupSimulation } from '../test/backup/simulation/run-simulation';
import { runSimulation } from '../test/simulation/run-simulation';

const PROGRESS_INTERVAL = 20_000;

function parsePositiveInteger(text: string, optionName: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text))
    throw new Error(`--${optionName} must be an integer from 1 to 999999999, got "${text}"`);
  return Number(text);
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      backup: { type: 'boolean', default: false },
      operations: { type: 'string', default: '100000' },
      seed: { type: 'string', default: '1' },
    },
  });
  const seed = parsePositiveInteger(values.seed, 'seed');
  let reportedCount = 0;
  const result = await (values.backup ? runBackupSimulation : runSimulation)({
    seed,
    operationCount: parsePositiveInteger(values.operations, 'operations'),
    onProgress({ operationCount }) {
      if (operationCount - reportedCount < PROGRESS_INTERVAL) return;
      reportedCount = operationCount;
      console.log(`${operationCount} operations`);
    },
  });
  console.log('Accepted:', result.acceptedCounts);
  console.log('Refused:', result.refusedCounts);
  console.log(`The app agrees with the model after ${result.operationCount} operations (seed ${seed}).`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
