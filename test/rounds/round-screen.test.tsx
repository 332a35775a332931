import { screen } from '@testing-library/react-native';
import { createRound } from '../../src/books/collect/round-commands';
import { getRound } from '../../src/books/collect/round-queries';
import { listCrateHolders } from '../../src/books/crates/crate-queries';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { restartApp } from '../support/restart-app';
import type { TestBooks } from '../support/test-books';
import { createTestPhone, openPhoneBooks, type TestPhone } from '../support/test-phone';
import { addRoundCustomers, RAJU_ROUND } from './round-fixture';

let phone: TestPhone;
let fixture: TestBooks;
let app: ReturnType<typeof renderApp>;
let roundId: number;

beforeEach(async () => {
  phone = createTestPhone();
  fixture = await openPhoneBooks(phone, { tracksCrates: true });
  await addRoundCustomers(fixture);
  roundId = await fixture.books.write(createRound, RAJU_ROUND);
  app = renderApp(phone);
  await app.navigateTo('Round', { roundId });
});

async function pressKeys(...names: string[]) {
  for (const name of names) await pressControl(name);
}

async function saveSheet(handedCash: string) {
  await pressControl('Count Raju’s cash');
  await fillField('Cash handed over', handedCash);
  await pressControl('Save round');
  await screen.findByText('Undo this round');
}

test('a cheque without its number stops at that row', async () => {
  await pressKeys('5', 'UPI', 'Cheque', 'Next field', 'Count Raju’s cash');
  expect(await screen.findByText('Type the cheque number.')).toBeOnTheScreen();
});

test('the cash handed over is never assumed', async () => {
  await pressKeys('Full', 'Count Raju’s cash', 'Save round');
  await screen.findByText('Fill this in.');
  expect(await fixture.books.read(getRound, roundId)).toMatchObject({ cash: 0, handedCash: null });
});

test('an amount above what is owed is pointed out', async () => {
  await pressKeys('Next field', '8', '0', '0');
  expect(await screen.findByText('₹30 more than they owe')).toBeOnTheScreen();
});

test('a digit after the last row replaces nothing', async () => {
  await pressKeys('Next field', 'Next field', 'Full', 'Next field', '5');
  await saveSheet('1000');
  expect(await fixture.books.read(getRound, roundId)).toMatchObject({ cash: 1000_00 });
});

test('crates come back from a row without money', async () => {
  await pressKeys('Crates', '4');
  await saveSheet('0');
  expect(await fixture.books.read(listCrateHolders)).toMatchObject([{ name: 'Usha', crateCount: 3 }]);
});

test('a half-entered sheet survives leaving the screen', async () => {
  await pressKeys('5', '0', 'Back');
  await app.navigateTo('Round', { roundId });
  expect(await screen.findByLabelText('Amount from Usha')).toHaveDisplayValue('50');
});

test('a half-entered sheet reopens after a restart', async () => {
  await pressKeys('5', '0');
  await restartApp(phone);
  expect(await screen.findByLabelText('Amount from Usha')).toHaveDisplayValue('50');
});

test('Back from the cash returns to the rows', async () => {
  await pressKeys('5', 'Count Raju’s cash', 'Back');
  expect(await screen.findByLabelText('Amount from Usha')).toHaveDisplayValue('5');
});

test('an undone round opens with what was typed', async () => {
  await pressKeys('5', '0');
  await saveSheet('50');
  await pressControl('Undo this round');
  await pressControl('Wrong amount', 'radio');
  await pressControl('Undo all of it');
  expect(await screen.findByLabelText('Amount from Usha')).toHaveDisplayValue('50');
});
