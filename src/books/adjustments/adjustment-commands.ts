import type { IsoDate } from '../../domain/date';
import type { Decisions } from '../../domain/decisions';
import type { PaymentMethod } from '../../domain/entry';
import { type Money, requirePositiveAmount } from '../../domain/money';
import { parseNote } from '../../domain/strings';
import type { Transaction } from '../context';
import { getCustomer } from '../customers/customer-store';
import { requireWithinAdvance, requireWithinBalance } from '../entries/adjustment-limits';
import { insertEntry } from '../entries/entry-writes';
import { requireOpenDay, requireTodayOrOpenDay } from '../entries/guards';
import { placeOpeningBefore } from '../entries/opening-order';
import { settleAccount } from '../entries/settle-account';

export interface AdjustmentRequest {
  kind: 'waiver' | 'writeOff' | 'charge' | 'refund';
  customerId: number;
  date: IsoDate;
  /** Positive: `kind` determines the sign. */
  amount: Money;
  /** How a refund is paid. Defaults to cash. */
  method?: PaymentMethod;
  note?: string | null;
  decisions?: Decisions;
}

/** Records an adjustment that is not tied to a sale or payment, and returns its id. */
export async function recordAdjustment(tx: Transaction, request: AdjustmentRequest): Promise<number> {
  const { kind, customerId, date } = request;
  const amount = requirePositiveAmount(request.amount, 'amount');
  const note = parseNote(request.note);
  const { balance } = await getCustomer(tx, customerId);
  const isCredit = kind === 'waiver' || kind === 'writeOff';

  if (kind === 'refund') {
    await requireOpenDay(tx, date);
    await requireWithinAdvance(tx, { customerId, date, amount, balance });
  } else {
    await requireTodayOrOpenDay(tx, date);
  }
  if (isCredit) await requireWithinBalance(tx, { customerId, date, amount, balance }, 'amount');
  await placeOpeningBefore(tx, { customerId, date }, request.decisions);

  const method = kind === 'refund' ? (request.method ?? 'cash') : null;
  const entryId = await insertEntry(tx, { kind, customerId, date, amount: isCredit ? -amount : amount, method, note });
  await settleAccount(tx, customerId);
  return entryId;
}
