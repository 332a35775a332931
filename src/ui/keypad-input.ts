export const OPERATOR_KEYS: readonly string[] = ['+', '−', '×'];

const TRAILING_OPERATOR = /[+−×]$/;

export function endsInOperator(text: string): boolean {
  return TRAILING_OPERATOR.test(text);
}

/**
 * Returns a field's text after a key of a `Keypad`. With `replacesText`, a digit replaces the text as if it were
 * selected, unless the text ends in an operator.
 */
export function applyKey(text: string, key: string, replacesText: boolean): string {
  if (key === 'backspace') return text.slice(0, -1);
  if (key === 'clear') return '';
  if (OPERATOR_KEYS.includes(key)) return text === '' ? text : text.replace(TRAILING_OPERATOR, '') + key;
  if (replacesText && !endsInOperator(text)) return key;
  return key === '.' && /\.\d*$/.test(text) ? text : text + key;
}
