import fc from 'fast-check';
import { recordCounterSale } from '../../src/books/sales/counter-sale';
import { getSaleFormData } from '../../src/books/sales/sale-form-data';
import { listSaleLines } from '../../src/books/sales/sale-lines';
import { getCurrency } from '../../src/domain/currency';
import { ignoreViolation, tryParse } from '../../src/domain/violation';
import { isPriced } from '../../src/domain/waiting-bill';
import {
  type BillEditor,
  type EditorAction,
  EMPTY_EDITOR,
  EMPTY_LINE,
  type PricedItem,
  reduceBillEditor,
} from '../../src/screens/sale/bill-editor';
import { parseBill, parseLine, parsePaidNow, previewBill } from '../../src/screens/sale/parse-bill';
import { createAccountFixture } from '../books/account-fixture';
import { TODAY } from '../support/test-books';

const SETTINGS = { rounding: 0, currencyCode: 'INR' } as const;
const INR = getCurrency('INR');
const SARDINE: PricedItem = { item: 'Sardine', unit: 'kg', rate: '185', rateDate: TODAY };
const SEER: PricedItem = { item: 'Seer', unit: 'kg', rate: '820', rateDate: TODAY };
const CRAB: PricedItem = { item: 'Crab', unit: 'piece', rate: '', rateDate: null };
const ICE: PricedItem = { item: 'Ice', unit: null, rate: '', rateDate: null };

const chooseItem = (item: PricedItem): EditorAction => ({ type: 'chooseItem', item });
const pressKey = (key: string): EditorAction => ({ type: 'pressKey', key });

/** A string stands for a press of each of its characters. */
function runActions(...actions: (EditorAction | string)[]) {
  return actions
    .flatMap((action) => (typeof action === 'string' ? [...action].map(pressKey) : action))
    .reduce(reduceBillEditor, EMPTY_EDITOR);
}

function getTotal(editor: BillEditor) {
  return (previewBill(editor, SETTINGS, { account: null, sale: null, saleDate: TODAY }).amounts?.amount ?? 0) / 100;
}

describe('choosing an item', () => {
  test('keeps the typed line and starts the next', () => {
    expect(getTotal(runActions(chooseItem(SARDINE), '12.5+13.2', chooseItem(ICE), '150'))).toBe(4904.5);
  });

  test('replaces a fish for which nothing was typed', () => {
    expect(runActions(chooseItem(SARDINE), chooseItem(SEER)).lines).toMatchObject([SEER]);
  });

  test('twice starts only one line', () => {
    expect(runActions(chooseItem(SARDINE), '2', chooseItem(SEER), chooseItem(SEER)).lines).toHaveLength(2);
  });

  test('names the fish of a quantity that was typed first', () => {
    expect(runActions('12', chooseItem(SEER)).lines).toMatchObject([{ ...SEER, quantity: '12' }]);
  });

  test('guards against a second tap after naming a typed quantity, which would start another line', () => {
    expect(runActions('12', chooseItem(SEER)).reflowCount).toBe(1);
  });

  test.each([SARDINE, SEER])('keeps "Rate later" when $item is tapped before the quantity', (item) => {
    const editor = runActions(chooseItem(SARDINE), { type: 'setPricing', pricing: 'later' }, chooseItem(item), '10');
    expect(parseBill(editor, INR).lines).toMatchObject([{ item: item.item, quantityThousandths: 10_000, rate: null }]);
  });

  test('keeps a line that still needs its rate, and Next returns to it', () => {
    const editor = runActions(chooseItem(CRAB), '4', chooseItem(ICE), '60', pressKey('next'), '350');
    expect(getTotal(editor)).toBe(4 * 350 + 60);
  });
});

describe("changing a line's fish", () => {
  test('keeps its quantity and its typed rate', () => {
    const editor = runActions(chooseItem(SARDINE), '2', pressKey('next'), '900', { type: 'changeItem', item: SEER });
    expect(editor.lines).toMatchObject([{ item: 'Seer', quantity: '2', rate: '900' }]);
  });

  test('does not carry over a rate that was only filled in for the other fish', () => {
    expect(runActions(chooseItem(SARDINE), '2', { type: 'changeItem', item: SEER }).lines).toMatchObject([SEER]);
  });
});

test('a number typed after a quantity and its fish is the rate', () => {
  expect(getTotal(runActions('12', chooseItem(SEER), '850'))).toBe(12 * 850);
});

test.each<[string, EditorAction[]]>([
  ['Next from the rate', [pressKey('next'), pressKey('next')]],
  ['a visit to "Paid now"', [{ type: 'activateField', field: 'paidAmount' }, { type: 'removePaid' }]],
])('a number typed after %s starts a new line, and leaves the finished one alone', (_name, actions) => {
  expect(runActions(chooseItem(SEER), '12', ...actions, '5').lines).toMatchObject([
    { quantity: '12' },
    { quantity: '5' },
  ]);
});

test('a rate chip does not interrupt the quantity', () => {
  expect(getTotal(runActions(chooseItem(SEER), '2', { type: 'chooseRate', rate: '950' }, '0'))).toBe(20 * 950);
});

test('a typed rate cancels "Rate later"', () => {
  const editor = runActions(chooseItem(SEER), '2', { type: 'setPricing', pricing: 'later' }, pressKey('next'), '900');
  expect(getTotal(editor)).toBe(1800);
});

test('a lump sum is saved as its fish, without a quantity', () => {
  const editor = runActions(chooseItem(SEER), { type: 'setPricing', pricing: 'amount' }, '5000');
  expect(parseBill(editor, INR).lines).toMatchObject([{ item: 'Seer', unit: 'kg', rate: null, amount: 5000_00 }]);
});

describe('over any sequence of actions', () => {
  const itemArbitrary = fc.constantFrom(SARDINE, SEER, CRAB, ICE);
  const createArbitrary = (type: EditorAction['type'], fields = {}) =>
    fc.record({ type: fc.constant(type), ...fields });
  const fieldArbitrary = fc.constantFrom('quantity', 'rate', 'amount', 'discount', 'paidAmount');
  const actionArbitrary = fc.oneof(
    { weight: 20, arbitrary: fc.constantFrom(...'1234567890').map(pressKey) },
    { weight: 6, arbitrary: fc.constantFrom('.', '+', '−', '×', 'backspace', 'next', 'next').map(pressKey) },
    { weight: 6, arbitrary: itemArbitrary.map(chooseItem) },
    createArbitrary('changeItem', { item: itemArbitrary }),
    createArbitrary('addLines', { lines: fc.constant([{ ...EMPTY_LINE, ...SEER, quantity: '3' }]) }),
    createArbitrary('openLine', { index: fc.nat(3) }),
    createArbitrary('removeLine', { index: fc.nat(3) }),
    createArbitrary('setPricing', { pricing: fc.constantFrom('rate', 'later', 'amount') }),
    createArbitrary('chooseRate', { rate: fc.constant('950') }),
    createArbitrary('typeText', { field: fieldArbitrary, text: fc.constantFrom('7', '12.5', '32-2.5', 'abc') }),
    createArbitrary('activateField', { field: fieldArbitrary }),
    createArbitrary('choosePaidShortcut', { shortcut: fc.constantFrom('oldBalance', 'thisBill', 'everything') }),
    fc.record({ type: fc.constantFrom('returnToLine', 'hideKeypad', 'removeDiscount', 'removePaid') }),
  ) as fc.Arbitrary<EditorAction>;
  const sequenceArbitrary = fc.array(actionArbitrary, { maxLength: 30, size: 'max' });

  /** The form has no control for a row that does not exist. */
  function isPossible(editor: BillEditor, action: EditorAction) {
    return !('index' in action) || action.index < editor.lines.length;
  }

  /** Returns the field of the open line that `action` is meant to change. */
  function getEditedField({ activeField }: BillEditor, action: EditorAction) {
    if (action.type === 'pressKey') return action.key === 'next' ? null : activeField;
    if (action.type === 'typeText') return action.field;
    return action.type === 'chooseRate' || (action.type === 'setPricing' && action.pricing === 'later') ? 'rate' : null;
  }

  /** Returns, for each typed line, the parts that `action` must leave as they are. */
  function listProtectedParts(editor: BillEditor, action: EditorAction) {
    return editor.lines.flatMap((line, index) => {
      if (action.type === 'removeLine' && action.index === index) return [];
      const isOpen = index === editor.openIndex;
      const typed = { quantity: line.quantity, amount: line.amount, rate: line.rateDate === null ? line.rate : '' };
      const parts = Object.entries(typed).filter(
        ([field, text]) => text !== '' && !(isOpen && field === getEditedField(editor, action)),
      );
      const keepsItem = line.item !== '' && !(isOpen && action.type === 'changeItem');
      return parts.length === 0 ? [] : [keepsItem ? [...parts, ['item', line.item]] : parts];
    });
  }

  test('no typed line is lost, changed or reordered unless the action is about it', () => {
    const property = fc.property(sequenceArbitrary, (actions) => {
      let editor = EMPTY_EDITOR;
      for (const action of actions) {
        if (!isPossible(editor, action)) continue;
        const missingLines = listProtectedParts(editor, action);
        editor = reduceBillEditor(editor, action);
        for (const line of editor.lines) {
          if (missingLines[0]?.every(([field, text]) => line[field] === text)) missingLines.shift();
        }
        expect(missingLines).toEqual([]);
      }
    });
    fc.assert(property, { seed: 14, numRuns: 400 });
  });

  test('the saved total, payment and lines are the ones shown', async () => {
    const settings = { ...SETTINGS, rounding: 5 } as const;
    const { books, customerId } = await createAccountFixture({ business: settings });
    let data = await books.read(getSaleFormData, { customerId }, {});
    let savedCount = 0;
    for (const actions of fc.sample(sequenceArbitrary, { seed: 14, numRuns: 1200 })) {
      const editor = actions.reduce(
        (state, action) => (isPossible(state, action) ? reduceBillEditor(state, action) : state),
        EMPTY_EDITOR,
      );
      const shown = previewBill(editor, settings, data);
      const input = tryParse(() => ({
        ...parseBill(editor, INR),
        paidNow: parsePaidNow(editor, shown.shortcuts, INR),
      }));
      if (!input) continue;
      expect(shown.isWaiting).toBe(!input.lines.every(isPriced));
      if (shown.isWaiting) continue;

      const request = { ...input, lines: input.lines.filter(isPriced), customerId, date: TODAY };
      const saved = await books.write(recordCounterSale, request, input.paidNow).catch(ignoreViolation);
      expect(saved?.entries[0].amount).toBe(shown.amounts?.amount);
      if (!saved) continue;
      const [sale, payment] = saved.entries;
      expect(payment && -payment.amount).toBe(shown.paidNow?.amount);
      expect(await books.read(listSaleLines, sale.id)).toEqual(editor.lines.map((line) => parseLine(line, INR)));
      data = await books.read(getSaleFormData, { customerId }, {});
      savedCount++;
    }
    expect(savedCount).toBeGreaterThan(100);
  });
});
