import type { ZodType } from 'zod';

/** Returns undefined if `text` is not JSON or does not match `schema`. */
export function parseJson<Value>(schema: ZodType<Value>, text: string): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
