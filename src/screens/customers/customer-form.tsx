import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { findOpeningBalance, saveCustomerWithBalance } from '../../books/adjustments/opening-balance';
import { getCustomer } from '../../books/customers/customer-store';
import { BlankScreen } from '../../ui/blank-screen';
import { useTranslator } from '../../ui/use-translator';
import { FormScreen, FormSheet } from '../common/form-containers';
import { useBooks, useBusinessState, useToday } from '../common/services';
import { type ActionState, useFormAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { type RouteProps, useAppNavigation } from '../routes';
import { CustomerFields } from './customer-fields';
import {
  buildCustomerFormValues,
  type CustomerFormValues,
  parseCustomerForm,
  type StoredCustomer,
} from './customer-form-values';
import { RemoveCustomerButton } from './remove-customer-button';

interface CustomerFormOptions extends Partial<StoredCustomer> {
  /** The initial name of a new customer. */
  name?: string;
  onSuccess: (customerId: number) => void;
}

function useCustomerForm(options: CustomerFormOptions): {
  form: UseFormReturn<CustomerFormValues>;
  action: ActionState;
} {
  const books = useBooks();
  const { business, currency } = useBusinessState();
  const values = buildCustomerFormValues(options, { country: business.country, currency, today: useToday() });
  const form = useForm({ defaultValues: { ...values, name: options.name ?? values.name } });
  const action = useFormAction(form, {
    execute: (submitted, decisions) =>
      books.write(saveCustomerWithBalance, {
        ...parseCustomerForm(submitted, currency),
        editedId: options.customer?.id,
        decisions,
      }),
    onSuccess: options.onSuccess,
  });
  return { form, action };
}

export function NewCustomerSheet(props: CustomerFormOptions & { onClose: () => void }): ReactNode {
  const t = useTranslator();
  const { form, action } = useCustomerForm(props);
  return (
    <FormSheet
      title={t('customers.newCustomer')}
      form={form}
      action={action}
      submitLabel={t('customers.saveCustomer')}
      onClose={props.onClose}
    >
      <CustomerFields form={form} />
    </FormSheet>
  );
}

function CustomerForm(stored: Partial<StoredCustomer>): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const { customer } = stored;
  const { form, action } = useCustomerForm({
    ...stored,
    onSuccess: (customerId) => (customer ? navigation.goBack() : navigation.replace('Ledger', { customerId })),
  });
  const title = customer ? t('customers.editCustomer') : t('customers.newCustomer');
  return (
    <FormScreen title={title} form={form} action={action} submitLabel={t('customers.saveCustomer')}>
      <CustomerFields form={form} {...stored} />
      {customer?.archivedAt === null && (
        <RemoveCustomerButton customerId={customer.id} onConfirm={() => form.reset()} />
      )}
    </FormScreen>
  );
}

function StoredCustomerForm({ customerId }: { customerId: number }): ReactNode {
  const customer = useBooksQuery(getCustomer, customerId);
  const opening = useBooksQuery(findOpeningBalance, customerId);
  return customer && opening !== undefined ? <CustomerForm customer={customer} opening={opening} /> : <BlankScreen />;
}

export function CustomerFormScreen({ route }: RouteProps<'CustomerForm'>): ReactNode {
  return route.params ? <StoredCustomerForm customerId={route.params.customerId} /> : <CustomerForm />;
}
