import { isCashAccount } from '../../domain/cash-sale';
import type { IsoDate } from '../../domain/date';
import type { Sale } from '../../domain/entry';
import type { Money } from '../../domain/money';
import type { CounterMethod } from '../../domain/sale-terms';
import { type BillLine, getPricedDates } from '../../domain/waiting-bill';
import type { ReadContext } from '../context';
import { type Account, ACCOUNT_PROPERTIES } from '../customers/account';
import { WRITTEN_OFF_AMOUNT } from '../entries/adjustment-limits';
import { getCashPayment } from '../entries/cash-account';
import { getActiveSale } from '../entries/entry-queries';
import { isDayClosed } from '../entries/guards';
import { readAll } from '../read-all';
import { buildDayClosedSql, IS_ACTIVE_SALE } from '../sql/conditions';
import { buildJsonBoolean, buildJsonObject, queryJson, queryJsonList } from '../sql/query-rows';
import { type ItemSuggestion, listItemSuggestions } from './item-suggestions';
import { buildSaleLinesSql, listSaleLines } from './sale-lines';
import { getWaitingBill, listWaitingBills, type WaitingBill } from './waiting-bills';

/** What a sale form opens on. */
export type BillSource = { customerId: number } | { saleId: number } | { waitingBillId: number };

/** What the owner has chosen in place of the source's own. A new bill's own date is today. */
export type BillHeader = Partial<Pick<SaleFormData, 'customerId' | 'date'>>;

type BuyerAccount = Account & { writtenOffAmount: Money };

export interface SaleFormData {
  customerId: number;
  date: IsoDate;
  /** The date that a sale saved from the form gets. It differs from `date` for a waiting bill of a closed day. */
  saleDate: IsoDate;
  isSaleDateClosed: boolean;
  /** Null for a cash sale. */
  account: BuyerAccount | null;
  items: ItemSuggestion[];
  /** The lines of the bill that is edited or, for a new bill, of the customer's last one. */
  lines: BillLine[];
  sale: Sale | null;
  /** How `sale` was paid, if it is a cash sale. */
  cashMethod: CounterMethod | null;
  waitingBill: WaitingBill | null;
}

const LAST_SALE = `
  SELECT json_object('date', date, 'createdAt', createdAt, 'lines', json(${buildSaleLinesSql('entry.id')})) AS json
  FROM entry INDEXED BY entry_customer WHERE customerId = ? AND ${IS_ACTIVE_SALE} ORDER BY date DESC, id DESC LIMIT 1`;

async function listLastOrderLines(context: ReadContext, customerId: number): Promise<BillLine[]> {
  const [[sale], waitingBills] = await readAll([
    queryJsonList<Pick<WaitingBill, 'date' | 'createdAt' | 'lines'>>(context, LAST_SALE, [customerId]),
    listWaitingBills(context, customerId),
  ]);
  const waiting = waitingBills.at(-1);
  if (!sale) return waiting?.lines ?? [];
  const isWaitingLater =
    waiting && (waiting.date === sale.date ? waiting.createdAt >= sale.createdAt : waiting.date > sale.date);
  return isWaitingLater ? waiting.lines : sale.lines;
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

const BUYER_STATE = buildJsonObject({
  account: buildJsonObject({ ...ACCOUNT_PROPERTIES, writtenOffAmount: WRITTEN_OFF_AMOUNT }),
  isSaleDateClosed: buildJsonBoolean(buildDayClosedSql('?3')),
});

async function getBuyerState(
  context: ReadContext,
  customerId: number,
  saleDate: IsoDate,
): Promise<Pick<SaleFormData, 'account' | 'isSaleDateClosed'>> {
  if (isCashAccount(customerId)) return { account: null, isSaleDateClosed: await isDayClosed(context, saleDate) };
  return queryJson(context, `SELECT ${BUYER_STATE} FROM customer WHERE id = ?1`, [customerId, context.today, saleDate]);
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
  const [lines, buyerState, items] = await readAll([
    listSourceLines(context, bill),
    getBuyerState(context, customerId, saleDate),
    listItemSuggestions(context, customerId, date),
  ]);
  return { ...bill, ...buyerState, customerId, date, saleDate, items, lines };
}
