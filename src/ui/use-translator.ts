import { createContext } from 'react';
import type { Translator } from '../text/translator';
import { useRequiredContext } from './use-required-context';

export const TranslatorContext = createContext<Translator | null>(null);

/** The translator for the owner's language. */
export function useTranslator(): Translator {
  return useRequiredContext(TranslatorContext, 'TranslatorContext');
}
