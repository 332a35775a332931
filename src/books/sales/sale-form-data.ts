import { isCashAccount } from '../../domain/cash-sale';
import type { IsoDate } from '../../domain/date';
import type { Sale } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { CounterMethod } from '../../domain/sale-terms';
import { type BillLine, getPricedDates } from '../../domain/waiting-bill';
import type { ReadContext } from '../context';
import { type Account, getAccount } from '../customers/account';
import { getWrittenOffAmount } from '../entries/adjustment-limits';
import { getCashPayment } from '../entries/cash-account';
import { getActiveSale } from '../entries/entry-queries';
import { isDayClosed } from '../entries/guards';
import { readAll } from '../read-all';
import { type ItemSuggestion, listItemSuggestions } from './item-suggestions';
import { listSaleLines } from './sale-lines';
import { getWaitingBill, listWaitingBills, type WaitingBill } from './waiting-bills';
import { IS_ACTIVE_SALE } from '../sql/conditions';

/** What a sale form opens on. */
export type BillSource = { customerId: number } | { saleId: number } | { waitingBillId: number };

/** What the owner has chosen in place of the source's own. A new bill's own date is today. */
export type BillHeader = Partial<Pick<SaleFormData, 'customerId' | 'date'>>;

export interface SaleFormData {
  customerId: number;
  date: IsoDate;
  /** The date that a sale saved from the form gets. It differs from `date` for a waiting bill of a closed day. */
  saleDate: IsoDate;
  isSaleDateClosed: boolean;
  /** Null for a cash sale. */
  account: (Account & { writtenOffAmount: Money }) | null;
  items: ItemSuggestion[];
  /** The lines of the bill that is edited or, for a new bill, of the customer's last one. */
  lines: BillLine[];
  sale: Sale | null;
  /** How `sale` was paid, if it is a cash sale. */
  cashMethod: CounterMethod | null;
  waitingBill: WaitingBill | null;
}

async function listLastOrderLines(context: ReadContext, customerId: number): Promise<BillLine[]> {
  const [[sale], waitingBills] = await readAll([
    context.driver.query<Pick<Sale, 'id' | 'date' | 'createdAt'>>(
      `SELECT id, date, createdAt FROM entry WHERE customerId = ? AND ${IS_ACTIVE_SALE}
     ORDER BY date DESC, id DESC LIMIT 1`,
      [customerId],
    ),
    listWaitingBills(context, customerId),
  ]);
  const waiting = waitingBills.at(-1);
  if (!sale) return waiting?.lines ?? [];
  const isWaitingLater =
    waiting && (waiting.date === sale.date ? waiting.createdAt >= sale.createdAt : waiting.date > sale.date);
  return isWaitingLater ? waiting.lines : listSaleLines(context, sale.id);
}

type SourceBill = Pick<SaleFormData, 'customerId' | 'date' | 'sale' | 'cashMethod' | 'waitingBill'>;

async function getSourceBill(context: ReadContext, source: BillSource): Promise<SourceBill> {
  const blank = { sale: null, cashMethod: null, waitingBill: null };
  if ('customerId' in source) return { ...blank, customerId: source.customerId, date: context.today };
  if ('waitingBillId' in source) {
    const waitingBill = await getWaitingBill(context, source.waitingBillId);
    const { customerId, date } = waitingBill;
    return { ...blank, customerId, date, waitingBill };
  }
  const sale = await getActiveSale(context, source.saleId);
  const { customerId, date } = sale;
  const cashMethod = isCashAccount(customerId) ? (await getCashPayment(context, sale.id)).method : null;
  return { ...blank, customerId, date, sale, cashMethod };
}

async function listSourceLines(
  context: ReadContext,
  { customerId, sale, waitingBill }: SourceBill,
): Promise<BillLine[]> {
  if (sale) return listSaleLines(context, sale.id);
  if (waitingBill) return waitingBill.lines;
  return isCashAccount(customerId) ? [] : listLastOrderLines(context, customerId);
}

async function findBuyerAccount(context: ReadContext, customerId: number): Promise<SaleFormData['account']> {
  if (isCashAccount(customerId)) return null;
  const [account, writtenOffAmount] = await readAll([
    getAccount(context, customerId),
    getWrittenOffAmount(context, customerId),
  ]);
  return { ...account, writtenOffAmount };
}

/** All that the sale form shows, in one read. */
export async function getSaleFormData(
  context: ReadContext,
  source: BillSource,
  header: BillHeader,
): Promise<SaleFormData> {
  const bill = await getSourceBill(context, source);
  const { customerId = bill.customerId, date = bill.date } = header;
  const saleDate = bill.waitingBill ? getPricedDates(bill.waitingBill, date, context.today).date : date;
  const [lines, account, isSaleDateClosed, items] = await readAll([
    listSourceLines(context, bill),
    findBuyerAccount(context, customerId),
    isDayClosed(context, saleDate),
    listItemSuggestions(context, customerId, date),
  ]);
  return { ...bill, customerId, date, saleDate, isSaleDateClosed, account, items, lines };
}
