import type { ReactNode } from 'react';
import { getCloseState } from '../../books/closing/close-queries';
import { buildClosingSheet } from '../../reports/documents/closing-sheet';
import { formatDateTime, formatWeekdayDate } from '../../text/format-date';
import { Banner } from '../../ui/banner';
import { BlankScreen } from '../../ui/blank-screen';
import { Button, ButtonRow } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { useToday } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useExport } from '../reports/use-export';
import type { RouteProps } from '../routes';
import { CloseForm } from './close-form';
import { ReopenButton } from './reopen-button';
import { ReopenedCloses, StoredClose } from './stored-close';

/** The date comes from the route, so it does not change if midnight passes during the count. */
export function EndOfDayScreen({ route }: RouteProps<'EndOfDay'>): ReactNode {
  const t = useTranslator();
  const today = useToday();
  const state = useBooksQuery(getCloseState, route.params.date);
  const { exportPdf, exportBanner } = useExport();
  if (!state) return <BlankScreen />;
  const { date, activeClose, reopenedCloses } = state;
  const header = { title: t('closing.title'), subtitle: formatWeekdayDate(t, date, today) };

  if (!activeClose) {
    return (
      <CloseForm {...header} state={state}>
        <ReopenedCloses closes={reopenedCloses} />
      </CloseForm>
    );
  }
  const footer = (
    <>
      {exportBanner}
      <ButtonRow>
        <ReopenButton date={date} />
        <Button label={t('exporting.pdf')} onPress={() => exportPdf(buildClosingSheet, activeClose.id)} />
      </ButtonRow>
    </>
  );
  return (
    <Screen {...header} footer={footer}>
      <Banner
        tone="primary"
        title={t('closing.closedTitle')}
        message={t('closing.closedAt', { time: formatDateTime(t, activeClose.closedAt, today) })}
      />
      <StoredClose close={activeClose} />
      <ReopenedCloses closes={reopenedCloses} />
    </Screen>
  );
}
