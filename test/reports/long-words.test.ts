import { getCurrency } from '../../src/domain/currency';
import { buildTable } from '../../src/reports/build-table';
import { renderTable } from '../../src/reports/html/render-table';
import { t } from '../support/translator';
import { readHtmlRows } from './read-report';

function renderCell(text: string) {
  const table = buildTable(t, [text], { title: 'Items', columns: [{ label: 'Item', kind: 'text', getValue: String }] });
  return readHtmlRows(renderTable(t, table, getCurrency('INR')).source)[1][0];
}

test('a bank reference of 22 characters has no break', () => {
  expect(renderCell('HDFCR52026041012345678')).toBe('HDFCR52026041012345678');
});

test('a long list of weighings can break only between its numbers', () => {
  expect(renderCell('Seer (1190.125+1190.125+3×35−6)').split('<wbr>')).toEqual([
    'Seer (1190.125+',
    '1190.125+',
    '3×',
    '35−',
    '6)',
    '',
  ]);
});

test('a word that could overflow the page can break anywhere', () => {
  expect(renderCell('x'.repeat(100))).toContain('class="long-word"');
});
