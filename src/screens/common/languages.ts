import { createContext } from 'react';
import type { Customer } from '../../books/tables';
import type { AppLanguage, Language } from '../../domain/languages';
import type { TranslatorSource } from '../../text/languages';
import type { Translator } from '../../text/translator';
import { useRequiredContext } from '../../ui/use-required-context';
import { useBusiness } from './services';

export interface LanguageState {
  ownerLanguage: AppLanguage;
  getTranslator: TranslatorSource;
}

export const LanguageContext = createContext<LanguageState | null>(null);

export function useLanguageState(): LanguageState {
  return useRequiredContext(LanguageContext, 'LanguageContext');
}

/** Returns a function that gives the language of a customer: their own, else the business's, else the owner's. */
export function useCustomerLanguage(): (customer: Pick<Customer, 'language'>) => Language {
  const { ownerLanguage } = useLanguageState();
  const { customerLanguage } = useBusiness();
  return ({ language }) => language ?? customerLanguage ?? ownerLanguage;
}

export function useCustomerTranslator(): (customer: Pick<Customer, 'language'>) => Translator {
  const { getTranslator } = useLanguageState();
  const getLanguage = useCustomerLanguage();
  return (customer) => getTranslator(getLanguage(customer));
}
