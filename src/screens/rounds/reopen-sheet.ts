import { addRoundStop, undoRound } from '../../books/collect/round-commands';
import { saveRoundDraft } from '../../books/collect/round-drafts';
import { getRound, getRoundRecords, type StopRecord } from '../../books/collect/round-queries';
import { listRoundStops } from '../../books/collect/round-stops';
import type { Transaction } from '../../books/context';
import type { EditOptions } from '../../books/corrections/edit-entry';
import { formatCrateInput } from '../../domain/crates';
import type { Currency } from '../../domain/currency';
import { formatMoneyInput } from '../../text/format-money';
import { EMPTY_SHEET, type SheetEditor, type StopInput } from './sheet-editor';

function formatStopInput(record: StopRecord, currency: Currency): StopInput {
  return {
    ...formatCrateInput(record),
    amount: formatMoneyInput(record.amount, currency),
    method: record.method,
    chequeNumber: record.chequeNumber ?? '',
  };
}

/** Undoes a round, and fills its sheet from the records that this voids, so that saving again keeps their corrections. */
export async function reopenSheet(
  tx: Transaction,
  roundId: number,
  options: EditOptions,
  currency: Currency,
): Promise<void> {
  const round = await getRound(tx, roundId);
  const records = await getRoundRecords(tx, roundId);
  await undoRound(tx, roundId, options);

  const stops = await listRoundStops(tx, round);
  const inputs: SheetEditor['inputs'] = {};
  for (const record of records.stops) {
    const { customerId } = record;
    // A payment may have been moved to a customer who has no row.
    const blankStop = stops.find((stop) => stop.customerId === customerId && !(stop.stopNumber in inputs));
    const stopNumber = blankStop?.stopNumber ?? (await addRoundStop(tx, roundId, customerId));
    inputs[stopNumber] = formatStopInput(record, currency);
  }
  const editor: SheetEditor = {
    ...EMPTY_SHEET,
    inputs,
    expenses: records.expenses.map(({ category, amount }) => ({
      category,
      amount: formatMoneyInput(amount, currency),
    })),
    handedCash: formatMoneyInput(round.handedCash, currency),
  };
  await saveRoundDraft(tx, round, editor);
}
