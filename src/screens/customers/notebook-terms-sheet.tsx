import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { requireCreditDays } from '../../books/customers/customer-store';
import { parseDecimal } from '../../domain/decimal';
import { parseOptionalText } from '../../domain/strings';
import { useTranslator } from '../../ui/use-translator';
import { FormSheet } from '../common/form-containers';
import { useFormAction } from '../common/use-action';
import { useSheetDraft } from '../common/use-draft';
import { getOwingSince, type OpeningDates } from './customer-form-values';
import { AreaAndCreditFields, OpeningDateFields } from './terms-fields';

/** What all customers on one page of the notebook have in common. */
export interface NotebookTerms extends OpeningDates {
  area: string;
  creditDays: number;
}

interface NotebookTermsSheetProps {
  terms: NotebookTerms;
  onChange: (terms: NotebookTerms) => void;
  onClose: () => void;
}

export function NotebookTermsSheet({ terms, onChange, onClose }: NotebookTermsSheetProps): ReactNode {
  const t = useTranslator();
  const form = useForm({ defaultValues: { ...terms, creditDays: String(terms.creditDays) } });
  useSheetDraft(form, 'terms');
  const action = useFormAction(form, {
    kind: 'check',
    execute: async (values) => ({
      ...values,
      area: parseOptionalText(values.area, 'area') ?? '',
      creditDays: requireCreditDays(parseDecimal(values.creditDays, 0, 'creditDays')),
      owingSince: getOwingSince(values),
    }),
    onSuccess(newTerms) {
      onChange(newTerms);
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('notebook.termsTitle')}
      form={form}
      action={action}
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      <AreaAndCreditFields form={form} />
      <OpeningDateFields form={form} hasDueDate />
    </FormSheet>
  );
}
