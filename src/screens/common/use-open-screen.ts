import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { Query } from '../../books/context';
import { getOwnerLedgerPage } from '../../books/ledger/ledger-page';
import { getPaymentContext } from '../../books/payments/payment-queries';
import { getPickerData } from '../../books/sales/picker-data';
import { getSaleFormData } from '../../books/sales/sale-form-data';
import { useGuardLastTouch } from '../../ui/tap-guard';
import { useRouteKey } from '../../ui/use-route-state';
import { type Routes, useAppNavigation } from '../routes';
import { useQueryCoordinator } from './query-coordinator';
import { useBooks, useToday } from './services';

type DailyRouteName = 'CustomerPicker' | 'NewSale' | 'NewPayment' | 'Ledger';

type Prefetch = <Args extends unknown[]>(query: Query<Args, unknown>, ...args: Args) => Promise<void>;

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
  [Name in DailyRouteName]: (prefetch: Prefetch, params: Routes[Name]) => Promise<void>;
} = {
  CustomerPicker: (prefetch, { date }) => prefetch(getPickerData, date),
  NewSale: (prefetch, { customerId, date }) => prefetch(getSaleFormData, { customerId }, { date }),
  NewPayment: (prefetch, { customerId }) => prefetch(getPaymentContext, customerId, null),
  Ledger: (prefetch, { customerId }) => prefetch(getOwnerLedgerPage, customerId, null),
};

export function useOpenScreen(): ScreenOpener {
  const books = useBooks();
  const today = useToday();
  const { prefetchCache, prefetchStarts } = useQueryCoordinator();
  const navigation = useAppNavigation();
  const guardLastTouch = useGuardLastTouch();
  const prefetch: Prefetch = (query, ...args) =>
    prefetchCache.prefetchResult({ queryFunction: query, args, today }, () => books.read(query, ...args));

  return {
    prefetchScreen(name, params) {
      void PREFETCHERS[name](prefetch, params);
      prefetchStarts.notifyListeners();
    },
    async openScreen(name, params) {
      await PREFETCHERS[name](prefetch, params);
      if (!navigation.isFocused()) return;
      guardLastTouch();
      navigation.dispatch(CommonActions.navigate(name, params));
    },
  };
}

/** Lets a reused screen that has closed drop its content while a finger is down, so that its next opening renders less. */
export function useClearBeforeReuse(clearContent: () => void): void {
  const { prefetchStarts } = useQueryCoordinator();
  const navigation = useAppNavigation();
  const routeKey = useRouteKey();
  const clearIfClosed = useEffectEvent(() => {
    if (!navigation.getState().routes.some(({ key }) => key === routeKey)) clearContent();
  });
  useEffect(() => prefetchStarts.subscribe(() => clearIfClosed()), [prefetchStarts]);
}
