import { isCashAccount } from '../../domain/cash-sale';
import { type Decisions, type EntryQuestion, findAnswer, QUESTION_OPTIONS } from '../../domain/decisions';
import type { Money } from '../../domain/money';
import { RuleError, type Violation } from '../../domain/violation';
import { type AuditRecord, listAuditRecords } from '../audit/audit-records';
import type { Books } from '../books';
import type { ReadContext, Transaction } from '../context';
import { DISTINCT_NAME } from '../customers/customer-names';
import { settleChangedAccounts } from '../entries/settle-account';
import { listOpenDebits, type OpenDebit } from '../payments/payment-queries';
import { queryOneRow } from '../sql/query-rows';

/** A command that may have questions for the owner, with all its other arguments bound. */
type CorrectionCommand = (tx: Transaction, decisions: Decisions) => Promise<unknown>;

interface AccountState {
  customerId: number;
  name: string;
  balance: Money;
  crateCount: number;
  debits: OpenDebit[];
}

export interface DebitChange {
  debit: OpenDebit;
  previousOpenAmount: Money;
  openAmount: Money;
}

export interface AccountChange extends Omit<AccountState, 'debits'> {
  previousBalance: Money;
  previousCrateCount: number;
  /** The debits that the correction leaves as they are, but more or less paid. */
  debitChanges: DebitChange[];
}

export interface CorrectionPreview {
  /** All that the command asks, answered or not. The rest of the preview assumes the first option of an open one. */
  questions: EntryQuestion[];
  /** The audit entries that the command writes, in order. Empty if it changes nothing. */
  records: AuditRecord[];
  accounts: AccountChange[];
  /** Set if the books refuse the command with these answers. Other answers may pass. */
  violation: Violation | null;
}

async function listAccountStates(context: ReadContext, customerIds: number[]): Promise<AccountState[]> {
  const customers = await context.driver.query<Omit<AccountState, 'debits'>>(
    `SELECT customer.id AS customerId, ${DISTINCT_NAME} AS name, balance, crateCount
     FROM json_each(?) CROSS JOIN customer ON customer.id = value`,
    [JSON.stringify(customerIds)],
  );
  const states = [];
  for (const customer of customers)
    states.push({ ...customer, debits: await listOpenDebits(context, customer.customerId) });
  return states;
}

async function runAndInspect(
  tx: Transaction,
  command: CorrectionCommand,
  decisions: Decisions,
): Promise<{ records: AuditRecord[]; states: AccountState[] }> {
  const { lastId } = await queryOneRow<{ lastId: number }>(tx, 'SELECT ifnull(max(id), 0) AS lastId FROM audit');
  await command(tx, decisions);
  await settleChangedAccounts(tx);
  const customerIds = [...tx.changedAccounts.keys()].filter((customerId) => !isCashAccount(customerId));
  return {
    records: await listAuditRecords(tx, 'WHERE id > ? ORDER BY id', [lastId]),
    states: await listAccountStates(tx, customerIds),
  };
}

function listDebitChanges(previousDebits: OpenDebit[], debits: OpenDebit[]): DebitChange[] {
  const changes = new Map(
    previousDebits.map((debit) => [debit.id, { debit, previousOpenAmount: debit.openAmount, openAmount: 0 }]),
  );
  for (const debit of debits) {
    const previousOpenAmount = changes.get(debit.id)?.previousOpenAmount ?? 0;
    changes.set(debit.id, { debit, previousOpenAmount, openAmount: debit.openAmount });
  }
  return [...changes.values()].filter((change) => change.openAmount !== change.previousOpenAmount);
}

async function previewWithDecisions(
  books: Books,
  command: CorrectionCommand,
  decisions: Decisions,
): Promise<Pick<CorrectionPreview, 'records' | 'accounts'>> {
  const { records, states } = (await books.preview(runAndInspect, command, decisions)).result;
  const previousStates = await books.read(
    listAccountStates,
    states.map(({ customerId }) => customerId),
  );
  const previousById = new Map(previousStates.map((state) => [state.customerId, state]));
  const correctedIds = new Set(records.map(({ entry }) => entry?.id));
  const accounts = states.map(({ debits, ...account }) => {
    const previous = previousById.get(account.customerId);
    const debitChanges = listDebitChanges(previous?.debits ?? [], debits).filter(
      ({ debit }) => !correctedIds.has(debit.id),
    );
    return {
      ...account,
      previousBalance: previous?.balance ?? 0,
      previousCrateCount: previous?.crateCount ?? 0,
      debitChanges,
    };
  });
  return { records, accounts };
}

/**
 * Runs `command`, rolls it back, and returns all that it did. It starts with no decisions and runs again for each new
 * question, which is how the answered ones are listed too. A violation that precedes every question is thrown.
 */
export async function previewCorrection(
  books: Books,
  command: CorrectionCommand,
  answers: Decisions = {},
): Promise<CorrectionPreview> {
  const questions: EntryQuestion[] = [];
  const decisions: Decisions = {};
  for (;;) {
    try {
      return { ...(await previewWithDecisions(books, command, decisions)), questions, violation: null };
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      const { violation } = error;
      const asked = violation.code === 'decisionRequired' ? violation.questions : [];
      const added = asked.filter(({ entry }) => !(entry.id in decisions));
      for (const question of added) {
        questions.push(question);
        decisions[question.entry.id] = findAnswer(question, answers) ?? QUESTION_OPTIONS[question.topic][0];
      }
      if (questions.length === 0) throw error;
      if (added.length === 0) return { records: [], accounts: [], questions, violation };
    }
  }
}
