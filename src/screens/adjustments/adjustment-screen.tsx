import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { type AdjustmentRequest, recordAdjustment } from '../../books/adjustments/adjustment-commands';
import { getCustomer } from '../../books/customers/customer-store';
import type { Customer } from '../../books/tables';
import type { IsoDate } from '../../domain/date';
import type { PaymentMethod } from '../../domain/entry';
import { type Money, parseMoney } from '../../domain/money';
import { ADJUSTMENT_KIND_TEXT, ADJUSTMENT_TEXT } from '../../text/adjustments';
import { COMMON_TEXT } from '../../text/common';
import { ENTRY_KIND_LABELS, METHOD_LABELS } from '../../text/entries';
import { ENTRY_FIELD_LABELS } from '../../text/entry-details';
import { describeBalance, formatMoneyInput } from '../../text/format-money';
import { BlankScreen } from '../../ui/blank-screen';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chips';
import { FieldWithAction } from '../../ui/fields/field-with-action';
import { FormChipGroup } from '../../ui/fields/form-fields';
import { useFormField } from '../../ui/fields/use-form-field';
import { Text } from '../../ui/text';
import { EntryDateField } from '../entry/entry-date-field';
import { type RouteProps, useAppNavigation } from '../navigation';
import { FormScreen } from '../common/form-containers';
import { MoneyField } from '../common/money-field';
import { ReasonField } from '../common/reason-field';
import { useBooks, useCurrency, useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useFormCommand } from '../common/use-command';
import { useDateRollover } from '../common/use-date-rollover';

type Kind = AdjustmentRequest['kind'];

interface AdjustmentValues {
  kind: Kind;
  amount: string;
  method: PaymentMethod;
  date: IsoDate;
  note: string;
}

/** The first kind is the default. */
function listAvailableKinds(balance: Money): [Kind, ...Kind[]] {
  if (balance === 0) return ['charge'];
  return balance < 0 ? ['refund', 'charge'] : ['waiver', 'writeOff', 'charge'];
}

function AdjustmentForm({ customer }: { customer: Customer }): ReactNode {
  const navigation = useAppNavigation();
  const books = useBooks();
  const currency = useCurrency();
  const kinds = listAvailableKinds(customer.balance);
  const form = useForm<AdjustmentValues>({
    defaultValues: { kind: kinds[0], amount: '', method: 'cash', date: useToday(), note: '' },
  });
  useDateRollover(form);
  const { value: kind, onChange: selectKind } = useFormField<AdjustmentValues, Kind>({ form, name: 'kind' });
  const command = useFormCommand(form, {
    execute(values) {
      const amount = parseMoney(values.amount, currency, 'amount');
      return books.write(recordAdjustment, { ...values, customerId: customer.id, amount });
    },
    onSuccess: navigation.goBack,
  });
  const kindText = ADJUSTMENT_KIND_TEXT[kind];

  function fillBalance(): void {
    form.clearErrors('amount');
    form.setValue('amount', formatMoneyInput(customer.balance, currency), { shouldDirty: true });
  }

  return (
    <FormScreen
      title={customer.name}
      subtitle={describeBalance(customer.balance, currency)}
      form={form}
      command={command}
      submitLabel={kindText.save}
    >
      <ChipGroup
        label={ADJUSTMENT_TEXT.kind}
        options={kinds}
        value={kind}
        getLabel={(option) => ENTRY_KIND_LABELS[option]}
        onChange={selectKind}
      />
      <Text tone="muted">{kindText.hint}</Text>
      <FieldWithAction
        action={
          kind !== 'charge' && <Button variant="link" label={ADJUSTMENT_TEXT.fillBalance} onPress={fillBalance} />
        }
      >
        <MoneyField form={form} name="amount" label={COMMON_TEXT.amount} variant="display" />
      </FieldWithAction>
      {kind === 'refund' && (
        <FormChipGroup form={form} name="method" label={ENTRY_FIELD_LABELS.method} labels={METHOD_LABELS} />
      )}
      <ReasonField form={form} name="note" suggestions={kindText.reasons} />
      <EntryDateField form={form} name="date" />
    </FormScreen>
  );
}

export function AdjustmentScreen({ route }: RouteProps<'Adjustment'>): ReactNode {
  const customer = useBooksQuery(getCustomer, route.params.customerId);
  return customer ? <AdjustmentForm customer={customer} /> : <BlankScreen />;
}
