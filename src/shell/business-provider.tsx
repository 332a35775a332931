import { type ReactNode, useMemo } from 'react';
import { DEFAULT_BUSINESS, findBusiness } from '../books/business/business';
import { LANGUAGE_SETTING } from '../books/business/language';
import type { ReadContext } from '../books/context';
import { readAll } from '../books/read-all';
import type { Business } from '../domain/business';
import { getCurrency } from '../domain/currency';
import type { AppLanguage } from '../domain/languages';
import { useLanguageState } from '../screens/common/languages';
import { BusinessContext } from '../screens/common/services';
import { useBooksQuery } from '../screens/common/use-books-query';
import { BlankScreen } from '../ui/blank-screen';
import { LanguageProvider } from './language-provider';
import { ThemeProvider } from './theme-provider';

async function getSettings(context: ReadContext): Promise<{ business: Business | null; language: AppLanguage | null }> {
  const [business, language] = await readAll([findBusiness(context), LANGUAGE_SETTING.getValue(context)]);
  return { business, language };
}

export function BusinessProvider({ children }: { children: ReactNode }): ReactNode {
  const { ownerLanguage: phoneLanguage, getTranslator } = useLanguageState();
  const settings = useBooksQuery(getSettings);
  const storedBusiness = settings?.business;
  const state = useMemo(() => {
    const business = storedBusiness ?? DEFAULT_BUSINESS;
    return { business, currency: getCurrency(business.currencyCode), isOnboarded: business === storedBusiness };
  }, [storedBusiness]);

  if (!settings) return <BlankScreen />;
  return (
    <BusinessContext value={state}>
      <LanguageProvider ownerLanguage={settings.language ?? phoneLanguage} getTranslator={getTranslator}>
        <ThemeProvider preference={state.business.theme}>{children}</ThemeProvider>
      </LanguageProvider>
    </BusinessContext>
  );
}
