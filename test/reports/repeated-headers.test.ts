import { getCurrency } from '../../src/domain/currency';
import { renderTable } from '../../src/reports/html/render-table';
import { t } from '../support/translator';

test.each([
  [18, 0, 1],
  [19, 0, 2],
  [19, 2, 4],
])(
  'a table of %i rows with %i detail lines each has its header %i times, for iOS',
  (rowCount, detailCount, expectedCount) => {
    const cells = [{ kind: 'text', value: 'Sardine' }];
    const rows = Array(rowCount).fill({ cells, details: Array(detailCount).fill(cells) });
    const table = { title: 'Sales', columns: [{ label: 'Fish', kind: 'text' }], rows, totals: [] };
    expect(renderTable(t, table, getCurrency('INR')).source.match(/>Fish</g)).toHaveLength(expectedCount);
  },
);
