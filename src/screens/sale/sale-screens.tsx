import type { ReactNode } from 'react';
import { type BillHeader, type BillSource, getSaleFormData } from '../../books/sales/sale-form-data';
import type { IsoDate } from '../../domain/date';
import type { LineItem } from '../../domain/sale-total';
import { BlankScreen } from '../../ui/blank-screen';
import { useRouteState } from '../../ui/use-route-state';
import { useBooksQuery } from '../common/use-books-query';
import { useRestoredDraft } from '../common/use-draft';
import type { RouteProps } from '../routes';
import { type SaleDraft, SaleForm } from './sale-form';

interface SaleFormLoaderProps {
  source: BillSource;
  date?: IsoDate;
  keptItem?: LineItem;
}

function SaleFormLoader({ source, date, keptItem }: SaleFormLoaderProps): ReactNode {
  const restored = useRestoredDraft<SaleDraft>();
  const [header, setHeader] = useRouteState<BillHeader>(
    restored ? { customerId: restored.customerId, date: restored.date } : { date },
  );
  const data = useBooksQuery(getSaleFormData, source, header);
  if (!data) return <BlankScreen />;
  return (
    <SaleForm
      data={data}
      header={header}
      onHeaderChange={setHeader}
      restoredEditor={restored?.editor}
      keptItem={keptItem}
    />
  );
}

export function NewSaleScreen({ route }: RouteProps<'NewSale'>): ReactNode {
  const { customerId, date, keptItem } = route.params;
  return <SaleFormLoader source={{ customerId }} date={date} keptItem={keptItem} />;
}

export function EditSaleScreen({ route }: RouteProps<'EditSale'>): ReactNode {
  return <SaleFormLoader source={{ saleId: route.params.entryId }} />;
}

export function EditWaitingBillScreen({ route }: RouteProps<'EditWaitingBill'>): ReactNode {
  return <SaleFormLoader source={{ waitingBillId: route.params.billId }} />;
}
