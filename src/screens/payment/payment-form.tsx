import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import type { PaymentContext } from '../../books/payments/payment-queries';
import { COLLECTION_PLACES, type Payment, PAYMENT_METHODS } from '../../domain/entry';
import { describeBalance, formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { FormChipGroup, FormDateField, FormFieldError } from '../../ui/fields/form-fields';
import { HideKeypadButton, Keypad } from '../../ui/keypad';
import { LAYOUT, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { FormScreen } from '../common/form-containers';
import { MoneyField } from '../common/money-field';
import { useCurrency, useToday } from '../common/services';
import type { ActionState } from '../common/use-action';
import { useAmountKeypad } from '../common/use-amount-keypad';
import { CustomerField } from '../customers/customer-sheet';
import { AllocationCard } from './allocation-card';
import { MethodFields } from './method-fields';
import { type PaymentFormValues, planPaymentForm } from './payment-form-values';
import { CashLimitWarning } from './payment-warnings';

const KEYS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
];

interface PaymentFormProps {
  form: UseFormReturn<PaymentFormValues>;
  action: ActionState;
  context: PaymentContext;
  editedPayment?: Payment;
}

export function PaymentForm({ form, action, context, editedPayment }: PaymentFormProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  const keypad = useAmountKeypad<PaymentFormValues, 'amount'>(form, editedPayment ? null : 'amount');
  const values = useWatch({ control: form.control }) as PaymentFormValues;
  const preview = planPaymentForm(values, context, currency);
  const { newBalance } = preview;
  const { distinctName: name, balance, overdueAmount } = context.account;
  const overdueText = overdueAmount > 0 && t('balance.amountOverdue', { amount: formatMoney(overdueAmount, currency) });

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
        {!editedPayment && (
          <Row accessible style={LAYOUT.fill}>
            <Text variant="barCaption" tone="muted" style={LAYOUT.fill}>
              {newBalance < 0 ? t('payment.willHaveAdvance') : t('payment.willOwe')}
            </Text>
            <Text variant="figure">{formatMoney(Math.abs(newBalance), currency)}</Text>
          </Row>
        )}
      </Row>
      {keypad.activeField !== null && <Keypad layout={KEYS} onKeyPress={keypad.pressKey} />}
    </>
  );

  return (
    <FormScreen
      title={editedPayment ? t('editing.paymentTitle', { number: editedPayment.number }) : name}
      subtitle={joinDetails(describeBalance(t, balance, currency), overdueText)}
      actions={
        <FormDateField isCompact form={form} name="date" label={t('common.date')} today={today} maxDate={today} />
      }
      form={form}
      action={action}
      submitLabel={editedPayment ? t('editing.save') : t('payment.save')}
      footer={footer}
    >
      <FormFieldError form={form} name="date" />
      <MoneyField form={form} label={t('payment.amount')} variant="display" {...keypad.getFieldProps('amount')} />
      <FormChipGroup
        form={form}
        name="method"
        label={t('payment.method')}
        options={PAYMENT_METHODS}
        getLabel={(option) => t(`payment.methods.${option}`)}
      />
      <FormChipGroup
        form={form}
        name="place"
        label={t('payment.place')}
        options={COLLECTION_PLACES}
        getLabel={(option) => t(`places.${option}`)}
      />
      <MethodFields
        form={form}
        amount={preview.amount}
        editedPaymentId={editedPayment?.id ?? null}
        onFocus={keypad.hideKeypad}
      />
      <AllocationCard form={form} debits={context.debits} preview={preview} isEditing={editedPayment !== undefined} />
      {editedPayment && (
        <CustomerField
          name={name}
          onChange={(customerId) => {
            if (customerId === values.customerId) return;
            form.setValue('customerId', customerId, { shouldDirty: true });
            form.setValue('choices', null);
          }}
        />
      )}
    </FormScreen>
  );
}
