import { escapeMarkup } from '../../lib/escape-markup';

/** HTML that is safe to insert as it is. */
export interface Markup {
  source: string;
}

type Interpolation = string | number | Markup | null | Interpolation[];

function serializeValue(value: Interpolation): string {
  if (value === null) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.source;
  return escapeMarkup(String(value));
}

/** A template tag that escapes every interpolated value other than `Markup`. */
export function markup(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { source: strings.reduce((source, text, index) => source + serializeValue(values[index - 1] ?? null) + text) };
}
