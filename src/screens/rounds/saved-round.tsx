import type { ReactNode } from 'react';
import { calculateRoundDifference, type RoundDetails } from '../../books/collect/round-queries';
import { PAYMENT_METHODS } from '../../domain/entry';
import { sumBy } from '../../lib/collections';
import { formatRelativeDate } from '../../text/format-date';
import { describeCashDifference, formatMoney } from '../../text/format-money';
import { joinDetails } from '../../text/format-text';
import { Badge } from '../../ui/badge';
import { Button, ButtonRow } from '../../ui/button';
import { Hero, HeroFigure } from '../../ui/hero';
import { SectionList } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTranslator } from '../../ui/use-translator';
import { getDifferenceTone } from '../common/difference-tone';
import { DraftSheetButton } from '../common/draft-sheet-button';
import { EntryRow } from '../common/entry-row';
import { useCurrency, useToday } from '../common/services';
import { ReviewSheet } from '../corrections/correction-sheet';
import { useAppNavigation } from '../routes';
import { reopenSheet } from './reopen-sheet';
import { TallyRows } from './tally-rows';

export function SavedRound({ round, payments }: RoundDetails): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const today = useToday();
  const difference = calculateRoundDifference(round);

  const renderUndoSheet = (onClose: () => void): ReactNode => (
    <ReviewSheet
      draftKey={`undoRound ${round.id}`}
      isDestructive
      title={t('rounds.undo')}
      submitLabel={t('rounds.confirmUndo')}
      reasons={['wrongAmount', 'wrongCustomer', 'wrongDate', 'enteredByMistake']}
      command={(tx, options) => reopenSheet(tx, round.id, options, currency)}
      onClose={onClose}
    >
      <Text>{t('rounds.undoMessage')}</Text>
    </ReviewSheet>
  );
  const header = (
    <>
      <Hero>
        <HeroFigure
          label={t('rounds.collected')}
          value={formatMoney(
            sumBy(PAYMENT_METHODS, (method) => round[method]),
            currency,
          )}
          trailing={
            <Badge tone={getDifferenceTone(difference)} label={describeCashDifference(t, difference, currency)} />
          }
        />
      </Hero>
      <TallyRows tally={round} />
    </>
  );
  return (
    <Screen
      hasHero
      title={t('rounds.name', { collector: round.collector })}
      subtitle={joinDetails(t('rounds.number', { number: String(round.id) }), formatRelativeDate(t, round.date, today))}
      scrolls={false}
      footer={
        <ButtonRow>
          <DraftSheetButton sheetName="undoRound" label={t('rounds.undo')} renderSheet={renderUndoSheet} />
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </ButtonRow>
      }
    >
      <SectionList
        sections={[{ title: t('rounds.payments'), items: payments }]}
        getKey={({ id }) => id}
        renderItem={(entry) => (
          <EntryRow showsCustomer entry={entry} onPress={() => navigation.navigate('Entry', { entryId: entry.id })} />
        )}
        header={header}
      />
    </Screen>
  );
}
