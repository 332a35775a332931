import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { findOpeningBalance, saveCustomerWithBalance } from '../../books/adjustments/opening-balance';
import { getCustomer } from '../../books/customers/customer-store';
import { CUSTOMER_TEXT } from '../../text/customers';
import { BlankScreen } from '../../ui/blank-screen';
import { FormScreen, FormSheet } from '../common/form-containers';
import { useBooks, useBusinessState, useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { type CommandState, useFormCommand } from '../common/use-command';
import { type RouteProps, useAppNavigation } from '../navigation';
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
  command: CommandState;
} {
  const books = useBooks();
  const { business, currency } = useBusinessState();
  const values = buildCustomerFormValues(options, { country: business.country, currency, today: useToday() });
  const form = useForm({ defaultValues: { ...values, name: options.name ?? values.name } });
  const command = useFormCommand(form, {
    execute: (submitted, decisions) =>
      books.write(saveCustomerWithBalance, {
        ...parseCustomerForm(submitted, currency),
        editedId: options.customer?.id,
        decisions,
      }),
    onSuccess: options.onSuccess,
  });
  return { form, command };
}

export function NewCustomerSheet(props: CustomerFormOptions & { onClose: () => void }): ReactNode {
  const { form, command } = useCustomerForm(props);
  return (
    <FormSheet
      title={CUSTOMER_TEXT.newCustomer}
      form={form}
      command={command}
      submitLabel={CUSTOMER_TEXT.saveCustomer}
      onClose={props.onClose}
    >
      <CustomerFields form={form} />
    </FormSheet>
  );
}

function CustomerForm(stored: Partial<StoredCustomer>): ReactNode {
  const navigation = useAppNavigation();
  const { customer } = stored;
  const { form, command } = useCustomerForm({
    ...stored,
    onSuccess: (customerId) => (customer ? navigation.goBack() : navigation.replace('Ledger', { customerId })),
  });
  const title = customer ? CUSTOMER_TEXT.editCustomer : CUSTOMER_TEXT.newCustomer;
  return (
    <FormScreen title={title} form={form} command={command} submitLabel={CUSTOMER_TEXT.saveCustomer}>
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
