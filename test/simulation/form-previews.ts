// What the sale form and "Set rates" show before Save, computed by their own code from the text that would be typed.

import type { Books } from '../../src/books/books';
import { getBusiness } from '../../src/books/business/business';
import { type BillSource, getSaleFormData } from '../../src/books/sales/sale-form-data';
import { listWaitingBills } from '../../src/books/sales/waiting-bills';
import type { WaitingBillRequest } from '../../src/books/sales/waiting-commands';
import { getCurrency } from '../../src/domain/currency';
import type { PaidNow } from '../../src/domain/sale-terms';
import { getLineItemKey } from '../../src/domain/sale-total';
import { parseBillLine } from '../../src/domain/waiting-bill';
import { createEditor, previewBill } from '../../src/screens/sale/parse-bill';
import { listLots, planPricing } from '../../src/screens/waiting/rate-sheet';
import { formatMoneyInput } from '../../src/text/format-money';
import { assertSameValue } from './assert-state';
import { getBalance } from './model/account';
import { getRow, type Model } from './model/state';

/** Reads what a form shows, and returns an assertion that the model, after the step, has those figures. */
export type FormPreview = (books: Books) => Promise<(after: Model) => void>;

export function previewSaleForm(
  model: Model,
  source: BillSource,
  request: WaitingBillRequest,
  paidNow: PaidNow | null = null,
): FormPreview {
  return async (books) => {
    const { customerId, date, discount = 0 } = request;
    const business = await books.read(getBusiness);
    const currency = getCurrency(business.currencyCode);
    const data = await books.read(getSaleFormData, source, { customerId, date });
    const paid = paidNow && {
      method: paidNow.method,
      amount: formatMoneyInput(paidNow.amount, currency),
      shortcut: null,
    };
    const editor = { ...createEditor({ lines: request.lines.map(parseBillLine), discount }, currency), paid };
    const { isWaiting, amounts, dueDate, outcome } = previewBill(editor, business, data);

    return (after) => {
      const newSale = after.entries.slice(model.entries.length).find(({ kind }) => kind === 'sale');
      const sale = 'saleId' in source ? getRow(after.entries, source.saleId) : newSale;
      assertSameValue(sale === undefined, isWaiting, 'shown as waiting');
      if (sale)
        assertSameValue({ ...sale, ...amounts, date: data.saleDate, dueDate: dueDate ?? date }, sale, 'shown sale');
      if (outcome && 'customerId' in source)
        assertSameValue(outcome.balance, getBalance(after, customerId), 'shown balance');
    };
  };
}

export function previewSetRates(model: Model, item: string, rate: number): FormPreview {
  return async (books) => {
    const business = await books.read(getBusiness);
    const texts = {
      [getLineItemKey({ item, unit: 'kg' })]: formatMoneyInput(rate, getCurrency(business.currencyCode)),
    };
    const { totals } = planPricing(listLots(await books.read(listWaitingBills)), texts, business);
    return (after) => {
      const amounts = after.entries.slice(model.entries.length).map(({ amount }) => amount);
      assertSameValue(totals.toSorted(), amounts.toSorted(), 'shown totals');
    };
  };
}
