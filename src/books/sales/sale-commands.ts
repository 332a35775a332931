import type { Business } from '../../domain/business';
import { isCashAccount } from '../../domain/cash-sale';
import { type CrateCounts, NO_CRATES, parseCrateCounts } from '../../domain/crates';
import { type IsoDate, requireValidDate } from '../../domain/date';
import type { Decisions } from '../../domain/decisions';
import type { Sale } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { calculateDueDate, calculateSaleAmounts, type CounterMethod } from '../../domain/sale-terms';
import { parseSaleLine, type SaleLineInput } from '../../domain/sale-total';
import { parseNote, parseReason } from '../../domain/strings';
import { RuleError } from '../../domain/violation';
import { getBusiness } from '../business/business';
import { reserveNumbers } from '../business/sequences';
import type { Transaction } from '../context';
import { editEntry, type EditOptions } from '../corrections/edit-entry';
import { getCustomer } from '../customers/customer-store';
import { setCashMethod } from '../entries/cash-account';
import { getActiveSale } from '../entries/entry-queries';
import { insertEntry } from '../entries/entry-writes';
import { prepareNewEntry } from '../entries/opening-order';
import { settleAccount } from '../entries/settle-account';
import { readAll } from '../read-all';
import { queryJson } from '../sql/query-rows';
import type { Customer } from '../tables';
import { findItemIds, insertSaleLines, listSaleLines } from './sale-lines';

export interface SaleRequest {
  customerId: number;
  date: IsoDate;
  lines: SaleLineInput[];
  discount?: Money;
  note?: string | null;
  /** An edit without it keeps the crates as they are. */
  crates?: CrateCounts;
  decisions?: Decisions;
  /** Set by `editWaitingBill`. */
  takenOn?: IsoDate | null;
}

export interface RecordedSale {
  sale: Sale;
  /** The customer's balance after the sale. */
  balance: Money;
}

type SaleTerms = Pick<Business, 'rounding' | 'currencyCode'> & Pick<Customer, 'id' | 'creditDays'>;

const SALE_TERMS = `
  SELECT json_object('rounding', rounding, 'currencyCode', currencyCode, 'id', customer.id, 'creditDays', creditDays)
  FROM business, customer WHERE customer.id = ?`;

export async function recordSale(tx: Transaction, request: SaleRequest): Promise<RecordedSale> {
  const { customerId, date, discount = 0, takenOn } = request;
  const lines = request.lines.map(parseSaleLine);
  const { amounts, note, terms, itemIds } = await prepareNewEntry(tx, request, async () => {
    const [terms, itemIds] = await readAll([
      queryJson<SaleTerms>(tx, SALE_TERMS, [customerId]),
      findItemIds(tx, lines),
    ]);
    return { amounts: calculateSaleAmounts({ lines, discount }, terms), note: parseNote(request.note), terms, itemIds };
  });

  const saleId = await insertEntry(tx, {
    kind: 'sale',
    customerId,
    date,
    takenOn,
    dueDate: calculateDueDate(date, terms),
    number: String(await reserveNumbers(tx, 'bill')),
    ...amounts,
    ...parseCrateCounts(request.crates),
    note,
  });
  await insertSaleLines(tx, saleId, lines, itemIds);
  const balance = await settleAccount(tx, customerId);
  return { sale: await getActiveSale(tx, saleId), balance };
}

export interface SaleEdit extends Omit<SaleRequest, 'takenOn'>, EditOptions {
  /** Changes how a cash sale was paid. */
  cashMethod?: CounterMethod | null;
}

/** The sale keeps its number and its rounding step. A cash sale cannot become a customer's bill, nor the reverse. */
export async function editSale(tx: Transaction, saleId: number, request: SaleEdit): Promise<void> {
  const { customerId, discount = 0, cashMethod = null, reason, decisions } = request;
  const before = await getActiveSale(tx, saleId);
  const isCashSale = isCashAccount(before.customerId);
  if (isCashAccount(customerId) !== isCashSale) throw new RuleError({ code: 'cashSaleOnly' });
  const lines = request.lines.map(parseSaleLine);
  const amounts = calculateSaleAmounts({ lines, discount }, await getBusiness(tx), before);
  const date = requireValidDate(request.date, 'date');
  const dueDate = calculateDueDate(date, await getCustomer(tx, customerId), before);
  const takenOn = before.takenOn !== null && before.takenOn < date ? before.takenOn : null;

  await editEntry(tx, {
    before,
    changes: {
      customerId,
      date,
      takenOn,
      dueDate,
      ...amounts,
      ...parseCrateCounts(isCashSale ? NO_CRATES : (request.crates ?? before)),
      note: parseNote(request.note),
    },
    related: { before: { lines: await listSaleLines(tx, saleId) }, after: { lines } },
    reason,
    decisions,
  });
  await tx.db.deleteFrom('saleLine').where('saleId', '=', saleId).execute();
  await insertSaleLines(tx, saleId, lines);
  if (isCashSale && cashMethod !== null) await setCashMethod(tx, saleId, cashMethod, parseReason(reason));
}
