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

// An import would evaluate every catalog at launch.
const CATALOG_LOADERS: Record<Language, () => Record<string, AbstractIntlMessages>> = {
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

export type TranslatorSource = (language: Language) => Translator;

/** A catalog for customers lacks the owner's messages, which stay in English. */
function loadCatalog(language: Language): AbstractIntlMessages {
  const catalog = CATALOG_LOADERS[language]();
  const groups = Object.entries(ENGLISH_CATALOG).map(([name, messages]) => [name, { ...messages, ...catalog[name] }]);
  return Object.fromEntries(groups) as AbstractIntlMessages;
}

/** Loads each catalog on first use. */
export function createTranslatorSource(): TranslatorSource {
  return memoize((language: Language) => createTranslator(language, loadCatalog(language)));
}
