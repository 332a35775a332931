import { RuleError } from './violation';

export const MAX_NAME_LENGTH = 120;
const MAX_NOTE_LENGTH = 1000;

/** Trims `text`, and returns null if nothing remains. */
export function parseOptionalText(
  text: string | null | undefined,
  field: string,
  maxLength = MAX_NAME_LENGTH,
): string | null {
  const trimmed = text?.trim() ?? '';
  if (trimmed.length > maxLength) throw new RuleError({ code: 'tooLong', maxLength }, field);
  return trimmed === '' ? null : trimmed;
}

export function parseRequiredText(text: string | null | undefined, field: string): string {
  const trimmed = parseOptionalText(text, field);
  if (trimmed === null) throw new RuleError({ code: 'required' }, field);
  return trimmed;
}

export function parseNote(text: string | null | undefined, field = 'note'): string | null {
  return parseOptionalText(text, field, MAX_NOTE_LENGTH);
}

export function parseReason(text: string | null | undefined, field = 'reason'): string {
  const reason = parseNote(text, field);
  if (reason === null) throw new RuleError({ code: 'reasonRequired' }, field);
  return reason;
}
