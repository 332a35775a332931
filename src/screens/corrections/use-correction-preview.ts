import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { type FieldValues, type UseFormReturn, useWatch } from 'react-hook-form';
import type { Transaction } from '../../books/context';
import { type CorrectionPreview, previewCorrection } from '../../books/previews/preview-correction';
import type { Decisions } from '../../domain/decisions';
import { ignoreViolation } from '../../domain/violation';
import { useBooks, useToday } from '../common/services';

/** Stands for the reason in a preview, so that one is shown before the owner has given a reason. */
export const PREVIEW_REASON = 'Preview';

export type FormCommand<Values> = (tx: Transaction, values: Values, decisions: Decisions) => Promise<unknown>;

/**
 * Previews `command` on each change of `form`. Returns undefined until the first result, and null while the books
 * would refuse the values.
 */
export function useCorrectionPreview<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  command: FormCommand<Values>,
  { reasonName, answers }: { reasonName?: string; answers?: Decisions },
): CorrectionPreview | null | undefined {
  const books = useBooks();
  const typedValues = useWatch({ control: form.control }) as Values;
  const values = reasonName === undefined ? typedValues : { ...typedValues, [reasonName]: PREVIEW_REASON };
  return useQuery({
    queryKey: [useId(), useToday(), values, answers],
    queryFn: () =>
      previewCorrection(books, (tx, decisions) => command(tx, values, decisions), answers).catch(ignoreViolation),
    placeholderData: keepPreviousData,
  }).data;
}
