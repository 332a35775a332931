import type { ReadContext, Transaction } from './context';
import type { Tables } from './tables';

/** A JSON value that belongs to this phone: it is not audited, backed up or replaced by a restore. */
export interface DeviceSetting<Value> {
  getValue: (context: ReadContext) => Promise<Value>;
  setValue: (tx: Transaction, value: Value) => Promise<void>;
}

function isPlainObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** A stored object gains the properties of `defaultValue` that it lacks, as one from an earlier version can. */
export function defineDeviceSetting<Value>(key: string, defaultValue: Value): DeviceSetting<Value> {
  return {
    async getValue({ driver }) {
      const [row] = await driver.query<{ value: string }>('SELECT value FROM deviceSetting WHERE key = ?', [key]);
      if (!row) return defaultValue;
      const stored = JSON.parse(row.value) as Value;
      return isPlainObject(stored) && isPlainObject(defaultValue) ? { ...defaultValue, ...stored } : stored;
    },
    async setValue({ driver }, value) {
      await driver.query('REPLACE INTO deviceSetting (key, value) VALUES (?, ?)', [key, JSON.stringify(value)]);
    },
  };
}

export function listDeviceSettings({ driver }: ReadContext): Promise<Tables['deviceSetting'][]> {
  return driver.query('SELECT * FROM deviceSetting');
}
