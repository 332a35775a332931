import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { View } from 'react-native';
import { App } from '../../src/shell/app';
import { BlankScreen } from '../../src/ui/blank-screen';
import { Touchable } from '../../src/ui/touchable';
import { createTestPhone, openPhoneBooks } from '../support/test-phone';
import { createStatementLog, type StatementLog } from './statement-log';

// Each row, key and button is a Touchable, so its renders stand for theirs.
jest.mock('../../src/ui/touchable', () => ({
  Touchable: jest.fn(jest.requireActual('../../src/ui/touchable').Touchable),
}));
jest.mock('../../src/ui/blank-screen', () => ({ BlankScreen: jest.fn(() => null) }));
// On a slow machine, the timer of a draft's background write would fire during the measured press.
jest.mock('../../src/screens/common/draft-store', () => ({
  createDraftStore(books, screens) {
    const store = jest.requireActual('../../src/screens/common/draft-store').createDraftStore(books, screens);
    function setDraft(routeKey, draft) {
      store.setDraft(routeKey, draft);
      store.cancelPendingWrite();
    }
    return { ...store, setDraft };
  },
}));

const CUSTOMER_COUNT = 15;
const METRICS = { frame: { x: 0, y: 0, width: 360, height: 740 }, insets: { top: 0, right: 0, bottom: 0, left: 0 } };
/** Together they outlast the 50 ms after which a list renders its next batch. */
const IDLE_CHECK_COUNT = 3;
const IDLE_CHECK_INTERVAL_MS = 25;

const handleCommit = jest.fn();
// Jest's preset replaces View with a class.
const renderView = jest.spyOn(View.prototype, 'render');
let log: StatementLog;

/** Waits outside `act`, which would merge the commits. */
async function waitUntilIdle() {
  const states: string[] = [];
  await waitFor(
    () => {
      states.unshift(`${log.statements.length} ${handleCommit.mock.calls.length}`);
      expect(states[IDLE_CHECK_COUNT]).toBe(states[0]);
    },
    { interval: IDLE_CHECK_INTERVAL_MS },
  );
}

/** Presses the last match of `text`, and returns the work that it caused. */
async function pressText(text: string) {
  const target = screen.getAllByText(text).at(-1);
  jest.clearAllMocks();
  log.clearLog();
  fireEvent.press(target);
  await waitUntilIdle();
  return {
    commitCount: handleCommit.mock.calls.length,
    controlRenderCount: jest.mocked(Touchable).mock.calls.length,
    viewRenderCount: renderView.mock.calls.length,
    blankRenderCount: jest.mocked(BlankScreen).mock.calls.length,
    statements: [...log.statements],
    roundTripCount: log.roundTripCount,
  };
}

/** Launches the app, and presses each of `texts`. */
async function prepareApp(texts: string[]) {
  const phone = createTestPhone();
  const fixture = await openPhoneBooks(phone);
  for (let number = 1; number <= CUSTOMER_COUNT; number++) {
    await fixture.addSale(await fixture.addCustomer(`Stall ${number}`), '2026-01-09', 200);
  }
  log = createStatementLog();
  const openDatabase = async (fileName: string) => log.wrapDriver(await phone.openDatabase(fileName));
  render(
    <Profiler id="app" onRender={handleCommit}>
      <App ports={{ ...phone, openDatabase }} initialMetrics={METRICS} />
    </Profiler>,
  );
  await screen.findByText('Total outstanding');
  await waitUntilIdle();
  for (const text of texts) await pressText(text);
}

const OPEN_SALE = ['New sale', 'Stall 1'];
const OPEN_PAYMENT = ['Collect', 'Stall 1'];
const SAVE_SALE = [...OPEN_SALE, 'Sardine', '1', 'Save sale'];
const SAVE_PAYMENT = [...OPEN_PAYMENT, 'Save payment'];

describe.each`
  step                          | texts                                  | commits | renders | views | statements | roundTrips
  ${'opening the picker'}       | ${['New sale']}                        | ${2}    | ${15}   | ${73} | ${1}       | ${1}
  ${'opening the sale form'}    | ${OPEN_SALE}                           | ${2}    | ${25}   | ${64} | ${1}       | ${1}
  ${'a key of the sale form'}   | ${[...OPEN_SALE, 'Sardine', '1', '.']} | ${1}    | ${1}    | ${13} | ${0}       | ${0}
  ${'saving a sale'}            | ${SAVE_SALE}                           | ${3}    | ${4}    | ${16} | ${19}      | ${17}
  ${'opening the next sale'}    | ${[...SAVE_SALE, 'Stall 2']}           | ${2}    | ${3}    | ${20} | ${1}       | ${1}
  ${'opening Quick pay'}        | ${OPEN_PAYMENT}                        | ${3}    | ${23}   | ${67} | ${1}       | ${1}
  ${'a key of Quick pay'}       | ${[...OPEN_PAYMENT, '1', '2']}         | ${1}    | ${0}    | ${6}  | ${0}       | ${0}
  ${'saving a payment'}         | ${SAVE_PAYMENT}                        | ${3}    | ${5}    | ${22} | ${21}      | ${19}
  ${'opening the next payment'} | ${[...SAVE_PAYMENT, 'Stall 10']}       | ${3}    | ${0}    | ${7}  | ${1}       | ${1}
  ${'opening a ledger'}         | ${['Customers', 'Stall 1']}            | ${2}    | ${8}    | ${33} | ${1}       | ${1}
`('$step', ({ texts, ...limits }) => {
  let work: Awaited<ReturnType<typeof pressText>>;
  beforeAll(async () => {
    await prepareApp(texts.slice(0, -1));
    work = await pressText(texts.at(-1));
  });

  test(`makes at most ${limits.commits} React commits`, () => {
    expect(work.commitCount).toBeLessThanOrEqual(limits.commits);
  });

  test(`renders at most ${limits.renders} controls`, () => {
    expect(work.controlRenderCount).toBeLessThanOrEqual(limits.renders);
  });

  test(`renders at most ${limits.views} views`, () => {
    expect(work.viewRenderCount).toBeLessThanOrEqual(limits.views);
  });

  test('renders no blank screen', () => {
    expect(work.blankRenderCount).toBe(0);
  });

  test(`runs ${limits.statements} SQL statements`, () => {
    expect(work.statements).toHaveLength(limits.statements);
  });

  test(`waits for the database at most ${limits.roundTrips} times`, () => {
    expect(work.roundTripCount).toBeLessThanOrEqual(limits.roundTrips);
  });
});

test('opening the next sale renders no control once a touch has cleared the previous bill', async () => {
  await prepareApp(SAVE_SALE);
  await act(async () => screen.getByRole('button', { name: /Stall 2/ }).props.onStartShouldSetResponderCapture());
  await waitUntilIdle();
  expect((await pressText('Stall 2')).controlRenderCount).toBe(0);
});
