import * as v from 'valibot';

/** Returns undefined if `text` is not JSON or does not match `schema`. */
export function parseJson<Value>(schema: v.GenericSchema<unknown, Value>, text: string): Value | undefined {
  try {
    return v.parse(schema, JSON.parse(text));
  } catch {
    return undefined;
  }
}
