import { type ReactNode, useEffect, useReducer, useRef, useState } from 'react';
import { findRoundDraft, saveRoundDraft } from '../../books/collect/round-drafts';
import { getDefaultSaveDate, getRoundDetails, isRoundOpen, type RoundDetails } from '../../books/collect/round-queries';
import type { ReadContext, Transaction } from '../../books/context';
import type { CollectionRound } from '../../books/market-tables';
import type { IsoDate } from '../../domain/date';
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
  defaultDate: IsoDate;
  storedEditor: SheetEditor | null;
}

async function getRoundData(context: ReadContext, roundId: number): Promise<RoundData> {
  const details = await getRoundDetails(context, roundId);
  return {
    details,
    defaultDate: await getDefaultSaveDate(context, details.round),
    storedEditor: (await findRoundDraft(context, details.round)) as SheetEditor | null,
  };
}

/** A restore can bring back the round as it was before a stop was added. */
function createInitialEditor({ details: { stops }, storedEditor }: RoundData): SheetEditor {
  if (!storedEditor) return EMPTY_SHEET;
  const inputs = Object.entries(storedEditor.inputs).filter(([stopNumber]) => Number(stopNumber) <= stops.length);
  return { ...storedEditor, inputs: Object.fromEntries(inputs) };
}

/** Stores the input as it changes, so that leaving the screen loses nothing. At most one write waits at a time. */
function useStoredEditor(round: CollectionRound, editor: SheetEditor): void {
  const books = useBooks();
  const unstoredRef = useRef<SheetEditor | null>(null);
  useEffect(() => {
    if (editor === EMPTY_SHEET) return;
    const isWriteWaiting = unstoredRef.current !== null;
    unstoredRef.current = editor;
    if (isWriteWaiting) return;

    function storeLatestEditor(tx: Transaction): Promise<void> {
      const latestEditor = unstoredRef.current ?? editor;
      unstoredRef.current = null;
      return saveRoundDraft(tx, round, latestEditor);
    }

    // After a failure the screen still holds the input, and Save reports a full disk.
    books.writeSilently(storeLatestEditor).catch(() => (unstoredRef.current = null));
  }, [books, round, editor]);
}

function OpenRound(data: RoundData): ReactNode {
  const { details, defaultDate } = data;
  const { round } = details;
  const [editor, dispatch] = useReducer(reduceSheetEditor, data, createInitialEditor);
  const [isCounting, setIsCounting] = useState(useRestoredDraft<{ isCounting: boolean }>()?.isCounting ?? false);

  const draft = useDraft({ isCounting }, editor !== EMPTY_SHEET);
  useStoredEditor(round, editor);

  return isCounting ? (
    <CashStep
      round={round}
      defaultDate={defaultDate}
      editor={editor}
      dispatch={dispatch}
      draft={draft}
      onBack={() => setIsCounting(false)}
    />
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
