import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { listImports, type PastImport } from '../../books/imports/import-history';
import { listEntriesLostByUndo, undoImport } from '../../books/imports/undo-import';
import { listRecordCounts } from '../../importing/wording/notices';
import { formatDateTime } from '../../text/format-date';
import { formatBalance } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import type { Translator } from '../../text/translator';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowGroup, Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { CheckRow } from '../../ui/toggle-row';
import { useTranslator } from '../../ui/use-translator';
import { EntryRow } from '../common/entry-row';
import { FormSheet } from '../common/form-containers';
import { ReasonField } from '../common/reason-field';
import { useCurrency, useToday } from '../common/services';
import { useFormAction } from '../common/use-action';
import { useBooksQuery } from '../common/use-books-query';
import { useSheetDraft, useSheetState } from '../common/use-draft';
import { useKeepAwake } from '../common/use-keep-awake';
import { LabelledProgress } from './step-screen';

function describeContent(t: Translator, { recordCounts, correctionCount }: PastImport): string {
  return joinDetails(...listRecordCounts(t, { ...recordCounts, correction: correctionCount }));
}

function UndoSheet({ batch, onClose }: { batch: PastImport; onClose: () => void }): ReactNode {
  const t = useTranslator();
  const lostEntries = useBooksQuery(listEntriesLostByUndo, batch.id) ?? [];
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [fraction, setFraction] = useState(0);
  const form = useForm({ defaultValues: { reason: '' } });
  const acknowledgedIds = isAcknowledged ? lostEntries.map(({ id }) => id) : [];
  const draft = useSheetDraft(form, `undoImport ${batch.id}`);
  const action = useFormAction(form, {
    execute: ({ reason }, decisions) =>
      draft.write(undoImport, { importId: batch.id, reason, decisions, acknowledgedIds, onProgress: setFraction }),
    onSuccess: onClose,
  });
  useKeepAwake(action.isRunning);
  return (
    <FormSheet
      title={t('importing.undoTitle')}
      form={form}
      action={action}
      submitLabel={t('importing.undoConfirm')}
      footer={action.isRunning && <LabelledProgress label={t('importing.undoing')} fraction={fraction} />}
      onClose={onClose}
    >
      <Text variant="strong">{describeContent(t, batch)}</Text>
      <Text>{t('importing.undoMessage', { fileName: batch.fileName })}</Text>
      {lostEntries.length > 0 && (
        <>
          <Banner tone="warning" message={t('importing.undoLosses', { count: lostEntries.length })} />
          <RowGroup>
            {lostEntries.map((entry) => (
              <EntryRow key={entry.id} entry={entry} showsCustomer />
            ))}
            <CheckRow title={t('importing.undoAcknowledgement')} value={isAcknowledged} onChange={setIsAcknowledged} />
          </RowGroup>
        </>
      )}
      <ReasonField form={form} name="reason" suggestions={['wrongFile', 'wrongColumns', 'willImportAgain']} />
    </FormSheet>
  );
}

export function PastImports(): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  const batches = useBooksQuery(listImports);
  const [batchToUndo, setBatchToUndo] = useSheetState<PastImport | null>('undoImport', null);

  function renderBatch(batch: PastImport): ReactNode {
    const { id, fileName, recordCounts, amount, importedAt, undoneAt } = batch;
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
          describeContent(t, batch),
          amount !== 0 && Object.keys(recordCounts).length === 1 && formatBalance(t, amount, currency),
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
