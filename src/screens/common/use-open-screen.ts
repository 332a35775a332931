import { CommonActions } from '@react-navigation/native';
import type { Query } from '../../books/context';
import { getOwnerLedgerPage } from '../../books/ledger/ledger-page';
import { getPaymentContext } from '../../books/payments/payment-queries';
import { getPickerData } from '../../books/sales/picker-data';
import { getSaleFormData } from '../../books/sales/sale-form-data';
import { type Routes, useAppNavigation } from '../routes';
import { type PrefetchedResult, useQueryCoordinator } from './query-coordinator';
import { useBooks } from './services';

type DailyRouteName = 'CustomerPicker' | 'NewSale' | 'NewPayment' | 'Ledger';

type Prefetch = <Args extends unknown[]>(query: Query<Args, unknown>, ...args: Args) => Promise<PrefetchedResult>;

type OpenScreen = <Name extends DailyRouteName>(name: Name, params: Routes[Name]) => Promise<void>;

/** The query that each screen starts with. If the arguments differ from the screen's own, the screen reads again. */
const PREFETCHERS: {
  [Name in DailyRouteName]: (prefetch: Prefetch, params: Routes[Name]) => Promise<PrefetchedResult>;
} = {
  CustomerPicker: (prefetch, { date }) => prefetch(getPickerData, date),
  NewSale: (prefetch, { customerId, date }) => prefetch(getSaleFormData, { customerId }, { date }),
  NewPayment: (prefetch, { customerId }) => prefetch(getPaymentContext, customerId, null),
  Ledger: (prefetch, { customerId }) => prefetch(getOwnerLedgerPage, customerId, null),
};

/**
 * Returns a `navigate` that first reads the screen's data, so that the screen mounts whole, with no blank frame. Of
 * two calls that overlap, only the first navigates.
 */
export function useOpenScreen(): OpenScreen {
  const books = useBooks();
  const coordinator = useQueryCoordinator();
  const navigation = useAppNavigation();
  // After a failure the screen runs the query itself, and throws to its own error boundary.
  const prefetch: Prefetch = async (query, ...args) => ({
    queryFunction: query,
    args,
    result: await books.read(query, ...args).catch(() => undefined),
  });

  return async (name, params) => {
    const prefetched = await PREFETCHERS[name](prefetch, params);
    if (!navigation.isFocused()) return;
    coordinator.setPrefetched(prefetched);
    navigation.dispatch(CommonActions.navigate(name, params));
  };
}
