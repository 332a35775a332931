import { createNameSearch } from '../domain/name-search';
import { normalizeName } from '../domain/names';
import { decodePreset, encodePreset, findLabelCode, getLabelKey, isFishCode } from '../domain/presets';
import { ENGLISH_CATALOG } from './en/catalog';
import type { EnglishCatalog, Translator } from './translator';

export type ReasonCode = keyof EnglishCatalog['reasons'];

export function encodeReason(code: ReasonCode): string {
  return encodePreset(code);
}

/** Returns a stored reason or note as text: a preset in the language of `t`, and anything else as it was typed. */
export function formatReason(t: Translator, storedReason: string): string {
  const code = decodePreset(storedReason);
  const isKnownCode = code !== null && Object.hasOwn(ENGLISH_CATALOG.reasons, code);
  return isKnownCode ? t(`reasons.${code as ReasonCode}`) : storedReason;
}

/** `formatReason` for the name of an item or a category. */
export function formatLabel(t: Translator, storedLabel: string): string {
  const code = findLabelCode(storedLabel);
  if (code === null) return storedLabel;
  return isFishCode(code) ? t(`fishNames.${code}`) : t(`labels.${code}`);
}

/** Returns the one of `storedLabels` that reads as `text`, if there is one, and otherwise `text`. */
export function resolveLabel(t: Translator, text: string, storedLabels: readonly string[]): string {
  const key = normalizeName(formatLabel(t, text));
  return storedLabels.find((label) => normalizeName(formatLabel(t, label)) === key) ?? text;
}

/** Finds items by their name in the language of `t` and, for a preset, by its English name too. */
export function createLabelSearch<Item extends { name: string }>(
  t: Translator,
  items: readonly Item[],
): (text: string) => Item[] {
  return createNameSearch(items, ({ name }) => `${formatLabel(t, name)} ${getLabelKey(name)}`);
}
