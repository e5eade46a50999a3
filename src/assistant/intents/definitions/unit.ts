import { Rational, toInputText, toRational, type Value } from '../../../engine';
import {
  convertMeasurements,
  convertUnit,
  getMinorUnit,
  getUnit,
  type Measurement,
  type Unit,
} from '../../../math/units';
import type { ToolLink } from '../../../tool-catalog';
import type { AnswerValue } from '../../answer/answer';
import { AnswerError } from '../answerError';
import { createMeasure, getUnitText } from '../answerValues';
import type { Calculation, Intent } from '../intent';
import type { IntentInput } from '../intentInput';
import { defineRole, type DefaultValue } from '../role';

function hasAmountUnit(input: IntentInput): boolean {
  return input.list('amount').some(({ unitId }) => unitId !== undefined);
}

/** A bare number that is asked for in Celsius is in Fahrenheit, and the reverse. */
function getOtherTemperatureScale(input: IntentInput): DefaultValue | null {
  const targetUnit = input.getUnit('target_unit');
  if (hasAmountUnit(input) || targetUnit?.category !== 'temperature') return null;
  const { id, pluralName } = getOtherScale(targetUnit);
  return { kind: 'unit', value: pluralName, unitId: id };
}

export function getOtherScale(scale: Unit): Unit {
  return getUnit(scale.id === 'celsius' ? 'fahrenheit' : 'celsius');
}

const AMOUNTS = defineRole('amount', 'Amount', 'measure', {
  isRepeatable: true,
  getDefault: () => ({ kind: 'number', value: '1' }),
});
const SOURCE_UNIT = defineRole('source_unit', 'From', 'unit', {
  prompt: 'Convert from which unit?',
  isRepeatable: true,
  minCount: (input) => (hasAmountUnit(input) ? 0 : 1),
  getDefault: getOtherTemperatureScale,
});
const TARGET_UNITS = defineRole('target_unit', 'To', 'unit', {
  prompt: 'Convert to which unit?',
  isRepeatable: true,
});

/** A bare number takes the source unit, or else follows the unit before it, as in "5 foot 11". */
function listMeasurements(input: IntentInput): Measurement[] {
  const measurements: Measurement[] = [];
  for (const quantity of input.list('amount')) {
    const previousUnit = measurements.at(-1)?.unit;
    const impliedUnit =
      input.getUnit('source_unit') ?? (previousUnit && getMinorUnit(previousUnit));
    const unit = quantity.unitId === undefined ? impliedUnit : getUnit(quantity.unitId);
    if (!unit) throw new AnswerError(`${quantity.value} needs a unit`);
    measurements.push({ value: input.evaluate(String(quantity.value)), unit });
  }
  return measurements;
}

function describeCategory({ category }: Unit): string {
  return category.replace('-', ' ');
}

function convertOrThrow(parts: readonly Measurement[], toUnit: Unit): Value {
  const result = convertMeasurements(parts, toUnit);
  if (result.ok) return result.value;
  if (result.code === 'below_absolute_zero') throw new AnswerError('That is below absolute zero');
  if (result.code === 'not_positive') throw new AnswerError('Fuel economy must be above 0');
  const otherUnit = parts.find(({ unit }) => unit.category !== toUnit.category)?.unit;
  throw new AnswerError(
    otherUnit
      ? `Can’t convert ${describeCategory(otherUnit)} to ${describeCategory(toUnit)}`
      : `Convert one ${describeCategory(toUnit)} at a time`,
  );
}

/** Every unit but the last takes a whole number, and passes the remainder on. */
function distributeOverUnits(parts: readonly Measurement[], units: Unit[]): AnswerValue[] {
  const [unit, ...smallerUnits] = units;
  const value = convertOrThrow(parts, unit);
  if (smallerUnits.length === 0) return [createMeasure(value, unit)];
  const whole = Rational.of(toRational(value).trunc());
  const remainder = { value: toRational(value).subtract(whole), unit };
  return [createMeasure(whole, unit), ...distributeOverUnits([remainder], smallerUnits)];
}

function isCompound(units: readonly Unit[]): boolean {
  if (units[0].category === 'temperature') return false;
  return units.slice(1).every((unit, index) => {
    const ratio = convertUnit(Rational.ONE, units[index], unit);
    return ratio.ok && toRational(ratio.value).isInteger();
  });
}

function createToolLink(
  [major, minor, ...others]: Measurement[],
  toUnit: Unit,
): ToolLink | undefined {
  if (others.length > 0 || (minor && minor.unit !== getMinorUnit(major.unit))) return undefined;
  const inputs = {
    value: toInputText(major.value, '.'),
    minorValue: minor ? toInputText(minor.value, '.') : '',
    fromUnitId: major.unit.id,
    toUnitId: toUnit.id,
  };
  return { toolId: 'unit-converter', inputs };
}

function describeConversion(parts: Measurement[], units: Unit[]): Calculation {
  const [{ unit: fromUnit }] = parts;
  const [toUnit] = units;
  const hasFixedRatio = toUnit.category !== 'temperature' && toUnit.category !== 'fuel-economy';
  const isDistributed = isCompound(units);
  const results = isDistributed
    ? distributeOverUnits(parts, units)
    : units.map((unit) => createMeasure(convertOrThrow(parts, unit), unit));
  const ratioDetails = hasFixedRatio
    ? [
        {
          label: `1 ${getUnitText(fromUnit, Rational.ONE)}`,
          value: createMeasure(
            convertOrThrow([{ value: Rational.ONE, unit: fromUnit }], toUnit),
            toUnit,
          ),
        },
      ]
    : [];
  return {
    caption: units.length === 1 ? toUnit.pluralName : 'Converted',
    results,
    separator: isDistributed ? ' ' : ', ',
    details: ratioDetails,
    tool: createToolLink(parts, toUnit),
  };
}

function listTargetUnits(input: IntentInput): Unit[] {
  return input.list('target_unit').flatMap(({ unitId }) => (unitId ? [getUnit(unitId)] : []));
}

export const UNIT_INTENTS: Intent[] = [
  {
    id: 'unit_convert',
    title: 'Unit conversion',
    roles: [AMOUNTS, SOURCE_UNIT, TARGET_UNITS],
    calculate: (input) => describeConversion(listMeasurements(input), listTargetUnits(input)),
  },
  {
    id: 'unit_difference',
    title: 'Difference of two amounts',
    roles: [
      { ...AMOUNTS, minCount: 2, getDefault: undefined },
      SOURCE_UNIT,
      { ...TARGET_UNITS, minCount: 0 },
    ],
    calculate: (input) => {
      const [first, ...others] = listMeasurements(input);
      const subtrahends = others.map(({ value, unit }) => ({
        value: toRational(value).negate(),
        unit,
      }));
      const unit = input.getUnit('target_unit') ?? first.unit;
      const difference = convertOrThrow([first, ...subtrahends], unit);
      return { caption: 'Difference', results: [createMeasure(difference, unit)] };
    },
  },
];
