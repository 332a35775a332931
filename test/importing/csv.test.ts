import fc from 'fast-check';
import Papa from 'papaparse';
import { readCells } from './read-cells';

const HEADER = 'Date,Party,Fish,Amount';

test('a CSV of many chunks loses no row, also where a chunk ends inside quotes', async () => {
  const rows = Array.from({ length: 9000 }, (_, index) => [String(index), `${'Market Road, '.repeat(6)}\n"Kochi"`]);
  const lines = rows.map(([name, address]) => `${name},"${address.replaceAll('"', '""')}"`);
  expect(await readCells(lines)).toEqual(rows);
});

test('the parser never guesses the line ending, which takes quadratic time on Hermes', async () => {
  const parse = jest.spyOn(Papa, 'parse');
  await readCells(['"Date","Party"', '1/3/26,"', '2/3/26,"']);
  const newlines = new Set(parse.mock.calls.map(([, config]) => config?.newline));
  parse.mockRestore();
  expect(newlines).toEqual(new Set(['\n']));
});

describe('quotation marks', () => {
  test.each([
    ['once', ['1/3/26,",Seer,100']],
    ['in consecutive rows', ['1/3/26,",Seer,100', '2/3/26,",Seer,200']],
    ['in neighbouring cells', ['1/3/26,",",100']],
    ['in the first and third cells', ['",Ravi,",100']],
    ['in the last cell', ['1/3/26,Ravi,Seer,"', '2/3/26,Tara,Seer,"']],
    ['at the end of a row and the start of the next', ['1/3/26,Ravi,Seer,"', '",Tara,Seer,200']],
  ])('a bare ditto mark %s is a cell', async (_, lines) => {
    expect(await readCells([HEADER, ...lines])).toEqual([HEADER, ...lines].map((line) => line.split(',')));
  });

  test('a bare ditto mark can stand beside a quoted amount', async () => {
    const [, cells] = await readCells([HEADER, '1/3/26, " ,Seer,"1,200"']);
    expect(cells).toEqual(['1/3/26', '"', 'Seer', '1,200']);
  });

  test.each([', Kochi', 'Market Road,', ',', ', ,', '"', '12,Market Road\nKochi,Kerala'])(
    'the quoted cell %j stays whole',
    async (text) => {
      const rows = [
        ['Name', 'Address', 'Balance'],
        ['Ravi', text, '500'],
        ['Tara', text, '600'],
      ];
      expect(await readCells([Papa.unparse(rows)])).toEqual(rows);
    },
  );

  test('cells that start or end with a line break stay in their rows', async () => {
    const cell = fc.constantFrom('Ravi', '\nRavi', 'Ravi\n', '\nRavi\n');
    await fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(cell, cell, fc.constant('500'))), async (rows) => {
        const [, ...cells] = await readCells([Papa.unparse([['Name', 'Area', 'Balance'], ...rows])]);
        expect(cells).toEqual(rows.map(() => ['Ravi', 'Ravi', '500']));
      }),
      { seed: 5, numRuns: 30 },
    );
  });

  test('two stray quotes that would join rows are refused with the first row', async () => {
    const lines = [HEADER, '1/3/26,"Tide Hotel,Seer,100', '2/3/26,Reef Mess",Seer,200'];
    await expect(readCells(lines)).rejects.toMatchObject({ problem: { code: 'unbalancedQuote', rowNumber: 2 } });
  });
});
