import type { Currency } from '../../domain/currency';
import { formatCell } from '../../reports/format-cell';
import type { Cells, Column } from '../../reports/report';
import { joinDetails } from '../../text/format-text';
import type { Translator } from '../../text/translator';
import type { ListRowProps } from '../../ui/list-row';

interface RowLayout {
  main: ListRowProps;
  breakdown: ListRowProps[];
}

/** Places each cell by the role of its column. A labelled zero is left out, to keep the row short. */
export function arrangeRow(t: Translator, columns: Column[], cells: Cells, currency: Currency): RowLayout {
  const main: ListRowProps = { title: '' };
  const breakdown: ListRowProps[] = [];
  for (const [index, { label, role }] of columns.entries()) {
    const cell = cells[index];
    if (!cell) continue;
    const text = formatCell(t, cell, currency, 'screen');
    switch (role) {
      case 'title':
        main.title = text;
        break;
      case 'caption':
        main.subtitle = joinDetails(main.subtitle, text);
        break;
      case 'labelledCaption':
        if (cell.value !== 0) main.subtitle = joinDetails(main.subtitle, t('reports.cell', { label, value: text }));
        break;
      case 'value':
        main.value = text;
        break;
      case 'deduction':
        main.value = t('reports.deduction', { amount: text });
        main.valueTone = 'success';
        break;
      case 'valueCaption':
        if (main.value === undefined) main.value = text;
        else main.detail = t('reports.cell', { label, value: text });
        break;
      case 'breakdown':
        if (cell.value !== 0) breakdown.push({ title: label, value: text });
        break;
      case 'hidden':
        break;
    }
  }
  return { main, breakdown };
}
