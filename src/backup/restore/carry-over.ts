import { getNextNumber, raiseNextNumbers } from '../../books/business/sequences';
import type { ReadContext, Transaction } from '../../books/context';
import { ignoreCorruption } from '../../books/database-health';
import { findBooksIdentity } from '../../books/dump/books-summary';
import { saveLicenceFile } from '../../books/licence/licence-store';
import type { SequenceName } from '../../books/tables';

/** Returns the stored licence if its signature is valid. */
export type FindValidLicence = (context: ReadContext) => Promise<{ file: Uint8Array } | null>;

export async function getNextNumbers(context: ReadContext): Promise<Record<SequenceName, number>> {
  return { bill: await getNextNumber(context, 'bill'), receipt: await getNextNumber(context, 'receipt') };
}

/**
 * Reads what must outlive a restore, as far as it is readable, and returns a command that adds it to the restored
 * books: a licence that they lack, and the same business's higher numbers, which customers already hold on paper.
 */
export async function prepareCarryOver(
  context: ReadContext,
  findValidLicence: FindValidLicence,
): Promise<(tx: Transaction) => Promise<void>> {
  const licence = await findValidLicence(context).catch(ignoreCorruption);
  const ownNumbers = await getNextNumbers(context).catch(ignoreCorruption);
  const identity = await findBooksIdentity(context).catch(ignoreCorruption);

  return async (tx) => {
    if (licence && !(await findValidLicence(tx))) await saveLicenceFile(tx, licence.file);
    if (!ownNumbers || identity !== (await findBooksIdentity(tx))) return;
    const { bill, receipt } = await getNextNumbers(tx);
    await raiseNextNumbers(tx, {
      bill: Math.max(bill, ownNumbers.bill),
      receipt: Math.max(receipt, ownNumbers.receipt),
    });
  };
}
