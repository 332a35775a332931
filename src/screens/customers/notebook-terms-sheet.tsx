import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { listAreas } from '../../books/customers/customer-list';
import { requireCreditDays } from '../../books/customers/customer-store';
import { parseDecimal } from '../../domain/decimal';
import { parseOptionalText } from '../../domain/strings';
import { FormTextField } from '../../ui/fields/form-fields';
import { useTranslator } from '../../ui/use-translator';
import { FormSheet } from '../common/form-containers';
import { useFormAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { getOwingSince, type OpeningDates } from './customer-form-values';
import { OpeningDateFields } from './opening-date-fields';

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
  const areas = useBooksQuery(listAreas) ?? [];
  const form = useForm({ defaultValues: { ...terms, creditDays: String(terms.creditDays) } });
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
      <FormTextField
        form={form}
        name="area"
        label={t('customers.area')}
        autoCapitalize="words"
        suggestions={{ label: t('customers.knownAreas'), values: areas }}
      />
      <FormTextField form={form} name="creditDays" label={t('customers.creditDays')} inputMode="numeric" />
      <OpeningDateFields form={form} hasDueDate />
    </FormSheet>
  );
}
