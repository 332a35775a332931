import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Account } from '../../books/customers/account';
import type { PaymentContext } from '../../books/payments/payment-queries';
import { CRATE_FIELDS, hasCrates } from '../../domain/crates';
import { COLLECTION_PLACES, type Payment, PAYMENT_METHODS } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { describeBalance, formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { Button, IconButton } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { FieldError } from '../../ui/fields/field-frame';
import { HideKeypadButton, Keypad } from '../../ui/keypad';
import { Column, LAYOUT, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { FailureNotice } from '../common/failure-notice';
import { HeaderDateField } from '../common/header-date-field';
import { LeaveGuard } from '../common/leave-guard';
import { useBusiness, useCurrency } from '../common/services';
import { UpiCard } from '../common/upi-card';
import { type ActionState, useDismissOnChange } from '../common/use-action';
import { AllocationCard } from './allocation-card';
import { MethodFields } from './method-fields';
import { findFieldError, PaymentNumberField } from './payment-fields';
import { listAmountOptions } from './payment-form-values';
import { DayWarnings, PastDayWarnings } from './payment-warnings';
import { isKeypadField, type PaymentEditor } from './use-payment-editor';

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
  editor: PaymentEditor;
  action: ActionState;
  context: PaymentContext;
  editedPayment?: Payment;
  /** Shown above the amount. */
  children?: ReactNode;
}

function PaymentFooter({ editor, action, context, editedPayment }: PaymentFormProps): ReactNode {
  const t = useTranslator();
  const { plan, input, changeValues } = editor;
  const { customerId, date, method, place } = editor.values;
  const cashAmount = method === 'cash' ? plan.amount : null;
  return (
    <>
      <FailureNotice failure={action.failure} />
      <FieldError error={findFieldError(editor, 'choices')} />
      {action.failure === null &&
        (date === context.today.date ? (
          <DayWarnings day={context.today} cashAmount={cashAmount} />
        ) : (
          <PastDayWarnings
            customerId={customerId}
            date={date}
            editedPaymentId={editedPayment?.id ?? null}
            cashAmount={cashAmount}
          />
        ))}
      <Row wraps>
        <ChipGroup
          label={t('payment.place')}
          options={COLLECTION_PLACES}
          value={place}
          getLabel={(option) => t(`places.${option}`)}
          onChange={(option) => changeValues({ place: option })}
        />
        {!editedPayment && <NewBalance balance={plan.newBalance} />}
      </Row>
      {isKeypadField(input) && <Keypad layout={KEYS} onKeyPress={editor.pressKey} />}
      {editor.hasQrCode && input === null && <UpiCard amount={plan.amount} />}
      <Button label={editedPayment ? t('editing.save') : t('payment.save')} onPress={action.run} />
    </>
  );
}

function AmountAction({ editor: { hasQrCode, input, setInput } }: { editor: PaymentEditor }): ReactNode {
  const t = useTranslator();
  const hideKeypad = (): void => setInput(null);
  return (
    <View style={styles.amountAction}>
      {hasQrCode
        ? input !== null && (
            <IconButton icon={QrCodeIcon} tone="primary" label={t('payment.showQrCode')} onPress={hideKeypad} />
          )
        : isKeypadField(input) && <HideKeypadButton onPress={hideKeypad} />}
    </View>
  );
}

export function PaymentForm({ editor, action, context, editedPayment, children }: PaymentFormProps): ReactNode {
  const t = useTranslator();
  const { tracksCrates } = useBusiness();

  const { date, method } = editor.values;
  useDismissOnChange(action, date);

  return (
    <Screen
      title={editedPayment ? t('editing.paymentTitle', { number: editedPayment.number }) : context.account.distinctName}
      subtitle={<AccountSubtitle account={context.account} />}
      actions={<HeaderDateField value={date} onChange={(value) => editor.changeValues({ date: value })} />}
      footer={<PaymentFooter editor={editor} action={action} context={context} editedPayment={editedPayment} />}
    >
      <FieldError error={findFieldError(editor, 'date')} />
      {children}
      <Column>
        <PaymentNumberField
          editor={editor}
          field="amount"
          label={t('payment.amount')}
          trailing={<AmountAction editor={editor} />}
        />
        {!editedPayment && <AmountChips context={context} amount={editor.plan.amount} onSelect={editor.selectAmount} />}
        <ChipGroup
          label={t('payment.method')}
          options={PAYMENT_METHODS}
          value={method}
          getLabel={(option) => t(`payment.methods.${option}`)}
          onChange={editor.selectMethod}
        />
      </Column>
      <MethodFields editor={editor} editedPaymentId={editedPayment?.id ?? null} />
      {(tracksCrates || hasCrates(editedPayment ?? {})) && (
        <Row style={styles.crates}>
          {CRATE_FIELDS.map((field) => (
            <View key={field} style={LAYOUT.fill}>
              <PaymentNumberField editor={editor} field={field} label={t(`crates.fields.${field}`)} />
            </View>
          ))}
        </Row>
      )}
      <AllocationCard editor={editor} debits={context.debits} isEditing={editedPayment !== undefined} />
      <LeaveGuard isDirty={editor.isDirty} isSaved={action.hasSucceeded} />
    </Screen>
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
