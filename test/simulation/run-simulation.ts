import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import type { AuditEntry } from '../../src/books/tables';
import { RuleError } from '../../src/domain/violation';
import { createTestBooks, type TestBooks, TODAY } from '../support/test-books';
import { operationArbitrary, type RandomOperation } from './arbitraries';
import { assertAgingMatchesBalances, assertAllFigures, getLatestDate, listSortedAging } from './assert-figures';
import { assertPreviewStored, previewStep } from './assert-previews';
import { assertChangesAudited, assertSameValue, assertStoredState } from './assert-state';
import { MAX_DATE } from './model/account';
import { createCustomer } from './model/settings';
import { copyModel, createModel, type Model, shiftDate } from './model/state';
import type { Step } from './operations/operation';

/** The cost of a step grows with the size of the books, so a simulation is many sequences on fresh books. */
const SEQUENCE_LENGTH = 120;
const FULL_CHECK_INTERVAL = 20;

export interface SimulationResult {
  operationCount: number;
  /** By operation name. */
  acceptedCounts: Record<string, number>;
  /** By violation code. */
  refusedCounts: Record<string, number>;
}

interface Sequence {
  fixture: TestBooks;
  model: Model;
  auditEntries: AuditEntry[];
}

/** Returns the violation code, or null if the books accepted the step. */
async function applyToBooks({ books }: TestBooks, step: Step): Promise<string | null> {
  try {
    if (step.applyToBooks) await books.write(step.applyToBooks);
    return null;
  } catch (error) {
    if (error instanceof RuleError) return error.violation.code;
    throw error;
  }
}

function listAuditEntries({ driver }: TestBooks, afterId: number): Promise<AuditEntry[]> {
  return driver.query<AuditEntry>('SELECT * FROM audit WHERE id > ? ORDER BY id', [afterId]);
}

function countVoidEntries(model: Model): number {
  return model.entries.filter(({ voidReason }) => voidReason !== null).length;
}

/** Applies `step` to the books and the model, asserts that they agree, and returns the violation code or null. */
async function runStep(sequence: Sequence, step: Step, lookbackDays: number): Promise<string | null> {
  const { fixture, model: before } = sequence;
  const predicted = copyModel(before);
  step.applyToModel(predicted);
  const isDated = step.eventDate !== null && step.eventDate !== MAX_DATE;
  const asOf = shiftDate(isDated ? String(step.eventDate) : shiftDate(getLatestDate(before), 1), -lookbackDays);
  const agingBefore = await fixture.books.read(listSortedAging, asOf);

  const preview = predicted.violations.length === 0 ? await previewStep(fixture.books, step) : null;
  const assertShownFigures = predicted.violations.length === 0 ? await step.previewForm?.(fixture.books) : null;
  const code = await applyToBooks(fixture, step);
  const expectedCodes: (string | null)[] = predicted.violations.length > 0 ? predicted.violations : [null];
  assert.ok(expectedCodes.includes(code), `Violation is ${code}, expected one of ${JSON.stringify(expectedCodes)}`);
  const after = code === null ? predicted : before;
  sequence.model = after;
  fixture.clock.setTime(`${after.today}T04:30:00`);
  await fixture.books.read(assertStoredState, after);

  const newAuditEntries = await listAuditEntries(fixture, sequence.auditEntries.length);
  if (code === null) assertChangesAudited(before, after, newAuditEntries);
  else assertSameValue(newAuditEntries, [], 'audit entries of a refused command');
  assertPreviewStored(preview, before, after, newAuditEntries);
  assertShownFigures?.(after);
  sequence.auditEntries.push(...newAuditEntries);

  const agingAfter = await fixture.books.read(listSortedAging, asOf);
  assertAgingMatchesBalances(agingAfter, after, asOf);
  const isCorrection = step.eventDate === null || countVoidEntries(after) > countVoidEntries(before);
  if (!isCorrection) assertSameValue(agingAfter, agingBefore, `aging as of the earlier date ${asOf}`);
  return code;
}

async function runSequence(operations: RandomOperation[], result: SimulationResult): Promise<void> {
  const fixture = await createTestBooks();
  const model = createModel(TODAY);
  await fixture.addCustomer();
  createCustomer(model, { name: '' });
  const sequence = { fixture, model, auditEntries: await listAuditEntries(fixture, 0) };
  const log: string[] = [];
  try {
    for (const { name, operation, input, lookbackDays } of operations) {
      const step = operation.planStep(sequence.model, input);
      if (!step) continue;
      log.push(`${name} ${JSON.stringify(step.args)}`);
      const code = await runStep(sequence, step, lookbackDays);
      if (log.length % FULL_CHECK_INTERVAL === 0) await fixture.books.read(assertAllFigures, sequence.model);

      result.operationCount++;
      if (code === null) result.acceptedCounts[name] = (result.acceptedCounts[name] ?? 0) + 1;
      else result.refusedCounts[code] = (result.refusedCounts[code] ?? 0) + 1;
    }
    await fixture.books.read(assertAllFigures, sequence.model);
    assertSameValue(await listAuditEntries(fixture, 0), sequence.auditEntries, 'audit entries as first written');
  } catch (error) {
    throw new Error(`${String(error)}\n\nSteps from ${TODAY}:\n${log.join('\n')}`, { cause: error });
  } finally {
    await fixture.books.close();
  }
}

function createResult(): SimulationResult {
  return { operationCount: 0, acceptedCounts: {}, refusedCounts: {} };
}

/**
 * Drops every operation that a failure does not depend on, and returns the error of the remaining sequence.
 * One pass takes seconds, where fast-check's exhaustive shrinking takes minutes.
 */
async function shrinkFailure(operations: RandomOperation[], error: unknown): Promise<unknown> {
  let shortest = { operations, error };
  for (const dropped of operations.toReversed()) {
    const candidate = shortest.operations.filter((operation) => operation !== dropped);
    try {
      await runSequence(candidate, createResult());
    } catch (candidateError) {
      shortest = { operations: candidate, error: candidateError };
    }
  }
  return shortest.error;
}

/** Runs at least `operationCount` random operations. On a mismatch, throws with the steps that lead to it. */
export async function runSimulation(options: {
  seed: number;
  operationCount: number;
  onProgress?: (result: SimulationResult) => void;
}): Promise<SimulationResult> {
  const { seed, operationCount, onProgress } = options;
  const result = createResult();
  for (const sequenceSeed of fc.sample(fc.integer(), { seed, numRuns: operationCount, unbiased: true })) {
    if (result.operationCount >= operationCount) break;
    const operations = fc.sample(operationArbitrary, { seed: sequenceSeed, numRuns: SEQUENCE_LENGTH, unbiased: true });
    try {
      await runSequence(operations, result);
    } catch (error) {
      throw await shrinkFailure(operations, error);
    }
    onProgress?.(result);
    // The SQLite binding frees a closed database in finalizers, which run only when the event loop turns.
    await setImmediate();
  }
  return result;
}
