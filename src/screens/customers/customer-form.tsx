import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { findOpeningBalance, saveCustomerWithBalance } from '../../books/adjustments/opening-balance';
import type { AuditRecord } from '../../books/audit/audit-records';
import type { ReadContext, Transaction } from '../../books/context';
import type { EditOptions } from '../../books/corrections/edit-entry';
import { deleteCustomer, getCustomer, hasEntries, setCustomerArchived } from '../../books/customers/customer-store';
import { BlankScreen } from '../../ui/blank-screen';
import { useTranslator } from '../../ui/use-translator';
import { FormScreen, FormSheet } from '../common/form-containers';
import { useBusinessState, useCurrency, useToday } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { type Draft, useFormDraft, useRestoredDraft, useSheetDraft } from '../common/use-draft';
import { useEditForm } from '../corrections/use-edit-review';
import { type RouteProps, type Routes, useAppNavigation } from '../routes';
import { CustomerFields } from './customer-fields';
import {
  applySearchText,
  buildCustomerFormValues,
  type CustomerFormValues,
  parseCustomerForm,
  type StoredCustomer,
} from './customer-form-values';
import { RemoveCustomerButton } from './remove-customer-button';

function useCustomerForm(stored: Partial<StoredCustomer>, searchText?: string): UseFormReturn<CustomerFormValues> {
  const { business, currency } = useBusinessState();
  const values = buildCustomerFormValues(stored, { country: business.country, currency, today: useToday() });
  return useForm({ defaultValues: searchText === undefined ? values : applySearchText(values, searchText) });
}

/** Returns a function that saves the form's values, and returns the customer's id. */
function useSaveCustomer(draft: Draft): (values: CustomerFormValues) => Promise<number> {
  const currency = useCurrency();
  return (values) => draft.write(saveCustomerWithBalance, parseCustomerForm(values, currency, {}));
}

interface NewCustomerSheetProps {
  searchText: string;
  onSuccess: (customerId: number) => void;
  onClose: () => void;
}

export function NewCustomerSheet({ searchText, onSuccess, onClose }: NewCustomerSheetProps): ReactNode {
  const t = useTranslator();
  const form = useCustomerForm({}, searchText);
  const draft = useSheetDraft(form, 'newCustomer');
  const saveCustomer = useSaveCustomer(draft);
  const action = useFormAction(form, { execute: saveCustomer, onSuccess });
  return (
    <FormSheet
      title={t('customers.newCustomer')}
      form={form}
      action={action}
      submitLabel={t('customers.saveCustomer')}
      onClose={onClose}
    >
      <CustomerFields form={form} isRestored={draft.isRestored} />
    </FormSheet>
  );
}

function NewCustomerForm(): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const form = useCustomerForm({});
  const isRestored = useRestoredDraft() !== undefined;
  const saveCustomer = useSaveCustomer(useFormDraft(form));
  const action = useFormAction(form, {
    execute: saveCustomer,
    onSuccess: (customerId) => navigation.replace('Ledger', { customerId }),
  });
  return (
    <FormScreen
      title={t('customers.newCustomer')}
      form={form}
      action={action}
      submitLabel={t('customers.saveCustomer')}
    >
      <CustomerFields form={form} isRestored={isRestored} />
    </FormScreen>
  );
}

interface EditedCustomer extends StoredCustomer {
  /** A customer with entries cannot be deleted. */
  mustArchive: boolean;
}

type EditParameters = NonNullable<Routes['CustomerForm']>;

async function getEditedCustomer(
  context: ReadContext,
  { customerId, openingId }: EditParameters,
): Promise<EditedCustomer> {
  return {
    customer: await getCustomer(context, customerId),
    opening: await findOpeningBalance(context, customerId, openingId),
    mustArchive: await hasEntries(context, customerId),
  };
}

function isOpeningCorrection({ entity, action }: AuditRecord): boolean {
  return entity === 'adjustment' && action !== 'create';
}

function EditCustomerForm({ mustArchive, ...stored }: EditedCustomer): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const { id, archivedAt } = stored.customer;
  const form = useCustomerForm(stored);
  const isRestored = useRestoredDraft() !== undefined;
  useFormDraft(form);

  function saveEdits(tx: Transaction, values: CustomerFormValues, options: EditOptions): Promise<number> {
    return saveCustomerWithBalance(tx, { ...parseCustomerForm(values, currency, stored), ...options });
  }

  async function removeCustomer(tx: Transaction, values: CustomerFormValues, options: EditOptions): Promise<void> {
    if (!mustArchive) return deleteCustomer(tx, id);
    await saveEdits(tx, values, options);
    await setCustomerArchived(tx, id, true);
  }

  const save = useEditForm(form, saveEdits, navigation.goBack, isOpeningCorrection);
  const removal = useEditForm(form, removeCustomer, navigation.popToTop, isOpeningCorrection);
  const action = {
    ...save,
    failure: save.failure ?? removal.failure,
    hasSucceeded: () => save.hasSucceeded() || removal.hasSucceeded(),
  };

  return (
    <FormScreen
      title={t('customers.editCustomer')}
      form={form}
      action={action}
      submitLabel={t('customers.saveCustomer')}
    >
      <CustomerFields form={form} isRestored={isRestored} {...stored} />
      {archivedAt === null && <RemoveCustomerButton mustArchive={mustArchive} onConfirm={removal.run} />}
      {save.sheet}
      {removal.sheet}
    </FormScreen>
  );
}

function EditCustomerLoader(parameters: EditParameters): ReactNode {
  const edited = useBooksQuery(getEditedCustomer, parameters);
  return edited ? <EditCustomerForm {...edited} /> : <BlankScreen />;
}

export function CustomerFormScreen({ route }: RouteProps<'CustomerForm'>): ReactNode {
  return route.params ? <EditCustomerLoader {...route.params} /> : <NewCustomerForm />;
}
