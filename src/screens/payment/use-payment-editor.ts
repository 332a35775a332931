import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import type { PaymentContext } from '../../books/payments/payment-queries';
import type { CrateField } from '../../domain/crates';
import type { Payment, PaymentMethod } from '../../domain/entry';
import type { Money } from '../../domain/money';
import { getActiveUpiId } from '../../domain/upi';
import { formatMoneyInput } from '../../text/format-money';
import { applyKey } from '../../ui/keypad-input';
import { useRouteState } from '../../ui/use-route-state';
import { useBusinessState, usePorts, useToday } from '../common/services';
import { type Draft, pickChangedValues, useDraft, useRestoredDraft } from '../common/use-draft';
import {
  buildEditPaymentValues,
  buildNewPaymentValues,
  type PaymentFormPlan,
  type PaymentFormValues,
  planPaymentForm,
} from './payment-form-values';

export type KeypadFieldName = 'amount' | CrateField;

interface EditorState {
  /** The values that differ from their defaults, or undefined if none does. They are the form's draft. */
  changes: Partial<PaymentFormValues> | undefined;
  /** The field that the keypad writes to. It is "text" while a field has the system keyboard. */
  input: KeypadFieldName | 'text' | null;
  /** Whether the next digit replaces the field's text, as if that were selected. */
  replacesText: boolean;
  error: { field: string; message: string } | null;
}

export interface PaymentEditor extends Pick<EditorState, 'input' | 'error'> {
  values: PaymentFormValues;
  plan: PaymentFormPlan;
  /** The QR code takes the keypad's place, so that neither it nor the amount can be covered or scrolled away. */
  hasQrCode: boolean;
  isDirty: boolean;
  draft: Draft;
  /** Also clears the error of a changed field. */
  changeValues: (values: Partial<PaymentFormValues>) => void;
  setInput: (input: EditorState['input']) => void;
  typeText: (field: KeypadFieldName, text: string) => void;
  pressKey: (key: string) => void;
  selectAmount: (amount: Money) => void;
  selectMethod: (method: PaymentMethod) => void;
  clearError: () => void;
  /** See `useAction`. */
  showFieldError: (field: string, message: string) => boolean;
}

export function isKeypadField(input: EditorState['input']): input is KeypadFieldName {
  return input !== null && input !== 'text';
}

function applyValues(state: EditorState, values: Partial<PaymentFormValues>, defaults: PaymentFormValues): EditorState {
  // The chosen bills decide the suggested amount.
  const changedFields = [...Object.keys(values), 'choices' in values && 'amount'];
  return {
    ...state,
    changes: pickChangedValues({ ...state.changes, ...values }, defaults),
    error: state.error && changedFields.includes(state.error.field) ? null : state.error,
  };
}

function applyText(state: EditorState, field: KeypadFieldName, text: string, defaults: PaymentFormValues): EditorState {
  const values = field === 'amount' ? { amount: text, isAmountTouched: true } : { [field]: text };
  return { ...applyValues(state, values, defaults), replacesText: false };
}

/** The state of the form for a new payment, or for `editedPayment`. */
export function usePaymentEditor(context: PaymentContext, editedPayment?: Payment): PaymentEditor {
  const { business, currency } = useBusinessState();
  const { haptics } = usePorts();
  const today = useToday();
  const [initialValues] = useRouteState(() =>
    editedPayment ? buildEditPaymentValues(editedPayment, currency) : buildNewPaymentValues(context, today),
  );
  // A new payment follows the clock past midnight, unless it is back-dated.
  const defaults = useMemo(
    () => (editedPayment ? initialValues : { ...initialValues, date: today }),
    [editedPayment, initialValues, today],
  );
  const acceptsUpi = !editedPayment && getActiveUpiId(business) !== null;

  function createState(changes: EditorState['changes']): EditorState {
    const values = { ...defaults, ...changes };
    const showsQrCode =
      acceptsUpi && values.method === 'transfer' && planPaymentForm(values, context, currency).amount > 0;
    return { changes, input: editedPayment || showsQrCode ? null : 'amount', replacesText: true, error: null };
  }

  const restoredChanges = useRestoredDraft<Partial<PaymentFormValues>>();
  const [{ changes, input, error }, setState] = useRouteState(() => createState(restoredChanges));
  const isDirty = changes !== undefined;
  const draft = useDraft(changes ?? {}, isDirty);
  const values = { ...defaults, ...changes };
  const plan = planPaymentForm(values, context, currency);

  function changeValues(newValues: Partial<PaymentFormValues>): void {
    setState((state) => applyValues(state, newValues, defaults));
  }

  function setInput(newInput: EditorState['input']): void {
    setState((state) => ({ ...state, input: newInput, replacesText: true }));
    if (newInput === null || (newInput !== 'text' && Keyboard.isVisible())) Keyboard.dismiss();
  }

  function applyKeyPress(state: EditorState, key: string): EditorState {
    if (!isKeypadField(state.input)) return state;
    const currentValues = { ...defaults, ...state.changes };
    const { amount, isAmountSuggested } = planPaymentForm(currentValues, context, currency);
    const text =
      state.input === 'amount' && isAmountSuggested ? formatMoneyInput(amount, currency) : currentValues[state.input];
    return applyText(state, state.input, applyKey(text, key, state.replacesText), defaults);
  }

  return {
    values,
    plan,
    input,
    error,
    hasQrCode: acceptsUpi && values.method === 'transfer',
    isDirty,
    draft,
    changeValues,
    setInput,
    typeText: (field, text) => setState((state) => applyText(state, field, text, defaults)),
    pressKey(key) {
      haptics.playFeedback('keyPress');
      setState((state) => applyKeyPress(state, key));
    },
    selectAmount(amount) {
      changeValues({ amount: formatMoneyInput(amount, currency) });
      if (isKeypadField(input)) setInput('amount');
    },
    selectMethod(method) {
      changeValues({ method });
      const needsRoom = method === 'cheque' || (method === 'transfer' && acceptsUpi);
      if (needsRoom && plan.amount > 0) setInput(null);
      else if (!isKeypadField(input) && !editedPayment) setInput('amount');
    },
    clearError: () => setState((state) => (state.error ? { ...state, error: null } : state)),
    showFieldError(field, message) {
      if (field in values) setState((state) => ({ ...state, error: { field, message } }));
      return field in values;
    },
  };
}
