import type { Report } from './report';

/**
 * Matches all but ASCII letters, digits and hyphens, and printable characters outside ASCII. Of General Punctuation,
 * which holds the direction overrides, only the two joiners that Indic scripts need are allowed.
 */
const UNSAFE_CHARACTERS = /[^a-zA-Z\d\u00a1-\u1fff\u200c-\u200d\u2070-\uffff-]+/g;

/** At 4 bytes each, this leaves room for the period and extension within the file systems' limit of 255 bytes. */
const MAX_PREFIX_CODE_POINTS = 54;

/** "Statement M s Ravi 1 Mar 2026 to 31 Mar 2026.pdf" */
export function buildFileName({ title, subject, period }: Report, extension: 'pdf' | 'xlsx'): string {
  const safeText = `${title} ${subject?.name ?? ''}`.replace(UNSAFE_CHARACTERS, ' ');
  const prefix = Array.from(safeText).slice(0, MAX_PREFIX_CODE_POINTS).join('').trim();
  return `${prefix} ${period}.${extension}`;
}
