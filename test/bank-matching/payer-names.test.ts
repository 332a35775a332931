import { createPayerFinder } from '../../src/importing/bank/payer-names';

const NAMES = [
  'Tide Hotel',
  'Tide Hotel Annexe',
  'Neela Fish Stall',
  'Ravi',
  'Ravi Kumar',
  'Kumar Hotel',
  'Rameshwar Stores',
  "St. Mary's Mess",
  'Anil & Sons',
  'Reef Mess',
  'Reef Bar',
  'Cash',
  'Fresh Fish',
  'Stall 12',
  'കടൽ ഫിഷ്',
];

const findPayers = createPayerFinder([
  ...NAMES.map((name) => ({ name, aliases: [] })),
  { name: 'Kayal Foods', aliases: [{ name: 'Basheer', phone: null }] },
]);

test.each([
  ['NEFT CR-SBIN0001234-M/S TIDE HOTEL-N357261110003', ['Tide Hotel']],
  ['UPI/607011110002/tidehotel@okaxis', ['Tide Hotel']],
  ['UPI/TIDE HOTEL ANNEXE/fish', ['Tide Hotel Annexe']],
  ['BY TRANSFER-UPI/CR/607011110002/NEELA FI/FDRL', ['Neela Fish Stall']],
  ['NEFT FROM NEELA', ['Neela Fish Stall']],
  ['IMPS/MR RAVI KUMAR', ['Ravi Kumar']],
  ['UPI/RAVI K', ['Ravi']],
  ['CLG/ST MARYS MESS', ["St. Mary's Mess"]],
  ['NEFT ANIL AND SONS', ['Anil & Sons']],
  ['UPI/BASHEER', ['Kayal Foods']],
  ['UPI/കടൽ ഫിഷ്', ['കടൽ ഫിഷ്']],
  ['UPI/REEF/', ['Reef Mess', 'Reef Bar']],
  ['UPI/SURESH KUMAR', []],
  ['UPI/RAMESH', []],
  ['UPI/RAVINDRAN', []],
  ['UPI/KADAL FISH', []],
  ['BY CASH', []],
  ['UPI/JOSEPH/fresh fish', []],
])('"%s" names %j', (narration, expected) => {
  expect(findPayers(narration).map(({ name }) => name)).toEqual(expected);
});
