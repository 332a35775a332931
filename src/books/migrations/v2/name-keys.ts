// Version 1 derived name keys by NFKC and letter case alone. These steps derive them again with `normalizeName`.

import { normalizeName } from '../../../domain/names';
import { groupBy } from '../../../lib/collections';
import type { SqlDriver } from '../../../ports/sql';
import { queryOneRow } from '../../sql/query-rows';
import type { MigrationStep } from '../migration-steps';

/** The two rules agree on all printable ASCII but the grave accent. */
const AFFECTED_TEXT_GLOB = '*[^ -_a-~]*';

interface NamedRow {
  id: number;
  name: string;
  nameKey: string;
}

async function updateNameKeys(driver: SqlDriver, table: 'customer' | 'item'): Promise<void> {
  for (const { id, name, nameKey } of await driver.query<NamedRow>(`SELECT id, name, nameKey FROM ${table}`)) {
    const newKey = normalizeName(name);
    if (newKey !== nameKey) await driver.query(`UPDATE ${table} SET nameKey = ? WHERE id = ?`, [newKey, id]);
  }
}

/** Items of one unit whose names now have the same key merge into the oldest. */
async function mergeItems(driver: SqlDriver): Promise<void> {
  const items = await driver.query<NamedRow & { unit: string | null }>('SELECT * FROM item ORDER BY id');
  const oldestIds = new Map<string, number>();
  for (const { id, name, unit } of items) {
    const key = `${unit}:${normalizeName(name)}`;
    const oldestId = oldestIds.get(key) ?? id;
    oldestIds.set(key, oldestId);
    if (oldestId === id) continue;
    await driver.query('UPDATE saleLine SET itemId = ? WHERE itemId = ?', [oldestId, id]);
    await driver.query('UPDATE entry SET returnedItemId = ? WHERE parentId IS NOT NULL AND returnedItemId = ?', [
      oldestId,
      id,
    ]);
    await driver.query('DELETE FROM item WHERE id = ?', [id]);
  }
}

/** Converts a key of the importer, whose source text is not stored. NFKC had turned U+00B4 into a space and U+0301. */
function convertImportKey(key: string): string {
  return normalizeName(key.replaceAll('\u0301', "'"));
}

/** Otherwise a file that was imported under version 1 would look new, and count twice. */
async function convertFingerprints(driver: SqlDriver): Promise<void> {
  const days = await driver.query<{ id: number }>('SELECT rowid AS id FROM importedDay WHERE records GLOB ?', [
    AFFECTED_TEXT_GLOB,
  ]);
  for (const { id } of days) {
    const day = await queryOneRow<{ records: string }>({ driver }, 'SELECT records FROM importedDay WHERE rowid = ?', [
      id,
    ]);
    const records = (JSON.parse(day.records) as [string, number][]).map(([fingerprint, recordId]) => [
      convertImportKey(fingerprint),
      recordId,
    ]);
    await driver.query('UPDATE importedDay SET records = ? WHERE rowid = ?', [JSON.stringify(records), id]);
  }
}

/** Two spellings that stood for two customers must not resolve to one, so they get keys that no sheet produces. */
async function convertPartyKeys(driver: SqlDriver): Promise<void> {
  const links = await driver.query<{ partyKey: string; customerId: number }>(
    'SELECT DISTINCT partyKey, customerId FROM importedParty',
  );
  for (const [key, group] of groupBy(links, (link) => convertImportKey(link.partyKey))) {
    const countDistinct = (column: 'partyKey' | 'customerId'): number =>
      new Set(group.map((link) => link[column])).size;
    const isAmbiguous = countDistinct('partyKey') > 1 && countDistinct('customerId') > 1;
    for (const { partyKey, customerId } of group) {
      const newKey = isAmbiguous ? `${partyKey}\n` : key;
      if (newKey === partyKey) continue;
      await driver.query('UPDATE OR IGNORE importedParty SET partyKey = ? WHERE customerId = ? AND partyKey = ?', [
        newKey,
        customerId,
        partyKey,
      ]);
    }
  }
}

export const NAME_KEY_STEPS: readonly MigrationStep[] = [
  (driver) => updateNameKeys(driver, 'customer'),
  mergeItems,
  (driver) => updateNameKeys(driver, 'item'),
  convertFingerprints,
  convertPartyKeys,
];
