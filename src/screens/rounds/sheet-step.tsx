import Plus from 'lucide-react-native/icons/plus';
import { type Dispatch, type ReactNode, useReducer, useState } from 'react';
import { StyleSheet } from 'react-native';
import { addRoundStop, dropRound } from '../../books/collect/round-commands';
import type { RoundDetails } from '../../books/collect/round-queries';
import type { RoundStop } from '../../books/collect/round-stops';
import type { CustomerListItem } from '../../books/customers/customer-list';
import { groupBy } from '../../lib/collections';
import { buildRoundSheet } from '../../reports/documents/round-sheet';
import { buildRoundMessage } from '../../reports/messages/round-message';
import { formatRelativeDate } from '../../text/format-date';
import { joinDetails } from '../../text/format-text';
import { groupStops } from '../../text/rounds';
import { describeViolation } from '../../text/violations';
import { CompactButton } from '../../ui/bar-buttons';
import { Button, ButtonRow } from '../../ui/button';
import { RowGroup } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ScrollIntoView } from '../../ui/scroll-area';
import { useTapGuard } from '../../ui/tap-guard';
import { Caption } from '../../ui/text';
import { SPACING, useColors } from '../../ui/theme';
import { useTranslator } from '../../ui/use-translator';
import { DraftSheetButton } from '../common/draft-sheet-button';
import { FailureNotice, ReasonSheet } from '../common/failure-notice';
import { useBooks, useBusiness, useCurrency, useToday } from '../common/services';
import { useAction } from '../common/use-action';
import { useShare } from '../common/use-share';
import { CustomerSheet } from '../customers/customer-sheet';
import { useExport } from '../reports/use-export';
import { useAppNavigation } from '../routes';
import { findStopError, type StopError, sumOtherRows } from './parse-sheet';
import { getStopInput, type SheetAction, type SheetEditor } from './sheet-editor';
import { SheetKeypad } from './sheet-keypad';
import { StopRow } from './stop-row';

/** Rows are mounted this far ahead of the active one, so that a long sheet opens as quickly as a short one. */
const MOUNTED_ROW_COUNT = 25;

interface SheetStepProps {
  details: RoundDetails;
  editor: SheetEditor;
  dispatch: Dispatch<SheetAction>;
  onCountCash: () => void;
}

function ShareButtons({ details }: Pick<SheetStepProps, 'details'>): ReactNode {
  const t = useTranslator();
  const business = useBusiness();
  const share = useShare();
  const { exportPdf, exportBanner } = useExport();
  return (
    <>
      <ButtonRow>
        <CompactButton label={t('rounds.printSheet')} onPress={() => exportPdf(buildRoundSheet, details.round.id)} />
        <CompactButton
          label={t('rounds.sendSheet')}
          onPress={() => share.run((sharing) => sharing.shareText(buildRoundMessage(t, details, business)))}
        />
      </ButtonRow>
      {exportBanner}
      <FailureNotice failure={share.failure} />
    </>
  );
}

function AddStopButton({
  details: { round, stops },
  editor,
  dispatch,
}: Omit<SheetStepProps, 'onCountCash'>): ReactNode {
  const t = useTranslator();
  const books = useBooks();
  const [isPicking, setIsPicking] = useState(false);
  const action = useAction({
    // A customer whose row has an amount gets a second row, as for cash and a cheque.
    execute: async (customerId: number) =>
      stops.find((stop) => stop.customerId === customerId && getStopInput(editor, stop.stopNumber).amount === '')
        ?.stopNumber ?? books.write(addRoundStop, round.id, customerId),
    onSuccess: (stopNumber) => dispatch({ type: 'activateField', position: { stopNumber, field: 'amount' } }),
  });

  function addCustomer({ id }: CustomerListItem): void {
    setIsPicking(false);
    action.run(id);
  }

  return (
    <>
      <Button variant="secondary" icon={Plus} label={t('rounds.addStop')} onPress={() => setIsPicking(true)} />
      <FailureNotice failure={action.failure} />
      {isPicking && <CustomerSheet onSelect={addCustomer} onClose={() => setIsPicking(false)} />}
    </>
  );
}

function DropButton({ roundId }: { roundId: number }): ReactNode {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const renderSheet = (onClose: () => void): ReactNode => (
    <ReasonSheet
      draftKey={`dropRound ${roundId}`}
      isDestructive
      title={t('rounds.drop')}
      message={t('rounds.dropMessage')}
      confirmLabel={t('rounds.drop')}
      suggestions={['cancelled', 'enteredByMistake', 'enteredTwice']}
      command={(tx, reason) => dropRound(tx, roundId, reason)}
      onSuccess={navigation.goBack}
      onClose={onClose}
    />
  );
  return <DraftSheetButton sheetName="dropRound" variant="link" label={t('rounds.drop')} renderSheet={renderSheet} />;
}

/** The rows of an open round, in the order of its paper. */
export function SheetStep({ details, editor, dispatch, onCountCash }: SheetStepProps): ReactNode {
  const t = useTranslator();
  const currency = useCurrency();
  const today = useToday();
  const colors = useColors();
  const { round, stops } = details;
  const { active } = editor;
  const stopsByCustomer = groupBy(stops, (stop) => stop.customerId);
  const [mountedCount, setMountedCount] = useState(0);
  if (active.stopNumber >= mountedCount) setMountedCount(active.stopNumber + MOUNTED_ROW_COUNT);
  const [refusal, setRefusal] = useState<{ error: StopError; inputs: SheetEditor['inputs'] } | null>(null);
  const error = refusal?.inputs === editor.inputs ? refusal.error : null;
  // Selecting a row can move another under the finger.
  const [selectionCount, countSelection] = useReducer((count: number) => count + 1, 0);
  useTapGuard(selectionCount);

  function countCash(): void {
    const stopError = findStopError(editor, currency);
    if (!stopError) return onCountCash();
    setRefusal({ error: stopError, inputs: editor.inputs });
    dispatch({ type: 'activateField', position: { stopNumber: stopError.stopNumber, field: stopError.field } });
  }

  function renderStop(stop: RoundStop): ReactNode {
    const { stopNumber } = stop;
    return (
      <StopRow
        key={stopNumber}
        stop={stop}
        input={getStopInput(editor, stopNumber)}
        otherRowsAmount={sumOtherRows(stop, stopsByCustomer.get(stop.customerId) ?? [], editor, currency)}
        activeField={active.stopNumber === stopNumber ? active.field : null}
        error={
          error?.stopNumber === stopNumber
            ? { field: error.field, message: describeViolation(t, error.violation, currency) }
            : null
        }
        dispatch={dispatch}
        onSelect={countSelection}
      />
    );
  }

  const footer = (
    <>
      <SheetKeypad stops={stops} editor={editor} dispatch={dispatch} />
      <Button label={t('rounds.countCash', { collector: round.collector })} onPress={countCash} />
    </>
  );
  return (
    <Screen
      title={t('rounds.name', { collector: round.collector })}
      subtitle={joinDetails(
        t('rounds.number', { number: String(round.id) }),
        formatRelativeDate(t, round.date, today),
        t('rounds.stopCount', { count: stops.length }),
      )}
      footer={footer}
    >
      <ShareButtons details={details} />
      <RowGroup>
        {groupStops(t, stops.slice(0, mountedCount)).flatMap(([heading, group]) => [
          heading !== '' && (
            <Caption
              key={`heading ${heading}`}
              role="heading"
              aria-level={2}
              style={[styles.heading, { backgroundColor: colors.mutedSoft }]}
            >
              {heading}
            </Caption>
          ),
          ...group.map(renderStop),
        ])}
      </RowGroup>
      {mountedCount < stops.length && (
        <Button variant="secondary" label={t('rounds.showMore')} onPress={() => setMountedCount(stops.length + 1)} />
      )}
      <ScrollIntoView isEnabled={active.stopNumber > stops.length}>
        <AddStopButton details={details} editor={editor} dispatch={dispatch} />
      </ScrollIntoView>
      <DropButton roundId={round.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs } });
