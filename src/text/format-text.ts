import { formatThousandths, type Thousandths, type Unit } from '../domain/quantity';

/** "1 bill", "31 bills" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "12.5 kg", "3 crates" */
export function formatQuantity(quantity: Thousandths, unit: Unit): string {
  return `${formatThousandths(quantity)} ${unit === 'kg' || quantity === 1000 ? unit : `${unit}s`}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter((part) => typeof part === 'string' && part !== '').join(' · ');
}
