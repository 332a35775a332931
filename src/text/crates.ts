import type { CrateCounts } from '../domain/crates';
import { joinDetails } from './format-text';
import type { Translator } from './translator';

/** "3 out · 2 back", or an empty string. */
export function describeCrateCounts(t: Translator, { cratesOut, cratesBack }: CrateCounts): string {
  return joinDetails(
    cratesOut !== null && t('crates.out', { number: String(cratesOut) }),
    cratesBack !== null && t('crates.back', { number: String(cratesBack) }),
  );
}
