import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import type { Account } from '../../books/customers/account';
import { listItemSuggestions } from '../../books/sales/item-suggestions';
import { addDays, countDaysBetween } from '../../domain/date';
import type { Sale } from '../../domain/entry';
import { previewBalance } from '../../domain/entry-preview';
import { convertToMinorUnits } from '../../domain/money';
import { tryParse } from '../../domain/violation';
import { formatInlineDate } from '../../text/format-date';
import { describeBalance, formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { BlankScreen } from '../../ui/blank-screen';
import { FormDateField, FormFieldError } from '../../ui/fields/form-fields';
import { HideKeypadButton } from '../../ui/keypad';
import { Row } from '../../ui/layout';
import { useTranslator } from '../../ui/use-translator';
import { FormScreen } from '../common/form-containers';
import { useBusinessState, useToday } from '../common/services';
import type { ActionState } from '../common/use-action';
import { useAmountKeypad } from '../common/use-amount-keypad';
import { useBooksQuery } from '../common/use-books-query';
import { EditFields } from '../customers/edit-fields';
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
  action: ActionState;
  account: Account | undefined;
  editedSale?: Sale;
}

export function SaleForm({ form, action, account, editedSale }: SaleFormScreenProps): ReactNode {
  const t = useTranslator();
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
  const dueText = t('sale.dueDate', { date: formatInlineDate(t, addDays(date, creditDays), today) });
  const formProps = { form, keypad };

  return (
    <FormScreen
      title={editedSale ? t('editing.saleTitle', { number: editedSale.number }) : account.name}
      subtitle={joinDetails(describeBalance(t, account.balance, currency), dueText)}
      actions={
        <FormDateField isCompact form={form} name="date" label={t('common.date')} today={today} maxDate={today} />
      }
      form={form}
      action={action}
      submitLabel={editedSale ? t('editing.save') : t('sale.save')}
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
          reasons={['wrongWeight', 'wrongRate', 'wrongCustomer', 'wrongDate']}
          onFocus={keypad.hideKeypad}
        />
      )}
    </FormScreen>
  );
}
