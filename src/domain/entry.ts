import type { IsoDate, Timestamp } from './date';
import type { Money } from './money';
import type { Thousandths } from './quantity';

export const PAYMENT_METHODS = ['cash', 'transfer', 'cheque'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const COLLECTION_PLACES = ['field', 'office'] as const;
export type CollectionPlace = (typeof COLLECTION_PLACES)[number];

export type ChequeStatus = 'pending' | 'cleared' | 'bounced';

/** A `recovery` is the charge that takes back part of a write-off when the customer pays after all. */
export const ADJUSTMENT_KINDS = [
  'opening',
  'dispute',
  'return',
  'waiver',
  'writeOff',
  'charge',
  'recovery',
  'refund',
] as const;
type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

export type EntryKind = 'sale' | 'payment' | 'bounce' | 'reversal' | AdjustmentKind;

/** One dated row of a customer's account. Columns that do not apply to its kind are null. */
export interface EntryColumns {
  id: number;
  customerId: number;
  kind: EntryKind;
  date: IsoDate;
  /** The effect on the balance: positive for a debit (owes more), negative for a credit (owes less). */
  amount: Money;
  /** The unallocated part of `amount`, with the same sign. 0 once void. */
  openAmount: Money;
  /** Set on debits only. */
  dueDate: IsoDate | null;
  /** The first date from which the entry is fully allocated. Null while it is open or void. */
  settledOn: IsoDate | null;
  /** The bill or receipt number. */
  number: string | null;
  /** The entry that this one is tied to, and is voided, bounced or moved with. */
  parentId: number | null;
  /** The owner's note, or the reason for an adjustment. Never shown to the customer. */
  note: string | null;
  /** Non-null if and only if the entry is void. */
  voidReason: string | null;
  importId: number | null;
  createdAt: Timestamp;

  subtotal: Money | null;
  discount: Money | null;
  roundOff: Money | null;
  roundingStep: Money | null;

  /** Set on payments and refunds. */
  method: PaymentMethod | null;
  place: CollectionPlace | null;
  chequeNumber: string | null;
  bank: string | null;
  chequeDate: IsoDate | null;
  chequeStatus: ChequeStatus | null;
  /** The bounced cheque that this payment presents again. */
  presentedFromId: number | null;
  transferReference: string | null;
  /** The date on which a cheque cleared or a transfer was reconciled. */
  confirmedOn: IsoDate | null;
  /** The bank statement's reference for a cleared cheque or a reconciled transfer. */
  bankReference: string | null;

  /** Set on a return by weight. */
  returnedItemId: number | null;
  returnedThousandths: Thousandths | null;
}

export interface Sale extends EntryColumns {
  kind: 'sale';
  number: string;
  dueDate: IsoDate;
  subtotal: Money;
  discount: Money;
  roundOff: Money;
  roundingStep: Money;
}

export interface Payment extends EntryColumns {
  kind: 'payment';
  number: string;
  method: PaymentMethod;
  place: CollectionPlace;
}

export interface Adjustment extends EntryColumns {
  kind: AdjustmentKind;
}

/** Cancels its parent from its own date on: a `bounce` cancels a cheque, a `reversal` an adjustment tied to it. */
interface Reversal extends EntryColumns {
  kind: 'bounce' | 'reversal';
  parentId: number;
}

export type Entry = Sale | Payment | Adjustment | Reversal;

export type SaleStatus = 'open' | 'partlyPaid' | 'paid' | 'void';

export function isVoid(record: { voidReason: string | null }): boolean {
  return record.voidReason !== null;
}

export function isAdjustment(entry: Entry): entry is Adjustment {
  return (ADJUSTMENT_KINDS as readonly string[]).includes(entry.kind);
}

export function getSaleStatus(sale: Pick<Sale, 'amount' | 'openAmount' | 'voidReason'>): SaleStatus {
  if (isVoid(sale)) return 'void';
  if (sale.openAmount === 0) return 'paid';
  return sale.openAmount === sale.amount ? 'open' : 'partlyPaid';
}
