import type { Transaction } from '../../src/books/context';
import { recordOpenedMessage } from '../../src/books/messages/opened-messages';
import { recordCashSale, recordCounterSale } from '../../src/books/sales/counter-sale';
import { recordSale } from '../../src/books/sales/sale-commands';
import { recordWaitingBill } from '../../src/books/sales/waiting-commands';
import type { IsoDate } from '../../src/domain/date';
import type { Money } from '../../src/domain/money';
import type { SaleLineInput } from '../../src/domain/sale-total';
import type { UnpricedLine } from '../../src/domain/waiting-bill';
import { parseWeighings } from '../../src/domain/weighings';
import { RUPEE } from './market';

const SEER = { item: 'Seer Fish', unit: 'kg' } as const;
const PRAWNS = { item: 'Prawns, medium', unit: 'kg' } as const;
const SARDINE = { item: 'Sardine', unit: 'kg' } as const;

type WeighedFish = Pick<UnpricedLine, 'item' | 'unit'>;

/** Returns today's most common rate of `fish`, or `rupees` if it has none. */
async function getGoingRate(tx: Transaction, fish: WeighedFish, rupees: number): Promise<Money> {
  const [line] = await tx.driver.query<{ rate: Money }>(
    `SELECT rate FROM entry JOIN saleLine ON saleId = entry.id JOIN item ON item.id = itemId
     WHERE date = ? AND name = ? AND unit = ? GROUP BY rate ORDER BY count(*) DESC, rate LIMIT 1`,
    [tx.today, fish.item, fish.unit],
  );
  return line?.rate ?? rupees * RUPEE;
}

function weighFish(fish: WeighedFish, weighings: string): UnpricedLine {
  return { ...fish, ...parseWeighings(weighings), rate: null, amount: null };
}

/** The end of today's market: a lot split with tare, a lump sum, cash buyers, and fish that left without a rate. */
export async function writeCounterTrade(tx: Transaction, getCustomerId: (name: string) => number): Promise<void> {
  const date = tx.today;
  const rate = await getGoingRate(tx, SARDINE, 140);
  const weighSardine = (weighings: string): SaleLineInput => ({ ...weighFish(SARDINE, weighings), rate });
  const addressBill = (name: string): { customerId: number; date: IsoDate } => ({
    customerId: getCustomerId(name),
    date,
  });

  const { sale } = await recordSale(tx, { ...addressBill('Joseph Fresh Fish'), lines: [weighSardine('3×35−6')] });
  await recordOpenedMessage(tx, sale.customerId, { kind: 'slip', entryId: sale.id });
  await recordSale(tx, { ...addressBill('Amma Pickles'), lines: [{ item: 'Tuna', unit: 'kg', amount: 2500 * RUPEE }] });
  const paidNow = { method: 'cash', amount: 2000 * RUPEE } as const;
  await recordCounterSale(tx, { ...addressBill('Babu Fish Van'), lines: [weighSardine('32−2.5')] }, paidNow);
  await recordCashSale(tx, { date, lines: [weighSardine('4')] }, 'cash');
  await recordCashSale(tx, { date, lines: [weighSardine('6.5')] }, 'transfer');

  const waitingLines = {
    'Coconut Grove Restaurant': [weighFish(SEER, '14.5−1.5')],
    'Lakshmi Mess': [weighFish(SEER, '6')],
    'Neela Fish Stall': [weighFish(SEER, '8.5'), weighFish(PRAWNS, '5')],
  };
  for (const [name, lines] of Object.entries(waitingLines)) {
    await recordWaitingBill(tx, { ...addressBill(name), lines }, null);
  }
}
