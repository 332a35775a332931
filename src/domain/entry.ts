import type { CrateCounts } from './crates';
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

/** One dated row of a customer's account. */
interface EntryBase extends CrateCounts {
  id: number;
  customerId: number;
  date: IsoDate;
  /** The effect on the balance: positive for a debit (owes more), negative for a credit (owes less). */
  amount: Money;
  /** The unallocated part of `amount`, with the same sign. 0 once void. */
  openAmount: Money;
  /** Set on debits only. */
  dueDate: IsoDate | null;
  /** The first date from which the entry is fully allocated. Null while it is open or void. */
  settledOn: IsoDate | null;
  /** The owner's note, or the reason for an adjustment. Never shown to the customer. */
  note: string | null;
  /** Non-null if and only if the entry is void. */
  voidReason: string | null;
  importId: number | null;
  createdAt: Timestamp;
}

interface SaleFields {
  /** The bill number. */
  number: string;
  subtotal: Money;
  discount: Money;
  roundOff: Money;
  roundingStep: Money;
  /** The day on which the fish left, if that day was closed by the time that its rate was set. */
  takenOn: IsoDate | null;
}

interface PaymentFields {
  /** The receipt number. */
  number: string;
  method: PaymentMethod;
  place: CollectionPlace;
  /** The bill with which this payment was taken, as "Paid now". */
  paidWithSaleId: number | null;
  /** The bounced cheque that this payment presents again. */
  presentedFromId: number | null;
  /** The collector's round on which it was taken. */
  roundId: number | null;
}

interface BankConfirmation {
  /** The date on which the cheque cleared or the transfer was reconciled. */
  confirmedOn: IsoDate | null;
  /** The bank statement's reference. */
  bankReference: string | null;
}

interface ChequeFields extends BankConfirmation {
  chequeNumber: string;
  bank: string | null;
  chequeDate: IsoDate;
  chequeStatus: ChequeStatus;
}

interface TransferFields extends BankConfirmation {
  transferReference: string | null;
}

interface TiedFields {
  /** The entry that this one is voided, bounced or moved with. */
  parentId: number;
}

/** All are set on a return by weight. */
interface ReturnFields extends TiedFields {
  returnedItemId: number | null;
  returnedLineIndex: number | null;
  returnedThousandths: Thousandths | null;
}

export type Sale = EntryBase & SaleFields & { kind: 'sale'; dueDate: IsoDate };

type PaymentBase = EntryBase & PaymentFields & { kind: 'payment'; dueDate: null };
export type ChequePayment = PaymentBase & ChequeFields & { method: 'cheque' };
export type TransferPayment = PaymentBase & TransferFields & { method: 'transfer' };
export type Payment = (PaymentBase & { method: 'cash' }) | ChequePayment | TransferPayment;

export type Adjustment = EntryBase &
  (
    | { kind: 'opening' }
    | ({ kind: 'dispute' } & TiedFields)
    | ({ kind: 'return'; dueDate: null } & ReturnFields)
    | { kind: 'waiver'; dueDate: null; parentId: number | null }
    | { kind: 'writeOff'; dueDate: null }
    // `chequeNumber` is set on the charge for a bounce.
    | { kind: 'charge'; dueDate: IsoDate; chequeNumber: string | null }
    | ({ kind: 'recovery'; dueDate: IsoDate } & TiedFields)
    | { kind: 'refund'; dueDate: IsoDate; method: PaymentMethod }
  );

/** Cancels its parent from its own date on: a `bounce` cancels a cheque, a `reversal` an adjustment tied to it. */
type Reversal = EntryBase & TiedFields & ({ kind: 'bounce'; dueDate: IsoDate } | { kind: 'reversal' });

export type Entry = Sale | Payment | Adjustment | Reversal;

type KindFields = SaleFields & PaymentFields & ChequeFields & TransferFields & ReturnFields;

/** A row of the `entry` table, for inserts, updates and projections. Columns of other kinds are null. */
export type EntryColumns = EntryBase & { kind: EntryKind } & {
  [Column in keyof KindFields]: KindFields[Column] | null;
};

export type SaleStatus = 'open' | 'partlyPaid' | 'paid' | 'settled' | 'writtenOff' | 'void';

/** What settled a bill: a write-off if there is one, else money if there is any, else only returns and the like. */
export type Settlement = Extract<SaleStatus, 'writtenOff' | 'paid' | 'settled'>;

/** `bounced`: closed without an adjustment because the disputed cheque bounced. */
export type DisputeStatus = 'open' | 'accepted' | 'rejected' | 'bounced';

/** A dispute without its typed reason and resolution. */
export interface DisputeSummary {
  status: DisputeStatus;
  openedOn: IsoDate;
  closedOn: IsoDate | null;
  /** Set while the dispute's adjustment stands. */
  adjustmentAmount: Money | null;
}

/** Returns the day on which a sale's fish left, which is also the day of any money paid with it. */
export function getTakenDate(entry: { date: IsoDate; takenOn?: IsoDate | null }): IsoDate {
  return entry.takenOn ?? entry.date;
}

export function isVoid(record: { voidReason: string | null }): boolean {
  return record.voidReason !== null;
}

export function isAdjustment(entry: Entry): entry is Adjustment {
  return (ADJUSTMENT_KINDS as readonly string[]).includes(entry.kind);
}

export function isCheque(entry: Entry): entry is ChequePayment {
  return entry.kind === 'payment' && entry.method === 'cheque';
}

export function isBouncedCheque(entry: Entry): boolean {
  return isCheque(entry) && entry.chequeStatus === 'bounced';
}

export function getSaleStatus(
  sale: Pick<Sale, 'amount' | 'openAmount' | 'voidReason'> & { settlement: Settlement | null },
): SaleStatus {
  if (isVoid(sale)) return 'void';
  if (sale.settlement !== null) return sale.settlement;
  return sale.openAmount === sale.amount ? 'open' : 'partlyPaid';
}
