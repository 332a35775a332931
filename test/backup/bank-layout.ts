import { chooseLayout } from '../../src/importing/columns/choose-layout';
import { chooseField } from '../../src/importing/columns/suggest-layout';
import { readSheets } from '../../src/importing/file/read-file';
import { encodeText } from '../../src/lib/bytes';

/** The layout of a bank statement whose column `creditHeader` the owner has chosen as its credits. */
export async function buildBankLayout(creditHeader: string) {
  const bytes = encodeText(`Date,Narration,${creditHeader}\n2026-04-03,UPI NEELA,500`);
  return chooseField(chooseLayout(await readSheets({ fileName: 'statement.csv', bytes }), ['bank']), 2, 'credit');
}
