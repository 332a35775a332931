import { type ReactNode, useMemo } from 'react';
import type { ImportPlan } from '../../importing/plan/plan-import';
import { listSkippedRows } from '../../importing/wording/notices';
import { sumBy } from '../../lib/collections';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { List } from '../../ui/list';
import { useTranslator } from '../../ui/use-translator';
import { ErrorRow } from './error-row';
import { SkippedRowsButton } from './skipped-rows-button';
import { type StepProps, StepScreen } from './step-screen';

export function DoneStep({ subtitle, plan, onBack }: StepProps & { plan: ImportPlan }): ReactNode {
  const t = useTranslator();
  const skipped = useMemo(() => listSkippedRows(t, plan), [t, plan]);

  const header = (
    <>
      <Banner
        tone="success"
        title={t(`importPreview.importedCounts.${plan.reading.sheetType}`, { count: plan.accepted.length })}
        message={t('importPreview.undoHint')}
      />
      {skipped.length > 0 && (
        <Banner
          tone="warning"
          title={t('importPreview.skippedRowCount', { count: sumBy(skipped, ({ rows }) => rows.length) })}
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
        getKey={({ title }) => title}
        renderItem={({ title, message }) => <ErrorRow title={title} message={message} />}
      />
    </StepScreen>
  );
}
