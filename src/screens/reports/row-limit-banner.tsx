import type { ReactNode } from 'react';
import { ROW_LIMITS, type RowLimitError } from '../../reports/row-limits';
import { ROW_LIMIT_TEXT } from '../../text/reports';
import { Banner } from '../../ui/banner';

export function RowLimitBanner({ error: { limitName } }: { error: RowLimitError }): ReactNode {
  return <Banner tone="warning" message={ROW_LIMIT_TEXT[limitName](ROW_LIMITS[limitName])} />;
}
