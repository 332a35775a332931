import type { BankPayment } from '../../books/imports/bank-matches';
import { normalizeReference } from '../cells/text';
import { type AmountIndex, createAmountIndex } from './amount-index';
import { type NamedLine, namesCustomer, namesOtherCustomer } from './evidence';

const LONG_NUMBER = /\d{9,}/g;

type PairTest = (line: NamedLine, payment: BankPayment) => boolean;

/** Several lines of one day can share a reference, or have none. The one that names the customer goes first. */
const NAME_TESTS: PairTest[] = [namesCustomer, (line, payment) => !namesOtherCustomer(line, payment), () => true];

function listReferenceKeys({ references, keys }: NamedLine): string[] {
  return references.length === 0 ? ['', ...keys] : keys;
}

/** Version 1 stored only the line's date, and its reference on the payment. */
function getStoredReferenceKey({ lineDate, bankReference }: BankPayment): string {
  return `${lineDate} ${normalizeReference(bankReference ?? '')}`;
}

/** The line of another download, whose narration can be worded or cut differently, has no number of its own. */
function isOtherCopy(line: NamedLine, payment: BankPayment): boolean {
  const numbers = line.references.join(' ').match(LONG_NUMBER) ?? [];
  return (
    payment.bankReference !== null &&
    !namesOtherCustomer(line, payment) &&
    numbers.every((number) => payment.lineFingerprint?.includes(normalizeReference(number)))
  );
}

/** Returns the payment that each line confirmed or bounced when an earlier statement was matched. */
export function findStoredMatches(
  lines: readonly NamedLine[],
  payments: readonly BankPayment[],
): Map<NamedLine, BankPayment> {
  const stored = payments.filter(({ lineDate }) => lineDate !== null);
  const byFingerprint = createAmountIndex(stored, ({ lineDate, lineFingerprint }) =>
    lineFingerprint === null ? [] : [`${lineDate} ${lineFingerprint}`],
  );
  const byReference = createAmountIndex(stored, (payment) => [getStoredReferenceKey(payment)]);
  const matches = new Map<NamedLine, BankPayment>();
  const matchedPayments = new Set<BankPayment>();

  function runPass(index: AmountIndex<BankPayment>, listKeys: (line: NamedLine) => string[], test: PairTest): void {
    for (const line of lines) {
      if (matchedPayments.size === stored.length) return;
      if (matches.has(line)) continue;
      const keys = listKeys(line).map((key) => `${line.date} ${key}`);
      const payment = index.takeItem(line.amount, keys, (candidate) => {
        const isSameSide = line.isCredit === (candidate.chequeStatus !== 'bounced');
        return isSameSide && !matchedPayments.has(candidate) && test(line, candidate);
      });
      if (!payment) continue;
      matches.set(line, payment);
      matchedPayments.add(payment);
    }
  }

  runPass(
    byFingerprint,
    ({ fingerprint }) => [fingerprint],
    () => true,
  );
  for (const fitsName of NAME_TESTS) {
    runPass(
      byReference,
      listReferenceKeys,
      (line, payment) => fitsName(line, payment) && (payment.lineFingerprint === null || isOtherCopy(line, payment)),
    );
  }
  return matches;
}
