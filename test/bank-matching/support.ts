import { confirmBankMatches } from '../../src/books/imports/bank-matches';
import { listCandidates } from '../../src/importing/bank/candidates';
import { listProposedMatches, matchStatement } from '../../src/importing/bank/match-statement';
import { readStatement } from '../../src/importing/bank/read-statement';
import type { Content } from '../importing/files';
import { createImportBooks } from '../importing/support';
import { TODAY } from '../support/test-books';

export const STATEMENT_HEADER = 'Date,Narration,Chq./Ref.No.,Withdrawal,Deposit';

export function getAprilDate(day: number) {
  return `2026-04-${String(day).padStart(2, '0')}`;
}

export function buildCredit(day: number, narration: string, reference = '', rupees = 500) {
  return `${getAprilDate(day)},${narration},${reference},,${rupees}`;
}

export function buildWithdrawal(day: number, narration: string, reference = '', rupees = 500) {
  return `${getAprilDate(day)},${narration},${reference},${rupees},`;
}

/** Books with the customers Neela Fish Stall and Tide Hotel. A payment is Neela's, of 500 on 1 April, by default. */
export async function createBankBooks() {
  const testBooks = await createImportBooks();
  const { books, driver } = testBooks;
  const neelaId = await testBooks.addCustomer('Neela Fish Stall');
  const tideId = await testBooks.addCustomer('Tide Hotel');

  async function readContent(content: Content) {
    const { layout, settings } = await testBooks.prepareSheet('bank', content);
    return readStatement(layout, settings);
  }

  async function getMatching(rows: string[]) {
    return books.read(matchStatement, (await readContent([STATEMENT_HEADER, ...rows])).lines);
  }

  const matchRows = async (...rows: string[]) => (await getMatching(rows)).matches;

  return {
    ...testBooks,
    neelaId,
    tideId,
    readContent,
    getMatching,
    matchRows,
    listStatuses: async (...rows: string[]) => (await matchRows(...rows)).map(({ status }) => status),
    confirmRows: async (...rows: string[]) =>
      books.write(confirmBankMatches, listProposedMatches(await matchRows(...rows))),
    /** For the first of `rows`. */
    async listCandidateIds(...rows: string[]) {
      const matching = await getMatching(rows);
      return listCandidates(matching, matching.matches[0], TODAY).map(({ payment }) => payment.id);
    },
    recordTransfer: ({ reference = '', customerId = neelaId, day = 1, rupees = 500 } = {}) =>
      testBooks.addPayment(customerId, getAprilDate(day), rupees, { method: 'transfer', transferReference: reference }),
    recordCheque: ({ chequeNumber = '004417', customerId = neelaId, day = 1, rupees = 500 } = {}) =>
      testBooks.addCheque(customerId, getAprilDate(day), rupees, { chequeNumber }),
    listEntries: () =>
      driver.query<Record<string, unknown>>('SELECT * FROM entry WHERE voidReason IS NULL ORDER BY id'),
  };
}

export type BankBooks = Awaited<ReturnType<typeof createBankBooks>>;
