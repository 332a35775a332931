import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeBooks, toMegabytes } from '../../../backup/backup-wording';
import { deleteLeftoverBackups, type LeftoverBackups } from '../../../backup/restore/leftover-backups';
import { formatInlineDateTime } from '../../../text/format-date';
import { joinDetails } from '../../../text/format-text';
import { Section } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { useTranslator } from '../../../ui/use-translator';
import { FailureNotice } from '../../common/failure-notice';
import { useBooks, usePorts, useToday } from '../../common/services';
import { useAction } from '../../common/use-action';
import { ConfirmButton } from '../confirm-button';

interface LeftoverSectionProps {
  leftovers: LeftoverBackups[];
  confirmOwner: () => Promise<boolean>;
  /** Called after every attempt, since a failed one may have deleted some of the files. */
  onChanged: () => Promise<unknown>;
}

/** The backups that this phone never replaces, with the space that they take. */
export function LeftoverSection({ leftovers, confirmOwner, onChanged }: LeftoverSectionProps): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const context = { books: useBooks(), ports: usePorts() };
  const action = useAction({
    kind: 'backup',
    async execute(backups: LeftoverBackups) {
      if (await confirmOwner()) await deleteLeftoverBackups(context, backups).finally(onChanged);
    },
  });

  function renderRow(backups: LeftoverBackups): ReactNode {
    const count = backups.fileIds.length;
    const time = formatInlineDateTime(t, backups.createdAt, today);
    const size = t('leftovers.size', { megabytes: toMegabytes(backups.byteCount).toFixed(1) });
    const description = `${t('leftovers.newest', { time })}\n${describeBooks(t, backups.summary)}`;
    return (
      <View key={backups.newestChecksum}>
        <ListRow title={joinDetails(t('leftovers.count', { count }), size)} subtitle={description} />
        {backups.isDeletable && (
          <ConfirmButton
            variant="link"
            label={t('leftovers.delete', { count })}
            disabled={action.isRunning}
            question={{
              isDestructive: true,
              title: t('leftovers.question.title', { count }),
              message: `${description}\n\n${t('leftovers.question.message')}`,
              confirmLabel: t('leftovers.question.confirmLabel'),
            }}
            onConfirm={() => action.run(backups)}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <Section title={t('leftovers.title')}>{leftovers.map(renderRow)}</Section>
      <FailureNotice failure={action.failure} />
    </>
  );
}
