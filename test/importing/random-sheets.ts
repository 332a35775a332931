// Random trading, written out in the ways that traders keep it.

import fc from 'fast-check';
import { buildWorkbook } from './files';

const NAMES = ['Tide Hotel', 'सागर होटल', 'കടൽ ഫിഷ്', 'Murugan'];

/** In rupees. */
export interface Trade {
  day: number;
  name: string;
  kg: number;
  tare: number;
  rate: number;
  ice: number;
  discount: number;
  paid: number;
}

const HEADERS = {
  date: ['Date', 'Dt.', 'दिनांक', 'தேதி', 'তারিখ', 'തീയതി'],
  name: ['Party', 'CustName', 'ग्राहक का नाम', 'வாடிக்கையாளர்', 'పేరు', 'ગ્રાહક'],
  gross: ['Gross Wt', 'Gross', 'कुल वजन'],
  tare: ['Less', 'Tare', 'কাটা ওজন', 'கழிவு'],
  kg: ['Net Kg', 'NetWt', 'நிகர எடை'],
  rate: ['Rate', 'Price/kg', 'भाव', 'ದರ', 'വില'],
  amount: ['Amount', 'Amt (Rs)', 'रकम', 'தொகை', 'ରାଶି', 'Sale'],
  ice: ['Ice', 'Coolie', 'हमाली', 'ഐസ്'],
  discount: ['Discount', 'Disc.', 'छूट', 'ছাড়'],
  total: ['Total', 'Net Amount', 'एकूण', 'ಒಟ್ಟು'],
  paid: ['Paid', 'Recd', 'जमा', 'வரவு', 'You Got'],
  pending: ['Pending', 'Balance', 'बाकी', 'Due'],
  old: ['Old Bal', 'B/F', 'पिछला बाकी', 'പഴയ ബാക്കി'],
  balance: ['Balance', 'Closing', 'বাকি', 'பாக்கி'],
};
type Column = keyof typeof HEADERS;

const FIGURE_COLUMNS: Column[][] = [
  ['amount'],
  ['kg', 'rate'],
  ['kg', 'rate', 'amount'],
  ['gross', 'tare', 'kg', 'rate'],
  ['gross', 'tare', 'kg', 'rate', 'amount'],
  ['kg', 'rate', 'amount', 'ice'],
  ['kg', 'rate', 'amount', 'ice', 'discount', 'total'],
  ['kg', 'rate', 'ice', 'total'],
  ['amount', 'discount', 'total'],
];

/** The columns after a bill's figures. */
const ACCOUNT_COLUMNS = {
  paid: ['paid'],
  pending: ['pending'],
  paidAndPending: ['paid', 'pending'],
  runningBalance: ['paid', 'balance'],
  oldBalance: ['old', 'paid', 'balance'],
  ledgerTabs: ['paid', 'balance'],
  separateSheets: [],
} satisfies Record<string, Column[]>;

export interface Style {
  account: keyof typeof ACCOUNT_COLUMNS;
  figures: Column[];
  /** Chooses each column's header. */
  headerIndexes: number[];
  /** Reorders the columns, if there are any. */
  sortKeys: number[];
  /** The index of a column whose header is a word that the importer does not know. */
  unknownIndex: number | null;
}

const sometimes = (values: fc.Arbitrary<number>) => fc.oneof(fc.constant(0), values);

export const TRADES = fc.array(
  fc.record({
    day: fc.integer({ min: 1, max: 28 }),
    name: fc.constantFrom(...NAMES),
    kg: fc.integer({ min: 12, max: 90 }),
    tare: sometimes(fc.integer({ min: 1, max: 5 })),
    rate: fc.integer({ min: 110, max: 950 }),
    ice: sometimes(fc.integer({ min: 25, max: 90 })),
    discount: sometimes(fc.integer({ min: 100, max: 150 })),
    paid: sometimes(fc.integer({ min: 400, max: 1100 })),
  }),
  { minLength: NAMES.length + 1, maxLength: 14 },
);

export const STYLES: fc.Arbitrary<Style> = fc.record({
  account: fc.constantFrom(...(Object.keys(ACCOUNT_COLUMNS) as Style['account'][])),
  figures: fc.constantFrom(...FIGURE_COLUMNS),
  headerIndexes: fc.array(fc.nat(59), { minLength: 12, maxLength: 12 }),
  sortKeys: fc.oneof(fc.constant([]), fc.array(fc.nat(99), { minLength: 12, maxLength: 12 })),
  unknownIndex: fc.oneof(fc.constant(null), fc.nat(9)),
});

function getTotal({ kg, rate, ice, discount }: Trade, { figures }: Style) {
  return kg * rate + (figures.includes('ice') ? ice : 0) - (figures.includes('discount') ? discount : 0);
}

/** The styles with a balance start every customer with a debt. */
function getOpening({ account }: Style) {
  return ['paid', 'pending', 'paidAndPending'].includes(account) ? 0 : 7000;
}

export function calculateBalances(trades: Trade[], style: Style) {
  const balances: Record<string, number> = {};
  for (const trade of trades) {
    balances[trade.name] = (balances[trade.name] ?? getOpening(style)) + getTotal(trade, style) - trade.paid;
  }
  return balances;
}

function buildRows(trades: Trade[], style: Style, naturalColumns: Column[]) {
  const { headerIndexes, sortKeys, unknownIndex } = style;
  const indexes = [...naturalColumns.keys()].sort((first, second) => (sortKeys[first] ?? 0) - (sortKeys[second] ?? 0));
  const headers = naturalColumns.map((column, index) =>
    index === unknownIndex ? 'Zorvu' : HEADERS[column][headerIndexes[index] % HEADERS[column].length],
  );
  const sorted = trades.toSorted((first, second) => first.day - second.day);
  const rows = sorted.map((trade, index) => {
    const total = getTotal(trade, style);
    const balance = calculateBalances(sorted.slice(0, index + 1), style)[trade.name];
    const pending = total - trade.paid;
    const figures = {
      gross: trade.kg + trade.tare,
      amount: trade.kg * trade.rate,
      total,
      pending,
      balance,
      old: balance - pending,
    };
    const cells = { ...trade, ...figures, date: `${trade.day}-Mar-2026` };
    return naturalColumns.map((column) => cells[column] || '');
  });
  const openingCells = { date: 'Opening balance', balance: getOpening(style) };
  const openingRows =
    style.account === 'ledgerTabs' ? [naturalColumns.map((column) => openingCells[column] ?? '')] : [];
  return [headers, ...openingRows, ...rows].map((row) => indexes.map((index) => row[index]));
}

export function writeTrades(trades: Trade[], style: Style) {
  const figures = [...style.figures, ...ACCOUNT_COLUMNS[style.account]];
  const names = [...new Set(trades.map(({ name }) => name))];
  if (style.account === 'ledgerTabs') {
    const buildLedger = (name: string) =>
      buildRows(
        trades.filter((trade) => trade.name === name),
        style,
        ['date', ...figures],
      );
    return buildWorkbook(
      Object.fromEntries(names.map((name, index) => [`Sheet${index}`, [[`Ledger: ${name}`], ...buildLedger(name)]])),
    );
  }
  const rows = buildRows(trades, style, ['date', 'name', ...figures]);
  if (style.account !== 'separateSheets') return rows.map((row) => row.join());
  return buildWorkbook({
    Receipts: buildRows(
      trades.filter(({ paid }) => paid > 0),
      style,
      ['date', 'name', 'paid'],
    ),
    Sales: rows,
    Parties: [['Name', 'Opening balance'], ...names.map((name) => [name, getOpening(style)])],
  });
}
