import { type ReactNode, useEffect } from 'react';
import { editPayment, recordPayment } from '../../books/payments/payment-commands';
import { getEditedPayment, getPaymentContext, type PaymentContext } from '../../books/payments/payment-queries';
import type { Payment } from '../../domain/entry';
import { BlankScreen } from '../../ui/blank-screen';
import { useRouteState } from '../../ui/use-route-state';
import { useCurrency } from '../common/services';
import { useAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { useEditReview } from '../corrections/use-edit-review';
import { CustomerField } from '../customers/customer-sheet';
import { type RouteProps, useAppNavigation } from '../routes';
import { useClosingWrite } from '../saved-entry/use-closing-write';
import { PaymentForm } from './payment-form';
import { parsePaymentRequest } from './payment-form-values';
import { usePaymentEditor } from './use-payment-editor';

function NewPaymentForm({ context }: { context: PaymentContext }): ReactNode {
  const currency = useCurrency();
  const editor = usePaymentEditor(context);
  const { values, plan } = editor;
  const { write, closeForm } = useClosingWrite(editor.draft.write);
  const action = useAction({
    isSingleUse: true,
    reportsRunning: false,
    showFieldError: editor.showFieldError,
    execute(_: void, decisions) {
      editor.clearError();
      return write(recordPayment, {
        ...parsePaymentRequest(values, context, currency),
        decisions,
        waivedAmount: plan.waivedAmount,
        recoversWriteOff: values.recoversWriteOff,
      });
    },
    onSuccess: ({ payment, balance }) =>
      closeForm({ entries: [payment], balance, customerName: context.account.distinctName }),
  });
  return <PaymentForm editor={editor} action={action} context={context} />;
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
  const editor = usePaymentEditor(context, payment);
  const { customerId } = editor.values;
  // A restored draft can change the customer too.
  useEffect(() => onCustomerChange(customerId), [customerId, onCustomerChange]);
  const review = useEditReview(navigation.goBack);
  const action = useAction({
    kind: 'check',
    showFieldError: editor.showFieldError,
    execute() {
      editor.clearError();
      const edit = { ...parsePaymentRequest(editor.values, context, currency), note: payment.note };
      return review.open((tx, options) => editPayment(tx, payment.id, { ...edit, ...options }));
    },
  });

  function changeCustomer(newCustomerId: number): void {
    if (newCustomerId === customerId) return;
    editor.changeValues({ customerId: newCustomerId, choices: newCustomerId === payment.customerId ? null : [] });
  }

  return (
    <PaymentForm
      editor={editor}
      action={{ ...action, hasSucceeded: review.isSaved }}
      context={context}
      editedPayment={payment}
    >
      <CustomerField name={context.account.distinctName} onChange={changeCustomer} />
      {review.sheet}
    </PaymentForm>
  );
}

export function EditPaymentScreen({ route }: RouteProps<'EditPayment'>): ReactNode {
  const [newCustomerId, setNewCustomerId] = useRouteState<number | null>(null);
  const edited = useBooksQuery(getEditedPayment, route.params.entryId, newCustomerId);
  if (!edited) return <BlankScreen />;
  return (
    <EditPaymentForm
      {...edited}
      onCustomerChange={(customerId) => setNewCustomerId(customerId === edited.payment.customerId ? null : customerId)}
    />
  );
}
