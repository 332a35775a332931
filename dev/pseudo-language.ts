import type { AbstractIntlMessages } from 'use-intl/core';
import { ENGLISH_CATALOG } from '../src/text/en/catalog';
import { createTranslator, type Translator } from '../src/text/translator';

const LETTERS = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ACCENTED_LETTERS = 'áƀçďéƒĝĥíĵķĺɱñóþǫŕšţúṽŵẋýžÁƁÇĎÉƑĜĤÍĴĶĹṀÑÓÞǪŔŠŢÚṼŴẊÝŽ';
/** The first group matches the ICU syntax that the catalog uses: a parameter, a plural's head or a plural category. */
const SYNTAX_OR_LETTER = /(\{\w+\}|\{count, plural,|\b(?:one|other) (?=\{(?!\w+\})))|[a-z]/gi;

function accentMessages(messages: AbstractIntlMessages): AbstractIntlMessages {
  const entries = Object.entries(messages).map(([key, value]) => [
    key,
    typeof value === 'string'
      ? value.replace(
          SYNTAX_OR_LETTER,
          (letter, syntax?: string) => syntax ?? ACCENTED_LETTERS.charAt(LETTERS.indexOf(letter)),
        )
      : accentMessages(value),
  ]);
  return Object.fromEntries(entries) as AbstractIntlMessages;
}

/** English without any ASCII letter, so that text which bypasses the catalog stands out. */
export function createPseudoTranslator(): Translator {
  return createTranslator('en-XA', accentMessages(ENGLISH_CATALOG));
}
