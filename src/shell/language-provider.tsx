import type { ReactNode } from 'react';
import { LanguageContext, type LanguageState } from '../screens/common/languages';
import { TranslatorContext } from '../ui/use-translator';

export function LanguageProvider({
  ownerLanguage,
  getTranslator,
  children,
}: LanguageState & { children: ReactNode }): ReactNode {
  return (
    <LanguageContext value={{ ownerLanguage, getTranslator }}>
      <TranslatorContext value={getTranslator(ownerLanguage)}>{children}</TranslatorContext>
    </LanguageContext>
  );
}
