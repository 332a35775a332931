import { normalizeName } from '../../domain/names';
import { getLabelKey } from '../../domain/presets';
import { parseOptionalText } from '../../domain/strings';
import { memoize } from '../../lib/memoize';
import type { SheetRow } from '../sheet';
import { createPhoneReader, createTextReader, type TypedTable } from '../table/columns';
import { CellError } from '../table/row-error';

/** A customer as a row names them. */
export interface Party {
  /** '' if the row has only a phone number. */
  name: string;
  phone: string | null;
  /** Equal for rows that have the same name key and phone number. */
  key: string;
}

/** Unlike `normalizeName`, it drops spaces altogether: "Sea Foods" is "Seafoods". */
export function getNameKey(name: string): string {
  return normalizeName(name).replaceAll(' ', '');
}

/** `getNameKey` for an item or a category, either of which may be a preset. */
export function getCompactLabelKey(label: string): string {
  return getLabelKey(label).replaceAll(' ', '');
}

export function createPartyReader(table: TypedTable): (row: SheetRow) => Party {
  const readName = createTextReader(table, 'customer');
  const readPhone = createPhoneReader(table);
  const getParty = memoize((name: string | null): Party => {
    return { name: parseOptionalText(name, 'name') ?? '', phone: null, key: getNameKey(name ?? '') };
  });
  return (row) => {
    const party = getParty(readName(row));
    const phone = readPhone(row);
    if (phone !== null) return { name: party.name, phone, key: `${party.key} ${phone}` };
    if (party.name === '') throw new CellError('empty', 'customer');
    return party;
  };
}
