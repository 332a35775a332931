import { type Unit, UNITS } from './quantity';

export interface UnitChange {
  unit: Unit;
  state: 'on' | 'off' | 'default';
}

/**
 * Returns the business's units, of which the first is the default. The last one cannot be turned off. A unit that
 * precedes the others in `UNITS` becomes the default when it is turned on, so turning kg off and on changes nothing.
 */
export function applyUnitChange(units: readonly Unit[], { unit, state }: UnitChange): Unit[] {
  const otherUnits = units.filter((other) => other !== unit);
  if (state === 'off' && otherUnits.length > 0) return otherUnits;
  const isDefault = state === 'default' || otherUnits.every((other) => UNITS.indexOf(other) > UNITS.indexOf(unit));
  return isDefault ? [unit, ...otherUnits] : [...otherUnits, unit];
}
