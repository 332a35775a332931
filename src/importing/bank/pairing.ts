import type { BankPayment } from '../../books/imports/bank-matches';
import type { NamedLine } from './evidence';

export type Outcome =
  /** A sure match, which awaits the owner's confirmation. */
  | { status: 'proposed'; payment: BankPayment; basis: 'reference' | 'chequeNumber' | 'name' | 'return' | 'redeposit' }
  /** The books already hold what the line says. */
  | { status: 'recorded'; payment: BankPayment }
  /** The bank took back a transfer that the books still count. */
  | { status: 'reversed'; payment: BankPayment }
  /** A deposit that came back, or its return, which asks for no change of its own. */
  | { status: 'returned'; payment: BankPayment | null }
  | { status: 'ignored'; payment: null; cause: 'cash' | 'interest' | 'refund' | 'withdrawal' }
  | { status: 'unmatched'; payment: null };

/** The state that the passes of one matching share. */
export class Pairing {
  readonly outcomes = new Map<NamedLine, Outcome>();
  /** The cheques that a withdrawal of this statement takes back. */
  readonly returnedCheques = new Set<BankPayment>();
  private readonly linesByPayment = new Map<BankPayment, NamedLine>();

  /** Records the outcome of `line`, and keeps its payment from serving another line. */
  claimPayment(line: NamedLine, outcome: Outcome & { payment: BankPayment }): void {
    this.outcomes.set(line, outcome);
    this.linesByPayment.set(outcome.payment, line);
  }

  getClaimingLine(payment: BankPayment): NamedLine | undefined {
    return this.linesByPayment.get(payment);
  }

  isFree(payment: BankPayment): boolean {
    return !this.linesByPayment.has(payment);
  }

  listUndecided(lines: readonly NamedLine[]): NamedLine[] {
    return lines.filter((line) => !this.outcomes.has(line));
  }
}
