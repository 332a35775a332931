import type { UseFormReturn } from 'react-hook-form';
import type { PaidNow } from '../../books/sales/counter-sale';
import type { ItemSuggestion } from '../../books/sales/item-suggestions';
import type { SaleRequest } from '../../books/sales/sale-commands';
import type { Currency } from '../../domain/currency';
import type { IsoDate } from '../../domain/date';
import type { Sale } from '../../domain/entry';
import { type Money, parseMoney, parseOptionalMoney } from '../../domain/money';
import { formatThousandths, type Unit } from '../../domain/quantity';
import {
  calculateSaleTotals,
  parseSaleLine,
  recalculateSaleTotals,
  type SaleLine,
  type SaleTotals,
} from '../../domain/sale-total';
import { RuleError, tryParse } from '../../domain/violation';
import { parseWeighings } from '../../domain/weighings';
import { formatMoneyInput } from '../../text/format-money';
import type { AmountKeypad } from '../common/use-amount-keypad';

/** The line being typed. With a null `unit` it has an `amount` instead of a quantity and rate. */
interface DraftLine {
  item: string;
  unit: Unit | null;
  quantity: string;
  rate: string;
  amount: string;
}

export interface SaleFormValues extends DraftLine {
  customerId: number;
  date: IsoDate;
  /** The finished lines. The draft line belongs at `draftIndex` among them. */
  finishedLines: SaleLine[];
  draftIndex: number;
  discount: string;
  /** Null unless "Paid now" is on. A blank `paidAmount` is then the whole bill. */
  paidMethod: PaidNow['method'] | null;
  paidAmount: string;
  reason: string;
}

export type SaleAmountField = 'quantity' | 'rate' | 'amount' | 'discount' | 'paidAmount';

export interface SaleFormProps {
  form: UseFormReturn<SaleFormValues>;
  keypad: AmountKeypad<SaleAmountField>;
}

export type ItemChoice = Pick<ItemSuggestion, 'name' | 'unit'>;

function createEmptyDraft(unit: Unit = 'kg'): DraftLine {
  return { item: '', unit, quantity: '', rate: '', amount: '' };
}

function convertToDraft(line: SaleLine, currency: Currency): DraftLine {
  const draft = { ...createEmptyDraft(), item: line.item, unit: line.unit };
  if (line.unit === null) return { ...draft, amount: formatMoneyInput(line.amount, currency) };
  const quantity = line.weighings ?? formatThousandths(line.quantityThousandths);
  return { ...draft, quantity, rate: formatMoneyInput(line.rate, currency) };
}

/** Returns the values that make `lines[index]` the draft or, past the last line, start an empty draft. */
export function selectDraft(
  lines: SaleLine[],
  index: number,
  defaults: { currency: Currency; unit?: Unit },
): DraftLine & Pick<SaleFormValues, 'finishedLines' | 'draftIndex'> {
  const line = lines[index];
  const draft = line ? convertToDraft(line, defaults.currency) : createEmptyDraft(defaults.unit);
  return { ...draft, finishedLines: lines.filter((other) => other !== line), draftIndex: index };
}

function isDraftEmpty({ item, quantity, amount }: DraftLine): boolean {
  return item === '' && quantity === '' && amount === '';
}

export function parseDraft(draft: DraftLine, currency: Currency): SaleLine {
  const { item, unit } = draft;
  if (item === '') throw new RuleError({ code: 'lineRequired' }, 'item');
  if (unit === null) return parseSaleLine({ item, unit, amount: parseMoney(draft.amount, currency, 'amount') });
  return parseSaleLine({
    item,
    unit,
    ...parseWeighings(draft.quantity),
    rate: parseMoney(draft.rate, currency, 'rate'),
  });
}

/** Returns all lines in order. Throws if the draft is started but incomplete, or if there is no line at all. */
export function parseLines(values: SaleFormValues, currency: Currency): SaleLine[] {
  const { finishedLines, draftIndex } = values;
  if (finishedLines.length > 0 && isDraftEmpty(values)) return finishedLines;
  return [...finishedLines.slice(0, draftIndex), parseDraft(values, currency), ...finishedLines.slice(draftIndex)];
}

function parseDiscount(values: SaleFormValues, currency: Currency): Money {
  return parseOptionalMoney(values.discount, currency, 'discount') ?? 0;
}

export function parseSaleRequest(values: SaleFormValues, currency: Currency): SaleRequest {
  const { customerId, date } = values;
  return { customerId, date, lines: parseLines(values, currency), discount: parseDiscount(values, currency) };
}

export function parsePaidNow({ paidMethod, paidAmount }: SaleFormValues, currency: Currency): PaidNow | null {
  return paidMethod === null
    ? null
    : { method: paidMethod, amount: parseOptionalMoney(paidAmount, currency, 'paidAmount') };
}

/** Returns the totals of the valid lines so far, or null if there are none or the discount is invalid. */
export function previewTotals(
  values: SaleFormValues,
  { currency, roundingStep, editedSale }: { currency: Currency; roundingStep: Money; editedSale?: Sale },
): SaleTotals | null {
  const lines = tryParse(() => parseLines(values, currency)) ?? values.finishedLines;
  return tryParse(() => {
    const discount = parseDiscount(values, currency);
    return editedSale
      ? recalculateSaleTotals(editedSale, lines, discount)
      : calculateSaleTotals(lines, discount, roundingStep);
  });
}
