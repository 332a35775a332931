import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Account } from '../../books/customers/account';
import type { BillHeader, SaleFormData } from '../../books/sales/sale-form-data';
import { countDaysOverdue } from '../../domain/aging';
import type { Currency } from '../../domain/currency';
import type { IsoDate } from '../../domain/date';
import type { LineItem } from '../../domain/sale-total';
import { describeBalance, formatMoney } from '../../text/format-money';
import type { Translator } from '../../text/translator';
import { DateField } from '../../ui/fields/date-field';
import { LAYOUT } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScrollArea } from '../../ui/scroll-area';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useRouteState } from '../../ui/use-route-state';
import { useTranslator } from '../../ui/use-translator';
import { ClosedDayNotice } from '../common/closed-day-notice';
import { FailureNotice } from '../common/failure-notice';
import { LeaveGuard } from '../common/leave-guard';
import { useBusinessState, useCurrency, useToday } from '../common/services';
import { useDraft } from '../common/use-draft';
import { CustomerField } from '../customers/customer-sheet';
import { type BillEditor, EMPTY_EDITOR, getOpenLine, hasTypedText, reduceBillEditor } from './bill-editor';
import { BillInputs } from './bill-inputs';
import { BillLines } from './bill-lines';
import type { EditorDispatch } from './editor-input';
import { CHIP_GAP } from './item-chips';
import { addSuggestedRate } from './item-history';
import { createEditor, previewBill } from './parse-bill';
import { SaleFooter } from './sale-footer';
import { SaleWarnings } from './sale-warnings';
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
  const dispatch: EditorDispatch = (action) => setEditor((current) => reduceBillEditor(current, action));
  const { account, date, sale, waitingBill } = data;
  const editedBill = sale ?? waitingBill;

  const isMoved = editedBill !== null && (editedBill.customerId !== data.customerId || editedBill.date !== date);
  const isDirty = isMoved || serializeInput(editor) !== serializeInput(initialEditor);
  const draft = useDraft({ ...header, editor } satisfies SaleDraft, isDirty);
  const preview = previewBill(editor, business, data);
  const { action, sheet, isSaved } = useSaveBill({ editor, dispatch, data, shortcuts: preview.shortcuts, draft });

  function changeDate(newDate: IsoDate): void {
    // A new bill for today has no date of its own, so that it follows the clock past midnight.
    onHeaderChange({ ...header, date: newDate === today && !editedBill ? undefined : newDate });
  }

  return (
    <Screen
      title={getTitle(t, data)}
      subtitle={account ? <AccountSummary account={account} /> : t('sale.cashSaleHint')}
      actions={
        <DateField
          isCompact
          label={t('common.date')}
          value={date}
          today={today}
          maxDate={today}
          onChange={changeDate}
        />
      }
      scrolls={false}
    >
      <View style={styles.form}>
        <ScrollArea style={LAYOUT.fill} contentStyle={styles.upperPart}>
          <ScrollArea style={styles.bill} contentStyle={styles.stack}>
            {editedBill && account && (
              <CustomerField
                name={account.distinctName}
                onChange={(customerId) => onHeaderChange({ ...header, customerId })}
              />
            )}
            <BillLines
              editor={editor}
              dispatch={dispatch}
              items={data.items}
              roundOff={preview.amounts?.roundOff ?? 0}
            />
          </ScrollArea>
          <FailureNotice failure={action.failure} />
          {data.isSaleDateClosed && !action.failure && !(waitingBill && preview.isWaiting) && (
            <ClosedDayNotice date={data.saleDate} />
          )}
          <SaleWarnings line={getOpenLine(editor)} data={data} preview={preview} />
          <BillInputs editor={editor} dispatch={dispatch} data={data} shortcuts={preview.shortcuts} />
        </ScrollArea>
        <SaleFooter editor={editor} dispatch={dispatch} data={data} preview={preview} onSave={action.run} />
      </View>
      <LeaveGuard isDirty={isDirty} isSaved={isSaved} />
      {sheet}
    </Screen>
  );
}

// Where height is short, the bill gives way first and then the second row of fish. Only after that does the rest scroll.
const styles = StyleSheet.create({
  form: { flex: 1, gap: CHIP_GAP, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  upperPart: { flexGrow: 1, gap: CHIP_GAP },
  bill: { height: 0, flexGrow: 1 },
  stack: { gap: CHIP_GAP },
  overdue: { fontWeight: '700' },
});
