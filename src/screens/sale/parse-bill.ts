// Converts between the editor's text and the books' values. The preview and the request come from the same parsers.

import type { SaleFormData } from '../../books/sales/sale-form-data';
import { type CrateCounts, formatCrateInput, parseCrateInput } from '../../domain/crates';
import { type Currency, getCurrency } from '../../domain/currency';
import type { IsoDate } from '../../domain/date';
import { type Money, parseMoney, parseOptionalMoney, requirePositiveAmount } from '../../domain/money';
import { formatThousandths } from '../../domain/quantity';
import {
  calculateCounterOutcome,
  calculateDueDate,
  calculateSaleAmounts,
  type CounterOutcome,
  type PaidNow,
  type RoundingSettings,
  type SaleAmounts,
} from '../../domain/sale-terms';
import { RuleError, tryParse } from '../../domain/violation';
import { type BillLine, isPriced, parseBillLine } from '../../domain/waiting-bill';
import { parseWeighings } from '../../domain/weighings';
import { formatMoneyInput } from '../../text/format-money';
import { type BillEditor, type EditorLine, EMPTY_EDITOR, EMPTY_LINE, type PaidShortcut } from './bill-editor';

export interface ParsedBill {
  lines: BillLine[];
  discount: Money;
  crates?: CrateCounts;
}

export function parseLine({ item, unit, pricing, ...text }: EditorLine, currency: Currency): BillLine {
  if (item === '') throw new RuleError({ code: 'lineRequired' }, 'item');
  if (unit === null || pricing === 'amount') {
    return parseBillLine({ item, unit, amount: parseMoney(text.amount, currency, 'amount') });
  }
  const measured = { item, unit, ...parseWeighings(text.quantity) };
  return parseBillLine(
    pricing === 'later'
      ? { ...measured, rate: null, amount: null }
      : { ...measured, rate: parseMoney(text.rate, currency, 'rate') },
  );
}

export function convertToEditorLine(line: BillLine, currency: Currency): EditorLine {
  const named = { ...EMPTY_LINE, item: line.item, unit: line.unit };
  if (line.quantityThousandths === null) {
    return { ...named, pricing: 'amount', amount: formatMoneyInput(line.amount, currency) };
  }
  return {
    ...named,
    pricing: line.rate === null ? 'later' : 'rate',
    quantity: line.weighings ?? formatThousandths(line.quantityThousandths),
    rate: formatMoneyInput(line.rate, currency),
  };
}

/** Returns an editor on a saved bill, with no line open. */
export function createEditor({ lines, discount, crates }: ParsedBill, currency: Currency): BillEditor {
  return {
    ...EMPTY_EDITOR,
    lines: lines.map((line) => convertToEditorLine(line, currency)),
    openIndex: lines.length,
    discount: discount === 0 ? null : formatMoneyInput(discount, currency),
    crates: formatCrateInput(crates),
    activeField: null,
  };
}

export function parseDiscount({ discount }: Pick<BillEditor, 'discount'>, currency: Currency): Money {
  return parseOptionalMoney(discount ?? '', currency, 'discount') ?? 0;
}

/** Throws for the first line that is incomplete or invalid, whose index `findInvalidLineIndex` returns. */
export function parseBill(editor: BillEditor, currency: Currency): ParsedBill {
  if (editor.lines.length === 0) throw new RuleError({ code: 'lineRequired' }, 'item');
  return {
    lines: editor.lines.map((line) => parseLine(line, currency)),
    discount: parseDiscount(editor, currency),
    crates: parseCrateInput(editor.crates),
  };
}

export function findInvalidLineIndex({ lines }: BillEditor, currency: Currency): number | null {
  const index = lines.findIndex((line) => tryParse(() => parseLine(line, currency)) === null);
  return index < 0 ? null : index;
}

export type PaidShortcuts = Partial<Record<PaidShortcut, Money>>;

/** `total` is null while the bill has none. Shortcuts that would pay nothing, or repeat another, are omitted. */
function calculatePaidShortcuts(balance: Money, total: Money | null): PaidShortcuts {
  return {
    ...(balance > 0 && { oldBalance: balance }),
    ...(total !== null && { thisBill: total }),
    ...(total !== null && balance !== 0 && balance + total > 0 && { everything: balance + total }),
  };
}

/** Returns null while "Paid now" is folded. Once it is open, a blank amount is an error: it is never guessed. */
export function parsePaidNow({ paid }: BillEditor, shortcuts: PaidShortcuts, currency: Currency): PaidNow | null {
  if (!paid) return null;
  const { method, shortcut } = paid;
  const amount =
    shortcut === null ? parseOptionalMoney(paid.amount, currency, 'paidAmount') : (shortcuts[shortcut] ?? null);
  if (amount === null) throw new RuleError({ code: 'paidAmountRequired' }, 'paidAmount');
  return { method, amount: requirePositiveAmount(amount, 'paidAmount'), isForThisBill: shortcut === 'thisBill' };
}

export interface BillPreview {
  /** Whether a line is marked "Rate later". */
  isWaiting: boolean;
  /** Of the lines that are valid so far. Null if there is none, if the bill is waiting or if the discount is invalid. */
  amounts: SaleAmounts | null;
  shortcuts: PaidShortcuts;
  paidNow: PaidNow | null;
  /** Null for a cash sale or a waiting bill. */
  dueDate: IsoDate | null;
  /** Null for a cash sale. For an edit it leaves out what the review asks about. */
  outcome: CounterOutcome | null;
}

export function previewBill(
  editor: BillEditor,
  settings: RoundingSettings,
  { account, sale, saleDate }: Pick<SaleFormData, 'account' | 'sale' | 'saleDate'>,
): BillPreview {
  const currency = getCurrency(settings.currencyCode);
  const isWaiting = editor.lines.some(({ pricing }) => pricing === 'later');
  const lines = editor.lines.flatMap((line) => tryParse(() => parseLine(line, currency)) ?? []).filter(isPriced);
  const amounts =
    isWaiting || lines.length === 0
      ? null
      : tryParse(() => calculateSaleAmounts({ lines, discount: parseDiscount(editor, currency) }, settings, sale));
  const shortcuts = calculatePaidShortcuts(account?.balance ?? 0, amounts?.amount ?? null);
  const paidNow = tryParse(() => parsePaidNow(editor, shortcuts, currency));
  const addedAmount = (amounts?.amount ?? 0) - (sale && sale.customerId === account?.id ? sale.amount : 0);
  return {
    isWaiting,
    amounts,
    shortcuts,
    paidNow,
    dueDate: account && !isWaiting ? calculateDueDate(saleDate, account, sale) : null,
    outcome: account && calculateCounterOutcome(account, addedAmount, paidNow?.amount ?? 0),
  };
}
