import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { ImportBatch } from '../../books/import-tables';
import { listImports } from '../../books/imports/import-history';
import { undoImport } from '../../books/imports/undo-import';
import { formatRecordCount } from '../../importing/wording/notices';
import { reportProgress } from '../../lib/progress';
import { formatDateTime } from '../../text/format-date';
import { formatBalance } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { FormSheet } from '../common/form-containers';
import { ReasonField } from '../common/reason-field';
import { useBooks, useCurrency, useToday } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { LabelledProgress } from './step-screen';

function UndoSheet({ batch, onClose }: { batch: ImportBatch; onClose: () => void }): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const [fraction, setFraction] = useState(0);
  const form = useForm({ defaultValues: { reason: '' } });
  const onProgress = (value: number): Promise<void> => reportProgress(setFraction, value);
  const action = useFormAction(form, {
    execute: ({ reason }, decisions) => books.write(undoImport, { importId: batch.id, reason, decisions, onProgress }),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('importing.undoTitle')}
      form={form}
      action={action}
      submitLabel={t('importing.undoConfirm')}
      footer={action.isRunning && <LabelledProgress label={t('importing.undoing')} fraction={fraction} />}
      onClose={onClose}
    >
      <Text>
        {t(`importing.undoMessages.${batch.sheetType}`, { count: batch.recordCount, fileName: batch.fileName })}
      </Text>
      <Text>{t('importing.undoEffects')}</Text>
      <ReasonField form={form} name="reason" suggestions={['wrongFile', 'wrongColumns', 'willImportAgain']} />
    </FormSheet>
  );
}

export function PastImports(): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  const batches = useBooksQuery(listImports);
  const [batchToUndo, setBatchToUndo] = useState<ImportBatch | null>(null);

  function renderBatch(batch: ImportBatch): ReactNode {
    const { id, fileName, sheetType, recordCount, amount, importedAt, undoneAt } = batch;
    const undoButton = (
      <Button
        variant="link"
        label={t('importing.undo')}
        accessibilityLabel={t('importing.undoFile', { fileName })}
        onPress={() => setBatchToUndo(batch)}
      />
    );
    return (
      <ListRow
        key={id}
        title={joinDetails(
          formatRecordCount(t, recordCount, sheetType),
          amount !== 0 && formatBalance(t, amount, currency),
        )}
        subtitle={joinDetails(fileName, formatDateTime(t, importedAt, today))}
        badge={undoneAt === null ? null : { label: t('importing.undone'), tone: 'muted' }}
        actions={undoneAt === null ? undoButton : undefined}
      />
    );
  }

  return (
    <>
      <Section title={t('importing.pastImports')}>{batches?.map(renderBatch)}</Section>
      {batchToUndo && <UndoSheet batch={batchToUndo} onClose={() => setBatchToUndo(null)} />}
    </>
  );
}
