// A reason, an item's name and an expense's category are each stored as typed or, for a preset, as `preset:<code>`.
// A code reads in the language of whoever sees it. Released codes are a stored format, and never change.

import { normalizeName } from './names';

const PRESET_PREFIX = 'preset:';

/** The most widely traded come first. */
const FISH_KEYS = {
  sardine: 'sardine',
  mackerel: 'mackerel',
  prawn: 'prawn',
  rohu: 'rohu',
  seer: 'seer',
  catla: 'catla',
  whitePomfret: 'white pomfret',
  blackPomfret: 'black pomfret',
  anchovy: 'anchovy',
  tuna: 'tuna',
  hilsa: 'hilsa',
  crab: 'crab',
  squid: 'squid',
  bombayDuck: 'bombay duck',
  indianSalmon: 'indian salmon',
  magur: 'magur',
  mrigal: 'mrigal',
  mullet: 'mullet',
  murrel: 'murrel',
  pangasius: 'pangasius',
  pearlSpot: 'pearl spot',
  pinkPerch: 'pink perch',
  ribbonfish: 'ribbonfish',
  seaBass: 'sea bass',
  shark: 'shark',
  singhi: 'singhi',
  tengra: 'tengra',
  tilapia: 'tilapia',
  wallago: 'wallago',
};

/**
 * The presets for items and categories, with their comparison keys. A key is that of the English name, so the same
 * name typed, imported or stored by version 1 counts as the preset.
 */
const LABEL_KEYS = {
  ...FISH_KEYS,
  fish: 'fish',
  fuel: 'fuel',
  ice: 'ice',
  labour: 'labour',
  marketFee: 'market fee',
  otherCharges: 'other charges',
  packing: 'packing',
  transport: 'transport',
};

export type LabelCode = keyof typeof LABEL_KEYS;

const LABEL_CODES = Object.keys(LABEL_KEYS) as LabelCode[];
const LABEL_CODES_BY_KEY = new Map(LABEL_CODES.map((code) => [LABEL_KEYS[code], code]));
const KEYS_BY_STORED_LABEL = new Map(LABEL_CODES.map((code) => [encodePreset(code), LABEL_KEYS[code]]));

export const COMMON_FISH = Object.keys(FISH_KEYS).map(encodePreset);
export const PRESET_CHARGES = (['ice', 'packing', 'transport'] satisfies LabelCode[]).map(encodePreset);
export const PRESET_CATEGORIES = (['ice', 'labour', 'transport', 'fuel', 'marketFee'] satisfies LabelCode[]).map(
  encodePreset,
);
/** The item of an imported line that names none. */
export const UNNAMED_FISH = encodePreset('fish');
export const OTHER_CHARGES = encodePreset('otherCharges');

export function encodePreset(code: string): string {
  return PRESET_PREFIX + code;
}

/** Returns null for typed text. */
export function decodePreset(storedText: string): string | null {
  return storedText.startsWith(PRESET_PREFIX) ? storedText.slice(PRESET_PREFIX.length) : null;
}

/** Returns the key by which items and categories are compared and totalled. */
export function getLabelKey(storedLabel: string): string {
  return KEYS_BY_STORED_LABEL.get(storedLabel) ?? normalizeName(storedLabel);
}

export function findLabelCode(storedLabel: string): LabelCode | null {
  return LABEL_CODES_BY_KEY.get(getLabelKey(storedLabel)) ?? null;
}

export function isFishCode(code: LabelCode): code is keyof typeof FISH_KEYS {
  return code in FISH_KEYS;
}
