// The state of a round's sheet while it is entered. It holds text as typed: `parse-sheet.ts` reads it.

import { type CrateField, formatCrateInput } from '../../domain/crates';
import type { IsoDate } from '../../domain/date';
import type { PaymentMethod } from '../../domain/entry';
import { applyKey } from '../../ui/keypad-input';

export type StopField = 'amount' | 'chequeNumber' | CrateField;

export interface StopInput extends Record<StopField, string> {
  method: PaymentMethod;
}

export interface FieldPosition {
  stopNumber: number;
  field: StopField;
}

export interface ExpenseText {
  category: string;
  amount: string;
}

export interface SheetEditor {
  /** By stop number. */
  inputs: Record<number, StopInput>;
  /** The field that the keypad writes to. */
  active: FieldPosition;
  /** Whether the next digit replaces the text of that field. */
  replacesText: boolean;
  expenses: ExpenseText[];
  handedCash: string;
  /** Null stands for the result of `getDefaultSaveDate`. */
  date: IsoDate | null;
}

export type SheetAction =
  | { type: 'activateField'; position: FieldPosition }
  /** These three act on the active field or its row. */
  | { type: 'typeText' | 'fillAmount'; text: string }
  | { type: 'pressKey'; key: string; stopCount: number }
  | { type: 'changeHandover'; changes: Partial<Pick<SheetEditor, 'expenses' | 'handedCash' | 'date'>> };

const BLANK_INPUT: StopInput = { ...formatCrateInput(), amount: '', method: 'cash', chequeNumber: '' };

export const EMPTY_SHEET: SheetEditor = {
  inputs: {},
  active: { stopNumber: 1, field: 'amount' },
  replacesText: true,
  expenses: [],
  handedCash: '',
  date: null,
};

/** What the method key switches to. */
export const NEXT_METHODS = { cash: 'transfer', transfer: 'cheque', cheque: 'cash' } as const;

export function getStopInput({ inputs }: SheetEditor, stopNumber: number): StopInput {
  return inputs[stopNumber] ?? BLANK_INPUT;
}

function activateField(editor: SheetEditor, position: Partial<FieldPosition>): SheetEditor {
  return { ...editor, active: { ...editor.active, ...position }, replacesText: true };
}

function updateActiveStop(editor: SheetEditor, changes: Partial<StopInput>): SheetEditor {
  const { stopNumber } = editor.active;
  return { ...editor, inputs: { ...editor.inputs, [stopNumber]: { ...getStopInput(editor, stopNumber), ...changes } } };
}

function typeText(editor: SheetEditor, text: string): SheetEditor {
  return { ...updateActiveStop(editor, { [editor.active.field]: text }), replacesText: false };
}

/** After the last row, `stopNumber` is one past it, so that a further digit replaces nothing. */
function activateNextField(editor: SheetEditor): SheetEditor {
  const { stopNumber, field } = editor.active;
  const { method, amount } = getStopInput(editor, stopNumber);
  if (field === 'amount' && method === 'cheque' && amount !== '')
    return activateField(editor, { field: 'chequeNumber' });
  return activateField(editor, { stopNumber: stopNumber + 1, field: 'amount' });
}

function switchMethod(editor: SheetEditor): SheetEditor {
  const input = getStopInput(editor, editor.active.stopNumber);
  const method = NEXT_METHODS[input.method];
  const switched = updateActiveStop(editor, { method });
  if (method === 'cheque' && input.amount !== '') return activateField(switched, { field: 'chequeNumber' });
  return editor.active.field === 'chequeNumber' ? activateField(switched, { field: 'amount' }) : switched;
}

function pressKey(editor: SheetEditor, key: string): SheetEditor {
  const { stopNumber, field } = editor.active;
  if (key === 'next') return activateNextField(editor);
  if (key === 'method') return switchMethod(editor);
  if (key === 'crates') return activateField(editor, { field: 'cratesBack' });
  return typeText(editor, applyKey(getStopInput(editor, stopNumber)[field], key, editor.replacesText));
}

export function reduceSheetEditor(editor: SheetEditor, action: SheetAction): SheetEditor {
  switch (action.type) {
    case 'activateField':
      return activateField(editor, action.position);
    case 'typeText':
      return typeText(editor, action.text);
    case 'fillAmount':
      return activateField(updateActiveStop(editor, { amount: action.text }), { field: 'amount' });
    case 'pressKey':
      return editor.active.stopNumber > action.stopCount ? editor : pressKey(editor, action.key);
    case 'changeHandover':
      return { ...editor, ...action.changes };
  }
}
