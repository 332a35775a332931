import { type ReactNode, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { AuditRecord } from '../../books/audit/audit-records';
import type { Transaction } from '../../books/context';
import type { EditOptions } from '../../books/corrections/edit-entry';
import { previewCorrection } from '../../books/previews/preview-correction';
import type { SaleLine } from '../../domain/sale-total';
import type { ReasonCode } from '../../text/presets';
import { useTranslator } from '../../ui/use-translator';
import { useBooks } from '../common/services';
import { type ActionState, useFormAction } from '../common/use-action';
import { type ReasonedCommand, ReviewSheet } from './correction-sheet';
import { PREVIEW_REASON } from './use-correction-preview';

type ChangedLine = Pick<SaleLine, 'item' | 'quantityThousandths' | 'rate'>;

const FIELD_REASONS: Record<string, ReasonCode> = {
  customerId: 'wrongCustomer',
  date: 'wrongDate',
  method: 'wrongMethod',
  category: 'wrongCategory',
  amount: 'wrongAmount',
  paidBills: 'wrongBill',
};

function listLineReasons(before: ChangedLine[] = [], after: ChangedLine[] = []): ReasonCode[] {
  const hasChanged = (field: keyof ChangedLine): boolean =>
    after.some((line, index) => line[field] !== before[index]?.[field]);
  if (after.length !== before.length || hasChanged('item')) return ['wrongFish'];
  return [
    ...(hasChanged('quantityThousandths') ? (['wrongWeight'] as const) : []),
    ...(hasChanged('rate') ? (['wrongRate'] as const) : []),
  ];
}

/** Returns the reasons that fit an edit, the likeliest first. */
function suggestReasons(records: AuditRecord[]): ReasonCode[] {
  const reasons = records
    .filter(({ action }) => action === 'edit')
    .flatMap(({ before, after }) => [
      ...listLineReasons(before.lines as ChangedLine[] | undefined, after.lines as ChangedLine[] | undefined),
      ...Object.entries(FIELD_REASONS).flatMap(([field, reason]) => (field in after ? reason : [])),
    ]);
  return [...new Set<ReasonCode>([...reasons, 'typingMistake', 'agreedWithCustomer'])];
}

interface EditReview {
  /**
   * Throws what `command` would throw, so call it from an action of kind `check`. If the command changes nothing, it
   * calls `onSuccess` at once. Otherwise it opens `sheet`.
   */
  open: (command: ReasonedCommand) => Promise<void>;
  sheet: ReactNode;
  /** For the form's `LeaveGuard`. Current even before the next render. */
  isSaved: () => boolean;
}

/**
 * The last step of an edit form: the owner sees what the edit does, gives a reason and confirms. An edit with no change
 * that `needsReview` is saved at once.
 */
export function useEditReview(
  onSuccess: () => void,
  needsReview: (record: AuditRecord) => boolean = () => true,
): EditReview {
  const t = useTranslator();
  const books = useBooks();
  const [review, setReview] = useState<{ command: ReasonedCommand; reasons: ReasonCode[] } | null>(null);
  const isSavedRef = useRef(false);

  function finishEdit(): void {
    isSavedRef.current = true;
    onSuccess();
  }

  return {
    async open(command) {
      if (isSavedRef.current) return;
      const { records, questions } = await previewCorrection(books, (tx, decisions) =>
        command(tx, { reason: PREVIEW_REASON, decisions }),
      );
      if (questions.length > 0 || records.some(needsReview))
        return setReview({ command, reasons: suggestReasons(records) });
      if (records.length > 0) await books.write(command, { reason: '' });
      finishEdit();
    },
    isSaved: () => isSavedRef.current,
    sheet: review && (
      <ReviewSheet
        draftKey="editReview"
        {...review}
        title={t('correction.reviewTitle')}
        submitLabel={t('correction.confirm')}
        initialReason={review.reasons[0]}
        onSuccess={finishEdit}
        onClose={() => setReview(null)}
      />
    ),
  };
}

/** `useEditReview` as the action that submits `form`. */
export function useEditForm<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  command: (tx: Transaction, values: Values, options: EditOptions) => Promise<unknown>,
  onSuccess: () => void,
  needsReview?: (record: AuditRecord) => boolean,
): ActionState & Pick<EditReview, 'sheet'> {
  const review = useEditReview(onSuccess, needsReview);
  const action = useFormAction(form, {
    kind: 'check',
    isSingleUse: false,
    execute: (values) => review.open((tx, options) => command(tx, values, options)),
  });
  return { ...action, hasSucceeded: review.isSaved, sheet: review.sheet };
}
