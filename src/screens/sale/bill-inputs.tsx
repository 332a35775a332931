import type { ReactNode } from 'react';
import type { SaleFormData } from '../../books/sales/sale-form-data';
import { isCrateField } from '../../domain/crates';
import type { LineItem } from '../../domain/sale-total';
import { FieldError } from '../../ui/fields/field-frame';
import { useTapGuard } from '../../ui/tap-guard';
import { useCurrency } from '../common/services';
import { getOpenLine } from './bill-editor';
import { CrateFields } from './crate-fields';
import type { EditorProps } from './editor-input';
import { ItemChips } from './item-chips';
import { addSuggestedRate } from './item-history';
import { LineChips } from './line-chips';
import { DiscountField, LineFields } from './line-fields';
import { PaidNowFields } from './paid-now-fields';
import type { PaidShortcuts } from './parse-bill';

interface BillInputsProps extends EditorProps {
  data: SaleFormData;
  shortcuts: PaidShortcuts;
}

/** The fish, the active fields and their chips. They sit on the total, so a new line does not move them. */
export function BillInputs({ editor, dispatch, data, shortcuts }: BillInputsProps): ReactNode {
  const currency = useCurrency();
  const { activeField, error } = editor;
  const { item, unit } = getOpenLine(editor);
  const chooseItem = (choice: LineItem): void =>
    dispatch({ type: 'chooseItem', item: addSuggestedRate(choice, data, currency) });
  useTapGuard([editor.reflowCount, activeField === null, activeField === 'paidAmount'].join());
  if (activeField === 'paidAmount') return <PaidNowFields editor={editor} dispatch={dispatch} shortcuts={shortcuts} />;

  const isOnCrates = isCrateField(activeField);
  const isOnLine = activeField !== null && activeField !== 'discount' && !isOnCrates;

  return (
    <>
      <ItemChips items={data.items} item={item} unit={unit} onChoose={chooseItem} />
      <FieldError error={error?.field === 'item' ? error.message : undefined} />
      {isOnLine && <LineFields editor={editor} dispatch={dispatch} date={data.date} />}
      {activeField === 'discount' && <DiscountField editor={editor} dispatch={dispatch} />}
      {isOnCrates && <CrateFields editor={editor} dispatch={dispatch} heldCount={data.account?.crateCount ?? 0} />}
      {activeField !== null && !isOnCrates && <LineChips editor={editor} dispatch={dispatch} data={data} />}
    </>
  );
}
