import type { WaitingBill } from '../../src/books/sales/waiting-bills';
import type { UnpricedLine } from '../../src/domain/waiting-bill';
import { listLots, planPricing } from '../../src/screens/waiting/rate-sheet';
import { buildUnpricedLine } from '../support/test-books';

const SETTINGS = { rounding: 0, currencyCode: 'INR' } as const;
const [SEER_20, SEER_25] = [20, 25].map((kilograms) => buildUnpricedLine('Seer', kilograms));
const PRAWN = buildUnpricedLine('Prawn', 4);

const buildLots = (lines: UnpricedLine[]) => listLots([{ id: 1, discount: 0, lines } as WaitingBill]);

/** Types 800 for all Seer and 950 for its first row, edits the bill, and returns the rates that Save then gives. */
function listRatesAfterEdit(lines: UnpricedLine[], editedLines: UnpricedLine[]) {
  const [lot] = buildLots(lines).filter(({ item }) => item.item === 'Seer');
  const texts = { [lot.key]: '800', [lot.rows[0].key]: '950' };
  return planPricing(buildLots(editedLines), texts, SETTINGS).rates.map(({ rate }) => rate / 100);
}

describe("a buyer's typed rate", () => {
  test('stays when the weight is corrected', () => {
    expect(listRatesAfterEdit([SEER_20], [SEER_25])).toEqual([950]);
  });

  test('stays when another fish is removed from the bill', () => {
    expect(listRatesAfterEdit([PRAWN, SEER_20], [SEER_20])).toEqual([950]);
  });

  test('does not pass from a removed line to another of the same fish', () => {
    expect(listRatesAfterEdit([SEER_20, SEER_25], [SEER_25])).toEqual([800]);
  });
});
