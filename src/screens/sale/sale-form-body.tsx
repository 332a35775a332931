import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SaleFormData } from '../../books/sales/sale-form-data';
import type { CounterMethod } from '../../domain/sale-terms';
import { LAYOUT } from '../../ui/layout';
import { ScrollArea } from '../../ui/scroll-area';
import { SPACING } from '../../ui/theme';
import { useRequiredContext } from '../../ui/use-required-context';
import { ClosedDayNotice } from '../common/closed-day-notice';
import { FailureNotice } from '../common/failure-notice';
import type { ActionState } from '../common/use-action';
import { CustomerField } from '../customers/customer-sheet';
import { getOpenLine } from './bill-editor';
import { BillInputs } from './bill-inputs';
import { BillLines } from './bill-lines';
import type { EditorProps } from './editor-input';
import { CHIP_GAP } from './item-chips';
import type { BillPreview } from './parse-bill';
import { SaleFooter } from './sale-footer';
import { SaleWarnings } from './sale-warnings';

interface SaleFormState extends EditorProps {
  data: SaleFormData;
  preview: BillPreview;
  action: ActionState<CounterMethod | null>;
  onCustomerChange: (customerId: number) => void;
}

/** Carries the form's state past the scroll views, which then do not render again for each key. */
export const SaleFormContext = createContext<SaleFormState | null>(null);

function useSaleForm(): SaleFormState {
  return useRequiredContext(SaleFormContext, 'SaleFormContext');
}

function BillPart(): ReactNode {
  const { editor, dispatch, data, preview, onCustomerChange } = useSaleForm();
  return (
    <>
      {(data.sale ?? data.waitingBill) && data.account && (
        <CustomerField name={data.account.distinctName} onChange={onCustomerChange} />
      )}
      <BillLines editor={editor} dispatch={dispatch} items={data.items} roundOff={preview.amounts?.roundOff ?? 0} />
    </>
  );
}

function InputPart(): ReactNode {
  const { editor, dispatch, data, preview, action } = useSaleForm();
  return (
    <>
      <FailureNotice failure={action.failure} />
      {data.isSaleDateClosed && !action.failure && !(data.waitingBill && preview.isWaiting) && (
        <ClosedDayNotice date={data.saleDate} />
      )}
      <SaleWarnings line={getOpenLine(editor)} data={data} preview={preview} />
      <BillInputs editor={editor} dispatch={dispatch} data={data} shortcuts={preview.shortcuts} />
    </>
  );
}

function FooterPart(): ReactNode {
  const { editor, dispatch, data, preview, action } = useSaleForm();
  return <SaleFooter editor={editor} dispatch={dispatch} data={data} preview={preview} onSave={action.run} />;
}

export function SaleFormBody(): ReactNode {
  return (
    <View style={styles.form}>
      <ScrollArea style={LAYOUT.fill} contentStyle={styles.upperPart}>
        <ScrollArea style={styles.bill} contentStyle={styles.stack}>
          <BillPart />
        </ScrollArea>
        <InputPart />
      </ScrollArea>
      <FooterPart />
    </View>
  );
}

// Where height is short, the bill gives way first and then the second row of fish. Only after that does the rest scroll.
const styles = StyleSheet.create({
  form: { flex: 1, gap: CHIP_GAP, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  upperPart: { flexGrow: 1, gap: CHIP_GAP },
  bill: { height: 0, flexGrow: 1 },
  stack: { gap: CHIP_GAP },
});
