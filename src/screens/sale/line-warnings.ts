import type { ItemSuggestion, RecentLine } from '../../books/sales/item-suggestions';
import type { Currency } from '../../domain/currency';
import { findUsualValue } from '../../domain/outliers';
import type { SaleLine } from '../../domain/sale-total';
import { formatMoney } from '../../text/format-money';
import { formatQuantity } from '../../text/format-text';
import type { Translator } from '../../text/translator';

export function listRecentLines(items: ItemSuggestion[], line: Pick<SaleLine, 'item' | 'unit'>): RecentLine[] {
  return items.find(({ name, unit }) => name === line.item && unit === line.unit)?.recentLines ?? [];
}

/** Returns a warning if the line's quantity or rate is far from the usual for its fish. */
export function findLineWarning(
  t: Translator,
  line: SaleLine,
  items: ItemSuggestion[],
  currency: Currency,
): string | null {
  if (line.unit === null) return null;
  const recentLines = listRecentLines(items, line);

  const recentQuantities = recentLines.flatMap(({ quantityThousandths }) => quantityThousandths ?? []);
  const usualQuantity = findUsualValue('quantity', line.quantityThousandths, recentQuantities);
  if (usualQuantity !== null) return t('sale.unusualQuantity', { usual: formatQuantity(t, usualQuantity, line.unit) });

  const recentRates = recentLines.flatMap(({ rate }) => rate ?? []);
  const usualRate = findUsualValue('rate', line.rate, recentRates);
  return usualRate === null ? null : t('sale.unusualRate', { usual: formatMoney(usualRate, currency) });
}
