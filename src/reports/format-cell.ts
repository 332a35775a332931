import type { Currency } from '../domain/currency';
import { formatDate } from '../text/format-date';
import { formatBalance, formatMoney } from '../text/format-money';
import { formatQuantity } from '../text/format-text';
import type { Translator } from '../text/translator';
import type { Cell } from './report';

const MONEY_FORMATS = {
  screen: {},
  document: { keepsZeroFraction: true },
  documentTable: { keepsZeroFraction: true, omitsSymbol: true },
};

export function formatCell(t: Translator, cell: Cell, currency: Currency, target: keyof typeof MONEY_FORMATS): string {
  switch (cell.kind) {
    case 'text':
      return cell.value;
    case 'date':
      return formatDate(t, cell.value);
    case 'count':
      return String(cell.value);
    case 'quantity':
      return formatQuantity(t, cell.value.thousandths, cell.value.unit);
    case 'money':
      return formatMoney(cell.value, currency, MONEY_FORMATS[target]);
    case 'balance':
      return formatBalance(t, cell.value, currency, MONEY_FORMATS[target]);
  }
}
