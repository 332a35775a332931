import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import type { PaymentContext } from '../../books/payments/payment-queries';
import type { Payment } from '../../domain/entry';
import { PAYMENT_TEXT } from '../../text/collecting';
import { COMMON_TEXT } from '../../text/common';
import { describeAmountOverdue, PLACE_LABELS } from '../../text/entries';
import { describeBalance, formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { EDIT_TEXT } from '../../text/selling';
import { FormChipGroup, FormDateField, FormFieldError } from '../../ui/fields/form-fields';
import { HideKeypadButton, Keypad } from '../../ui/keypad';
import { LAYOUT, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { EditFields } from '../common/edit-fields';
import { FormScreen } from '../common/form-containers';
import { MoneyField } from '../common/money-field';
import { useCurrency, useToday } from '../common/services';
import { useAmountKeypad } from '../common/use-amount-keypad';
import type { CommandState } from '../common/use-command';
import { AllocationCard } from './allocation-card';
import { MethodFields } from './method-fields';
import { type PaymentFormValues, previewPaymentForm } from './payment-form-values';
import { CashLimitWarning } from './payment-warnings';

const KEYS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
];

interface PaymentFormProps {
  form: UseFormReturn<PaymentFormValues>;
  command: CommandState;
  context: PaymentContext;
  editedPayment?: Payment;
}

export function PaymentForm({ form, command, context, editedPayment }: PaymentFormProps): ReactNode {
  const currency = useCurrency();
  const today = useToday();
  const keypad = useAmountKeypad<PaymentFormValues, 'amount'>(form, editedPayment ? null : 'amount');
  const values = useWatch({ control: form.control }) as PaymentFormValues;
  const preview = previewPaymentForm(values, context, { currency, editedPayment });
  const { name, balance, overdueAmount } = context.account;
  const overdueText = overdueAmount > 0 && describeAmountOverdue(formatMoney(overdueAmount, currency));

  const footer = (
    <>
      <FormFieldError form={form} name="choices" />
      {values.method === 'cash' && (
        <CashLimitWarning
          customerId={values.customerId}
          date={values.date}
          amount={preview.amount}
          editedPaymentId={editedPayment?.id}
        />
      )}
      <Row>
        {keypad.activeField !== null && <HideKeypadButton onPress={keypad.hideKeypad} />}
        <Row accessible style={LAYOUT.fill}>
          <Text variant="barCaption" tone="muted" style={LAYOUT.fill}>
            {preview.newBalance < 0 ? PAYMENT_TEXT.willHaveAdvance : PAYMENT_TEXT.willOwe}
          </Text>
          <Text variant="figure">{formatMoney(Math.abs(preview.newBalance), currency)}</Text>
        </Row>
      </Row>
      {keypad.activeField !== null && <Keypad layout={KEYS} onKeyPress={keypad.pressKey} />}
    </>
  );

  return (
    <FormScreen
      title={editedPayment ? EDIT_TEXT.describePayment(editedPayment.number) : name}
      subtitle={joinDetails(describeBalance(balance, currency), overdueText)}
      actions={
        <FormDateField isCompact form={form} name="date" label={COMMON_TEXT.date} today={today} maxDate={today} />
      }
      form={form}
      command={command}
      submitLabel={editedPayment ? EDIT_TEXT.save : PAYMENT_TEXT.save}
      footer={footer}
    >
      <FormFieldError form={form} name="date" />
      <MoneyField form={form} label={PAYMENT_TEXT.amount} variant="display" {...keypad.getFieldProps('amount')} />
      <FormChipGroup form={form} name="method" label={PAYMENT_TEXT.method} labels={PAYMENT_TEXT.methods} />
      <FormChipGroup form={form} name="place" label={PAYMENT_TEXT.place} labels={PLACE_LABELS} />
      <MethodFields
        form={form}
        amount={preview.amount}
        editedPaymentId={editedPayment?.id ?? null}
        onFocus={keypad.hideKeypad}
      />
      <AllocationCard form={form} debits={context.debits} preview={preview} isEditing={editedPayment !== undefined} />
      {editedPayment && (
        <EditFields
          form={form}
          customerName={name}
          reasons={EDIT_TEXT.paymentReasons}
          onFocus={keypad.hideKeypad}
          onCustomerChange={() => form.setValue('choices', [])}
        />
      )}
    </FormScreen>
  );
}
