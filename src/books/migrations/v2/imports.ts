import type { MigrationStep } from '../migration-steps';

const KIND_OF_SHEET_TYPE = `rtrim(sheetType, 's')`;

export const IMPORT_STEPS: readonly MigrationStep[] = [
  `ALTER TABLE importBatch ADD COLUMN recordCounts TEXT NOT NULL DEFAULT '{}'`,
  `UPDATE importBatch SET recordCounts = json_object(${KIND_OF_SHEET_TYPE}, recordCount)`,
];
