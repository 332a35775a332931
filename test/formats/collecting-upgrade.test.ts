import { listWorklist } from '../../src/books/collect/worklist';
import { launchApp } from '../backup/backup-phone';
import { createVersion1Phone } from './fixtures';

async function upgradeWith(...statements: string[]) {
  return launchApp(await createVersion1Phone(statements));
}

async function getUpgradedRow(promisedDate: string) {
  const { books } = await upgradeWith(`UPDATE customer SET promisedDate = ${promisedDate} WHERE id = 1`);
  return (await books.read(listWorklist)).find(({ customerId }) => customerId === 1);
}

test('a standing promise is for what falls due by its date', async () => {
  expect(await getUpgradedRow(`'2026-12-31'`)).toMatchObject({ promisedDate: '2026-12-31', promisedAmount: 9720_00 });
});

test('a promise that version 1 counted as kept does not come back', async () => {
  const lastPaymentDate = `(SELECT max(date) FROM entry WHERE customerId = 1 AND kind = 'payment' AND method = 'cash')`;
  expect(await getUpgradedRow(lastPaymentDate)).toMatchObject({ promisedDate: null });
});

test('a return by weight is linked to the line of its fish', async () => {
  const { driver } = await upgradeWith();
  const returns = await driver.query(
    `SELECT itemId = returnedItemId AS isSameItem
     FROM entry LEFT JOIN saleLine ON saleId = parentId AND lineIndex = returnedLineIndex WHERE kind = 'return'`,
  );
  expect(returns).toEqual([{ isSameItem: 1 }]);
});
