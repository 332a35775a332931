// What earlier bills say about a line: the rate to fill in, and whether its figures are unusual.

import type { ItemSuggestion } from '../../books/sales/item-suggestions';
import type { SaleFormData } from '../../books/sales/sale-form-data';
import type { Currency } from '../../domain/currency';
import type { Money } from '../../domain/money';
import { findUsualValue } from '../../domain/outliers';
import { suggestRate } from '../../domain/rates';
import type { LineItem } from '../../domain/sale-total';
import type { BillLine } from '../../domain/waiting-bill';
import { formatMoney, formatMoneyInput } from '../../text/format-money';
import { formatQuantity } from '../../text/format-text';
import type { Translator } from '../../text/translator';
import type { EditorLine, PricedItem } from './bill-editor';
import { convertToEditorLine } from './parse-bill';

export function findItem(items: readonly ItemSuggestion[], line: LineItem): ItemSuggestion | undefined {
  return items.find(({ name, unit }) => name === line.item && unit === line.unit);
}

export function addSuggestedRate(
  { item, unit }: LineItem,
  { items, date }: Pick<SaleFormData, 'items' | 'date'>,
  currency: Currency,
): PricedItem {
  const history = findItem(items, { item, unit });
  const suggestion = history && suggestRate(history, date);
  return { item, unit, rate: formatMoneyInput(suggestion?.rate ?? null, currency), rateDate: suggestion?.date ?? null };
}

/**
 * Returns the last order's fish and net quantities at today's rates. A charge keeps its amount, but a lump sum was the
 * price of that day's fish.
 */
export function repeatOrder(data: SaleFormData, currency: Currency): EditorLine[] {
  return data.lines.map((line) => {
    const copy = convertToEditorLine({ ...line, weighings: null }, currency);
    if (line.unit === null) return copy;
    const pricing = copy.pricing === 'amount' ? 'amount' : 'rate';
    return { ...copy, ...addSuggestedRate(line, data, currency), pricing, amount: '' };
  });
}

export function findRateWarning(t: Translator, rate: Money, recentRates: Money[], currency: Currency): string | null {
  const usualRate = findUsualValue('rate', rate, recentRates);
  return usualRate === null ? null : t('sale.unusualRate', { usual: formatMoney(usualRate, currency) });
}

/** Returns a warning if the line's quantity or rate is far from the usual for its fish. */
export function findLineWarning(
  t: Translator,
  line: BillLine,
  items: ItemSuggestion[],
  currency: Currency,
): string | null {
  const history = findItem(items, line);
  if (!history || line.quantityThousandths === null) return null;
  const usualQuantity = findUsualValue('quantity', line.quantityThousandths, history.recentQuantities);
  if (usualQuantity !== null) return t('sale.unusualQuantity', { usual: formatQuantity(t, usualQuantity, line.unit) });
  return line.rate === null ? null : findRateWarning(t, line.rate, history.recentRates, currency);
}
