import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Account } from '../../books/customers/account';
import type { BillHeader, SaleFormData } from '../../books/sales/sale-form-data';
import { countDaysOverdue } from '../../domain/aging';
import type { Currency } from '../../domain/currency';
import type { IsoDate } from '../../domain/date';
import type { LineItem } from '../../domain/sale-total';
import { describeBalance, formatMoney } from '../../text/format-money';
import type { Translator } from '../../text/translator';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useRouteState } from '../../ui/use-route-state';
import { useTranslator } from '../../ui/use-translator';
import { HeaderDateField } from '../common/header-date-field';
import { LeaveGuard } from '../common/leave-guard';
import { useBusinessState, useCurrency, useToday } from '../common/services';
import { useDraft } from '../common/use-draft';
import { useClearBeforeReuse } from '../common/use-open-screen';
import { type BillEditor, EMPTY_EDITOR, hasTypedText, reduceBillEditor } from './bill-editor';
import type { EditorDispatch } from './editor-input';
import { addSuggestedRate } from './item-history';
import { createEditor, previewBill } from './parse-bill';
import { SaleFormBody } from './sale-form-body';
import { useSaveBill } from './use-save-bill';

/** What is kept of an unsaved form. */
export interface SaleDraft extends BillHeader {
  editor: BillEditor;
}

function AccountSummary({ account }: { account: Account }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const count = countDaysOverdue(account.oldestDueDate, useToday());
  const balance = describeBalance(t, account.balance, currency);
  if (count === 0) return balance;
  return (
    <>
      <Text variant="barCaption" tone="danger" style={styles.overdue}>
        {t('sale.overdue', { amount: formatMoney(account.overdueAmount, currency), count })}
      </Text>
      {account.balance !== account.overdueAmount && `\n${balance}`}
    </>
  );
}

function getTitle(t: Translator, { account, sale, waitingBill }: SaleFormData): string {
  if (sale) return t('editing.saleTitle', { number: sale.number });
  return waitingBill ? t('waiting.editTitle') : (account?.distinctName ?? t('sale.cashSale'));
}

function createInitialEditor(data: SaleFormData, keptItem: LineItem | undefined, currency: Currency): BillEditor {
  const editedBill = data.sale ?? data.waitingBill;
  if (editedBill)
    return createEditor({ lines: data.lines, discount: editedBill.discount, crates: editedBill }, currency);
  if (!keptItem) return EMPTY_EDITOR;
  return reduceBillEditor(EMPTY_EDITOR, { type: 'chooseItem', item: addSuggestedRate(keptItem, data, currency) });
}

function serializeInput({ lines, discount, paid, crates }: BillEditor): string {
  return JSON.stringify([lines.filter(hasTypedText), discount ?? '', paid?.amount ?? '', paid?.shortcut, crates]);
}

interface SaleFormProps {
  data: SaleFormData;
  header: BillHeader;
  onHeaderChange: (header: BillHeader) => void;
  restoredEditor: BillEditor | undefined;
  keptItem: LineItem | undefined;
}

export function SaleForm({ data, header, onHeaderChange, restoredEditor, keptItem }: SaleFormProps): ReactNode {
  const t = useTranslator();
  const { business, currency } = useBusinessState();
  const today = useToday();
  const [initialEditor] = useRouteState(() => createInitialEditor(data, keptItem, currency));
  const [editor, setEditor] = useRouteState(restoredEditor ?? initialEditor);
  useClearBeforeReuse(() => setEditor(initialEditor));
  const dispatch: EditorDispatch = (action) => setEditor((current) => reduceBillEditor(current, action));
  const { account, date, sale, waitingBill } = data;
  const editedBill = sale ?? waitingBill;

  const isMoved = editedBill !== null && (editedBill.customerId !== data.customerId || editedBill.date !== date);
  const isDirty = isMoved || serializeInput(editor) !== serializeInput(initialEditor);
  const draft = useDraft({ ...header, editor } satisfies SaleDraft, isDirty);
  const preview = previewBill(editor, business, data);
  const { action, sheet, isSaved } = useSaveBill({ editor, dispatch, data, shortcuts: preview.shortcuts, draft });

  const onCustomerChange = (customerId: number): void => onHeaderChange({ ...header, customerId });

  function changeDate(newDate: IsoDate): void {
    // A new bill for today has no date of its own, so that it follows the clock past midnight.
    onHeaderChange({ ...header, date: newDate === today && !editedBill ? undefined : newDate });
  }

  return (
    <Screen
      title={getTitle(t, data)}
      subtitle={account ? <AccountSummary account={account} /> : t('sale.cashSaleHint')}
      actions={<HeaderDateField value={date} onChange={changeDate} />}
      scrolls={false}
    >
      <SaleFormBody {...{ editor, dispatch, data, preview, action, onCustomerChange }} />
      <LeaveGuard isDirty={isDirty} isSaved={isSaved} />
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ overdue: { fontWeight: '700' } });
