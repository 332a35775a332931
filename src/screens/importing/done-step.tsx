import { type ReactNode, useMemo } from 'react';
import type { RecordKind } from '../../books/import-tables';
import type { ImportPlan } from '../../importing/plan/plan-import';
import { countPlannedRecords, listSkippedRows } from '../../importing/wording/notices';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { List } from '../../ui/list';
import { useTranslator } from '../../ui/use-translator';
import { ErrorRow } from './error-row';
import { SkippedRowsButton } from './skipped-rows-button';
import { type StepProps, StepScreen } from './step-screen';

export function DoneStep({ subtitle, plan, onBack }: StepProps & { plan: ImportPlan }): ReactNode {
  const t = useTranslator();
  const skipped = useMemo(() => listSkippedRows(t, plan).filter(({ groups }) => groups.length > 0), [t, plan]);
  const skippedRows = new Set(skipped.flatMap(({ groups }) => groups.flatMap(({ rows }) => rows)));
  const counts = Object.entries(countPlannedRecords(plan)) as [RecordKind | 'correction', number][];

  const header = (
    <>
      <Banner
        tone="success"
        title={counts.map(([kind, count]) => t(`importPreview.importedCounts.${kind}`, { count })).join('\n')}
        message={t('importPreview.undoHint')}
      />
      {skipped.length > 0 && (
        <Banner
          tone="warning"
          title={t('importPreview.skippedRowCount', { count: skippedRows.size })}
          message={t('importPreview.mendHint')}
        >
          <SkippedRowsButton plan={plan} />
        </Banner>
      )}
    </>
  );
  return (
    <StepScreen
      title={t('importPreview.doneTitle')}
      subtitle={subtitle}
      onBack={onBack}
      scrolls={false}
      footer={<Button label={t('common.done')} onPress={onBack} />}
    >
      <List
        header={header}
        items={skipped}
        getKey={({ title, message }) => title + message}
        renderItem={({ title, message }) => <ErrorRow title={title} message={message} />}
      />
    </StepScreen>
  );
}
