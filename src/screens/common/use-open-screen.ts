import { CommonActions } from '@react-navigation/native';
import type { Query } from '../../books/context';
import { getOwnerLedgerPage } from '../../books/ledger/ledger-page';
import { getPaymentContext } from '../../books/payments/payment-queries';
import { getPickerData } from '../../books/sales/picker-data';
import { getSaleFormData } from '../../books/sales/sale-form-data';
import { type Routes, useAppNavigation } from '../routes';
import { type PrefetchedResult, useQueryCoordinator } from './query-coordinator';
import { useBooks, useToday } from './services';

type DailyRouteName = 'CustomerPicker' | 'NewSale' | 'NewPayment' | 'Ledger';

type Prefetch = <Args extends unknown[]>(query: Query<Args, unknown>, ...args: Args) => Promise<PrefetchedResult>;

interface ScreenOpener {
  /**
   * A `navigate` that first reads the screen's data, so that the screen appears whole, with no blank frame. Of two
   * calls that overlap, only the first navigates.
   */
  openScreen: <Name extends DailyRouteName>(name: Name, params: Routes[Name]) => Promise<void>;
  /** Starts the read of `openScreen`, which can then run while the finger is still down. */
  prefetchScreen: <Name extends DailyRouteName>(name: Name, params: Routes[Name]) => void;
}

/** The query that each screen starts with. If the arguments differ from the screen's own, the screen reads again. */
const PREFETCHERS: {
  [Name in DailyRouteName]: (prefetch: Prefetch, params: Routes[Name]) => Promise<PrefetchedResult>;
} = {
  CustomerPicker: (prefetch, { date }) => prefetch(getPickerData, date),
  NewSale: (prefetch, { customerId, date }) => prefetch(getSaleFormData, { customerId }, { date }),
  NewPayment: (prefetch, { customerId }) => prefetch(getPaymentContext, customerId, null),
  Ledger: (prefetch, { customerId }) => prefetch(getOwnerLedgerPage, customerId, null),
};

export function useOpenScreen(): ScreenOpener {
  const books = useBooks();
  const today = useToday();
  const coordinator = useQueryCoordinator();
  const navigation = useAppNavigation();
  // After a failure the screen runs the query itself, and throws to its own error boundary.
  const prefetch: Prefetch = async (query, ...args) => ({
    queryFunction: query,
    args,
    result: await books.read(query, ...args).catch(() => undefined),
  });

  function readScreenData<Name extends DailyRouteName>(name: Name, params: Routes[Name]): Promise<PrefetchedResult> {
    return coordinator.shareRead(JSON.stringify([name, params, today]), () => PREFETCHERS[name](prefetch, params));
  }

  return {
    prefetchScreen: (name, params) => void readScreenData(name, params),
    async openScreen(name, params) {
      const prefetched = await readScreenData(name, params);
      if (!navigation.isFocused()) return;
      coordinator.setPrefetched(prefetched);
      navigation.dispatch(CommonActions.navigate(name, params));
    },
  };
}
