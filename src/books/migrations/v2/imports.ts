import type { SqlDriver } from '../../../ports/sql';
import { createRebuildStep, type MigrationStep } from '../migration-steps';

const KIND_OF_SHEET_TYPE = `rtrim(sheetType, 's')`;
const SETTING_KEY = /^importMapping:(\w+):(.*)$/s;
const NATIVE_SCRIPT = /[\u0600-\u0dff]|\u200c|\u200d/g;

/** Fields that have another name in version 2. */
const RENAMED_FIELDS: Record<string, string> = {
  'customers.credit': 'advance',
  'customers.side': 'balanceSide',
  'payments.amount': 'paid',
};

/**
 * Version 1 stored its own suggestions together with the owner's choices. These, as field and header, were its guesses
 * from the header alone, and must not overrule what the values and the arithmetic now show.
 */
const GUESSED_COLUMN =
  /^(customer:particulars|item:(description|particulars)|quantity:(crates|boxes|pieces|pcs|nos)|discount:less|billNumber:(bill|refno)|(voucherType|method|side):.*type|total:pendingamount|amount:debit)$/;

interface Version1Setting {
  mapping: Record<string, number>;
  savedFormats?: object;
}

/** Version 1 kept column mappings with the device's settings, which a backup leaves out. */
async function moveColumnMappings(driver: SqlDriver): Promise<void> {
  const settings = await driver.query<{ key: string; value: string }>(
    `DELETE FROM deviceSetting WHERE key GLOB 'importMapping:*' RETURNING key, value`,
  );
  for (const { key, value } of settings) {
    const [, sheetType = '', headerText = ''] = SETTING_KEY.exec(key) ?? [];
    const headers = headerText
      .split(',')
      .map((header) => (/[a-z]/.test(header) ? header.replace(NATIVE_SCRIPT, '') : header));
    const { mapping, savedFormats } = JSON.parse(value) as Version1Setting;
    const fields = Object.entries(mapping)
      .filter(([field, index]) => sheetType === 'bank' || !GUESSED_COLUMN.test(`${field}:${headers[index]}`))
      .map(([field, index]) => [index, RENAMED_FIELDS[`${sheetType}.${field}`] ?? field]);
    const choices = JSON.stringify({ fields: Object.fromEntries(fields), formats: savedFormats });
    await driver.query('REPLACE INTO columnMapping VALUES (?, ?, ?)', [sheetType, headers.join(), choices]);
  }
}

export const IMPORT_STEPS: readonly MigrationStep[] = [
  `ALTER TABLE importBatch ADD COLUMN recordCounts TEXT NOT NULL DEFAULT '{}'`,
  `UPDATE importBatch SET recordCounts = json_object(${KIND_OF_SHEET_TYPE}, recordCount)`,

  'ALTER TABLE importedDay ADD COLUMN kind TEXT',
  `UPDATE importedDay SET kind = (SELECT ${KIND_OF_SHEET_TYPE} FROM importBatch WHERE id = importId)`,
  createRebuildStep(
    'importedDay',
    `(
      importId INTEGER NOT NULL REFERENCES importBatch,
      kind TEXT NOT NULL CHECK (kind IN ('customer', 'opening', 'sale', 'payment', 'expense')),
      date TEXT NOT NULL,
      records TEXT NOT NULL,
      PRIMARY KEY (kind, date, importId)
    ) STRICT`,
  ),

  `CREATE TABLE importCorrection (
    id INTEGER PRIMARY KEY,
    importId INTEGER NOT NULL REFERENCES importBatch,
    customerId INTEGER REFERENCES customer ON DELETE SET NULL,
    details TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX importCorrection_import ON importCorrection (importId)',

  `CREATE TABLE columnMapping (
    sheetType TEXT NOT NULL,
    headerKey TEXT NOT NULL,
    choices TEXT NOT NULL,
    PRIMARY KEY (sheetType, headerKey)
  ) STRICT`,
  moveColumnMappings,
];
