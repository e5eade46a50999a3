import { Rational, toInputText } from '../../engine';
import { getUnit, type Unit } from '../../math/units';
import { isNumberEntity, type Entity, type NumberEntity } from '../entities/entity';
import { getUnitText } from '../intents/answerValues';
import { YEARS_PER_UNIT } from '../intents/definitions/financeTerms';
import type { Role } from '../intents/role';
import type { Quantity } from '../interpretation';

export type QuantityValue = Pick<Quantity, 'value' | 'unit' | 'kind' | 'unitId'>;

const YEAR_PATTERN = /^[12]\d{3}$/;
const LITERAL_PREFIXES: Readonly<Record<number, string>> = { 2: '0b', 8: '0o', 16: '0x' };

function createValue(kind: string, value: string): QuantityValue {
  return { kind, value, unit: null };
}

export function createMeasureValue(value: string, unit: Unit): QuantityValue {
  const unitText = getUnitText(unit, value === '1' ? Rational.ONE : undefined);
  return { kind: 'number', value, unit: unitText, unitId: unit.id };
}

export function createUnitValue(unit: Unit): QuantityValue {
  return { ...createValue('unit', unit.pluralName), unitId: unit.id };
}

function readNumber(entity: NumberEntity, unit: Unit | null): QuantityValue {
  if (entity.kind === 'percent') return { kind: 'percent', value: entity.value, unit: '%' };
  if (entity.kind === 'money') return { kind: 'money', value: entity.value, unit: entity.currency };
  return unit ? createMeasureValue(entity.value, unit) : createValue('number', entity.value);
}

/** Reads entity as it was written. unit is the reading chosen for its unit, if it has one. */
export function readEntity(entity: Entity, unit: Unit | null): QuantityValue {
  switch (entity.kind) {
    case 'unit':
      return createUnitValue(unit ?? getUnit(entity.unitIds[0]));
    case 'date':
      return createValue(entity.precision === 'day' ? 'date' : entity.precision, entity.value);
    case 'base_literal':
      return createValue('base_literal', LITERAL_PREFIXES[entity.radix] + entity.value);
    case 'expression':
      return createValue('number', entity.value);
    case 'equation':
      return createValue('equation', entity.value);
    case 'ans':
      return createValue('number', 'Ans');
    case 'frequency':
      return createValue('frequency', String(entity.periodsPerYear));
    case 'radix':
      return createValue('radix', String(entity.radix));
    default:
      return readNumber(entity, unit);
  }
}

function readMoney({ value, unit, kind }: QuantityValue): QuantityValue {
  if (unit !== '¢') return { kind: 'money', value, unit: kind === 'money' ? unit : null };
  const dollars = /^[\d.]+$/.test(String(value))
    ? toInputText(Rational.parse(String(value)).divide(Rational.HUNDRED), '.')
    : `(${value})/100`;
  return { kind: 'money', value: dollars, unit: '$' };
}

/** Reads "a month" as 12 and "every 2 weeks" as 26 periods per year. */
function readFrequency(entity: Entity, unit: Unit | null): QuantityValue | null {
  const yearsPerUnit = unit && YEARS_PER_UNIT[unit.id];
  if (!yearsPerUnit) return null;
  const unitCount = isNumberEntity(entity) ? entity.numericValue : 1;
  const periodsPerYear = yearsPerUnit.invert().toNumber() / unitCount;
  return Number.isInteger(periodsPerYear) ? createValue('frequency', String(periodsPerYear)) : null;
}

/** Reads entity as the type that role expects. Returns null when it cannot be one. */
export function readEntityForRole(
  entity: Entity,
  unit: Unit | null,
  role: Role,
): QuantityValue | null {
  if (!role.kinds.includes(entity.kind)) return null;
  const written = readEntity(entity, unit);
  const value = String(written.value);
  switch (role.type) {
    case 'money':
      return readMoney(written);
    case 'percent':
      return { kind: 'percent', value, unit: '%' };
    case 'measure': {
      const measureUnit = unit ?? (role.defaultUnitId ? getUnit(role.defaultUnitId) : null);
      if (entity.kind === 'money' && role.defaultUnitId) return null;
      if (entity.kind === 'money') return readMoney(written);
      if (!measureUnit) return written;
      return createMeasureValue(entity.kind === 'unit' ? '1' : value, measureUnit);
    }
    case 'unit':
      return unit && (entity.kind === 'unit' || value === '1') ? createUnitValue(unit) : null;
    case 'date':
    case 'period':
      if (entity.kind === 'date') return written;
      return YEAR_PATTERN.test(value) ? createValue('year', `${value}-01-01`) : null;
    case 'frequency':
      return entity.kind === 'frequency' ? written : readFrequency(entity, unit);
    case 'radix':
      return createValue('radix', value);
    default:
      return entity.kind === 'money' ? readMoney(written) : written;
  }
}
