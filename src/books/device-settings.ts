import type { ReadContext, Transaction } from './books';

/** A JSON value that belongs to this phone: it is not audited, backed up or replaced by a restore. */
export interface DeviceSetting<Value> {
  getValue: (context: ReadContext) => Promise<Value>;
  setValue: (tx: Transaction, value: Value) => Promise<void>;
}

export function defineDeviceSetting<Value>(key: string, defaultValue: Value): DeviceSetting<Value> {
  return {
    async getValue({ db }) {
      const row = await db.selectFrom('deviceSetting').select('value').where('key', '=', key).executeTakeFirst();
      return row ? (JSON.parse(row.value) as Value) : defaultValue;
    },
    async setValue({ db }, value) {
      await db
        .replaceInto('deviceSetting')
        .values({ key, value: JSON.stringify(value) })
        .execute();
    },
  };
}
