import { escapeMarkup } from '../escape-markup';

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
export const SCHEMA_ROOT = 'http://schemas.openxmlformats.org';
export const SPREADSHEET_NAMESPACE = `${SCHEMA_ROOT}/spreadsheetml/2006/main`;
export const RELATIONSHIP_NAMESPACE = `${SCHEMA_ROOT}/officeDocument/2006/relationships`;

/** XML 1.0 cannot hold these, even as entities. */
const INVALID_CHARACTERS = /[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

/** Spreadsheets decode _xHHHH_ as a character code, unless its first underscore is itself encoded. */
const ESCAPE_SEQUENCE_START = /_(?=x[\dA-Fa-f]{4}_)/g;

export function escapeCellText(text: string): string {
  return escapeMarkup(text.replace(INVALID_CHARACTERS, '').replace(ESCAPE_SEQUENCE_START, '_x005F_'));
}
