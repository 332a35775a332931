// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import {
  type AbstractIntlMessages,
  createTranslator as createIcuTranslator,
  type ICUArgs,
  type MessageKeys,
  type NestedKeyOf,
  type NestedValueOf,
} from 'use-intl/core';
import { memoize } from '../lib/memoize';
import { ENGLISH_CATALOG } from './en/catalog';

export type EnglishCatalog = typeof ENGLISH_CATALOG;

type MessageKey = MessageKeys<EnglishCatalog, NestedKeyOf<EnglishCatalog>>;

/** For a union of keys, the parameters of any of them. */
type ParameterName<Key> = Key extends MessageKey
  ? Exclude<keyof ICUArgs<NestedValueOf<EnglishCatalog, Key> & string, object>, 'n'>
  : never;

/** A parameter is formatted text, apart from the `count` of a plural. */
type MessageArguments<Key> = [ParameterName<Key>] extends [never]
  ? []
  : [values: { [Name in ParameterName<Key>]: Name extends 'count' ? number : string }];

/** Returns a message in one language. It is always passed as `t`, since the owner and a customer can differ in language. */
export interface Translator {
  <Key extends MessageKey>(key: Key, ...args: MessageArguments<Key>): string;
  /** A BCP 47 tag. */
  language: string;
  /** For a key that comes from stored data. Returns null unless the catalog has it. */
  findMessage(key: string): string | null;
}

/**
 * `catalog` must have the keys and parameters of the English one. A plural prints its `count` as `{n}`, because ICU's
 * `#` would use the language's own digits.
 */
export function createTranslator(language: string, catalog: AbstractIntlMessages): Translator {
  const formatMessage = createIcuTranslator({ locale: language, messages: catalog as Record<string, string> });
  const getFixedMessage = memoize((key: string) => formatMessage(key));
  function translateMessage(key: string, values?: Record<string, string | number>): string {
    if (!values) return getFixedMessage(key);
    return formatMessage(key, values.count === undefined ? values : { ...values, n: String(values.count) });
  }
  const findMessage = (key: string): string | null => (formatMessage.has(key) ? getFixedMessage(key) : null);
  return Object.assign(translateMessage, { language, findMessage }) as Translator;
}

export function createEnglishTranslator(): Translator {
  return createTranslator('en', ENGLISH_CATALOG);
}
