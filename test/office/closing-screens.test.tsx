import { act, screen } from '@testing-library/react-native';
import { findActiveClose, reopenDay } from '../../src/books/closing/close-commands';
import { recordExpense } from '../../src/books/expenses/expense-commands';
import { recordWaitingBill } from '../../src/books/sales/waiting-commands';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { restartApp } from '../support/restart-app';
import { buildUnpricedLine, TODAY, toPaise } from '../support/test-books';
import { createOfficeApp } from './office-app';

const CLOSED_TITLE = /^(Today|Yesterday) is closed$/;

async function createAppWithPayment() {
  const app = await createOfficeApp();
  await app.addPayment(app.customerId, TODAY, 6000);
  return app;
}

test('the difference follows the typed amounts', async () => {
  const { books, customerId, addPayment, openRoute } = await createOfficeApp();
  await addPayment(customerId, TODAY, 20000);
  await books.write(recordExpense, { date: TODAY, category: 'Ice', amount: toPaise(800), paidBy: 'cash' });
  await openRoute('EndOfDay', { date: TODAY });
  await fillField('Cash at start', '2000');
  await fillField('Banked or taken out', '10000');
  await fillField('Counted cash', '11150');

  expect(screen.getByText('₹11,200')).toBeOnTheScreen();
  expect(screen.getByText('₹50 short')).toBeOnTheScreen();
});

test('a blank count is rejected', async () => {
  const { books, openRoute } = await createAppWithPayment();
  await openRoute('EndOfDay', { date: TODAY });
  await pressControl('Close the day');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  expect(await books.read(findActiveClose, TODAY)).toBeNull();
});

test('the note counter fills the counted cash', async () => {
  await (await createOfficeApp()).openRoute('EndOfDay', { date: TODAY });
  await pressControl('Count notes');
  await fillField('₹500 notes', '21');
  await fillField('₹20 notes', '3');
  await fillField('Coins and other', '7.5');
  await pressControl('Use this count');

  expect(screen.getByLabelText('Counted cash')).toHaveDisplayValue('10567.50');
});

test('the note counter rejects a fractional count', async () => {
  await (await createOfficeApp()).openRoute('EndOfDay', { date: TODAY });
  await pressControl('Count notes');
  await fillField('₹500 notes', '2.5');
  await pressControl('Use this count');

  expect(await screen.findByText('Type a whole number.')).toBeOnTheScreen();
});

test('other currencies have no note counter', async () => {
  await (await createOfficeApp({ currencyCode: 'KWD' })).openRoute('EndOfDay', { date: TODAY });

  await screen.findByLabelText('Counted cash');
  expect(screen.queryByText('Count notes')).toBeNull();
});

test('the screen keeps its date past midnight', async () => {
  const { books, phone, openRoute } = await createAppWithPayment();
  await openRoute('EndOfDay', { date: TODAY });
  await fillField('Counted cash', '10');
  phone.clock.setTime('2026-04-11T00:05:00');
  await act(async () => phone.lifecycle.emitState('active'));
  await pressControl('Close Friday 10 April');

  await screen.findByText(CLOSED_TITLE);
  expect(await books.read(findActiveClose, TODAY)).toMatchObject({ countedCash: toPaise(10) });
});

test('a missed expense is dated on the day being closed and updates the difference', async () => {
  const { customerId, addPayment, openRoute } = await createOfficeApp();
  await addPayment(customerId, '2026-04-09', 1000);
  await openRoute('EndOfDay', { date: '2026-04-09' });
  await fillField('Counted cash', '900');
  await pressControl('Add a missed expense');
  await fillField('Amount', '100');
  await pressControl('Ice', 'radio');
  await pressControl('Save expense');

  expect(await screen.findByText('Exact')).toBeOnTheScreen();
});

test('a reopened day can be closed again', async () => {
  const { books, closeDate, openRoute } = await createAppWithPayment();
  await closeDate(TODAY);
  await openRoute('EndOfDay', { date: TODAY });
  await pressControl('Reopen the day');
  await pressControl('Cash recounted', 'radio');
  await pressControl('Reopen');
  await fillField('Counted cash', '20');
  await pressControl('Close the day');

  await screen.findByText(CLOSED_TITLE);
  expect(await books.read(findActiveClose, TODAY)).toMatchObject({ countedCash: toPaise(20) });
});

test('past closes include a reopened close', async () => {
  const { books, closeDate, openRoute } = await createOfficeApp();
  await closeDate(TODAY);
  await books.write(reopenDay, { date: TODAY, reason: 'Cash recounted' });
  await openRoute('PastCloses');

  expect(await screen.findByRole('button', { name: /Cash counted/ })).toHaveTextContent(/Reopened.*Cash recounted/);
});

test('just after midnight, End of day closes the day that had the trade', async () => {
  const { books, phone } = await createAppWithPayment();
  phone.clock.setTime('2026-04-11T00:04:00');
  renderApp(phone);
  await pressControl('End of day');
  await fillField('Counted cash', '6000');
  await pressControl('Close Friday 10 April');

  await screen.findByText(CLOSED_TITLE);
  expect(await books.read(findActiveClose, TODAY)).toMatchObject({ difference: 0 });
});

test('closing a day without trade asks first', async () => {
  const { books, openRoute } = await createOfficeApp();
  await openRoute('EndOfDay', { date: TODAY });
  await fillField('Counted cash', '0');
  await pressControl('Close the day');
  expect(await books.read(findActiveClose, TODAY)).toBeNull();

  await pressControl('Close it anyway');
  expect(await screen.findByText(CLOSED_TITLE)).toBeOnTheScreen();
});

describe('with an unclosed day since the last close', () => {
  async function countCash(text: string) {
    const app = await createAppWithPayment();
    await app.closeDate('2026-04-07');
    await app.addPayment(app.customerId, '2026-04-08', 1500);
    await app.openRoute('EndOfDay', { date: TODAY });
    await fillField('Counted cash', text);
    return app;
  }

  test('one count closes both days', async () => {
    await countCash('7500');
    await pressControl('Close 2 days');

    await screen.findByText('8 Apr 2026 to 10 Apr 2026');
    expect(screen.getByText('Exact')).toBeOnTheScreen();
  });

  test('the earlier day can be left open', async () => {
    const { driver } = await countCash('6000');
    await pressControl(/Wednesday 8 April/, 'checkbox');
    await pressControl('Close the day');

    await screen.findByText(CLOSED_TITLE);
    expect(await driver.query('SELECT date, difference FROM dayClose WHERE id > 1')).toEqual([
      { date: TODAY, difference: 0 },
    ]);
  });
});

describe('after a restart', () => {
  beforeEach(async () => {
    const { phone, openRoute } = await createAppWithPayment();
    await openRoute('EndOfDay', { date: TODAY });
    await fillField('Counted cash', '5900');
    await pressControl('Cash left in the drawer, or a note');
    await fillField('Note', 'Torn note');
    await pressControl('Count notes');
    await fillField('₹500 notes', '11');
    await restartApp(phone);
  });

  test('the count and the note are in view', async () => {
    await pressControl('Close');
    expect(await screen.findByDisplayValue('5900')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Torn note')).toBeOnTheScreen();
  });

  test('the note counter is open with its counts', async () => {
    expect(await screen.findByLabelText('₹500 notes')).toHaveDisplayValue('11');
  });
});

test('negative expected cash has a hint', async () => {
  await (await createAppWithPayment()).openRoute('EndOfDay', { date: TODAY });
  await fillField('Banked or taken out', '7000');

  expect(screen.getByText(/^More cash went out than came in/)).toBeOnTheScreen();
});

test('a waiting bill shows, and does not block the close', async () => {
  const { books, customerId, openRoute } = await createOfficeApp();
  await books.write(recordWaitingBill, { customerId, date: TODAY, lines: [buildUnpricedLine('Seer', 20)] }, null);
  await openRoute('EndOfDay', { date: TODAY });
  await screen.findByText('1 bill still needs a rate');
  await fillField('Counted cash', '0');
  await pressControl('Close the day');

  expect(await screen.findByText(CLOSED_TITLE)).toBeOnTheScreen();
});

describe('the summary of a closed day', () => {
  async function openClosedDay() {
    const app = await createAppWithPayment();
    await app.addSale(app.customerId, TODAY, 9500);
    await app.closeDate(TODAY, { countedCash: toPaise(5500) });
    await app.openRoute('EndOfDay', { date: TODAY });
    return app;
  }

  test('states what was sold and collected, and the change in credit', async () => {
    await openClosedDay();
    await screen.findByText(CLOSED_TITLE);
    expect(screen.getByTestId('screen')).toHaveTextContent(/Sold₹9,500Collected₹6,000Credit up₹3,500/);
  });

  test('is shared as a dated message', async () => {
    const { phone } = await openClosedDay();
    await pressControl('Share the day');
    expect(phone.sharing.texts[0].split('\n')).toEqual([
      'Harbour Fresh Fish',
      '10 Apr 2026',
      '',
      'Sold: ₹9,500',
      'Collected: ₹6,000',
      'Credit up: ₹3,500',
      'Counted cash: ₹5,500',
      'Difference: ₹500 short',
    ]);
  });
});
