import { RuleError } from './violation';

/** Returns null where `parse` throws a `RuleError`. For previews of input that is still being typed. */
export function tryParse<Value>(parse: () => Value): Value | null {
  try {
    return parse();
  } catch (error) {
    if (error instanceof RuleError) return null;
    throw error;
  }
}
