import { type ReactNode, useMemo } from 'react';
import { listSkippedRows } from '../../importing/notices';
import type { ImportPlan } from '../../importing/plan/plan-import';
import { sumBy } from '../../lib/collections';
import { COMMON_TEXT } from '../../text/common';
import { formatRecordCount } from '../../text/import-notices';
import { PREVIEW_TEXT } from '../../text/import-wizard';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { List } from '../../ui/list';
import { ErrorRow } from './error-row';
import { SkippedRowsButton } from './skipped-rows-button';
import { type StepProps, StepScreen } from './step-screen';

export function DoneStep({ subtitle, plan, onBack }: StepProps & { plan: ImportPlan }): ReactNode {
  const skipped = useMemo(() => listSkippedRows(plan), [plan]);
  const records = formatRecordCount(plan.accepted.length, plan.reading.sheetType);
  const header = (
    <>
      <Banner tone="success" title={PREVIEW_TEXT.describeAdded(records)} message={PREVIEW_TEXT.undoHint} />
      {skipped.length > 0 && (
        <Banner
          tone="warning"
          title={PREVIEW_TEXT.describeSkipped(sumBy(skipped, ({ rows }) => rows.length))}
          message={PREVIEW_TEXT.mendHint}
        >
          <SkippedRowsButton plan={plan} />
        </Banner>
      )}
    </>
  );
  return (
    <StepScreen
      title={PREVIEW_TEXT.doneTitle}
      subtitle={subtitle}
      onBack={onBack}
      scrolls={false}
      footer={<Button label={COMMON_TEXT.done} onPress={onBack} />}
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
