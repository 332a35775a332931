import type { BankPayment } from '../../books/imports/bank-matches';
import { normalizeReference } from '../cells/text';
import { createAmountIndex } from './amount-index';
import { type NamedLine, namesCustomer, namesOtherCustomer } from './evidence';

const LONG_NUMBER = /\d{9,}/g;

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

  function runPass(listPayments: (line: NamedLine) => BankPayment[]): void {
    for (const line of lines) {
      if (matchedPayments.size === stored.length) return;
      if (matches.has(line)) continue;
      const payment = listPayments(line).find(
        (candidate) => !matchedPayments.has(candidate) && line.isCredit === (candidate.chequeStatus !== 'bounced'),
      );
      if (!payment) continue;
      matches.set(line, payment);
      matchedPayments.add(payment);
    }
  }

  function listByReference(line: NamedLine): BankPayment[] {
    const keys = line.references.length === 0 ? ['', ...line.keys] : line.keys;
    return byReference(
      line.amount,
      keys.map((key) => `${line.date} ${key}`),
    ).filter((payment) => payment.lineFingerprint === null || isOtherCopy(line, payment));
  }

  runPass((line) => byFingerprint(line.amount, [`${line.date} ${line.fingerprint}`]));
  // Several lines of one day can share a reference, or have none. The one that names the customer goes first.
  runPass((line) => listByReference(line).filter((payment) => namesCustomer(line, payment)));
  runPass((line) => listByReference(line).filter((payment) => !namesOtherCustomer(line, payment)));
  runPass(listByReference);
  return matches;
}
