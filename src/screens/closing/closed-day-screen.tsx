import FileText from 'lucide-react-native/icons/file-text';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { getBackupOverview } from '../../backup/backup-status';
import type { ClosedDay, CloseState } from '../../books/closing/close-queries';
import { buildClosingSheet } from '../../reports/documents/closing-sheet';
import { formatDateRange, formatInlineDateTime, formatRelativeDate, formatWeekdayDate } from '../../text/format-date';
import { formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { Button, ButtonRow } from '../../ui/button';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { useBackupHeadline } from '../backup/use-backup-headline';
import { FailureNotice } from '../common/failure-notice';
import { useBusinessState, useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useShare } from '../common/use-share';
import { useExport } from '../reports/use-export';
import { useAppNavigation } from '../routes';
import { DifferenceCard } from './cash-breakdown';
import { CollectorRows } from './collector-rows';
import { DaySummaryHero } from './day-summary-hero';
import { buildDayMessage } from './day-summary-wording';
import { ReopenButton } from './reopen-button';
import { CashCountSheet, ReopenedCounts } from './stored-close';
import { useWaitingBillsNotice } from './use-waiting-bills-notice';

function BackupRow(): ReactNode {
  const navigation = useAppNavigation();
  const headline = useBackupHeadline(useBooksQuery(getBackupOverview));
  if (!headline) return null;
  const { lines, ...rowProps } = headline;
  return <ListRow {...rowProps} subtitle={lines.join('\n')} onPress={() => navigation.navigate('Backup')} />;
}

interface ClosedDayScreenProps extends Pick<CloseState, 'date' | 'reopenedCounts'> {
  closedDay: ClosedDay;
}

export function ClosedDayScreen({ date, closedDay, reopenedCounts }: ClosedDayScreenProps): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const today = useToday();
  const { business, currency } = useBusinessState();
  const share = useShare();
  const { exportPdf, exportBanner } = useExport();
  const waitingBillsNotice = useWaitingBillsNotice();
  const [isCountShown, setIsCountShown] = useState(false);
  const { count, summary, rounds, unsentSlipCount } = closedDay;
  const dayCount = count.closes.length;

  function shareDay(): void {
    share.run((sharing) => sharing.shareText(buildDayMessage(t, closedDay, business.name, currency)));
  }

  const footer = (
    <>
      {exportBanner}
      <FailureNotice failure={share.failure} />
      <ButtonRow>
        <ReopenButton date={date} />
        <Button label={t('daySummary.share')} onPress={shareDay} />
      </ButtonRow>
    </>
  );
  return (
    <Screen
      hasHero
      title={t('closing.closedTitle', { date: formatRelativeDate(t, date, today) })}
      subtitle={dayCount > 1 ? formatDateRange(t, count.range) : formatWeekdayDate(t, date, today)}
      footer={footer}
    >
      <DaySummaryHero summary={summary} />
      <DifferenceCard difference={count.difference} />
      <CollectorRows rounds={rounds} difference={count.difference} />
      <RowGroup>
        {waitingBillsNotice && <ListRow {...waitingBillsNotice} />}
        {unsentSlipCount > 0 && (
          <ListRow
            icon={Send}
            title={t('sending.unsentSlips', { count: unsentSlipCount })}
            onPress={() => navigation.navigate('Sending', { kind: 'slip', date })}
          />
        )}
        <BackupRow />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={HandCoins}
          title={t('closing.countDetails')}
          subtitle={joinDetails(t('closing.counted', { amount: formatMoney(count.countedCash, currency) }), count.note)}
          onPress={() => setIsCountShown(true)}
        />
        <ListRow icon={FileText} title={t('exporting.pdf')} onPress={() => exportPdf(buildClosingSheet, count.id)} />
      </RowGroup>
      <Caption>{t('closing.closedAt', { time: formatInlineDateTime(t, count.closedAt, today) })}</Caption>
      {dayCount > 1 && <Caption>{t('closing.sharedCount', { count: dayCount })}</Caption>}
      <ReopenedCounts counts={reopenedCounts} />
      {isCountShown && (
        <CashCountSheet title={t('closing.countDetails')} count={count} onClose={() => setIsCountShown(false)} />
      )}
    </Screen>
  );
}
