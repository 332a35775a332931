import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { encodeReason, formatReason, type ReasonCode } from '../../text/presets';
import type { Translator } from '../../text/translator';
import { FormTextField } from '../../ui/fields/form-fields';
import type { FormFieldProps } from '../../ui/fields/use-form-field';
import { useTranslator } from '../../ui/use-translator';

interface PresetFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  label: string;
  /** `values` are in their stored form, which `formatValue` turns into text. */
  suggestions: { label: string; values: readonly string[] };
  formatValue: (t: Translator, storedValue: string) => string;
  onFocus?: () => void;
}

/** Free text with chips. While its text is that of a chip, the form holds the chip's stored value. */
export function PresetField<Values extends FieldValues>({
  formatValue,
  ...props
}: PresetFieldProps<Values>): ReactNode {
  const t = useTranslator();
  const { values } = props.suggestions;
  const mask = {
    format: (value: string) => (values.includes(value) ? formatValue(t, value) : value),
    unformat: (text: string) => values.find((value) => formatValue(t, value) === text) ?? text,
  };
  return <FormTextField {...props} mask={mask} />;
}

export function ReasonField<Values extends FieldValues>(
  props: FormFieldProps<Values> & { suggestions: readonly ReasonCode[]; onFocus?: () => void },
): ReactNode {
  const t = useTranslator();
  const suggestions = { label: t('common.commonReasons'), values: props.suggestions.map(encodeReason) };
  return <PresetField {...props} label={t('common.reason')} suggestions={suggestions} formatValue={formatReason} />;
}
