import type { ReactNode } from 'react';
import { recordCashSale, recordCounterSale } from '../../books/sales/counter-sale';
import { editSale, type SaleRequest } from '../../books/sales/sale-commands';
import type { SaleFormData } from '../../books/sales/sale-form-data';
import { editWaitingBill, recordWaitingBill } from '../../books/sales/waiting-commands';
import type { Decisions } from '../../domain/decisions';
import type { CounterMethod } from '../../domain/sale-terms';
import { RuleError } from '../../domain/violation';
import { isPriced } from '../../domain/waiting-bill';
import { useTranslator } from '../../ui/use-translator';
import { useCurrency } from '../common/services';
import { type ActionState, useAction, useDismissOnChange } from '../common/use-action';
import type { Draft } from '../common/use-draft';
import { useEditReview } from '../corrections/use-edit-review';
import { useAppNavigation } from '../routes';
import type { SavedWork } from '../saved-entry/saved-entry-context';
import { useClosingWrite } from '../saved-entry/use-closing-write';
import { isEditorField } from './bill-editor';
import type { EditorProps } from './editor-input';
import { findInvalidLineIndex, type PaidShortcuts, parseBill, type ParsedBill, parsePaidNow } from './parse-bill';

interface SaveOptions extends EditorProps {
  data: SaleFormData;
  shortcuts: PaidShortcuts;
  draft: Draft;
}

interface SaveBill {
  /** Its input is how a cash sale is paid, and null for any other bill. */
  action: ActionState<CounterMethod | null>;
  /** The review of an edit, while it is open. */
  sheet: ReactNode;
  isSaved: () => boolean;
}

type BillRequest = ParsedBill & Pick<SaleFormData, 'customerId' | 'date'>;

function requirePricedBill({ lines, ...request }: BillRequest): SaleRequest {
  if (!lines.every(isPriced)) throw new RuleError({ code: 'required' }, 'rate');
  return { ...request, lines };
}

/** Saves the form as whichever kind of bill it holds, and returns to the previous screen. */
export function useSaveBill({ editor, dispatch, data, shortcuts, draft }: SaveOptions): SaveBill {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const { write, closeForm } = useClosingWrite(draft.write);
  const review = useEditReview(navigation.goBack);
  const { customerId, date, account, sale, waitingBill } = data;
  const customerName = account?.distinctName ?? t('sale.cashSale');

  async function saveNewBill(request: BillRequest, cashMethod: CounterMethod | null): Promise<SavedWork> {
    const { lines } = request;
    if (cashMethod !== null) {
      return { ...(await write(recordCashSale, requirePricedBill(request), cashMethod)), customerName, lines };
    }
    const paidNow = parsePaidNow(editor, shortcuts, currency);
    if (!lines.every(isPriced)) return write(recordWaitingBill, request, paidNow);
    return { ...(await write(recordCounterSale, { ...request, lines }, paidNow)), customerName, lines };
  }

  async function saveBill(cashMethod: CounterMethod | null, decisions?: Decisions): Promise<SavedWork | null> {
    const request = { customerId, date, ...parseBill(editor, currency), decisions };
    if (sale) {
      const edit = { ...requirePricedBill(request), note: sale.note, cashMethod };
      await review.open((tx, options) => editSale(tx, sale.id, { ...edit, ...options }));
      return null;
    }
    if (!waitingBill) return saveNewBill(request, cashMethod);
    const recorded = await write(editWaitingBill, waitingBill.id, request);
    return recorded && { sales: [recorded.sale], previousBills: [waitingBill] };
  }

  const action = useAction({
    kind: sale ? 'check' : 'save',
    isSingleUse: !sale,
    reportsRunning: false,
    execute: saveBill,
    onSuccess(savedWork) {
      if (!sale) closeForm(savedWork);
    },
    showFieldError(field, message) {
      if (!isEditorField(field)) return false;
      dispatch({ type: 'showError', error: { field, message }, lineIndex: findInvalidLineIndex(editor, currency) });
      return true;
    },
  });
  useDismissOnChange(action, date);
  return { action, sheet: review.sheet, isSaved: sale ? review.isSaved : action.hasSucceeded };
}
