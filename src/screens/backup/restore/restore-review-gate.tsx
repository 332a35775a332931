import CircleCheck from 'lucide-react-native/icons/circle-check';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { describeCounts } from '../../../backup/backup-wording';
import { findRestoreReview, finishRestoreReview, type RestoreReview } from '../../../backup/restore/restore-review';
import type { SequenceName } from '../../../books/tables';
import { parseDecimal } from '../../../domain/decimal';
import { formatInlineDateTime } from '../../../text/format-date';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { FormTextField } from '../../../ui/fields/form-fields';
import { RowGroup } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { OverlayHost } from '../../../ui/overlay';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { useTranslator } from '../../../ui/use-translator';
import { FailureNotice } from '../../common/failure-notice';
import { useBooks, useBusiness, usePorts, useToday } from '../../common/services';
import { useFormAction } from '../../common/use-action';
import { useBooksQuery } from '../../common/use-books-query';
import { useLockState } from '../../lock/lock-context';
import { PinSetup } from '../../lock/pin-setup';

function NewPinStep({ onDone }: { onDone: () => void }): ReactNode {
  const t = useTranslator();
  const [isSettingPin, setIsSettingPin] = useState(false);
  if (isSettingPin) return <PinSetup onSaved={onDone} onCancel={() => setIsSettingPin(false)} />;

  const footer = (
    <>
      <Button variant="link" label={t('restored.skipPin')} onPress={onDone} />
      <Button label={t('restored.setPin')} onPress={() => setIsSettingPin(true)} />
    </>
  );
  return (
    <Screen title={t('restored.title')} leading={null} footer={footer}>
      <EmptyState icon={LockOpen} title={t('restored.unlocked')} message={t('restored.unlockedHint')} />
    </Screen>
  );
}

function NumbersStep({ review: { createdAt, summary, nextNumbers } }: { review: RestoreReview }): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const business = useBusiness();
  const time = formatInlineDateTime(t, createdAt, useToday());
  const form = useForm({
    defaultValues: { nextBillNumber: String(nextNumbers.bill), nextReceiptNumber: String(nextNumbers.receipt) },
  });
  const action = useFormAction(form, {
    execute: (values) =>
      books.write(finishRestoreReview, {
        bill: parseDecimal(values.nextBillNumber, 0, 'nextBillNumber'),
        receipt: parseDecimal(values.nextReceiptNumber, 0, 'nextReceiptNumber'),
      }),
  });

  function describeLastNumber(name: SequenceName): string | undefined {
    const lastNumber = nextNumbers[name] - 1;
    return lastNumber === 0 ? undefined : t(`restored.lastNumbers.${name}`, { number: String(lastNumber) });
  }

  const footer = (
    <>
      <FailureNotice failure={action.failure} />
      <Button label={t('common.done')} onPress={action.run} />
    </>
  );
  return (
    <Screen title={t('restored.title')} leading={null} footer={footer}>
      <RowGroup>
        <ListRow
          icon={CircleCheck}
          iconTone="success"
          title={business.name}
          subtitle={`${t('backupComparison.backup', { time })}\n${describeCounts(t, summary)}`}
        />
      </RowGroup>
      <Text>{t('restored.numbersHint')}</Text>
      <FormTextField
        form={form}
        name="nextBillNumber"
        label={t('settings.nextBillNumber')}
        hint={describeLastNumber('bill')}
        inputMode="numeric"
      />
      <FormTextField
        form={form}
        name="nextReceiptNumber"
        label={t('settings.nextReceiptNumber')}
        hint={describeLastNumber('receipt')}
        inputMode="numeric"
      />
    </Screen>
  );
}

function ReviewSteps({ review }: { review: RestoreReview }): ReactNode {
  const { lock } = useLockState();
  const [needsPin, setNeedsPin] = useState(review.isRecovery && lock === null);
  return needsPin ? <NewPinStep onDone={() => setNeedsPin(false)} /> : <NumbersStep review={review} />;
}

/** Ends every restore, wherever it began. It unmounts `children`, whose screens refer to the replaced books. */
export function RestoreReviewGate({ children }: { children: ReactNode }): ReactNode {
  const { backButton } = usePorts();
  const review = useBooksQuery(findRestoreReview);
  if (!review) return children;
  return (
    <OverlayHost backButton={backButton}>
      <ReviewSteps review={review} />
    </OverlayHost>
  );
}
