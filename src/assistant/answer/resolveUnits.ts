import { getUnit, type Unit } from '../../math/units';
import { isNumberEntity, type Entity } from '../entities/entity';
import { getOtherScale } from '../intents/definitions/unit';

function listUnits(entity: Entity): Unit[] {
  if (entity.kind === 'unit') return entity.unitIds.map(getUnit);
  return isNumberEntity(entity) ? (entity.unit?.unitIds.map(getUnit) ?? []) : [];
}

/** Beside a temperature scale, a bare "degrees" is the other everyday scale. */
function resolveDegrees(unit: Unit, otherUnits: readonly Unit[]): Unit {
  const scale = otherUnits.find(({ category }) => category === 'temperature');
  if (unit.id !== 'degree' || !scale) return unit;
  return getOtherScale(scale);
}

/** Selects the reading of an ambiguous unit, such as `oz`, that agrees with the other units. */
export function selectUnit(
  readings: readonly Unit[],
  otherReadings: readonly Unit[][],
): Unit | null {
  const agreeingUnit = readings.find(({ category }) =>
    otherReadings.every((units) => units.some((unit) => unit.category === category)),
  );
  const unit = agreeingUnit ?? readings.at(0);
  return unit ? resolveDegrees(unit, otherReadings.flat()) : null;
}

export function resolveUnit(entity: Entity, usedEntities: readonly Entity[]): Unit | null {
  const otherReadings = usedEntities
    .filter((other) => other !== entity)
    .map(listUnits)
    .filter((units) => units.length > 0);
  return selectUnit(listUnits(entity), otherReadings);
}
