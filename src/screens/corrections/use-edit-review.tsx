import { type ReactNode, useRef, useState } from 'react';
import type { AuditRecord } from '../../books/audit/audit-records';
import { previewCorrection } from '../../books/previews/preview-correction';
import type { SaleLine } from '../../domain/sale-total';
import type { ReasonCode } from '../../text/presets';
import { useTranslator } from '../../ui/use-translator';
import { useBooks } from '../common/services';
import { PREVIEW_REASON, type ReasonedCommand, ReviewSheet } from './correction-sheet';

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

/** The last step of an edit form: the owner sees what the edit does, gives a reason and confirms. */
export function useEditReview(onSuccess: () => void): EditReview {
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
      const { records } = await previewCorrection(books, (tx, decisions) =>
        command(tx, { reason: PREVIEW_REASON, decisions }),
      );
      if (records.length === 0) finishEdit();
      else setReview({ command, reasons: suggestReasons(records) });
    },
    isSaved: () => isSavedRef.current,
    sheet: review && (
      <ReviewSheet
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
