import type { Money } from '../../domain/money';
import type { Tone } from '../../ui/theme';

/** `difference` is counted minus expected cash. */
export function getDifferenceTone(difference: Money): Tone {
  if (difference === 0) return 'success';
  return difference < 0 ? 'danger' : 'warning';
}
