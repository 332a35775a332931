import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import type { Account } from '../../books/customers/account';
import { listItemSuggestions } from '../../books/sales/item-suggestions';
import { addDays, countDaysBetween } from '../../domain/date';
import type { Sale } from '../../domain/entry';
import { previewBalance } from '../../domain/entry-preview';
import { convertToMinorUnits } from '../../domain/money';
import { tryParse } from '../../domain/violation';
import { COMMON_TEXT } from '../../text/common';
import { formatInlineDate } from '../../text/format-date';
import { describeBalance, formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { EDIT_TEXT, SALE_TEXT } from '../../text/selling';
import { BlankScreen } from '../../ui/blank-screen';
import { FormDateField, FormFieldError } from '../../ui/fields/form-fields';
import { HideKeypadButton } from '../../ui/keypad';
import { Row } from '../../ui/layout';
import { EditFields } from '../common/edit-fields';
import { FormScreen } from '../common/form-containers';
import { useBusinessState, useToday } from '../common/services';
import { useAmountKeypad } from '../common/use-amount-keypad';
import { useBooksQuery } from '../common/use-books-query';
import type { CommandState } from '../common/use-command';
import { CashLimitWarning } from '../payment/payment-warnings';
import { DraftLineFields } from './draft-line-fields';
import { FinishedLines } from './finished-lines';
import { ItemChips } from './item-chips';
import { parsePaidNow, previewTotals, type SaleAmountField, type SaleFormValues } from './sale-form-values';
import { SaleKeypad } from './sale-keypad';
import { SaleOptions } from './sale-options';
import { SaleTotalRow } from './sale-total-row';
import { CreditLimitWarning, DraftLineWarning, UnmovedPaymentWarning } from './sale-warnings';

interface SaleFormScreenProps {
  form: UseFormReturn<SaleFormValues>;
  command: CommandState;
  account: Account | undefined;
  editedSale?: Sale;
}

export function SaleForm({ form, command, account, editedSale }: SaleFormScreenProps): ReactNode {
  const { business, currency } = useBusinessState();
  const today = useToday();
  const values = useWatch({ control: form.control }) as SaleFormValues;
  const { customerId, date } = values;
  const items = useBooksQuery(listItemSuggestions, customerId);
  const keypad = useAmountKeypad<SaleFormValues, SaleAmountField>(form, editedSale ? null : 'quantity');
  if (!account || !items) return <BlankScreen />;

  const roundingStep = convertToMinorUnits(business.rounding, currency);
  const totals = previewTotals(values, { currency, roundingStep, editedSale });
  const total = totals?.total ?? 0;
  const paidNow = tryParse(() => parsePaidNow(values, currency));
  const paidAmount = paidNow ? (paidNow.amount ?? total) : 0;
  const creditDays = editedSale ? countDaysBetween(editedSale.date, editedSale.dueDate) : account.creditDays;
  const dueText = SALE_TEXT.describeDueDate(formatInlineDate(addDays(date, creditDays), today));
  const formProps = { form, keypad };

  return (
    <FormScreen
      title={editedSale ? EDIT_TEXT.describeSale(editedSale.number) : account.name}
      subtitle={joinDetails(describeBalance(account.balance, currency), dueText)}
      actions={
        <FormDateField isCompact form={form} name="date" label={COMMON_TEXT.date} today={today} maxDate={today} />
      }
      form={form}
      command={command}
      submitLabel={editedSale ? EDIT_TEXT.save : SALE_TEXT.save}
      footer={
        <>
          <DraftLineWarning values={values} items={items} />
          <CreditLimitWarning account={account} newBalance={previewBalance(account, total - paidAmount, editedSale)} />
          {paidNow?.method === 'cash' && <CashLimitWarning customerId={customerId} date={date} amount={paidAmount} />}
          {editedSale && <UnmovedPaymentWarning sale={editedSale} values={values} />}
          <Row>
            {keypad.activeField !== null && <HideKeypadButton onPress={keypad.hideKeypad} />}
            <SaleTotalRow totals={totals} />
          </Row>
          <SaleKeypad {...formProps} />
        </>
      }
    >
      <FormFieldError form={form} name="date" />
      <FinishedLines {...formProps} items={items} />
      <ItemChips {...formProps} items={items} />
      <DraftLineFields {...formProps} items={items} />
      <SaleOptions
        {...formProps}
        payableText={editedSale ? null : formatMoney(total, currency, { omitsSymbol: true })}
      />

      {editedSale && (
        <EditFields
          form={form}
          customerName={account.name}
          reasons={EDIT_TEXT.saleReasons}
          onFocus={keypad.hideKeypad}
        />
      )}
    </FormScreen>
  );
}
