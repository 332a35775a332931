import { type ReactNode, useMemo } from 'react';
import { DEFAULT_BUSINESS, findBusiness } from '../books/business/business';
import { getCurrency } from '../domain/currency';
import { BusinessContext } from '../screens/common/services';
import { useBooksQuery } from '../screens/common/use-books-query';
import { BlankScreen } from '../ui/blank-screen';
import { ThemeProvider } from './theme-provider';

export function BusinessProvider({ children }: { children: ReactNode }): ReactNode {
  const storedBusiness = useBooksQuery(findBusiness);
  const state = useMemo(() => {
    const business = storedBusiness ?? DEFAULT_BUSINESS;
    return { business, currency: getCurrency(business.currencyCode), isOnboarded: business === storedBusiness };
  }, [storedBusiness]);

  if (storedBusiness === undefined) return <BlankScreen />;
  return (
    <BusinessContext value={state}>
      <ThemeProvider preference={state.business.theme}>{children}</ThemeProvider>
    </BusinessContext>
  );
}
