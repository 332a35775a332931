import type { Money } from '../../domain/money';
import { foldText } from '../cells/text';
import type { Field } from '../headers/headers';
import type { RowDoubt } from '../table/table';
import type { ImportRecord, RowGroup } from './record';

export type EntryKind = 'bill' | 'paidBill' | 'payment';

/** Something that the rows leave open. */
export type Doubt =
  | RowDoubt
  | { code: 'marked' | 'unknownStatus'; text: string }
  | { code: 'entryKind'; text: string; kinds: EntryKind[] }
  | { code: 'blankCell'; field: Field }
  | {
      code: 'amountMismatch' | 'repeatedAmount' | 'repeatedDiscount' | 'repeatedPayment';
      total: Money;
      alternativeTotal: Money;
    }
  | { code: 'paymentDiscount'; amount: Money }
  | { code: 'balanceTiming' };

export type DoubtAnswer = 'import' | 'alternative' | EntryKind;

/** Returns the owner's answer, and does not return if the rows are left out. */
export type ResolveDoubt = (doubt: Doubt) => DoubtAnswer;

/** Rows whose records depend on the owner's answers. */
export interface DoubtfulRows {
  rows: RowGroup;
  parseRecords: (resolveDoubt: ResolveDoubt) => ImportRecord[];
}

/** Returns the answers other than leaving the rows out, the likeliest first. */
export function listDoubtAnswers(doubt: Doubt): DoubtAnswer[] {
  if (doubt.code === 'entryKind') return doubt.kinds;
  if (doubt.code === 'blankCell') return ['bill', 'paidBill'];
  const hasAlternative =
    'alternativeTotal' in doubt || ['unknownStatus', 'swappedDates', 'balanceTiming'].includes(doubt.code);
  return hasAlternative ? ['import', 'alternative'] : ['import'];
}

/** Returns what rows must have in common to share one question, or undefined if each has its own. */
export function getDoubtSubject(doubt: Doubt): string | undefined {
  if (doubt.code === 'entryKind' || doubt.code === 'unknownStatus') return foldText(doubt.text).replace(/[\d.,]+/, '');
  if (doubt.code === 'assumedCustomer') return doubt.name;
  return ['inheritedCustomer', 'assumedYear', 'swappedDates', 'blankCell', 'balanceTiming'].includes(doubt.code)
    ? 'sheet'
    : undefined;
}

export const assumeLikeliest: ResolveDoubt = (doubt) => listDoubtAnswers(doubt)[0] ?? 'import';
