import { loadSampleBooks } from '../../dev/sample-books/load-sample-books';
import { SAMPLE_CUSTOMERS } from '../../dev/sample-books/sample-business';
import { type Books, openBooks } from '../../src/books/books';
import { checkBooks } from '../../src/books/check/check-books';
import { getHomeSummary } from '../../src/books/home/home-summary';
import { CASH_ACCOUNT_ID } from '../../src/domain/cash-sale';
import type { SqlDriver } from '../../src/ports/sql';
import { openNodeSqlite } from '../support/node-sqlite';

const LOCAL_TIMES = ['2026-04-10T00:00:00', '2026-11-01T05:30:00', '2028-02-29T23:59:59'];

describe.each(LOCAL_TIMES)('sample books loaded at %s', (localTime) => {
  const now = new Date(localTime).getTime();
  const today = localTime.slice(0, 10);
  let driver: SqlDriver, books: Books;

  async function countRows(source: string) {
    const [{ rowCount }] = await driver.query(`SELECT count(*) AS rowCount FROM ${source}`);
    return rowCount;
  }

  beforeAll(async () => {
    driver = openNodeSqlite();
    // Closing an in-memory database would discard it.
    await loadSampleBooks(
      async () => ({ ...driver, close: async () => {} }),
      now,
      () => {},
    );
    books = await openBooks(driver, { getTime: () => now });
  });

  afterAll(() => books.close());

  test('pass checkBooks', async () => {
    expect(await books.read(checkBooks)).toEqual([]);
  });

  test('have no timestamp after now', async () => {
    expect(await countRows(`audit WHERE at > ${now}`)).toBe(0);
  });

  test('have an audit log in chronological order', async () => {
    expect(await countRows('audit JOIN audit next ON next.id = audit.id + 1 WHERE next.at < audit.at')).toBe(0);
  });

  test('fill every aging bucket', async () => {
    const { aging } = await books.read(getHomeSummary);
    expect(Object.values(aging)).not.toContain(0);
  });

  describe('compared with a vendor who buys the same fish on the same day', () => {
    const hotelIds = SAMPLE_CUSTOMERS.flatMap(({ rateMarkup }, index) => (rateMarkup ? index + 1 : []));

    async function getShareOfPairs(buyerCondition: string, rateCondition: string) {
      const pairs = `
        entry buyer JOIN saleLine line ON line.saleId = buyer.id JOIN entry vendor ON vendor.date = buyer.date
        JOIN saleLine vendorLine ON vendorLine.saleId = vendor.id AND vendorLine.itemId = line.itemId
        WHERE line.rate IS NOT NULL AND vendor.id <> buyer.id
          AND vendor.customerId NOT IN (${hotelIds}) AND ${buyerCondition}`;
      return (await countRows(`${pairs} AND ${rateCondition}`)) / (await countRows(pairs));
    }

    test('most vendors pay the same rate', async () => {
      expect(
        await getShareOfPairs(`buyer.customerId NOT IN (${hotelIds})`, 'line.rate = vendorLine.rate'),
      ).toBeGreaterThan(0.7);
    });

    test('a hotel pays more', async () => {
      expect(await getShareOfPairs(`buyer.customerId IN (${hotelIds})`, 'line.rate > vendorLine.rate')).toBeGreaterThan(
        0.9,
      );
    });
  });

  test('leave only today open', async () => {
    const openDays = await driver.query(`SELECT date FROM entry WHERE kind = 'sale' EXCEPT SELECT date FROM dayClose`);
    expect(openDays.map((day) => day.date)).toEqual([today]);
  });

  test.each([
    ['a logo', 'logo'],
    ['a bill today', `entry WHERE kind = 'sale' AND date = '${today}'`],
    ['a cash payment today', `entry WHERE method = 'cash' AND date = '${today}'`],
    [
      'a regular customer without a bill today',
      `(SELECT 1 FROM entry WHERE kind = 'sale' AND date >= date('${today}', '-7 days')
        GROUP BY customerId HAVING count(DISTINCT date) >= 3 AND max(date) < '${today}')`,
    ],
    ['a sale by the crate', `item WHERE unit = 'crate'`],
    ['a sale by the piece', `item WHERE unit = 'piece'`],
    ['an ice line', `item WHERE name = 'Ice' AND unit IS NULL`],
    ['a line with tare', `saleLine WHERE weighings LIKE '%−%'`],
    ['a lump sum', 'saleLine JOIN item ON item.id = itemId WHERE unit IS NOT NULL AND rate IS NULL'],
    ['a cash sale', `entry WHERE kind = 'sale' AND customerId = ${CASH_ACCOUNT_ID}`],
    ['a waiting bill', 'waitingBill WHERE saleId IS NULL'],
    ['an opening balance', `entry WHERE kind = 'opening'`],
    ['an advance', 'customer WHERE balance < 0'],
    ['an overdue Neela Fish Stall', `customer WHERE name = 'Neela Fish Stall' AND oldestDueDate < '${today}'`],
    ['a customer over the credit limit', 'customer WHERE balance > creditLimit'],
    ['an archived customer', 'customer WHERE archivedAt IS NOT NULL'],
    ['a pending cheque', `entry WHERE chequeStatus = 'pending' AND chequeDate <= '${today}'`],
    ['a post-dated cheque', `entry WHERE chequeStatus = 'pending' AND chequeDate > '${today}'`],
    ['a cleared cheque', `entry WHERE chequeStatus = 'cleared'`],
    ['a bounced cheque', `entry WHERE chequeStatus = 'bounced'`],
    ['a reconciled transfer', `entry WHERE method = 'transfer' AND confirmedOn IS NOT NULL`],
    ['an unreconciled transfer', `entry WHERE method = 'transfer' AND confirmedOn IS NULL`],
    ['an open dispute', `dispute WHERE status = 'open'`],
    ['a decided dispute', `dispute WHERE status = 'accepted'`],
    ['a return', `entry WHERE kind = 'return'`],
    ['a waiver', `entry WHERE kind = 'waiver'`],
    ['a write-off', `entry WHERE kind = 'writeOff'`],
    ['an edited sale', `audit WHERE entity = 'sale' AND action = 'edit'`],
    ['a void sale', `entry WHERE kind = 'sale' AND voidReason IS NOT NULL`],
    ['an expense', 'expense'],
    ['a close with a difference', 'dayClose WHERE difference <> 0'],
  ])('contain %s', async (_description, source) => {
    expect(await countRows(source)).toBeGreaterThan(0);
  });
});
