import type { AbstractIntlMessages } from 'use-intl/core';
import type { Language } from '../domain/languages';
import { memoize } from '../lib/memoize';
import { ENGLISH_CATALOG } from './en/catalog';
import { createTranslator, type Translator } from './translator';

/** Each in its own script, so that a reader finds theirs whichever language is showing. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  bn: 'বাংলা',
  ta: 'தமிழ்',
  te: 'తెలుగు',
  ml: 'മലയാളം',
  kn: 'ಕನ್ನಡ',
  mr: 'मराठी',
  gu: 'ગુજરાતી',
  or: 'ଓଡ଼ିଆ',
};

/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate every catalog at launch. */
const CATALOG_LOADERS: Record<Language, () => AbstractIntlMessages> = {
  en: () => ENGLISH_CATALOG,
  hi: () => require('./catalogs/hi.json'),
  bn: () => require('./catalogs/bn.json'),
  ta: () => require('./catalogs/ta.json'),
  te: () => require('./catalogs/te.json'),
  ml: () => require('./catalogs/ml.json'),
  kn: () => require('./catalogs/kn.json'),
  mr: () => require('./catalogs/mr.json'),
  gu: () => require('./catalogs/gu.json'),
  or: () => require('./catalogs/or.json'),
};
/* eslint-enable @typescript-eslint/no-require-imports */

export type TranslatorSource = (language: Language) => Translator;

/** Loads each catalog on first use. One for customers only lacks the owner's groups, which stay in English. */
export function createTranslatorSource(): TranslatorSource {
  return memoize((language: Language) =>
    createTranslator(language, { ...ENGLISH_CATALOG, ...CATALOG_LOADERS[language]() }),
  );
}
