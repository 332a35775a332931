import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { type ReactNode, useMemo, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Account } from '../../books/customers/account';
import type { PaymentContext } from '../../books/payments/payment-queries';
import { CRATE_FIELDS, type CrateField, hasCrates } from '../../domain/crates';
import { COLLECTION_PLACES, type Payment, PAYMENT_METHODS, type PaymentMethod } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { getActiveUpiId } from '../../domain/upi';
import { describeBalance, formatMoney, formatMoneyInput } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { IconButton } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { FormChipGroup, FormDateField, FormFieldError, FormTextField } from '../../ui/fields/form-fields';
import { HideKeypadButton, Keypad } from '../../ui/keypad';
import { Column, LAYOUT, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { FormScreen } from '../common/form-containers';
import { MoneyField } from '../common/money-field';
import { useBusinessState, useCurrency, useToday } from '../common/services';
import { UpiCard } from '../common/upi-card';
import type { ActionState } from '../common/use-action';
import { useAmountKeypad } from '../common/use-amount-keypad';
import { AllocationCard } from './allocation-card';
import { MethodFields } from './method-fields';
import { listAmountOptions, type PaymentFormValues, planPaymentForm } from './payment-form-values';
import { DayWarnings, PastDayWarnings } from './payment-warnings';

const KEYS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
];

function AccountSubtitle({ account: { balance, overdueAmount } }: { account: Account }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const overdueText = overdueAmount > 0 && t('balance.amountOverdue', { amount: formatMoney(overdueAmount, currency) });
  return (
    <Text variant="barCaption" tone={overdueAmount > 0 ? 'danger' : 'muted'}>
      {joinDetails(
        (overdueAmount === 0 || overdueAmount < balance) && describeBalance(t, balance, currency),
        overdueText,
      )}
    </Text>
  );
}

interface AmountChipsProps {
  context: PaymentContext;
  amount: Money;
  onSelect: (amount: Money) => void;
}

function AmountChips({ context, amount, onSelect }: AmountChipsProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const options = listAmountOptions(context);
  const labels = new Map(options.map((option) => [option.amount, t(`payment.amountOptions.${option.name}`)]));
  // A single sum that is due is already in the field.
  if (options.length < 2 && options[0]?.name !== 'everything') return null;
  return (
    <ChipGroup
      scrolls
      label={t('payment.usualAmounts')}
      options={[...labels.keys()]}
      value={labels.has(amount) ? amount : null}
      getLabel={(option) => formatMoney(option, currency)}
      getDetail={(option) => labels.get(option)}
      onChange={onSelect}
    />
  );
}

function NewBalance({ balance }: { balance: Money }): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const colors = useColors();
  const isAdvance = balance < 0;
  return (
    <View accessible role="status" style={[styles.balance, isAdvance && { backgroundColor: colors.warningSoft }]}>
      <Text variant="barCaption" tone={isAdvance ? 'warning' : 'muted'} align="right">
        {isAdvance ? t('payment.willHaveAdvance') : t('payment.willOwe')}
      </Text>
      <Text variant="figure" tone={isAdvance ? 'warning' : 'text'} align="right">
        {formatMoney(Math.abs(balance), currency)}
      </Text>
    </View>
  );
}

interface PaymentFormProps {
  form: UseFormReturn<PaymentFormValues>;
  action: ActionState;
  context: PaymentContext;
  editedPayment?: Payment;
  /** Shown above the amount. */
  children?: ReactNode;
}

export function PaymentForm({ form, action, context, editedPayment, children }: PaymentFormProps): ReactNode {
  const t = useTranslator();
  const { business, currency } = useBusinessState();
  const today = useToday();
  const values = useWatch({ control: form.control }) as PaymentFormValues;
  const { customerId, date, method } = values;
  const plan = useMemo(() => planPaymentForm(values, context, currency), [values, context, currency]);
  const editedPaymentId = editedPayment?.id ?? null;
  const cashAmount = method === 'cash' ? plan.amount : null;

  // The QR code takes the keypad's place, so that neither it nor the amount can be covered or scrolled away.
  const acceptsUpi = !editedPayment && getActiveUpiId(business) !== null;
  const hasQrCode = acceptsUpi && method === 'transfer';
  const [isTypingText, setIsTypingText] = useState(false);
  const keypad = useAmountKeypad<PaymentFormValues, 'amount' | CrateField>(
    form,
    editedPayment || (hasQrCode && plan.amount > 0) ? null : 'amount',
  );
  const showsKeypad = keypad.activeField !== null;
  const showsQrCode = hasQrCode && !showsKeypad && !isTypingText;
  const suggestedAmount = plan.isAmountSuggested ? plan.amount : null;

  function setAmount(amount: Money): void {
    form.clearErrors('amount');
    form.setValue('amount', formatMoneyInput(amount, currency), { shouldDirty: true });
  }

  function pressKey(key: string): void {
    if (keypad.activeField !== 'amount') return keypad.pressKey(key);
    if (suggestedAmount !== null && !form.getValues('isAmountTouched')) setAmount(suggestedAmount);
    form.setValue('isAmountTouched', true);
    keypad.pressKey(key);
  }

  function selectAmount(amount: Money): void {
    setAmount(amount);
    if (showsKeypad) keypad.activateField('amount');
  }

  function hideKeypad(): void {
    keypad.hideKeypad();
    setIsTypingText(false);
    Keyboard.dismiss();
  }

  function startTypingText(): void {
    keypad.hideKeypad();
    setIsTypingText(true);
  }

  function selectMethod(newMethod: PaymentMethod): void {
    form.setValue('method', newMethod, { shouldDirty: true });
    const needsRoom = newMethod === 'cheque' || (newMethod === 'transfer' && acceptsUpi);
    if (needsRoom && plan.amount > 0) hideKeypad();
    else if (!showsKeypad && !editedPayment) keypad.activateField('amount');
  }

  const amountProps = keypad.getFieldProps('amount');
  const footer = (
    <>
      <FormFieldError form={form} name="choices" />
      {action.failure === null &&
        (date === context.today.date ? (
          <DayWarnings day={context.today} cashAmount={cashAmount} />
        ) : (
          <PastDayWarnings
            customerId={customerId}
            date={date}
            editedPaymentId={editedPaymentId}
            cashAmount={cashAmount}
          />
        ))}
      <Row wraps>
        <FormChipGroup
          form={form}
          name="place"
          label={t('payment.place')}
          options={COLLECTION_PLACES}
          getLabel={(option) => t(`places.${option}`)}
        />
        {!editedPayment && <NewBalance balance={plan.newBalance} />}
      </Row>
      {showsKeypad && <Keypad layout={KEYS} onKeyPress={pressKey} />}
      {showsQrCode && <UpiCard amount={plan.amount} />}
    </>
  );

  return (
    <FormScreen
      title={editedPayment ? t('editing.paymentTitle', { number: editedPayment.number }) : context.account.distinctName}
      subtitle={<AccountSubtitle account={context.account} />}
      actions={
        <FormDateField isCompact form={form} name="date" label={t('common.date')} today={today} maxDate={today} />
      }
      form={form}
      action={action}
      submitLabel={editedPayment ? t('editing.save') : t('payment.save')}
      footer={footer}
    >
      <FormFieldError form={form} name="date" />
      {children}
      <Column>
        <MoneyField
          form={form}
          label={t('payment.amount')}
          variant="display"
          {...amountProps}
          {...(suggestedAmount !== null && { value: formatMoney(suggestedAmount, currency, { omitsSymbol: true }) })}
          onChange={(event) => {
            form.setValue('isAmountTouched', true);
            amountProps.onChange?.(event);
          }}
          trailing={
            <View style={styles.amountAction}>
              {hasQrCode
                ? !showsQrCode && (
                    <IconButton icon={QrCodeIcon} tone="primary" label={t('payment.showQrCode')} onPress={hideKeypad} />
                  )
                : showsKeypad && <HideKeypadButton onPress={hideKeypad} />}
            </View>
          }
        />
        {!editedPayment && <AmountChips context={context} amount={plan.amount} onSelect={selectAmount} />}
        <ChipGroup
          label={t('payment.method')}
          options={PAYMENT_METHODS}
          value={method}
          getLabel={(option) => t(`payment.methods.${option}`)}
          onChange={selectMethod}
        />
      </Column>
      <MethodFields form={form} editedPaymentId={editedPaymentId} onFocus={startTypingText} />
      {(business.tracksCrates || hasCrates(editedPayment ?? {})) && (
        <Row style={styles.crates}>
          {CRATE_FIELDS.map((field) => (
            <View key={field} style={LAYOUT.fill}>
              <FormTextField form={form} label={t(`crates.fields.${field}`)} {...keypad.getFieldProps(field)} />
            </View>
          ))}
        </Row>
      )}
      <AllocationCard form={form} debits={context.debits} plan={plan} isEditing={editedPayment !== undefined} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  balance: {
    flexGrow: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACING.sm,
  },
  crates: { alignItems: 'flex-start' },
  amountAction: { paddingRight: SPACING.sm },
});
