// The state of the sale form, and every change to it. It holds text as typed: `parse-bill.ts` reads it.

import { CRATE_FIELDS, type CrateField, type CrateInput, formatCrateInput, isCrateField } from '../../domain/crates';
import type { IsoDate } from '../../domain/date';
import type { Unit } from '../../domain/quantity';
import type { CounterMethod } from '../../domain/sale-terms';
import type { LineItem } from '../../domain/sale-total';
import { applyKey, endsInOperator } from '../../ui/keypad-input';

export interface EditorLine {
  /** Empty until a fish is chosen. */
  item: string;
  unit: Unit | null;
  /** `amount` is for a charge or a lump sum. */
  pricing: 'rate' | 'later' | 'amount';
  quantity: string;
  rate: string;
  amount: string;
  /** The day that `rate` is from, while it is filled in and not the owner's own choice. */
  rateDate: IsoDate | null;
}

/** An item with the rate to fill in, which may be blank. */
export type PricedItem = LineItem & Pick<EditorLine, 'rate' | 'rateDate'>;

const LINE_FIELDS = ['quantity', 'rate', 'amount'] as const;
type LineField = (typeof LINE_FIELDS)[number];
export type EditorField = LineField | CrateField | 'discount' | 'paidAmount';

/** After any other field, Next goes on to a line. */
const NEXT_FIELDS: Partial<Record<EditorField, EditorField>> = { quantity: 'rate', cratesOut: 'cratesBack' };

export type PaidShortcut = 'oldBalance' | 'thisBill' | 'everything';

interface PaidInput {
  method: CounterMethod;
  amount: string;
  /** While set, it stands for the amount, which then follows the bill. */
  shortcut: PaidShortcut | null;
}

export interface EditorError {
  field: EditorField | 'item';
  message: string;
}

export interface BillEditor {
  lines: EditorLine[];
  /** The line in the fields. `lines.length` stands for a new line with nothing in it yet. */
  openIndex: number;
  /** Null while folded, as is `paid`. */
  discount: string | null;
  paid: PaidInput | null;
  crates: CrateInput;
  /** The field that the keypad writes to. Null hides the keypad. */
  activeField: EditorField | null;
  /** Whether the next digit replaces the text of `activeField`. */
  replacesText: boolean;
  error: EditorError | null;
  /** Counts the changes after which a second tap on the same point would do something else. */
  reflowCount: number;
}

export type EditorAction =
  /** Starts the next line, or takes over an open line that has no fish or nothing typed. */
  | { type: 'chooseItem'; item: PricedItem }
  /** Replaces the fish of the open line. */
  | { type: 'changeItem'; item: PricedItem }
  | { type: 'addLines'; lines: EditorLine[] }
  | { type: 'openLine' | 'removeLine'; index: number }
  | { type: 'setPricing'; pricing: EditorLine['pricing'] }
  | { type: 'chooseRate'; rate: string }
  | { type: 'pressKey'; key: string }
  | { type: 'typeText'; field: EditorField; text: string }
  | { type: 'activateField'; field: EditorField }
  | { type: 'returnToLine' | 'hideKeypad' | 'removeDiscount' | 'removePaid' }
  | { type: 'setPaidMethod'; method: CounterMethod }
  | { type: 'choosePaidShortcut'; shortcut: PaidShortcut }
  | { type: 'showError'; error: EditorError; lineIndex: number | null };

export const EMPTY_LINE: EditorLine = {
  item: '',
  unit: null,
  pricing: 'rate',
  quantity: '',
  rate: '',
  amount: '',
  rateDate: null,
};

const EMPTY_PAID: PaidInput = { method: 'cash', amount: '', shortcut: null };

export const EMPTY_EDITOR: BillEditor = {
  lines: [],
  openIndex: 0,
  discount: null,
  paid: null,
  crates: formatCrateInput(),
  activeField: 'quantity',
  replacesText: true,
  error: null,
  reflowCount: 0,
};

export function isEditorField(field: string): field is EditorError['field'] {
  return [...LINE_FIELDS, ...CRATE_FIELDS, 'item', 'discount', 'paidAmount'].includes(field);
}

export function getOpenLine({ lines, openIndex }: BillEditor): EditorLine {
  return lines[openIndex] ?? EMPTY_LINE;
}

export function hasTypedText({ quantity, rate, amount, rateDate }: EditorLine): boolean {
  return quantity !== '' || amount !== '' || (rate !== '' && rateDate === null);
}

/** Returns the first part that `line` still needs. */
export function findMissingField(line: EditorLine): LineField | 'item' | null {
  if (line.item === '') return 'item';
  if (line.pricing === 'amount') return line.amount === '' ? 'amount' : null;
  if (line.quantity === '') return 'quantity';
  return line.pricing === 'rate' && line.rate === '' ? 'rate' : null;
}

function getFieldText(editor: BillEditor, field: EditorField): string {
  if (field === 'discount') return editor.discount ?? '';
  if (isCrateField(field)) return editor.crates[field];
  return field === 'paidAmount' ? (editor.paid?.amount ?? '') : getOpenLine(editor)[field];
}

function activateField(editor: BillEditor, field: EditorField): BillEditor {
  return {
    ...editor,
    discount: field === 'discount' ? (editor.discount ?? '') : editor.discount,
    paid: field === 'paidAmount' ? (editor.paid ?? EMPTY_PAID) : editor.paid,
    activeField: field,
    replacesText: true,
  };
}

function openLine(editor: BillEditor, openIndex: number): BillEditor {
  const line = editor.lines[openIndex] ?? EMPTY_LINE;
  const measuredField = findMissingField(line) === 'rate' ? 'rate' : 'quantity';
  return activateField({ ...editor, openIndex }, line.pricing === 'amount' ? 'amount' : measuredField);
}

/** Stays on the open line, without exposing a typed quantity to the next digit. */
function continueLine(editor: BillEditor): BillEditor {
  const { pricing, quantity } = getOpenLine(editor);
  return pricing === 'amount' || quantity === '' ? openLine(editor, editor.openIndex) : activateField(editor, 'rate');
}

function removeLine(editor: BillEditor, index: number): BillEditor {
  const { openIndex, activeField } = editor;
  const lines = editor.lines.filter((_, otherIndex) => otherIndex !== index);
  if (index !== openIndex) return { ...editor, lines, openIndex: index < openIndex ? openIndex - 1 : openIndex };
  return activeField === null
    ? { ...editor, lines, openIndex: lines.length }
    : openLine({ ...editor, lines }, lines.length);
}

function updateOpenLine(editor: BillEditor, changes: Partial<EditorLine>): BillEditor {
  const line = { ...getOpenLine(editor), ...changes };
  if (line.item === '' && !hasTypedText(line)) return removeLine(editor, editor.openIndex);
  const lines = [...editor.lines];
  lines[editor.openIndex] = line;
  return { ...editor, lines };
}

function updatePaid(editor: BillEditor, changes: Partial<PaidInput>): BillEditor {
  return { ...editor, paid: { ...(editor.paid ?? EMPTY_PAID), ...changes } };
}

function typeText(previous: BillEditor, field: EditorField, text: string): BillEditor {
  const editor = { ...previous, activeField: field, replacesText: false };
  if (field === 'discount') return { ...editor, discount: text };
  if (isCrateField(field)) return { ...editor, crates: { ...editor.crates, [field]: text } };
  if (field === 'paidAmount') return updatePaid(editor, { amount: text, shortcut: null });
  return updateOpenLine(editor, field === 'rate' ? { rate: text, rateDate: null, pricing: 'rate' } : { [field]: text });
}

/** Opens a line that still needs something or else a new one, so that the next digit replaces nothing typed. */
function openUnfinishedLine(editor: BillEditor): BillEditor {
  const { lines, openIndex } = editor;
  const indexes = lines.flatMap((line, index) =>
    findMissingField(line) !== null || endsInOperator(line.quantity) ? index : [],
  );
  return openLine(editor, indexes.find((index) => index > openIndex) ?? indexes[0] ?? lines.length);
}

function pressKey(editor: BillEditor, key: string): BillEditor {
  const { activeField, replacesText } = editor;
  if (activeField === null) return editor;
  const nextField = NEXT_FIELDS[activeField];
  if (key === 'next') return nextField === undefined ? openUnfinishedLine(editor) : activateField(editor, nextField);
  return typeText(editor, activeField, applyKey(getFieldText(editor, activeField), key, replacesText));
}

/** A rate that was only filled in belongs to the old fish, and gives way to the new one's. */
function changeItem(editor: BillEditor, { item, unit, ...filledRate }: PricedItem): BillEditor {
  const line = getOpenLine(editor);
  const keepsRate = line.pricing === 'later' || (line.rate !== '' && line.rateDate === null);
  const pricing = unit === null ? 'amount' : line.pricing;
  return updateOpenLine(editor, { item, unit, pricing, ...(!keepsRate && filledRate) });
}

function chooseItem(editor: BillEditor, item: PricedItem): BillEditor {
  const line = getOpenLine(editor);
  const isTyped = hasTypedText(line);
  const takesOverLine = isTyped ? line.item === '' : line.pricing === 'later';
  if (takesOverLine && item.unit !== null) {
    return { ...continueLine(changeItem(editor, item)), reflowCount: editor.reflowCount + 1 };
  }

  const openIndex = isTyped ? editor.lines.length : editor.openIndex;
  const newLine: EditorLine = { ...EMPTY_LINE, ...item, pricing: item.unit === null ? 'amount' : 'rate' };
  return openLine(updateOpenLine({ ...editor, openIndex }, newLine), openIndex);
}

function addLines(editor: BillEditor, addedLines: EditorLine[]): BillEditor {
  const lines = [...editor.lines.filter(hasTypedText), ...addedLines];
  return openUnfinishedLine({ ...editor, lines, openIndex: lines.length });
}

/** Choosing a rate does not interrupt the typing of the quantity. */
function chooseRate(previous: BillEditor, choice: Pick<EditorLine, 'pricing' | 'rate'>): BillEditor {
  const editor = updateOpenLine(previous, { ...choice, rateDate: null });
  return editor.activeField === 'quantity' ? editor : continueLine(editor);
}

export function reduceBillEditor(previous: BillEditor, action: EditorAction): BillEditor {
  const keepsError = action.type === 'activateField' && action.field === previous.error?.field;
  const editor = previous.error === null || keepsError ? previous : { ...previous, error: null };
  switch (action.type) {
    case 'chooseItem':
      return chooseItem(editor, action.item);
    case 'changeItem':
      return continueLine(changeItem(editor, action.item));
    case 'addLines':
      return { ...addLines(editor, action.lines), reflowCount: editor.reflowCount + 1 };
    case 'openLine':
      return openLine(editor, action.index);
    case 'removeLine':
      return { ...removeLine(editor, action.index), reflowCount: editor.reflowCount + 1 };
    case 'setPricing':
      return action.pricing === 'later'
        ? chooseRate(editor, { pricing: 'later', rate: '' })
        : openLine(updateOpenLine(editor, { pricing: action.pricing }), editor.openIndex);
    case 'chooseRate':
      return chooseRate(editor, { pricing: 'rate', rate: action.rate });
    case 'pressKey':
      return pressKey(editor, action.key);
    case 'typeText':
      return typeText(editor, action.field, action.text);
    case 'activateField':
      return activateField(editor, action.field);
    case 'returnToLine':
      return openUnfinishedLine(editor);
    case 'hideKeypad':
      return { ...editor, activeField: null };
    case 'removeDiscount':
      return openUnfinishedLine({ ...editor, discount: null });
    case 'removePaid':
      return openUnfinishedLine({ ...editor, paid: null });
    case 'setPaidMethod':
      return updatePaid(editor, { method: action.method });
    case 'choosePaidShortcut':
      return updatePaid(editor, { amount: '', shortcut: action.shortcut });
    case 'showError': {
      const { error, lineIndex } = action;
      const opened = openLine({ ...editor, error }, lineIndex ?? editor.openIndex);
      return error.field === 'item' ? opened : activateField(opened, error.field);
    }
  }
}
