import { type ReactNode, useEffect, useReducer, useState } from 'react';
import { findRoundDraft, saveRoundDraft } from '../../books/collect/round-drafts';
import { getRoundDetails, isRoundOpen, type RoundDetails } from '../../books/collect/round-queries';
import type { ReadContext } from '../../books/context';
import { BlankScreen } from '../../ui/blank-screen';
import { Screen } from '../../ui/screen';
import { useTranslator } from '../../ui/use-translator';
import { useBooks } from '../common/services';
import { useBooksQuery } from '../common/use-books-query';
import { useDraft, useRestoredDraft } from '../common/use-draft';
import type { RouteProps } from '../routes';
import { CashStep } from './cash-step';
import { SavedRound } from './saved-round';
import { EMPTY_SHEET, reduceSheetEditor, type SheetEditor } from './sheet-editor';
import { SheetStep } from './sheet-step';

interface RoundData {
  details: RoundDetails;
  storedEditor: SheetEditor | null;
}

async function getRoundData(context: ReadContext, roundId: number): Promise<RoundData> {
  const details = await getRoundDetails(context, roundId);
  return { details, storedEditor: (await findRoundDraft(context, details.round)) as SheetEditor | null };
}

/** A restore can bring back the round as it was before a stop was added. */
function createInitialEditor({ details: { stops }, storedEditor }: RoundData): SheetEditor {
  if (!storedEditor) return EMPTY_SHEET;
  const inputs = Object.entries(storedEditor.inputs).filter(([stopNumber]) => Number(stopNumber) <= stops.length);
  return { ...storedEditor, inputs: Object.fromEntries(inputs) };
}

/** The input is stored with each key, so leaving the screen loses nothing and asks nothing. */
function OpenRound(data: RoundData): ReactNode {
  const books = useBooks();
  const { details } = data;
  const { round } = details;
  const [editor, dispatch] = useReducer(reduceSheetEditor, data, createInitialEditor);
  const [isCounting, setIsCounting] = useState(useRestoredDraft<{ isCounting: boolean }>()?.isCounting ?? false);
  const isStarted = editor !== EMPTY_SHEET;
  const draft = useDraft({ isCounting }, isStarted);
  useEffect(() => {
    // The screen still holds the input, and Save reports a full disk.
    if (isStarted) books.writeSilently(saveRoundDraft, round, editor).catch(console.warn);
  }, [books, round, editor, isStarted]);

  return isCounting ? (
    <CashStep round={round} editor={editor} dispatch={dispatch} draft={draft} onBack={() => setIsCounting(false)} />
  ) : (
    <SheetStep details={details} editor={editor} dispatch={dispatch} onCountCash={() => setIsCounting(true)} />
  );
}

export function RoundScreen({ route }: RouteProps<'Round'>): ReactNode {
  const t = useTranslator();
  const data = useBooksQuery(getRoundData, route.params.roundId);
  if (!data) return <BlankScreen />;
  const { round } = data.details;
  if (round.dropReason !== null) return <Screen title={t('rounds.dropped')} />;
  return isRoundOpen(round) ? <OpenRound key={round.id} {...data} /> : <SavedRound {...data.details} />;
}
