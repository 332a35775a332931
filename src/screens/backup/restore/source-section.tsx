import { type ReactNode, useState } from 'react';
import type { RestoreWarning } from '../../../backup/backup-error';
import { describeBooks } from '../../../backup/backup-wording';
import type { RestoreSource } from '../../../backup/restore/restore-source';
import { formatDateTime } from '../../../text/format-date';
import { Button } from '../../../ui/button';
import { Section } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { useTranslator } from '../../../ui/use-translator';
import { useToday } from '../../common/services';

const INITIAL_ROW_COUNT = 3;

export interface RestoreChoice {
  source: RestoreSource;
  /** Offered in turn if `source` cannot be restored. */
  olderSources: RestoreSource[];
  acceptedWarnings?: RestoreWarning[];
}

export interface SourcePickerProps {
  onChoose: (choice: RestoreChoice) => void;
  onBack?: () => void;
  /** Shown under the picker's own content. */
  children: ReactNode;
}

interface SourceSectionProps extends Pick<SourcePickerProps, 'onChoose'> {
  title: string;
  /** Newest first. */
  sources: RestoreSource[];
}

export function SourceSection({ title, sources, onChoose }: SourceSectionProps): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const rowCount = isExpanded ? sources.length : INITIAL_ROW_COUNT;
  return (
    <Section title={title}>
      {sources.slice(0, rowCount).map((source, index) => (
        <ListRow
          key={index}
          title={formatDateTime(t, source.createdAt, today)}
          subtitle={describeBooks(t, source.summary)}
          badge={source.drive?.isNewest ? { label: t('restore.newest'), tone: 'success' } : null}
          onPress={() => onChoose({ source, olderSources: sources.slice(index + 1) })}
        />
      ))}
      {sources.length > rowCount && (
        <Button
          variant="link"
          label={t('restore.showOlder', { count: sources.length - rowCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
