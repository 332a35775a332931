import type { Thousandths, Unit } from '../domain/quantity';
import type { Translator } from './translator';

/** "12.5 kg", "3 crates" */
export function formatQuantity(t: Translator, quantity: Thousandths, unit: Unit): string {
  return t(`quantities.${unit}`, { count: quantity / 1000 });
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter((part) => typeof part === 'string' && part !== '').join(' · ');
}

/** "kg and crate". `items` must not be empty. */
export function joinList(t: Translator, items: readonly string[], conjunction: 'and' | 'or'): string {
  return items.reduce((first, second) => t(`lists.${conjunction}`, { first, second }));
}
