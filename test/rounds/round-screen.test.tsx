import { screen } from '@testing-library/react-native';
import { createRound, saveRound } from '../../src/books/collect/round-commands';
import { getRound, getRoundDetails } from '../../src/books/collect/round-queries';
import { listCrateHolders } from '../../src/books/crates/crate-queries';
import { mergeCustomers } from '../../src/books/customers/merge-customers';
import { editPayment } from '../../src/books/payments/payment-commands';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { restartApp } from '../support/restart-app';
import { buildPayment, type TestBooks, TODAY } from '../support/test-books';
import { createTestPhone, openPhoneBooks, type TestPhone } from '../support/test-phone';
import { addRoundCustomers, RAJU_ROUND } from './round-fixture';

let phone: TestPhone;
let fixture: TestBooks;
let app: ReturnType<typeof renderApp>;
let ids: Awaited<ReturnType<typeof addRoundCustomers>>;
let roundId: number;

beforeEach(async () => {
  phone = createTestPhone();
  fixture = await openPhoneBooks(phone, { tracksCrates: true });
  ids = await addRoundCustomers(fixture);
  roundId = await fixture.books.write(createRound, RAJU_ROUND);
});

async function openRound() {
  app = renderApp(phone);
  await app.navigateTo('Round', { roundId });
}

async function pressKeys(...names: string[]) {
  for (const name of names) await pressControl(name);
}

async function tapNext(...timestamps: number[]) {
  for (const timestamp of timestamps) {
    const keypad = await screen.findByTestId('row-keypad');
    keypad.props.onStartShouldSetResponderCapture({ nativeEvent: { timestamp } });
    await pressControl('Next field');
  }
}

async function saveSheet(handedCash: string) {
  await pressControl('Count Raju’s cash');
  await fillField('Cash handed over', handedCash);
  await pressControl('Save round');
  await screen.findByText('Undo this round');
}

async function undoSheet() {
  await pressControl('Undo this round');
  await pressControl('Wrong amount', 'radio');
  await pressControl('Undo all of it');
}

describe('an open round', () => {
  beforeEach(openRound);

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

  test('a double tap on Next moves one row', async () => {
    await tapNext(1000, 1150);
    expect(screen.getByLabelText('Amount from Neela')).toBeOnTheScreen();
  });

  test('taps on Next at four a second move a row each', async () => {
    await tapNext(1000, 1250);
    expect(screen.getByLabelText('Amount from Mani')).toBeOnTheScreen();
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

  test('a double tap on Crates still takes crates back', async () => {
    await pressKeys('Crates', 'Crates', '4');
    expect(await screen.findByLabelText('Crates back')).toHaveDisplayValue('4');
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
    await undoSheet();
    expect(await screen.findByLabelText('Amount from Usha')).toHaveDisplayValue('50');
  });
});

describe('two rows of merged customers, with 700 and 1,000 due and 230 paid since', () => {
  beforeEach(async () => {
    await fixture.addPayment(ids.neelaId, TODAY, 230);
    await fixture.books.write(mergeCustomers, { keptId: ids.neelaId, mergedId: ids.maniId, reason: 'Duplicate' });
    await openRound();
  });

  test('Full on both leaves the payment out once', async () => {
    await pressKeys('Next field', 'Full', 'Next field', 'Full');
    await saveSheet('0');
    expect(await fixture.books.read(getRound, roundId)).toMatchObject({ cash: 1470_00 });
  });

  test('amounts that together exceed the balance are pointed out', async () => {
    await pressKeys('Next field', '8', '0', '0', 'Next field', '8', '0', '0');
    expect(await screen.findAllByText('₹60 more than they owe')).toHaveLength(2);
  });
});

describe('a round that is entered on the next day', () => {
  async function saveNextDay() {
    phone.clock.setTime('2026-04-11T09:00:00');
    await openRound();
    await pressKeys('5');
    await saveSheet('5');
    return (await fixture.books.read(getRound, roundId)).date;
  }

  test('keeps its date while that day is open', async () => {
    expect(await saveNextDay()).toBe(TODAY);
  });

  test('takes the new date if its own day was closed without it', async () => {
    await fixture.closeDate(TODAY);
    expect(await saveNextDay()).toBe('2026-04-11');
  });
});

describe('undoing a round that has no draft on this phone, and saving it again', () => {
  beforeEach(() =>
    fixture.books.write(saveRound, roundId, {
      date: TODAY,
      stops: [
        { stopNumber: 1, payment: null, crates: { cratesOut: null, cratesBack: 5 } },
        { stopNumber: 2, payment: { amount: 700_00, method: 'cheque', chequeNumber: '004417' } },
        { stopNumber: 3, payment: { amount: 1500_50, method: 'cash' } },
      ],
      expenses: [{ category: 'Fuel', amount: 120_00 }],
      handedCash: 880_00,
    }),
  );

  async function undoAndSave() {
    await openRound();
    await undoSheet();
    await pressKeys('Count Raju’s cash', 'Save round');
    await screen.findByText('Undo this round');
  }

  test('gives the same tally', async () => {
    const expected = await fixture.books.read(getRound, roundId);
    await undoAndSave();
    expect(await fixture.books.read(getRound, roundId)).toEqual(expected);
  });

  test('gives the same crate count', async () => {
    await undoAndSave();
    expect(await fixture.books.read(listCrateHolders)).toMatchObject([{ name: 'Usha', crateCount: 2 }]);
  });

  test("keeps the correction of a payment's amount and customer", async () => {
    const { id } = (await fixture.books.read(getRoundDetails, roundId)).payments[1];
    await fixture.books.write(editPayment, id, { ...buildPayment(ids.taraId, TODAY, 900), reason: 'Mistake' });
    await undoAndSave();
    expect((await fixture.books.read(getRoundDetails, roundId)).payments).toMatchObject([
      { customerName: 'Neela', amount: -700_00, chequeNumber: '004417' },
      { customerName: 'Tara', amount: -900_00 },
    ]);
  });
});
