import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { SaleFormData } from '../../books/sales/sale-form-data';
import type { CounterMethod } from '../../domain/sale-terms';
import { LAYOUT } from '../../ui/layout';
import { memoizeContainer } from '../../ui/memoize-container';
import { ScrollArea } from '../../ui/scroll-area';
import { SPACING } from '../../ui/theme';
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

function SaleLayoutView({ bill, inputs, footer }: Record<'bill' | 'inputs' | 'footer', ReactNode>): ReactNode {
  return (
    <View style={styles.form}>
      <ScrollArea style={LAYOUT.fill} contentStyle={styles.upperPart}>
        <ScrollArea style={styles.bill} contentStyle={styles.stack}>
          {bill}
        </ScrollArea>
        {inputs}
      </ScrollArea>
      {footer}
    </View>
  );
}

const SaleLayout = memoizeContainer(SaleLayoutView, ['bill', 'inputs', 'footer']);

interface SaleFormBodyProps extends EditorProps {
  data: SaleFormData;
  preview: BillPreview;
  action: ActionState<CounterMethod | null>;
  onCustomerChange: (customerId: number) => void;
}

export function SaleFormBody(props: SaleFormBodyProps): ReactNode {
  const { editor, data, preview, action, onCustomerChange } = props;
  const dispatch = useLatestCallback(props.dispatch);
  const saveBill = useLatestCallback(action.run);
  const bill = (
    <>
      {(data.sale ?? data.waitingBill) && data.account && (
        <CustomerField name={data.account.distinctName} onChange={onCustomerChange} />
      )}
      <BillLines editor={editor} dispatch={dispatch} items={data.items} roundOff={preview.amounts?.roundOff ?? 0} />
    </>
  );
  const inputs = (
    <>
      <FailureNotice failure={action.failure} />
      {data.isSaleDateClosed && !action.failure && !(data.waitingBill && preview.isWaiting) && (
        <ClosedDayNotice date={data.saleDate} />
      )}
      <SaleWarnings line={getOpenLine(editor)} data={data} preview={preview} />
      <BillInputs editor={editor} dispatch={dispatch} data={data} shortcuts={preview.shortcuts} />
    </>
  );
  const footer = <SaleFooter editor={editor} dispatch={dispatch} data={data} preview={preview} onSave={saveBill} />;
  return <SaleLayout bill={bill} inputs={inputs} footer={footer} />;
}

// Where height is short, the bill gives way first and then the second row of fish. Only after that does the rest scroll.
const styles = StyleSheet.create({
  form: { flex: 1, gap: CHIP_GAP, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  upperPart: { flexGrow: 1, gap: CHIP_GAP },
  bill: { height: 0, flexGrow: 1 },
  stack: { gap: CHIP_GAP },
});
