import { matchStatement } from '../../src/importing/bank/match-statement';
import { launchApp } from '../backup/backup-phone';
import { createVersion1Phone } from '../formats/fixtures';
import { buildCredit, createBankBooks, STATEMENT_HEADER } from './support';

/** Tara Hotel's transfer of 700, which version 1 matched to a line of 3 April with reference 607011110002. */
const PAYMENT_ID = 18;
const REMOVE_REFERENCES = `UPDATE entry SET transferReference = NULL, bankReference = NULL WHERE id = ${PAYMENT_ID}`;

async function listStatusesAfterUpgrade(narrations: string[], statements: string[] = []) {
  const rows = narrations.map((narration) => buildCredit(3, narration, '', 700));
  const { lines } = await (await createBankBooks()).readContent([STATEMENT_HEADER, ...rows]);
  const { books } = await launchApp(await createVersion1Phone(statements));
  return (await books.read(matchStatement, lines)).matches.map(({ status }) => status);
}

test('the line that version 1 matched is already recorded, and another of its day and amount is not', async () => {
  expect(await listStatusesAfterUpgrade(['UPI/607011110003', 'UPI/607011110002'])).toEqual(['unmatched', 'recorded']);
});

test('a match that version 1 made by amount and date alone stays valid', async () => {
  expect(await listStatusesAfterUpgrade(['UPI/JOSEPH'], [REMOVE_REFERENCES])).toEqual(['recorded']);
});

test('of two lines that fit such a match, it is the one that names the customer', async () => {
  const statuses = await listStatusesAfterUpgrade(['UPI/JOSEPH', 'UPI/TARA HOTEL'], [REMOVE_REFERENCES]);
  expect(statuses).toEqual(['unmatched', 'recorded']);
});

test('the match of a transfer that was unticked in version 1 is proposed again', async () => {
  const untick = `UPDATE entry SET confirmedOn = NULL, bankReference = NULL WHERE id = ${PAYMENT_ID}`;
  expect(await listStatusesAfterUpgrade(['UPI/607011110002'], [untick])).toEqual(['proposed']);
});
