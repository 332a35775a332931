import type { ReadContext } from '../books/context';
import { countRecords } from '../books/reporting/registers';
import type { DateRange } from '../domain/date';
import type { Translator } from '../text/translator';

/** The rows of a register and the layout of a PDF are each held in memory whole. */
export const ROW_LIMITS = { pdf: 3000, register: 120_000 };

export type RowLimitName = keyof typeof ROW_LIMITS;

export class RowLimitError extends Error {
  readonly limitName: RowLimitName;

  constructor(limitName: RowLimitName, rowCount: number) {
    super(`rowCount ${rowCount} exceeds the ${limitName} limit of ${ROW_LIMITS[limitName]}`);
    this.limitName = limitName;
  }
}

export function requireWithinRowLimit(limitName: RowLimitName, rowCount: number): void {
  if (rowCount > ROW_LIMITS[limitName]) throw new RowLimitError(limitName, rowCount);
}

/** Rejects an oversized range before any of its rows is loaded. */
export async function requireListableRange(context: ReadContext, range: DateRange): Promise<void> {
  requireWithinRowLimit('register', await countRecords(context, range));
}

/** Resolves with a `RowLimitError` instead of rejecting with it. */
export async function catchRowLimit<Result>(work: Promise<Result>): Promise<Result | RowLimitError> {
  try {
    return await work;
  } catch (error) {
    if (error instanceof RowLimitError) return error;
    throw error;
  }
}

export function describeRowLimit(t: Translator, { limitName }: RowLimitError): string {
  return t(`reports.rowLimits.${limitName}`, { count: ROW_LIMITS[limitName] });
}
