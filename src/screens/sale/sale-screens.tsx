import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { getAccount } from '../../books/customers/account';
import { getActiveSale } from '../../books/entries/entry-queries';
import { recordCounterSale } from '../../books/sales/counter-sale';
import { editSale } from '../../books/sales/sale-commands';
import { listSaleLines } from '../../books/sales/sale-lines';
import type { Sale } from '../../domain/entry';
import type { SaleLine } from '../../domain/sale-total';
import { formatMoneyInput } from '../../text/format-money';
import { BlankScreen } from '../../ui/blank-screen';
import { useBooks, useBusinessState, useCurrency, useToday } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { useDateRollover } from '../common/use-date-rollover';
import { type RouteProps, useAppNavigation } from '../routes';
import { useSetSavedEntry } from '../saved-entry/saved-entry-context';
import { SaleForm } from './sale-form';
import { parsePaidNow, parseSaleRequest, type SaleFormValues, selectDraft } from './sale-form-values';

const BLANK_VALUES = { discount: '', paidMethod: null, paidAmount: '', reason: '' };

export function NewSaleScreen({ navigation, route }: RouteProps<'NewSale'>): ReactNode {
  const { customerId } = route.params;
  const books = useBooks();
  const { business, currency } = useBusinessState();
  const setSavedEntry = useSetSavedEntry();
  const account = useBooksQuery(getAccount, customerId);
  const draft = selectDraft([], 0, { currency, unit: business.units[0] });
  const form = useForm<SaleFormValues>({ defaultValues: { ...BLANK_VALUES, ...draft, customerId, date: useToday() } });
  useDateRollover(form);
  const action = useFormAction(form, {
    execute: (values) =>
      books.write(recordCounterSale, parseSaleRequest(values, currency), parsePaidNow(values, currency)),
    onSuccess(result) {
      if (account) setSavedEntry({ ...result, customerName: account.name });
      navigation.goBack();
    },
  });
  return <SaleForm form={form} action={action} account={account} />;
}

function EditSaleForm({ sale, lines }: { sale: Sale; lines: SaleLine[] }): ReactNode {
  const navigation = useAppNavigation();
  const books = useBooks();
  const currency = useCurrency();
  const form = useForm<SaleFormValues>({
    defaultValues: {
      ...BLANK_VALUES,
      ...selectDraft(lines, lines.length - 1, { currency }),
      customerId: sale.customerId,
      date: sale.date,
      discount: sale.discount === 0 ? '' : formatMoneyInput(sale.discount, currency),
    },
  });
  const account = useBooksQuery(getAccount, useWatch({ control: form.control, name: 'customerId' }));
  const action = useFormAction(form, {
    execute(values, decisions) {
      const request = { ...parseSaleRequest(values, currency), note: sale.note, reason: values.reason, decisions };
      return books.write(editSale, sale.id, request);
    },
    onSuccess: navigation.goBack,
  });
  return <SaleForm form={form} action={action} account={account} editedSale={sale} />;
}

export function EditSaleScreen({ route }: RouteProps<'EditSale'>): ReactNode {
  const sale = useBooksQuery(getActiveSale, route.params.entryId);
  const lines = useBooksQuery(listSaleLines, route.params.entryId);
  return sale && lines ? <EditSaleForm sale={sale} lines={lines} /> : <BlankScreen />;
}
