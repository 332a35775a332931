import { createContext } from 'react';
import { useRequiredContext } from '../common/services';

type ShowCustomer = (customerId: number) => void;

export const CustomerViewContext = createContext<ShowCustomer | null>(null);

/** Returns a function that replaces the owner's screens with one customer's ledger. */
export function useCustomerView(): ShowCustomer {
  return useRequiredContext(CustomerViewContext, 'CustomerViewContext');
}
