import { parseDecimal, requireIntegerInRange } from './decimal';

/** Returnable crates that change hands with a record. Null stands for none. */
export interface CrateCounts {
  cratesOut: number | null;
  cratesBack: number | null;
}

export const CRATE_FIELDS = ['cratesOut', 'cratesBack'] as const;
export type CrateField = (typeof CRATE_FIELDS)[number];

/** `CrateCounts` as a form holds it. */
export type CrateInput = Record<CrateField, string>;

export const NO_CRATES: CrateCounts = { cratesOut: null, cratesBack: null };

const CRATE_COUNT_RANGE = { min: 0, max: 9999 };

function parseCrateCount(count: number | null, field: string): number | null {
  return count === null || requireIntegerInRange(count, CRATE_COUNT_RANGE, field) === 0 ? null : count;
}

export function parseCrateCounts({ cratesOut, cratesBack }: CrateCounts = NO_CRATES): CrateCounts {
  return { cratesOut: parseCrateCount(cratesOut, 'cratesOut'), cratesBack: parseCrateCount(cratesBack, 'cratesBack') };
}

export function parseCrateInput(input: CrateInput): CrateCounts {
  const parseField = (field: CrateField): number | null =>
    input[field].trim() === '' ? null : parseDecimal(input[field], 0, field);
  return parseCrateCounts({ cratesOut: parseField('cratesOut'), cratesBack: parseField('cratesBack') });
}

export function formatCrateInput({ cratesOut, cratesBack }: CrateCounts = NO_CRATES): CrateInput {
  return { cratesOut: String(cratesOut ?? ''), cratesBack: String(cratesBack ?? '') };
}

export function hasCrates({ cratesOut = null, cratesBack = null }: Partial<CrateCounts>): boolean {
  return cratesOut !== null || cratesBack !== null;
}

export function isCrateField(field: string | null): field is CrateField {
  return CRATE_FIELDS.some((crateField) => crateField === field);
}
