import { addRoundStop, createRound, saveRound, type StopResult } from '../../src/books/collect/round-commands';
import { getRoundDetails } from '../../src/books/collect/round-queries';
import type { Transaction } from '../../src/books/context';
import type { PaymentRequest } from '../../src/books/payments/payment-commands';
import type { CrateCounts } from '../../src/domain/crates';
import type { Money } from '../../src/domain/money';
import type { SaleLineInput } from '../../src/domain/sale-total';
import { sumBy } from '../../src/lib/collections';

/** The sample business took up crates and rounds this many days ago. */
export const RECENT_DAY_COUNT = 12;

const THOUSANDTHS_PER_CRATE = 20_000;
const MAX_CRATES_BACK = 3;

export function countBillCrates(lines: readonly SaleLineInput[]): CrateCounts {
  const weight = sumBy(lines, (line) =>
    line.unit === 'kg' && 'quantityThousandths' in line ? line.quantityThousandths : 0,
  );
  return { cratesOut: Math.floor(weight / THOUSANDTHS_PER_CRATE), cratesBack: null };
}

/** Records `payments` as one collector's round, on which crates come back too. */
export async function writeRound(tx: Transaction, payments: PaymentRequest[], shortfall: Money): Promise<void> {
  const roundId = await createRound(tx, { date: tx.today, collector: 'Raju', areas: [], scope: 'due' });
  const { stops } = await getRoundDetails(tx, roundId);
  const results: StopResult[] = [];
  for (const payment of payments) {
    const stop = stops.find(
      ({ customerId, stopNumber }) =>
        customerId === payment.customerId && results.every((result) => result.stopNumber !== stopNumber),
    );
    results.push({
      stopNumber: stop?.stopNumber ?? (await addRoundStop(tx, roundId, payment.customerId)),
      payment,
      crates: { cratesOut: null, cratesBack: Math.min(stop?.crateCount ?? 0, MAX_CRATES_BACK) },
    });
  }
  const cash = sumBy(payments, ({ method, amount }) => (method === 'cash' ? amount : 0));
  await saveRound(tx, roundId, {
    date: tx.today,
    stops: results,
    expenses: [],
    handedCash: Math.max(cash - shortfall, 0),
  });
}
