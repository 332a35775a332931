import { type ReactNode, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { editPayment, recordPayment } from '../../books/payments/payment-commands';
import { getEditedPayment, getPaymentContext, type PaymentContext } from '../../books/payments/payment-queries';
import type { Payment } from '../../domain/entry';
import { BlankScreen } from '../../ui/blank-screen';
import { useCurrency, useToday } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { useClosingWrite } from '../common/use-closing-write';
import { useDateRollover } from '../common/use-date-rollover';
import { useFormDraft } from '../common/use-draft';
import { useEditForm } from '../corrections/use-edit-review';
import { CustomerField } from '../customers/customer-sheet';
import { type RouteProps, useAppNavigation } from '../routes';
import { useSetSavedEntry } from '../saved-entry/saved-entry-context';
import { PaymentForm } from './payment-form';
import {
  buildEditPaymentValues,
  buildNewPaymentValues,
  parsePaymentRequest,
  planPaymentForm,
} from './payment-form-values';

function NewPaymentForm({ context }: { context: PaymentContext }): ReactNode {
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const setSavedEntry = useSetSavedEntry();
  const form = useForm({ defaultValues: buildNewPaymentValues(context, useToday()) });
  const write = useClosingWrite(useFormDraft(form).write);
  useDateRollover(form);
  const action = useFormAction(form, {
    reportsRunning: false,
    execute: (values, decisions) =>
      write(recordPayment, {
        ...parsePaymentRequest(values, context, currency),
        decisions,
        waivedAmount: planPaymentForm(values, context, currency).waivedAmount,
        recoversWriteOff: values.recoversWriteOff,
      }),
    onSuccess({ payment, balance }) {
      setSavedEntry({ entries: [payment], balance, customerName: context.account.distinctName });
      navigation.goBack();
    },
  });
  return <PaymentForm form={form} action={action} context={context} />;
}

export function NewPaymentScreen({ route }: RouteProps<'NewPayment'>): ReactNode {
  const context = useBooksQuery(getPaymentContext, route.params.customerId, null);
  return context ? <NewPaymentForm context={context} /> : <BlankScreen />;
}

interface EditPaymentFormProps {
  payment: Payment;
  context: PaymentContext;
  onCustomerChange: (customerId: number) => void;
}

function EditPaymentForm({ payment, context, onCustomerChange }: EditPaymentFormProps): ReactNode {
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const form = useForm({ defaultValues: buildEditPaymentValues(payment, currency) });
  const customerId = useWatch({ control: form.control, name: 'customerId' });
  useFormDraft(form);
  // A restored draft can change the customer too.
  useEffect(() => onCustomerChange(customerId), [customerId, onCustomerChange]);
  const action = useEditForm(
    form,
    (tx, values, options) =>
      editPayment(tx, payment.id, {
        ...parsePaymentRequest(values, context, currency),
        note: payment.note,
        ...options,
      }),
    navigation.goBack,
  );

  function changeCustomer(newCustomerId: number): void {
    if (newCustomerId === customerId) return;
    form.setValue('customerId', newCustomerId, { shouldDirty: true });
    form.setValue('choices', newCustomerId === payment.customerId ? null : []);
  }

  return (
    <PaymentForm form={form} action={action} context={context} editedPayment={payment}>
      <CustomerField name={context.account.distinctName} onChange={changeCustomer} />
      {action.sheet}
    </PaymentForm>
  );
}

export function EditPaymentScreen({ route }: RouteProps<'EditPayment'>): ReactNode {
  const [newCustomerId, setNewCustomerId] = useState<number | null>(null);
  const edited = useBooksQuery(getEditedPayment, route.params.entryId, newCustomerId);
  if (!edited) return <BlankScreen />;
  return (
    <EditPaymentForm
      {...edited}
      onCustomerChange={(customerId) => setNewCustomerId(customerId === edited.payment.customerId ? null : customerId)}
    />
  );
}
