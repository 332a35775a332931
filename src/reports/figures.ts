import type { Money } from '../domain/money';
import type { Figure, Report } from './report';

export function createMoneyFigure(label: string, value: Money): Figure {
  return { label, cell: { kind: 'money', value } };
}

export function createBalanceFigure(label: string, value: Money): Figure {
  return { label, cell: { kind: 'balance', value } };
}

export function createCountFigure(label: string, value: number): Figure {
  return { label, cell: { kind: 'count', value } };
}

export function omitZeroFigures(figures: Figure[]): Figure[] {
  return figures.filter((figure) => figure.cell.value !== 0);
}

/** Returns the headlines, then the other figures. */
export function listFigures({ headline, subheadline, figures }: Report): Figure[] {
  return [headline, subheadline, ...figures].filter((figure) => figure !== undefined);
}
