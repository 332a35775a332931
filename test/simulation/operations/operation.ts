import type { Command, Transaction } from '../../../src/books/context';
import type { EditOptions } from '../../../src/books/corrections/edit-entry';
import type { NewPaymentRequest } from '../../../src/books/payments/payment-commands';
import type { Decision } from '../../../src/domain/decisions';
import type { FormPreview } from '../form-previews';
import { CASH_CUSTOMER_ID } from '../model/cash-sales';
import { listEntries, type Model, type ModelEntry, shiftDate } from '../model/state';

/**
 * The random values of one operation. They are independent of the state, and each operation resolves them against
 * the model, so that a sequence stays valid when any of its operations is dropped.
 */
export interface OperationInput {
  customerIndex: number;
  targetIndex: number;
  /** Chooses among the forms of one operation. */
  variantIndex: number;
  /** Negative for a future date. */
  daysAgo: number;
  amount: number;
  secondAmount: number;
  method: 'cash' | 'cheque' | 'transfer';
  place: 'field' | 'office';
  reason: string;
  /** Answers to keep-or-void questions, repeated over entry ids. Empty for no answers. */
  answers: ('keep' | 'void')[];
  /** Asks for a request that the screens would not offer, such as clearing a void cheque. */
  isInvalid: boolean;
  /** The fields that an edit changes. */
  editedFields: ('customer' | 'date' | 'amount' | 'details')[];
}

export interface Step {
  args: unknown[];
  /** Null for a change of the clock. */
  applyToBooks: ((tx: Transaction) => Promise<unknown>) | null;
  applyToModel: (model: Model) => void;
  /** The first date whose figures the step may change. Null for a correction, which may change any. */
  eventDate: string | null;
  /** Set for a new payment, which Quick pay previews without running the command. */
  paymentRequest?: NewPaymentRequest;
  /** Set for a step that the sale form or "Set rates" saves. */
  previewForm?: FormPreview;
}

export interface Operation {
  /** The relative frequency. */
  weight: number;
  /** Returns null if the model has nothing to apply the operation to. */
  planStep(model: Model, input: OperationInput): Step | null;
}

export function createStep<Args extends unknown[]>(
  command: Command<Args, unknown>,
  modelCommand: (model: Model, ...args: NoInfer<Args>) => void,
  args: NoInfer<Args>,
  eventDate: string | null,
): Step {
  return {
    args,
    eventDate,
    applyToBooks: (tx) => command(tx, ...args),
    applyToModel: (model) => modelCommand(model, ...args),
  };
}

/** `index` wraps around. Throws if `items` is empty. */
export function selectItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`No item at index ${index} of ${items.length}`);
  return item;
}

export function selectCustomerId(model: Model, input: OperationInput): number {
  return selectItem(model.customers, input.customerIndex).id;
}

export function selectDate(model: Model, input: OperationInput): string {
  return shiftDate(model.today, -input.daysAgo);
}

/** Selects a row by `targetIndex`, counting from the newest. */
export function selectRow<Row>(rows: Row[], input: OperationInput): Row | null {
  return rows.length === 0 ? null : selectItem(rows.toReversed(), input.targetIndex);
}

/** Selects a customer's entry that satisfies `isCandidate`. For valid input it is also non-void and satisfies `isValid`. */
export function selectEntry(
  model: Model,
  input: OperationInput,
  isCandidate: (entry: ModelEntry) => boolean,
  isValid = isCandidate,
): ModelEntry | null {
  const entries = input.isInvalid ? model.entries : listEntries(model, isValid);
  return selectRow(
    entries.filter((entry) => entry.customerId !== CASH_CUSTOMER_ID && isCandidate(entry)),
    input,
  );
}

/** `paymentAnswer` is the alternative to keeping a payment that was taken with the bill. */
export function buildEditOptions(
  model: Model,
  { reason, answers }: OperationInput,
  paymentAnswer: Decision = 'void',
): EditOptions {
  if (answers.length === 0) return { reason };
  const decisions = listEntries(model, ({ kind }) => kind !== 'sale').map(({ id, kind }) => {
    const answer = selectItem(answers, id);
    if (kind === 'opening' && answer === 'void') return [id, 'move'];
    return [id, kind === 'payment' && answer === 'void' ? paymentAnswer : answer];
  });
  return { reason, decisions: Object.fromEntries(decisions) };
}
