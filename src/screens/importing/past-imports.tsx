import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { ImportBatch } from '../../books/import-tables';
import { listImports } from '../../books/imports/import-history';
import { undoImport } from '../../books/imports/undo-import';
import { reportProgress } from '../../lib/progress';
import { formatDateTime } from '../../text/format-date';
import { formatBalance } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { formatRecordCount } from '../../text/import-notices';
import { IMPORT_TEXT } from '../../text/import-wizard';
import { Button } from '../../ui/button';
import { Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { FormSheet } from '../common/form-containers';
import { ReasonField } from '../common/reason-field';
import { useBooks, useCurrency, useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useFormCommand } from '../common/use-command';
import { LabelledProgress } from './step-screen';

function UndoSheet({ batch, onClose }: { batch: ImportBatch; onClose: () => void }): ReactNode {
  const books = useBooks();
  const [fraction, setFraction] = useState(0);
  const form = useForm({ defaultValues: { reason: '' } });
  const onProgress = (value: number): Promise<void> => reportProgress(setFraction, value);
  const command = useFormCommand(form, {
    execute: ({ reason }, decisions) => books.write(undoImport, { importId: batch.id, reason, decisions, onProgress }),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={IMPORT_TEXT.undoTitle}
      form={form}
      command={command}
      submitLabel={IMPORT_TEXT.undoConfirm}
      footer={command.isRunning && <LabelledProgress label={IMPORT_TEXT.undoing} fraction={fraction} />}
      onClose={onClose}
    >
      <Text>{IMPORT_TEXT.describeUndo(formatRecordCount(batch.recordCount, batch.sheetType), batch.fileName)}</Text>
      <ReasonField form={form} name="reason" suggestions={IMPORT_TEXT.undoReasons} />
    </FormSheet>
  );
}

export function PastImports(): ReactNode {
  const currency = useCurrency();
  const today = useToday();
  const batches = useBooksQuery(listImports);
  const [batchToUndo, setBatchToUndo] = useState<ImportBatch | null>(null);

  function renderBatch(batch: ImportBatch): ReactNode {
    const { id, fileName, sheetType, recordCount, amount, importedAt, undoneAt } = batch;
    const undoButton = (
      <Button
        variant="link"
        label={IMPORT_TEXT.undo}
        accessibilityLabel={IMPORT_TEXT.getUndoLabel(fileName)}
        onPress={() => setBatchToUndo(batch)}
      />
    );
    return (
      <ListRow
        key={id}
        title={joinDetails(formatRecordCount(recordCount, sheetType), amount !== 0 && formatBalance(amount, currency))}
        subtitle={joinDetails(fileName, formatDateTime(importedAt, today))}
        badge={undoneAt === null ? null : { label: IMPORT_TEXT.undone, tone: 'muted' }}
        actions={undoneAt === null ? undoButton : undefined}
      />
    );
  }

  return (
    <>
      <Section title={IMPORT_TEXT.pastImports}>{batches?.map(renderBatch)}</Section>
      {batchToUndo && <UndoSheet batch={batchToUndo} onClose={() => setBatchToUndo(null)} />}
    </>
  );
}
