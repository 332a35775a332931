import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createRandom, type Random } from '../../../dev/sample-books/random';
import { BackupError } from '../../../src/backup/backup-error';
import { assertInvariants, observeUpload } from './invariants';
import { DISRUPTIVE_OPERATIONS, leaveRestore, ROUTINE_OPERATIONS } from './operations';
import type { SimulationResult } from '../../simulation/run-simulation';
import { createWorld, type World } from './world';

/** About half a year. New phones and Drives follow. */
const OPERATIONS_PER_RUN = 400;
/** Longer than the time for which the app ignores a resume after a dismissed consent screen. */
const STEP_DURATION_MS = 60_000;

interface SimulationOptions {
  seed: number;
  operationCount: number;
  onProgress?: (result: SimulationResult) => void;
}

/** The first run has every operation. */
function chooseOperations(random: Random, isFirstRun: boolean) {
  const share = isFirstRun ? 1 : random.pickItem([0.15, 0.5, 0.85]);
  const disruptions = Object.entries(DISRUPTIVE_OPERATIONS).filter(() => random.nextBoolean(share));
  return [...Object.entries(ROUTINE_OPERATIONS), ...disruptions].map(([name, [weight, run]]) => ({
    name,
    weight,
    run,
  }));
}

async function runOperations(world: World, operationCount: number, result: SimulationResult) {
  const { random, phones } = world;
  const operations = chooseOperations(random, result.operationCount === 0);
  const recentSteps: string[] = [];
  let phone = random.pickItem(phones);
  for (let index = 0; index < operationCount; index++) {
    if (random.nextBoolean(0.15)) phone = random.pickItem(phones);
    const { name, run } = random.pickWeighted(operations);
    recentSteps.push(`${phone.name}: ${name}`);
    result.operationCount++;
    try {
      leaveRestore(phone);
      for (const { ports, app } of [phone, ...phones.filter((other) => other !== phone)]) {
        ports.clock.advanceTime(STEP_DURATION_MS);
        await app.service.waitUntilIdle();
      }
      const failure = await run(phone, world).then(
        () => null,
        (error) => (error instanceof BackupError ? error.failure : Promise.reject(error)),
      );
      const [counts, key] = failure === null ? [result.acceptedCounts, name] : [result.refusedCounts, failure];
      counts[key] = (counts[key] ?? 0) + 1;
      await phone.app.service.waitUntilIdle();
      await assertInvariants(world);
    } catch (error) {
      throw new Error(`Operation ${result.operationCount}: ${String(error)}\n${recentSteps.slice(-12).join('\n')}`, {
        cause: error,
      });
    }
  }
}

/** Runs two phones and two Google accounts through seeded random operations, and checks them after each one. */
export async function runBackupSimulation({
  seed,
  operationCount,
  onProgress,
}: SimulationOptions): Promise<SimulationResult> {
  const random = createRandom(seed);
  const result: SimulationResult = { operationCount: 0, acceptedCounts: {}, refusedCounts: {} };
  while (result.operationCount < operationCount) {
    const directory = mkdtempSync(join(tmpdir(), 'fish-ledger-simulation-'));
    const world = await createWorld(random, directory, observeUpload);
    try {
      await runOperations(world, Math.min(OPERATIONS_PER_RUN, operationCount - result.operationCount), result);
    } finally {
      for (const { app } of world.phones) await app.closeApp();
      rmSync(directory, { recursive: true });
    }
    onProgress?.(result);
  }
  return result;
}
