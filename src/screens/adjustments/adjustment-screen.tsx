import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { type AdjustmentRequest, recordAdjustment } from '../../books/adjustments/adjustment-commands';
import { type Account, getAccount } from '../../books/customers/account';
import type { IsoDate } from '../../domain/date';
import { PAYMENT_METHODS, type PaymentMethod } from '../../domain/entry';
import { type Money, parseMoney } from '../../domain/money';
import { describeBalance, formatMoneyInput } from '../../text/format-money';
import type { ReasonCode } from '../../text/presets';
import { BlankScreen } from '../../ui/blank-screen';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { FieldWithAction } from '../../ui/fields/field-with-action';
import { FormChipGroup } from '../../ui/fields/form-fields';
import { useFormField } from '../../ui/fields/use-form-field';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { EntryDateField } from '../common/entry-date-field';
import { FormScreen } from '../common/form-containers';
import { MoneyField } from '../common/money-field';
import { ReasonField } from '../common/reason-field';
import { useBooks, useCurrency, useToday } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { useDateRollover } from '../common/use-date-rollover';
import { type RouteProps, useAppNavigation } from '../routes';

type Kind = AdjustmentRequest['kind'];

interface AdjustmentValues {
  kind: Kind;
  amount: string;
  method: PaymentMethod;
  date: IsoDate;
  note: string;
}

const REASONS: Record<Kind, ReasonCode[]> = {
  waiver: ['roundedDown', 'goodwill'],
  writeOff: ['shopClosed', 'cannotBeReached', 'willNotPay'],
  charge: ['bankCharge', 'cratesNotReturned', 'transport'],
  refund: ['paidTooMuch', 'accountClosed'],
};

/** The first kind is the default. */
function listAvailableKinds(balance: Money): [Kind, ...Kind[]] {
  if (balance === 0) return ['charge'];
  return balance < 0 ? ['refund', 'charge'] : ['waiver', 'writeOff', 'charge'];
}

function AdjustmentForm({ customer }: { customer: Account }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const books = useBooks();
  const currency = useCurrency();
  const kinds = listAvailableKinds(customer.balance);
  const form = useForm<AdjustmentValues>({
    defaultValues: { kind: kinds[0], amount: '', method: 'cash', date: useToday(), note: '' },
  });
  useDateRollover(form);
  const { value: kind, onChange: selectKind } = useFormField<AdjustmentValues, Kind>({ form, name: 'kind' });
  const action = useFormAction(form, {
    execute(values) {
      const amount = parseMoney(values.amount, currency, 'amount');
      return books.write(recordAdjustment, { ...values, customerId: customer.id, amount });
    },
    onSuccess: navigation.goBack,
  });

  function fillBalance(): void {
    form.clearErrors('amount');
    form.setValue('amount', formatMoneyInput(customer.balance, currency), { shouldDirty: true });
  }

  return (
    <FormScreen
      title={customer.distinctName}
      subtitle={describeBalance(t, customer.balance, currency)}
      form={form}
      action={action}
      submitLabel={t(`adjustment.kinds.${kind}.save`)}
    >
      <ChipGroup
        label={t('adjustment.kind')}
        options={kinds}
        value={kind}
        getLabel={(option) => t(`entryKinds.${option}`)}
        onChange={selectKind}
      />
      <Text tone="muted">{t(`adjustment.kinds.${kind}.hint`)}</Text>
      <FieldWithAction
        action={
          kind !== 'charge' && <Button variant="link" label={t('adjustment.fillBalance')} onPress={fillBalance} />
        }
      >
        <MoneyField form={form} name="amount" label={t('common.amount')} variant="display" />
      </FieldWithAction>
      {kind === 'refund' && (
        <FormChipGroup
          form={form}
          name="method"
          label={t('entry.fields.method')}
          options={PAYMENT_METHODS}
          getLabel={(option) => t(`methods.${option}`)}
        />
      )}
      <ReasonField form={form} name="note" suggestions={REASONS[kind]} />
      <EntryDateField form={form} name="date" />
    </FormScreen>
  );
}

export function AdjustmentScreen({ route }: RouteProps<'Adjustment'>): ReactNode {
  const customer = useBooksQuery(getAccount, route.params.customerId);
  return customer ? <AdjustmentForm customer={customer} /> : <BlankScreen />;
}
