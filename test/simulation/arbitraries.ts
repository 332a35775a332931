import fc from 'fast-check';
import { ADJUSTMENT_OPERATIONS } from './operations/adjustments';
import { BANK_OPERATIONS } from './operations/bank';
import { COUNTER_OPERATIONS } from './operations/counter';
import { CRATE_OPERATIONS } from './operations/crates';
import { OFFICE_OPERATIONS } from './operations/office';
import type { Operation, OperationInput } from './operations/operation';
import { ROUND_OPERATIONS } from './operations/rounds';
import { SETTINGS_OPERATIONS } from './operations/settings';
import { TRADING_OPERATIONS } from './operations/trading';

export const OPERATIONS: Record<string, Operation> = {
  ...TRADING_OPERATIONS,
  ...COUNTER_OPERATIONS,
  ...CRATE_OPERATIONS,
  ...ROUND_OPERATIONS,
  ...BANK_OPERATIONS,
  ...ADJUSTMENT_OPERATIONS,
  ...OFFICE_OPERATIONS,
  ...SETTINGS_OPERATIONS,
};

export interface RandomOperation {
  name: string;
  operation: Operation;
  input: OperationInput;
  /** How many days before the step's date the historical figures are checked. */
  lookbackDays: number;
}

function createWeighted<Value>(...options: [weight: number, arbitrary: fc.Arbitrary<Value>][]): fc.Arbitrary<Value> {
  return fc.oneof(...options.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

/** Mostly multiples of `step`, so that amounts often match exactly. Sometimes odd, 0, or beyond 32 bits. */
function createAmountArbitrary(step: number): fc.Arbitrary<number> {
  return createWeighted(
    [150, fc.integer({ min: 1, max: 10 }).map((multiple) => multiple * step)],
    [45, fc.integer({ min: 1, max: 10 * step })],
    [4, fc.constantFrom(0, 1, 400)],
    [1, fc.constant(3_000_000_000)],
  );
}

const inputArbitrary = fc.record<OperationInput>({
  customerIndex: fc.nat(5),
  targetIndex: createWeighted([3, fc.nat(3)], [1, fc.nat(40)]),
  variantIndex: fc.nat(659),
  daysAgo: createWeighted(
    [30, fc.constant(0)],
    [14, fc.integer({ min: 1, max: 4 })],
    [5, fc.integer({ min: 5, max: 70 })],
    [1, fc.constant(-1)],
  ),
  amount: createAmountArbitrary(10_000),
  secondAmount: createAmountArbitrary(2_500),
  method: fc.constantFrom('cash', 'cheque', 'cheque', 'transfer'),
  place: fc.constantFrom('field', 'office'),
  reason: createWeighted([30, fc.constant('Mistake')], [1, fc.constant('')]),
  answers: fc.array(fc.constantFrom('keep', 'void'), { maxLength: 3 }),
  isInvalid: createWeighted([11, fc.constant(false)], [1, fc.constant(true)]),
  editedFields: fc.subarray(['customer', 'date', 'amount', 'details']),
});

export const operationArbitrary: fc.Arbitrary<RandomOperation> = fc
  .tuple(
    fc.constantFrom(
      ...Object.entries(OPERATIONS).flatMap((entry) => Array.from({ length: entry[1].weight }, () => entry)),
    ),
    inputArbitrary,
    createWeighted([2, fc.constant(1)], [1, fc.integer({ min: 2, max: 30 })]),
  )
  .map(([[name, operation], input, lookbackDays]) => ({ name, operation, input, lookbackDays }));
