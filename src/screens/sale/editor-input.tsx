import type { Dispatch, ReactNode } from 'react';
import { isCrateField } from '../../domain/crates';
import type { TextFieldProps } from '../../ui/fields/text-field';
import { KeypadField } from '../common/money-field';
import type { BillEditor, EditorAction, EditorField } from './bill-editor';

export type EditorDispatch = Dispatch<EditorAction>;

export interface EditorProps {
  editor: BillEditor;
  dispatch: EditorDispatch;
}

interface EditorInputProps
  extends EditorProps, Pick<TextFieldProps, 'label' | 'labelDetail' | 'labelTone' | 'placeholder' | 'trailing'> {
  field: EditorField;
  value: string;
}

/** One of the editor's numeric fields. */
export function EditorInput({
  editor,
  dispatch,
  field,
  value,
  label,
  labelDetail,
  labelTone,
  placeholder,
  trailing,
}: EditorInputProps): ReactNode {
  return (
    <KeypadField
      label={label}
      labelDetail={labelDetail}
      labelTone={labelTone}
      placeholder={placeholder}
      trailing={trailing}
      value={value}
      isMoney={field !== 'quantity' && !isCrateField(field)}
      isActive={editor.activeField === field}
      error={editor.error?.field === field ? editor.error.message : undefined}
      onFocus={() => dispatch({ type: 'activateField', field })}
      onChangeText={(text) => dispatch({ type: 'typeText', field, text })}
    />
  );
}
