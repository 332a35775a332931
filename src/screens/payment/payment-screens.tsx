import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { getActivePayment } from '../../books/entries/entry-queries';
import { editPayment, recordPayment } from '../../books/payments/payment-commands';
import { getPaymentContext, type PaymentContext } from '../../books/payments/payment-queries';
import type { Payment } from '../../domain/entry';
import { BlankScreen } from '../../ui/blank-screen';
import { useBooks, useCurrency, useToday } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { useDateRollover } from '../common/use-date-rollover';
import { useEditReview } from '../corrections/use-edit-review';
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
  const books = useBooks();
  const currency = useCurrency();
  const setSavedEntry = useSetSavedEntry();
  const form = useForm({ defaultValues: buildNewPaymentValues(context, currency, useToday()) });
  useDateRollover(form);
  const action = useFormAction(form, {
    execute: (values) =>
      books.write(recordPayment, {
        ...parsePaymentRequest(values, currency),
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

function EditPaymentForm({ payment }: { payment: Payment }): ReactNode {
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const form = useForm({ defaultValues: buildEditPaymentValues(payment, currency) });
  const context = useBooksQuery(getPaymentContext, useWatch({ control: form.control, name: 'customerId' }), payment.id);
  const review = useEditReview(navigation.goBack);
  const action = useFormAction(form, {
    kind: 'check',
    isSingleUse: false,
    execute(values) {
      const request = { ...parsePaymentRequest(values, currency), note: payment.note };
      return review.open((tx, options) => editPayment(tx, payment.id, { ...request, ...options }));
    },
  });
  if (!context) return <BlankScreen />;
  return (
    <>
      <PaymentForm
        form={form}
        action={{ ...action, hasSucceeded: review.isSaved }}
        context={context}
        editedPayment={payment}
      />
      {review.sheet}
    </>
  );
}

export function EditPaymentScreen({ route }: RouteProps<'EditPayment'>): ReactNode {
  const payment = useBooksQuery(getActivePayment, route.params.entryId);
  return payment ? <EditPaymentForm payment={payment} /> : <BlankScreen />;
}
