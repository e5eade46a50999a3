import {
  FUEL_ECONOMY_UNITS,
  MASS_UNITS,
  SPEED_UNITS,
  TEMPERATURE_UNITS,
  TIME_UNITS,
} from './definitions/everyday';
import { ANGLE_UNITS, AREA_UNITS, LENGTH_UNITS, VOLUME_UNITS } from './definitions/geometry';
import { DATA_UNITS, ENERGY_UNITS, POWER_UNITS, PRESSURE_UNITS } from './definitions/technical';
import type { Unit, UnitCategory } from './unit';

export const UNITS: readonly Unit[] = [
  ...LENGTH_UNITS,
  ...MASS_UNITS,
  ...TEMPERATURE_UNITS,
  ...AREA_UNITS,
  ...VOLUME_UNITS,
  ...SPEED_UNITS,
  ...TIME_UNITS,
  ...DATA_UNITS,
  ...ENERGY_UNITS,
  ...POWER_UNITS,
  ...PRESSURE_UNITS,
  ...ANGLE_UNITS,
  ...FUEL_ECONOMY_UNITS,
];

const UNITS_BY_ID = new Map(UNITS.map((unit) => [unit.id, unit]));

export function isUnitId(id: string): boolean {
  return UNITS_BY_ID.has(id);
}

export function getUnit(id: string): Unit {
  const unit = UNITS_BY_ID.get(id);
  if (!unit) throw new RangeError(`id must name a unit, got "${id}"`);
  return unit;
}

export function getCategoryUnits(category: UnitCategory): Unit[] {
  return UNITS.filter((unit) => unit.category === category);
}
